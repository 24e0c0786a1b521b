import { useQueryClient } from '@tanstack/react-query';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../app/session';
import { probeServer, useIsOffline } from '../../app/connectivity';
import { CurrentSiteContext } from '../../app/currentSite';
import { formatMoment } from '../../format/time';
import { toServerTime } from '../../protocol/serverClock';
import { Banner } from './Banner';
import { TextButton } from './TextButton';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const site = use(CurrentSiteContext);
  if (!useIsOffline()) return null;

  const queries = queryClient.getQueryCache().getAll();
  const updatedAtMs = Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));
  const message = site
    ? t('common.offlineValues', { time: formatMoment(toServerTime(updatedAtMs), site.timezone) })
    : t('common.offlineWaiting');

  return (
    <Banner
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={message}
      backgroundColor="text"
      textColor="background"
    >
      <TextButton label={t('common.retry')} color="background" onPress={() => probeServer(api)} />
    </Banner>
  );
}
