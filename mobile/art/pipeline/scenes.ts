import path from 'node:path';

import type { JourneyMap, Rect } from '@/domain/journey';
import { SCENE_WIDTH } from '@/domain/sceneLayout';

import { createCanvas, flattenCanvas, type Markup, type Route, type Scene } from '../kit';
import { buildMap } from './buildMap';
import { CONTENT_DIRECTORY, loadModule, SCENES_DIRECTORY, writeSourceFile } from './files';

export const HERO_FRAME: Rect = { x: 0, y: 0, width: SCENE_WIDTH, height: 320 };
export const COVER_FRAME: Rect = { x: 55, y: 20, width: 280, height: 280 };

const COVER_HORIZON_Y = 190;
const COVER_MAP: JourneyMap = {
  sceneHeight: HERO_FRAME.height,
  pathSvg: 'M135 340C140 296 238 302 236 270C235 250 198 254 195 232',
  milestones: [],
};

export type PaintedScene = { map: JourneyMap; mapMarkup: Markup; coverMarkup: Markup };

/** Generates the journey's `map.ts` from its route, so that the app and the art share one road. */
async function writeMap(journeyId: string): Promise<JourneyMap> {
  const map = buildMap(
    loadModule<{ default: Route }>(SCENES_DIRECTORY, journeyId, 'route.ts').default,
  );
  await writeSourceFile(
    path.join(CONTENT_DIRECTORY, journeyId, 'map.ts'),
    `// Generated from art/scenes/${journeyId}/route.ts by \`npm run render-art\`.
    import type { JourneyMap } from '@/domain/journey';

    export const map: JourneyMap = ${JSON.stringify(map)};`,
  );
  return map;
}

/** Regenerates the journey's `map.ts`, then paints its map and its cover. */
export async function buildScene(journeyId: string): Promise<PaintedScene> {
  const map = await writeMap(journeyId);
  const scene = loadModule<{ default: Scene }>(SCENES_DIRECTORY, journeyId, 'scene.ts').default;
  const mapCanvas = createCanvas(journeyId, map, scene.atmosphere);
  scene.paintMap(mapCanvas);
  const coverCanvas = createCanvas(`${journeyId}-cover`, COVER_MAP, {
    ...scene.atmosphere,
    horizonY: COVER_HORIZON_Y,
    ...scene.coverAtmosphere,
  });
  scene.paintCover(coverCanvas);
  return { map, mapMarkup: flattenCanvas(mapCanvas), coverMarkup: flattenCanvas(coverCanvas) };
}
