import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../app/currentSite';
import { useDeviceActions } from '../../../app/devices';
import { formatDuration } from '../../../format/time';
import { Card, ListCard } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SliderField } from '../../components/SliderField';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/stack';
import { DeviceGate, type DeviceContext } from '../../screens/devices/DeviceGate';
import { EditorFooter } from '../EditorFooter';
import { FailSafeChoices } from './FailSafeChoices';
import { createFailSafeDraft, failSafeSchema, toDeviceChanges } from './failSafeDraft';

function FailSafeForm({ device }: DeviceContext): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const { updateDevice } = useDeviceActions();
  const form = useForm({
    initialValues: createFailSafeDraft(device),
    validationSchema: failSafeSchema,
    async onSubmit(draft): Promise<void> {
      await updateDevice(device.id, toDeviceChanges(draft));
      allowLeaving();
      navigation.goBack();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.dirty);
  const { values } = form;

  return (
    <Screen
      title={t('devices.failSafe.title')}
      subtitle={device.name}
      footer={canControl && <EditorFooter form={form} />}
    >
      {!canControl && <Notice icon="lock-outline" message={t('devices.failSafe.readOnly')} />}
      {!device.isConfigConfirmed && (
        <Notice
          icon="progress-clock"
          title={t('devices.failSafe.waitingTitle')}
          message={t('devices.failSafe.waiting')}
        />
      )}
      <FailSafeChoices
        hasOutput={device.hasOutput}
        value={values}
        isDisabled={!canControl}
        onChange={(changes) => void form.setValues({ ...values, ...changes })}
      />
      {device.hasOutput && (
        <ListCard>
          <SwitchRow
            icon="timer-sand"
            title={t('devices.failSafe.limitRun')}
            subtitle={t('devices.failSafe.limitRunHint')}
            isOn={values.hasMaxRun}
            isDisabled={!canControl}
            onChange={(hasMaxRun) => void form.setFieldValue('hasMaxRun', hasMaxRun)}
          />
        </ListCard>
      )}
      {canControl ? (
        <Card>
          {values.hasMaxRun && (
            <SliderField
              label={t('devices.failSafe.maxRun')}
              suffix={t('time.minuteUnit')}
              min={5}
              max={720}
              step={5}
              isWholeNumber
              {...form.bindField('maxRunDurationMin')}
            />
          )}
          <SliderField
            label={t('devices.failSafe.heartbeat')}
            suffix={t('time.secondUnit')}
            hint={t('devices.failSafe.heartbeatHint')}
            min={10}
            max={600}
            step={10}
            isWholeNumber
            {...form.bindField('heartbeatSec')}
          />
        </Card>
      ) : (
        <ListCard>
          {device.maxRunDurationMin !== null && (
            <ListRow
              title={t('devices.failSafe.maxRun')}
              value={formatDuration(device.maxRunDurationMin)}
            />
          )}
          <ListRow
            title={t('devices.failSafe.heartbeat')}
            value={`${device.heartbeatSec} ${t('time.secondUnit')}`}
          />
        </ListCard>
      )}
      {discardSheet}
    </Screen>
  );
}

export function FailSafeScreen({ route }: ScreenProps<'FailSafe'>): ReactNode {
  return (
    <DeviceGate deviceId={route.params.deviceId}>
      {(context) => <FailSafeForm {...context} />}
    </DeviceGate>
  );
}
