import { t } from 'i18next';
import type { EntryType, LogEntry } from '../../../app/history';
import { joinDetails } from '../../../format/details';
import type { MetricFormatter } from '../../../format/metrics';
import { formatDuration } from '../../../format/time';
import type { Schemas } from '../../../protocol/types';
import { getMetricIcon } from '../../components/deviceIcons';
import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';
import { severityIcons } from '../alerts/alertPresentation';

type Command = Schemas['Command'];

export const entryTypeIcons: Record<EntryType, IconName> = {
  reading: 'chart-line',
  command: 'power',
  alert: 'bell-outline',
};

const actionIcons: Record<Command['action'], { icon: IconName; iconColor: ColorName }> = {
  on: { icon: 'power', iconColor: 'accent' },
  on_for: { icon: 'timer-outline', iconColor: 'accent' },
  off: { icon: 'power', iconColor: 'textSecondary' },
  estop: { icon: 'hand-back-right', iconColor: 'critical' },
  clear_estop: { icon: 'lock-open-variant-outline', iconColor: 'ok' },
};

interface LogEntryDescription {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  details: string[];
  /** Why a command did not take effect. */
  problem?: string;
}

export function describeLogEntry(entry: LogEntry, metrics: MetricFormatter): LogEntryDescription {
  switch (entry.type) {
    case 'reading': {
      const { readings } = entry;
      return {
        icon: readings[0] ? getMetricIcon(readings[0].metric) : entryTypeIcons.reading,
        iconColor: 'info',
        title: joinDetails(
          ...readings.map(({ metric, value }) => metrics.formatReading(metric, value)),
        ),
        details: readings.map(({ metric }) => metrics.getLabel(metric)),
      };
    }
    case 'command':
      return describeCommand(entry.command, entry.senderName);
    case 'alert': {
      const { severity, title, message } = entry.alert;
      const details = [t(`alerts.severities.${severity}`), message];
      return { icon: severityIcons[severity], iconColor: severity, title, details };
    }
  }
}

function describeCommand(command: Command, senderName: string | null): LogEntryDescription {
  const { action, durationMin, source, status, failure } = command;
  const statusText = t(`history.statuses.${failure ?? status}`);
  const hasFailed = status === 'failed' || status === 'timeout';
  const senderText =
    source === 'routine' && senderName === null
      ? t('history.senders.unnamedRoutine')
      : t(`history.senders.${source}`, { name: senderName ?? t('history.senders.formerMember') });
  return {
    ...actionIcons[action],
    title: t(`history.actions.${action}`, { duration: formatDuration(durationMin ?? 0) }),
    details: hasFailed ? [senderText] : [senderText, statusText],
    problem: hasFailed ? statusText : undefined,
  };
}
