import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { moveFocusTo } from '@/hooks/focus';
import { LIVE_REGION } from '@/hooks/useAnnouncement';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { AdBanner } from '@/modules/consent/AdBanner';

import { AddField } from './AddField';
import { AnswerButtons } from './AnswerButtons';
import { CardArea } from './CardArea';
import type { CardAreaProps } from './CardArea';
import { FeedbackBar } from './FeedbackBar';
import { Score } from './Score';
import { useCardAnswers } from './useCardAnswers';
import { useCardInView } from './useCardInView';

export type NowScreenProps = Pick<CardAreaProps, 'Swipe'>;

export function NowScreen({ Swipe }: NowScreenProps): ReactElement {
  const actions = useActions();
  const showing = useAppState(({ launch, day }) => {
    if (launch.phase !== 'ready') return 'loading';
    return day.card ? 'card' : 'nothing';
  });
  const answers = useCardAnswers();
  const [typing, setTyping] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const cardArea = useRef<View>(null);
  const onCardLayout = useCardInView(scroller);

  function undo(): void {
    actions.undo();
    moveFocusTo(cardArea);
  }

  return (
    <>
      <Screen
        ref={scroller}
        kicker="Today"
        title="Now"
        accessories={
          <>
            <Score />
            <RoundButton
              label="Menu"
              icon="menu"
              onPress={() => actions.openSheet({ kind: 'menu' })}
            />
          </>
        }
      >
        <AddField onFocusChange={setTyping} />
        <View
          {...LIVE_REGION}
          ref={cardArea}
          tabIndex={-1}
          onLayout={onCardLayout}
          style={styles.cardArea}
        >
          <CardArea showing={showing} answers={answers} Swipe={Swipe} />
        </View>
      </Screen>
      {showing === 'card' && <AnswerButtons answers={answers} />}
      <FeedbackBar onUndo={undo} />
      <AdBanner typing={typing} />
    </>
  );
}

const styles = StyleSheet.create({ cardArea: { flexGrow: 1 } });
