export const ROUTINE_PROBLEMS = {} as const;
