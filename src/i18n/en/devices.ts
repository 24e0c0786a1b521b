export const devices = {};

export const deviceProblems = {};
