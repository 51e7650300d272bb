import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { DOUBLE_TAP_MS } from '@/constants/metrics';

/** For controls that appear under the finger: the second half of a double tap cannot hit them. */
export function Settling({ children, ...rest }: ViewProps): ReactElement {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View {...rest}>
      {children}
      {!settled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
