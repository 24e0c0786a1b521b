import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '../../../app/alerts';
import { formatMoment } from '../../../format/time';
import type { Site } from '../../../protocol/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { useOpenAlert } from '../../hooks/useOpenAlert';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertDetails } from './AlertDetails';

interface AlertSheetProps {
  alert: Alert;
  site: Site;
  onClose: () => void;
}

/** The banner's alert in full, so that it can be read and acknowledged without leaving a screen. */
export function AlertSheet({ alert, site, onClose }: AlertSheetProps): ReactNode {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const targetName = alert.deviceId ? 'Device' : alert.routineId ? 'Routine' : 'Home';

  function closeAndOpen(...parameters: Parameters<typeof openAlert>): void {
    onClose();
    openAlert(...parameters);
  }

  const footer = (
    <>
      <AcknowledgeButton alert={alert} site={site} variant="primary" onAcknowledged={onClose} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(`alerts.banner.open${targetName}`)}
          onPress={() => closeAndOpen(alert)}
        />
        <Button
          variant="secondary"
          label={t('alerts.banner.allAlerts')}
          onPress={() => closeAndOpen({ siteId: site.id }, 'Alerts')}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={site.name} onClose={onClose} footer={footer}>
      <Card>
        <AlertDetails alert={alert} site={site} timeText={formatMoment(alert.at, site.timezone)} />
      </Card>
    </Sheet>
  );
}
