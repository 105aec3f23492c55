import {
  createGradient,
  darkenColor,
  drawAt,
  drawPath,
  drawRect,
  drawStroke,
  FIR,
  interpolateValue,
  lightenColor,
  type Markup,
  REEDS,
  createSequence,
} from '../../kit';
import { CREAM, drawPlants, drawShadow, drawTimber, drawWalker, WOOD } from '../figures';
import { drawVignette } from './backdrop';

const RIVER =
  'M190 150C160 160 206 166 164 180C120 196 110 216 96 240H262C240 216 222 200 224 184C228 166 186 160 200 150Z';
const MISSING_PLANKS = [5, 6, 7];

function getDeckY(ratio: number): number {
  return 186 - Math.sin(ratio * Math.PI) * 24;
}

function drawFootbridge(): Markup {
  const planks = createSequence(13, (index, ratio) => {
    if (MISSING_PLANKS.includes(index)) return '';
    const plank = [
      drawPath('M-7.5 0H7L9-13H-5.5Z', lightenColor(WOOD, index % 2 ? 0.15 : 0.3)),
      drawRect(-7.5, 0, 14.5, 5, darkenColor(WOOD, 0.25)),
    ];
    return drawAt(interpolateValue(92, 272, ratio), getDeckY(ratio), plank, {
      rotation: (ratio - 0.5) * 34,
    });
  });
  return [
    drawTimber('M96 172V134M152 152V116M220 152V116M274 172V134', 5),
    drawTimber('M96 140Q122 126 152 121M220 121Q250 126 274 140', 4.5),
    drawStroke('M152 122Q186 142 220 122', CREAM, 1.4),
    [
      [164, 127],
      [180, 131],
      [196, 131],
      [210, 126],
    ].map(([x, y], index) =>
      drawPath(`M${x - 5} ${y}h10l-5 11Z`, index % 2 ? '#FFD166' : '#E8492B'),
    ),
    drawTimber('M86 192Q120 174 156 170M210 170Q246 174 278 192', 8, darkenColor(WOOD, 0.2)),
    drawAt(162, 168, drawTimber('M0 0L9 22', 9, lightenColor(WOOD, 0.2))),
    planks,
  ];
}

/** A footbridge with three planks out, and the tools to mend it. */
export function drawFault(): Markup {
  const river = [
    drawStroke(RIVER, '#E9D7A4', 6),
    drawPath(RIVER, createGradient(['#A9DDE4', '#3E9CC4', '#2C7DB0'])),
    drawStroke('M160 200h26M190 210h28M136 218h30M176 225h22', '#FFFFFF', 1.5, 0.6),
  ];
  return drawVignette({ time: 'day', sun: [280, 66], scenery: river }, [
    drawPlants(FIR, '#35805A', '308,168,1.9 328,172,1.3'),
    drawFootbridge(),
    drawAt(62, 200, drawWalker(), { scale: 1.15 }),
    drawShadow(276, 210, 30),
    drawTimber('M246 212L300 204M250 206L302 198', 6, '#EBC48A'),
    drawAt(
      280,
      200,
      [
        drawAt(
          -8,
          -12,
          [drawTimber('M0 0V-24', 4), drawPath('M-9-30H6l5 5l-6-1v3H-9Z', '#566274')],
          { rotation: -20 },
        ),
        drawStroke('M0-16v-7h14v7', '#3A3F4A', 2.2),
        drawPath('M-18-17H20V-3q0 3-3 3H-15q-3 0-3-3Z', '#E8492B'),
        drawRect(-18, -12, 38, 1.6, '#BD3520'),
        drawRect(-2, -13.5, 6, 5, CREAM),
      ],
      { rotation: -7 },
    ),
    drawPlants(REEDS, '#9CCB6A', '108,222,1.6 240,226,1.4'),
  ]);
}
