import type { Ledger } from '@/core/ledger';
import { isMarker } from '@/core/model';
import type { Change, Completion, Entry, Marker, Task } from '@/core/model';

import type { StoredPair } from './types';

export const SETTINGS_KEY = 'settings';
export const VERSION_KEY = 'schemaVersion';

export type RecordKind = 'task' | 'purged' | 'completion' | 'session';

export function keyOf(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

export function isKeyOf(kind: RecordKind, key: string): boolean {
  return key.startsWith(kind) && key[kind.length] === ':';
}

export function idOf(key: string): string {
  return key.slice(key.indexOf(':') + 1);
}

const taskKey = (task: Task | Marker): string => keyOf(isMarker(task) ? 'purged' : 'task', task.id);
const completionKey = ({ id }: Completion): string => keyOf('completion', id);

function replacement<T>(
  old: T | null,
  next: T | null,
  keyFor: (record: T) => string,
): StoredPair[] {
  if (old === next) return [];
  const pairs: StoredPair[] = next ? [[keyFor(next), JSON.stringify(next)]] : [];
  if (old && keyFor(old) !== pairs[0]?.[0]) pairs.push([keyFor(old), null]);
  return pairs;
}

function entryPairs(old: Entry | undefined, next: Entry): StoredPair[] {
  // The completion goes first, since it alone makes the task done.
  return [
    ...replacement(old?.completion ?? null, next.completion, completionKey),
    ...replacement(old?.task ?? null, next.task, taskKey),
  ];
}

/** The writes that take storage from `ledger` to the state after `change`. */
export function pairsFor(ledger: Ledger, { entries, sessions }: Change): StoredPair[] {
  return [
    ...entries.flatMap((entry) => entryPairs(ledger.entries.get(entry.id), entry)),
    ...sessions.map((one): StoredPair => [keyOf('session', one.id), JSON.stringify(one)]),
  ];
}
