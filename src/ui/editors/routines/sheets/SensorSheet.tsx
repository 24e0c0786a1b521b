import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutineContext } from '../../../../app/routineContext';
import { describeCurrentReading } from '../../../../format/routines/sensors';
import { capitalize } from '../../../../format/routines/text';
import type { TriggerOf } from '../../../../protocol/routineTypes';
import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { SwitchRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useForm } from '../../../hooks/useForm';
import { sortKindFirst, type DeviceChoice } from './DevicePickerList';
import { DeviceRow } from './DeviceRow';
import { LimitField } from './LimitField';
import { MinutesField } from './MinutesField';
import { PartSheet, type PartSheetProps } from './PartSheet';
import { createSensorSchema, selectMetric, toSensorTrigger, toSensorValues } from './sensorValues';

interface SensorSheetProps extends PartSheetProps<TriggerOf<'sensor'>> {
  /** Hides the hold time and the crossing, which only a trigger has. */
  isCondition?: boolean;
}

export function SensorSheet({ part, onDone, callbacks, isCondition }: SensorSheetProps): ReactNode {
  const { t } = useTranslation();
  const context = useRoutineContext();
  const { metrics } = context;
  const form = useForm({
    initialValues: toSensorValues(metrics, part),
    validationSchema: createSensorSchema(metrics),
    onSubmit: (values) => onDone(toSensorTrigger(metrics, values, part)),
  });
  const { deviceId, metric, comparison } = form.values;
  const device = context.devicesById.get(deviceId);
  const [isChoosingDevice, setIsChoosingDevice] = useState(!device);
  const deviceChoice: DeviceChoice = {
    title: t('routines.fields.chooseSensor'),
    devices: sortKindFirst(context.devices, 'sensor').filter(
      (candidate) => candidate.metrics.length > 0,
    ),
    selectedId: deviceId,
    onSelect: (sensor) => {
      const nextMetric = metric && sensor.metrics.includes(metric) ? metric : sensor.metrics[0]!;
      void form.setValues(selectMetric(metrics, form.values, sensor, nextMetric));
    },
  };

  return (
    <PartSheet
      title={t('routines.types.sensor.title')}
      isCondition={isCondition}
      form={form}
      callbacks={callbacks}
      deviceChoice={isChoosingDevice ? deviceChoice : null}
      onDeviceChoiceEnd={() => setIsChoosingDevice(false)}
    >
      <ListCard>
        <DeviceRow
          detail={metric && metrics.getLabel(metric)}
          deviceId={deviceId}
          error={form.getError('deviceId')}
          onPress={() => setIsChoosingDevice(true)}
        />
      </ListCard>
      {device && device.metrics.length > 1 && (
        <ChipRow>
          {device.metrics.map((option) => (
            <Chip
              key={option}
              label={metrics.getLabel(option)}
              isSelected={option === metric}
              onPress={() =>
                void form.setValues(selectMetric(metrics, form.values, device, option))
              }
            />
          ))}
        </ChipRow>
      )}
      <SegmentedControl
        label={t('routines.fields.comparison')}
        options={[
          { value: '<', label: t('routines.fields.below') },
          { value: '>', label: t('routines.fields.above') },
          { value: '=', label: t('routines.fields.equal') },
        ]}
        value={comparison}
        onChange={(value) => void form.setFieldValue('comparison', value)}
      />
      {metric && (
        <LimitField
          metric={metric}
          hint={capitalize(describeCurrentReading(context, { deviceId, metric }))}
          {...form.bindField('limit')}
        />
      )}
      {!isCondition && (
        <MinutesField
          label={t('routines.fields.hold')}
          hint={t('routines.fields.holdHint')}
          min={0}
          max={60}
          {...form.bindField('holdMin')}
        />
      )}
      {!isCondition && comparison !== '=' && (
        <ListCard>
          <SwitchRow
            title={t('routines.fields.crossing')}
            subtitle={t('routines.fields.crossingHint')}
            isOn={form.values.isCrossing}
            onChange={(isCrossing) => void form.setFieldValue('isCrossing', isCrossing)}
          />
        </ListCard>
      )}
    </PartSheet>
  );
}
