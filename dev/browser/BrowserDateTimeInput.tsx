import type { ReactNode } from 'react';
import type { DateTimeInputProps } from '../../src/app/services';
import { useTheme } from '../../src/ui/theme/theme';
import { fonts, radius, spacing } from '../../src/ui/theme/tokens';

export function BrowserDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      value={props.value}
      min={props.minDate}
      max={props.maxDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{
        padding: spacing.sm,
        border: 'none',
        borderRadius: radius.tile,
        font: `15px ${fonts.semiBold}`,
        color: colors.text,
        backgroundColor: colors.tile,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
