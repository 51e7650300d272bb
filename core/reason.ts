import type { ArcPick, ArcState } from './arc';
import { isHeavy } from './rating';

/** One kind line on why this task is next. It claims only what its branch guarantees. */
export function reasonFor({ task, branch }: ArcPick, { lastResistance }: ArcState): string {
  const heavy = isHeavy(task.resistance);
  // Someone who has split a task does not want to hear "split it" about its pieces.
  const isPiece = task.parentId !== null;
  const nothingLighter = `Nothing lighter is in line. ${isPiece ? 'One piece at a time.' : 'Split it if that helps.'}`;
  if (heavy && isHeavy(lastResistance)) {
    return `Only heavy ones are in line, so this follows another. Take a pause first${isPiece ? '' : ', or split it'}.`;
  }
  switch (branch) {
    case 'start':
      return heavy ? nothingLighter : 'The lightest one in line, to get you moving.';
    case 'big':
      return heavy
        ? 'You are under way, so this is the moment for the heaviest one.'
        : 'Nothing in line asks more of you than this.';
    case 'reward':
      return task.motivation === 3
        ? 'After that effort, one that you feel like doing.'
        : 'After that effort, something lighter.';
    case 'finish':
      return 'The line is short now, and this one is not heavy.';
    case 'heavyBeforeFinish':
      return 'This one first, so that you end on the easier one.';
    case 'piece':
      return 'A first piece of the task that you just split.';
    case 'relief':
      return 'That one can wait. Here is something lighter.';
    case 'onlyHeavy':
      return nothingLighter;
    case 'spreadHeavy':
      return 'A heavy one now, with something lighter to follow.';
    case 'longestWait':
      return 'Next in turn. A gentle one is saved for last.';
  }
}
