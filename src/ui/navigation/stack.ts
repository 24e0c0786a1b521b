import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountParamList } from './params/account';
import type { DeviceParamList } from './params/devices';
import type { HistoryParamList } from './params/history';
import type { RoutineParamList } from './params/routines';

export type TabParamList = {
  Home: undefined;
  Automations: undefined;
  Alerts: undefined;
  History: undefined;
};

type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  DeviceParamList &
  HistoryParamList &
  RoutineParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();

// Types every `useNavigation()` call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
