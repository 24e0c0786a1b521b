import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite, useSiteSelection } from '../../../app/currentSite';
import { useInvitesQuery } from '../../../app/invites';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PickerList } from '../../components/PickerList';
import { Sheet } from '../../components/Sheet';
import { InviteCard } from './InviteCard';
import { siteIcons } from './siteIcons';

export function SitePickerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentSite = useSite();
  const { sites, selectSite } = useSiteSelection();
  const invites = useInvitesQuery();

  return (
    <Sheet title={t('sites.pickerTitle')} onClose={onClose}>
      {invites.data?.map((invite) => (
        <InviteCard key={invite.id} invite={invite} onJoined={onClose} />
      ))}
      <PickerList
        options={sites.map((site) => ({
          value: site.id,
          icon: siteIcons[site.type],
          title: site.name,
          subtitle: t(`members.roles.${site.role}`),
        }))}
        value={currentSite.id}
        onSelect={(siteId) => {
          onClose();
          selectSite(siteId);
        }}
      />
      <ListCard>
        <ListRow
          icon="plus"
          tone="action"
          title={t('sites.addSite')}
          onPress={() => {
            onClose();
            navigation.navigate('CreateSite');
          }}
        />
      </ListCard>
    </Sheet>
  );
}
