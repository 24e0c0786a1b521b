import fc from 'fast-check';
import { createMetricFormatter } from '../../src/format/metrics';
import { metricCatalog } from '../support/api/metricCatalog';

const metric = createMetricFormatter(metricCatalog, 'metric');
const imperial = createMetricFormatter(metricCatalog, 'imperial');

test('formats a metric reading at display precision', () => {
  expect(metric.formatReading('temperature', 21)).toBe('21.0 °C');
});

test('converts a reading to imperial units', () => {
  expect(imperial.formatReading('temperature', 25)).toBe('77.0 °F');
});

test('stores 78 °F between 25.5 and 25.6 °C', () => {
  expect(imperial.fromDisplayValue('temperature', 78)).toBeCloseTo(25.5556, 3);
});

test('an imperial value reads back as typed after repeated saves', () => {
  const quantities = fc.constantFrom('temperature', 'pressure', 'flow_rate', 'precipitation');
  fc.assert(
    fc.property(quantities, fc.integer({ min: -9_999, max: 99_999 }), (quantity, hundredths) => {
      const typedText = String(hundredths / 100);
      let text = typedText;
      for (let saveCount = 0; saveCount < 3; saveCount++) {
        text = imperial.formatInput(quantity, imperial.fromDisplayValue(quantity, Number(text)));
      }
      expect(text).toBe(typedText);
    }),
    { seed: 1 },
  );
});
