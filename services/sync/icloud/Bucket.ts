import { mergeEntries } from '@/core/merge';
import type { Entry, Timestamp } from '@/core/model';

import { compacted, pack, unpack } from './packing';
import type { Cutoffs } from './packing';

function adds(held: Entry | undefined, entry: Entry, cutoffs: Cutoffs): boolean {
  return mergeEntries(held, compacted(entry, cutoffs)) !== held;
}

/** One iCloud key. It remembers all that the key should hold, since any device can overwrite it. */
export class Bucket {
  readonly key: string;
  readonly entries = new Map<string, Entry>();
  /** The key's value when it was last read or written. */
  text: string | undefined;
  /** The key lacks something that this device knows. */
  behind = false;
  arrivedAt: Timestamp | null = null;

  constructor(index: number) {
    this.key = `v1.bucket.${index}`;
  }

  add(entry: Entry, cutoffs: Cutoffs): void {
    const old = this.entries.get(entry.id);
    const merged = mergeEntries(old, entry);
    if (merged === old) return;
    this.behind ||= adds(old, merged, cutoffs);
    this.entries.set(entry.id, compacted(merged, cutoffs));
  }

  /** Takes in a value that this device did not write, and notes whether it lost anything. */
  absorb(text: string | undefined, cutoffs: Cutoffs): void {
    const held = new Map(this.entriesIn(text).map((entry) => [entry.id, entry]));
    for (const entry of held.values()) this.add(entry, cutoffs);
    this.behind = [...this.entries.values()].some((one) => adds(held.get(one.id), one, cutoffs));
    this.text = text;
  }

  packed(cutoffs: Cutoffs): string {
    return pack([...this.entries.values()].map((entry) => compacted(entry, cutoffs)));
  }

  private entriesIn(text: string | undefined): Entry[] {
    try {
      return text === undefined ? [] : unpack(text);
    } catch (error) {
      // Reading it as empty makes every device write its own records back.
      console.warn(`iCloud key ${this.key} is damaged and will be rebuilt.`, error);
      return [];
    }
  }
}
