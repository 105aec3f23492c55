import {
  BUSH,
  createGradient,
  darkenColor,
  drawArch,
  drawAt,
  drawCircle,
  drawClipped,
  drawGlow,
  drawPath,
  drawRect,
  drawSmoke,
  drawSoftEllipse,
  drawStroke,
  FIR,
  GLOWING_MUSHROOMS,
  lightenColor,
  type Markup,
  createSequence,
} from '../../kit';
import { traceEllipse } from '../../kit/outlines';
import { drawPlants, drawTimber, drawTrails, traceTrail } from '../figures';
import { drawVignette } from './backdrop';

const LOG = '#8A5A44';
const LAMPLIGHT = '#FFD27A';

function drawWindow(x: number): Markup {
  return [
    drawGlow(x, -36, 44, LAMPLIGHT, 0.55),
    drawRect(x - 11, -48, 22, 24, createGradient(['#FFF0BC', '#FFB84D'])),
    drawStroke(`M${x - 11}-48h22v24h-22ZM${x}-48v24M${x - 11}-36h22`, '#4A2E2C', 2),
    drawTimber(`M${x - 14}-22h28`, 3.5),
  ];
}

function drawCabin(): Markup {
  const wall = 'M-62 0V-60L0-112L62-60V0Z';
  return [
    drawAt(38, -122, drawSmoke(46, '#E4DCFF', 0.5)),
    drawPath('M30-80V-114H46V-66ZM27-119H49V-113H27Z', '#7C7CA4'),
    drawPath(wall, darkenColor(LOG, 0.5)),
    drawClipped(
      wall,
      createSequence(12, (index) => drawTimber(`M-64 ${-5 - index * 9.5}H64`, 9, LOG)),
    ),
    createSequence(6, (index) =>
      [-62, 62].map((x) => drawCircle(x, -5 - index * 9.5, 4.6, lightenColor(LOG, 0.3))),
    ),
    drawStroke('M-74-50L0-111L74-50', '#1B1E48', 10, 0.45),
    drawTimber('M-78-53L0-118L78-53', 11, '#4E8A86'),
    [-37, 37].map(drawWindow),
    drawArch(0, 0, 26, 48, '#C9452A', '#4A2E2C'),
    drawPath('M0-25C-12-33-5-42 0-36C5-42 12-33 0-25Z', '#FFE9A8'),
    drawCircle(8, -19, 1.6, LAMPLIGHT),
    drawGlow(0, -79, 26, LAMPLIGHT, 0.5),
    drawCircle(0, -79, 8, '#FFE29A'),
    drawStroke(`${traceEllipse(0, -79, 8)}M0-87v16M-8-79h16`, '#4A2E2C', 1.8),
    drawTimber('M-19 2H19', 5, '#9C9CB8'),
  ];
}

/** A lit cabin with its door closed. */
export function drawPrivacy(): Markup {
  const trail = traceTrail('150,244 196,214 180,194', 56, 24);
  return drawVignette(
    {
      time: 'night',
      sun: [88, 62],
      scenery: [
        drawTrails([trail], ['#E3BE8A', '#7F86A8']),
        drawSoftEllipse(180, 204, 110, 20, LAMPLIGHT, 0.45),
      ],
    },
    [
      drawPlants(FIR, '#27666E', '84,182,2.1 278,180,2.5 50,192,1.6 314,192,1.8'),
      drawAt(180, 192, drawCabin()),
      drawPlants(BUSH, '#3A8A7C', '112,202,1.8 252,202,1.6'),
      drawPlants(GLOWING_MUSHROOMS, '#FFD27A', '84,214,1.1 274,214,1'),
    ],
  );
}
