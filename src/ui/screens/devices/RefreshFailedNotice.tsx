import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { Notice } from '../../components/Notice';

/** For a poll that the server answers with an error, which the offline banner does not cover. */
export function RefreshFailedNotice({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.isRefetchError || isOffline) return null;
  return (
    <Notice
      tone="warning"
      message={t('devices.refreshFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
