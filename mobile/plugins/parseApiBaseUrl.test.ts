import { parseApiBaseUrl } from './parseApiBaseUrl';

test.each([undefined, '', 'sync.example.com', 'http://sync.example.com', 'https://a b'])(
  'a release build rejects %p',
  (value) => {
    expect(() => parseApiBaseUrl(value, true)).toThrow('SENDA_API_BASE_URL must be');
  },
);

test('other builds need no value', () => {
  expect(parseApiBaseUrl(undefined, false)).toBe('');
});

test('surrounding spaces and a trailing slash are removed', () => {
  expect(parseApiBaseUrl(' https://sync.example.com/ ', true)).toBe('https://sync.example.com');
});
