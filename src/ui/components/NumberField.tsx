import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

/** The iOS decimal pad has no minus key. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps extends TextFieldProps {
  /** Restricts the keyboard to digits. */
  isWholeNumber?: boolean;
}

/** Holds the text as typed; read it with `parseDecimal` or validate it with `createDecimalSchema`. */
export function NumberField({ isWholeNumber, ...props }: NumberFieldProps): ReactNode {
  return (
    <TextField
      keyboardType={isWholeNumber ? 'number-pad' : SIGNED_KEYBOARD}
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}
