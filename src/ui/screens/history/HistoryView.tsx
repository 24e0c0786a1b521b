import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSite } from '../../../app/currentSite';
import type { Device } from '../../../app/dashboard';
import { ENTRY_TYPES, toggleEntryType, type EntryType } from '../../../app/history';
import { useSiteTime } from '../../../app/siteTime';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyView } from '../../components/EmptyView';
import { FilterBar } from '../../components/FilterBar';
import { IconButton } from '../../components/IconButton';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import { formatDates, resolveDates, type DateSelection } from './datePresets';
import { DateRangeSheet } from './DateRangeSheet';
import { ExportSheet } from './ExportSheet';
import { HistoryLog } from './HistoryLog';

const DATE_REFRESH_INTERVAL_MS = 60_000;
/** Readings far outnumber these entries, so they start hidden unless the device is a sensor. */
const EVENT_TYPES: EntryType[] = ['command', 'alert'];

interface HistoryViewProps {
  /** Undefined for the whole site. */
  device: Device | undefined;
  /** The control that changes `device`. */
  deviceChip?: ReactNode;
}

/** The filters, log and export that the History tab and a device's history share. */
export function HistoryView({ device, deviceChip }: HistoryViewProps): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const today = useSiteTime().getLocalDate(useNow(DATE_REFRESH_INTERVAL_MS));
  const [dates, setDates] = useState<DateSelection>('last7Days');
  const [selectedTypes, setSelectedTypes] = useState<EntryType[]>();
  const [openSheet, setOpenSheet] = useState<'dates' | 'export'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const types = selectedTypes ?? (device && !device.hasOutput ? ENTRY_TYPES : EVENT_TYPES);
  const range = resolveDates(dates, today);
  const filter = { ...range, deviceId: device?.id, types };

  return (
    <>
      <FilterBar>
        <ChipRow>
          {deviceChip}
          <Chip
            icon="calendar-range"
            iconColor="accent"
            label={formatDates(dates)}
            onPress={() => setOpenSheet('dates')}
          />
        </ChipRow>
        <View style={styles.typeRow}>
          <View style={styles.typeChips}>
            <ChipRow>
              {ENTRY_TYPES.map((type) => (
                <Chip
                  key={type}
                  label={t(`history.types.${type}`)}
                  isSelected={types.includes(type)}
                  onPress={() => setSelectedTypes(toggleEntryType(types, type))}
                />
              ))}
            </ChipRow>
          </View>
          <IconButton
            icon="tray-arrow-up"
            color="accent"
            label={t('history.export.title')}
            onPress={() => setOpenSheet('export')}
          />
        </View>
      </FilterBar>
      {types.length > 0 ? (
        <HistoryLog
          key={JSON.stringify(filter)}
          filter={filter}
          hasRunTime={device?.hasOutput ?? false}
          onChangeDates={() => setOpenSheet('dates')}
        />
      ) : (
        <EmptyView
          icon="filter-outline"
          title={t('history.empty.noTypesTitle')}
          message={t('history.empty.noTypesMessage')}
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet selection={dates} today={today} onSelect={setDates} onClose={closeSheet} />
      )}
      {openSheet === 'export' && (
        <ExportSheet
          deviceId={device?.id}
          subjectName={(device ?? site).name}
          range={range}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  typeRow: { flexDirection: 'row', marginRight: -spacing.sm },
  typeChips: { flex: 1 },
});
