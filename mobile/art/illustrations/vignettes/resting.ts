import {
  BUSH,
  createGradient,
  createRandom,
  drawAt,
  drawFoliage,
  drawPath,
  drawStroke,
  FLOWER_SPIKES,
  lightenColor,
  type Markup,
} from '../../kit';
import {
  drawPlants,
  drawSeatedWalker,
  drawShadow,
  drawTimber,
  drawTrails,
  traceTrail,
  WOOD,
} from '../figures';
import { drawVignette } from './backdrop';

/** The tree's masses of leaves, as `[x, y, radius]`. */
const CROWNS = [
  [2, -18, 26],
  [-22, 2, 22],
  [24, -2, 22],
  [0, 10, 20],
];

/** The walker on a bench under a tree. */
export function drawResting(): Markup {
  const trail = traceTrail('60,246 170,222 300,206 372,176', 70, 26);
  return drawVignette({ time: 'dawn', sun: [276, 88], scenery: drawTrails([trail]) }, [
    drawShadow(76, 190, 54),
    drawPath(
      'M62 192Q74 170 70 110H86Q82 170 96 192Z',
      createGradient(['#54402F', '#7C5A3C'], 'right'),
    ),
    drawStroke('M78 132L52 100M79 124L112 88', '#64492F', 7),
    drawAt(
      84,
      76,
      CROWNS.map(([x, y, radius]) =>
        drawFoliage(createRandom(`${x}`), x, y, radius, radius * 0.76, '#E89A3C'),
      ),
      { scale: 1.7 },
    ),
    drawShadow(186, 204, 68),
    drawTimber('M136 200V142M236 200V142', 6, '#4B5A55'),
    drawTimber('M126 146H246M126 159H246', 9.5),
    drawTimber('M130 204V180M242 204V180', 6, '#4B5A55'),
    drawTimber('M122 178H250', 9, lightenColor(WOOD, 0.15)),
    drawAt(178, 201, drawSeatedWalker(), { scale: 1.5 }),
    drawTimber('M268 202L240 124', 4, '#8A5A34'),
    [
      [128, 112, 20],
      [44, 140, -40],
      [108, 204, 70],
      [146, 216, 10],
    ].map(([x, y, rotation]) =>
      drawAt(x, y, drawPath('M-5 0Q0-5 5 0Q0 5-5 0Z', '#F2A83F'), { rotation }),
    ),
    drawPlants(BUSH, '#4E9450', '316,186,2'),
    drawPlants(FLOWER_SPIKES, '#FFF6DF', '52,208,1.4'),
  ]);
}
