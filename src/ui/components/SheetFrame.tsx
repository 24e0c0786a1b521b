import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useKeyboardInset } from '../hooks/useKeyboardInset';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 80;

interface SheetFrameProps extends PropsWithChildren {
  label: string;
  isFullHeight?: boolean;
  onDismiss: () => void;
  onAndroidBack: () => void;
}

/**
 * The modal, scrim and panel of a sheet. The modal has no native transition, because iOS cannot
 * present one sheet while another is still animating out.
 */
export function SheetFrame(props: SheetFrameProps): ReactNode {
  const { label, isFullHeight, onDismiss, onAndroidBack, children } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // KeyboardAvoidingView misses a keyboard that is already open when the sheet mounts.
  const keyboardInset = useKeyboardInset();
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onAndroidBack}
    >
      <View
        testID="sheet-scrim"
        style={[styles.scrim, { paddingTop: top + spacing.xl, paddingBottom: keyboardInset }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom, transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
}));
