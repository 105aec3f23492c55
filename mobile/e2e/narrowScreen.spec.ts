import { expect, test } from '@playwright/test';

import { openScenario, SCENARIO_NAMES } from './app';

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

/** Runs in the page. Returns each word that is split over two lines or cut off at the side. */
function findClippedWords() {
  const clippedWords: string[] = [];
  const textNodes = document.createTreeWalker(
    document.getElementById('root')!,
    NodeFilter.SHOW_TEXT,
  );
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode;
    const element = node.parentElement!;
    if (element.closest('[aria-hidden=true]')) {
      continue;
    }
    const right = Math.min(element.closest('div')!.getBoundingClientRect().right, innerWidth);
    for (const { 0: word, index } of node.textContent!.matchAll(/[^\s\-–/]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = Array.from(range.getClientRects());
      if (lines.length > 1 || lines.some((line) => line.left < 0 || line.right > right + 1)) {
        clippedWords.push(word);
      }
    }
  }
  return clippedWords;
}

// The gallery draws widgets at their real width, which is more than 320.
for (const name of SCENARIO_NAMES.filter((name) => name !== 'widget-gallery')) {
  test(`no Catalan text is clipped at 320 wide in ${name}`, async ({ page }) => {
    await openScenario(page, name, 'ca');
    expect(await page.evaluate(findClippedWords)).toEqual([]);
  });
}
