import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Problem } from '@/components/ui/Problem';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SCREEN_TITLES } from '@/constants/routes';
import { allowsPersonalizedAds } from '@/core/settings';
import type { AdConsent, TrackingStatus } from '@/core/settings';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { useGoTo } from '@/hooks/useGoTo';
import { messageOf } from '@/services/errors';

import { Question } from './Question';

const CONSENT_WORDS: Record<AdConsent, string> = {
  unknown: 'Not answered',
  personalized: 'Personalized',
  generic: 'Generic',
};
const TRACKING_WORDS: Record<TrackingStatus, string> = {
  undetermined: 'Not answered',
  granted: 'Allowed',
  denied: 'Not allowed',
  restricted: 'Restricted by the system',
};

export function PrivacyScreen(): ReactElement {
  const { goBack } = useGoTo();
  const { askAgain, withdrawQuestion } = useActions();
  const { adConsent, trackingStatus } = useAppState((state) => state.settings);
  const question = useAppState((state) => state.question);
  const [explaining, setExplaining] = useState(false);
  useEffect(() => withdrawQuestion, [withdrawQuestion]);

  return (
    <Screen
      key={question}
      kicker="Your choices"
      title={SCREEN_TITLES.Privacy}
      onBack={question ? withdrawQuestion : goBack}
    >
      {question ? (
        <Question question={question} />
      ) : (
        <>
          <Text tone="muted">
            Your tasks never go to us or to advertisers. This version has no ad network: its banner
            is part of the app.
          </Text>
          <Panel>
            <Text strong>Ads: {CONSENT_WORDS[adConsent]}</Text>
            <Text size="small" tone="muted">
              {allowsPersonalizedAds(adConsent, trackingStatus)
                ? 'You agreed to both, so ads may be personalized.'
                : 'Ads stay generic unless you agree to both this and tracking.'}
            </Text>
            <Button label="Change ad choices" onPress={() => void askAgain('ads')} />
          </Panel>
          <Panel>
            <Text strong>Tracking: {TRACKING_WORDS[trackingStatus]}</Text>
            <Button label="Tracking permission" onPress={() => setExplaining(!explaining)} />
            {explaining && <TrackingHelp onAskAgain={() => void askAgain('tracking')} />}
          </Panel>
        </>
      )}
    </Screen>
  );
}

function TrackingHelp({ onAskAgain }: { onAskAgain: () => void }): ReactElement {
  const [failure, setFailure] = useState<string | null>(null);

  function openSettings(): void {
    Linking.openSettings().catch((error: unknown) =>
      setFailure(`Settings did not open: ${messageOf(error)}`),
    );
  }

  return (
    <>
      <Text size="small" tone="muted">
        A phone keeps tracking permissions in its system settings, under Privacy. This version
        tracks nothing and has no switch there, so you change your answer here.
      </Text>
      <Button label="Change tracking answer" onPress={onAskAgain} />
      {Platform.OS !== 'web' && (
        <Button label="Open system settings" icon="settings" onPress={openSettings} />
      )}
      <Problem message={failure} />
    </>
  );
}
