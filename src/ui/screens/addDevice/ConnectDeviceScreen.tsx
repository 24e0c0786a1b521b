import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { useDeviceActions, type DeviceChanges } from '../../../app/devices';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { getServerNow } from '../../../protocol/serverClock';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { FailSafeChoices } from '../../editors/failSafe/FailSafeChoices';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/stack';
import { DeviceGate, type DeviceContext } from '../devices/DeviceGate';
import { ConnectionProgress, FIRST_MESSAGE_TIMEOUT_SEC } from './ConnectionProgress';

function ConnectionStep({ device, zone }: DeviceContext): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { updateDevice } = useDeviceActions();
  const update = useMutation({
    mutationFn: (changes: DeviceChanges) => updateDevice(device.id, changes),
  });
  const [waitStartMs, setWaitStartMs] = useState(getServerNow);
  const elapsedSec = Math.max(0, Math.floor((useNow(1_000) - waitStartMs) / 1_000));
  const remainingSec = Math.max(0, FIRST_MESSAGE_TIMEOUT_SEC - elapsedSec);
  const isConnected = device.status !== 'pending';
  const waitPhase = remainingSec > 0 ? 'waiting' : 'timeout';
  const phase = isConnected ? 'connected' : waitPhase;

  const openDevice = useCallback(
    () => navigation.dispatch(StackActions.replace('DeviceDetail', { deviceId: device.id })),
    [navigation, device.id],
  );

  // An output waits for a press, so that its fail-safe choice is seen even if it connects at once.
  const isFinished = isConnected && !device.hasOutput;
  useEffect(() => {
    if (isFinished) openDevice();
  }, [isFinished, openDevice]);

  return (
    <Screen
      title={t('devices.add.title')}
      subtitle={t('devices.add.step', { number: 3 })}
      footer={
        <>
          <ErrorText message={update.isError ? getErrorMessage(update.error) : undefined} />
          <ButtonRow>
            <Button
              variant={isConnected ? 'primary' : 'secondary'}
              label={t(isConnected ? 'common.done' : 'devices.add.finishLater')}
              isBusy={update.isPending}
              onPress={openDevice}
            />
            {phase === 'timeout' && (
              <Button
                label={t('devices.add.keepWaiting')}
                onPress={() => setWaitStartMs(getServerNow())}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <ConnectionProgress
        device={device}
        zoneName={zone.name}
        phase={phase}
        remainingSec={remainingSec}
      />
      {device.hasOutput && (
        <FailSafeChoices
          hasOutput
          value={device}
          isDisabled={isOffline || update.isPending}
          onChange={update.mutate}
        />
      )}
    </Screen>
  );
}

export function ConnectDeviceScreen({ route }: ScreenProps<'ConnectDevice'>): ReactNode {
  return (
    <DeviceGate deviceId={route.params.deviceId} isChangeExpected>
      {(context) => <ConnectionStep {...context} />}
    </DeviceGate>
  );
}
