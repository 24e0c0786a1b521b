import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogQuery, type LogFilter } from '../../../app/history';
import { RunTimeCard } from '../../charts/RunTimeCard';
import { Button } from '../../components/Button';
import { DayGroupedList } from '../../components/DayGroupedList';
import { EmptyView } from '../../components/EmptyView';
import { LogEntryRow } from './LogEntryRow';

interface HistoryLogProps {
  filter: LogFilter;
  hasRunTime: boolean;
  onChangeDates: () => void;
}

export function HistoryLog({ filter, hasRunTime, onChangeDates }: HistoryLogProps): ReactNode {
  const { t } = useTranslation();
  const { deviceId, from, to } = filter;
  return (
    <DayGroupedList
      query={useLogQuery(filter)}
      header={
        deviceId && hasRunTime ? (
          <RunTimeCard deviceId={deviceId} range={{ from, to }} />
        ) : undefined
      }
      renderRow={(row) => <LogEntryRow {...row} hasDeviceName={!deviceId} />}
      emptyView={
        <EmptyView
          icon="history"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        >
          <Button variant="secondary" label={t('history.empty.action')} onPress={onChangeDates} />
        </EmptyView>
      }
    />
  );
}
