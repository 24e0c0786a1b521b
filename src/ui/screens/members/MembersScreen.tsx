import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/account';
import { useIsOffline } from '../../../app/connectivity';
import { useSite } from '../../../app/currentSite';
import { getMemberName, useMembersQuery, type Membership } from '../../../app/members';
import { useSiteTime } from '../../../app/siteTime';
import { formatLocalDate } from '../../../format/time';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import type { ScreenProps } from '../../navigation/stack';
import { MemberSheet } from './MemberSheet';
import { roleIcons } from './roleIcons';

function MemberRow({ member, onPress }: { member: Membership; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isSelf = member.userId === useUser().id;
  const name = getMemberName(member);
  return (
    <ListRow
      icon={roleIcons[member.role]}
      iconColor={isSelf ? 'accent' : 'info'}
      hasIconTile
      title={isSelf ? t('members.you', { name }) : name}
      subtitle={`${t(`members.roles.${member.role}`)} · ${member.inviteEmail}`}
      onPress={isSelf ? undefined : onPress}
    />
  );
}

function InviteRow({ member, onPress }: { member: Membership; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useSiteTime();
  const expiresAt = member.status === 'pending' && member.expiresAt;
  const statusText = expiresAt
    ? t('members.inviteExpires', { date: formatLocalDate(getLocalDate(expiresAt)) })
    : t('members.inviteExpired');
  return (
    <ListRow
      icon={expiresAt ? 'email-outline' : 'email-alert-outline'}
      iconColor={expiresAt ? 'textSecondary' : 'warning'}
      hasIconTile
      title={member.inviteEmail}
      subtitle={`${t(`members.roles.${member.role}`)} · ${statusText}`}
      onPress={onPress}
    />
  );
}

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const members = useMembersQuery(site.id);
  const isOffline = useIsOffline();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.data?.find(({ id }) => id === selectedId);

  function renderMembers(memberships: Membership[]): ReactNode {
    const activeMembers = memberships.filter(({ status }) => status === 'active');
    const invites = memberships.filter(({ status }) => status !== 'active');
    return (
      <>
        <ListCard>
          {activeMembers.map((member) => (
            <MemberRow key={member.id} member={member} onPress={() => setSelectedId(member.id)} />
          ))}
        </ListCard>
        {memberships.length === 1 && <Notice message={t('members.aloneNote')} />}
        {invites.length > 0 && (
          <>
            <SectionLabel>{t('members.invites')}</SectionLabel>
            <ListCard>
              {invites.map((member) => (
                <InviteRow
                  key={member.id}
                  member={member}
                  onPress={() => setSelectedId(member.id)}
                />
              ))}
            </ListCard>
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('members.title')}
      subtitle={site.name}
      onRefresh={members.refetch}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('members.invite')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      <QueryView query={members}>{renderMembers}</QueryView>
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
