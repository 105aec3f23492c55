import { getRunRoute } from '@/content/catalog';

import { createTestServices } from '../createTestServices';
import { launchHeadless, resetHomeScreen } from '../platform/homeScreen';
import { disposeDevices } from '../testDevice';

const LANTERN_LENGTH_M = getRunRoute({
  journeyId: 'last-lantern',
  mode: 'normal',
  extended: false,
}).totalM;
const FAMILIES = ['small', 'medium', 'large'] as const;

beforeEach(resetHomeScreen);
afterEach(disposeDevices);

async function launchWithWidgets(services = createTestServices()) {
  const phone = await launchHeadless(services);
  const runId = phone.startRun('last-lantern');
  for (const family of FAMILIES) {
    await phone.addWidget(family);
  }
  await phone.refreshProgress();
  return { phone, runId };
}

test.each(FAMILIES)(
  'check 11: the %s widget shows the new percentage after a refresh',
  async (family) => {
    const { phone, runId } = await launchWithWidgets();
    phone.actions.setWidgetRun(runId);
    expect((await phone.readWidget(family)).texts).toContain('0%');

    phone.services.walk(LANTERN_LENGTH_M / 4);
    await phone.triggerSystemRefresh();

    expect((await phone.readWidget(family)).texts).toContain('25%');
  },
);

test('check 12: the widget shows Catalan as soon as the language is set', async () => {
  const { phone } = await launchWithWidgets();

  phone.actions.updateSettings({ language: 'ca' });

  expect((await phone.readWidget('medium')).texts).toEqual([
    'L’últim fanal',
    expect.stringMatching(/^0\s%$/),
    'Etapa 1 · La Tetera · Falten 2,0\u00a0km',
    'Després: L’escala de l’Odila · 0,5\u00a0km',
  ]);
});

test('a tap opens the map of the run that is set as the widget journey', async () => {
  const services = createTestServices();
  services.billing.grantSubscription();
  const { phone, runId } = await launchWithWidgets(services);
  services.clock.advance(1000);
  phone.startRun('camino-sarria');

  phone.actions.setWidgetRun(runId);

  expect((await phone.readWidget('small')).links).toEqual([`senda://runs/${runId}`]);
});

test.each(FAMILIES)('the %s widget asks for step access once it is revoked', async (family) => {
  const { phone } = await launchWithWidgets();

  phone.services.health.setPermissionStatus('denied');
  await phone.triggerSystemRefresh();

  expect((await phone.readWidget(family)).texts).toContain('Allow step access to keep walking');
});

test('the widget says when it was updated if a later day cannot be read', async () => {
  const { phone } = await launchWithWidgets();

  phone.services.clock.setNow('2026-06-16T08:00');
  phone.services.health.failReads();
  await phone.triggerSystemRefresh();

  expect((await phone.readWidget('small')).texts).toContain('Updated 15 Jun');
});

test('a finished run stays on the widget until its sheet is dismissed', async () => {
  const { phone } = await launchWithWidgets();
  phone.services.walk(LANTERN_LENGTH_M);
  await phone.triggerSystemRefresh();
  expect((await phone.readWidget('small')).texts).toContain('Journey complete');

  phone.getState().celebrations.forEach(({ id }) => phone.actions.dismissCelebration(id));

  expect((await phone.readWidget('small')).texts).toContain('No journey yet');
});

test('a system refresh that passes two stages shows one notice', async () => {
  const { phone } = await launchWithWidgets();
  await phone.actions.setStageNoticeEnabled(true);

  phone.services.walk(4000);
  await phone.triggerSystemRefresh();

  expect(phone.services.notifications.notices).toMatchObject([{ title: 'Stages 1 to 2 complete' }]);
});
