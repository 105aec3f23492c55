import { stages as sarriaStages } from '@/content/journeys/camino-sarria/stages';
import type { StageContent } from '@/domain/journey';

import { bierzoStages } from './bierzoStages';
import { eastMesetaStages } from './eastMesetaStages';
import { leonStages } from './leonStages';
import { navarreStages } from './navarreStages';
import { pyreneesStages } from './pyreneesStages';
import { riojaStages } from './riojaStages';
import { westMesetaStages } from './westMesetaStages';

export const stages: StageContent[] = [
  ...pyreneesStages,
  ...navarreStages,
  ...riojaStages,
  ...eastMesetaStages,
  ...westMesetaStages,
  ...leonStages,
  ...bierzoStages,
  ...sarriaStages,
];
