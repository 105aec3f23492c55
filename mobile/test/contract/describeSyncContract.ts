import { randomBytes } from 'node:crypto';

import { findUnlinkedEpochs } from '@/sync/restoredAccounts';
import { createSyncApi } from '@/sync/syncApi';
import type { SyncPosition, SyncServices } from '@/sync/syncServices';

import { createTestCoin, createTestRun } from '../createRecords';
import { launchSyncedDevice } from '../syncedDevices';
import { disposeDevices } from '../testDevice';

export type ContractServer = {
  createSyncServices(deviceToken: string): SyncServices;
  getMailedCode(email: string): Promise<string | undefined> | string | undefined;
};

const createProof = (purchaseToken: string) => ({ store: 'playStore', purchaseToken }) as const;
const createDeviceToken = () => randomBytes(32).toString('hex');
const createEmail = () => `${randomBytes(8).toString('hex')}@example.com`;

/** The behaviour that the app relies on, checked through its own API client. */
export function describeSyncContract(server: ContractServer): void {
  function createDevice(deviceToken = createDeviceToken()) {
    const services = server.createSyncServices(deviceToken);
    return { ...createSyncApi(services), services, deviceToken };
  }

  async function createSubscriber() {
    const device = createDevice();
    await device.submitPurchase(createProof('dev-voyager'));
    const { position } = await device.getAccount();
    const { epoch, generation } = position;
    const push = (records) =>
      device.pushRecords({ epoch, generation, runs: [], coins: [], settings: null, ...records });
    return { ...device, position, push };
  }

  async function linkDevice(device, email) {
    await device.requestCode({ email, language: 'ca' });
    await device.signIn({ email, code: await server.getMailedCode(email) });
  }

  afterEach(disposeDevices);

  describe('subscriptions', () => {
    test('a pull without one is refused', async () => {
      await expect(createDevice().pullRecords(null)).rejects.toMatchObject({
        status: 403,
        code: 'subscription_required',
      });
    });

    test.each([
      ['dev-expired', 403, 'purchase_refused'],
      ['dev-outage', 503, 'store_unavailable'],
    ])('the proof %s gets %i %s', async (purchaseToken, status, code) => {
      const submission = createDevice().submitPurchase(createProof(purchaseToken));

      await expect(submission).rejects.toMatchObject({ status, code });
    });
  });

  describe('records', () => {
    test('come back unchanged on a device with the same token', async () => {
      const { push, deviceToken } = await createSubscriber();
      const records = {
        runs: [createTestRun(1, { progressM: 0.1 + 0.2 })],
        coins: [createTestCoin('quest-base')],
        settings: { units: 'mi', language: null, appearance: 'dark', updatedAt: 5 },
      };
      await push(records);

      expect(await createDevice(deviceToken).pullRecords(null)).toMatchObject(records);
    });

    test('are hidden from another account', async () => {
      await (await createSubscriber()).push({ runs: [createTestRun(1)] });

      expect((await (await createSubscriber()).pullRecords(null)).runs).toEqual([]);
    });

    test('are merged with the stored ones', async () => {
      const { push, pullRecords } = await createSubscriber();
      await push({ runs: [createTestRun(1, { state: 'abandoned' })] });
      await push({ runs: [createTestRun(1, { progressM: 50 })] });

      expect((await pullRecords(null)).runs).toMatchObject([{ state: 'abandoned', progressM: 50 }]);
    });

    test('pushed again leave the revision alone', async () => {
      const { push } = await createSubscriber();
      const records = { runs: [createTestRun(1)] };

      expect(await push(records)).toEqual(await push(records));
    });

    test('are pulled in pages of 200, each after the previous revision', async () => {
      const { push, pullRecords } = await createSubscriber();
      await push({ runs: Array.from({ length: 200 }, (_, index) => createTestRun(index)) });
      await push({ runs: [createTestRun(200)] });
      const firstPage = await pullRecords(null);

      expect([firstPage.runs.length, firstPage.hasMore]).toEqual([200, true]);
      expect(await pullRecords(firstPage)).toMatchObject({
        runs: [createTestRun(200)],
        hasMore: false,
      });
    });

    test.each([
      ['a health field', [{ ...createTestRun(1), steps: 5 }]],
      ['a negative distance', [createTestRun(1, { progressM: -1 })]],
      ['a fractional instant', [createTestRun(1, { lastCreditedAt: 0.5 })]],
      ['201 records', Array.from({ length: 201 }, (_, index) => createTestRun(index))],
    ])('with %s are refused', async (_, runs) => {
      const { push } = await createSubscriber();

      await expect(push({ runs })).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
    });

    test('are announced to a listener', async () => {
      const { push, position, services, getSessionToken } = await createSubscriber();
      let onPosition;
      const waitForPosition = () => new Promise<SyncPosition>((resolve) => (onPosition = resolve));
      const disconnect = services.listenToRevisions({
        apiBaseUrl: services.apiBaseUrl,
        sessionToken: getSessionToken(),
        onPosition: (announced) => onPosition(announced),
        onClose: () => onPosition(null),
      });
      expect(await waitForPosition()).toEqual(position);

      const [announced, pushed] = await Promise.all([
        waitForPosition(),
        push({ runs: [createTestRun(1)] }),
      ]);
      disconnect();
      expect(announced).toEqual(pushed);
    });
  });

  describe('deleting records', () => {
    test('refuses later pulls and pushes from the old generation', async () => {
      const { push, pullRecords, deleteRecords, position } = await createSubscriber();
      const refusal = { code: 'generation_changed', position: await deleteRecords(position) };

      await expect(pullRecords(position)).rejects.toMatchObject(refusal);
      await expect(push({ runs: [createTestRun(1)] })).rejects.toMatchObject(refusal);
    });

    test('leaves an empty pull at the account’s revision', async () => {
      const { push, pullRecords, deleteRecords } = await createSubscriber();
      const position = await deleteRecords(await push({ runs: [createTestRun(1)] }));

      expect(await pullRecords(null)).toMatchObject({ ...position, runs: [] });
    });

    test('does nothing when repeated', async () => {
      const { push, pullRecords, deleteRecords, position } = await createSubscriber();
      const { generation } = await deleteRecords(position);
      await push({ generation, runs: [createTestRun(1)] });
      await deleteRecords(position);

      expect((await pullRecords(null)).runs).toHaveLength(1);
    });

    test('needs no subscription', async () => {
      const device = createDevice();
      const { position } = await device.getAccount();

      expect((await device.deleteRecords(position)).generation).toBe(1);
    });
  });

  describe('accounts', () => {
    test('a linked device meets the epoch of the account that it joined', async () => {
      const [first, second] = [await createSubscriber(), await createSubscriber()];
      const email = createEmail();
      await linkDevice(first, email);
      await linkDevice(second, email);

      await expect(second.pullRecords(second.position)).rejects.toMatchObject({
        code: 'epoch_changed',
        position: { epoch: first.position.epoch },
      });
    });

    test('a code works once', async () => {
      const device = createDevice();
      const email = createEmail();
      await device.requestCode({ email, language: 'en' });
      const mailedCode = { email, code: await server.getMailedCode(email) };
      await device.signIn(mailedCode);

      await expect(device.signIn(mailedCode)).rejects.toMatchObject({ code: 'invalid_code' });
    });

    test('an invalid address is refused by its field', async () => {
      const request = createDevice().requestCode({ email: 'walker', language: 'en' });

      await expect(request).rejects.toMatchObject({ code: 'invalid_request', field: 'email' });
    });

    test('a deleted account’s epoch stays deleted after signing in again', async () => {
      const { deleteAccount, deviceToken, position } = await createSubscriber();
      await deleteAccount();

      await expect(createDevice(deviceToken).pullRecords(position)).rejects.toMatchObject({
        status: 410,
        code: 'account_deleted',
      });
    });

    test('a device without a subscription can tell whether another account was deleted', async () => {
      const { deleteAccount, position } = await createSubscriber();
      const device = createDevice();
      expect(await findUnlinkedEpochs(device, [position.epoch])).toEqual([position.epoch]);

      await deleteAccount();
      expect(await findUnlinkedEpochs(device, [position.epoch])).toEqual([]);
    });
  });

  test('two stores exchange progress, coins and a deletion', async () => {
    const options = { syncServer: server, deviceToken: createDeviceToken() };
    const first = await launchSyncedDevice(options);
    const second = await launchSyncedDevice(options);
    first.startRun('last-lantern');
    first.services.walk(12_345.678);
    await first.actions.syncNow();
    await second.actions.syncNow();
    const { runs, earnedCoins } = first.getState();
    expect(earnedCoins).not.toEqual([]);
    expect(second.getState()).toMatchObject({ runs, earnedCoins });

    await second.actions.deleteAllProgress();
    await second.actions.syncNow();
    await first.actions.syncNow();
    expect(first.getState()).toMatchObject({ runs: [], earnedCoins: [], syncStatus: 'upToDate' });
  });
}
