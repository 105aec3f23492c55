import { getRandomValues } from 'expo-crypto';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { APP_ID } from '@/constants/appIdentity';
import { createSerialTask } from '@/stores/serialTask';

const TOKEN_BYTE_COUNT = 32;
/** `cloudSync` shares the token between the iPhones of one iCloud account. Android ignores it. */
const KEYCHAIN_ITEM = { service: `${APP_ID}.deviceToken`, cloudSync: true };

/** Rejects when the keychain cannot be read, so that an existing token is never replaced. */
async function readOrCreateToken(): Promise<string> {
  const credentials = await getGenericPassword(KEYCHAIN_ITEM);
  if (credentials) {
    return credentials.password;
  }
  const token = Array.from(getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  // A background sync runs while the phone is locked.
  await setGenericPassword('device', token, {
    ...KEYCHAIN_ITEM,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
  });
  return token;
}

/** Reads the keychain on every call, since iCloud can deliver another device's token later. */
export const getDeviceToken = createSerialTask(readOrCreateToken);
