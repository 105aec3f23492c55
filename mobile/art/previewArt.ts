/**
 * Writes PNG previews to `art-previews/`. Usage: `npx tsx art/previewArt.ts [JOURNEY_ID ...]`.
 * Without an id, writes contact sheets of all rendered journeys.
 */
import { previewJourney, writeContactSheets } from './pipeline/previews';

async function previewArt(journeyIds: string[]): Promise<void> {
  if (journeyIds.length === 0) {
    console.log((await writeContactSheets()).join('\n'));
  }
  for (const journeyId of journeyIds) {
    console.log((await previewJourney(journeyId)).join('\n'));
  }
}

void previewArt(process.argv.slice(2));
