import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { useAnswerInvite, type Invite } from '../../../app/invites';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

interface InviteCardProps {
  invite: Invite;
  onJoined?: () => void;
}

export function InviteCard({ invite, onJoined }: InviteCardProps): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerInvite(invite.id, onJoined);
  const isOffline = useIsOffline();
  const { siteName: name, invitedByName: inviter } = invite;
  const role = t(`members.roles.${invite.role}`);
  const pendingAnswer = answer.isPending ? answer.variables : null;

  return (
    <Card>
      <ListRow
        icon="email-open-outline"
        hasIconTile
        title={name}
        subtitle={
          inviter
            ? t('members.invitedAs', { inviter, role })
            : t('members.invitedByFormerMember', { role })
        }
        error={answer.error ? getErrorMessage(answer.error) : undefined}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('members.decline')}
          accessibleLabel={t('members.declineSite', { name })}
          isBusy={pendingAnswer === 'decline'}
          isDisabled={isOffline || pendingAnswer === 'accept'}
          onPress={() => answer.mutate('decline')}
        />
        <Button
          label={t('members.accept')}
          accessibleLabel={t('members.acceptSite', { name })}
          isBusy={pendingAnswer === 'accept'}
          isDisabled={isOffline || pendingAnswer === 'decline'}
          onPress={() => answer.mutate('accept')}
        />
      </ButtonRow>
    </Card>
  );
}
