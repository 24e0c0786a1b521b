export const HISTORY_PROBLEMS = {} as const;
