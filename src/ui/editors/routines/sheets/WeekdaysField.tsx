import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ALL_WEEKDAYS } from '../../../../format/routines/triggers';
import { formatWeekday } from '../../../../format/time';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';

const SINGLE_ROW_WIDTH = ALL_WEEKDAYS.length * MIN_TOUCH_SIZE + 2 * spacing.md;

interface WeekdaysFieldProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  error: string | undefined;
}

/** Seven toggles in one row, or in two on a narrow screen or with large text. */
export function WeekdaysField({ weekdays, onChange, error }: WeekdaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width / fontScale >= SINGLE_ROW_WIDTH ? styles.seventhCell : styles.quarterCell;
  const toggleWeekday = (toggledDay: number): void =>
    onChange(ALL_WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggledDay)));
  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{t('routines.fields.days')}</Text>
      <View style={styles.days}>
        {ALL_WEEKDAYS.map((day) => {
          const isSelected = weekdays.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleWeekday(day)}
              style={cellStyle}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text variant="captionStrong" color={isSelected ? 'background' : 'textSecondary'}>
                  {formatWeekday(day)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  seventhCell: { flex: 1 },
  quarterCell: { width: '25%' },
  day: {
    alignItems: 'center',
    margin: 2,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.text, backgroundColor: colors.text },
}));
