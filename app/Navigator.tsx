import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Routes } from '@/constants/routes';
import { APP_NAME } from '@/constants/wording';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { NowScreen } from '@/modules/now/NowScreen';
import { Page } from '@/modules/shell/Page';

import { linking } from './linking';
import { TabBar } from './TabBar';
import type { LaterParts } from './useLaterParts';

const Tabs = createBottomTabNavigator<Routes>();

export type NavigatorProps = { parts: LaterParts | null };

export function Navigator({ parts }: NavigatorProps): ReactElement {
  const { background } = usePalette();
  const { closeSheet } = useActions();
  const ready = useAppState(({ launch }) => launch.phase === 'ready');
  // The other screens wait for the records, or they would show an empty list and no points.
  const screens = ready ? parts : null;
  const waiting = <ActivityIndicator aria-label="Opening" style={styles.fill} />;

  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ formatter: () => APP_NAME }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onStateChange={closeSheet}
    >
      <BehindSheets active={parts !== null}>
        <Tabs.Navigator
          backBehavior="fullHistory"
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
          tabBar={(props) => <TabBar {...props} />}
        >
          <Tabs.Screen name="Now">{() => <NowScreen Swipe={parts?.SwipeSurface} />}</Tabs.Screen>
          <Tabs.Screen name="Tasks">
            {() => (screens ? <screens.AllTasksScreen /> : waiting)}
          </Tabs.Screen>
          <Tabs.Screen name="History">
            {() => (screens ? <screens.HistoryScreen /> : waiting)}
          </Tabs.Screen>
          <Tabs.Screen name="Export">
            {() => (screens ? <screens.ExportScreen /> : waiting)}
          </Tabs.Screen>
          <Tabs.Screen name="Privacy">
            {() => (screens ? <screens.PrivacyScreen /> : waiting)}
          </Tabs.Screen>
        </Tabs.Navigator>
      </BehindSheets>
      {parts && <parts.SheetHost />}
    </NavigationContainer>
  );
}

/**
 * Takes the screens out of reach of the keyboard and screen readers while a sheet is up. The view
 * is never flattened, or a phone would remount every screen each time that changed.
 */
function BehindSheets({
  active,
  children,
}: {
  active: boolean;
  children: ReactNode;
}): ReactElement {
  const covered = useAppState(({ sheet }) => sheet !== null) && active;
  return (
    <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} style={styles.fill}>
      <Page>{children}</Page>
    </View>
  );
}

/** Only the screen in view is mounted, so Done never pays for a long list or the grid. */
function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const { refresh } = useActions();
  useLayoutEffect(() => {
    if (focused) refresh();
  }, [focused, refresh]);
  return focused && children;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
