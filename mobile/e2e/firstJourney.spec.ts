import { expect, test } from '@playwright/test';

import { collectErrors, DESKTOP_VIEWPORT, passOnboarding, pressButton, startJourney } from './app';

test.use({ viewport: DESKTOP_VIEWPORT });

test('a new user walks from first launch to the finish with no console error', async ({ page }) => {
  const errors = collectErrors(page);
  await passOnboarding(page);
  await startJourney(page, 'The Last Lantern');

  await pressButton(page, 'Walk 2.4 km');
  await expect(page.getByRole('dialog', { name: 'Teapot Gate' })).toBeVisible();
  await pressButton(page, 'Keep walking');
  await expect(page.getByRole('img', { name: /^Stage 2 of 6, 20 percent/ })).toBeVisible();

  await pressButton(page, 'Walk 10 km');
  await expect(page.getByText('Journey complete', { exact: true })).toBeVisible();
  await pressButton(page, 'View in Collection');
  await expect(
    page.getByRole('button', { name: /^Lamplighter, Quest coin, Earned/ }),
  ).toBeVisible();
  expect(errors).toEqual([]);
});

test('a reload keeps the progress and the state of the fakes', async ({ page }) => {
  await passOnboarding(page);
  await startJourney(page, 'The Last Lantern');
  await pressButton(page, 'Walk 500 m');
  await expect(page.getByText('1.5 km to go')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Walk 500 m');

  await expect(page.getByText('1.0 km to go')).toBeVisible();
});
