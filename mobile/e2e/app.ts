import { expect, type Page } from '@playwright/test';

import { SCENARIOS } from '@/dev/scenarios';

/** Wide enough for the dev panel to stand beside the app. */
export const DESKTOP_VIEWPORT = { width: 1000, height: 900 };

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Opens a scenario without the panel, and waits for its steps. */
export async function openScenario(page: Page, name: string, language = 'en') {
  await page.goto(`/?scenario=${name}&language=${language}&panel=hidden`);
  await expect(page.locator('body')).toHaveAttribute('data-scenario', name);
  await expect(page.getByRole('heading').first()).toBeAttached();
}

/** Presses the app's or the panel's button whose accessible name starts with `name`. */
export function pressButton(page: Page, name: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${name}(,|$)`) })
    .last()
    .click();
}

/** Returns an array that collects the page's console errors and uncaught exceptions. */
export function collectErrors(page: Page) {
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  return errors;
}

export async function passOnboarding(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Connect health');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
}

export async function startJourney(page: Page, title: string) {
  await pressButton(page, title);
  await pressButton(page, 'Start');
}
