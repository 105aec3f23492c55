import { map } from './map';
import { overview } from './overview';
import { stages } from './stages';
import { defineJourney } from '../../defineJourney';

export const caminoFrances = defineJourney({ overview, map, stages });
