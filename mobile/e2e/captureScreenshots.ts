import path from 'node:path';

import { test } from '@playwright/test';

import { openScenario, SCENARIO_NAMES } from './app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Longer than the avatar's walk, the longest animation. */
const ANIMATION_DURATION_MS = 3200;

const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const isSmallPhone = width < 360;

test.use({ viewport: { width, height: isSmallPhone ? 568 : 844 }, deviceScaleFactor: 2 });

for (const name of SCENARIO_NAMES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${name} in ${colorScheme}`, async ({ page, context }) => {
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: isSmallPhone ? { top: 20 } : { top: 47, bottom: 34 },
      });
      await page.emulateMedia({ colorScheme });
      await openScenario(page, name, language);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const fileName = `${name}-${colorScheme}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${language}-${width}`, fileName),
      });
    });
  }
}
