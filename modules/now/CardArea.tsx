import type { ComponentType, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SwipeSurfaceProps } from '@/components/ui/SwipeSurface';
import { useAppState } from '@/hooks/useAppStore';

import { NoTask } from './NoTask';
import { TaskCard } from './TaskCard';
import type { CardAnswers } from './useCardAnswers';
import { useCardChanges } from './useCardChanges';

export type CardAreaProps = {
  showing: 'loading' | 'card' | 'nothing';
  answers: CardAnswers;
  /** Arrives just after the first card is on screen. The buttons work without it. */
  Swipe: ComponentType<SwipeSurfaceProps> | undefined;
};

export function CardArea({ showing, answers, Swipe }: CardAreaProps): ReactElement {
  const cardChanges = useCardChanges();
  if (showing === 'loading')
    return <ActivityIndicator aria-label="Opening your tasks" style={styles.loading} />;
  if (showing === 'nothing') return <NoTask />;

  const card = <CurrentCard onEdit={answers.edit} />;
  if (!Swipe) return card;
  return (
    <Swipe
      contentChanges={cardChanges}
      onSwipeRight={answers.finish}
      onSwipeLeft={answers.postpone}
      onDrag={answers.noteDrag}
    >
      {card}
    </Swipe>
  );
}

function CurrentCard({ onEdit }: { onEdit: () => void }): ReactElement | null {
  const card = useAppState(({ day }) => day.card);
  return card && <TaskCard card={card} onEdit={onEdit} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1 } });
