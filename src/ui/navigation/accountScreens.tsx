import { HomeScreen } from '../screens/home/HomeScreen';
import { Stack } from './stack';

export const entryScreens = <Stack.Screen name="SignIn">{() => null}</Stack.Screen>;
export const onboardingScreens = <Stack.Screen name="Welcome">{() => null}</Stack.Screen>;
export const settingsScreens = <Stack.Screen name="Settings" component={HomeScreen} />;
