import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../i18n/errorMessages';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 3_500;
const ERROR_DURATION_MS = 7_000;

interface Toaster {
  showToast: (message: string) => void;
  /** Takes a finished message, or an error to put in the user's words. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toaster | null>(null);

/** A toast lies over the header, where it hides no stop control and no keyboard hides it. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; isError: boolean } | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      showToast: (message) => setToast({ message, isError: false }),
      showError: (error) =>
        setToast({
          message: typeof error === 'string' ? error : getErrorMessage(error),
          isError: true,
        }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: top + spacing.xs }]}>
          <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color="background" />
          <Text
            role={toast.isError ? 'alert' : 'status'}
            variant="bodyStrong"
            color="background"
            style={styles.message}
          >
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): Toaster {
  const toaster = use(ToastContext);
  if (!toaster) throw new Error('useToast requires a ToastProvider ancestor');
  return toaster;
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
