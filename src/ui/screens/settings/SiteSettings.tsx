import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions, useSite } from '../../../app/currentSite';
import { useSiteActions } from '../../../app/sites';
import { formatTimeZone } from '../../../format/time';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useToast } from '../../components/Toast';
import { siteIcons } from '../sites/siteIcons';

export function SiteSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useSite();
  const { isOwner } = usePermissions();
  const { deleteSite, leaveSite } = useSiteActions();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = site;
  const exitAction = isOwner ? 'delete' : 'leave';

  async function exitSite(): Promise<void> {
    await (isOwner ? deleteSite : leaveSite)(site.id);
    showToast(t(isOwner ? 'sites.deleted' : 'sites.left', { name }));
  }

  return (
    <>
      <SectionLabel>{name}</SectionLabel>
      <ListCard>
        <ListRow
          icon={siteIcons[site.type]}
          title={t('sites.editTitle')}
          subtitle={t('sites.summary', {
            type: t(`sites.types.${site.type}`),
            timeZone: formatTimeZone(site.timezone),
          })}
          onPress={isOwner ? () => navigation.navigate('EditSite') : undefined}
        />
        <ListRow
          icon="view-grid-outline"
          title={t('settings.zones')}
          onPress={() => navigation.navigate('Zones')}
        />
        {isOwner ? (
          <ListRow
            icon="account-multiple-outline"
            title={t('members.title')}
            value={String(site.memberCount)}
            onPress={() => navigation.navigate('Members')}
          />
        ) : (
          <ListRow
            icon="shield-account-outline"
            title={t('members.yourRole')}
            value={t(`members.roles.${site.role}`)}
          />
        )}
        <ListRow
          icon="plus"
          tone="action"
          title={t('sites.addSite')}
          onPress={() => navigation.navigate('CreateSite')}
        />
        <ListRow
          icon={isOwner ? 'trash-can-outline' : 'exit-to-app'}
          tone="destructive"
          title={t(`sites.${exitAction}`)}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title={t(`sites.${exitAction}Title`, { name })}
          message={t(`sites.${exitAction}Message`)}
          confirmLabel={t(`sites.${exitAction}Confirm`)}
          isDestructive
          onConfirm={exitSite}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
