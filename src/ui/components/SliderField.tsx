import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatExactNumber, parseDecimal } from '../../format/numbers';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { FieldNote } from './FieldNote';
import { NumberField } from './NumberField';
import { Text } from './Text';

interface SliderFieldProps {
  label: string;
  /** The text as typed, which may lie outside the slider's range. */
  value: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
  step?: number;
  suffix?: string;
  error?: string;
  hint?: string;
  isWholeNumber?: boolean;
}

export function SliderField(props: SliderFieldProps): ReactNode {
  const { label, value, onChangeText, min, max, step = 1, suffix, error, hint } = props;
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <View style={styles.row}>
        {/* Screen readers use the exact entry, which holds the same value. */}
        <View aria-hidden style={styles.sliderCell}>
          <Slider
            value={Math.min(max, Math.max(min, parseDecimal(value) ?? min))}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            onValueChange={(number) => onChangeText(formatExactNumber(number))}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
        <View style={styles.entryCell}>
          <NumberField
            isLabelHidden
            label={label}
            value={value}
            onChangeText={onChangeText}
            suffix={suffix}
            isWholeNumber={props.isWholeNumber}
          />
        </View>
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sliderCell: { flex: 3 },
  slider: { height: MIN_TOUCH_SIZE },
  entryCell: { flex: 2 },
});
