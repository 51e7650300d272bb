import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { SPACE } from '@/constants/metrics';
import { useShortScreen } from '@/hooks/useShortScreen';

import type { CardAnswers } from './useCardAnswers';

/** They stay outside the scrolling area, so no title can push them out of view. */
export function AnswerButtons({ answers }: { answers: CardAnswers }): ReactElement {
  const short = useShortScreen();
  return (
    <View style={[styles.buttons, short && styles.shortButtons]}>
      {!short && <Button label="Done" kind="primary" icon="check" onPress={answers.finish} />}
      <ButtonRow>
        <Button
          grow
          label="Postpone"

          onPress={answers.postpone}
        />
        <Button grow label="Split" onPress={answers.split} />
        {short && <Button grow label="Done" kind="primary" onPress={answers.finish} />}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
  shortButtons: { paddingTop: 0 },
});
