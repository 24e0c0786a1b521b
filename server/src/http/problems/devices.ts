export const DEVICE_PROBLEMS = {
  serial_not_recognised: { status: 404, title: 'Serial not recognised' },
  device_already_registered: { status: 409, title: 'Device already registered' },
  device_limit_reached: { status: 409, title: 'The site holds the maximum number of devices' },
  zone_not_found: { status: 400, title: 'zoneId is not a zone of this site' },
  device_has_no_output: { status: 409, title: 'The device has no output' },
  device_offline: { status: 409, title: 'The device is not online' },
  device_estopped: { status: 409, title: 'The device is emergency stopped' },
  device_not_estopped: { status: 409, title: 'The device is not emergency stopped' },
  device_locked_out: { status: 409, title: 'An unresolved critical alert locks the device out' },
  idempotency_key_reused: { status: 409, title: 'Idempotency-Key belongs to a different request' },
} as const;
