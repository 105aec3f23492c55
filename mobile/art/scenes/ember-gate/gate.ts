import { drawAdobeHouse, FIRELIGHT } from './desertLife';
import {
  createGradient,
  drawArch,
  drawAt,
  drawBattlements,
  drawCircle,
  drawGlow,
  drawMasonry,
  drawPath,
  drawRect,
  drawSoftEllipse,
  drawStroke,
  type Landmark,
  type Markup,
  type Random,
  createSequence,
  toEmissive,
} from '../../kit';
import { spreadAngles, traceRays } from '../../kit/outlines';

function drawPylon(): Markup {
  const face = 'M-19 0L-14 -124H14L19 0Z';
  return [
    drawPath('M-19 0l-8 -3L-21 -126l7 2Z', '#5c1c38'),
    drawPath(face, createGradient(['#c8402e', '#a42c2c', '#d85430'])),
    drawMasonry(28, 120, '#b8382c'),
    [-22, -96].map((y) => [
      drawRect(-17.5, y, 35, 8, '#6c1c34'),
      drawStroke(`M-16 ${y + 6}${'l4 -4l4 4'.repeat(4)}`, '#ffc45c', 1),
    ]),
    drawArch(0, -38, 9, 44, '#6c1c34', '#e8743c'),
    drawPath('M0 -72l3 6l-3 6l-3 -6ZM0 -56l3 6l-3 6l-3 -6Z', FIRELIGHT),
    drawPath('M-21 -124l-4 -8H19l-4 8Z', '#e8743c'),
    drawPath('M-20 -132v-6h6v-5h7v-5h8v5h7v5h6v6Z', '#6c1c34'),
    drawStroke('M-20 -132v-6h6v-5h7v-5h8v5h7v5h6v6', '#ffb454', 1.1),
    drawStroke('M14 -124L19 0', '#ffb454', 1.2),
  ];
}

export function drawEmberGate(random: Random): Landmark {
  const flame =
    'M-18 0C-28 -16 -12 -22 -14 -38Q-6 -32 -5 -26C-8 -42 4 -46 2 -62C16 -48 10 -38 12 -28Q17 -31 17 -38C26 -22 26 -10 18 0Z';
  return {
    width: 150,
    height: 152,
    markup: [
      drawSoftEllipse(0, 6, 120, 34, toEmissive('#ffb050'), 0.85),
      drawGlow(0, -56, 110, '#ff9440', 0.6),
      drawAt(0, -8, [
        drawArch(0, 0, 62, 96, createGradient(['#4c1438', '#c8402e'])),
        drawPath(
          'M-34 0V-120H34V0H28V-64C28 -84 10 -90 0 -98C-10 -90 -28 -84 -28 -64V0Z',
          '#9c2a2c',
        ),
        drawStroke('M28 0V-64C28 -84 10 -90 0 -98C-10 -90 -28 -84 -28 -64V0', '#ffb454', 2.4),
        drawRect(-34, -123, 68, 4, '#e8743c'),
        drawAt(0, -123, drawBattlements(56, '#ffb454')),
        drawAt(0, -109, [
          drawStroke(traceRays(5.4, 8, spreadAngles(12)), '#ffc45c', 1),
          drawCircle(0, 0, 3.8, '#ffc45c'),
        ]),
        drawAt(-49, 0, drawPylon()),
        drawAt(54, 0, drawPylon()),
        drawGlow(0, -42, 56, '#ffc050', 0.95),
        ['#ff7428', '#ffc03c', '#fff6c8'].map((color, index) =>
          drawAt(0, -20, drawPath(flame, toEmissive(color)), {
            scale: 1 - index * 0.29,
            isFlipped: index === 1,
          }),
        ),
        drawPath('M-25 -22H25Q22 -8 6 -6l5 6H-11l5 -6Q-22 -8 -25 -22Z', '#40182c'),
        drawStroke('M-25 -22H25', '#ffc45c', 2),
        createSequence(14, () =>
          drawCircle(
            random.between(-24, 24),
            random.between(-92, -50),
            random.between(0.4, 1),
            FIRELIGHT,
          ),
        ),
      ]),
      createSequence(3, (index) => [
        drawRect(-78 - index * 3, -8 + index * 3.4, 158 + index * 6, 3.6, '#a83c34'),
        drawRect(-78 - index * 3, -8 + index * 3.4, 158 + index * 6, 1.2, '#ffac64'),
      ]),
      [
        [-64, 10, 22, 18],
        [78, 6, 20, 24],
        [58, 14, 22, 16],
      ].map(([x, y, width, height]) => drawAt(x, y, drawAdobeHouse(width, height), { scale: 0.9 })),
    ],
  };
}
