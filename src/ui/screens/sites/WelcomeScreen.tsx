import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitesQuery } from '../../../app/invites';
import { useSiteActions } from '../../../app/sites';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SiteEditor } from '../../editors/site/SiteEditor';
import type { ScreenProps } from '../../navigation/stack';
import { InviteCard } from './InviteCard';

/** The first screen of a user with no site: their invites, or else the form for a new site. */
export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const invites = useInvitesQuery();
  const { createSite } = useSiteActions();
  // Once shown, the form stays, so that an invite that arrives later does not discard typed text.
  const [isFormShown, setIsFormShown] = useState(false);
  if (!isFormShown && invites.isFetchedAfterMount && !invites.data?.length) setIsFormShown(true);

  const inviteCards = invites.data?.map((invite) => <InviteCard key={invite.id} invite={invite} />);
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  if (isFormShown) {
    return (
      <SiteEditor actions={settingsButton} onSave={createSite}>
        {inviteCards}
      </SiteEditor>
    );
  }
  if (!inviteCards?.length) {
    return (
      <Screen title={t('common.appName')}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('members.invitedTitle')}
      actions={settingsButton}
      onRefresh={invites.refetch}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('members.createOwnSite')}
          onPress={() => navigation.navigate('CreateSite')}
        />
      }
    >
      <EmptyView
        icon="barn"
        sideIcons={['water', 'sprout']}
        title={t('members.welcomeTitle')}
        message={t('members.welcomeMessage')}
      />
      {inviteCards}
    </Screen>
  );
}
