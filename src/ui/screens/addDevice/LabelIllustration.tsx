import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createStyles } from '../../theme/theme';
import { EDGE_HEIGHT, radius, spacing } from '../../theme/tokens';

const SERIAL_CHARACTER_COUNT = 8;

/** A device's label, with the position of the serial number highlighted. */
export function LabelIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.label}>
      <Icon name="qrcode" size={64} color="textSecondary" />
      <View style={styles.serial}>
        {Array.from({ length: SERIAL_CHARACTER_COUNT }, (_, index) => (
          <View key={index} style={styles.character} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  label: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.tile,
    borderBottomWidth: EDGE_HEIGHT,
    borderColor: colors.tileEdge,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-4deg' }],
  },
  serial: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.outputOn,
  },
  character: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.textOnOutput,
  },
}));
