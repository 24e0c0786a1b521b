import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBannerAlert, type BannerAlert } from '../../../app/bannerAlert';
import { useSite } from '../../../app/currentSite';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { formatResolution, severityIcons } from './alertPresentation';
import { AlertSheet } from './AlertSheet';

export function AlertBanner(): ReactNode {
  const bannerAlert = useBannerAlert();
  // Held apart from the banner, so that a newer alert never replaces the one being acknowledged.
  const [viewed, setViewed] = useState<BannerAlert>();
  return (
    <>
      {bannerAlert && <AlertStrip {...bannerAlert} onView={() => setViewed(bannerAlert)} />}
      {viewed && (
        <AlertSheet alert={viewed.alert} site={viewed.site} onClose={() => setViewed(undefined)} />
      )}
    </>
  );
}

function AlertStrip(props: BannerAlert & { onView: () => void }): ReactNode {
  const { alert, site, otherAlertCount, dismiss, onView } = props;
  const { t } = useTranslation();
  const { title, severity } = alert;
  const isCurrentSite = site.id === useSite().id;
  const message =
    otherAlertCount > 0
      ? t('alerts.banner.more', { count: otherAlertCount })
      : (formatResolution(alert, site.timezone) ?? alert.message);
  return (
    <Banner
      icon={severityIcons[severity]}
      iconColor={severity}
      title={isCurrentSite ? title : t('alerts.banner.otherSite', { site: site.name, title })}
      message={message}
      backgroundColor={severity === 'critical' ? 'criticalSurface' : 'border'}
    >
      <TextButton label={t('alerts.banner.view')} color="text" onPress={onView} />
      {dismiss && <IconButton icon="close" label={t('alerts.banner.dismiss')} onPress={dismiss} />}
    </Banner>
  );
}
