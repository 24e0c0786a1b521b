import { resolveDates } from '../../../../src/ui/screens/history/datePresets';

test.each([
  ['today', '2026-03-10', '2026-03-10'],
  ['yesterday', '2026-03-09', '2026-03-09'],
  ['last7Days', '2026-03-04', '2026-03-10'],
  ['last30Days', '2026-02-09', '2026-03-10'],
  ['lastMonth', '2026-02-01', '2026-02-28'],
  ['lastYear', '2025-03-10', '2026-03-10'],
])('on 10 March, %s is %s to %s', (preset, from, to) => {
  expect(resolveDates(preset, '2026-03-10')).toEqual({ from, to });
});
