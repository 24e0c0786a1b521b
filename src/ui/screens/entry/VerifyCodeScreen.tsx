import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { useAuth } from '../../../app/auth';
import { useIsOffline } from '../../../app/connectivity';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/stack';
import { fonts, spacing } from '../../theme/tokens';
import { ResendCodeButton } from './ResendCodeButton';

const CODE_LENGTH = 6;

const validationSchema = object({
  code: string()
    .default('')
    .length(CODE_LENGTH, () => t('entry.codeIncomplete')),
});

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const { verifyCode } = useAuth();
  const isOffline = useIsOffline();
  const form = useForm({
    initialValues: { code: '' },
    validationSchema,
    onSubmit: ({ code }) => verifyCode(email, code),
  });
  const { values, submitForm } = form;

  useEffect(() => {
    if (values.code.length === CODE_LENGTH) void submitForm();
  }, [values.code, submitForm]);

  // The field has no maxLength, which would cut a pasted "123 456" before this removes the space.
  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code !== values.code) form.resetForm({ values: { code } });
  }

  return (
    <Screen title={t('entry.codeTitle')}>
      <View style={styles.content}>
        <Text role="heading" variant="value">
          {t('entry.codeHeading')}
        </Text>
        <Text color="textSecondary">{t('entry.codeMessage', { email })}</Text>
        <TextField
          label={t('entry.code')}
          value={values.code}
          onChangeText={changeCode}
          error={form.getError('code') ?? form.formError}
          hint={t('entry.spamHint')}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={form.submit}
          style={styles.code}
        />
        <Button
          label={t('entry.signIn')}
          isBusy={form.isSubmitting}
          isDisabled={isOffline}
          onPress={form.submit}
        />
        <ResendCodeButton email={email} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
  code: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
