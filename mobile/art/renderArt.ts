/** Renders the app's bundled images. Usage: `npm run render-art [-- JOURNEY_ID ...]`. */
import { listDirectories, SCENES_DIRECTORY } from './pipeline/files';
import { renderJourney, writeJourneyImageIndex } from './pipeline/renderJourneys';

async function renderArt(requestedIds: string[]): Promise<void> {
  const journeyIds = requestedIds.length > 0 ? requestedIds : listDirectories(SCENES_DIRECTORY);
  for (const journeyId of journeyIds) {
    const byteCount = await renderJourney(journeyId);
    console.log(`${journeyId}: ${Math.round(byteCount / 1000)} KB`);
  }
  await writeJourneyImageIndex();
}

void renderArt(process.argv.slice(2));
