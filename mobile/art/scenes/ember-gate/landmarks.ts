import {
  ADOBE,
  DARK_WOOD,
  drawAdobeHouse,
  drawCamel,
  drawLadder,
  drawPot,
  drawWell,
  FIRELIGHT,
  TURQUOISE,
} from './desertLife';
import {
  createGradient,
  drawArch,
  drawAt,
  drawBattlements,
  drawCircle,
  drawClipped,
  drawCylinder,
  drawEllipse,
  drawFoliage,
  drawGlow,
  drawMasonry,
  drawPath,
  drawRect,
  drawSmoke,
  drawSoftEllipse,
  drawStroke,
  type Landmark,
  type Markup,
  parsePoints,
  type Random,
  createSequence,
  toEmissive,
} from '../../kit';

export function drawBakehouse(): Landmark {
  return {
    width: 104,
    height: 56,
    markup: [
      drawAt(-26, -22, drawAdobeHouse(24, 24)),
      drawAt(-16, 0, drawAdobeHouse(48, 28)),
      drawAt(-52, 2, drawLadder(34)),
      drawPath('M-24 -17H8l5 8H-19Z', TURQUOISE),
      drawStroke('M-17 -17l4 8M-8 -17l4 8M1 -17l4 8', '#fff0d4', 3),
      drawStroke('M-18 -9V3M12 -9V3', DARK_WOOD, 1),
      drawRect(-15, -2, 22, 2, DARK_WOOD),
      [-11, -4, 3].map((x) => drawEllipse(x, -3.6, 3, 1.8, '#c87830')),
      drawAt(34, -30, drawSmoke(36, '#fff0e0', 0.7)),
      drawRect(31, -29, 6, 7, '#b06c68'),
      drawPath(
        'M14 4C12 -34 56 -34 54 4Q34 9 14 4Z',
        createGradient(['#b06c68', ADOBE, '#ffe4bc'], 'right'),
      ),
      drawArch(36, 5, 13, 14, toEmissive('#ff8c34'), DARK_WOOD),
      drawGlow(36, 1, 20, '#ffd46c', 0.9),
    ],
  };
}

export function drawSwallowNests(): Markup {
  const swallow = [
    drawPath('M0 -3Q5 -7 13 0Q6 -2 2 1L4 10L0 5L-4 10L-2 1Q-6 -2 -13 0Q-5 -7 0 -3Z', '#1c2858'),
    drawEllipse(0, -1, 1.7, 4, '#fff0e0'),
    drawCircle(0, -4.6, 1.8, '#1c2858'),
  ];
  return [
    parsePoints('22,-2 34,3 46,5 58,6 28,12 41,16 72,7 54,17').map(([x, y]) =>
      drawAt(x, y, [
        drawPath('M-7 1q0 11 6 11t6 -11Z', DARK_WOOD, 0.4),
        drawPath(
          'M-6 0Q-7 9 0 11Q7 9 6 0Q0 -3 -6 0Z',
          createGradient(['#a87050', '#e8b888'], 'right'),
        ),
        drawStroke('M-4 6q4 3 8 0M-5 3q5 3 10 0', '#8c5438', 0.8, 0.8, '0.6 1.6'),
        drawEllipse(0.5, 1, 3, 1.8, DARK_WOOD),
        drawCircle(0.5, 0.6, 1.2, '#fff0e0'),
      ]),
    ),
    [
      [-10, -40, -30, 1],
      [18, -62, 40, 0.8],
      [-70, -56, 60, 0.75],
      [8, 58, -50, 0.95],
      [54, -40, -70, 0.65],
      [46, 70, -20, 0.6],
    ].map(([x, y, rotation, scale]) => drawAt(x, y, swallow, { rotation, scale })),
  ];
}

export function drawPottersLedge(): Landmark {
  return {
    width: 140,
    height: 76,
    markup: [
      drawPath('M-70 -6C-68 -84 60 -88 68 -6Z', '#f0a068'),
      drawPath('M-67 -6C-64 -79 57 -83 65 -6Z', createGradient(['#3c1434', '#8c3838'])),
      drawGlow(0, -24, 56, '#ff9c48', 0.5),
      [
        [-6, -30, 22, 26],
        [20, -24, 24, 20],
        [-30, -24, 20, 18],
        [-42, -6, 26, 20],
        [-6, -6, 30, 24],
        [40, -6, 28, 22],
      ].map(([x, y, width, height]) =>
        drawAt(x, y, drawAdobeHouse(width, height, y < -10 ? DARK_WOOD : TURQUOISE)),
      ),
      drawPath('M-72 -7H70l-5 8H-66Z', '#f8b880'),
      drawPath('M-66 1H65l-7 7H-58Z', '#8c3838'),
      drawAt(12, -6, drawLadder(26)),
      drawAt(46, 26, drawLadder(32)),
      [-60, -50, -27, -17, -7, 25, 35].map((x, index) =>
        drawAt(x, -1, drawPot([TURQUOISE, '#c04830', '#3c4c8c'][index % 3]), {
          scale: 0.8 + (index % 2) * 0.2,
        }),
      ),
    ],
  };
}

export function drawWindArch(): Landmark {
  const outline =
    'M-88 2L-74 -16L-72 -46L-62 -54L-58 -80Q-36 -110 6 -110L44 -102L62 -84L66 -58L76 -48L78 -18L94 2Q64 9 36 2L44 -16Q50 -84 2 -86Q-44 -80 -40 -16L-34 2Q-60 9 -88 2Z';
  const bands = [
    '#ec9860',
    '#c04830',
    '#d8643c',
    '#f4b884',
    '#c85034',
    '#d8643c',
    '#e8905c',
    '#b84632',
    '#c05a3c',
  ];
  return {
    width: 170,
    height: 110,
    markup: [
      drawSoftEllipse(-76, 6, 48, 11, '#5c1f48', 0.5),
      drawSoftEllipse(50, 6, 44, 10, '#5c1f48', 0.5),
      drawClipped(outline, [
        bands.map((color, index) =>
          drawPath(
            `M-100 ${-108 + index * 13 + (index % 2) * 4}q50 -12 100 -8t100 4V20H-100Z`,
            color,
          ),
        ),
        drawPath('M-100 10V-100L-30 -110L-48 -76L-52 -50L-60 -40L-60 -14L-66 10Z', '#5c1f48', 0.45),
        drawPath('M30 10V-60L-30 -70Q-10 -98 20 -92Q58 -82 56 -18L54 10Z', '#5c1f48', 0.5),
        drawStroke('M6 -110L44 -102L62 -84L66 -58L76 -48L78 -18L94 2', '#ffd09c', 4, 0.7),
        drawStroke(
          'M-46 -44l-3 16l2 12M66 -44l2 14l-3 14M20 -106l3 10M-20 -104l2 9',
          '#5c1f48',
          0.9,
          0.5,
        ),
      ]),
    ],
  };
}

export function drawTent(): Markup {
  const canopy = 'M-28 0L-22 -15Q-8 -18 0 -30Q8 -18 22 -15L28 0Z';
  return [
    drawPath(canopy, '#fff0d4'),
    drawClipped(canopy, [
      createSequence(5, (index) => drawPath(`M0 -36L${index * 16 - 36} 0h8Z`, '#2c5c94')),
      drawRect(-30, -32, 26, 32, '#5c1f48', 0.18),
    ]),
    drawPath('M-8 0Q-2 -8 0 -17Q2 -8 8 0Z', DARK_WOOD),
    drawStroke('M0 -30v-7', DARK_WOOD, 0.8),
    drawPath('M0 -37l7 2l-7 2Z', '#d03c34'),
  ];
}

export function drawCaravan(): Markup {
  return [
    [-74, 60, -46],
    [-51, 36, -48],
    [-27, 13, -42],
    [2, 1, 0],
  ].map(([x, y, rotation]) =>
    drawAt(x, y, drawCamel('#6c2c38'), { rotation: rotation * 0.75, scale: 0.9 }),
  );
}

export function drawLookout(): Landmark {
  return {
    width: 70,
    height: 100,
    markup: [
      drawAt(
        0,
        -2,
        [
          drawCylinder(46, 34, 80, '#fce0bc'),
          drawMasonry(32, 78, '#ecc4a4'),
          drawPath('M-26 -12L22 -46v7L-26 -4ZM-21 -56L19 -76v5L-21 -50Z', '#8c4858'),
          drawStroke(
            `M-26 -12${'v-3.4h4.8'.repeat(10)}M-21 -56${'v-2.5h5'.repeat(8)}`,
            '#ffe4bc',
            1.5,
          ),
          drawArch(7, -48, 6, 11, FIRELIGHT, DARK_WOOD),
          drawArch(8, -10, 11, 16, DARK_WOOD),
          drawAt(0, -78, [
            drawCylinder(40, 43, 10, '#fce0bc'),
            drawAt(0, -10, drawBattlements(43, '#f4d4b4')),
          ]),
          drawStroke('M0 -90v-18', DARK_WOOD, 1),
          drawPath('M0 -108q8 -2 18 4q-10 0 -18 4Z', TURQUOISE),
        ],
        { rotation: 5 },
      ),
      drawPath(
        'M-70 14Q-40 -4 -20 -14T16 -8T66 12L30 26H-40Z',
        createGradient([
          [0, '#f8b078'],
          [0.5, '#ec946c'],
          [1, '#ec946c', 0],
        ]),
      ),
    ],
  };
}

export function drawSaltCones(): Landmark {
  const cone = [
    drawPath(
      'M-18 0L0 20L18 0Z',
      createGradient([
        [0, '#a878b0', 0.5],
        [1, '#a878b0', 0],
      ]),
    ),
    drawPath('M-18 0L-2 -27q2 -2 4 0L18 0Q0 6 -18 0Z', '#ffffff'),
    drawPath('M-18 0L-2 -27L1 -28L-2 -14L2 3Q-10 3 -18 0Z', '#b898cc'),
  ];
  return {
    width: 120,
    height: 50,
    markup: [
      [
        [-24, -20, 0.7],
        [34, -18, 0.8],
        [-46, -2, 1],
        [2, 0, 1.45],
        [48, 6, 0.7],
      ].map(([x, y, scale]) => drawAt(x, y, cone, { scale })),
      createSequence(12, (index) =>
        drawEllipse(
          -50 + index * 9,
          26 - Math.sin(index / 3) * 6 + (index % 2) * 3,
          1.9,
          0.9,
          '#9c6894',
        ),
      ),
    ],
  };
}

export function drawNewWell(random: Random): Landmark {
  return {
    width: 100,
    height: 52,
    markup: [
      drawPath(
        'M-62 6Q-50 -8 0 -8T70 2Q72 14 30 15Q0 21 -30 16T-62 6Z',
        createGradient(['#b0b85c', '#78a450']),
      ),
      drawAt(18, -42, drawSmoke(38, '#fff0e0', 0.8)),
      drawRect(15, -42, 6, 10, '#b06c68'),
      drawAt(10, 0, drawAdobeHouse(30, 22), { scale: 1.45 }),
      drawAt(-36, 6, drawWell(), { scale: 1.15 }),
      drawStroke('M46 6V-12', DARK_WOOD, 1.2),
      drawFoliage(random, 46, -17, 7, 8, '#68ac58'),
      drawAt(26, 7, drawPot(TURQUOISE), { scale: 0.8 }),
    ],
  };
}
