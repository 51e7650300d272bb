import type { Ledger } from '@/core/ledger';
import { mergeEntries } from '@/core/merge';
import { completionEntry, isMarker, taskEntry } from '@/core/model';
import type { Change, Entry, Session } from '@/core/model';
import {
  completionSchema,
  markerSchema,
  sessionSchema,
  settingsSchema,
  taskSchema,
  versionSchema,
} from '@/core/schemas';
import type { Schema } from '@/core/schemas';
import { DEFAULT_SETTINGS, RECOVERY_SETTINGS, SCHEMA_VERSION } from '@/core/settings';
import type { Settings } from '@/core/settings';

import { decode } from '../decode';
import { slicesOf } from '../slices';
import { idOf, keyOf, kindOf, pairsFor, SETTINGS_KEY, VERSION_KEY } from './layout';
import type { DeviceStorage, StoredPair } from './types';
import { createWriteQueue } from './writeQueue';

/** On phones `multiGet` takes time in the square of its keys. */
const READ_SLICE = 250;

const isPurged = ({ task }: Entry): boolean => task !== null && isMarker(task);

export type Repository = {
  /** Null when a newer release wrote the store. Nothing may be saved then. */
  readSettings(): Promise<Settings | null>;
  readRecords(): Promise<Change>;
  /** The present state of whatever `key` belongs to, after another tab wrote it. */
  readAround(key: string): Promise<Change>;
  damagedKeys(): string[];
  save(ledger: Ledger, change: Change): void;
  saveSettings(settings: Settings): void;
  retry(): void;
};

export function createRepository(
  storage: DeviceStorage,
  newId: () => string,
  reportWrite: (failure: string | null) => void,
): Repository {
  const queue = createWriteQueue(storage, reportWrite);
  const damaged = new Map<string, string>();

  function checked<T>(schema: Schema<T>, pair: StoredPair | undefined): T | undefined {
    if (!pair || pair[1] === null) return undefined;
    const record = decode(schema, pair[1]);
    if (record === undefined) damaged.set(pair[0], pair[1]);
    return record;
  }

  /** A damaged value stays where it is until its key is needed, and is copied aside before that. */
  function write(pairs: StoredPair[]): void {
    const copies = pairs.flatMap(([key]): StoredPair[] => {
      const value = damaged.get(key);
      damaged.delete(key);
      return value === undefined ? [] : [[`damaged:${key}:${newId()}`, value]];
    });
    queue.save([...copies, ...pairs]);
  }

  function entryIn(pair: StoredPair, kind: string): Entry | undefined {
    if (kind === 'completion') {
      const completion = checked(completionSchema, pair);
      return completion && completionEntry(completion);
    }
    if (kind !== 'task' && kind !== 'purged') return undefined;
    const task = kind === 'task' ? checked(taskSchema, pair) : checked(markerSchema, pair);
    return task && taskEntry(task);
  }

  async function read(keys: readonly string[]): Promise<Change> {
    const entries = new Map<string, Entry>();
    const sessions: Session[] = [];
    for (const slice of slicesOf(keys, READ_SLICE)) {
      for (const pair of await queue.read(slice)) {
        const kind = kindOf(pair[0]);
        const session = kind === 'session' && checked(sessionSchema, pair);
        if (session) sessions.push(session);
        const entry = entryIn(pair, kind);
        if (entry) entries.set(entry.id, mergeEntries(entries.get(entry.id), entry));
      }
    }
    return { entries: [...entries.values()], sessions };
  }

  return {
    async readSettings() {
      const [version, settings] = await queue.read([VERSION_KEY, SETTINGS_KEY]);
      if ((checked(versionSchema, version) ?? 0) > SCHEMA_VERSION) return null;
      if (version?.[1] === null) write([[VERSION_KEY, JSON.stringify(SCHEMA_VERSION)]]);
      if (settings?.[1] === null) return DEFAULT_SETTINGS;
      return checked(settingsSchema, settings) ?? RECOVERY_SETTINGS;
    },
    async readRecords() {
      const keys = await storage.keys();
      const records = await read(keys);
      // A purge that was cut short leaves the title beside the marker.
      const purged = new Set(records.entries.filter(isPurged).map(({ id }) => keyOf('task', id)));
      write(keys.filter((key) => purged.has(key)).map((key) => [key, null]));
      return records;
    },
    readAround(key) {
      const kinds = ['completion', 'task', 'purged'] as const;
      return read(kindOf(key) === 'session' ? [key] : kinds.map((kind) => keyOf(kind, idOf(key))));
    },
    damagedKeys: () => [...damaged.keys()],
    save: (ledger, change) => write(pairsFor(ledger, change)),
    saveSettings: (settings) => write([[SETTINGS_KEY, JSON.stringify(settings)]]),
    retry: () => write([]),
  };
}
