import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { getDeviceToken } from './deviceToken';

/** A synchronized item and a local one with the same service are different keychain items. */
const mockItems = new Map<string, string>();

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: jest.fn(async ({ service, cloudSync }) => {
    const password = mockItems.get(`${service}:${cloudSync}`);
    return password ? { password } : false;
  }),
  setGenericPassword: jest.fn(async (_username, password, { service, cloudSync }) => {
    mockItems.set(`${service}:${cloudSync}`, password);
  }),
}));

beforeEach(() => {
  mockItems.clear();
  jest.clearAllMocks();
});

test('the token is 64 hexadecimal digits', async () => {
  expect(await getDeviceToken()).toMatch(/^[0-9a-f]{64}$/);
});

test('concurrent and later calls get the same token', async () => {
  const tokens = await Promise.all([getDeviceToken(), getDeviceToken()]);

  expect(new Set([...tokens, await getDeviceToken()]).size).toBe(1);
});

test('the token syncs through iCloud and is readable while the phone is locked', async () => {
  await getDeviceToken();

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    cloudSync: true,
    accessible: 'AccessibleAfterFirstUnlock',
  });
});

test('an unreadable keychain does not replace the token', async () => {
  const token = await getDeviceToken();

  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Interaction is not allowed'));
  await expect(getDeviceToken()).rejects.toThrow();

  expect(await getDeviceToken()).toBe(token);
});
