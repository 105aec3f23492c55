import { coins } from './coins';
import { map } from './map';
import { overview } from './overview';
import { stages } from './stages';
import { defineJourney } from '../../defineJourney';

export const sleepingGiants = defineJourney({ overview, map, stages, coins });
