import { expect, test } from '@playwright/test';

import { openScenario } from './app';

test.use({ hasTouch: true });

test('swiping a card reveals Pause', async ({ page, context }) => {
  await openScenario(page, 'today');
  const devTools = await context.newCDPSession(page);
  const sendTouch = (type, xValues) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xValues.map((x) => ({ x, y: 300 })),
    });
  await sendTouch('touchStart', [340]);
  for (let x = 330; x >= 140; x -= 10) {
    await sendTouch('touchMove', [x]);
  }
  await sendTouch('touchEnd', []);

  await page.getByText('Pause', { exact: true }).tap();

  await expect(page.getByRole('button', { name: /^Resume/ })).toBeVisible();
});
