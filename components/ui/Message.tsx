import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/hooks/usePalette';
import { useShortScreen } from '@/hooks/useShortScreen';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

export type MessageProps = { icon: IconName; title: string; detail?: string; children?: ReactNode };

/** What stands in the middle of a space that has nothing else to show. */
export function Message({ icon, title, detail, children }: MessageProps): ReactElement {
  const styles = useStyles();
  const short = useShortScreen();
  return (
    <View style={styles.message}>
      <View style={[styles.disc, short && styles.smallDisc]}>
        <Icon name={icon} size={short ? 22 : 34} tone="accentText" />
      </View>
      <Text size="large" centered heading={2}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text tone="muted" centered>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  message: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  disc: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentWash,
  },
  smallDisc: { width: 48, height: 48 },
}));
