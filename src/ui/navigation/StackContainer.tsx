import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetPresenter } from '../components/SheetPresenter';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../theme/theme';
import { Stack } from './stack';

export interface StackContainerProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** A themed native stack without native headers; each screen draws its own with `Screen`. */
export function StackContainer({ initialState, children }: StackContainerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <SheetPresenter>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation,
            title: t('common.appName'),
            // On iOS 26 a swipe anywhere goes back by default, which takes drags from sliders and charts.
            fullScreenGestureEnabled: false,
          }}
        >
          {children}
        </Stack.Navigator>
      </SheetPresenter>
    </NavigationContainer>
  );
}
