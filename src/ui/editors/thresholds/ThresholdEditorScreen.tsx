import type { ReactNode } from 'react';
import { useMetrics } from '../../../app/metrics';
import type { ScreenProps } from '../../navigation/stack';
import { DeviceGate } from '../../screens/devices/DeviceGate';
import { createDraft, createEmptyDraft } from './thresholdDraft';
import { ThresholdForm } from './ThresholdForm';

export function ThresholdEditorScreen({ route }: ScreenProps<'ThresholdEditor'>): ReactNode {
  const { deviceId, threshold } = route.params;
  const metrics = useMetrics();
  return (
    <DeviceGate deviceId={deviceId}>
      {({ device, zone }) => (
        <ThresholdForm
          device={device}
          zone={zone}
          saved={threshold}
          initialDraft={
            threshold ? createDraft(threshold, metrics) : createEmptyDraft(device.metrics[0]!)
          }
        />
      )}
    </DeviceGate>
  );
}
