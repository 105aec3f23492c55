import { ROPE, WOOD } from './islands';
import {
  createGradient,
  darkenColor,
  drawArch,
  drawAt,
  drawBlock,
  drawCircle,
  drawClipped,
  drawCylinder,
  drawEllipse,
  drawFoliage,
  drawHouse,
  drawPath,
  drawRect,
  drawRoof,
  drawSoftEllipse,
  drawStroke,
  type Landmark,
  lightenColor,
  type Markup,
  mixColors,
  offsetLine,
  traceLine,
  type Random,
  createSequence,
  samplePath,
  type Species,
} from '../../kit';
import { spreadAngles, traceEllipse, traceRays } from '../../kit/outlines';

export const CLOTH = '#fff8e8';
export const FLAG_COLORS = ['#ec5c54', '#fcc840', '#2c94b8', CLOTH];

export const PEAR_TREE: Species = {
  width: 36,
  height: 44,
  hasShadow: true,
  draw: (random, color) => [
    drawStroke('M0 0Q-2 -9 0 -22M-1 -10l-8 -10M-1 -12l9 -9', '#6c4848', 2.6),
    [
      [0, -33, 12, 11],
      [-10, -23, 10, 8],
      [10, -23, 10, 8],
    ].map(([x, y, radiusX, radiusY]) =>
      drawFoliage(random, x + random.between(-1.5, 1.5), y, radiusX, radiusY, color),
    ),
    createSequence(14, (index) =>
      drawCircle(
        random.between(-13, 14),
        random.between(-36, -19),
        random.between(0.7, 1.4),
        index % 4 === 0 ? '#9cd070' : mixColors(color, '#ffffff', 0.8),
      ),
    ),
  ],
};

function drawRope(pathData: string, width: number): Markup {
  const line = samplePath(pathData, Math.max(width * 0.6, 1.6));
  const [left, right] = [-0.42, 0.42].map((ratio) => offsetLine(line, () => width * ratio));
  const twists = right.slice(1).map((point, index) => traceLine([left[index], point]));
  return [
    drawStroke(pathData, WOOD, width + 1.2),
    drawStroke(pathData, ROPE, width),
    drawStroke(twists.join(''), '#b07c40', width * 0.15),
  ];
}

export function drawBunting(pathData: string): Markup {
  return [
    drawStroke(pathData, WOOD, 0.7),
    samplePath(pathData, 10)
      .slice(1, -1)
      .map(([x, y], index) => drawPath(`M${x - 3.4} ${y}h6.8l-3.4 8Z`, FLAG_COLORS[index % 4])),
  ];
}

export function drawMast(height: number): Markup {
  return [
    drawStroke(`M0 ${-height * 0.7}L-12 2M0 ${-height * 0.7}L12 2`, WOOD, 0.6),
    drawStroke(`M0 0V${-height}`, WOOD, 3.6),
    drawStroke(`M0 ${-height * 0.7}v-4`, ROPE, 4.4),
    drawPath(`M1 ${-height}q8 -3 14 1t14 0q-6 7 -14 5t-14 4Z`, FLAG_COLORS[0]),
  ];
}

export function drawRopewalk(): Landmark {
  return {
    width: 120,
    height: 44,
    markup: [
      drawHouse(84, 18, { wall: '#f4e0bc', roof: '#c85c48', window: '#3c5078' }),
      drawAt(52, -17, [
        drawStroke('M-8 19L0 0L8 19', WOOD, 2),
        drawStroke(traceRays(0, 17, spreadAngles(10)), WOOD, 1.2),
        drawRope(traceEllipse(0, 0, 17), 2.6),
        drawCircle(0, 0, 3, WOOD),
      ]),
      [-30, -6, 20].map((x, index) =>
        createSequence(3, (turn) =>
          drawRope(traceEllipse(x, 13 + (index % 2) * 5 - turn * 2.4, 7, 2.8), 1.7),
        ),
      ),
    ],
  };
}

export function drawWindmill(): Landmark {
  const sail = [
    drawPath('M1 -10H12Q16 -28 13 -46H1Z', CLOTH),
    drawPath('M1 -39H14L13 -46H1Z', FLAG_COLORS[0]),
    drawStroke('M1 -17h12M1 -24h13M1 -31h13M7 -10v-36', '#c8a880', 0.5),
    drawStroke('M0 0V-49', WOOD, 1.8),
  ];
  return {
    width: 80,
    height: 104,
    markup: [
      drawCylinder(42, 26, 60, '#fcecd0'),
      drawArch(3, 2, 10, 16, '#2c84a8', CLOTH),
      drawArch(3, -30, 5, 8, '#3c5078'),
      drawStroke('M-22 -21Q0 -16 22 -21', WOOD, 2),
      drawAt(0, -59, drawRoof('dome', 32, 20, '#c85c48')),
      drawAt(3, -62, [
        spreadAngles(4, 28, 298).map((rotation) => drawAt(0, 0, sail, { rotation })),
        drawCircle(0, 0, 3.2, WOOD),
      ]),
    ],
  };
}

/** Returns a waterfall that drops from the origin, then curls left and back up as mist. */
export function drawUpsideFalls(random: Random): Markup {
  const course = 'M0 0C0 40 -4 74 -44 74S-104 30 -98 -34';
  const points = samplePath(course, 3);
  return [
    ['#f87878', '#fcc860', '#98e088', '#70b8f8', '#a890f0'].map((color, index) =>
      drawStroke(
        `M${-104 + index * 3.6} -36A${64 - index * 3.6} ${60 - index * 3.6} 0 0 1 ${24 - index * 3.6} -52`,
        createGradient(
          [
            [0, color],
            [0.6, color],
            [1, color, 0],
          ],
          'right',
        ),
        3.8,
        0.85,
      ),
    ),
    drawStroke(
      course,
      createGradient(
        [
          [0, '#ffffff', 0.1],
          [0.3, '#d8f8ff'],
          [1, '#58c4ec'],
        ],
        'right',
      ),
      22,
    ),
    [-7, -2, 3, 8].map((offset) =>
      drawAt(
        offset,
        offset * 0.7,
        drawStroke(
          course,
          '#ffffff',
          1.2,
          0.85,
          `${random.between(10, 26)} ${random.between(6, 14)}`,
        ),
      ),
    ),
    points
      .slice(points.length * 0.55)
      .map(([x, y], index) =>
        drawCircle(
          x + random.between(-11, 11),
          y + random.between(-5, 5),
          2 + index * random.between(0.1, 0.3),
          index % 3 === 0 ? '#d8f0ff' : '#ffffff',
          0.7,
        ),
      ),
    drawSoftEllipse(0, 0, 18, 7, '#ffffff', 0.9),
  ];
}

export function drawFerryBasket(): Markup {
  const basket = 'M-17 30H17L13 50H-13Z';
  return [
    drawStroke('M0 0V8L-15 30M0 8L15 30', WOOD, 1),
    drawCircle(0, -1, 4.4, WOOD),
    drawCircle(0, -1, 2, ROPE),
    drawPath(
      'M-21 19Q0 -4 21 19q-5 4 -10.5 0q-5 4 -10.5 0q-5 4 -10.5 0q-5 4 -10.5 0Z',
      FLAG_COLORS[0],
    ),
    drawRect(-11, 22, 11, 9, '#2c94b8'),
    drawEllipse(6, 28, 5, 5, '#fcc840'),
    drawPath(basket, createGradient(['#a87040', '#e8b870'], 'right')),
    drawClipped(
      basket,
      createSequence(4, (row) =>
        drawStroke(`M${-18 + (row % 2) * 3} ${35 + row * 4}h36`, WOOD, 0.9, 0.6, '3 3'),
      ),
    ),
    drawRope('M-17 30H17', 2.4),
  ];
}

export function drawAlmanacHouse(): Landmark {
  const drawStorey = (width: number, height: number, wall: string): Markup => [
    drawBlock(width, height, 9, { wall, roof: WOOD, window: WOOD }),
    drawStroke(`M${-width / 2} 0V${-height}h${width}V0`, WOOD, 1.2),
    [-0.22, 0.22].map((ratio) => drawArch(ratio * width, -7, 6, 11, '#3c5078', CLOTH)),
    drawPath(`M${-width / 2 - 14} ${-height + 2}l5 -6h${width + 9}l5 6Z`, '#387c94'),
  ];
  const windsock = [
    drawPath('M0 -4L22 0v2L0 4Z', CLOTH),
    drawPath('M0 -4l6 1.1v6.3L0 4ZM12 -1.8l5 .9v3.4l-5 .4Z', FLAG_COLORS[0]),
  ];
  const vane = [
    drawStroke('M0 0V-14M-7 -11H7M-3 -5h6', WOOD, 0.9),
    drawPath('M10 -11l-5 -3v6ZM-5 -11l-4 -3h-3l2 3l-2 3h3Z', '#f4b428'),
  ];
  return {
    width: 84,
    height: 124,
    markup: [
      drawStroke('M20 -38H38V-56M-24 -62H-38v-6M12 -84H28V-98M-44 2V-36', WOOD, 1.2),
      drawAt(38, -54, windsock),
      drawAt(-38, -66, vane),
      drawAt(28, -96, windsock, { scale: 0.75 }),
      drawAt(-44, -34, vane),
      drawStorey(44, 30, '#e4d0b8'),
      drawArch(0, 0, 8, 15, FLAG_COLORS[0]),
      drawAt(2, -32, drawStorey(38, 26, '#fcd878'), { rotation: 6 }),
      drawAt(
        4,
        -60,
        [
          drawStorey(30, 24, CLOTH),
          drawAt(-4, -27, drawRoof('spire', 42, 28, '#387c94')),
          drawAt(-4, -53, vane, { scale: 1.2 }),
        ],
        { rotation: -7 },
      ),
    ],
  };
}

export function drawGreatKnot(): Landmark {
  const stone = '#b8b0c0';
  return {
    width: 70,
    height: 60,
    markup: [
      drawRope('M-10 -34L-108 -104', 3),
      drawRope('M-4 -36L-66 -92', 3.6),
      drawRope('M4 -36L-20 -112', 3),
      ['M-108 -101v-9', 'M-66 -89v-9', 'M-20 -109v-9'].map((stake) => drawStroke(stake, WOOD, 4.6)),
      drawCylinder(36, 28, 52, stone),
      drawEllipse(0, -51, 19, 7, darkenColor(stone, 0.25)),
      drawEllipse(0, -54, 19, 6, lightenColor(stone, 0.25)),
      [-12, -20, -28, -36].map((y) => drawRope(`M-17 ${y}Q0 ${y + 9} 17 ${y}`, 6.4)),
      drawRope('M0 -22C-20 -50 -46 -32 -32 -18Q-20 -10 0 -22', 6),
      drawRope('M0 -22C20 -50 46 -32 32 -18Q20 -10 0 -22', 6),
      drawRope('M-2 -20Q-10 4 -30 7', 6),
      drawRope('M2 -20Q12 6 34 4', 6),
      drawRope('M-4 -28q-3 7 0 13', 6.4),
      drawRope('M3 -28q3 7 0 13', 6.4),
    ],
  };
}

export function drawTeaTable(): Markup {
  return [
    drawStroke('M-22 0V-19M-22 -8h7V0M22 0V-19M22 -8h-7V0M0 0V-12M-5 1H5', WOOD, 1.6),
    drawPath('M-12 -15H12l1 7q-3 2 -6.5 0q-3 2 -6.5 0q-3 2 -6.5 0q-3 2 -6.5 0Z', FLAG_COLORS[0]),
    drawEllipse(0, -15, 12, 2.8, CLOTH),
    [-6, 6].map((x) => [
      drawPath(`M${x - 2.4} -19.4h4.8q0 4.4 -2.4 4.4t-2.4 -4.4Z`, '#2c94b8'),
      drawStroke(`M${x} -21q-2 -2 0 -4t0 -3`, '#ffffff', 0.7),
    ]),
  ];
}
