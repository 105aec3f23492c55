import {
  createGradient,
  drawAt,
  drawCircle,
  drawClipped,
  drawPath,
  drawRect,
  drawStroke,
  FERN,
  FIR,
  FLOWERS,
  type Markup,
  ROUND_TREE,
} from '../../kit';
import { drawPlants, drawShadow, drawTrails, drawWalker, traceTrail } from '../figures';
import { drawVignette } from './backdrop';

const CLOUD =
  'M138 104C110 104 110 68 136 66C136 36 176 26 190 52C204 38 228 48 226 68C252 70 250 104 224 104Z';
const SCREEN = 'M-22-116H22q9 0 9 9V-13q0 9-9 9H-22q-9 0-9-9V-107q0-9 9-9Z';

/** Returns a phone that shows the walker on a road. */
function drawPhone(): Markup {
  return [
    drawStroke(SCREEN, '#5B6A66', 9.5),
    drawStroke(SCREEN, '#17201B', 7),
    drawClipped(SCREEN, [
      drawRect(-32, -118, 64, 64, createGradient(['#F2A488', '#FFE7B0'])),
      drawCircle(10, -80, 11, '#FFFBE6'),
      drawPath('M-32-76Q-10-84 6-74T32-76V0H-32Z', '#A9C56F'),
      drawPath('M-32-48Q0-64 32-54V0H-32Z', '#4C9A5C'),
      drawTrails([traceTrail('-8,0 -6,-30 20,-50 -8,-64 6,-74', 32, 3)]),
      drawPlants(FIR, '#2F7550', '-21,-50,.55 24,-14,.7'),
      drawAt(-3, -20, drawWalker(), { scale: 0.46 }),
    ]),
    drawStroke('M-6-110H6', '#17201B', 4.5),
  ];
}

/** Two phones linked by a path through a cloud. */
export function drawCloudSync(): Markup {
  const path = 'M92 108C96 62 140 84 180 84S264 62 268 108';
  return drawVignette({ time: 'day', sun: [268, 58] }, [
    drawStroke(path, '#FFF6D8', 12),
    drawAt(0, 4, drawPath(CLOUD, '#4C8FB8', 0.3)),
    drawPath(CLOUD, createGradient(['#FFFFFF', '#FFFFFF', '#D9ECF6'])),
    drawStroke(path, '#14B866', 4.5, 1, '0.1 9'),
    drawPlants(ROUND_TREE, '#5FA956', '170,182,1.5 196,186,1.1'),
    [drawShadow(98, 212, 42), drawShadow(258, 212, 42)],
    drawAt(100, 211, drawPhone(), { rotation: -7, scale: 0.92 }),
    drawAt(260, 211, drawPhone(), { rotation: 7, scale: 0.92 }),
    drawPlants(FERN, '#7CC066', '68,206,1.2 292,206,1.2'),
    drawPlants(FLOWERS, '#FFFFFF', '158,212,1.5 196,218,1.5'),
  ]);
}
