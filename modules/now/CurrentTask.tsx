import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import type { SwipeSurfaceProps } from '@/components/ui/SwipeSurface';
import { SPACE } from '@/constants/metrics';
import type { Card } from '@/core/day';
import { LIVE_REGION, useAnnouncement } from '@/hooks/useAnnouncement';
import { useShortScreen } from '@/hooks/useShortScreen';
import { resistanceLabel } from '@/modules/rating/ResistanceDots';

import { TaskCard } from './TaskCard';
import { useCardAnswers } from './useCardAnswers';

export type CurrentTaskProps = {
  card: Card;
  /** Arrives just after the first card is on screen. The buttons work without it. */
  Swipe: ComponentType<SwipeSurfaceProps> | undefined;
};

export function CurrentTask({ card, Swipe }: CurrentTaskProps): ReactElement {
  const { finish, postpone, split, edit, noteDrag } = useCardAnswers(card);
  const short = useShortScreen();
  const { task, phase, reason } = card;
  useAnnouncement(`${phase}: ${task.title}. ${resistanceLabel(task.resistance)}. ${reason}`);

  const face = <TaskCard card={card} onEdit={edit} />;
  return (
    <>
      <View {...LIVE_REGION} style={styles.card}>
        {Swipe ? (
          <Swipe
            contentKey={task.id}
            onSwipeRight={finish}
            onSwipeLeft={postpone}
            onDrag={noteDrag}
          >
            {face}
          </Swipe>
        ) : (
          face
        )}
      </View>
      <View style={styles.answers}>
        {!short && <Button label="Done" kind="primary" icon="check" onPress={finish} />}
        <ButtonRow>
          <Button grow label="Postpone" icon={short ? undefined : 'clock'} onPress={postpone} />
          <Button grow label="Split" icon={short ? undefined : 'scissors'} onPress={split} />
          {short && <Button grow label="Done" kind="primary" onPress={finish} />}
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, answers: { gap: SPACE.sm } });
