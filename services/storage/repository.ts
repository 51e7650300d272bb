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
import { idOf, isKeyOf, keyOf, pairsFor, SETTINGS_KEY, VERSION_KEY } from './layout';
import type { DeviceStorage, StoredPair } from './types';
import { createWriteQueue } from './writeQueue';

/** On phones `multiGet` takes time in the square of its keys. */
const READ_SLICE = 250;

const isPurged = (entry: Entry | undefined): boolean =>
  Boolean(entry?.task && isMarker(entry.task));

export type Repository = {
  /** Null when a newer release wrote the store. Nothing may be saved then. */
  readSettings(): Promise<Settings | null>;
  /** All that the card needs. The tasks that have completions are left for later, as keys. */
  readCurrent(): Promise<Change & { finishedKeys: string[] }>;
  read(keys: readonly string[]): Promise<Change>;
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
  const damagedKeys = new Set<string>();
  const notSetAside = new Map<string, string>();

  function checked<T>(schema: Schema<T>, pair: StoredPair | undefined): T | undefined {
    if (!pair || pair[1] === null) return undefined;
    const record = decode(schema, pair[1]);
    if (record !== undefined) return record;
    damagedKeys.add(pair[0]);
    notSetAside.set(pair[0], pair[1]);
    return undefined;
  }

  /** A damaged value stays where it is until its key is needed, and is copied aside before that. */
  function write(pairs: StoredPair[]): void {
    const copies = pairs.flatMap(([key]): StoredPair[] => {
      const value = notSetAside.get(key);
      notSetAside.delete(key);
      return value === undefined ? [] : [[`damaged:${key}:${newId()}`, value]];
    });
    queue.save([...copies, ...pairs]);
  }

  function entryIn(pair: StoredPair): Entry | undefined {
    if (isKeyOf('completion', pair[0])) {
      const completion = checked(completionSchema, pair);
      return completion && completionEntry(completion);
    }
    const task = isKeyOf('task', pair[0])
      ? checked(taskSchema, pair)
      : isKeyOf('purged', pair[0]) && checked(markerSchema, pair);
    return task ? taskEntry(task) : undefined;
  }

  async function read(
    keys: readonly string[],
    entries = new Map<string, Entry>(),
  ): Promise<Change> {
    const sessions: Session[] = [];
    for (const slice of slicesOf(keys, READ_SLICE)) {
      for (const pair of await queue.read(slice)) {
        const session = isKeyOf('session', pair[0]) && checked(sessionSchema, pair);
        if (session) sessions.push(session);
        const entry = entryIn(pair);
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
    async readCurrent() {
      const taskKeys: string[] = [];
      const restKeys: string[] = [];
      for (const key of await storage.keys())
        (isKeyOf('task', key) ? taskKeys : restKeys).push(key);
      const known = new Map<string, Entry>();
      const { sessions } = await read(restKeys, known);

      const finishedKeys: string[] = [];
      const otherKeys: string[] = [];
      const besideMarker: string[] = [];
      for (const key of taskKeys) {
        const entry = known.get(idOf(key));
        (entry?.completion ? finishedKeys : otherKeys).push(key);
        if (entry && !entry.completion) besideMarker.push(key);
      }
      const { entries } = await read(otherKeys, known);
      // A purge that was cut short leaves the title beside the marker.
      write(besideMarker.filter((key) => isPurged(known.get(idOf(key)))).map((key) => [key, null]));
      return { entries, sessions, finishedKeys };
    },
    read,
    readAround(key) {
      const kinds = ['completion', 'task', 'purged'] as const;
      return read(isKeyOf('session', key) ? [key] : kinds.map((kind) => keyOf(kind, idOf(key))));
    },
    damagedKeys: () => [...damagedKeys],
    save: (ledger, change) => write(pairsFor(ledger, change)),
    saveSettings: (settings) => write([[SETTINGS_KEY, JSON.stringify(settings)]]),
    retry: () => write([]),
  };
}
