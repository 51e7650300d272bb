import type { Session, Task } from './model';
import { isHeavy } from './rating';
import { compareText } from './time';

export type Phase = 'Start' | 'Big one' | 'Reward' | 'Alternate' | 'Gentle finish';

/** Every way in which a task can be picked, with the label that the card gets. */
const PHASE_OF = {
  start: 'Start',
  big: 'Big one',
  reward: 'Reward',
  finish: 'Gentle finish',
  heavyBeforeFinish: 'Alternate',
  piece: 'Alternate',
  relief: 'Alternate',
  onlyHeavy: 'Alternate',
  spreadHeavy: 'Alternate',
  longestWait: 'Alternate',
} as const satisfies Record<string, Phase>;

export type Branch = keyof typeof PHASE_OF;
export type ArcPick = { task: Task; branch: Branch; phase: Phase };
export type ArcState = Pick<
  Session,
  'completedCount' | 'lastResistance' | 'bigDone' | 'lastAnswer'
>;

type Order = (a: Task, b: Task) => number;

export const oldestFirst: Order = (a, b) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
const lightestFirst: Order = (a, b) => a.resistance - b.resistance || oldestFirst(a, b);
const heaviestFirst: Order = (a, b) => b.resistance - a.resistance || oldestFirst(a, b);
const mostMotivatingFirst: Order = (a, b) => b.motivation - a.motivation || oldestFirst(a, b);
const bestFinishFirst: Order = (a, b) => a.resistance - b.resistance || oldestFirst(b, a);

/** One pass and no sort, so the pick stays linear. `tasks` is never empty. */
function first(tasks: readonly Task[], order: Order): Task {
  return tasks.reduce((best, task) => (order(task, best) < 0 ? task : best));
}

function withoutBestFinish(tasks: readonly Task[]): Task[] {
  const kept = first(tasks, bestFinishFirst);
  return tasks.filter((task) => task !== kept);
}

function pick(branch: Branch, tasks: readonly Task[], order: Order): ArcPick {
  return { task: first(tasks, order), branch, phase: PHASE_OF[branch] };
}

/** The right-next task among candidates in any order. docs/ARC.md explains the rules. */
export function pickNext(candidates: readonly Task[], state: ArcState): ArcPick | null {
  if (candidates.length === 0) return null;
  if (state.completedCount === 0) return pick('start', candidates, lightestFirst);

  const heavy = candidates.filter((task) => isHeavy(task.resistance));
  const lighter = candidates.filter((task) => !isHeavy(task.resistance));

  // Checked before the Big one, which waits rather than follow a heavy task.
  if (isHeavy(state.lastResistance) && lighter.length > 0) {
    return pick('reward', lighter, mostMotivatingFirst);
  }
  if (!state.bigDone) return pick('big', candidates, heaviestFirst);

  const { lastAnswer } = state;
  const heavyJustPostponed = lastAnswer?.kind === 'postponed' && isHeavy(lastAnswer.resistance);

  if (candidates.length <= 2) {
    if (lighter.length === 0) return pick('onlyHeavy', heavy, lightestFirst);
    if (heavy.length === 0) return pick('finish', lighter, lightestFirst);
    return heavyJustPostponed
      ? pick('finish', lighter, lightestFirst)
      : pick('heavyBeforeFinish', heavy, oldestFirst);
  }

  if (lastAnswer?.kind === 'split') {
    const pieces = candidates.filter((task) => task.parentId === lastAnswer.taskId);
    if (pieces.length > 0) return pick('piece', pieces, oldestFirst);
  }
  if (lighter.length === 0) return pick('onlyHeavy', heavy, lightestFirst);
  if (heavyJustPostponed) return pick('relief', lighter, oldestFirst);
  if (lighter.length - heavy.length < 2) return pick('spreadHeavy', heavy, oldestFirst);
  return pick('longestWait', withoutBestFinish(withoutBestFinish(candidates)), oldestFirst);
}
