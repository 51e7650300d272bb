import { asPending } from './day';
import type { Ledger } from './ledger';
import { fullTask, isMarker } from './model';
import type { Change, Completion, Entry, Marker, Task } from './model';
import { compareText } from './time';

/** A task that has a completion is done, whatever a later edit says. */
export function settle(entry: Entry): Entry {
  const task = fullTask(entry);
  const doneAt = entry.completion?.doneAt;
  if (!task || !doneAt || (task.status === 'done' && task.doneAt === doneAt)) return entry;
  return { ...entry, task: { ...asPending(task), status: 'done', doneAt } };
}

/** Orders two writes made in the same millisecond, the same way on every device. */
function tieBreakOf(task: Task | Marker): string {
  // A purge beats the deleted task that it replaces; a split task is kept where it is still whole.
  if (isMarker(task)) return task.status === 'deleted' ? '2' : '0';
  // The fields that `settle` rewrites come last, so settling cannot change the winner's content.
  const { title, ease, motivation, postponeCount, status, doneAt, postponedUntilIndex } = task;
  const fields = [title, ease, motivation, postponeCount, status, doneAt, postponedUntilIndex];
  return `1${JSON.stringify([...fields, task.postponedOn])}`;
}

function laterTask(ours: Entry['task'], theirs: Entry['task'], done: boolean): Entry['task'] {
  if (!ours || !theirs) return ours ?? theirs;
  // A finished task keeps its title, even if another device deleted and purged it meanwhile.
  if (done && isMarker(ours) !== isMarker(theirs)) return isMarker(ours) ? theirs : ours;
  const order =
    compareText(theirs.updatedAt, ours.updatedAt) ||
    compareText(tieBreakOf(theirs), tieBreakOf(ours));
  return order > 0 ? theirs : ours;
}

/** When a task was finished twice, the first time counts. */
function firstCompletion(ours: Completion | null, theirs: Completion | null): Completion | null {
  if (!ours || !theirs) return ours ?? theirs;
  const order =
    compareText(theirs.doneAt, ours.doneAt) ||
    ours.points - theirs.points ||
    ours.resistance - theirs.resistance ||
    ours.comboAtFinish - theirs.comboAtFinish ||
    compareText(theirs.localDate, ours.localDate);
  return order < 0 ? theirs : ours;
}

/**
 * Joins two copies of an entry. Devices that offer each other their copies end with the same one,
 * whatever the order. The result is `ours` itself when `theirs` brings nothing new.
 */
export function mergeEntries(ours: Entry | undefined, theirs: Entry): Entry {
  if (!ours) return settle(theirs);
  const completion = firstCompletion(ours.completion, theirs.completion);
  const task = laterTask(
    settle({ ...ours, completion }).task,
    settle({ ...theirs, completion }).task,
    completion !== null,
  );
  return task === ours.task && completion === ours.completion
    ? ours
    : { id: ours.id, task, completion };
}

/** What `incoming` entries add to the ledger. */
export function mergeIncoming(ledger: Ledger, incoming: readonly Entry[]): Change {
  const news = new Map<string, Entry>();
  for (const entry of incoming) {
    const ours = news.get(entry.id) ?? ledger.entries.get(entry.id);
    const merged = mergeEntries(ours, entry);
    if (merged !== ours) news.set(entry.id, merged);
  }
  return { entries: [...news.values()], sessions: [] };
}
