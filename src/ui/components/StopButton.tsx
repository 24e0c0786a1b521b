import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useServices } from '../../app/services';
import { createStyles } from '../theme/theme';
import { EDGE_HEIGHT, radius, spacing } from '../theme/tokens';
import { BUTTON_FACE_HEIGHT, ButtonContent } from './ButtonContent';
import type { IconName } from './Icon';

interface StopButtonProps {
  label: string;
  accessibleLabel?: string;
  icon: IconName;
  onPress: () => void;
  /** Shows a spinner. The button stays pressable, so that a stalled request can be repeated. */
  isBusy?: boolean;
  isDisabled: boolean;
}

/**
 * The button that stops a machine. It is a plain Pressable because `Button` calls `onPress` three
 * animation frames after the release, and not at all if it unmounts or the app pauses meanwhile.
 */
export function StopButton(props: StopButtonProps): ReactNode {
  const { label, accessibleLabel = label, icon, onPress, isBusy = false, isDisabled } = props;
  const styles = useStyles();
  const { haptics } = useServices();

  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        onPress();
        haptics.playStop();
      }}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.face, isDisabled && styles.disabled, pressed && styles.pressed]}>
          <ButtonContent
            label={label}
            icon={icon}
            isBusy={isBusy}
            color={isDisabled ? 'textSecondary' : 'textOnStop'}
          />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { paddingBottom: EDGE_HEIGHT },
  face: {
    minHeight: BUTTON_FACE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.stop,
    boxShadow: `0 ${EDGE_HEIGHT}px 0 ${colors.stopEdge}`,
  },
  disabled: { backgroundColor: colors.tile, boxShadow: `0 ${EDGE_HEIGHT}px 0 ${colors.border}` },
  pressed: { boxShadow: `0 0 0 ${colors.stopEdge}`, transform: [{ translateY: EDGE_HEIGHT }] },
}));
