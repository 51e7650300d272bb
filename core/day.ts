import { pickNext } from './arc';
import type { ArcPick } from './arc';
import type { Ledger } from './ledger';
import type { LocalDate, Session, Task } from './model';
import { reasonFor } from './reason';
import { sessionOn } from './session';
import { localDateOf } from './time';

/** `date` is the session that showed the card, which after midnight is not today's. */
export type Card = ArcPick & { reason: string; date: LocalDate };
export type Day = { session: Session; card: Card | null; postponedCount: number };

/**
 * Whether a postponed task is still out of line. Its return is worked out and never written,
 * so it cannot overwrite an edit from another device.
 */
export function isResting(task: Task, session: Session): boolean {
  return (
    task.status === 'postponed' &&
    (task.postponedOn ?? localDateOf(Date.parse(task.updatedAt))) === session.date &&
    session.completedCount < (task.postponedUntilIndex ?? 0)
  );
}

export function asPending(task: Task): Task {
  return { ...task, status: 'pending', postponedUntilIndex: null, postponedOn: undefined };
}

/** The task as the user sees it: pending again once its postponement has run out. */
export function asSeenIn(session: Session, task: Task): Task {
  return task.status === 'postponed' && !isResting(task, session) ? asPending(task) : task;
}

export function dayOf(ledger: Ledger, date: LocalDate): Day {
  const session = sessionOn(ledger, date);
  const candidates = [...ledger.open.values()].filter((task) => !isResting(task, session));
  const pick = pickNext(candidates, session);
  return {
    session,
    card: pick && { ...pick, reason: reasonFor(pick, session), date },
    postponedCount: ledger.open.size - candidates.length,
  };
}
