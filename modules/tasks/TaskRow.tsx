import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/metrics';
import { counted } from '@/constants/wording';
import type { Task } from '@/core/model';
import { weightOf } from '@/core/rating';
import { useActions } from '@/hooks/useAppStore';
import { ResistanceDots } from '@/modules/rating/ResistanceDots';

export type TaskRowProps = { task: Task; resting: boolean };

export function TaskRow({ task, resting }: TaskRowProps): ReactElement {
  const { openSheet } = useActions();
  const details = [
    weightOf(task.resistance),
    task.postponeCount > 0 && `Postponed ${counted(task.postponeCount, 'time')}`,
    resting && 'Back later',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      title={task.title}
      label={`Edit: ${task.title}. ${details}`}
      endIcon="edit-2"
      onPress={() => openSheet({ kind: 'edit', task })}
    >
      <View style={styles.details}>
        <ResistanceDots small resistance={task.resistance} />
        <Text size="caption" tone="muted" style={styles.words}>
          {details}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
