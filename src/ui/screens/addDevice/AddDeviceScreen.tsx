import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { usePermissions } from '../../../app/currentSite';
import { useDeviceActions } from '../../../app/devices';
import { serialSchema } from '../../../app/serialSchema';
import { useServices } from '../../../app/services';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ErrorText } from '../../components/ErrorText';
import { PermissionNotice } from '../../components/PermissionNotice';
import { SubmitButton } from '../../components/SubmitButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { LabelIllustration } from './LabelIllustration';
import { ScannerView } from './ScannerView';
import { useCameraPermission } from './useCameraPermission';

const schema = object({ serial: serialSchema });

function SerialStep(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { checkSerial } = useDeviceActions();
  const { status, requestPermission } = useCameraPermission();
  const [isTyping, setIsTyping] = useState(false);
  const [scanError, setScanError] = useState<string>();
  const form = useForm({
    initialValues: { serial: '' },
    validationSchema: schema,
    fieldByProblemCode: { serial_not_recognised: 'serial', device_already_registered: 'serial' },
    onSubmit: async ({ serial }) =>
      navigation.navigate('NameDevice', await checkSerial(serialSchema.cast(serial))),
  });
  const isCameraRefused = status === 'denied' || status === 'blocked';
  const isScanning = status === 'granted' && !isTyping;

  // A scanned serial is submitted through the field, which ends the scanning and shows a refusal.
  async function submitScan(text: string): Promise<void> {
    if (!serialSchema.isValidSync(text)) return setScanError(t('devices.add.notADeviceCode'));
    haptics.playToggle();
    setScanError(undefined);
    setIsTyping(true);
    await form.setFieldValue('serial', text);
    form.submit();
  }

  return (
    <Screen
      title={t('devices.add.title')}
      subtitle={t('devices.add.step', { number: 1 })}
      footer={
        isScanning ? (
          <Button
            variant="secondary"
            icon="keyboard-outline"
            label={t('devices.add.typeInstead')}
            onPress={() => setIsTyping(true)}
          />
        ) : (
          <SubmitButton form={form} label={t('devices.add.continue')} />
        )
      }
    >
      {isScanning ? (
        <>
          <ScannerView onScan={(text) => void submitScan(text)} />
          <Text color="textSecondary" align="center">
            {t('devices.add.scanHint')}
          </Text>
          <ErrorText message={scanError} />
        </>
      ) : (
        <>
          {isCameraRefused && (
            <PermissionNotice
              status={status}
              icon="camera-off-outline"
              message={t('devices.add.cameraRefused')}
              onRequestAgain={requestPermission}
            />
          )}
          <TextField
            label={t('devices.serial')}
            hint={t('devices.add.serialHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="next"
            onSubmitEditing={form.submit}
            {...form.bindField('serial')}
          />
          <LabelIllustration />
          {status === 'granted' && (
            <TextButton label={t('devices.add.scanInstead')} onPress={() => setIsTyping(false)} />
          )}
        </>
      )}
    </Screen>
  );
}

export function AddDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOwner } = usePermissions();
  if (isOwner) return <SerialStep />;
  return (
    <Screen title={t('devices.add.title')}>
      <EmptyView
        icon="lock-outline"
        title={t('devices.add.ownerOnlyTitle')}
        message={t('devices.add.ownerOnlyMessage')}
      />
    </Screen>
  );
}
