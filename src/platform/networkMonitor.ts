import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../app/services';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo's default reachability URL belongs to a third party, and the app probes the API itself.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return { onChange: (listener) => NetInfo.addEventListener(listener) };
}
