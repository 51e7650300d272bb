import { subDays } from 'date-fns/subDays';

import { completionsOn } from './ledger';
import type { Ledger } from './ledger';
import { settle } from './merge';
import { fullTask, taskEntry } from './model';
import type { Change, Entry, Marker, Task, Timestamp } from './model';
import { localDateOf, timestampOf } from './time';
import { completionOf } from './transitions';

export const PURGE_AFTER_DAYS = 30;

export function daysBefore(now: number, days: number): Timestamp {
  return timestampOf(subDays(now, days).getTime());
}

export function markerOf({ id, updatedAt }: Task, status: Marker['status']): Marker {
  return { id, purged: true, status, updatedAt };
}

/** Replaces tasks deleted over 30 days ago with markers. */
export function purgeDeleted(ledger: Ledger, now: number): Change {
  const cutoff = daysBefore(now, PURGE_AFTER_DAYS);
  const entries: Entry[] = [];
  for (const entry of ledger.entries.values()) {
    const task = fullTask(entry);
    if (task?.status === 'deleted' && task.updatedAt <= cutoff) {
      entries.push(taskEntry(markerOf(task, 'deleted')));
    }
  }
  return { entries, sessions: [] };
}

/** Gives a done task its points back when its completion was damaged or never written. */
export function restoreCompletions(ledger: Ledger): Change {
  const entries: Entry[] = [];
  for (const entry of ledger.entries.values()) {
    const task = fullTask(entry);
    if (entry.completion || task?.status !== 'done') continue;
    const doneAt = task.doneAt ?? task.updatedAt;
    const time = Date.parse(doneAt);
    const earlier = completionsOn(ledger, localDateOf(time)).filter((one) => one.doneAt < doneAt);
    entries.push(settle({ ...entry, completion: completionOf(task, earlier, time) }));
  }
  return { entries, sessions: [] };
}
