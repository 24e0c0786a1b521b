import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useSite } from '../../../app/currentSite';
import { emailSchema } from '../../../app/fieldSchemas';
import { useMemberActions, type AssignableRole } from '../../../app/members';
import { EmailField } from '../../components/EmailField';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useToast } from '../../components/Toast';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/stack';
import { ContactPicker } from './ContactPicker';
import { RolePicker } from './RolePicker';

const validationSchema = object({ email: emailSchema });

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const { inviteMember } = useMemberActions();
  const { showToast } = useToast();
  const form = useForm<{ email: string; role: AssignableRole }>({
    initialValues: { email: '', role: 'viewer' },
    validationSchema,
    async onSubmit(values) {
      const email = emailSchema.cast(values.email);
      await inviteMember({ siteId: site.id, email, role: values.role });
      showToast(t('members.inviteSent', { email }));
      allowLeaving();
      navigation.goBack();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.values.email !== '');

  return (
    <Screen
      title={t('members.invite')}
      subtitle={site.name}
      footer={<SubmitButton label={t('members.sendInvite')} form={form} />}
    >
      <EmailField
        {...form.bindField('email')}
        hint={t('members.inviteHint')}
        autoComplete="off"
        returnKeyType="done"
      />
      <ContactPicker onPick={(email) => void form.setFieldValue('email', email)} />
      <RolePicker
        value={form.values.role}
        onChange={(role) => void form.setFieldValue('role', role)}
      />
      {discardSheet}
    </Screen>
  );
}
