import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions, useSite } from '../../../app/currentSite';
import { useDashboardQuery } from '../../../app/dashboard';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { getZoneIcon } from '../../components/deviceIcons';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EditZoneSheet } from './EditZoneSheet';
import { ZoneSheet } from './ZoneSheet';

export function ZonesScreen(): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const { canControl } = usePermissions();
  const isOffline = useIsOffline();
  const query = useDashboardQuery();
  const [isCreating, setIsCreating] = useState(false);
  const [editedZoneId, setEditedZoneId] = useState<string | null>(null);
  const editedZone = query.data?.zones.find(({ id }) => id === editedZoneId);

  return (
    <Screen
      title={t('zones.title')}
      subtitle={site.name}
      onRefresh={query.refetch}
      footer={
        canControl && (
          <Button
            icon="plus"
            label={t('zones.add')}
            isDisabled={isOffline}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ zones }) =>
          zones.length === 0 ? (
            <EmptyView
              icon="view-grid-outline"
              title={t('zones.emptyTitle')}
              message={t('zones.emptyMessage')}
            />
          ) : (
            <ListCard>
              {zones.map(({ id, name, kind, devices }) => (
                <ListRow
                  key={id}
                  icon={getZoneIcon(kind)}
                  hasIconTile
                  title={name}
                  subtitle={t(`zones.kinds.${kind}`)}
                  value={t('zones.deviceCount', { count: devices.length })}
                  onPress={canControl ? () => setEditedZoneId(id) : undefined}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {isCreating && <ZoneSheet onClose={() => setIsCreating(false)} />}
      {editedZone && <EditZoneSheet zone={editedZone} onClose={() => setEditedZoneId(null)} />}
    </Screen>
  );
}
