import type { CropHill } from '../../kit';

const WHEAT = '#edb94e';
const STRAW = '#f3d07c';
const CLAY = '#e2bc8a';
const RED_EARTH = '#cf7f46';
const SOIL = '#dba45c';
const MEADOW = '#b1ac48';
const WOODLAND = '#76853c';
const OLIVE = '#8c9c68';
const AUTUMN_VINE = '#c9862c';

export const MAP_HILLS: CropHill[] = [
  [40, 306, 44, '#dcb184'],
  [-10, 346, 50, '#e0b878', ['furrows', -40, 150, CLAY]],
  [250, 356, 66, '#d3b56e'],
  [30, 420, 80, '#e9c277', ['furrows', -60, 110, STRAW]],
  [340, 488, 80, '#c2b25c', ['vines', 330, 430, SOIL]],
  [60, 560, 90, WHEAT, ['furrows', -40, 130, WHEAT]],
  [350, 636, 80, CLAY, ['furrows', 230, 420, CLAY]],
  [40, 700, 70, '#d9b57c', ['furrows', -40, 110, STRAW]],
  [380, 800, 60, '#bdae52', ['furrows', 290, 420, CLAY]],
  [10, 868, 70, WHEAT],
  [330, 880, 60, '#8f9a48'],
  [240, 968, 130, '#c9a648', ['furrows', 60, 215, WHEAT], ['vines', 225, 420, RED_EARTH]],
  [380, 1096, 100, RED_EARTH, ['furrows', 300, 420, RED_EARTH]],
  [60, 1104, 70, WOODLAND],
  [140, 1172, 130, MEADOW, ['olives', 10, 130, '#b9b04c', OLIVE]],
  [350, 1272, 70, WOODLAND],
  [10, 1320, 70, WHEAT, ['furrows', -40, 160, WHEAT]],
  [
    256,
    1396,
    140,
    '#b9ac46',
    ['vines', 160, 290, SOIL],
    ['vines', 300, 420, RED_EARTH, AUTUMN_VINE],
  ],
  [10, 1500, 90, MEADOW],
  [160, 1604, 110, WHEAT, ['furrows', 20, 250, WHEAT], ['olives', 270, 420, '#d5b350', OLIVE]],
  [390, 1700, 70, '#9fa344', ['furrows', 300, 430, STRAW]],
  [205, 1782, 120, '#b3a944', ['olives', -20, 110, '#c9ad4c', OLIVE], ['vines', 290, 420, SOIL]],
  [330, 1950, 30, '#97a044', ['furrows', 310, 420, WHEAT]],
  [30, 1990, 40, '#a9a844', ['furrows', -40, 70, WHEAT]],
  [360, 2070, 50, WHEAT, ['furrows', 200, 420, WHEAT]],
  [40, 2140, 50, '#8f9a40', ['vines', -40, 70, SOIL]],
  [330, 2236, 50, '#7f8f3c', ['sunflowers', 300, 430, '#6d7a30', '#55702e']],
];

export const COVER_HILLS: CropHill[] = [
  [20, 178, 40, '#dfae7c', ['furrows', -30, 80, STRAW]],
  [390, 180, 46, '#c9ae62'],
  [195, 184, 86, '#c4ac48', ['olives', 20, 130, '#cfae50', OLIVE], ['furrows', 140, 400, WHEAT]],
  [400, 226, 90, '#c9b84c', ['vines', 290, 430, RED_EARTH]],
  [0, 246, 110, MEADOW, ['vines', -50, 84, SOIL]],
];
