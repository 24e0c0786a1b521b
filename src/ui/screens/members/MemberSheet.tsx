import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { getMemberName, useMemberActions, type Membership } from '../../../app/members';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { RolePicker } from './RolePicker';

interface MemberSheetProps {
  member: Membership;
  onClose: () => void;
}

/** What the Owner can do with a member or an invite. */
export function MemberSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { changeRole, resendInvite, removeMember, handOverSite } = useMemberActions();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const change = useMutation({ mutationFn: (applyChange: () => Promise<void>) => applyChange() });
  const [confirmation, setConfirmation] = useState<'remove' | 'revoke' | 'handOver' | null>(null);
  const name = getMemberName(member);
  const isActive = member.status === 'active';
  const isDisabled = isOffline || change.isPending;
  const removal = isActive ? 'remove' : 'revoke';

  async function resendAndClose(): Promise<void> {
    await resendInvite(member.id);
    showToast(t('members.inviteSent', { email: member.inviteEmail }));
    onClose();
  }

  async function handOver(): Promise<void> {
    await handOverSite(member.id);
    showToast(t('members.handedOver', { name }));
  }

  if (confirmation) {
    const isHandOver = confirmation === 'handOver';
    return (
      <ConfirmSheet
        title={t(`members.${confirmation}Title`, { name })}
        message={t(`members.${confirmation}Message`, { name })}
        confirmLabel={t(`members.${confirmation}Confirm`)}
        isDestructive={!isHandOver}
        onConfirm={isHandOver ? handOver : () => removeMember(member.id)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={name} subtitle={isActive ? member.inviteEmail : undefined} onClose={onClose}>
      <RolePicker
        value={member.role}
        isDisabled={isDisabled}
        onChange={(role) => change.mutate(() => changeRole(member.id, role))}
      />
      {change.error && <ErrorText message={getErrorMessage(change.error)} />}
      {isOffline && <ErrorText message={t('common.needsConnection')} />}
      <ListCard>
        <ListRow
          icon={isActive ? 'crown-outline' : 'email-sync-outline'}
          tone="action"
          title={t(isActive ? 'members.handOver' : 'members.resend')}
          isDisabled={isDisabled}
          onPress={() => (isActive ? setConfirmation('handOver') : change.mutate(resendAndClose))}
        />
        <ListRow
          icon="account-remove-outline"
          tone="destructive"
          title={t(`members.${removal}`)}
          isDisabled={isDisabled}
          onPress={() => setConfirmation(removal)}
        />
      </ListCard>
    </Sheet>
  );
}
