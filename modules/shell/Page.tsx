import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';

import { Notices } from './Notices';

export type PageProps = {
  /** For pages without the tab bar, which otherwise keeps clear of the home indicator. */
  padBottom?: boolean;
  testID?: string;
  children: ReactNode;
};

/** The column that every screen lives in, under any notice. */
export function Page({ padBottom, testID, children }: PageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingBottom: padBottom ? bottom + SPACE.lg : 0 };
  return (
    <View role="main" testID={testID} style={[styles.page, padding]}>
      <Notices />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
