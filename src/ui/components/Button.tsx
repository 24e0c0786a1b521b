import AwesomeButton from '@rcaferati/react-native-awesome-button';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, type DimensionValue } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { EDGE_HEIGHT, MAX_FONT_SCALE, radius, spacing, typography } from '../theme/tokens';
import { BUTTON_FACE_HEIGHT, ButtonContent } from './ButtonContent';
import type { IconName } from './Icon';

const MAX_LINE_COUNT = 2;

const palettes = {
  primary: { face: 'outputOn', edge: 'outputOnEdge', content: 'textOnOutput' },
  secondary: { face: 'tile', edge: 'tileEdge', content: 'text' },
  stop: { face: 'stop', edge: 'stopEdge', content: 'textOnStop' },
} as const satisfies Record<string, Record<string, ColorName>>;
const disabledPalette = { face: 'tile', edge: 'border', content: 'textSecondary' } as const;

export type ButtonVariant = keyof typeof palettes;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibleLabel?: string;
}

/** The raised button. It fills its parent's width; `ButtonRow` puts several side by side. */
export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isBusy = false, isDisabled = false } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // `stretch` widens the library's touch area but not its face, which needs the measured width.
  const [width, setWidth] = useState<DimensionValue>('100%');
  const palette = isDisabled ? disabledPalette : palettes[variant];
  const textHeight =
    typography.button.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) * MAX_LINE_COUNT;

  return (
    <AwesomeButton
      stretch
      containerStyle={{ width }}
      animateSize={false}
      faceHeight={Math.max(BUTTON_FACE_HEIGHT, textHeight + spacing.xs)}
      disabled={isDisabled || isBusy}
      accessibilityLabel={props.accessibleLabel ?? label}
      dangerouslySetPressableProps={{
        'aria-busy': isBusy,
        onLayout: (event) => setWidth(event.nativeEvent.layout.width),
      }}
      onPress={() => onPress()}
      buttonStyle={{
        backgroundColor: colors[palette.face],
        depthColor: colors[palette.edge],
        // The light theme's tile colour is close to its background.
        borderWidth: palette.face === 'tile' ? 1 : 0,
        borderColor: colors.border,
        shadowColor: 'transparent',
        borderRadius: radius.tile,
        raiseAmount: EDGE_HEIGHT,
        paddingHorizontal: spacing.md,
        animationDuration: 0,
      }}
    >
      <ButtonContent
        label={label}
        icon={icon}
        color={palette.content}
        isBusy={isBusy}
        maxLineCount={MAX_LINE_COUNT}
      />
    </AwesomeButton>
  );
}
