import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../app/charts';
import { useIsOffline } from '../../../app/connectivity';
import { useSite } from '../../../app/currentSite';
import { IncompleteDownloadError, type ExportProgress } from '../../../app/downloadCsv';
import { ENTRY_TYPES, toggleEntryType } from '../../../app/history';
import { useHistoryExport } from '../../../app/historyExport';
import { formatTimeZone } from '../../../format/time';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { ApiError } from '../../../protocol/ApiError';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ChoiceRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatDates } from './datePresets';
import { entryTypeIcons } from './describeLogEntry';

interface ExportSheetProps {
  deviceId: string | undefined;
  /** The name of the device or the site. */
  subjectName: string;
  range: DateRange;
  onClose: () => void;
}

export function ExportSheet({
  deviceId,
  subjectName,
  range,
  onClose,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSite();
  const isOffline = useIsOffline();
  const [types, setTypes] = useState(ENTRY_TYPES);
  const { start, cancel, progress, error } = useHistoryExport(subjectName);

  function describeError(): string | undefined {
    if (isOffline) return t('common.needsConnection');
    if (error instanceof ApiError) return getErrorMessage(error);
    if (error instanceof IncompleteDownloadError) return t('history.export.interrupted');
    return error ? t('history.export.saveFailed') : undefined;
  }

  const footer = progress ? (
    <>
      <ExportProgressBar {...progress} />
      <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
    </>
  ) : (
    <>
      <ErrorText message={describeError()} />
      <Button
        icon="tray-arrow-up"
        label={t('history.export.start')}
        isDisabled={isOffline || types.length === 0}
        onPress={() => start({ ...range, deviceId, types }, onClose)}
      />
    </>
  );

  return (
    <Sheet
      title={t('history.export.title')}
      subtitle={`${subjectName} · ${formatDates(range)}`}
      onClose={onClose}
      footer={footer}
    >
      <ListCard>
        {ENTRY_TYPES.map((type) => (
          <ChoiceRow
            key={type}
            role="checkbox"
            icon={entryTypeIcons[type]}
            title={t(`history.types.${type}`)}
            isSelected={types.includes(type)}
            isDisabled={progress !== null}
            onPress={() => setTypes(toggleEntryType(types, type))}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('history.export.note', { timeZone: formatTimeZone(timezone) })}
      </Text>
    </Sheet>
  );
}

function ExportProgressBar({ rowCount, fraction }: ExportProgress): ReactNode {
  const { t } = useTranslation();
  const label =
    rowCount > 0
      ? t('history.export.progress', { count: rowCount })
      : t('history.export.preparing');
  return (
    <>
      <Text variant="caption">{label}</Text>
      <ProgressBar label={label} fraction={fraction} color="accent" />
    </>
  );
}
