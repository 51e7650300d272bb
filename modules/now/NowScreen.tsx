import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { AdBanner } from '@/modules/consent/AdBanner';

import { AddField } from './AddField';
import { CurrentTask } from './CurrentTask';
import type { CurrentTaskProps } from './CurrentTask';
import { FeedbackBar } from './FeedbackBar';
import { NoTask } from './NoTask';
import { Score } from './Score';

export type NowScreenProps = Pick<CurrentTaskProps, 'Swipe'>;

export function NowScreen({ Swipe }: NowScreenProps): ReactElement {
  const { openSheet } = useActions();
  const [typing, setTyping] = useState(false);
  return (
    <>
      <Screen
        kicker="Today"
        title="Now"
        accessories={
          <>
            <Score />
            <RoundButton label="Menu" icon="menu" onPress={() => openSheet({ kind: 'menu' })} />
          </>
        }
      >
        <AddField onFocusChange={setTyping} />
        <RightNext Swipe={Swipe} />
      </Screen>
      <FeedbackBar />
      <AdBanner typing={typing} />
    </>
  );
}

function RightNext({ Swipe }: NowScreenProps): ReactElement {
  const day = useAppState((state) => (state.launch.phase === 'ready' ? state.day : null));
  if (!day) return <ActivityIndicator aria-label="Opening your tasks" style={styles.loading} />;
  return day.card ? <CurrentTask card={day.card} Swipe={Swipe} /> : <NoTask day={day} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1 } });
