import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSiteStop } from '../../../app/commands';
import { useIsOffline } from '../../../app/connectivity';
import { useSite } from '../../../app/currentSite';
import type { Device } from '../../../app/dashboard';
import { formatDeviceNames } from '../../../format/deviceNames';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { isRefusal } from '../../../protocol/ApiError';
import { BUTTON_FACE_HEIGHT } from '../../components/ButtonContent';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { EmergencyStopButton } from '../devices/EmergencyStopButton';

interface SiteStopSheetProps {
  /** Empty when the dashboard failed to load, so that the site may have life support. */
  outputs: Device[];
  onClose: () => void;
}

export function SiteStopSheet({ outputs, onClose }: SiteStopSheetProps): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const isOffline = useIsOffline();
  const stop = useMutation({ mutationFn: useSiteStop().stopSite, onSuccess: onClose });
  const lifeSupportOutputs = outputs.filter((device) => device.isLifeSupport);
  const hasLifeSupport = lifeSupportOutputs.length > 0;
  const canSpareLifeSupport =
    outputs.length === 0 || (hasLifeSupport && lifeSupportOutputs.length < outputs.length);
  const errorMessage = isRefusal(stop.error)
    ? getErrorMessage(stop.error)
    : t('home.stop.outcomeUnknown');

  function renderStopButton(label: string, includeLifeSupport: boolean): ReactNode {
    return (
      <EmergencyStopButton
        label={label}
        isBusy={stop.isPending && stop.variables.includeLifeSupport === includeLifeSupport}
        onPress={() => stop.mutate({ includeLifeSupport })}
      />
    );
  }

  return (
    <Sheet
      title={t('home.stop.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={stop.isError ? errorMessage : undefined} />
          {renderStopButton(t('home.stop.everything'), true)}
          {canSpareLifeSupport &&
            !isOffline &&
            renderStopButton(t('home.stop.exceptLifeSupport'), false)}
          {/* This covers Home's stop button, so a double tap neither cancels nor chooses a stop. */}
          <View style={styles.note}>
            <Text variant="caption" color="textSecondary" align="center">
              {t('home.stop.choiceNote')}
            </Text>
          </View>
        </>
      }
    >
      <Text color="textSecondary" style={styles.message}>
        {t('home.stop.message', { siteName: site.name })}
      </Text>
      {hasLifeSupport && (
        <Notice
          tone="warning"
          icon="heart-pulse"
          title={t('home.stop.lifeSupportTitle')}
          message={t('home.stop.lifeSupportMessage', {
            names: formatDeviceNames(lifeSupportOutputs),
          })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
  note: { minHeight: BUTTON_FACE_HEIGHT, justifyContent: 'center' },
});
