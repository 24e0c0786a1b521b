import { NewRoutineScreen } from '../screens/routines/NewRoutineScreen';
import { RoutineEditorScreen } from '../screens/routines/RoutineEditorScreen';
import { RoutineRunsScreen } from '../screens/routines/RoutineRunsScreen';
import { Stack } from './stack';

export const routineScreens = (
  <>
    <Stack.Screen name="NewRoutine" component={NewRoutineScreen} />
    <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
    <Stack.Screen name="RoutineRuns" component={RoutineRunsScreen} />
  </>
);
