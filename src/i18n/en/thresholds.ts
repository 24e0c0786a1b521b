export const thresholds = {
  title: 'Thresholds',
  none: 'None yet',
  firstAndMore: '{{first}}, and {{count}} more',
  limit: { min: 'below {{limit}}', max: 'above {{limit}}' },
  or: ' or ',
  severities: { warning: 'Warning', critical: 'Critical' },
  switchesOff: 'Switches off {{names}}',
  breached: 'Crossed',
  emptyTitle: 'No thresholds yet',
  emptyMessage:
    'Get an alert when a reading is too low or too high. A critical one can also switch devices off.',
  add: 'Add a threshold',
  newTitle: 'New threshold',
  editTitle: 'Edit threshold',
  metric: 'Reading',
  currentValue: 'Now {{value}}',
  limits: 'Alert me when it is',
  field: { min: 'Below', max: 'Above' },
  noLimit: 'No limit',
  limitsHint: 'Fill in one or both. A reading equal to a limit raises nothing.',
  severity: 'Severity',
  severityHint: {
    warning: 'Raises a warning. Nothing is switched.',
    critical:
      'Raises a critical alert. Devices it switches off stay locked out until it resolves, and do not restart by themselves.',
  },
  targets: { min: 'Switch off when too low', max: 'Switch off when too high' },
  noOutputs: 'Nothing in {{zoneName}} can be switched.',
  searchOutputs: 'Search {{count}} devices',
  ownOutput: 'This device',
  targetWarning: {
    fan: '{{name}} would stop just when it is hottest, and could not be started until it cools down.',
    heater:
      '{{name}} would stop just when it is coldest, and could not be started until it warms up.',
    lifeSupport: '{{name}} is life support. It would stay off until the alert resolves.',
  },
  delete: 'Delete threshold',
  confirmDelete: 'Delete',
  deleteTitle: 'Delete this threshold?',
  deleteMessage: 'Its alerts are resolved, and devices it locked out can be started again.',
};

export const thresholdProblems = {
  threshold_limit_required: 'Enter at least one limit',
  threshold_min_not_below_max: 'The lower limit must be less than the upper one',
  threshold_limit_implausible: "The device can't read a value like this",
  threshold_metric_not_reported: "This device doesn't report that reading",
  threshold_count_exceeded: 'This device has as many thresholds as it can. Delete one first.',
  fail_safe_requires_critical: 'Only a critical threshold can switch devices off',
  fail_safe_limit_missing: 'Enter the limit at which these devices switch off',
  fail_safe_target_invalid: 'One of these devices was moved or removed. Check the list.',
};
