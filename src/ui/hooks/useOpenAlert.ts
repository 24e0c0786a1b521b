import { useNavigation } from '@react-navigation/native';
import { useSite, useSiteSelection } from '../../app/currentSite';

interface AlertTarget {
  siteId: string;
  deviceId?: string | null;
  routineId?: string | null;
}

/** Returns a function that opens an alert's device, else its routine, else `fallbackTab`. */
export function useOpenAlert(): (target: AlertTarget, fallbackTab?: 'Home' | 'Alerts') => void {
  const navigation = useNavigation();
  const currentSiteId = useSite().id;
  const { sites, selectSite } = useSiteSelection();

  return ({ siteId, deviceId, routineId }, fallbackTab = 'Home') => {
    if (siteId !== currentSiteId) {
      if (!sites.some(({ id }) => id === siteId)) return;
      navigation.navigate('Tabs', undefined, { pop: true });
      // A screen with an unsaved draft stays open to ask about it, and must keep its site.
      if (navigation.getState()?.routes.length !== 1) return;
      selectSite(siteId);
    }
    if (deviceId) navigation.navigate('DeviceDetail', { deviceId });
    else if (routineId) navigation.navigate('RoutineRuns', { routineId });
    else navigation.navigate('Tabs', { screen: fallbackTab }, { pop: true });
  };
}
