import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';
import { useKeyboardVisible } from './useKeyboardVisible';

/** Padding that keeps content clear of the home bar, which an open keyboard already covers. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return spacing.md + (useKeyboardVisible() ? 0 : bottom);
}
