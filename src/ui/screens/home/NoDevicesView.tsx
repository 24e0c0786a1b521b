import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../app/currentSite';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';

export function NoDevicesView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = usePermissions();
  return (
    <EmptyView
      icon="pump"
      sideIcons={['thermometer', 'lightbulb-outline']}
      title={t(isOwner ? 'home.emptyTitle' : 'home.emptyMemberTitle')}
      message={t(isOwner ? 'home.emptyMessage' : 'home.emptyMemberMessage')}
    >
      {isOwner && (
        <Button
          icon="qrcode-scan"
          label={t('devices.add.title')}
          onPress={() => navigation.navigate('AddDevice')}
        />
      )}
    </EmptyView>
  );
}
