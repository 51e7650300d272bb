import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Rising } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { LIVE_REGION, useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppStore';
import { paletteStyles } from '@/hooks/usePalette';
import type { Feedback } from '@/store/state';

const BAR_HEIGHT = 48;

type Answered = Exclude<Feedback, { kind: 'added' }>;

function headlineOf(feedback: Answered): string {
  switch (feedback.kind) {
    case 'done':
      return `+${feedback.points} points${feedback.combo > 1 ? ` · combo ${feedback.combo}` : ''}`;
    case 'postponed':
      return 'It will come back later';
    case 'split':
      return `Now in ${feedback.pieces} pieces`;
  }
}

export type FeedbackBarProps = { onUndo: () => void };

/** Its space is always kept, so the bar covers nothing and moves nothing. */
export function FeedbackBar({ onUndo }: FeedbackBarProps): ReactElement {
  const latest = useAppState(({ feedback }) => (feedback?.kind === 'added' ? null : feedback));
  // Deferred, so that the next card is drawn first.
  const feedback = useDeferredValue(latest);
  return (
    <View {...LIVE_REGION} style={useStyles().slot}>
      {feedback && <Bar feedback={feedback} onUndo={onUndo} />}
    </View>
  );
}

function Bar({ feedback, onUndo }: FeedbackBarProps & { feedback: Answered }): ReactElement {
  const styles = useStyles();
  const headline = headlineOf(feedback);
  useAnnouncement(`${feedback.title}: ${headline}`);

  return (
    <Rising testID="feedback" style={styles.bar}>
      <View style={styles.words}>
        <Text size="small" strong numberOfLines={1}>
          {headline}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={1}>
          {feedback.title}
        </Text>
      </View>
      {'reversal' in feedback && (
        <Touchable
          aria-label="Undo"
          accessibilityHint={feedback.title}
          onPress={onUndo}
          style={styles.undo}
        >
          <Text size="small" tone="accent" strong>
            Undo
          </Text>
        </Touchable>
      )}
    </Rising>
  );
}

const useStyles = paletteStyles((palette) => ({
  slot: { minHeight: BAR_HEIGHT, marginHorizontal: SPACE.lg },
  bar: {
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.bar,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  words: { flex: 1, paddingHorizontal: SPACE.lg },
  undo: { paddingHorizontal: SPACE.lg, justifyContent: 'center', borderRadius: RADIUS.bar },
}));
