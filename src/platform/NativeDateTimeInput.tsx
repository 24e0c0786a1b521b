import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from '../app/services';
import { formatLocalDate } from '../format/time';
import { Chip } from '../ui/components/Chip';
import { useTheme } from '../ui/theme/theme';

/** The picker works in UTC, where no wall time is skipped or repeated. */
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate(mode: DateTimeInputProps['mode'], value: string): Date {
  return new Date(mode === 'time' ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`);
}

export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, onChange, minDate, maxDate } = props;
  const { colors, isDark } = useTheme();
  const options = {
    mode,
    value: toPickerDate(mode, value),
    minimumDate: minDate ? toPickerDate('date', minDate) : undefined,
    maximumDate: maxDate ? toPickerDate('date', maxDate) : undefined,
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date): void => {
      const isoText = date.toISOString();
      onChange(mode === 'time' ? isoText.slice(11, 16) : isoText.slice(0, 10));
    },
  };

  if (Platform.OS === 'android') {
    const valueText = mode === 'time' ? value : formatLocalDate(value);
    return (
      <Chip
        label={valueText}
        accessibleLabel={`${label}, ${valueText}`}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-outline'}
        onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...options}
      aria-label={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
