import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object } from 'yup';
import { useAuth } from '../../../app/auth';
import { emailSchema } from '../../../app/fieldSchemas';
import { EmailField } from '../../components/EmailField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import type { ScreenProps } from '../../navigation/stack';
import { spacing } from '../../theme/tokens';
import { Logo } from './Logo';

const validationSchema = object({ email: emailSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { requestCode } = useAuth();
  const isKeyboardVisible = useKeyboardInset() > 0;
  const scrollView = useRef<ScrollView>(null);
  const form = useForm({
    initialValues: { email: '' },
    validationSchema,
    async onSubmit(values) {
      const { email } = validationSchema.cast(values);
      await requestCode(email);
      navigation.navigate('VerifyCode', { email });
    },
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <OfflineBanner />
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        // Keeps the button, and not only the focused field, above the keyboard.
        onLayout={() => isKeyboardVisible && scrollView.current?.scrollToEnd()}
      >
        <Logo />
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
          <Text variant="lead" color="textSecondary">
            {t('entry.tagline')}
          </Text>
        </View>
        <EmailField
          {...form.bindField('email')}
          placeholder={t('entry.emailPlaceholder')}
          autoComplete="email"
          onSubmitEditing={form.submit}
        />
        <SubmitButton label={t('entry.sendCode')} form={form} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('entry.noPassword')}
        </Text>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: 72 },
  introduction: { gap: spacing.md, marginTop: spacing.xs, marginBottom: spacing.xl },
});
