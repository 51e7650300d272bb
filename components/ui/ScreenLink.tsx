import type { ReactElement } from 'react';

import { SCREEN_ICONS, SCREEN_TITLES } from '@/constants/routes';
import type { RouteName } from '@/constants/routes';
import { useGoTo } from '@/hooks/useGoTo';

import { Row } from './Row';

export function ScreenLink({ to }: { to: RouteName }): ReactElement {
  const { goTo } = useGoTo();
  return <Row title={SCREEN_TITLES[to]} icon={SCREEN_ICONS[to]} onPress={() => goTo(to)} />;
}
