import * as fc from 'fast-check';
import { describeRoutine } from '../../../../src/format/routines/sentence';
import { listTemplates } from '../../../../src/ui/editors/routines/templates';
import { createDevice, createSensor } from '../../../support/api/deviceFixtures';
import { createTestContext } from '../../../support/routineContext';

function createOutput(kind, name, overrides = {}) {
  return createDevice({ id: name, name, kind, metrics: [], ...overrides });
}

function buildTemplate(name, devices, { units = 'metric', hasForecasts = true } = {}) {
  const context = createTestContext({ devices, units });
  const templates = listTemplates({ devices: context.devices, units, hasForecasts });
  const { draft, warning } = templates.find((template) => template.draft.name === name);
  return { ...draft, warning, sentence: draft.trigger && describeRoutine(context, draft) };
}

const airSensor = createSensor({ id: 'air', name: 'Air', metrics: ['temperature'] });
const farm = [
  createDevice(),
  createSensor(),
  airSensor,
  ...['feeder', 'heater', 'fan', 'light'].map((kind) => createOutput(kind, `Barn ${kind}`)),
];

test.each([
  [
    'Water when dry',
    'Soil moisture is below 25 % for 10 min, unless rain is due: North Pump on for 20 min',
  ],
  ['Dawn irrigation', '30 min before sunrise, unless rain is due: North Pump on for 15 min'],
  ['Feed daily', 'Every day at 07:00: Barn feeder on for 2 min'],
  ['Frost watch', 'Forecast below 2 °C: Barn heater on for 12 h, notify everyone'],
  [
    'Ventilate when hot',
    'Temperature is above 28 °C for 5 min: Barn fan on for 4 h, notify everyone',
  ],
  ['Lights at sunset', 'At sunset: Barn light on for 4 h'],
])('fills in "%s" on an equipped farm', (name, sentence) => {
  expect(buildTemplate(name, farm)).toMatchObject({ sentence, warning: undefined });
});

test('uses round limits for an imperial user', () => {
  expect(buildTemplate('Frost watch', farm, { units: 'imperial' }).sentence).toContain('36 °F');
});

test('says what the site lacks and leaves that part empty', () => {
  expect(buildTemplate('Water when dry', [createDevice()])).toMatchObject({
    trigger: null,
    warning: 'This site has no soil moisture sensor.',
  });
});

test('leaves the rain condition out when forecasts are not set up', () => {
  expect(buildTemplate('Water when dry', farm, { hasForecasts: false }).conditions).toEqual([]);
});

test("waters with the pump of the probe's zone", () => {
  const devices = [createOutput('pump', 'South Pump', { zoneId: 'Field B' }), ...farm];
  expect(buildTemplate('Water when dry', devices).actions[0].deviceId).toBe('pump-1');
});

test('runs the only pump through the valves of the zone, never alone', () => {
  const pump = createDevice({ zoneId: 'Pump house' });
  const devices = [pump, createSensor(), createOutput('valve', 'East')];
  expect(buildTemplate('Water when dry', devices).actions).toEqual([
    { type: 'sequence', pumpDeviceId: 'pump-1', steps: [{ deviceId: 'East', durationMin: 20 }] },
  ]);
});

test("shares the pump's maximum run among the valves", () => {
  const valves = ['East', 'West'].map((name) => createOutput('valve', name));
  const devices = [createDevice({ maxRunDurationMin: 21 }), ...valves];
  const { steps } = buildTemplate('Dawn irrigation', devices).actions[0];
  expect(steps.map(({ durationMin }) => durationMin)).toEqual([10, 10]);
});

test('measures heat in the air, not in the soil', () => {
  expect(buildTemplate('Ventilate when hot', farm).trigger.deviceId).toBe('air');
});

test('leaves a life-support fan on, and tells everyone so', () => {
  const devices = [airSensor, createOutput('fan', 'Roof fan', { isLifeSupport: true })];
  expect(buildTemplate('Ventilate when hot', devices).actions).toEqual([
    { type: 'command', deviceId: 'Roof fan', action: 'on' },
    { type: 'notify', message: "It's hot in Field A. Roof fan stays on until you switch it off." },
  ]);
});

test('times every start within the maximum run, and never times life support', () => {
  const outputArbitrary = fc.record({
    kind: fc.constantFrom('pump', 'valve', 'feeder', 'heater', 'fan', 'light'),
    zoneId: fc.constantFrom('zone-1', 'zone-2'),
    isLifeSupport: fc.boolean(),
    maxRunDurationMin: fc.option(fc.integer({ min: 1, max: 1440 })),
  });
  fc.assert(
    fc.property(fc.array(outputArbitrary, { maxLength: 12 }), (outputs) => {
      const { devices, devicesById } = createTestContext({
        devices: [
          createSensor(),
          airSensor,
          ...outputs.map((fields, index) => createOutput(fields.kind, `Output ${index}`, fields)),
        ],
      });
      const starts = listTemplates({ devices, units: 'metric', hasForecasts: true })
        .flatMap(({ draft }) => draft.actions)
        .flatMap((action) => (action.type === 'notify' ? [] : (action.steps ?? [action])));
      for (const { deviceId, durationMin } of starts) {
        const { isLifeSupport, maxRunDurationMin } = devicesById.get(deviceId);
        expect(durationMin === undefined).toBe(isLifeSupport);
        expect(durationMin ?? 0).toBeLessThanOrEqual(maxRunDurationMin ?? 720);
      }
    }),
    { seed: 1 },
  );
});
