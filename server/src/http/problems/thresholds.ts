export const THRESHOLD_PROBLEMS = {
  threshold_limit_required: { status: 400, title: 'A threshold needs min, max or both' },
  threshold_min_not_below_max: { status: 400, title: 'min must be less than max' },
  threshold_limit_implausible: { status: 400, title: 'The limit is outside the range of metric' },
  threshold_metric_not_reported: { status: 400, title: 'The device does not report metric' },
  threshold_count_exceeded: {
    status: 409,
    title: 'The device has the maximum number of thresholds',
  },
  fail_safe_requires_critical: { status: 400, title: 'failSafeTargets requires severity critical' },
  fail_safe_limit_missing: { status: 400, title: 'limitType names a limit that is not set' },
  fail_safe_target_invalid: { status: 400, title: 'deviceId is not an output device of this zone' },
} as const;
