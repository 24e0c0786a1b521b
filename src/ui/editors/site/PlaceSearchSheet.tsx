import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PLACE_SEARCH_LENGTH, usePlaceSearchQuery, type Place } from '../../../app/places';
import { formatCoordinates } from '../../../format/coordinates';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';

const MAX_SEARCH_LENGTH = 200;

interface PlaceSearchSheetProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSearchSheet({ onSelect, onClose }: PlaceSearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const search = usePlaceSearchQuery(searchText);

  function renderPlaces(places: Place[]): ReactNode {
    if (places.length === 0) return <Notice message={t('sites.noPlaces')} />;
    return (
      <ListCard>
        {places.map((place) => (
          <ListRow
            key={`${place.name} ${place.lat} ${place.lon}`}
            icon="map-marker-outline"
            title={
              [place.name, place.region, place.country].filter(Boolean).join(', ') || searchText
            }
            subtitle={formatCoordinates(place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Sheet title={t('sites.searchPlace')} isFullHeight onClose={onClose}>
      <SearchField
        label={t('sites.placeField')}
        hint={t('sites.placeHint')}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
      />
      {searchText.length >= MIN_PLACE_SEARCH_LENGTH && (
        <>
          <QueryView query={search} skeleton={<Skeleton cardHeight={64} />}>
            {renderPlaces}
          </QueryView>
          <Text variant="caption" color="textSecondary" align="center">
            {t('sites.placeCredit')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
