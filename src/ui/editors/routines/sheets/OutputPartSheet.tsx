import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutineContext } from '../../../../app/routineContext';
import { ListCard } from '../../../components/Card';
import type { Form } from '../../../hooks/useForm';
import { DeviceRow } from './DeviceRow';
import { PartSheet, type PartSheetCallbacks } from './PartSheet';

interface OutputPartSheetProps<Values> extends PropsWithChildren {
  title: string;
  form: Form<Values>;
  callbacks: PartSheetCallbacks;
}

/** A part sheet whose first field is one output device. It opens on the list until one is chosen. */
export function OutputPartSheet<Values extends { deviceId: string }>(
  props: OutputPartSheetProps<Values>,
): ReactNode {
  const { title, form, callbacks, children } = props;
  const { t } = useTranslation();
  const { devices, devicesById } = useRoutineContext();
  const { deviceId } = form.values;
  const [isChoosingDevice, setIsChoosingDevice] = useState(!devicesById.has(deviceId));
  return (
    <PartSheet
      title={title}
      form={form}
      callbacks={callbacks}
      deviceChoice={
        isChoosingDevice
          ? {
              title: t('routines.fields.chooseDevice'),
              devices: devices.filter((device) => device.hasOutput),
              selectedId: deviceId,
              onSelect: (device) => void form.setFieldValue('deviceId', device.id),
            }
          : null
      }
      onDeviceChoiceEnd={() => setIsChoosingDevice(false)}
    >
      <ListCard>
        <DeviceRow
          deviceId={deviceId}
          error={form.getError('deviceId')}
          onPress={() => setIsChoosingDevice(true)}
        />
      </ListCard>
      {children}
    </PartSheet>
  );
}
