import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useServices } from '../../app/services';
import { createStyles, useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Touchable } from './Touchable';

interface SwitchTrackProps {
  isOn: boolean;
  /** Shows a spinner in the thumb while a change is unconfirmed. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Darkens the track, for use on an amber tile. */
  isOnOutputSurface?: boolean;
}

export function SwitchTrack(props: SwitchTrackProps): ReactNode {
  const { isOn, isBusy, isDisabled, isOnOutputSurface } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        isOnOutputSurface && styles.trackOnOutput,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.thumb, (isOn || isBusy) && styles.thumbLit]}>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors.textOnOutput} style={styles.spinner} />
        )}
      </View>
    </View>
  );
}

interface SwitchProps extends SwitchTrackProps {
  label: string;
  onChange: (isOn: boolean) => void;
  /** Keeps the switch pressable while it is busy. */
  isInterruptible?: boolean;
}

/** Fully controlled: the thumb moves only when `isOn` changes. */
export function Switch(props: SwitchProps): ReactNode {
  const { label, onChange, isInterruptible, ...trackProps } = props;
  const { haptics } = useServices();
  const { isOn, isBusy, isDisabled } = trackProps;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isDisabled || (isBusy && !isInterruptible)}
      onPress={() => {
        haptics.playToggle();
        onChange(!isOn);
      }}
    >
      <SwitchTrack {...trackProps} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: radius.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.tileEdge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.outputOn },
  trackOnOutput: { backgroundColor: colors.textOnOutput },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textSecondary,
  },
  thumbLit: { backgroundColor: colors.switchThumb },
  spinner: { transform: [{ scale: 0.75 }] },
}));
