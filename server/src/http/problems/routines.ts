export const ROUTINE_PROBLEMS = {
  routine_device_not_found: { status: 400, title: 'deviceId is not a device of this site' },
  routine_device_has_no_output: { status: 400, title: 'The device has no output' },
  routine_device_lacks_metric: { status: 400, title: 'The device does not report this metric' },
  routine_value_out_of_range: { status: 400, title: 'value is outside the range of the metric' },
  routine_exceeds_max_run: {
    status: 400,
    title: 'The run exceeds maxRunDurationMin of the device',
  },
  routine_has_no_action: { status: 400, title: 'actions must not be empty' },
  device_routine_limit_reached: {
    status: 409,
    title: 'The device is driven by the maximum number of routines',
  },
  site_routine_limit_reached: {
    status: 409,
    title: 'The site holds the maximum number of routines',
  },
} as const;
