import { FakeSyncAccount } from './fakeSyncAccount';
import {
  codeRequestSchema,
  deleteQuerySchema,
  parseRequest,
  pullQuerySchema,
  pushRequestSchema,
  Refusal,
  sessionRequestSchema,
} from './fakeSyncRequests';

const MAXIMUM_CODE_ATTEMPTS = 5;
const ENTITLED_UNTIL = Date.UTC(2100, 0);

export type SyncRequest = {
  /** Such as `PUT /sync`. */
  route: string;
  params: unknown;
  body: unknown;
  sessionToken: string | null;
};

/** The fake sync server's routes. A handler returns its JSON reply, or undefined for a 204. */
export function createFakeSyncRoutes() {
  const accountsByDevice = new Map<string, FakeSyncAccount>();
  const devicesBySession = new Map<string, string>();
  const codesByEmail = new Map<string, { code: string; attemptCount: number }>();
  const deletedEpochs = new Set<string>();
  let serialNumber = 0;

  const createEpoch = (): string => `epoch-${++serialNumber}`;
  const getAccounts = (): FakeSyncAccount[] => [...new Set(accountsByDevice.values())];

  function getDevice({ sessionToken }: Pick<SyncRequest, 'sessionToken'>): string {
    const deviceToken = devicesBySession.get(sessionToken ?? '');
    if (!deviceToken) {
      throw new Refusal(401, 'unauthorized');
    }
    return deviceToken;
  }

  function getAccount(request: Pick<SyncRequest, 'sessionToken'>, epoch = ''): FakeSyncAccount {
    const account = accountsByDevice.get(getDevice(request));
    if (deletedEpochs.has(epoch)) {
      throw new Refusal(410, 'account_deleted');
    }
    if (!account) {
      throw new Refusal(401, 'unauthorized');
    }
    return account;
  }

  function checkEpoch(account: FakeSyncAccount, epoch: string, generation: number, since = 0) {
    const position = account.getPosition();
    if (epoch !== position.epoch || generation > position.generation || since > position.revision) {
      throw new Refusal(409, 'epoch_changed', { position });
    }
  }

  function getSubscribedAccount(
    request: SyncRequest,
    { epoch, generation = 0, since }: { epoch?: string; generation?: number; since?: number },
  ): FakeSyncAccount {
    const account = getAccount(request, epoch);
    if (!account.isEntitled) {
      throw new Refusal(403, 'subscription_required');
    }
    if (epoch !== undefined) {
      checkEpoch(account, epoch, generation, since);
      if (generation < account.getPosition().generation) {
        throw new Refusal(409, 'generation_changed', { position: account.getPosition() });
      }
    }
    return account;
  }

  function consumeCode(email: string, code: string): void {
    const mailed = codesByEmail.get(email);
    if (!mailed || ++mailed.attemptCount > MAXIMUM_CODE_ATTEMPTS || mailed.code !== code) {
      throw new Refusal(400, 'invalid_code');
    }
    codesByEmail.delete(email);
  }

  function linkDevice(deviceToken: string, current: FakeSyncAccount, email: string): void {
    const owner = getAccounts().find((account) => account.email === email) ?? current;
    owner.email = email;
    accountsByDevice.set(deviceToken, owner);
    if (!getAccounts().includes(current) && current.email === null) {
      owner.mergeRecords(current.getRecords());
      owner.isEntitled ||= current.isEntitled;
    }
    if (owner !== current) {
      current.closeListeners();
    }
  }

  const handlers: Record<string, (request: SyncRequest) => object | void> = {
    'POST /auth/code'({ body }) {
      const { email } = parseRequest(codeRequestSchema, body);
      codesByEmail.set(email, { code: String(420_000 + ++serialNumber), attemptCount: 0 });
    },

    'POST /auth/session'({ body }) {
      const { deviceToken, mailedCode } = parseRequest(sessionRequestSchema, body);
      if (mailedCode) {
        consumeCode(mailedCode.email, mailedCode.code);
      }
      const account = accountsByDevice.get(deviceToken) ?? new FakeSyncAccount(createEpoch());
      accountsByDevice.set(deviceToken, account);
      if (mailedCode) {
        linkDevice(deviceToken, account, mailedCode.email);
      }
      const sessionToken = `session-${++serialNumber}`;
      devicesBySession.set(sessionToken, deviceToken);
      return { sessionToken, expiresAt: ENTITLED_UNTIL };
    },

    'POST /purchase'(request) {
      const account = getAccount(request);
      const { purchaseToken } = request.body as { purchaseToken?: string };
      if (purchaseToken === 'dev-outage') {
        throw new Refusal(503, 'store_unavailable');
      }
      if (purchaseToken !== 'dev-voyager') {
        throw new Refusal(403, 'purchase_refused');
      }
      account.isEntitled = true;
      return { entitledUntil: ENTITLED_UNTIL };
    },

    'GET /account'(request) {
      const account = getAccount(request);
      return { email: account.email, position: account.getPosition() };
    },

    'DELETE /account'(request) {
      const account = accountsByDevice.get(getDevice(request));
      for (const [deviceToken, candidate] of accountsByDevice) {
        if (candidate === account) {
          accountsByDevice.delete(deviceToken);
          deletedEpochs.add(account.epoch);
        }
      }
      account?.closeListeners();
    },

    'GET /sync'(request) {
      const query = parseRequest(pullQuerySchema, request.params);
      return getSubscribedAccount(request, query).getPage(query.since);
    },

    'PUT /sync'(request) {
      const push = parseRequest(pushRequestSchema, request.body);
      const account = getSubscribedAccount(request, push);
      account.mergeRecords(push);
      return account.getPosition();
    },

    'DELETE /sync'(request) {
      const { epoch, generation } = parseRequest(deleteQuerySchema, request.params);
      const account = getAccount(request, epoch);
      checkEpoch(account, epoch, generation);
      if (generation === account.getPosition().generation) {
        account.deleteRecords();
      }
      return account.getPosition();
    },
  };

  return {
    handlers,
    getAccount,
    getAccounts,
    getMailedCode: (email: string): string | undefined => codesByEmail.get(email)?.code,
    expireSessions: (): void => devicesBySession.clear(),
    /** Gives every account a new epoch and no records, like restoring an early database backup. */
    restoreDatabase(): void {
      for (const account of getAccounts()) {
        account.epoch = createEpoch();
        account.deleteRecords();
      }
    },
  };
}
