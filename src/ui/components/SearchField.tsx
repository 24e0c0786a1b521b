import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
