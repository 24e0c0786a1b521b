export const routines = {};

export const routineProblems = {};
