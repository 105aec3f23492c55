import * as kit from '../../kit';
import { parseRows } from '../../kit/slopes';

const STONE: kit.BuildingStyle = {
  wall: '#f8dcac',
  roof: '#d4633c',
  window: '#54425a',
  hasMasonry: true,
};
const WHITE: kit.BuildingStyle = { wall: '#fffdf8', roof: '#de7044', window: '#2a6cb0' };
const PAINTED = ['#ffd98a', '#fffdf8', '#f7b094', '#cfe6ee'].map((wall) => ({ ...WHITE, wall }));
const DOOR_COLORS = ['#1f78c8', '#e2503c', '#22a078', '#f2b430'];

function drawChurch(style: kit.BuildingStyle, top: kit.RoofShape | 'battlements'): kit.Markup {
  return [
    kit.drawAt(19, 0, kit.drawTower(16, 52, top, style)),
    kit.drawGabledHall(26, 26, 20, style),
    kit.drawCircle(0, -22, 4.4, kit.lightenColor(style.wall)),
    kit.drawCircle(0, -22, 3.2, style.window),
    kit.drawArch(0, 0, 8, 13, style.window),
  ];
}

export function drawWatchtower(height: number): kit.Markup {
  return [
    kit.drawCylinder(20, 16, height, STONE.wall),
    kit.drawMasonry(15, height, STONE.wall),
    kit.drawAt(0, -height + 3, kit.drawCylinder(19, 20, 5, STONE.wall)),
    kit.drawAt(0, -height - 2, kit.drawBattlements(20, STONE.wall)),
    kit.drawArch(2, -height * 0.5, 3, 6, STONE.window),
  ];
}

function drawLighthouse(height: number): kit.Markup {
  return [
    kit.drawCylinder(12, 8, height, WHITE.wall),
    kit.drawRect(-3.4, -height - 7, 6.8, 7, '#ffd45e'),
    kit.drawRect(-6.4, -height - 1, 12.8, 2, '#d8443c'),
    kit.drawAt(0, -height - 7, kit.drawRoof('dome', 9, 5, '#d8443c')),
    kit.drawArch(1, -height * 0.5, 2.2, 4.4, WHITE.window),
  ];
}

function drawArcadedHouse([x, y, width, height]: number[], style: kit.BuildingStyle): kit.Markup {
  return kit.drawAt(x, y, [
    kit.drawHouse(width, height, style),
    kit.drawRect(-width / 2, -10.5, width, 10.5, style.wall),
    kit.drawArcade(0, 0, width, Math.round(width / 9), 9, '#56608c'),
  ]);
}

/** The monastery of Sant Feliu: the Porta Ferrada between its two towers. */
export function drawPortaFerrada(): kit.Landmark {
  const markup = [
    kit.drawAt(4, -8, kit.drawGabledHall(34, 36, 6, STONE)),
    kit.drawAt(-30, -2, drawWatchtower(50)),
    kit.drawAt(32, -2, kit.drawTower(20, 54, 'battlements', STONE)),
    kit.drawBlock(44, 29, 2, STONE),
    kit.drawArcade(0, -19, 40, 9, 6, STONE.window),
    [-13, 0, 13].map((x) => [
      kit.drawCircle(x, -10, 5.2, STONE.window),
      kit.drawRect(x - 3.8, -9, 7.6, 9, STONE.window),
    ]),
    kit.drawCornice(0, -28, 47, STONE.wall),
  ];
  return { width: 90, height: 60, markup };
}

export function drawPalamos(): kit.Landmark {
  const markup = [
    kit.drawAt(-6, -30, drawChurch(STONE, 'spire'), { scale: 0.85 }),
    kit.drawHouses(
      parseRows(
        '-42,-22,22,20 38,-22,24,20 -54,-4,22,20 -26,-4,22,29 2,-4,22,20 30,-4,22,29 56,-4,20,20',
      ),
      PAINTED,
    ),
    kit.drawPath('M-76 -5H92L104 14H88L80 3H-76Z', '#f6e6c8'),
    kit.drawPath('M-76 3H80L88 14H104V21H87L79 10H-76Z', '#b8907c'),
    kit.createSequence(10, (index) => kit.drawCircle(-68 + index * 15.5, 6, 1.7, '#4a4058')),
    [-40, -14, 44].map((x, index) =>
      kit.drawPath(`M${x - 8} 1q3 -8 8 -5t9 5Z`, DOOR_COLORS[index]),
    ),
    kit.drawAt(95, 12, drawLighthouse(34)),
  ];
  return { width: 160, height: 84, markup };
}

export function drawLlafranc(): kit.Landmark {
  const markup = [
    kit.drawAt(88, -52, [kit.drawAt(0, -8, drawLighthouse(32)), kit.drawHouse(28, 12, WHITE)]),
    kit.drawHouses(
      parseRows('-30,-36,22,20 4,-38,24,12 -56,-18,22,20 -12,-20,24,20 22,-22,22,20 50,-20,20,20'),
      [WHITE],
    ),
    parseRows('-62,0,26,20 -28,-1,28,29 6,-1,28,20 40,-4,26,20').map((house) =>
      drawArcadedHouse(house, WHITE),
    ),
    parseRows('-45,-8 -12,-14 24,-6 -70,-20').map(([x, y]) =>
      kit.drawFoliage(kit.createRandom(`${x}`), x, y, 5.5, 4, '#e8589c'),
    ),
  ];
  return { width: 150, height: 66, markup };
}

/** The vaulted fishermen's huts of S'Alguer. */
export function drawHuts(): kit.Markup {
  return DOOR_COLORS.map((color, index) => [
    kit.drawArch(index * 14 - 24, 0, 14, 15, '#c9a48c'),
    kit.drawArch(index * 14 - 21, 0, 13, 14, '#fff6e4'),
    kit.drawArch(index * 14 - 21, 0, 7, 9.5, color),
  ]);
}

/** Returns a hill lit from the right, whose outline is `pathData` and whose summit is at x = 0. */
function drawHill(pathData: string, colors: string[]): kit.Markup {
  return [
    kit.drawPath(
      pathData,
      kit.createGradient([
        [0, colors[0]],
        [0.45, colors[1]],
        [0.82, colors[2]],
        [1, colors[2], 0],
      ]),
    ),
    kit.drawClipped(
      pathData,
      kit.drawPath(
        'M-6 -140Q-2 -70 -22 -50T-30 0H-120V-140Z',
        kit.createGradient([
          [0.4, '#34407c', 0.32],
          [1, '#34407c', 0],
        ]),
      ),
    ),
  ];
}

export function drawBegur(random: kit.Random): kit.Landmark {
  const markup = [
    drawHill('M-104 4Q-56 -30 -36 -88H36Q54 -30 96 4Z', ['#c89470', '#4f8448', '#7c9c4c']),
    parseRows('-26,-78,22,16 28,-77,20,15 -6,-74,24,15 14,-72,16,11').map(([x, y, width, height]) =>
      kit.drawAt(x, y, kit.drawRock(random, width, height, '#dca088')),
    ),
    kit.drawAt(4, -86, [
      kit.drawBlock(54, 17, 10, STONE),
      kit.drawAt(-4, -17, kit.drawBattlements(62, STONE.wall)),
      kit.drawArch(8, 0, 7, 11, STONE.window),
    ]),
    kit.drawAt(-18, -85, drawWatchtower(26), { scale: 1.2 }),
    parseRows('-40,-62 40,-60 -22,-58 24,-56 -54,-42 52,-42 2,-56 -68,-26 66,-24').map(([x, y]) =>
      kit.drawFoliage(random, x, y, 10, 7, '#3f7f48'),
    ),
    kit.drawAt(38, -20, drawWatchtower(32)),
    kit.drawHouses(parseRows('-26,-28,22,20 8,-28,24,20 -52,-10,22,20 60,-6,20,20'), [
      WHITE,
      PAINTED[0],
    ]),
    kit.drawAt(-8, -6, drawWatchtower(28)),
    drawArcadedHouse([-30, 4, 30, 21], PAINTED[2]),
    drawArcadedHouse([26, 4, 34, 21], WHITE),
  ];
  return { width: 150, height: 120, markup };
}

export function drawTorroella(): kit.Landmark {
  const limestone = { ...STONE, wall: '#f0e0c0' };
  const markup = [
    drawHill('M-120 0Q-70 -26 -44 -58Q-26 -76 0 -76T44 -58Q64 -28 98 0Z', [
      '#e6dcd4',
      '#b8b4a8',
      '#a8b06c',
    ]),
    kit.drawStroke(
      'M-46 -52q20 -7 38 -3M8 -58q18 0 32 8M-62 -36q16 -6 30 -4M30 -40q14 1 24 8',
      '#7c7890',
      1,
      0.5,
    ),
    kit.drawAt(0, -72, [
      kit.drawBlock(40, 18, 0, limestone),
      kit.drawAt(0, -18, kit.drawBattlements(36, limestone.wall)),
      kit.drawArch(0, 0, 5, 9, STONE.window),
      [-21, 21].map((x) => kit.drawAt(x, 2, drawWatchtower(36), { scale: 0.66 })),
    ]),
    kit.drawAt(-4, -6, drawChurch(STONE, 'battlements'), { scale: 0.92 }),
    kit.drawHouses(
      parseRows('-48,-6,20,20 44,-6,22,20 -62,6,20,12 -28,6,22,12 26,8,22,12 58,6,18,12'),
      [STONE, PAINTED[0]],
    ),
  ];
  return { width: 140, height: 104, markup };
}

export function drawEscala(): kit.Landmark {
  const columns = [30, 30, 30, 17].map((height, index) =>
    kit.drawAt(44 + index * 10, -10, [
      kit.drawCylinder(5.4, 4.4, height, '#fff6e4'),
      kit.drawRect(-3.6, -height - 1, 7.2, 2, '#fff6e4'),
    ]),
  );
  const barrels = kit
    .parsePoints('18,6 26,7 22,-1')
    .map(([x, y]) =>
      kit.drawAt(x, y, [
        kit.drawPath('M-3 0Q-5 -4 -3 -8H3Q5 -4 3 0Z', '#a8683c'),
        kit.drawStroke('M-3.6 -2H3.6M-3.6 -6H3.6', '#54425a', 0.6),
      ]),
    );
  const markup = [
    kit.drawRect(37, -11, 44, 4, '#f0dcb8'),
    kit.drawRect(34, -7, 50, 3, '#c8a88c'),
    columns,
    kit.drawPath('M39 -41V-46L54 -54L62 -50L64 -46H69V-41Z', '#fbeccc'),
    kit.drawAt(-16, -18, drawChurch({ ...WHITE, wall: '#fbe6c0' }, 'dome')),
    kit.drawHouses(parseRows('-52,-14,20,20 -60,0,20,12 -32,0,22,20 -2,0,22,20'), [
      WHITE,
      PAINTED[2],
      WHITE,
      PAINTED[3],
    ]),
    barrels,
  ];
  return { width: 164, height: 82, markup };
}
