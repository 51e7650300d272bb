import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import type { RoundButtonProps } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Problem } from '@/components/ui/Problem';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/metrics';
import { counted } from '@/constants/wording';
import { useActions, useAppState } from '@/hooks/useAppStore';

/** The most pressing thing that the user should know about their data, if there is one. */
export function Notices(): ReactElement | null {
  const { acknowledgeDamage, acknowledgeSyncPause, refresh } = useActions();
  const writeFailure = useAppState((state) => state.writeFailure);
  const damaged = useAppState(
    ({ damagedKeys, settings }) =>
      damagedKeys.filter((key) => !settings.damageSeen?.includes(key)).length,
  );
  const syncPaused = useAppState(
    ({ sync, settings }) =>
      sync.state === 'off' && sync.reason === 'account' && !settings.cloudLink?.pauseSeen,
  );

  if (writeFailure !== null) {
    const message =
      "Your changes aren't saved yet. Storage may be full: keep the app open and free some space.";
    return (
      <Notice
        message={message}
        cause={writeFailure}
        label="Try again"
        icon="refresh-cw"
        onPress={refresh}
      />
    );
  }
  if (damaged > 0) {
    const message = `${counted(damaged, 'saved record')} could not be read and ${damaged === 1 ? 'is' : 'are'} set aside. Everything else is here.`;
    return <Notice message={message} label="Dismiss" icon="x" onPress={acknowledgeDamage} />;
  }
  if (syncPaused) {
    const message = 'iCloud sync is paused until you confirm the account in History.';
    return <Notice message={message} label="Dismiss" icon="x" onPress={acknowledgeSyncPause} />;
  }
  return null;
}

type NoticeProps = RoundButtonProps & { message: string; cause?: string };

function Notice({ message, cause, ...button }: NoticeProps): ReactElement {
  return (
    <Panel testID="storage-notice" style={styles.notice}>
      <View style={styles.words}>
        <Problem message={message} />
        {cause !== undefined && (
          <Text size="caption" tone="muted" numberOfLines={2}>
            {cause}
          </Text>
        )}
      </View>
      <RoundButton {...button} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.sm,
    padding: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: { flex: 1, gap: SPACE.xs },
});
