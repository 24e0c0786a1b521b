import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages';
import { isUnreachable } from '../../protocol/ApiError';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Skeleton } from './Skeleton';

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyView>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever it has any, cached or not; otherwise its error or a skeleton. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorView error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton ?? <Skeleton />;
}
