import type { ComponentType, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SwipeSurfaceProps } from '@/components/ui/SwipeSurface';
import type { Day } from '@/core/day';

import { NoTask } from './NoTask';
import { TaskCard } from './TaskCard';
import type { CardAnswers } from './useCardAnswers';

export type CardAreaProps = {
  /** Null while the records load. */
  day: Day | null;
  answers: CardAnswers;
  /** Arrives just after the first card is on screen. The buttons work without it. */
  Swipe: ComponentType<SwipeSurfaceProps> | undefined;
};

export function CardArea({ day, answers, Swipe }: CardAreaProps): ReactElement {
  if (!day) return <ActivityIndicator aria-label="Opening your tasks" style={styles.loading} />;
  if (!day.card) return <NoTask day={day} />;

  const card = <TaskCard card={day.card} onEdit={answers.edit} />;
  if (!Swipe) return card;
  return (
    <Swipe
      contentKey={day.card.task.id}
      onSwipeRight={answers.finish}
      onSwipeLeft={answers.postpone}
      onDrag={answers.noteDrag}
    >
      {card}
    </Swipe>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1 } });
