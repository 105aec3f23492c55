/**
 * Renders the app's bundled images. Usage: `npm run render-art [-- NAME ...]`, where each NAME is
 * a journey id, `icon`, `illustrations`, `coins` or `stamps`. Without a NAME it renders them all.
 */
import { renderCoins } from './coins/renderCoins';
import { renderIcons } from './icon/renderIcons';
import { renderIllustrations } from './illustrations/renderIllustrations';
import { listDirectories, SCENES_DIRECTORY } from './pipeline/files';
import { renderJourney, writeJourneyImageIndex } from './pipeline/renderJourneys';
import { renderStamps } from './stamps/renderStamps';

const IMAGE_SET_RENDERERS = new Map([
  ['icon', renderIcons],
  ['illustrations', renderIllustrations],
  ['coins', renderCoins],
  ['stamps', renderStamps],
]);

async function renderArt(requestedNames: string[]): Promise<void> {
  const allNames = [...listDirectories(SCENES_DIRECTORY), ...IMAGE_SET_RENDERERS.keys()];
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    const renderImageSet = IMAGE_SET_RENDERERS.get(name);
    const byteCount = await (renderImageSet ? renderImageSet() : renderJourney(name));
    console.log(`${name}: ${Math.round(byteCount / 1000)} KB`);
  }
  await writeJourneyImageIndex();
}

void renderArt(process.argv.slice(2));
