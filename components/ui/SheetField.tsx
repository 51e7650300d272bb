import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useFieldProps } from './useFieldProps';

// The sheet's own input lifts it over the keyboard, but throws on blur in a browser.
const Input = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

/** A one-paragraph field that wraps. Enter submits it rather than adding a line. */
export function SheetField({ style, ...rest }: TextInputProps): ReactElement {
  const field = useFieldProps();
  return (
    <Input
      {...field}
      multiline
      blurOnSubmit
      enterKeyHint="done"
      style={[field.style, style]}
      {...rest}
    />
  );
}
