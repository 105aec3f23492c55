import { WOOD } from './islands';
import { CLOTH, FLAG_COLORS } from './landmarks';
import {
  drawArch,
  drawAt,
  drawClipped,
  drawEllipse,
  drawPath,
  drawRect,
  drawStroke,
  type Landmark,
  type Markup,
  createSequence,
} from '../../kit';

function drawBee(): Markup {
  return [
    drawEllipse(-0.6, -2.6, 1.6, 2.2, '#ffffff', 0.9),
    drawEllipse(0, 0, 3, 2, '#fcc030'),
    drawStroke('M-1 -1.5v3M1 -1.5v3', '#4c3030', 0.8),
  ];
}

export function drawBalloon(color: string): Markup {
  const envelope = 'M-4 -10C-22 -26 -14 -42 0 -42S22 -26 4 -10Z';
  return [
    drawStroke('M-4 -10l1 6M4 -10l-1 6', WOOD, 0.5),
    drawRect(-3.5, -4.5, 7, 5, '#b07c48'),
    drawPath(envelope, color),
    drawClipped(envelope, [
      drawEllipse(0, -26, 9, 18, CLOTH),
      drawEllipse(0, -26, 3.6, 18, color),
      drawPath('M-20 -44H-4Q-14 -26 2 -8H-20Z', '#3c4088', 0.2),
    ]),
  ];
}

export function drawBeeMarket(): Landmark {
  const skep = [
    createSequence(5, (index) =>
      drawStroke(
        `M${-7 + index ** 2 * 0.36} ${-2 - index * 3.4}H${7 - index ** 2 * 0.36}`,
        index % 2 === 0 ? '#e8a838' : '#fcc858',
        4.4,
      ),
    ),
    drawArch(1, 0, 4, 5, WOOD),
  ];
  const drawStall = (color: string): Markup => [
    drawRect(-18, -24, 36, 22, '#8c6048'),
    drawStroke('M-19 0V-24M19 0V-24', WOOD, 1.6),
    drawRect(-20, -9, 40, 9, '#dcac74'),
    createSequence(5, (index) => [
      drawRect(-16 + index * 7, -15, 4.6, 6, '#fcb428'),
      drawRect(-16.4 + index * 7, -16, 5.4, 1.6, CLOTH),
    ]),
    createSequence(6, (index) =>
      drawPath(`M0 -42L${-16 + index * 8} -25a4 3.4 0 0 1 -8 0Z`, index % 2 === 0 ? color : CLOTH),
    ),
  ];
  return {
    width: 140,
    height: 90,
    markup: [
      drawStroke('M-52 -6Q-50 -30 -56 -50M6 -14Q2 -40 6 -62M62 -4Q68 -24 64 -44', WOOD, 0.6),
      [
        [-56, -50, 0.8],
        [6, -62, 1],
        [64, -44, 0.7],
      ].map(([x, y, scale], index) => drawAt(x, y, drawBalloon(FLAG_COLORS[index]), { scale })),
      drawAt(-26, -8, drawStall('#f4a828')),
      drawAt(34, -8, drawStall('#ec6c84')),
      [
        [-56, 8, 1],
        [-8, 14, 1.2],
        [18, 16, 0.95],
        [62, 8, 1.1],
      ].map(([x, y, scale]) => drawAt(x, y, skep, { scale })),
      [
        [-40, 2],
        [4, -14],
        [40, 12],
        [-20, -56],
        [36, -60],
      ].map(([x, y]) => drawAt(x, y, drawBee())),
    ],
  };
}
