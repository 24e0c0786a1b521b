import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const selectedStyle = isDark ? styles.selectedDark : styles.selectedLight;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}

            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="captionStrong"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  target: { flex: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.tile - spacing.xs,
  },
  selectedDark: { backgroundColor: colors.tile },
  selectedLight: { backgroundColor: colors.surface, boxShadow: `0 1px 2px ${colors.tileEdge}` },
}));
