import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScenario, SCENARIO_NAMES } from './app';

/** These ask a web page for landmarks and an h1, which a phone screen does not have. */
const PAGE_STRUCTURE_RULES = ['region', 'landmark-one-main', 'page-has-heading-one'];

// An entrance animation would be measured mid-fade, at a lower contrast.
test.use({ reducedMotion: 'reduce' });

for (const name of SCENARIO_NAMES) {
  test(`axe finds nothing in ${name}, light or dark`, async ({ page }) => {
    await openScenario(page, name);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .disableRules(PAGE_STRUCTURE_RULES)
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    }
  });
}
