import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertFeedQuery, useAlertSummaries, type AlertSeverity } from '../../../app/alerts';
import { usePermissions, useSite } from '../../../app/currentSite';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { DayGroupedList } from '../../components/DayGroupedList';
import { EmptyView } from '../../components/EmptyView';
import { FilterBar } from '../../components/FilterBar';
import { ScreenBody } from '../../components/ScreenBody';
import { AcknowledgeResolvedButton } from './AcknowledgeResolvedButton';
import { AlertCard } from './AlertCard';
import { SEVERITIES } from './alertPresentation';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const [severity, setSeverity] = useState<AlertSeverity>();
  const query = useAlertFeedQuery(severity);
  const { canControl } = usePermissions();
  const [summary] = useAlertSummaries([useSite()]);
  const resolvedCount = summary?.resolvedCount ?? 0;
  const footer = canControl && resolvedCount > 1 && (
    <AcknowledgeResolvedButton resolvedCount={resolvedCount} />
  );

  const emptyView = severity ? (
    <EmptyView icon="bell-check-outline" title={t(`alerts.empty.${severity}`)}>
      <Button
        variant="secondary"
        label={t('alerts.empty.showAll')}
        onPress={() => setSeverity(undefined)}
      />
    </EmptyView>
  ) : (
    <EmptyView
      icon="bell-check-outline"
      sideIcons={['thermometer', 'pump']}
      title={t('alerts.empty.title')}
      message={t('alerts.empty.message')}
    />
  );

  return (
    <ScreenBody isScrollable={false} footer={footer}>
      <FilterBar>
        <ChipRow>
          {[undefined, ...SEVERITIES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? t(`alerts.severities.${option}`) : t('alerts.all')}
              isSelected={option === severity}
              onPress={() => setSeverity(option)}
            />
          ))}
        </ChipRow>
      </FilterBar>
      <DayGroupedList
        key={severity}
        query={query}
        renderRow={({ item }) => <AlertCard alert={item} />}
        emptyView={emptyView}
      />
    </ScreenBody>
  );
}
