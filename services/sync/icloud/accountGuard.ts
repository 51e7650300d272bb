import type { CloudLink } from '../types';
import { CHANGE_REASON } from './keyValueStore';
import type { KeyValueStore } from './keyValueStore';

export type AccountGuard = {
  allows(contents: Record<string, string>): boolean;
  accept(): void;
  noteChange(reason: number): void;
};

const markKey = (link: string): string => `v1.link.${link}`;

/**
 * Leaves a mark in the account that this device may upload to. A sign-out or another account
 * replaces the store's contents, so the mark goes missing even if the app was closed at the time.
 */
export function createAccountGuard(
  store: KeyValueStore,
  link: CloudLink,
  newId: () => string,
): AccountGuard {
  let awaitingFirstDownload = false;

  function accept(): void {
    // A fresh mark each time, so that going back to an earlier account asks again.
    const mark = newId();
    store.set(markKey(mark), '1');
    link.save(mark);
    awaitingFirstDownload = true;
  }

  return {
    accept,
    allows(contents) {
      const mark = link.read();
      if (mark !== undefined) return markKey(mark) in contents;
      accept();
      return true;
    },
    noteChange(reason) {
      // iCloud discards what was written before its first download, the mark included.
      if (reason === CHANGE_REASON.initialSync && awaitingFirstDownload) accept();
      awaitingFirstDownload = false;
    },
  };
}
