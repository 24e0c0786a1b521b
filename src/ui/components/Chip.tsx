import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  /** When defined, the chip has the checkbox role; otherwise it is a button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shows only `icon`; screen readers still announce `label`. */
  isLabelHidden?: boolean;
  accessibleLabel?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, icon, iconColor, isSelected, isDisabled, accessibleLabel } = props;
  const { isLabelHidden } = props;
  const styles = useStyles();
  const textColor = isSelected ? 'background' : isDisabled ? 'textSecondary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isLabelHidden ? label : accessibleLabel}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View style={[styles.chip, isLabelHidden && styles.iconOnly, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={(!isSelected && iconColor) || textColor} />}
        {!isLabelHidden && (
          <Text variant="captionStrong" color={textColor}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips that runs into its parent's 12 dp gutters. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  iconOnly: { minWidth: MIN_TOUCH_SIZE },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
}));
