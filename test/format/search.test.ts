import { matchesSearch } from '../../src/format/search';

test('ignores letter case, accents and word order', () => {
  expect(matchesSearch('Gewächshaus Süd', ' sud GEWACHS')).toBe(true);
});

test('requires every word', () => {
  expect(matchesSearch('North Pump', 'south pump')).toBe(false);
});

test.each([
  ['Valve 7-4', true],
  ['Valve 7-42', true],
  ['Valve 17-4', false],
])('matches a number only from its first digit: "7-4" in %s is %s', (text, isMatch) => {
  expect(matchesSearch(text, '7-4')).toBe(isMatch);
});
