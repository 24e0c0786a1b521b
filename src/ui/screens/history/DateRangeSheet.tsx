import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../../format/time';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DateTimeRow } from '../../components/DateTimeRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';
import {
  DATE_PRESETS,
  formatDates,
  resolveDates,
  RETENTION_DAYS,
  type DateSelection,
} from './datePresets';

interface DateRangeSheetProps {
  selection: DateSelection;
  today: string;
  onSelect: (selection: DateSelection) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  selection,
  today,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(() => resolveDates(selection, today));
  const isReversed = range.from > range.to;
  const bounds = { minDate: addDays(today, -RETENTION_DAYS), maxDate: today };

  function selectAndClose(newSelection: DateSelection): void {
    onSelect(newSelection);
    onClose();
  }

  return (
    <Sheet
      title={t('history.dates.title')}
      subtitle={t('history.dates.retention')}
      onClose={onClose}
      footer={
        <Button
          label={t('history.dates.apply')}
          isDisabled={isReversed}
          onPress={() => selectAndClose(range)}
        />
      }
    >
      <View style={styles.presets}>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={formatDates(preset)}
            isSelected={preset === selection}
            onPress={() => selectAndClose(preset)}
          />
        ))}
      </View>
      <SectionLabel>{t('history.dates.custom')}</SectionLabel>
      <ListCard>
        <DateTimeRow
          mode="date"
          label={t('history.dates.from')}
          value={range.from}
          onChange={(from) => setRange({ ...range, from })}
          {...bounds}
        />
        <DateTimeRow
          mode="date"
          label={t('history.dates.to')}
          value={range.to}
          onChange={(to) => setRange({ ...range, to })}
          error={isReversed ? t('problems.date_range_reversed') : undefined}
          {...bounds}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
