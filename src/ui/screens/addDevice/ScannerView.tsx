import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { QrScannerProps } from '../../../app/camera';
import { useServices } from '../../../app/services';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

/** The camera preview with a frame to aim by. */
export function ScannerView({ onScan }: QrScannerProps): ReactNode {
  const styles = useStyles();
  const { camera } = useServices();
  return (
    <View style={styles.viewport}>
      <camera.QrScanner onScan={onScan} />
      <View style={styles.frame} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.tileEdge,
  },
  frame: {
    width: '62%',
    aspectRatio: 1,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.outputOn,
    pointerEvents: 'none',
  },
}));
