import { randomUUID } from 'node:crypto';

import { expect, test, type Browser, type Page } from '@playwright/test';

import { DESKTOP_VIEWPORT, passOnboarding, pressButton, startJourney } from './app';
import { API_PORT } from './ports';

/** Opens a device with its own storage, device token and health store. */
async function openVoyagerDevice(browser: Browser) {
  const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
  await passOnboarding(page);
  await pressButton(page, 'Grant Voyager');
  return page;
}

async function finishJourney(page: Page, title: string, tenKilometreCount: number) {
  await startJourney(page, title);
  for (let index = 0; index < tenKilometreCount; index++) {
    await pressButton(page, 'Walk 10 km');
  }
  await pressButton(page, 'Start another');
}

async function linkDevice(page: Page, email: string) {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Sync across devices' }).click();
  await pressButton(page, 'Link another device');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeVisible();
  const reply = await page.request.get(`http://127.0.0.1:${API_PORT}/dev/code`, {
    params: { email },
  });
  await codeField.fill((await reply.json()).code);
  await pressButton(page, 'Link this device');
  await expect(page.getByText('Up to date')).toBeVisible();
  await pressButton(page, 'Back');
}

test('check 9: progress made on device A appears on device B', async ({ browser }) => {
  const email = `${randomUUID()}@example.com`;
  const deviceA = await openVoyagerDevice(browser);
  const deviceB = await openVoyagerDevice(browser);
  await startJourney(deviceA, 'Camino de Santiago');
  await linkDevice(deviceA, email);
  await linkDevice(deviceB, email);

  await pressButton(deviceA, 'Walk 10 km');

  await expect(deviceB.getByText('10.0 of 22.2 km')).toBeVisible();
});

test('check 9: the coins of two devices merge', async ({ browser }) => {
  const email = `${randomUUID()}@example.com`;
  const deviceA = await openVoyagerDevice(browser);
  const deviceB = await openVoyagerDevice(browser);
  await finishJourney(deviceA, 'The Last Lantern', 2);
  await finishJourney(deviceB, 'The Tide of Moons', 3);

  await linkDevice(deviceA, email);
  await linkDevice(deviceB, email);

  for (const device of [deviceA, deviceB]) {
    await device.getByRole('tab', { name: 'Collection' }).click();
    await expect(device.getByRole('button', { name: /Quest coin, Earned on/ })).toHaveCount(2);
  }
});
