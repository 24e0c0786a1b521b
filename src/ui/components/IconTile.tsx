import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';

export const ICON_TILE_SIZE = 40;

export function IconTile({ name, color }: { name: IconName; color?: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} color={color ?? 'accent'} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tile,
  },
}));
