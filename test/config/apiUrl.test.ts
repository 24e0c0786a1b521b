import { parseApiUrl } from '../../src/config/apiUrl';

test('strips a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([undefined, 'http://api.example.com'])('rejects %s', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
