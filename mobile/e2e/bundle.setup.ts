import { expect, test } from '@playwright/test';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

test('the dev entry bundles and starts', async ({ page }) => {
  test.setTimeout(COLD_BUNDLE_TIMEOUT_MS);
  await page.goto('/');
  await expect(page.getByText('Every step goes somewhere')).toBeVisible();
});
