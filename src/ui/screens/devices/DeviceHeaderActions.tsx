import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../app/currentSite';
import { useFavourites } from '../../../app/favourites';
import { IconButton } from '../../components/IconButton';

export function DeviceHeaderActions({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const { favouriteIds, setFavourite } = useFavourites();
  const isFavourite = favouriteIds.includes(deviceId);
  return (
    <>
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        color={isFavourite ? 'accent' : 'text'}
        label={t(isFavourite ? 'devices.removeFavourite' : 'devices.addFavourite')}
        onPress={() => setFavourite(deviceId, !isFavourite)}
      />
      {canControl && (
        <IconButton
          icon="pencil-outline"
          label={t('devices.edit.title')}
          onPress={() => navigation.navigate('EditDevice', { deviceId })}
        />
      )}
    </>
  );
}
