import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import type { MessageProps } from '@/components/ui/Message';
import { Panel } from '@/components/ui/Panel';
import { Settling } from '@/components/ui/Settling';
import { counted } from '@/constants/wording';
import type { Day } from '@/core/day';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useAppState } from '@/hooks/useAppStore';

function messageFor({ session, postponedCount }: Day): MessageProps {
  if (postponedCount > 0) {
    const detail = 'They can wait until tomorrow.';
    return { icon: 'coffee', title: 'Only postponed tasks left', detail };
  }
  const title = 'Nothing to do. Add a task.';
  if (session.completedCount === 0) {
    return {
      icon: 'feather',
      title,
      detail: 'Answer two questions about each one. The order is taken care of.',
    };
  }
  const detail = `${counted(session.completedCount, 'task')} done today, for ${session.points} points.`;
  return { icon: 'sun', title, detail };
}

export function NoTask(): ReactElement {
  const day = useAppState((state) => state.day);
  const { bringBack } = useActions();
  const message = messageFor(day);
  useAnnouncement(`${message.title} ${message.detail}`);
  return (
    <Panel style={styles.card}>
      <Message {...message}>
        {day.postponedCount > 0 && (
          <Settling>
            <Button label="Bring them back" kind="primary" icon="rotate-ccw" onPress={bringBack} />
          </Settling>
        )}
      </Message>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
