export const thresholds = {};

export const thresholdProblems = {};
