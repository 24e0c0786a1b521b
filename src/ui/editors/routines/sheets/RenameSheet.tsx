import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { createNameSchema, MAX_NAME_LENGTH } from '../../../../app/fieldSchemas';
import { TextField } from '../../../components/TextField';
import { useForm } from '../../../hooks/useForm';
import { PartSheet } from './PartSheet';

interface RenameSheetProps {
  name: string;
  onDone: (name: string) => void;
  onClose: () => void;
}

export function RenameSheet({ name, onDone, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name },
    validationSchema: object({ name: createNameSchema(() => t('routines.editor.nameRequired')) }),
    onSubmit: (values) => {
      onDone(values.name.trim());
      onClose();
    },
  });
  return (
    <PartSheet title={t('routines.editor.rename')} form={form} callbacks={{ onClose }}>
      <TextField
        label={t('routines.editor.name')}
        autoFocus
        selectTextOnFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.bindField('name')}
      />
    </PartSheet>
  );
}
