import {
  drawCruceiro,
  GRANITE,
  OPENING,
  STONE_AND_SLATE,
  STONE_AND_TILE,
  WHITE_AND_SLATE,
  WHITE_AND_TILE,
} from './wayside';
import {
  darkenColor,
  drawArcade,
  drawArch,
  drawAt,
  drawBattlements,
  drawBlock,
  drawCircle,
  drawCornice,
  drawCross,
  drawCylinder,
  drawEllipse,
  drawFoliage,
  drawGabledHall,
  drawHouse,
  drawHouses,
  drawMasonry,
  drawPath,
  drawRect,
  drawRoof,
  drawSmoke,
  drawStroke,
  type Landmark,
  lightenColor,
  type Markup,
  type Random,
  createSequence,
} from '../../kit';

function drawPortal(width: number, height: number): Markup {
  return [1.8, 1.55, 1.28, 1].map((scale, index) =>
    drawArch(
      0,
      0,
      width * scale,
      height + (width * (scale - 1)) / 2,
      [lightenColor(GRANITE), darkenColor(GRANITE, 0.25), GRANITE, '#6b3f30'][index],
    ),
  );
}

function drawBellGable(y: number, color: string): Markup {
  return drawAt(0, y, [
    drawBlock(15, 15, 2.5, { ...STONE_AND_TILE, wall: color }),
    drawArcade(0, -3, 14, 2, 9, OPENING),
    [-3.5, 3.5].map((x) => drawCircle(x, -7, 1.3, '#e5b650')),
    drawAt(-1, -15, drawRoof('spire', 17, 10, color)),
    drawCornice(-1, -14, 20, color),
    drawCross(-1, -24, 7, OPENING),
  ]);
}

export function drawSarria(random: Random): Landmark {
  const tower = [
    drawCylinder(24, 22, 54, GRANITE),
    drawMasonry(21, 52, GRANITE),
    drawAt(0, -54, drawBattlements(25, GRANITE)),
    drawCornice(0, -52, 26, GRANITE),
    drawArch(3, -36, 3, 8, OPENING),
    drawFoliage(random, -6, -24, 7, 14, '#4a7d3e'),
  ];
  const houses = drawHouses(
    [
      [-18, -6, 22, 20],
      [38, -4, 20, 13],
      [-28, 5, 20, 12],
      [16, 6, 26, 13],
    ],
    [WHITE_AND_SLATE, STONE_AND_SLATE],
  );
  return { width: 96, height: 68, markup: [drawAt(10, -8, tower), houses] };
}

export function drawPortomarin(): Landmark {
  const church = [
    drawBlock(36, 52, 26, STONE_AND_SLATE),
    drawAt(-31, -52, drawBattlements(26, darkenColor(GRANITE, 0.34))),
    drawAt(0, -52, drawBattlements(36, GRANITE)),
    drawArcade(-31, -16, 22, 3, 26, darkenColor(GRANITE, 0.5)),
    [-15, 15].map((x) =>
      drawAt(x, 0, [
        drawBlock(7, 59, 1.2, STONE_AND_SLATE),
        drawAt(0, -59, drawBattlements(8, GRANITE)),
      ]),
    ),
    drawCircle(0, -36, 9.6, lightenColor(GRANITE)),
    drawCircle(0, -36, 7.8, '#4b5670'),
    createSequence(8, (index) =>
      drawAt(0, -36, drawStroke('M0 -2.6V-7.6M-1 -2.6h2', lightenColor(GRANITE), 0.9), {
        rotation: index * 45,
      }),
    ),
    drawPortal(9, 15),
  ];
  const houses = drawHouses(
    [
      [46, -2, 20, 20],
      [-36, 6, 22, 12],
      [36, 8, 20, 12],
    ],
    [WHITE_AND_SLATE],
  );
  return { width: 112, height: 72, markup: [drawAt(4, -4, church), houses] };
}

export function drawPalasDeRei(): Landmark {
  const church = [
    drawBellGable(-36, GRANITE),
    drawGabledHall(34, 28, 36, STONE_AND_SLATE),
    drawPortal(9, 15),
    drawCircle(0, -28, 2.8, OPENING),
  ];
  return {
    width: 110,
    height: 76,
    markup: [
      drawAt(-2, -2, church, { scale: 1.15 }),
      drawAt(40, 4, drawCruceiro(), { scale: 1.15 }),
    ],
  };
}

export function drawArzua(): Landmark {
  const drawCheese = (x: number, y: number): Markup => [
    drawEllipse(x, y, 4.6, 2.8, '#e9b23f'),
    drawEllipse(x, y - 1.2, 4, 1.6, '#ffdf7e'),
  ];
  const stall = [
    drawStroke('M-11 0V-20M11 0V-20', '#7a5238', 1.3),
    drawRect(-12, -7, 24, 5, '#96653f'),
    [-5, 5].map((x) => drawCheese(x, -9)),
    drawCheese(0, -12.6),
    createSequence(6, (index) =>
      drawPath(
        `M${index * 4.6 - 13.8} -23h4.6v5a2.3 2.3 0 0 1 -4.6 0Z`,
        index % 2 === 0 ? '#fff6e2' : '#3f7fb0',
      ),
    ),
  ];
  return {
    width: 116,
    height: 62,
    markup: [
      drawAt(6, -44, drawSmoke(30)),
      drawAt(0, -6, drawHouse(42, 21, STONE_AND_TILE), { scale: 1.15 }),
      drawHouses([[-30, 3, 28, 13]], [WHITE_AND_TILE]),
      drawAt(40, 3, stall, { scale: 1.15 }),
    ],
  };
}

export function drawPedrouzo(): Landmark {
  const chapel = [
    drawBellGable(-28, '#fbf1dc'),
    drawGabledHall(28, 22, 24, WHITE_AND_TILE),
    [-13, 13].map((x) => drawRect(x - 1.5, -22, 3, 22, GRANITE)),
    drawArch(0, 0, 8, 13, '#3d6b5a', GRANITE),
    drawCircle(0, -21, 2.4, OPENING),
  ];
  const fountain = [
    drawBlock(12, 16, 2, STONE_AND_TILE),
    drawAt(-1, -16, drawRoof('pyramid', 17, 6, GRANITE)),
    drawArch(0, -5, 5, 8, OPENING),
    drawEllipse(0, 0, 11, 4, GRANITE),
    drawEllipse(0, -0.8, 9, 2.6, '#7cc3d4'),
    drawStroke('M0 -8V-1', '#e4f7fb', 1),
  ];
  return {
    width: 104,
    height: 72,
    markup: [drawAt(-6, -2, chapel, { scale: 1.2 }), drawAt(38, 2, fountain, { scale: 1.15 })],
  };
}
