import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useFieldProps } from './useFieldProps';

// The sheet's own input lifts it over the keyboard, but throws on blur in a browser.
const Input =
  Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as unknown as typeof TextInput);

export type SheetFieldProps = TextInputProps & { ref?: Ref<TextInput> };

/** A one-paragraph field that wraps. Enter submits it rather than adding a line. */
export function SheetField({ style, ...rest }: SheetFieldProps): ReactElement {
  const field = useFieldProps();
  return (
    <Input
      {...field}
      multiline
      // Browsers read the first of these two, and phones the second.
      blurOnSubmit
      submitBehavior="submit"
      enterKeyHint="done"
      style={[field.style, style]}
      {...rest}
    />
  );
}
