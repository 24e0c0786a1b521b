import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../app/dashboard';
import { isRunning, needsAttention } from '../../../app/deviceState';
import { Chip, ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import type { DeviceFilter, DeviceSelection } from './dashboardRows';

/** Above this count the search field is always visible. */
const LARGE_SITE_DEVICE_COUNT = 24;

interface DashboardFiltersProps {
  devices: Device[];
  isCached: boolean;
  selection: DeviceSelection;
  onChange: (selection: DeviceSelection) => void;
}

export function DashboardFilters(props: DashboardFiltersProps): ReactNode {
  const { devices, isCached, selection, onChange } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isLargeSite = devices.length > LARGE_SITE_DEVICE_COUNT;
  const attentionCount = devices.filter(needsAttention).length;
  const isAllNormal = attentionCount === 0 && !isCached;

  function bindFilter(filter: DeviceFilter): { isSelected: boolean; onPress: () => void } {
    const isSelected = selection.filter === filter;
    return {
      isSelected,
      onPress: () => onChange({ ...selection, filter: isSelected ? null : filter }),
    };
  }

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    onChange({ ...selection, searchText: '' });
  }

  return (
    <>
      <ChipRow>
        {!isLargeSite && (
          <Chip
            isLabelHidden
            icon="magnify"
            label={t('common.search')}
            isSelected={isSearchOpen}
            onPress={toggleSearch}
          />
        )}
        <Chip
          isLabelHidden
          icon="star"
          iconColor="accent"
          label={t('home.favourites')}
          {...bindFilter('favourites')}
        />
        <Chip
          icon="flash"
          iconColor="accent"
          label={t(isCached ? 'home.wereRunning' : 'home.running', {
            count: devices.filter(isRunning).length,
          })}
          {...bindFilter('running')}
        />
        <Chip
          icon={isAllNormal ? 'check-circle' : 'alert'}
          iconColor={isAllNormal ? 'ok' : 'warning'}
          label={t('home.attention', { count: attentionCount })}
          {...bindFilter('attention')}
        />
        <Chip
          icon="view-grid-outline"
          label={t('zones.title')}
          onPress={() => navigation.navigate('Zones')}
        />
      </ChipRow>
      {(isLargeSite || isSearchOpen) && (
        <View style={styles.search}>
          <SearchField
            label={t('home.searchLabel')}
            autoFocus={isSearchOpen}
            value={selection.searchText}
            onChangeText={(searchText) => onChange({ ...selection, searchText })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: 6 } });
