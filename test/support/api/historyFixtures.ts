const HOUR_MS = 3_600_000;

export function createAlert(overrides = {}) {
  return {
    id: 'alert-1',
    siteId: 'site-1',
    deviceId: 'pump-1',
    routineId: null,
    kind: 'offline',
    severity: 'warning',
    title: 'North Pump is offline',
    message: 'No message since 05:12.',
    at: new Date().toISOString(),
    resolvedAt: null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    acknowledgedByName: null,
    ...overrides,
  };
}

export function createCommandEntry({ senderName = 'Alex', ...commandOverrides } = {}) {
  const command = {
    id: 'command-1',
    deviceId: 'pump-1',
    action: 'on',
    durationMin: null,
    source: 'manual',
    userId: 'user-1',
    routineId: null,
    status: 'acked',
    failure: null,
    sentAt: new Date().toISOString(),
    ackAt: null,
    ...commandOverrides,
  };
  const { id, deviceId, sentAt } = command;
  return {
    type: 'command',
    id,
    at: sentAt,
    deviceId,
    deviceName: 'North Pump',
    command,
    senderName,
  };
}

export function createReadingEntry(overrides = {}) {
  return {
    type: 'reading',
    id: 'reading-1',
    at: new Date().toISOString(),
    deviceId: 'sensor-1',
    deviceName: 'Soil probe',
    readings: [{ metric: 'temperature', value: 20 }],
    ...overrides,
  };
}

/** One point an hour, the last an hour ago. */
export function createChartPoints(values) {
  return values.map((value, index) => ({
    at: new Date(Date.now() - (values.length - index) * HOUR_MS).toISOString(),
    min: value,
    avg: value,
    max: value,
    isAfterGap: false,
  }));
}
