import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSite } from '../../app/currentSite';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { AutomationsScreen } from '../screens/routines/AutomationsScreen';
import type { TabParamList } from './stack';
import { TabBar } from './TabBar';

const Tabs = createMaterialTopTabNavigator<TabParamList>();

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const site = useSite();
  const { width } = useWindowDimensions();
  const animationEnabled = !useReducedMotion();
  usePushNotifications();

  return (
    <Tabs.Navigator
      initialLayout={{ width }}
      screenOptions={{ lazy: true, animationEnabled, title: t('common.appName') }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {/* The key discards each tab's filters and scroll position when the site changes. */}
      <Tabs.Group navigationKey={site.id}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Automations" component={AutomationsScreen} />
        <Tabs.Screen name="Alerts" component={AlertsScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
