import { drawHorreo, GRANITE, OPENING, STONE_AND_TILE, WHITE_AND_TILE } from './wayside';
import {
  drawArcade,
  drawArch,
  drawAt,
  drawBattlements,
  drawBlock,
  drawCircle,
  drawCornice,
  drawCross,
  drawCylinder,
  drawGabledHall,
  drawGlow,
  drawHouse,
  drawMasonry,
  drawRect,
  drawRock,
  drawRoof,
  drawStroke,
  drawTower,
  type Landmark,
  lightenColor,
  type Markup,
  type Random,
  createSequence,
  toEmissive,
} from '../../kit';

export function drawNegreira(): Landmark {
  const turret = [
    drawCylinder(15, 15, 48, GRANITE),
    drawMasonry(14, 46, GRANITE),
    drawAt(0, -48, drawBattlements(17, GRANITE)),
    drawCornice(0, -46, 18, GRANITE),
    drawArch(1, -28, 3, 7, OPENING),
  ];
  const gallery = [
    drawBlock(62, 36, 0, STONE_AND_TILE),
    drawAt(0, -36, drawBattlements(62, GRANITE)),
    drawArcade(0, 0, 60, 3, 18, '#5f7048', lightenColor(GRANITE)),
    drawArcade(0, -25, 56, 5, 7, OPENING),
    drawCornice(0, -22, 62, GRANITE),
  ];
  return {
    width: 120,
    height: 58,
    markup: [
      drawAt(46, -2, drawHouse(30, 29, STONE_AND_TILE)),
      drawAt(-14, 0, gallery),
      [-50, 22].map((x) => drawAt(x, 1, turret)),
    ],
  };
}

export function drawOlveiroa(): Landmark {
  return {
    width: 120,
    height: 70,
    markup: [
      drawAt(38, -34, drawHorreo(36)),
      drawAt(-32, -36, drawHorreo(30, '#8d8a86')),
      drawAt(6, 2, drawHorreo(54), { scale: 1.3 }),
    ],
  };
}

export function drawCorcubion(): Landmark {
  const drawGlazedHouse = (x: number, height: number, wall: string): Markup =>
    drawAt(x, 0, [
      drawHouse(21, height, { ...WHITE_AND_TILE, wall }),
      drawRect(-9.5, -height + 2, 19, height - 11, '#ffffff'),
      createSequence((height - 11) / 8, (row) =>
        createSequence(5, (column) =>
          drawRect(-8.4 + column * 3.5, -height + 3.4 + row * 8, 2.6, 5, '#7fa9bd'),
        ),
      ),
    ]);
  return {
    width: 108,
    height: 70,
    markup: [
      drawAt(-6, -10, drawTower(14, 44, 'spire', { ...STONE_AND_TILE, roof: GRANITE })),
      [
        [38, 20],
        [15, 28],
        [-10, 20],
        [-33, 28],
      ].map(([x, height], index) =>
        drawGlazedHouse(x, height, ['#f3d38b', '#fbf1dc', '#e9a58a', '#cfe0dc'][index]),
      ),
      drawStroke('M-62 11H44M-50 15H10', '#ffffff', 1.2, 0.55, '26 6'),
      drawAt(-2, 10, drawBlock(116, 10, 0, STONE_AND_TILE)),
      drawCornice(-2, 1, 118, GRANITE),
    ],
  };
}

export function drawFisterra(): Landmark {
  const lamp = toEmissive('#fff0b0');
  const tower = [
    drawCylinder(17, 15, 56, GRANITE),
    drawMasonry(14, 54, GRANITE),
    drawArch(1, -40, 3, 7, OPENING),
    drawRect(-5.5, -68, 11, 12, lamp),
    drawStroke('M-5.5 -57v-11M0 -57v-11M5.5 -57v-11M-10 -56v-4h20v4', '#5b6577', 0.7),
    drawCornice(0, -55, 22, GRANITE),
    drawAt(0, -68, drawRoof('dome', 14, 8, '#7b8794')),
    drawGlow(0, -63, 20, '#fff3bd', 0.55),
  ];
  const house = [
    drawHouse(48, 29, WHITE_AND_TILE),
    [-23, 23].map((x) => drawRect(x - 1.4, -28, 2.8, 28, GRANITE)),
    drawRect(-24, -2.5, 48, 2.5, GRANITE),
  ];
  return { width: 76, height: 82, markup: [drawAt(2, -6, tower), drawAt(6, 0, house)] };
}

export function drawMuxia(random: Random): Landmark {
  const style = { ...STONE_AND_TILE, wall: '#e0c9a2' };
  const church = [
    drawGabledHall(32, 30, 44, style),
    drawArch(0, 0, 8, 14, '#3d6b5a', lightenColor(GRANITE)),
    drawCircle(0, -25, 3, OPENING),
    [-19, 19].map((x) =>
      drawAt(x, 0, [
        drawTower(14, 52, 'spire', { ...style, roof: style.wall }),
        drawCross(0, -74, 5, OPENING),
      ]),
    ),
  ];
  const rocks = [
    [-44, 4, 26, 12],
    [48, 2, 24, 15],
    [30, 8, 22, 9],
    [-20, 8, 18, 7],
  ].map(([x, y, width, height]) => drawAt(x, y, drawRock(random, width, height, '#d9b998')));
  return { width: 116, height: 80, markup: [drawAt(16, 0, church), rocks] };
}
