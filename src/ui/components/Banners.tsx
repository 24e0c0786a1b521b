import { use, type ReactNode } from 'react';
import { CurrentSiteContext } from '../../app/currentSite';
import { AlertBanner } from '../screens/alerts/AlertBanner';
import { OfflineBanner } from './OfflineBanner';

export function Banners(): ReactNode {
  const hasSite = use(CurrentSiteContext) !== null;
  return (
    <>
      <OfflineBanner />
      {hasSite && <AlertBanner />}
    </>
  );
}
