import { FailSafeScreen } from '../editors/failSafe/FailSafeScreen';
import { ThresholdEditorScreen } from '../editors/thresholds/ThresholdEditorScreen';
import { AddDeviceScreen } from '../screens/addDevice/AddDeviceScreen';
import { ConnectDeviceScreen } from '../screens/addDevice/ConnectDeviceScreen';
import { NameDeviceScreen } from '../screens/addDevice/NameDeviceScreen';
import { DeviceDetailScreen } from '../screens/devices/DeviceDetailScreen';
import { EditDeviceScreen } from '../screens/devices/EditDeviceScreen';
import { ThresholdsScreen } from '../screens/thresholds/ThresholdsScreen';
import { ZonesScreen } from '../screens/zones/ZonesScreen';
import { Stack } from './stack';

export const deviceScreens = (
  <>
    <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
    <Stack.Screen name="EditDevice" component={EditDeviceScreen} />
    <Stack.Screen name="FailSafe" component={FailSafeScreen} />
    <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
    <Stack.Screen name="ThresholdEditor" component={ThresholdEditorScreen} />
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="NameDevice" component={NameDeviceScreen} />
    <Stack.Screen name="ConnectDevice" component={ConnectDeviceScreen} />
    <Stack.Screen name="Zones" component={ZonesScreen} />
  </>
);
