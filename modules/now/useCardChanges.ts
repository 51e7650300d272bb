import { useAppStore } from '@/hooks/useAppStore';
import type { AppState } from '@/store/state';

export type CardChanges = (listener: (state: AppState) => void) => () => void;

/** Subscribes to each new card without a render, so that Done redraws the card and little else. */
export function useCardChanges(): CardChanges {
  const { state } = useAppStore();
  return (listener) =>
    state.subscribe((now, before) => {
      if (now.day.card?.task.id !== before.day.card?.task.id) listener(now);
    });
}
