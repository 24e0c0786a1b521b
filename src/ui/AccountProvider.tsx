import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAccountQuery, UserContext } from '../app/account';
import { MetricsContext, useMetricCatalogQuery } from '../app/metrics';
import { SiteProvider } from '../app/SiteProvider';
import { useSitesQuery } from '../app/sites';
import { createMetricFormatter } from '../format/metrics';
import { OfflineBanner } from './components/OfflineBanner';
import { ErrorView } from './components/QueryView';
import { ScreenBody } from './components/ScreenBody';
import { Skeleton } from './components/Skeleton';
import { useToast } from './components/Toast';
import { createStyles } from './theme/theme';

/** Renders `children` once the user, the sites and the metric catalog are loaded or restored. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showError } = useToast();
  const account = useAccountQuery();
  const sites = useSitesQuery(({ name }) => showError(t('sites.accessLost', { name })));
  const catalog = useMetricCatalogQuery();
  const units = account.data?.units;
  const metrics = useMemo(
    () => catalog.data && units && createMetricFormatter(catalog.data, units),
    [catalog.data, units],
  );

  if (account.data && sites.data && metrics) {
    return (
      <UserContext value={account.data}>
        <MetricsContext value={metrics}>
          <SiteProvider sites={sites.data}>{children}</SiteProvider>
        </MetricsContext>
      </UserContext>
    );
  }

  const queries = [account, sites, catalog];
  const error = queries.find((query) => query.error)?.error;
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <OfflineBanner />
      <ScreenBody>
        {error ? (
          <ErrorView error={error} onRetry={() => queries.forEach((query) => query.refetch())} />
        ) : (
          <Skeleton cardHeight={160} />
        )}
      </ScreenBody>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
