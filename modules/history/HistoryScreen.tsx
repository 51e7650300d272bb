import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { ScreenLink } from '@/components/ui/ScreenLink';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/metrics';
import { SCREEN_TITLES } from '@/constants/routes';
import { activityUntil, bestComboOn } from '@/core/activity';
import { useAppState } from '@/hooks/useAppStore';

import { ActivityGrid } from './ActivityGrid';
import { SyncPanel } from './SyncPanel';

export function HistoryScreen(): ReactElement {
  const ledger = useAppState((state) => state.ledger);
  const today = useAppState(({ day }) => day.session.date);
  return (
    <Screen kicker="What you did" title={SCREEN_TITLES.History}>
      <View style={styles.figures}>
        <Figure value={ledger.totalPoints} name="Total points" testID="total-points" />
        <Figure value={bestComboOn(ledger, today)} name="Best combo today" testID="best-combo" />
      </View>
      <ActivityGrid days={activityUntil(ledger, today)} />
      <View style={styles.links}>
        <ScreenLink to="Export" />
        <ScreenLink to="Privacy" />
        <SyncPanel />
      </View>
    </Screen>
  );
}

type FigureProps = { value: number; name: string; testID: string };

function Figure({ value, name, testID }: FigureProps): ReactElement {
  return (
    <Panel accessible style={styles.figure}>
      <Text size="display" testID={testID}>
        {value}
      </Text>
      <Text size="small" tone="muted">
        {name}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: {
    flexGrow: 1,
    minWidth: '42%',
    gap: 0,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.md + 2,
  },
  links: { gap: SPACE.sm },
});
