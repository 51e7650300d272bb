import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { ScreenLink } from '@/components/ui/ScreenLink';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { SPACE } from '@/constants/metrics';
import { useActions } from '@/hooks/useAppStore';

export function MenuSheet(): ReactElement {
  const { closeSheet } = useActions();
  return (
    <SheetFrame
      title="Menu"
      accessory={<RoundButton label="Close" icon="x" onPress={closeSheet} />}
    >
      <View style={styles.links}>
        <ScreenLink to="Tasks" />
        <ScreenLink to="Export" />
        <ScreenLink to="Privacy" />
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ links: { gap: SPACE.sm } });
