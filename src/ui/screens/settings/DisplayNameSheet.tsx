import { t } from 'i18next';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useUpdateAccount, useUser } from '../../../app/account';
import { createNameSchema } from '../../../app/fieldSchemas';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';

const validationSchema = object({
  displayName: createNameSchema(() => t('settings.displayNameRequired')),
});

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { displayName } = useUser();
  const updateAccount = useUpdateAccount();
  const form = useForm({
    initialValues: { displayName },
    validationSchema,
    async onSubmit(values) {
      await updateAccount.mutateAsync(validationSchema.cast(values));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('settings.displayName')}
      isDirty={form.dirty}
      onClose={onClose}
      footer={<SubmitButton label={t('common.save')} form={form} />}
    >
      <TextField
        {...form.bindField('displayName')}
        label={t('settings.name')}
        hint={t('settings.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
