import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Settling } from '@/components/ui/Settling';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/metrics';
import { moveFocusTo } from '@/hooks/focus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions } from '@/hooks/useAppStore';
import type { ConsentQuestion } from '@/services/ads/types';

type Wording = { title: string; detail: string; refuse: string; agree: string };

const QUESTIONS: Record<ConsentQuestion, Wording> = {
  ads: {
    title: 'May ads be personalized?',
    detail: 'An ad network could then pick ads by your interests. It would never see your tasks.',
    refuse: 'No, keep ads generic',
    agree: 'Yes, personalize ads',
  },
  tracking: {
    title: 'May advertising track you?',
    detail:
      'Tracking links what you do across apps and websites, for ads. Your tasks are never part of it.',
    refuse: 'No, do not track',
    agree: 'Yes, allow tracking',
  },
};

/** The two answers look alike, so refusing is as easy as agreeing. */
export function Question({ question }: { question: ConsentQuestion }): ReactElement {
  const { answerQuestion } = useActions();
  const { title, detail, refuse, agree } = QUESTIONS[question];
  const wording = useRef<View>(null);
  useAnnouncement(title);
  useEffect(() => moveFocusTo(wording), []);
  return (
    <>
      <View ref={wording} tabIndex={-1} style={styles.wording}>
        <Message icon="shield" title={title} detail={detail} />
      </View>
      <Settling style={styles.answers}>
        <Text size="small" tone="muted" centered style={styles.note}>
          This version has no ad network, so your answer stays on this device. The app works the
          same either way.
        </Text>
        <Button label={refuse} onPress={() => answerQuestion(false)} />
        <Button label={agree} onPress={() => answerQuestion(true)} />
      </Settling>
    </>
  );
}

const styles = StyleSheet.create({
  wording: { flexGrow: 1 },
  answers: { gap: SPACE.sm },
  note: { marginBottom: SPACE.sm },
});
