import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/account';
import { usePermissions } from '../../../app/currentSite';
import { useDashboardQuery } from '../../../app/dashboard';
import { RoutineContextProvider, useRoutineContext } from '../../../app/routineContext';
import { useHasForecastsQuery } from '../../../app/routineDrafts';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { listTemplates } from '../../editors/routines/templates';
import { combineQueries } from './combineQueries';

function TemplateList({ hasForecasts }: { hasForecasts: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { devices } = useRoutineContext();
  const { units } = useUser();
  return (
    <>
      <SectionLabel>{t('routines.templates.section')}</SectionLabel>
      <ListCard>
        {listTemplates({ devices, units, hasForecasts }).map(({ icon, hint, draft, warning }) => (
          <ListRow
            key={draft.name}
            hasIconTile
            icon={icon}
            iconColor={warning ? 'textSecondary' : 'accent'}
            title={draft.name}
            subtitle={warning ?? hint}
            onPress={() => navigation.navigate('RoutineEditor', { draft })}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          hasIconTile
          icon="plus"
          iconColor="info"
          title={t('routines.templates.blank')}
          subtitle={t('routines.templates.blankHint')}
          onPress={() => navigation.navigate('RoutineEditor', {})}
        />
      </ListCard>
    </>
  );
}

export function NewRoutineScreen(): ReactNode {
  const { t } = useTranslation();
  const { canControl } = usePermissions();
  const dashboardQuery = useDashboardQuery();
  const query = combineQueries(useHasForecastsQuery(), dashboardQuery);
  return (
    <Screen title={t('routines.newRoutine')} subtitle={t('routines.templates.subtitle')}>
      {canControl ? (
        <RoutineContextProvider dashboard={dashboardQuery.data}>
          <QueryView query={query}>
            {(hasForecasts) => <TemplateList hasForecasts={hasForecasts} />}
          </QueryView>
        </RoutineContextProvider>
      ) : (
        <Notice icon="eye-outline" message={t('routines.editor.readOnly')} />
      )}
    </Screen>
  );
}
