export const zones = {};

export const zoneProblems = {};
