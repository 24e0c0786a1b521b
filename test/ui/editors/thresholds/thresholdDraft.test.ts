import { assert, constantFrom, integer, property } from 'fast-check';
import { createMetricFormatter } from '../../../../src/format/metrics';
import {
  createDraft,
  createEmptyDraft,
  createThresholdSchema,
  toThresholdRequest,
} from '../../../../src/ui/editors/thresholds/thresholdDraft';
import { createDevice, createThreshold } from '../../../support/api/deviceFixtures';
import { metricCatalog } from '../../../support/api/metricCatalog';

const metricUnits = createMetricFormatter(metricCatalog, 'metric');
const imperialUnits = createMetricFormatter(metricCatalog, 'imperial');
const outputs = [createDevice(), createDevice({ id: 'heater-1', kind: 'heater' })];

function buildRequest(metric, draftFields, contextFields = {}) {
  const context = { deviceId: 'pump-1', outputs, metrics: metricUnits, ...contextFields };
  return toThresholdRequest({ ...createEmptyDraft(metric), ...draftFields }, context);
}

test.each([
  ['', '', 'Enter at least one limit'],
  ['30', '30', 'The lower limit must be less than the upper one'],
  ['30,5', '4', 'The lower limit must be less than the upper one'],
  ['', '201', 'from -80 to 200'],
])('min %j with max %j is refused', async (min, max, expectedError) => {
  const draft = { ...createEmptyDraft('temperature'), min, max };
  await expect(createThresholdSchema(metricUnits).validate(draft)).rejects.toThrow(expectedError);
});

test.each([
  ['current', { max: '4.5' }, ['pump-1']],
  ['current', { min: '1' }, []],
  ['temperature', { max: '35' }, ['heater-1']],
  ['temperature', { min: '5' }, []],
  ['humidity', { max: '90' }, []],
])('a critical %s threshold %j preselects %j', (metric, limits, expectedIds) => {
  const { failSafeTargets } = buildRequest(metric, { severity: 'critical', ...limits });
  expect(failSafeTargets.map((target) => target.deviceId)).toEqual(expectedIds);
});

test.each([
  ['a warning', { severity: 'warning', max: '35' }],
  ['a limit that is empty', { severity: 'critical', min: '5' }],
])('%s has no targets', (_, fields) => {
  const failSafeTargets = { min: null, max: ['heater-1'] };
  expect(buildRequest('temperature', { ...fields, failSafeTargets }).failSafeTargets).toEqual([]);
});

test('a saved threshold without targets gains none when it is saved again', () => {
  const saved = createThreshold();
  const request = buildRequest('temperature', createDraft(saved, metricUnits), { saved });
  expect(request.failSafeTargets).toEqual([]);
});

test('an imperial limit reads back as typed, also after a metric member saves it', () => {
  const metricArbitrary = constantFrom(...metricCatalog.map(({ metric }) => metric));
  const readsBack = property(metricArbitrary, integer({ min: 0, max: 9_999 }), (metric, count) => {
    const max = String(count / 100);
    const saved = createThreshold(buildRequest(metric, { max }, { metrics: imperialUnits }));
    const resaved = createThreshold(
      buildRequest(metric, createDraft(saved, metricUnits), { saved }),
    );
    expect(createDraft(resaved, imperialUnits).max).toBe(max);
  });
  assert(readsBack, { seed: 1 });
});
