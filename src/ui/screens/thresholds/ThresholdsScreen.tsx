import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions } from '../../../app/currentSite';
import { useMetrics } from '../../../app/metrics';
import { useThresholdsQuery, type Threshold } from '../../../app/thresholds';
import { joinDetails } from '../../../format/details';
import { formatDeviceNames } from '../../../format/deviceNames';
import { formatThreshold } from '../../../format/thresholds';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/stack';
import { severityIcons } from '../alerts/alertPresentation';
import { DeviceGate, type DeviceContext } from '../devices/DeviceGate';

function ThresholdRow(props: { threshold: Threshold; onPress?: () => void }): ReactNode {
  const { threshold, onPress } = props;
  const { t } = useTranslation();
  const metrics = useMetrics();
  const targetsById = new Map(
    threshold.failSafeTargets.map(({ deviceId, deviceName }) => [deviceId, { name: deviceName }]),
  );
  const names = formatDeviceNames([...targetsById.values()]);
  const subtitle = joinDetails(
    metrics.getLabel(threshold.metric),
    names && t('thresholds.switchesOff', { names }),
  );
  return (
    <ListRow
      icon={severityIcons[threshold.severity]}
      iconColor={threshold.severity}
      hasIconTile
      title={formatThreshold(threshold, metrics)}
      subtitle={subtitle}
      value={threshold.breachedLimits.length > 0 ? t('thresholds.breached') : undefined}
      onPress={onPress}
    />
  );
}

function ThresholdList({ device }: DeviceContext): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const isOffline = useIsOffline();
  const query = useThresholdsQuery(device.id);
  const openEditor = (threshold?: Threshold): void =>
    navigation.navigate('ThresholdEditor', { deviceId: device.id, threshold });

  return (
    <Screen
      title={t('thresholds.title')}
      subtitle={device.name}
      onRefresh={query.refetch}
      footer={
        canControl && (
          <Button
            icon="plus"
            label={t('thresholds.add')}
            isDisabled={isOffline}
            onPress={() => openEditor()}
          />
        )
      }
    >
      <QueryView query={query}>
        {(thresholds) =>
          thresholds.length === 0 ? (
            <EmptyView
              icon="arrow-collapse-vertical"
              title={t('thresholds.emptyTitle')}
              message={t('thresholds.emptyMessage')}
            />
          ) : (
            <ListCard>
              {thresholds.map((threshold) => (
                <ThresholdRow
                  key={threshold.id}
                  threshold={threshold}
                  onPress={canControl ? () => openEditor(threshold) : undefined}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function ThresholdsScreen({ route }: ScreenProps<'Thresholds'>): ReactNode {
  return (
    <DeviceGate deviceId={route.params.deviceId}>
      {(context) => <ThresholdList {...context} />}
    </DeviceGate>
  );
}
