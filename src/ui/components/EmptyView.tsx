import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/theme';
import { EDGE_HEIGHT, radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyViewProps extends PropsWithChildren {
  icon: IconName;
  /** Icons of two tilted tiles beside the main one, which then turns amber. */
  sideIcons?: readonly [IconName, IconName];
  title: string;
  message?: string;
}

/** A centred illustration and explanation; `children` are the buttons for the next step. */
export function EmptyView({
  icon,
  sideIcons,
  title,
  message,
  children,
}: EmptyViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {sideIcons && (
          <View style={[styles.tile, styles.leftTile]}>
            <Icon name={sideIcons[0]} size={26} color="info" />
          </View>
        )}
        <View style={[styles.tile, sideIcons && styles.amberTile]}>
          <Icon
            name={icon}
            size={sideIcons ? 42 : 34}
            color={sideIcons ? 'textOnOutput' : 'textSecondary'}
          />
        </View>
        {sideIcons && (
          <View style={[styles.tile, styles.rightTile]}>
            <Icon name={sideIcons[1]} size={26} color="accent" />
          </View>
        )}
      </View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: 20 },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  tile: {
    width: 72,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderBottomWidth: EDGE_HEIGHT,
    borderColor: colors.tileEdge,
    backgroundColor: colors.surface,
  },
  amberTile: {
    width: 92,
    height: 96,
    borderColor: colors.outputOnEdge,
    backgroundColor: colors.outputOn,
  },
  leftTile: { transform: [{ rotate: '-8deg' }] },
  rightTile: { transform: [{ rotate: '8deg' }] },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
