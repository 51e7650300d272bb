import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/metrics';
import type { Card } from '@/core/day';
import { FEWEST_PIECES, MOST_PIECES } from '@/core/split';
import { stepsIn } from '@/core/steps';

import { PieceRow } from './PieceRow';
import { useSplitForm } from './useSplitForm';

export function SplitSheet({ card }: { card: Card }): ReactElement {
  const form = useSplitForm(card);
  const [ratingKey, setRatingKey] = useState<number | null>(null);
  return (
    <SheetFrame title="Split into pieces">
      <View style={styles.stack}>
        <Text size="large">{card.task.title}</Text>
        <Text size="small" tone="muted">
          {stepsIn(card.task.title).length > 0
            ? 'These steps come from the title. Change them as you like.'
            : 'Make the first step tiny: open it, find it or ask someone.'}
        </Text>
      </View>
      <View style={styles.stack}>
        {form.pieces.map((piece, index) => (
          <PieceRow
            key={piece.key}
            piece={piece}
            position={index + 1}
            problem={form.rowProblems[index] ?? null}
            focusRequest={piece.key === form.focus?.key ? form.focus : null}
            onSubmit={() => form.moveOn(index)}
            rating={piece.key === ratingKey}
            onToggleRating={() => setRatingKey(piece.key === ratingKey ? null : piece.key)}
            onChange={(fields) => form.change(piece.key, fields)}
            onRemove={form.pieces.length > FEWEST_PIECES ? () => form.remove(piece.key) : undefined}
          />
        ))}
        {form.pieces.length < MOST_PIECES && (
          <Button label="Add a piece" icon="plus" onPress={form.add} />
        )}
      </View>
      <Problem message={form.problem} />
      <ButtonRow>
        <Button grow label="Cancel" onPress={form.cancel} />
        <Button grow label="Save" kind="primary" onPress={form.save} />
      </ButtonRow>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.xs } });
