export const history = {};

export const historyProblems = {};
