import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocatePhone, useNearestPlaceQuery, type Place } from '../../../app/places';
import { formatCoordinates, type Coordinates } from '../../../format/coordinates';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { ListCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { PlaceSearchSheet } from './PlaceSearchSheet';

function ChosenLocationRow({ location }: { location: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const name = useNearestPlaceQuery(location).data?.name;
  return (
    <ListRow
      icon="map-marker"
      hasIconTile
      title={name ? t('sites.nearPlace', { name }) : t('sites.location')}
      subtitle={formatCoordinates(location)}
    />
  );
}

interface LocationSectionProps {
  location: Coordinates | null;
  error: string | undefined;
  onChange: (place: Place) => void;
}

export function LocationSection({ location, error, onChange }: LocationSectionProps): ReactNode {
  const { t } = useTranslation();
  const locate = useLocatePhone(onChange);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  return (
    <>
      <ListCard>
        {location ? (
          <ChosenLocationRow location={location} />
        ) : (
          <ListRow
            icon="map-marker-question-outline"
            iconColor="textSecondary"
            hasIconTile
            title={t('sites.locationPrompt')}
            subtitle={t('sites.locationHint')}
            error={error}
          />
        )}
        <ListRow
          icon="crosshairs-gps"
          isAlignedWithTiles
          tone="action"
          title={t(locate.isPending ? 'sites.locating' : 'sites.useMyLocation')}
          isDisabled={locate.isPending}
          onPress={() => locate.mutate()}
        />
        <ListRow
          icon="magnify"
          isAlignedWithTiles
          tone="action"
          title={t('sites.searchPlace')}
          onPress={() => setIsSearchOpen(true)}
        />
      </ListCard>
      {locate.error && <ErrorText message={getErrorMessage(locate.error)} />}
      {locate.data === 'unavailable' && <Notice message={t('sites.locationUnavailable')} />}
      {(locate.data === 'denied' || locate.data === 'blocked') && (
        <PermissionNotice
          status={locate.data}
          message={t('sites.locationDenied')}
          onRequestAgain={() => locate.mutate()}
        />
      )}
      {isSearchOpen && (
        <PlaceSearchSheet
          onClose={() => setIsSearchOpen(false)}
          onSelect={(place) => {
            setIsSearchOpen(false);
            locate.reset();
            onChange(place);
          }}
        />
      )}
    </>
  );
}
