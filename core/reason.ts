import type { ArcPick, ArcState } from './arc';
import { isHeavy } from './rating';

/** One kind line on why this task is next. It claims only what its branch guarantees. */
export function reasonFor({ task, branch }: ArcPick, { lastResistance }: ArcState): string {
  const heavy = isHeavy(task.resistance);
  if (heavy && isHeavy(lastResistance)) {
    return 'Only heavy ones are in line, so this follows another. Take a pause first, or split it.';
  }
  switch (branch) {
    case 'start':
      return heavy
        ? 'Nothing lighter is in line. A split would give you a smaller way in.'
        : 'The lightest one in line, to get you moving.';
    case 'big':
      return heavy
        ? 'You are under way, so this is the moment for the heaviest one.'
        : 'Nothing in line asks more of you than this.';
    case 'reward':
      return task.motivation === 3
        ? 'After that effort, one that you feel like doing.'
        : 'After that effort, something lighter.';
    case 'finish':
      return 'Nearly there, and this one is not heavy.';
    case 'heavyBeforeFinish':
      return 'This one first, so that you end on the easier one.';
    case 'piece':
      return 'A first piece of the task that you just split.';
    case 'relief':
      return 'That one can wait. Here is something lighter.';
    case 'onlyHeavy':
      return 'Nothing lighter is in line. Split it if that helps.';
    case 'spreadHeavy':
      return 'A heavy one now, with something lighter to follow.';
    case 'longestWait':
      return 'Its turn has come. Two of the lightest are saved for the finish.';
  }
}
