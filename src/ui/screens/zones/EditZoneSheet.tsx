import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DashboardZone } from '../../../app/dashboard';
import { useZoneActions } from '../../../app/zones';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { ZoneSheet } from './ZoneSheet';

interface EditZoneSheetProps {
  zone: DashboardZone;
  onClose: () => void;
}

export function EditZoneSheet({ zone, onClose }: EditZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const { deleteZone } = useZoneActions();
  const [isDeleting, setIsDeleting] = useState(false);
  const count = zone.devices.length;

  return isDeleting ? (
    <ConfirmSheet
      title={t('zones.deleteTitle', { name: zone.name })}
      message={t('zones.deleteMessage')}
      confirmLabel={t('zones.delete')}
      isDestructive
      onConfirm={() => deleteZone(zone.id)}
      onClose={onClose}
    />
  ) : (
    <ZoneSheet zone={zone} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="trash-can-outline"
          tone="destructive"
          title={t('zones.delete')}
          subtitle={count > 0 ? t('zones.deleteBlocked', { count }) : undefined}
          isDisabled={count > 0}
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
    </ZoneSheet>
  );
}
