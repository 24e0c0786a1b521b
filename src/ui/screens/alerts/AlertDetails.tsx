import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../app/alerts';
import type { Site } from '../../../protocol/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { formatAcknowledgement, formatResolution, severityIcons } from './alertPresentation';

interface AlertDetailsProps {
  alert: Alert;
  site: Site;
  timeText: string;
}

/** An alert's severity, text and state. */
export function AlertDetails({ alert, site, timeText }: AlertDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { severity, acknowledgedAt, resolvedAt } = alert;
  // The Acknowledge button shows the others that an alert is unacknowledged.
  const hasAcknowledgementText = acknowledgedAt !== null || site.role === 'viewer';
  const stateText = [
    formatResolution(alert, site.timezone),
    acknowledgedAt && !resolvedAt && t('alerts.unresolved'),
    hasAcknowledgementText && formatAcknowledgement(alert),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View style={styles.details}>
      <View style={styles.heading}>
        <Icon name={severityIcons[severity]} size={17} color={severity} />
        <Text variant="captionStrong" color={severity} style={styles.flexible}>
          {t(`alerts.severities.${severity}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {timeText}
        </Text>
      </View>
      <Text variant="bodyStrong">{alert.title}</Text>
      <Text variant="caption" color="textSecondary">
        {alert.message}
      </Text>
      {stateText ? (
        <View style={styles.state}>
          <Icon
            name={resolvedAt ? 'check-circle' : 'progress-clock'}
            size={17}
            color={resolvedAt ? 'ok' : severity}
          />
          <Text variant="caption" style={styles.flexible}>
            {stateText}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  state: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  flexible: { flex: 1 },
});
