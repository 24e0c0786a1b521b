import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';
import { useKeyboardInset } from './useKeyboardInset';

/** Padding that keeps content clear of the home bar, which an open keyboard already covers. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return spacing.md + (useKeyboardInset() > 0 ? 0 : bottom);
}
