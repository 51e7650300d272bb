import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { textLength } from '@/constants/type';
import type { Phase } from '@/core/arc';
import type { Card } from '@/core/day';
import { weightOf } from '@/core/rating';
import { paletteStyles } from '@/hooks/usePalette';
import { useShortScreen } from '@/hooks/useShortScreen';
import { ResistanceDots, resistanceLabel } from '@/modules/rating/ResistanceDots';

const PHASE_ICONS: Record<Phase, IconName> = {
  Start: 'sunrise',
  'Big one': 'trending-up',
  Reward: 'gift',
  Alternate: 'repeat',
  'Gentle finish': 'sunset',
};
const LONG_TITLE = 60;
const HALO = 260;

export type TaskCardProps = { card: Card; onEdit: () => void };

export function TaskCard({ card: { task, phase, reason }, onEdit }: TaskCardProps): ReactElement {
  const styles = useStyles();
  const short = useShortScreen();
  return (
    <Panel style={[styles.card, short && styles.shortCard]}>
      <View style={styles.phase}>
        <Icon name={PHASE_ICONS[phase]} size={16} tone="accentText" />
        <Text size="small" tone="accent" strong testID="card-phase">
          {phase}
        </Text>
      </View>
      <View style={styles.middle}>
        {!short && <View style={styles.halo} />}
        <Touchable
          aria-label={`Edit: ${task.title}. ${resistanceLabel(task.resistance)}`}
          onPress={onEdit}
          style={[styles.task, short && styles.shortTask]}
        >
          <Text
            size={short || task.title.length > LONG_TITLE ? 'large' : 'task'}
            centered
            testID="card-title"
          >
            {task.title}
          </Text>
          <View style={styles.weight}>
            <ResistanceDots resistance={task.resistance} testID="card-resistance" />
            <Text size="small" tone="muted">
              {weightOf(task.resistance)}
            </Text>
            <Icon name="edit-2" size={12} />
          </View>
        </Touchable>
      </View>
      <Text size="small" tone="muted" centered testID="card-reason" style={!short && styles.reason}>
        {reason}
      </Text>
    </Panel>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { flexGrow: 1, overflow: 'hidden' },
  shortCard: { paddingVertical: SPACE.sm, gap: SPACE.xs },
  phase: {
    zIndex: 1,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentWash,
  },
  middle: { flexGrow: 1, justifyContent: 'center' },
  // Room for two lines keeps the title still from card to card.
  reason: { minHeight: textLength(40) },
  halo: {
    position: 'absolute',
    alignSelf: 'center',
    height: '94%',
    maxHeight: HALO,
    aspectRatio: 1,
    borderRadius: HALO / 2,
    backgroundColor: palette.accentWash,
  },
  task: { gap: SPACE.lg, borderRadius: RADIUS.row },
  shortTask: { gap: SPACE.xs },
  weight: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
}));
