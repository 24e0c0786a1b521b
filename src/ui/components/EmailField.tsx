import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('entry.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...props}
    />
  );
}
