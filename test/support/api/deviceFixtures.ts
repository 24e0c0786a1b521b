import type { Device } from '../../../src/app/dashboard';

export function getTimeFromNow(offsetMin: number) {
  return new Date(Date.now() + offsetMin * 60_000).toISOString();
}

export function createReading(metric, value, overrides = {}) {
  return { metric, value, unit: '', at: getTimeFromNow(0), isStale: false, ...overrides };
}

/** An online pump that is off, in Field A. */
export function createDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: 'pump-1',
    siteId: 'site-1',
    zoneId: 'zone-1',
    serial: 'PUMP00000001',
    topicPrefix: 'devices/PUMP00000001',
    name: 'North Pump',
    kind: 'pump',
    metrics: ['current'],
    hasOutput: true,
    isLifeSupport: false,
    failSafe: 'off_on_loss',
    heartbeatSec: 60,
    maxRunDurationMin: null,
    isConfigConfirmed: true,
    status: 'online',
    fault: null,
    lastSeenAt: getTimeFromNow(0),
    outputState: 'off',
    run: null,
    emergencyStop: null,
    lockout: null,
    unconfirmedCommand: null,
    alertSeverity: null,
    latestReadings: [createReading('current', 0)],
    ...overrides,
  };
}

/** An online soil probe in Field A. */
export function createSensor(overrides: Partial<Device> = {}): Device {
  return createDevice({
    id: 'sensor-1',
    serial: 'SOIL00000001',
    name: 'Soil probe',
    kind: 'sensor',
    hasOutput: false,
    metrics: ['soil_moisture', 'temperature'],
    latestReadings: [createReading('soil_moisture', 21.5), createReading('temperature', 16.4)],
    ...overrides,
  });
}

/** The fields of a device whose output Alex switched on 5 minutes ago. */
export function createRunningFields(runOverrides = {}): Partial<Device> {
  const run = { startedAt: getTimeFromNow(-5), endsAt: null, source: 'manual' } as const;
  return { outputState: 'on', run: { ...run, startedByName: 'Alex', ...runOverrides } };
}

export function createStoppedFields({ isConfirmed = true } = {}): Partial<Device> {
  return { outputState: 'estopped', emergencyStop: { at: getTimeFromNow(-1), isConfirmed } };
}

export function createUnconfirmedCommand(action, status = 'sent', failure = null) {
  return { id: 'command-0', action, status, failure, durationMin: null, sentAt: getTimeFromNow(0) };
}

export const LOCKOUT = { alertId: 'alert-1', alertTitle: 'Greenhouse reached 38.4 °C' };

/** A critical maximum on the soil probe's temperature. */
export function createThreshold(overrides = {}) {
  return {
    id: 'threshold-1',
    deviceId: 'sensor-1',
    metric: 'temperature',
    min: null,
    max: 35,
    severity: 'critical',
    failSafeTargets: [],
    breachedLimits: [],
    ...overrides,
  };
}
