import type { Sharp } from 'sharp';

import { SCENE_WIDTH } from '@/domain/sceneLayout';

import type { Markup } from '../kit';
import { writeImageSet } from '../pipeline/imageSets';
import { rasterizeMarkup } from '../pipeline/rasterize';
import { drawOnboardingJourney } from './panoramas/onboardingJourney';
import { drawOnboardingPrivacy } from './panoramas/onboardingPrivacy';
import { drawOnboardingWalk } from './panoramas/onboardingWalk';
import { drawVoyager } from './panoramas/voyager';
import { VIGNETTE_FRAME } from './vignettes/backdrop';
import { drawCloudSync } from './vignettes/cloud';
import { drawFault } from './vignettes/fault';
import { drawFork } from './vignettes/fork';
import { drawNoCoins } from './vignettes/noCoins';
import { drawNoJournal } from './vignettes/noJournal';
import { drawNoJourney } from './vignettes/noJourney';
import { drawNoSteps } from './vignettes/noSteps';
import { drawPrivacy } from './vignettes/privacy';
import { drawResting } from './vignettes/resting';
import { drawStoreClosed } from './vignettes/storeClosed';

const WEBP_OPTIONS = { quality: 84, smartSubsample: true };

function rasterizePanorama(markup: Markup, height: number): Sharp {
  return rasterizeMarkup(markup, { x: 0, y: 0, width: SCENE_WIDTH, height }, 1170).removeAlpha();
}

function rasterizeVignette(markup: Markup): Sharp {
  return rasterizeMarkup(markup, VIGNETTE_FRAME, 720);
}

/** Writes the onboarding, paywall and empty-state pictures, and returns their size in bytes. */
export function renderIllustrations(): Promise<number> {
  const illustrations = {
    onboardingWalk: rasterizePanorama(drawOnboardingWalk(), 440),
    onboardingJourney: rasterizePanorama(drawOnboardingJourney(), 440),
    onboardingPrivacy: rasterizePanorama(drawOnboardingPrivacy(), 440),
    voyager: rasterizePanorama(drawVoyager(), 220),
    noJourney: rasterizeVignette(drawNoJourney()),
    noCoins: rasterizeVignette(drawNoCoins()),
    noJournal: rasterizeVignette(drawNoJournal()),
    noSteps: rasterizeVignette(drawNoSteps()),
    fork: rasterizeVignette(drawFork()),
    storeClosed: rasterizeVignette(drawStoreClosed()),
    resting: rasterizeVignette(drawResting()),
    fault: rasterizeVignette(drawFault()),
    privacy: rasterizeVignette(drawPrivacy()),
    cloud: rasterizeVignette(drawCloudSync()),
  };
  const images = Object.entries(illustrations).map(([key, image]) => ({
    key,
    fileName: `${key}.webp`,
    image: image.webp(WEBP_OPTIONS),
  }));
  return writeImageSet('illustrations', [{ declaration: 'illustrations', images }]);
}
