import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ALL_WEEKDAYS } from '../../../../format/routines/triggers';
import { formatWeekday } from '../../../../format/time';
import { Chip } from '../../../components/Chip';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';

interface WeekdaysFieldProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  error: string | undefined;
}

export function WeekdaysField({ weekdays, onChange, error }: WeekdaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const toggleWeekday = (toggledDay: number): void =>
    onChange(ALL_WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggledDay)));
  return (
    <View>
      <Text variant="captionStrong">{t('routines.fields.days')}</Text>
      <View style={styles.days}>
        {ALL_WEEKDAYS.map((day) => (
          <Chip
            key={day}
            label={formatWeekday(day)}
            isSelected={weekdays.includes(day)}
            onPress={() => toggleWeekday(day)}
          />
        ))}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
