import {
  drawArcade,
  drawArch,
  drawAt,
  drawCircle,
  drawClipped,
  drawCross,
  drawPath,
  drawRect,
  drawStroke,
  type Markup,
} from '../../kit';
import {
  formatPolar,
  spreadAngles,
  traceEllipse,
  traceSparkle,
  traceSunburst,
} from '../../kit/outlines';
import { createCaptionStyle, createTitleStyle, drawCurvedText } from '../lettering';
import { drawPaper, drawScallop, PAPER } from '../paper';

const BLUE = '#1B4B9B';
const YELLOW = '#F6BE2C';

function drawCathedral(): Markup {
  const tower = [
    drawPath(
      'M-17 0V-72H-14V-102H-9V-118Q-9-128-2-134L0-146L2-134Q9-128 9-118V-102H14V-72H17V0ZM-18-72l2-15l2 15ZM18-72l-2-15l-2 15ZM-14-102l2-13l2 13ZM14-102l-2-13l-2 13Z',
      BLUE,
    ),
    drawStroke('M-17-70H17M-13-101H13M-17-38H17', PAPER, 2),
    drawArcade(0, -77, 22, 2, 18, PAPER),
    drawArch(0, -106, 6, 13, PAPER),
    drawArch(0, -46, 8, 16, PAPER),
    drawArch(0, -10, 8, 18, PAPER),
  ];
  return [
    drawPath(
      'M-112 0V-34H-58V0ZM112 0V-34H58V0ZM-27 0V-66Q-14-68-12-84H-8V-94L0-104L8-94V-84H12Q14-68 27-66V0Z',
      BLUE,
    ),
    drawCross(0, -102, 14, BLUE),
    [-85, 85].map((x) => drawArcade(x, -12, 48, 4, 14, PAPER)),
    [-45, 45].map((x) => drawAt(x, 0, tower)),
    drawArch(0, -38, 15, 30, YELLOW),
    drawArch(0, -76, 6, 13, PAPER),
    drawArcade(0, 0, 48, 3, 26, PAPER),
  ];
}

/** A pilgrim's seal with a scalloped edge: the cathedral of Santiago. */
export function drawCaminoSarriaStamp(): Markup {
  const edge = spreadAngles(29, 0, 360)
    .map((angle) => formatPolar(192, angle))
    .join('A27 27 0 0 1 ');
  return [
    drawPaper(`M${edge}Z`),
    drawCircle(0, 0, 182, BLUE),
    drawStroke(traceEllipse(0, 0, 175), PAPER, 1.6),
    drawCurvedText('CAMINO DE SANTIAGO', -139, createTitleStyle(34, PAPER)),
    drawCurvedText('SARRIA · GALICIA', 159, createCaptionStyle(22, YELLOW)),
    drawPath(traceSparkle(-140, 56, 11) + traceSparkle(140, 56, 11), YELLOW),
    drawCircle(0, 0, 127, PAPER),
    drawClipped(traceEllipse(0, 0, 121), [
      drawAt(0, 10, [drawPath(traceSunburst(160, 22), YELLOW, 0.55), drawCircle(0, 0, 68, YELLOW)]),
      drawAt(0, 52, drawCathedral()),
      drawRect(-130, 55, 260, 80, BLUE),
    ]),
    drawAt(0, 112, drawScallop(YELLOW, BLUE), { scale: 0.68 }),
    drawStroke('M-78 74H-48M-57 66l9 8l-9 8M48 74H78M69 66l9 8l-9 8', YELLOW, 4),
  ];
}
