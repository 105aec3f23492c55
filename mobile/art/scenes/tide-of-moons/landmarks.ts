import { CHALK, CORAL, DRIFTWOOD, drawCoralBranch, INK, MOON_COLORS, SHELL } from './shoreLife';
import {
  createGradient,
  darkenColor,
  drawArch,
  drawAt,
  drawBoat,
  drawCircle,
  drawClipped,
  drawEllipse,
  drawGabledHall,
  drawGlow,
  drawPath,
  drawRect,
  drawRock,
  drawSmoke,
  drawSoftEllipse,
  drawStroke,
  type Landmark,
  lightenColor,
  type Markup,
  type Random,
  createSequence,
  samplePath,
  toEmissive,
} from '../../kit';
import { spreadAngles, traceEllipse, traceSparkle } from '../../kit/outlines';

const STONE = '#a68ca8';

function drawStilts(width: number, height: number): Markup {
  const half = width / 2;
  return [
    drawStroke(
      `M${-half + 3} ${-height}L${half - 1} -5M${half - 3} ${-height}L${-half + 1} -5`,
      DRIFTWOOD,
      0.8,
    ),
    drawStroke(
      `M${-half + 3} ${-height}L${-half} 0M0 ${-height}V-3M${half - 3} ${-height}L${half} 0`,
      darkenColor(DRIFTWOOD, 0.15),
      1.9,
    ),
    drawRect(-half - 3, -height - 1.5, width + 6, 3, '#c79a78'),
  ];
}

export function drawTideOffice(): Landmark {
  return {
    width: 64,
    height: 106,
    markup: [
      drawStilts(52, 30),
      drawAt(7, -31, [
        drawGabledHall(34, 58, 15, { wall: CHALK, roof: '#2a8c9c', window: INK }),
        drawArch(-6, 0, 10, 18, CORAL),
        drawArch(9, -8, 6, 10, '#ffd27e'),
        drawArch(-7, -25, 6, 10, INK),
        drawArch(7, -25, 6, 10, INK),
        drawAt(0, -51, [
          drawCircle(0, 0, 11, '#e0b050'),
          drawCircle(0, 0, 9.4, INK),
          spreadAngles(5).map((rotation, index) =>
            drawAt(0, 0, drawCircle(0, -6.4, 1.7, MOON_COLORS[index]), { rotation }),
          ),
          drawStroke('M0 0l3 4', CHALK, 1.1),
        ]),
      ]),
      drawStroke(
        'M-28 -31L-42 2M-22 -31L-36 2M-31 -24h6M-34 -17h6M-37 -10h6M-40 -3h6',
        DRIFTWOOD,
        1.1,
      ),
    ],
  };
}

export function drawMeasuringPost(random: Random): Landmark {
  return {
    width: 56,
    height: 134,
    markup: [
      drawRect(-4.5, -128, 9, 124, CHALK),
      createSequence(8, (index) => drawRect(-4.5, -128 + index * 16, 9, 8, CORAL)),
      drawRect(-4.5, -128, 3, 124, '#5a4a8c', 0.25),
      drawPath('M-7 -128L0 -139L7 -128Z', INK),
      MOON_COLORS.map((color, index) => {
        const [x, y, radius] = [index % 2 === 0 ? 20 : -20, -34 - index * 20, 10.5 - index];
        return [
          drawStroke(`M0 ${y}H${x}`, INK, 1.4),
          drawGlow(x, y, 22, color, 0.7),
          drawCircle(x, y, radius + 1.4, INK),
          drawCircle(x, y, radius, darkenColor(color, 0.14)),
          drawCircle(x + 1, y - 1, radius - 1.5, color),
          drawCircle(x + 2, y - 2, 1.6, darkenColor(color, 0.14)),
        ];
      }),
      drawRock(random, 34, 14, STONE),
      drawAt(17, 4, drawRock(random, 16, 8, STONE)),
    ],
  };
}

function drawStall(stiltHeight: number, color: string): Markup {
  return [
    drawStilts(36, stiltHeight),
    drawAt(0, -stiltHeight - 1, [
      drawRect(-15, -24, 30, 24, '#6a4a64'),
      drawGlow(0, -14, 18, '#ffd27e', 0.9),
      drawStroke('M-16 0V-24M16 0V-24', DRIFTWOOD, 1.6),
      createSequence(6, (index) => drawCircle(-12 + index * 4.8, -10, 2.4, MOON_COLORS[index % 5])),
      drawRect(-17, -9, 34, 8, '#dcb088'),
      createSequence(7, (index) =>
        drawPath(
          `M${-14 + index * 4} -36h4L${-15 + index * 6} -23a3 3 0 0 1 -6 0Z`,
          index % 2 === 0 ? color : CHALK,
        ),
      ),
      drawStroke('M0 -36v-9', DRIFTWOOD, 0.8),
      drawPath('M0 -45l8 2.4l-8 2.4Z', color),
    ]),
  ];
}

export function drawStiltMarket(): Landmark {
  return {
    width: 140,
    height: 96,
    markup: [
      drawAt(0, -8, drawStall(46, '#f0a83c')),
      drawAt(-46, 0, drawStall(34, CORAL)),
      drawAt(46, 0, drawStall(40, '#1f94a8')),
      drawStroke('M-26 -35L-18 -54M20 -54L27 -41', '#c79a78', 2.4),
      drawAt(-22, 14, drawBoat('#1f7c9c'), { rotation: -12, scale: 1.3 }),
      drawAt(34, 17, drawBoat(CORAL), { rotation: 10, scale: 1.2 }),
    ],
  };
}

export function drawMoonPool(radius: number, color: string): Markup {
  return [
    drawEllipse(0, 3, radius + 4, radius * 0.6 + 3, darkenColor(STONE, 0.2)),
    drawEllipse(0, 0, radius + 4, radius * 0.6 + 3, '#f4dcd8'),
    drawEllipse(0, 0, radius, radius * 0.6, '#123c64'),
    drawEllipse(0, 1.5, radius - 1, radius * 0.6 - 1.5, createGradient(['#1a5c88', '#2a9cac'])),
    drawSoftEllipse(0, 1, radius, radius * 0.6, color, 0.6),
    drawEllipse(0, 1, radius * 0.38, radius * 0.31, color),
    drawStroke(
      `M${-radius * 0.6} 4h${radius * 0.5}M${radius * 0.1} -1h${radius * 0.5}`,
      '#5cb0c0',
      0.7,
    ),
  ];
}

export function drawThrowingRock(random: Random): Landmark {
  const outline =
    'M-36 0L-28 -24L-24 -30L-16 -62L-10 -68L-4 -100L34 -102L36 -88L28 -70L27 -46L22 -36L28 0Q-4 9 -36 0Z';
  const traceSteps = (x: number, y: number, sign: number): string =>
    `M${x} ${y}${`v-4h${sign * 4.6}`.repeat(8)}`;
  return {
    width: 76,
    height: 124,
    markup: [
      drawEllipse(-4, 2, 54, 15, '#a4f0e4', 0.35),
      drawStroke(traceEllipse(-4, 2, 42, 10), CHALK, 1.6, 0.85, '30 6 12 5'),
      drawPath(outline, createGradient(['#f0c4b4', '#c49ca8', '#7c7498'])),
      drawClipped(outline, [
        drawPath('M-40 10V-104H8L2 -74L-4 -62L-6 -34L-14 -22L-12 10Z', '#4a4484', 0.42),
        drawStroke('M-20 -88l60 8M-20 -72l60 8M-30 -50l60 8M-40 -28l70 9', '#6a5888', 1, 0.35),
        drawRect(-40, -7, 80, 16, '#2c6878', 0.6),
      ]),
      drawStroke(
        traceSteps(-22, 0, 1) + traceSteps(19, -34, -1) + traceSteps(-12, -68, 1),
        CHALK,
        1.7,
      ),
      drawEllipse(15, -101, 21, 4, '#8cc894'),
      drawStroke('M10 -102v-11M26 -102v-11M2 -101v-7h4v7', DRIFTWOOD, 1.3),
      drawRect(8, -115, 20, 3, '#b87850'),
      drawPath('M11 -115l1 -3l4 1l4 -1l1 3Z', CHALK),
      drawGlow(25, -120, 14, '#ffd27e', 0.9),
      drawCircle(25, -119, 2.4, '#fff0b8'),
      drawAt(34, 8, drawRock(random, 18, 13, STONE)),
    ],
  };
}

export function drawCoralArch(random: Random, color: string): Markup {
  const arch = 'M-34 0C-40 -30 -26 -52 0 -52S40 -30 34 0';
  const points = samplePath(arch, 12);
  return [
    points.map(([x, y], index) =>
      drawAt(x, y, drawCoralBranch(random, random.between(6, 9), color, 2), {
        rotation: (index / (points.length - 1) - 0.5) * 130,
      }),
    ),
    drawStroke(arch, darkenColor(color, 0.22), 12),
    drawAt(1, -1.6, drawStroke(arch, color, 8.6)),
    samplePath(arch, 4.5).map(([x, y]) =>
      drawCircle(
        x + random.between(-2, 4),
        y + random.between(-4, 1),
        random.between(0.6, 1.5),
        lightenColor(color, 0.45),
      ),
    ),
    [-35, 35].map((x) =>
      drawPath(
        `M${x - 11} 5a11 10 0 0 1 22 0q-11 4 -22 0Z`,
        createGradient([lightenColor(color, 0.3), darkenColor(color, 0.2)]),
      ),
    ),
    createSequence(6, () =>
      drawAt(
        random.between(-50, 50),
        random.between(-86, -56),
        drawPath('M0 4Q-4 -2 0 -2.6Q4 -2 0 4Z', '#f0ffff', 0.9),
      ),
    ),
  ];
}

export function drawTideline(random: Random): Landmark {
  return {
    width: 140,
    height: 56,
    markup: [
      samplePath('M-76 -18Q-40 8 0 0T70 2', 15).map(([x, y], index) => [
        drawGlow(x, y - 4, 14, '#ffffff', 0.9),
        drawAt(x, y, SHELL.draw(random, [CORAL, '#a48cec', '#f4b040'][index % 3]), { scale: 1.6 }),
      ]),
      drawStroke('M4 -12L6 -60', DRIFTWOOD, 1.9),
      drawPath('M6 -60q10 -2 17 4t17 4q-9 7 -18 5t-16 4Z', '#1f94a8'),
      drawPath(traceSparkle(14, -52, 4.4), CHALK),
      drawAt(4, -11, drawRock(random, 15, 7, STONE)),
    ],
  };
}

export function drawDryBoat(): Landmark {
  const hull = 'M-42 -26Q0 -16 44 -32Q42 0 20 2H-24Q-42 -2 -42 -26Z';
  return {
    width: 92,
    height: 70,
    markup: [
      drawStroke(traceEllipse(0, 1, 44, 7), CHALK, 1, 0.8, '30 6'),
      drawAt(-12, -66, drawSmoke(26, CHALK, 0.7)),
      drawStroke('M-14 -44v-14l2 -4', INK, 3),
      drawRect(-24, -44, 42, 26, CHALK),
      drawRect(-24, -44, 8, 26, '#d4c4d4'),
      drawPath('M-28 -43Q-3 -56 22 -43v2H-28Z', CORAL),
      [-7, 8].map((x) => [
        drawCircle(x, -33, 4.4, '#e0b050'),
        drawCircle(x, -33, 3, toEmissive('#fff0b8')),
      ]),
      drawStroke('M30 -28V-70M30 -68L44 -32M30 -68L20 -45', DRIFTWOOD, 0.9),
      drawPath('M30 -70l11 3l-11 3Z', '#f0a83c'),
      [-34, 24, 35].map((x) => [
        drawCircle(x, -30, 4.6, '#3f9468'),
        drawCircle(x - 2, -33, 2, '#ec3c50'),
        drawCircle(x + 2.4, -31, 2, '#ff6470'),
      ]),
      drawPath(hull, createGradient(['#1a5c88', '#2a8cb0'], 'right')),
      drawClipped(hull, [
        drawStroke('M-44 -18Q0 -8 46 -24M-44 -11Q0 -1 46 -17', INK, 0.7),
        drawRect(-44, -3, 90, 8, CORAL),
      ]),
      drawStroke('M-42 -26Q0 -16 44 -32', CHALK, 2.8),
      drawStroke(traceEllipse(-18, -13, 4), CHALK, 2.4),
      drawStroke(traceEllipse(-18, -13, 4), CORAL, 2.4, 1, '1 5.3'),
    ],
  };
}
