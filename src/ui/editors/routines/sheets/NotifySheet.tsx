import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import type { ActionOf } from '../../../../protocol/routineTypes';
import { TextField } from '../../../components/TextField';
import { useForm } from '../../../hooks/useForm';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { PartSheet, type PartSheetProps } from './PartSheet';

export function NotifySheet(props: PartSheetProps<ActionOf<'notify'>>): ReactNode {
  const { part, onDone, callbacks } = props;
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { message: part?.message ?? '' },
    validationSchema: object({
      message: string().trim().required(t('routines.fields.messageRequired')),
    }),
    onSubmit: ({ message }) => onDone({ type: 'notify', message: message.trim() }),
  });
  return (
    <PartSheet title={t('routines.types.notify.title')} form={form} callbacks={callbacks}>
      <TextField
        label={t('routines.fields.message')}
        hint={t('routines.fields.messageHint')}
        autoFocus={!part}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        {...form.bindField('message')}
      />
    </PartSheet>
  );
}
