import { create as createAxios, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import {
  earnedCoinSchema,
  positionSchema,
  runSchema,
  settingsSchema,
} from '@/stores/persistence/schemas';

import { createResponseError, hasErrorCode } from './apiError';
import type { components } from './apiTypes';
import type { SyncPosition, SyncServices } from './syncServices';

type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;

const sessionSchema = v.object({ sessionToken: v.string() });
const purchaseSchema = v.object({ entitledUntil: v.number() });
const accountSchema = v.object({ email: v.nullable(v.string()), position: positionSchema });
const pullSchema = v.object({
  ...positionSchema.entries,
  hasMore: v.boolean(),
  runs: v.array(runSchema),
  coins: v.array(earnedCoinSchema),
  settings: v.nullable(settingsSchema),
});

/** Every call rejects with an `ApiError` when the server refuses it. */
export type SyncApi = {
  /** Null until a call has signed in. */
  getSessionToken(): string | null;
  forgetSession(): void;
  signIn(mailedCode?: Schemas['MailedCode']): Promise<void>;
  requestCode(body: Schemas['CodeRequest']): Promise<void>;
  submitPurchase(proof: Schemas['PurchaseProof']): Promise<Schemas['PurchaseResponse']>;
  getAccount(): Promise<Schemas['AccountResponse']>;
  deleteAccount(): Promise<void>;
  /** Fetches one page of the records after `position`, or from the beginning if it is null. */
  pullRecords(position: SyncPosition | null): Promise<Schemas['PullResponse']>;
  pushRecords(body: Schemas['PushRequest']): Promise<SyncPosition>;
  deleteRecords(position: SyncPosition): Promise<SyncPosition>;
};

/** Replies are validated, so that a captive portal's 200 is never taken for an acknowledgement. */
export function createSyncApi(services: SyncServices, onSignIn?: () => void): SyncApi {
  const http = createAxios({
    baseURL: services.apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
    validateStatus: null,
  });
  let sessionToken: string | null = null;

  async function sendRequest(config: AxiosRequestConfig, expectedStatus = 200): Promise<unknown> {
    const response = await http.request(config);
    if (response.status !== expectedStatus) {
      throw createResponseError(response);
    }
    return response.data;
  }

  async function signIn(mailedCode?: Schemas['MailedCode']): Promise<void> {
    const deviceToken = await services.getDeviceToken();
    const data: Schemas['SessionRequest'] = { deviceToken, mailedCode };
    const reply = await sendRequest({ method: 'post', url: '/auth/session', data });
    sessionToken = v.parse(sessionSchema, reply).sessionToken;
    onSignIn?.();
  }

  /** Signs in when there is no session, and once more after a 401. */
  async function sendSignedIn(config: AxiosRequestConfig, expectedStatus = 200): Promise<unknown> {
    const sendWithSession = (): Promise<unknown> =>
      sendRequest(
        { ...config, headers: { Authorization: `Bearer ${sessionToken}` } },
        expectedStatus,
      );

    if (sessionToken === null) {
      await signIn();
    }
    try {
      return await sendWithSession();
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      await signIn();
      return sendWithSession();
    }
  }

  return {
    getSessionToken: () => sessionToken,
    forgetSession() {
      sessionToken = null;
    },
    signIn,
    async requestCode(data) {
      await sendRequest({ method: 'post', url: '/auth/code', data }, 204);
    },
    async submitPurchase(data) {
      return v.parse(
        purchaseSchema,
        await sendSignedIn({ method: 'post', url: '/purchase', data }),
      );
    },
    async getAccount() {
      return v.parse(accountSchema, await sendSignedIn({ method: 'get', url: '/account' }));
    },
    async deleteAccount() {
      await sendSignedIn({ method: 'delete', url: '/account' }, 204);
    },
    async pullRecords(position) {
      const params = position
        ? { since: position.revision, epoch: position.epoch, generation: position.generation }
        : { since: 0 };
      return v.parse(pullSchema, await sendSignedIn({ method: 'get', url: '/sync', params }));
    },
    async pushRecords(data) {
      return v.parse(positionSchema, await sendSignedIn({ method: 'put', url: '/sync', data }));
    },
    async deleteRecords({ epoch, generation }) {
      const params = { epoch, generation };
      return v.parse(
        positionSchema,
        await sendSignedIn({ method: 'delete', url: '/sync', params }),
      );
    },
  };
}
