import { matchesSearch } from '../../src/format/search';

test('ignores letter case, accents and word order', () => {
  expect(matchesSearch('Gewächshaus Süd', ' sud GEWACHS')).toBe(true);
});

test('requires every word', () => {
  expect(matchesSearch('North Pump', 'south pump')).toBe(false);
});
