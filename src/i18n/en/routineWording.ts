export const sensor = {
  below: '{{subject}} is below {{limit}}',
  above: '{{subject}} is above {{limit}}',
  equal: '{{subject}} is exactly {{limit}}',
  fallsBelow: '{{subject}} falls below {{limit}}',
  risesAbove: '{{subject}} rises above {{limit}}',
  currentReading: 'now {{value}}',
  staleReading: 'last read {{value}} ({{time}})',
  noReading: 'no reading yet',
};

export const weather = {
  rainAmount: '{{amount}} or more in the next {{hours}} h',
  below: 'below {{limit}}',
  above: 'above {{limit}}',
  forecast: 'Forecast {{limit}}',
  window: 'In the next {{hours}} h',
  low: 'a low of {{temperature}} forecast',
  high: 'a high of {{temperature}} forecast',
  rainDue: '{{amount}} {{unit}} of rain due',
  noRainDue: 'no rain due',
};

export const trigger = {
  everyDay: 'every day',
  weekdays: 'weekdays',
  weekends: 'weekends',
  at: 'at {{time}}',
  before: '{{duration}} before {{event}}',
  after: '{{duration}} after {{event}}',
  sunrise: 'sunrise',
  sunset: 'sunset',
  hold: 'for {{duration}}',
  rain: '{{amount}} of rain due within {{hours}} h',
  rainDue: 'Rain is due',
};

export const condition = {
  sensor: 'if {{test}}',
  unlessRain: 'unless rain is due',
  ifRain: 'if rain is due',
  forecast: 'if the forecast is {{limit}}',
  timeWindow: 'between {{startTime}} and {{endTime}}',
  output: { on: 'if {{name}} is on', off: 'if {{name}} is off' },
  met: 'Passed: {{observation}}',
  notMet: 'Did not pass: {{observation}}',
};

export const action = {
  on: '{{name}} on',
  off: '{{name}} off',
  on_for: '{{name}} on for {{duration}}',
  notify: 'notify everyone',
  sequence: '{{count}} valves in turn',
  none: 'nothing to do',
  pump: 'with {{name}}',
  total: '{{duration}} in all',
  staysOn: 'stays on until switched off',
  staysOnRisk: '{{name}} stays on until someone, or another routine, switches it off.',
  maxRunRisk: '{{name}} stays on until it is switched off or reaches its {{duration}} limit.',
  lifeSupportRisk: 'Stock or plants depend on {{name}}, and this ends with it switched off.',
};

export const observation = {
  reading: '{{name}} at {{value}}',
  on: '{{name}} on',
  off: '{{name}} off',
  inWindow: '{{time}} is within the hours set',
  outOfWindow: '{{time}} is outside the hours set',
  stale_sensor: 'no recent reading from {{name}}',
  offline: '{{name}} offline',
  device_removed: 'its device was removed',
  no_forecast: 'no recent forecast',
};

export const result = {
  running: 'Started',
  ok: 'Ran',
  partial: 'Partly ran',
  failed: 'Failed',
  blocked: 'Blocked',
  skipped: 'Skipped',
  missed: 'Missed',
  stopped: 'Stopped early',
};

export const outcome = {
  pending: 'Waiting for an answer…',
  queued: 'Waiting its turn',
  running: 'Running',
  ok: 'Done',
  partial: 'Partly done',
  failed: 'Failed',
  blocked: 'Blocked',
  skipped: 'Skipped',
};

export const reason = {
  offline: '{{name}} was offline',
  fault: '{{name}} had a fault',
  estopped: '{{name}} was emergency stopped',
  locked_out: '{{name}} was locked out by a critical alert',
  device_removed: '{{name}} was removed',
  timeout: "{{name}} didn't answer",
  rejected_by_device: '{{name}} refused',
  cancelled_by_stop: 'a stop for {{name}} came first',
  broker_unavailable: "Steading couldn't reach your devices",
  longer_run_in_progress: '{{name}} was already on for longer',
  already_running: '{{name}} was already running',
  in_sequence: '{{name}} was busy watering in turn',
  switched_off: '{{name}} was switched off',
  interrupted: '{{name}} was switched by something else',
  stop_unconfirmed: "{{name}} didn't confirm that it stopped",
  shortened: 'it ended early',
  max_run_too_short: '{{name}} may not run that long',
  missed: 'the Steading server was down at the time',
  stopped: 'the run was stopped',
  noSunEvent: "the sun didn't rise or set that day",
  several: '{{reason}}, and {{count}} more',
};

export const wait = {
  sensor: 'Watching {{name}}',
  weather: 'Watching the forecast',
  hold: 'Past the limit · runs at {{time}} if it stays there',
  cooldown: 'Waiting between runs, until {{time}}',
  conditions: 'Due · waiting for its conditions',
  sensorClear: 'Waiting for the reading to get back to normal first',
  weatherClear: 'Waiting for the forecast to change first',
  stale_sensor: "Can't run: no recent reading from {{name}}",
  forecast: "Can't run: no recent forecast",
};

export const disabled = {
  trigger_device_removed: 'Switched off because {{name}} was removed. Choose another sensor.',
  condition_device_removed: 'Switched off because {{name}} was removed. Check its conditions.',
  sequence_pump_removed: 'Switched off because {{name}} was removed. Choose another pump.',
  last_action_removed: 'Switched off because {{name}} was removed. Add an action.',
};

export const progress = {
  opening: 'Opening {{name}}…',
  starting_pump: 'Starting the pump…',
  watering: '{{name}} · {{duration}} left',
  stopping_pump: 'Stopping the pump…',
  closing: 'Closing {{name}}…',
  stopping: 'Stopping…',
  lastKnown: 'Was at {{name}} when last seen',
  step: 'Valve {{number}} of {{total}}',
  stop: 'Stop',
  stopRoutine: 'Stop {{name}}',
};
