export const notifications = {};

export const notificationProblems = {};
