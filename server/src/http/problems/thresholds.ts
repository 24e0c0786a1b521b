export const THRESHOLD_PROBLEMS = {} as const;
