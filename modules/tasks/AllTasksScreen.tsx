import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Message } from '@/components/ui/Message';
import { ScreenHeader } from '@/components/ui/Screen';
import { SPACE } from '@/constants/metrics';
import { SCREEN_TITLES } from '@/constants/routes';
import { isResting } from '@/core/day';
import { openNewestFirst } from '@/core/ledger';
import { useAppState } from '@/hooks/useAppStore';

import { TaskRow } from './TaskRow';

export function AllTasksScreen(): ReactElement {
  const ledger = useAppState((state) => state.ledger);
  const session = useAppState(({ day }) => day.session);
  const tasks = openNewestFirst(ledger);
  return (
    <FlatList
      data={tasks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TaskRow task={item} resting={isResting(item, session)} />}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <ScreenHeader
          kicker={tasks.length > 1 ? `${tasks.length} open, newest first` : `${tasks.length} open`}
          title={SCREEN_TITLES.Tasks}
        />
      }
      ListEmptyComponent={
        <Message icon="inbox" title="No open tasks" detail="Add one on the Now tab." />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.sm },
  header: { marginBottom: SPACE.sm },
});
