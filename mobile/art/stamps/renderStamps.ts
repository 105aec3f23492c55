import { STAMP_FRAME } from './paper';
import { writeImageSet } from '../pipeline/imageSets';
import { rasterizeMarkup } from '../pipeline/rasterize';
import { drawCamiDeRondaStamp } from './routes/camiDeRonda';
import { drawCaminoFrancesStamp } from './routes/caminoFrances';
import { drawCaminoSarriaStamp } from './routes/caminoSarria';
import { drawIncaTrailStamp } from './routes/incaTrail';
import { drawKumanoKodoStamp } from './routes/kumanoKodo';
import { drawLaugavegurStamp } from './routes/laugavegur';
import { drawMontserratStamp } from './routes/montserrat';
import { drawViaFrancigenaStamp } from './routes/viaFrancigena';
import { drawWestHighlandWayStamp } from './routes/westHighlandWay';

const STAMPS_BY_JOURNEY_ID = {
  'cami-de-ronda': drawCamiDeRondaStamp,
  'camino-frances': drawCaminoFrancesStamp,
  'camino-sarria': drawCaminoSarriaStamp,
  'inca-trail': drawIncaTrailStamp,
  'kumano-kodo': drawKumanoKodoStamp,
  laugavegur: drawLaugavegurStamp,
  montserrat: drawMontserratStamp,
  'via-francigena': drawViaFrancigenaStamp,
  'west-highland-way': drawWestHighlandWayStamp,
};

/** Writes the stamp of each real route, and returns their total size in bytes. */
export function renderStamps(): Promise<number> {
  const images = Object.entries(STAMPS_BY_JOURNEY_ID).map(([key, drawStamp]) => ({
    key,
    fileName: `${key}.webp`,
    image: rasterizeMarkup(drawStamp(), STAMP_FRAME, 420).webp({
      quality: 80,
      smartSubsample: true,
    }),
  }));
  return writeImageSet('stamps', [{ declaration: 'stampImages: Record<string, number>', images }]);
}
