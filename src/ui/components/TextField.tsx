import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../theme/theme';
import { fonts, MAX_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { FieldNote } from './FieldNote';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Shown after the text, such as a unit. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, error, hint, icon, suffix, style, ...inputProps } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.outputOnEdge}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.critical },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.text,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
