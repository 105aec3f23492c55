import {
  createGradient,
  darkenColor,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  FERN,
  FIR,
  FLOWERS,
  lightenColor,
  type Markup,
} from '../../kit';
import { traceEllipse, traceSparkle } from '../../kit/outlines';
import { drawPlants, drawShadow, WOOD } from '../figures';
import { drawVignette } from './backdrop';

const VELVET = '#5B3BA8';

function drawRecess(x: number, y: number, radius: number): Markup {
  return [
    drawEllipse(x, y + 1, radius + 1.6, radius * 0.5 + 1.4, '#F0C560'),
    drawEllipse(x, y, radius, radius * 0.5, darkenColor(VELVET, 0.7)),
    drawEllipse(x, y + 2, radius * 0.9, radius * 0.5 - 2, darkenColor(VELVET, 0.3)),
  ];
}

/** An open coin case with six empty recesses. */
export function drawNoCoins(): Markup {
  return drawVignette({ time: 'dusk', sun: [292, 96] }, [
    drawPlants(FIR, '#2F6462', '46,184,1.8 70,178,1.2'),
    drawShadow(176, 212, 110),
    drawPath(
      'M108 46H252q7 0 6.5 7L252 132H108L101.5 53q-.5-7 6.5-7Z',
      createGradient([WOOD, darkenColor(WOOD, 0.35)]),
    ),
    drawPath(
      'M110 55H250L245 126H115Z',
      createGradient([lightenColor(VELVET, 0.25), darkenColor(VELVET, 0.3)]),
    ),
    drawStroke('M117 61H243L239 120H121Z', '#F0C560', 0.9, 0.7),
    drawStroke(traceEllipse(180, 90, 21), '#F0C560', 1.6),
    drawPath(
      traceSparkle(180, 90, 16) + traceSparkle(144, 90, 5) + traceSparkle(216, 90, 5),
      '#F0C560',
    ),
    drawPath('M108 131H252L276 186H84Z', lightenColor(WOOD, 0.2)),
    drawPath(
      'M113 135H247L266 181H94Z',
      createGradient([darkenColor(VELVET, 0.15), lightenColor(VELVET, 0.25)]),
    ),
    [-42, 0, 42].map((x) => [drawRecess(180 + x, 146, 15), drawRecess(180 + x * 1.2, 168, 18)]),
    drawPath(
      'M84 186H276V206q0 5-5 5H89q-5 0-5-5Z',
      createGradient([WOOD, darkenColor(WOOD, 0.35)]),
    ),
    drawStroke('M104 194h44M118 202h40M204 196h50', darkenColor(WOOD, 0.45), 0.8, 0.6),
    drawPath(
      'M84 186h12v8l-6 17h-1q-5 0-5-5ZM276 186h-12v8l6 17h1q5 0 5-5ZM171 186h18v11q-9 9-18 0ZM128 128h16v6h-16ZM216 128h16v6h-16Z',
      '#F0C560',
    ),
    drawCircle(180, 194, 2.2, '#6B4328'),
    drawPath(traceSparkle(274, 52, 9) + traceSparkle(84, 104, 7), '#FFF0C9'),
    drawPlants(FERN, '#58A583', '68,204,1.3 294,204,1.3'),
    drawPlants(FLOWERS, '#FFE6B0', '110,224,1.5 250,224,1.5'),
  ]);
}
