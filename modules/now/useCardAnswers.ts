import { useRef } from 'react';

import type { Card } from '@/core/day';
import { useActions } from '@/hooks/useAppStore';
import { useTapGuard } from '@/hooks/useTapGuard';

/** Releasing a drag with a mouse also clicks whatever is under it. */
const CLICK_AFTER_DRAG_MS = 150;

export type CardAnswers = {
  finish(): void;
  postpone(): void;
  split(): void;
  edit(): void;
  noteDrag(dragging: boolean): void;
};

/** Each answer names the card that was on screen, whatever has changed since. */
export function useCardAnswers(card: Card): CardAnswers {
  const actions = useActions();
  const guard = useTapGuard();
  const draggingUntil = useRef(-Infinity);
  return {
    finish: () => guard(() => actions.finish(card)),
    postpone: () => guard(() => actions.postpone(card)),
    split: () => actions.openSheet({ kind: 'split', card }),
    edit() {
      if (performance.now() > draggingUntil.current)
        actions.openSheet({ kind: 'edit', task: card.task });
    },
    noteDrag(dragging) {
      draggingUntil.current = dragging ? Infinity : performance.now() + CLICK_AFTER_DRAG_MS;
    },
  };
}
