import { CHALK } from './shoreLife';
import {
  createGradient,
  drawAt,
  drawCircle,
  drawClipped,
  drawEllipse,
  drawGlow,
  drawPath,
  drawSoftEllipse,
  drawStroke,
  type Landmark,
  createSequence,
} from '../../kit';
import {
  formatPolar,
  spreadAngles,
  traceEllipse,
  traceRays,
  traceSparkle,
} from '../../kit/outlines';

function traceScallop(radiusX: number, radiusY: number, angles: number[]): string {
  const points = angles.map((angle) => formatPolar(1, angle).split(',').map(Number));
  return `M${points.map(([x, y]) => `${x * radiusX} ${y * radiusY}`).join('A12 9 0 0 1 ')}Z`;
}

export function drawGreatOyster(): Landmark {
  const lidAngles = spreadAngles(15, -112, 112);
  const lid = traceScallop(52, 50, lidAngles);
  return {
    width: 128,
    height: 136,
    markup: [
      drawAt(0, -42, [
        drawPath(traceScallop(58, 56, lidAngles), '#7468a4'),
        drawPath(lid, createGradient(['#fff4f0', '#fcc8d4', '#b8b4ec', '#8cd4dc'])),
        drawClipped(lid, [
          drawAt(
            0,
            20,
            drawStroke(traceRays(10, 80, spreadAngles(13, -82, 82)), '#9c84c4', 0.9, 0.5),
          ),
          drawStroke(traceEllipse(0, 6, 42) + traceEllipse(0, 12, 32), CHALK, 2, 0.4),
        ]),
      ]),
      drawPath('M-62 -20Q-50 6 0 6T62 -20Z', createGradient(['#544c8c', '#9484bc'], 'right')),
      drawStroke(
        createSequence(
          9,
          (_, ratio) =>
            `M${(ratio - 0.5) * 104} -14L${(ratio - 0.5) * 78} ${4 - Math.abs(ratio - 0.5) ** 2 * 24}`,
        ).join(''),
        '#443c78',
        1,
        0.5,
      ),
      drawAt(0, -20, [
        drawPath(traceScallop(62, 11, spreadAngles(20, 0, 360)), '#fff0ec'),
        drawEllipse(0, 0, 52, 9, createGradient(['#c8a8dc', '#ffdce0'])),
        drawEllipse(0, 0, 36, 6, '#8ce0e0'),
        drawStroke(traceEllipse(0, 0, 22, 3.4) + traceEllipse(0, 0, 9, 1.4), CHALK, 0.7),
      ]),
      drawSoftEllipse(0, -62, 20, 52, '#ffffff', 0.75),
      drawGlow(0, -112, 56, '#d8fcff', 0.95),
      drawAt(
        0,
        -112,
        [
          drawCircle(0, 0, 20, createGradient(['#ffffff', '#ffe4e8', '#d0c0f0', '#b0ecf0'])),
          drawSoftEllipse(6, -8, 15, 13, '#ffffff', 1),
          drawStroke('M-15 7A17 17 0 0 0 6 16', '#ffffff', 1.6, 0.7),
          drawPath(traceSparkle(0, 1, 4.4), '#7cc0f4'),
        ],
        { rotation: 20 },
      ),
      drawPath(
        traceSparkle(16, -127, 8) + traceSparkle(-30, -104, 4) + traceSparkle(31, -100, 3),
        '#ffffff',
      ),
    ],
  };
}
