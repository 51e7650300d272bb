import { oldestFirst } from './arc';
import { fullTask } from './model';
import type { Change, Completion, Entry, LocalDate, Session, Task } from './model';

/**
 * All records, indexed so that no action has to look at finished tasks. The maps change in place,
 * so a component passes the whole ledger to a function here: memoizing on a map would go stale.
 */
export type Ledger = {
  entries: Map<string, Entry>;
  /** Pending and postponed tasks. */
  open: Map<string, Task>;
  completionsByDate: Map<LocalDate, Completion[]>;
  sessions: Map<LocalDate, Session>;
  totalPoints: number;
};

export function emptyLedger(): Ledger {
  return {
    entries: new Map(),
    open: new Map(),
    completionsByDate: new Map(),
    sessions: new Map(),
    totalPoints: 0,
  };
}

export function completionsOn(ledger: Ledger, date: LocalDate): Completion[] {
  return ledger.completionsByDate.get(date) ?? [];
}

export function openNewestFirst(ledger: Ledger): Task[] {
  return [...ledger.open.values()].sort((a, b) => oldestFirst(b, a));
}

function replaceCompletion(ledger: Ledger, old: Completion | null, next: Completion | null): void {
  if (old) {
    const others = completionsOn(ledger, old.localDate).filter((other) => other !== old);
    ledger.completionsByDate.set(old.localDate, others);
    ledger.totalPoints -= old.points;
  }
  if (next) {
    const sameDay = completionsOn(ledger, next.localDate);
    sameDay.push(next);
    ledger.completionsByDate.set(next.localDate, sameDay);
    ledger.totalPoints += next.points;
  }
}

/**
 * The ledger after a change. It takes over the old one's indexes instead of copying them, so the
 * cost is that of the change, and the old ledger must not be used again.
 */
export function applyChange(previous: Ledger, { entries, sessions }: Change): Ledger {
  const ledger = { ...previous };
  for (const entry of entries) {
    replaceCompletion(ledger, ledger.entries.get(entry.id)?.completion ?? null, entry.completion);
    ledger.entries.set(entry.id, entry);
    const task = fullTask(entry);
    if (task?.status === 'pending' || task?.status === 'postponed') ledger.open.set(task.id, task);
    else ledger.open.delete(entry.id);
  }
  for (const session of sessions) ledger.sessions.set(session.date, session);
  return ledger;
}
