import { messageOf } from '../errors';
import type { DeviceStorage, StoredPair } from './types';

export type WriteQueue = {
  /** Writes these pairs, and any that failed before. A null value removes the key. */
  save(pairs: readonly StoredPair[]): void;
  /** What each key will hold once the queue is written. */
  read(keys: readonly string[]): Promise<readonly StoredPair[]>;
};

/** `report` gets the cause after a failed write, and null once everything is saved. */
export function createWriteQueue(
  storage: DeviceStorage,
  report: (failure: string | null) => void,
): WriteQueue {
  const unsaved = new Map<string, string | null>();
  let writing = false;

  async function writeBatch(): Promise<void> {
    const batch = [...unsaved];
    const writes = batch.filter((pair): pair is [string, string] => pair[1] !== null);
    const removals = batch.filter(([, value]) => value === null).map(([key]) => key);
    // Removals go last: what replaces a record must be safe before the record goes.
    if (writes.length > 0) await storage.write(writes);
    if (removals.length > 0) await storage.remove(removals);
    for (const [key, value] of batch) if (unsaved.get(key) === value) unsaved.delete(key);
  }

  async function drain(): Promise<void> {
    writing = true;
    try {
      while (unsaved.size > 0) await writeBatch();
      report(null);
    } catch (error) {
      report(messageOf(error));
    } finally {
      writing = false;
    }
  }

  return {
    save(pairs) {
      for (const [key, value] of pairs) {
        // Deleting first moves the key to the back, which keeps each action's order.
        unsaved.delete(key);
        unsaved.set(key, value);
      }
      if (!writing && unsaved.size > 0) void drain();
    },
    async read(keys) {
      const stored = await storage.read(keys);
      if (unsaved.size === 0) return stored;
      return stored.map(([key, value]) => [
        key,
        unsaved.has(key) ? (unsaved.get(key) ?? null) : value,
      ]);
    },
  };
}
