import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { components } from '@/sync/apiTypes';
import type { RevisionListener, SyncServices } from '@/sync/syncServices';

import { Refusal } from './fakeSyncRequests';
import { createFakeSyncRoutes, type SyncRequest } from './fakeSyncRoutes';

export const DEFAULT_DEVICE_TOKEN = 'a'.repeat(64);

export type Reply = { status: number; body?: unknown; headers?: Record<string, string> };

/** Sits between a client and the routes. `forward` handles the request; throwing drops the reply. */
export type Interceptor = (request: SyncRequest, forward: () => Reply) => Reply | Promise<Reply>;

export function createErrorReply(
  status: number,
  code: components['schemas']['ErrorCode'],
  details: Refusal['details'] = {},
): Reply {
  const { field = null, position = null } = details;
  return { status, body: { code, message: code, field, position } };
}

function toRequest(config: InternalAxiosRequestConfig): SyncRequest {
  const authorization = config.headers.get('Authorization');
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params,
    body: config.data === undefined ? undefined : JSON.parse(config.data),
    sessionToken: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
}

/** An in-memory sync server. The contract suite holds it to the real one. */
export function createFakeSyncServer() {
  const { handlers, getAccount, ...controls } = createFakeSyncRoutes();
  const requests: SyncRequest[] = [];
  let interceptor: Interceptor | null = null;
  let isReachable = true;

  function handleRequest(request: SyncRequest): Reply {
    try {
      const body = handlers[request.route](request);
      return { status: body ? 200 : 204, body };
    } catch (error) {
      if (error instanceof Refusal) {
        return createErrorReply(error.status, error.code, error.details);
      }
      throw error;
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = toRequest(config);
    requests.push(request);
    if (!isReachable) {
      throw new Error('Network Error');
    }
    const forward = (): Reply => handleRequest(request);
    const { status, body, headers = {} } = await (interceptor?.(request, forward) ?? forward());
    return { status, statusText: '', headers, config, data: JSON.stringify(body) ?? '' };
  };

  const listenToRevisions: RevisionListener = (subscription) => {
    let isOpen = true;
    let account: ReturnType<typeof getAccount> | undefined;
    void Promise.resolve().then(() => {
      if (isOpen) {
        try {
          account = getAccount(subscription);
        } catch {
          return subscription.onClose();
        }
        account.listeners.add(subscription);
        subscription.onPosition(account.getPosition());
      }
    });
    return () => {
      isOpen = false;
      account?.listeners.delete(subscription);
    };
  };

  return {
    ...controls,
    requests,
    /** Devices with the same `deviceToken` share an account, as with the iCloud Keychain. */
    createSyncServices: (deviceToken = DEFAULT_DEVICE_TOKEN): SyncServices => ({
      apiBaseUrl: 'https://sync.senda.test',
      httpAdapter,
      getDeviceToken: async () => deviceToken,
      listenToRevisions,
    }),
    setReachable(value: boolean): void {
      isReachable = value;
    },
    setInterceptor(value: Interceptor | null): void {
      interceptor = value;
    },
    /** Answers every request to `route` with this error, until `setInterceptor(null)`. */
    refuseRoute(route: string, status: number, code: components['schemas']['ErrorCode']): void {
      interceptor = (request, forward) =>
        request.route === route ? createErrorReply(status, code) : forward();
    },
  };
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;
