import { t } from 'i18next';
import type { Alert, AlertSeverity } from '../../../app/alerts';
import { formatMomentPhrase } from '../../../format/time';
import type { IconName } from '../../components/Icon';

export const SEVERITIES: AlertSeverity[] = ['critical', 'warning', 'info'];

export const severityIcons: Record<AlertSeverity, IconName> = {
  critical: 'alert-octagon',
  warning: 'alert',
  info: 'information',
};

/** Undefined while unresolved, and for routine alerts, which are events and have no end. */
export function formatResolution(
  { kind, resolvedAt }: Alert,
  timeZone: string,
): string | undefined {
  if (!resolvedAt || kind === 'routine_failed' || kind === 'routine_notification') return undefined;
  return t(`alerts.resolved.${kind}`, { moment: formatMomentPhrase(resolvedAt, timeZone) });
}

export function formatAcknowledgement({ acknowledgedAt, acknowledgedByName }: Alert): string {
  if (!acknowledgedAt) return t('alerts.notAcknowledged');
  return acknowledgedByName === null
    ? t('alerts.acknowledgedByFormerMember')
    : t('alerts.acknowledgedBy', { name: acknowledgedByName });
}
