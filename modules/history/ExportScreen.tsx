import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SCREEN_TITLES } from '@/constants/routes';
import { useGoTo } from '@/hooks/useGoTo';

import { ExportChoices } from './ExportChoices';

export function ExportScreen(): ReactElement {
  const { goBack } = useGoTo();
  return (
    <Screen kicker="Your data" title={SCREEN_TITLES.Export} onBack={goBack}>
      <Text tone="muted">The files hold no device or advertising identifier.</Text>
      <ExportChoices />
    </Screen>
  );
}
