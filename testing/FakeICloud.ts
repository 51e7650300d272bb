import { CHANGE_REASON } from '@/services/sync/icloud/keyValueStore';
import type { KeyValueStore } from '@/services/sync/icloud/keyValueStore';

/** What Apple's servers hold for one account. */
export type ICloudAccount = Map<string, string>;

const MOST_KEYS = 1024;
const LONGEST_KEY = 64;

export function bytesIn(contents: ICloudAccount): number {
  return [...contents].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
}

/** One device's copy of the key-value store, built from Apple's documented behaviour. */
export class FakeICloud implements KeyValueStore {
  entitled = true;
  quota = 1024 * 1024;
  listener: ((change: { reason: number }) => void) | null = null;
  private local: ICloudAccount;
  private unsent = new Set<string>();

  /** With `downloaded` false, the first transfer discards whatever was written before it. */
  constructor(
    private account: ICloudAccount,
    private downloaded = true,
  ) {
    this.local = new Map(downloaded ? account : []);
  }

  readAll(): Record<string, string> {
    return Object.fromEntries(this.local);
  }

  set(key: string, value: string): void {
    if (Buffer.byteLength(key) > LONGEST_KEY) throw new Error(`The key ${key} is too long.`);
    const next = new Map(this.local).set(key, value);
    if (next.size > MOST_KEYS || bytesIn(next) > this.quota) {
      queueMicrotask(() => this.listener?.({ reason: CHANGE_REASON.quota }));
      return;
    }
    this.local = next;
    this.unsent.add(key);
  }

  remove(key: string): void {
    this.local.delete(key);
    this.unsent.add(key);
  }

  synchronize(): boolean {
    return this.entitled;
  }

  addListener(_: 'onChange', listener: (change: { reason: number }) => void): void {
    this.listener = listener;
  }

  /** A moment online. Each unsent key overwrites the server's value whole, whatever is in it. */
  transfer(): void {
    if (!this.downloaded) return this.replaceContents(CHANGE_REASON.initialSync);
    for (const key of this.unsent) {
      const value = this.local.get(key);
      if (value === undefined) this.account.delete(key);
      else this.account.set(key, value);
    }
    this.unsent.clear();
    const differs =
      this.account.size !== this.local.size ||
      [...this.account].some(([key, value]) => this.local.get(key) !== value);
    if (differs) this.replaceContents(CHANGE_REASON.server);
  }

  /** Apple documents both `account` and `initialSync` as reasons that follow a switch. */
  switchTo(account: ICloudAccount, reason: number = CHANGE_REASON.account): void {
    this.account = account;
    this.replaceContents(reason);
  }

  private replaceContents(reason: number): void {
    this.local = new Map(this.account);
    this.unsent.clear();
    this.downloaded = true;
    this.listener?.({ reason });
  }
}
