import type { ReactNode } from 'react';
import type { Alert } from '../../../app/alerts';
import { useSite } from '../../../app/currentSite';
import { formatTime } from '../../../format/time';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useOpenAlert } from '../../hooks/useOpenAlert';
import { createStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertDetails } from './AlertDetails';

export function AlertCard({ alert }: { alert: Alert }): ReactNode {
  const styles = useStyles();
  const site = useSite();
  const openAlert = useOpenAlert();
  const isClosed = alert.acknowledgedAt !== null && alert.resolvedAt !== null;
  return (
    <Card style={[styles.card, alert.severity === 'critical' && !isClosed && styles.critical]}>
      <Touchable onPress={() => openAlert(alert)}>
        <AlertDetails alert={alert} site={site} timeText={formatTime(alert.at, site.timezone)} />
      </Touchable>
      <AcknowledgeButton alert={alert} site={site} variant="secondary" />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: spacing.md },
  critical: { backgroundColor: colors.criticalSurface },
}));
