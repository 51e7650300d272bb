import { useRef } from 'react';
import { Keyboard } from 'react-native';

import type { Card } from '@/core/day';
import { useAppStore } from '@/hooks/useAppStore';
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

/** Each answer goes to the card on screen, even when midnight has passed since it was picked. */
export function useCardAnswers(): CardAnswers {
  const { state, actions } = useAppStore();
  const guard = useTapGuard();
  const draggingUntil = useRef(-Infinity);

  function answer(action: (shown: Card) => void): void {
    Keyboard.dismiss();
    const { card } = state.getState().day;
    if (card) action(card);
  }

  return {
    finish: () => guard(() => answer(actions.finish)),
    postpone: () => guard(() => answer(actions.postpone)),
    split: () => answer((shown) => actions.openSheet({ kind: 'split', card: shown })),
    edit() {
      if (performance.now() <= draggingUntil.current) return;
      answer(({ task }) => actions.openSheet({ kind: 'edit', task }));
    },
    noteDrag(dragging) {
      draggingUntil.current = dragging ? Infinity : performance.now() + CLICK_AFTER_DRAG_MS;
    },
  };
}
