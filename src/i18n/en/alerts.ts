export const alerts = {};

export const alertProblems = {};
