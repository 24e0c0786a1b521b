import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStoredValue } from '../../storage/useStoredValue';
import { darkColors, lightColors, type Colors } from './colors';

type ThemePreference = 'system' | 'light' | 'dark';

interface Theme {
  colors: Colors;
  isDark: boolean;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const stored = useStoredValue<ThemePreference>('theme', 'system');
  const { value: preference, setValue: setPreference } = stored;
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, preference, setPreference }),
    [isDark, preference, setPreference],
  );
  return stored.isLoaded && <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
