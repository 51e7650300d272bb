import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFieldProps } from '@/components/ui/useFieldProps';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/metrics';
import { BLANK_DRAFT } from '@/core/draft';
import { notePress } from '@/hooks/focus';
import { LIVE_REGION, useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { paletteStyles } from '@/hooks/usePalette';
import { draftKeyOf } from '@/store/state';

const DRAFT_KEY = draftKeyOf(null);

export type AddFieldProps = { onFocusChange: (focused: boolean) => void };

/** It sits at the top, where no keyboard covers it or its confirmation. */
export function AddField({ onFocusChange }: AddFieldProps): ReactElement {
  const styles = useStyles();
  const field = useFieldProps();
  const input = useRef<TextInput>(null);
  const { keepTaskDraft, openSheet } = useActions();
  const title = useAppState(({ taskDrafts }) => taskDrafts[DRAFT_KEY]?.title ?? '');
  const added = useAppState(({ feedback }) => (feedback?.kind === 'added' ? feedback : null));
  const confirmation = added && `Added: ${added.title}`;
  const addedBeforeMount = useRef(added);

  useAnnouncement(confirmation);
  useEffect(() => {
    if (added && added !== addedBeforeMount.current) input.current?.focus();
  }, [added]);

  function rate(): void {
    // On a phone, this key is the way to put the keyboard away after the last task.
    if (title === '' && Platform.OS !== 'web') return Keyboard.dismiss();
    notePress(input);
    openSheet({ kind: 'add' });
  }

  return (
    <View>
      <View style={styles.well}>
        <TextInput
          {...field}
          ref={input}
          testID="add-field"
          aria-label="Add task"
          placeholder="Add task"
          enterKeyHint="next"
          blurOnSubmit={false}
          value={title}
          // Other words may be another task, so earlier answers do not carry over.
          onChangeText={(typed) => keepTaskDraft(DRAFT_KEY, { ...BLANK_DRAFT, title: typed })}
          onSubmitEditing={rate}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={[field.style, styles.input]}
        />
        <View style={styles.plus}>
          <Icon name="plus" tone="accentText" />
        </View>
        {title !== '' && (
          <Touchable aria-label="Rate this task" onPress={rate} style={styles.next}>
            <Icon name="arrow-right" tone="onFill" />
          </Touchable>
        )}
      </View>
      <View {...LIVE_REGION} style={styles.confirmation}>
        {confirmation && (
          <>
            <Icon name="check" size={14} tone="success" />
            <Text
              size="small"
              tone="muted"
              numberOfLines={1}
              testID="added"
              style={styles.confirmationText}
            >
              {confirmation}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  well: { justifyContent: 'center' },
  input: {
    paddingLeft: TOUCH_TARGET,
    paddingRight: TOUCH_TARGET + SPACE.md,
    backgroundColor: palette.card,
  },
  plus: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  next: {
    position: 'absolute',
    right: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.well - 3,
    backgroundColor: palette.accentFill,
  },
  // It reaches into the gap below, so that the empty line costs little room.
  confirmation: {
    minHeight: SPACE.xxl,
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  confirmationText: { flexShrink: 1 },
}));
