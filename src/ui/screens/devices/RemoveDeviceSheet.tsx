import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../../app/dashboard';
import { useDeviceActions, useDeviceRoutinesQuery } from '../../../app/devices';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { useToast } from '../../components/Toast';

interface RemoveDeviceSheetProps {
  device: Device;
  onClose: () => void;
}

export function RemoveDeviceSheet({ device, onClose }: RemoveDeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { removeDevice } = useDeviceActions();
  const routinesQuery = useDeviceRoutinesQuery(device.id);

  async function confirmRemoval(): Promise<void> {
    await removeDevice(device.id);
    showToast(t('devices.remove.done', { name: device.name }));
    navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <ConfirmSheet
      title={t('devices.remove.title', { name: device.name })}
      message={t('devices.remove.message')}
      confirmLabel={t('devices.remove.confirm')}
      isDestructive
      isDisabled={!routinesQuery.isSuccess}
      onConfirm={confirmRemoval}
      onClose={onClose}
    >
      {device.run && <Notice tone="warning" message={t('devices.remove.switchedOffFirst')} />}
      <QueryView query={routinesQuery} skeleton={<Skeleton cardCount={1} cardHeight={64} />}>
        {(routines) =>
          routines.length > 0 && (
            <>
              <SectionLabel>{t('devices.remove.routines')}</SectionLabel>
              <ListCard>
                {routines.map(({ id, name }) => (
                  <ListRow key={id} icon="autorenew" title={name} />
                ))}
              </ListCard>
              <Notice message={t('devices.remove.routinesHint')} />
            </>
          )
        }
      </QueryView>
    </ConfirmSheet>
  );
}
