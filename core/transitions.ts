import { asPending, asSeenIn, isResting } from './day';
import type { Card } from './day';
import { completionsOn } from './ledger';
import type { Ledger } from './ledger';
import { settle } from './merge';
import { taskEntry } from './model';
import type { Change, Completion, RatedTitle, Session, Task } from './model';
import { resistanceOf } from './rating';
import { pointsFor, runningCombo } from './scoring';
import { sessionOn, tally } from './session';
import { localDateOf, stampAfter } from './time';

const POSTPONE_FOR_COMPLETIONS = 3;

export type NewTask = RatedTitle & { id: string };

function revised(task: Task, fields: Partial<Task>, now: number): Task {
  return { ...task, ...fields, updatedAt: stampAfter(task.updatedAt, now) };
}

function rated({ title, ease, motivation }: RatedTitle): RatedTitle & Pick<Task, 'resistance'> {
  return { title, ease, motivation, resistance: resistanceOf({ ease, motivation }) };
}

/** New tasks join the back of the line in the order given, whatever the clock says. */
function created(ledger: Ledger, tasks: NewTask[], parentId: string | null, now: number): Task[] {
  let newest: string | null = null;
  for (const { createdAt } of ledger.open.values()) {
    if (newest === null || createdAt > newest) newest = createdAt;
  }
  return tasks.map((task) => {
    newest = stampAfter(newest, now);
    return {
      id: task.id,
      ...rated(task),
      status: 'pending',
      parentId,
      createdAt: newest,
      updatedAt: newest,
      doneAt: null,
      postponeCount: 0,
      postponedUntilIndex: null,
    };
  });
}

function today(ledger: Ledger, now: number): Session {
  return sessionOn(ledger, localDateOf(now));
}

/** Today's session after an answer. The Big one counts on the session that showed it. */
function sessionsAfter(ledger: Ledger, card: Card, session: Session): Session[] {
  if (card.branch !== 'big') return [session];
  if (card.date === session.date) return [{ ...session, bigDone: true }];
  return [{ ...sessionOn(ledger, card.date), bigDone: true }, session];
}

/** The completion for finishing `task` at `now`, after the day's `earlier` ones. */
export function completionOf(task: Task, earlier: readonly Completion[], now: number): Completion {
  const soFar = tally(earlier);
  const combo = runningCombo(soFar, now) + 1;
  return {
    // Sharing the task's id means that two tabs or devices write the same record.
    id: task.id,
    taskId: task.id,
    doneAt: stampAfter(soFar.lastDoneAt, now),
    localDate: localDateOf(now),
    resistance: task.resistance,
    points: pointsFor(task.resistance, combo),
    comboAtFinish: combo,
  };
}

export function addTask(ledger: Ledger, task: NewTask, now: number): Change {
  return { entries: created(ledger, [task], null, now).map(taskEntry), sessions: [] };
}

export function editTask(ledger: Ledger, task: Task, edit: RatedTitle, now: number): Change {
  const edited = revised(asSeenIn(today(ledger, now), task), rated(edit), now);
  return { entries: [taskEntry(edited)], sessions: [] };
}

export function deleteTask(task: Task, now: number): Change {
  const deleted = revised(asPending(task), { status: 'deleted' }, now);
  return { entries: [taskEntry(deleted)], sessions: [] };
}

export function finishCard(
  ledger: Ledger,
  card: Card,
  now: number,
): Change & { completion: Completion } {
  const session = today(ledger, now);
  const earlier = completionsOn(ledger, session.date);
  const completion = completionOf(card.task, earlier, now);
  return {
    completion,
    entries: [settle({ id: card.task.id, task: revised(card.task, {}, now), completion })],
    sessions: sessionsAfter(ledger, card, {
      ...session,
      ...tally([...earlier, completion]),
      lastAnswer: undefined,
    }),
  };
}

export function postponeCard(ledger: Ledger, card: Card, now: number): Change {
  const session = today(ledger, now);
  const { task } = card;
  const postponement: Partial<Task> = {
    status: 'postponed',
    postponeCount: task.postponeCount + 1,
    postponedUntilIndex: session.completedCount + POSTPONE_FOR_COMPLETIONS,
    postponedOn: session.date,
  };
  return {
    entries: [taskEntry(revised(task, postponement, now))],
    sessions: sessionsAfter(ledger, card, {
      ...session,
      lastAnswer: { kind: 'postponed', resistance: task.resistance },
    }),
  };
}

export function splitCard(ledger: Ledger, card: Card, pieces: NewTask[], now: number): Change {
  const parent = revised(asPending(card.task), { status: 'split' }, now);
  return {
    // The parent goes last, so a write that is cut short never hides it without its pieces.
    entries: [...created(ledger, pieces, parent.id, now), parent].map(taskEntry),
    sessions: sessionsAfter(ledger, card, {
      ...today(ledger, now),
      lastAnswer: { kind: 'split', taskId: parent.id },
    }),
  };
}

export function bringBackPostponed(ledger: Ledger, now: number): Change {
  const session = today(ledger, now);
  return {
    entries: [...ledger.open.values()]
      .filter((task) => isResting(task, session))
      .map((task) => taskEntry(revised(asPending(task), {}, now))),
    sessions: [{ ...session, lastAnswer: undefined }],
  };
}

/** The change that takes back a Done or a Postpone. Call it before that one is applied. */
export function reversalOf(ledger: Ledger, change: Change): Change {
  return {
    entries: change.entries.flatMap(({ id }) => ledger.entries.get(id) ?? []),
    sessions: change.sessions.map(({ date }) => sessionOn(ledger, date)),
  };
}
