import type { ViewStyle } from 'react-native';
import type { Device } from '../../../app/dashboard';
import type { DeviceState } from '../../../app/deviceState';
import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { EDGE_HEIGHT } from '../../theme/tokens';

type Surface = 'neutral' | 'on' | 'critical' | 'unknown';

interface StateAppearance {
  surface: Surface;
  surfaceStyle: ViewStyle;
  textColor: ColorName;
  secondaryColor: ColorName;
  iconColor: ColorName;
  /** Set for a state that is a problem. */
  problem?: { icon: IconName; color: ColorName };
}

const surfaceColors = {
  neutral: { textColor: 'text', secondaryColor: 'textSecondary', iconColor: 'text' },
  on: {
    textColor: 'textOnOutput',
    secondaryColor: 'textSecondaryOnOutput',
    iconColor: 'textOnOutput',
  },
  critical: { textColor: 'text', secondaryColor: 'textSecondary', iconColor: 'critical' },
  unknown: {
    textColor: 'textSecondary',
    secondaryColor: 'textSecondary',
    iconColor: 'textSecondary',
  },
} as const;

const problemIcons: Partial<Record<DeviceState, IconName>> = {
  stop_unconfirmed: 'help-rhombus',
  stopped: 'alert-octagon',
  no_answer: 'alert',
  fault: 'alert-circle',
  locked_out: 'lock',
};

const problemColors = {
  neutral: 'warning',
  on: 'textOnOutput',
  critical: 'critical',
  unknown: 'warning',
} as const;

function getSurface(device: Device, state: DeviceState): Surface {
  if (state === 'cached') return 'unknown';
  if (device.emergencyStop) return 'critical';
  if (device.status === 'offline' || device.status === 'pending') return 'unknown';
  if (device.status === 'fault' || device.lockout) return 'critical';
  return device.outputState === 'on' ? 'on' : 'neutral';
}

/** The colours of a device's tile and state card. */
export function useStateAppearance(device: Device, state: DeviceState): StateAppearance {
  const styles = useStyles();
  const surface = getSurface(device, state);
  const icon = problemIcons[state];
  return {
    surface,
    surfaceStyle: styles[surface],
    ...surfaceColors[surface],
    ...(surface === 'neutral' && !device.hasOutput && { iconColor: 'info' }),
    problem: icon && { icon, color: problemColors[surface] },
  };
}

// A shadow draws the edge, so that content keeps its position on every surface.
const useStyles = createStyles((colors) => {
  const createRaisedStyle = (face: string, edge: string): ViewStyle => ({
    borderWidth: 1,
    borderColor: face,
    backgroundColor: face,
    boxShadow: `0 ${EDGE_HEIGHT}px 0 ${edge}`,
  });
  return {
    neutral: createRaisedStyle(colors.tile, colors.tileEdge),
    on: createRaisedStyle(colors.outputOn, colors.outputOnEdge),
    critical: createRaisedStyle(colors.criticalSurface, colors.stopEdge),
    unknown: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
  };
});
