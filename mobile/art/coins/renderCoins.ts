import type { CoinVariant } from '@/domain/journey';

import { COIN_FRAME, drawCoin, drawSilhouette } from './drawCoin';
import type { CoinDesigns } from './emblem';
import { writeImageSet } from '../pipeline/imageSets';
import { rasterizeMarkup } from '../pipeline/rasterize';
import { driftingOrchardCoins } from './quests/driftingOrchard';
import { emberGateCoins } from './quests/emberGate';
import { glowwormDeepCoins } from './quests/glowwormDeep';
import { lastLanternCoins } from './quests/lastLantern';
import { sleepingGiantsCoins } from './quests/sleepingGiants';
import { tideOfMoonsCoins } from './quests/tideOfMoons';
import { winterPostCoins } from './quests/winterPost';

const PIXEL_WIDTH = 420;

const DESIGNS: CoinDesigns = {
  ...driftingOrchardCoins,
  ...emberGateCoins,
  ...glowwormDeepCoins,
  ...lastLanternCoins,
  ...sleepingGiantsCoins,
  ...tideOfMoonsCoins,
  ...winterPostCoins,
};

function getVariant(coinId: string): CoinVariant {
  if (coinId.endsWith('-base')) return 'base';
  return coinId.endsWith('-hero') ? 'hero' : 'secret';
}

/** Writes every coin, and a silhouette of each that is not secret. Returns the size in bytes. */
export function renderCoins(): Promise<number> {
  const designs = Object.entries(DESIGNS);
  const coins = designs.map(([key, design]) => ({
    key,
    fileName: `${key}.webp`,
    image: rasterizeMarkup(drawCoin(getVariant(key), design), COIN_FRAME, PIXEL_WIDTH).webp({
      quality: 66,
      alphaQuality: 70,
      smartSubsample: true,
    }),
  }));
  const silhouettes = designs
    .filter(([key]) => getVariant(key) !== 'secret')
    .map(([key, design]) => ({
      key,
      fileName: `${key}-silhouette.webp`,
      image: rasterizeMarkup(drawSilhouette(design), COIN_FRAME, PIXEL_WIDTH).webp({
        lossless: true,
      }),
    }));
  return writeImageSet('coins', [
    { declaration: 'coinImages: Record<string, number>', images: coins },
    { declaration: 'coinSilhouettes: Record<string, number>', images: silhouettes },
  ]);
}
