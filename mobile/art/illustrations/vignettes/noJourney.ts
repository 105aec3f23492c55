import {
  BOULDER,
  BUSH,
  createGradient,
  darkenColor,
  drawAt,
  drawCircle,
  drawPath,
  drawStroke,
  FERN,
  FIR,
  FLOWER_SPIKES,
  lightenColor,
  type Markup,
} from '../../kit';
import { CREAM, drawPlants, drawShadow, drawTimber, drawTrails, traceTrail } from '../figures';
import { drawVignette } from './backdrop';

function drawSign(color: string, markColor: string): Markup {
  const board = 'M-22-11H50L64 0L50 11H-22Z';
  return [
    drawAt(-1, 2.5, drawPath(board, darkenColor(color, 0.5))),
    drawPath(board, createGradient([lightenColor(color, 0.15), color])),
    drawStroke('M12 0H44M39-4.5L44 0L39 4.5', markColor, 2.2),
    drawCircle(0, 0, 2, darkenColor(color, 0.55)),
  ];
}

/** A signpost at a trailhead. */
export function drawNoJourney(): Markup {
  const trail = traceTrail('196,244 190,204 276,178 190,158 240,144 222,136', 84, 4);
  return drawVignette({ time: 'dawn', sun: [224, 104], scenery: drawTrails([trail]) }, [
    drawPlants(FIR, '#3B7D55', '306,174,1.7 326,180,1.2'),
    drawPlants(BUSH, '#4E9450', '52,196,2.4'),
    drawShadow(112, 208, 34),
    drawTimber('M118 204V62', 11),
    drawAt(118, 84, drawSign('#E8492B', CREAM), { rotation: -6 }),
    drawAt(118, 112, drawSign(CREAM, '#8A5A34'), { rotation: 3, isFlipped: true }),
    drawAt(118, 140, drawSign('#F4B63F', '#8A5A34'), { rotation: 4, scale: 0.88 }),
    drawAt(119, 57, [
      drawPath('M-15-9L-6-8C-2-12 0-17 5-17S11-10 9-6Q6 1-2-1Z', '#6B4328'),
      drawPath('M4-12Q11-13 9-6Q7-1 2-1Q0-7 4-12Z', '#F9834A'),
      drawPath('M9-14l5 1.5l-4.5 1.5Z', '#F4B63F'),
      drawCircle(6, -13.5, 0.9, CREAM),
    ]),
    drawPlants(BOULDER, '#B9B2A2', '102,211,1.5 132,213,1'),
    drawPlants(FLOWER_SPIKES, '#C77BD6', '84,208,1.7 268,214,1.5'),
    drawPlants(FERN, '#6DB45C', '66,206,1.1 290,204,1.1'),
  ]);
}
