import { expect, test } from '@playwright/test';

import { openScenario } from './app';

test.use({ hasTouch: true });

test('swiping a card reveals Pause', async ({ page, context }) => {
  await openScenario(page, 'today');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Input.synthesizeScrollGesture', {
    gestureSourceType: 'touch',
    x: 340,
    y: 300,
    xDistance: -200,
  });

  await page.getByText('Pause', { exact: true }).tap();

  await expect(page.getByRole('button', { name: /^Resume/ })).toBeVisible();
});
