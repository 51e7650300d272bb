import { completionsOn } from './ledger';
import type { Ledger } from './ledger';
import type { Completion, LocalDate, Session } from './model';
import { compareText } from './time';

type Tally = Omit<Session, 'id' | 'date' | 'bigDone' | 'lastAnswer'>;

export function inOrderDone(a: Completion, b: Completion): number {
  return compareText(a.doneAt, b.doneAt) || compareText(a.taskId, b.taskId);
}

export function tally(completions: readonly Completion[]): Tally {
  let last: Completion | undefined;
  let points = 0;
  for (const completion of completions) {
    points += completion.points;
    if (!last || inOrderDone(last, completion) < 0) last = completion;
  }
  return {
    completedCount: completions.length,
    lastResistance: last?.resistance ?? null,
    combo: last?.comboAtFinish ?? 0,
    lastDoneAt: last?.doneAt ?? null,
    points,
  };
}

/** The session of a date. Its figures come from the completions, so they cannot drift. */
export function sessionOn(ledger: Ledger, date: LocalDate): Session {
  const stored = ledger.sessions.get(date);
  const figures = tally(completionsOn(ledger, date));
  // Completions that the record never saw came from another device, or the record was lost.
  const sawAll = figures.completedCount <= (stored?.completedCount ?? 0);
  return {
    id: stored?.id ?? date,
    date,
    ...figures,
    bigDone: stored?.bigDone === true || (!sawAll && figures.completedCount >= 2),
    lastAnswer: sawAll ? stored?.lastAnswer : undefined,
  };
}
