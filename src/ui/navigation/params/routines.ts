import type { RoutineDraft } from '../../../protocol/routineTypes';

export type RoutineParamList = {
  NewRoutine: undefined;
  /** Edits `routineId`, or else creates a routine that starts from `draft` or from nothing. */
  RoutineEditor: { routineId?: string; draft?: RoutineDraft };
  RoutineRuns: { routineId: string };
};
