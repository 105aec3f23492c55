import {
  type BuildingStyle,
  createGradient,
  darkenColor,
  drawArcade,
  drawArch,
  drawAt,
  drawBlock,
  drawCircle,
  drawCornice,
  drawCross,
  drawPath,
  drawRect,
  drawRoof,
  drawStroke,
  type Landmark,
  lightenColor,
  type Markup,
  createSequence,
} from '../../kit';

const STONE = '#e6c892';
const OPENING = '#54424a';
const STYLE: BuildingStyle = { wall: STONE, roof: '#c25a3a', window: OPENING, hasMasonry: true };

function drawPinnacle(x: number, y: number, height: number): Markup {
  return drawAt(x, y, [drawRoof('spire', 4, height, STONE), drawCircle(0, -height, 0.9, STONE)]);
}

function drawPilasters(xValues: number[], y: number, height: number): Markup {
  return xValues.map((x) => [
    drawRect(x - 1.6, y - height, 1, height, darkenColor(STONE, 0.4), 0.6),
    drawRect(x - 0.7, y - height, 1.6, height, lightenColor(STONE, 0.2)),
  ]);
}

function drawTier(y: number, width: number, height: number, archCount: number): Markup {
  const depth = width * 0.22;
  return drawAt(0, y, [
    drawAt(depth / 2, 0, [
      drawBlock(width - depth, height, depth, STYLE),
      drawArcade(0, -3, width * 0.62, archCount, height * 0.62, OPENING, lightenColor(STONE)),
      drawPilasters([-width * 0.33, width * 0.35], 0, height),
    ]),
    drawCornice(0, -height, width + 4, STONE),
    [-1, 1].map((side) => drawPinnacle(side * width * 0.5, -height - 1, 8)),
  ]);
}

function drawBaroqueTower(x: number): Markup {
  return drawAt(x, -12, [
    drawAt(0, -113, [
      drawRoof('dome', 11, 9, '#cfae78'),
      drawRoof('spire', 5, 19, STONE),
      drawCross(0, -18, 6, OPENING),
    ]),
    drawTier(-100, 13, 13, 1),
    drawTier(-82, 19, 18, 1),
    drawTier(-58, 24, 24, 2),
    drawAt(2.5, 0, [
      drawBlock(22, 58, 5, STYLE),
      drawPilasters([-8.5, 9], 0, 58),
      [-8, -26, -43].map((y) => drawArch(0, y, 4.4, 9, OPENING, lightenColor(STONE))),
    ]),
    [-21, -58].map((y) => drawCornice(0, y, 30, STONE)),
    [-14, 14].map((offset) => drawPinnacle(offset, -59, 10)),
  ]);
}

function drawCentralFront(): Markup {
  const gable =
    'M-21 0V-56Q-13 -57 -12 -68V-74Q-7 -75 -6.5 -82V-92Q0 -99 6.5 -92V-82Q7 -75 12 -74V-68Q13 -57 21 -56V0Z';
  return drawAt(0, -12, [
    drawPath(gable, createGradient([lightenColor(STONE, 0.2), STONE])),
    drawStroke(gable, darkenColor(STONE, 0.25), 0.8),
    drawPilasters([-17, -8, 8.5, 17.5], 0, 54),
    drawArch(0, 0, 10, 18, '#4a6052', darkenColor(STONE, 0.2)),
    drawArch(0, -27, 10, 21, '#5d7186', darkenColor(STONE, 0.2)),
    drawArch(0, -56, 8, 13, '#5d7186', darkenColor(STONE, 0.2)),
    drawStroke('M0 -28V-47M-4.5 -34h9M-4.5 -40h9M0 -57V-68M-3.5 -62h7', lightenColor(STONE), 0.6),
    [-12.6, 12.8].map((x) => [-3, -29].map((y) => drawArch(x, y, 4, 13, OPENING))),
    drawArch(0, -80, 5.5, 11, OPENING),
    drawStroke('M0 -81v-5', lightenColor(STONE), 1.8),
    drawCornice(0, -23, 42, STONE),
    drawCornice(0, -52, 42, STONE),
    drawCornice(0, -74, 26, STONE),
    [-12, 12].map((x) => drawPinnacle(x, -75, 9)),
    drawCross(0, -95, 8, OPENING),
  ]);
}

function drawWing(x: number): Markup {
  return drawAt(x, -4, [
    drawBlock(32, 36, 3, { ...STYLE, wall: darkenColor(STONE, 0.07) }),
    drawPath('M-21 -36L-16 -43H14L18 -36Z', STYLE.roof),
    drawArcade(0, -25, 30, 5, 8, OPENING),
    drawArcade(0, -8, 28, 3, 8, OPENING, lightenColor(STONE)),
    drawCornice(-1, -22, 36, STONE),
  ]);
}

export function drawCathedral(): Landmark {
  const stair = [
    drawBlock(96, 13, 2, { ...STYLE, wall: darkenColor(STONE, 0.12) }),
    drawPath('M-34 1L-12 -13H12L34 1Z', lightenColor(STONE, 0.12)),
    drawStroke('M-34 0L-12 -14H12L34 0M-20 -8L-8 0M20 -8L8 0', darkenColor(STONE, 0.35), 1.2),
    drawArch(0, 1, 7, 9, OPENING),
  ];
  const square = [
    drawPath('M-78 -8H78L88 12Q0 22 -88 12Z', '#dcc79c'),
    drawStroke(
      createSequence(9, (index) => `M${(index - 4) * 17} 0L${(index - 4) * 20} 13`).join(''),
      '#b9a37e',
      0.6,
      0.7,
    ),
  ];
  return {
    width: 156,
    height: 150,
    markup: [
      square,
      [-61, 63].map(drawWing),
      [-33, 33].map(drawBaroqueTower),
      drawCentralFront(),
      stair,
    ],
  };
}
