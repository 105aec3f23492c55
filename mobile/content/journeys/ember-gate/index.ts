import { coins } from './coins';
import { extendedStages } from './extendedStages';
import { map } from './map';
import { overview } from './overview';
import { stages } from './stages';
import { defineJourney } from '../../defineJourney';

export const emberGate = defineJourney({ overview, map, stages, extendedStages, coins });
