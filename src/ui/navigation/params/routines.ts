export type RoutineParamList = {
  NewRoutine: undefined;
  RoutineEditor: { routineId?: string };
  RoutineRuns: { routineId: string };
};
