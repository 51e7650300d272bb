import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Problem } from '@/components/ui/Problem';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/metrics';
import { counted } from '@/constants/wording';
import { useActions, useAppState } from '@/hooks/useAppStore';

export function StorageNotice(): ReactElement | null {
  const { acknowledgeDamage, refresh } = useActions();
  const writeFailure = useAppState((state) => state.writeFailure);
  const damaged = useAppState(
    ({ damagedKeys, settings }) =>
      damagedKeys.filter((key) => !settings.damageSeen?.includes(key)).length,
  );
  if (writeFailure === null && damaged === 0) return null;

  return (
    <Panel testID="storage-notice" style={styles.notice}>
      {writeFailure === null ? (
        <>
          <View style={styles.words}>
            <Problem
              message={`${counted(damaged, 'saved record')} could not be read and ${damaged === 1 ? 'is' : 'are'} set aside. Everything else is here.`}
            />
          </View>
          <RoundButton label="Dismiss" icon="x" onPress={acknowledgeDamage} />
        </>
      ) : (
        <>
          <View style={styles.words}>
            <Problem message="Your changes aren't saved yet. Storage may be full: keep the app open and free some space." />
            <Text size="caption" tone="muted" numberOfLines={2}>
              {writeFailure}
            </Text>
          </View>
          <RoundButton label="Try again" icon="refresh-cw" onPress={refresh} />
        </>
      )}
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
