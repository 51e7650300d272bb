/** An answer to Easy? or Motivating?: 3 is Yes, 2 Medium, 1 No. */
export type Answer = 1 | 2 | 3;
export type Resistance = 1 | 2 | 3 | 4 | 5;
export type Rating = { ease: Answer; motivation: Answer };
export type RatedTitle = Rating & { title: string };

/** A UTC time in ISO 8601, so that text order is time order. */
export type Timestamp = string;
/** `YYYY-MM-DD` on the user's wall clock. */
export type LocalDate = string;

export type TaskStatus = 'pending' | 'postponed' | 'done' | 'split' | 'deleted';

export type Task = RatedTitle & {
  id: string;
  resistance: Resistance;
  status: TaskStatus;
  parentId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  doneAt: Timestamp | null;
  postponeCount: number;
  postponedUntilIndex: number | null;
  /** The session that `postponedUntilIndex` counts in. */
  postponedOn?: LocalDate;
};

/** What is left of a closed task once its title is gone. It stops an old copy from reviving. */
export type Marker = {
  id: string;
  purged: true;
  status: 'deleted' | 'split';
  updatedAt: Timestamp;
};

export type Completion = {
  id: string;
  taskId: string;
  doneAt: Timestamp;
  localDate: LocalDate;
  resistance: Resistance;
  points: number;
  comboAtFinish: number;
};

export type LastAnswer =
  { kind: 'postponed'; resistance: Resistance } | { kind: 'split'; taskId: string };

export type Session = {
  id: string;
  date: LocalDate;
  completedCount: number;
  lastResistance: Resistance | null;
  combo: number;
  lastDoneAt: Timestamp | null;
  points: number;
  bigDone: boolean;
  lastAnswer?: LastAnswer;
};

/** Everything known about one task id. Either part can arrive without the other. */
export type Entry = { id: string; task: Task | Marker | null; completion: Completion | null };

/** The records that an action replaces, in the order that is safe to write them. */
export type Change = { entries: Entry[]; sessions: Session[] };

export function isMarker(task: Task | Marker): task is Marker {
  return 'purged' in task;
}

export function fullTask({ task }: Entry): Task | null {
  return task && !isMarker(task) ? task : null;
}

export function taskEntry(task: Task | Marker): Entry {
  return { id: task.id, task, completion: null };
}

export function completionEntry(completion: Completion): Entry {
  return { id: completion.taskId, task: null, completion };
}
