import {
  BRICK,
  drawCypresses,
  drawHouseTower,
  drawPalazzo,
  drawStreet,
  drawThicket,
  drawWall,
  getStyle,
  OPENING,
  SANDSTONE,
  TRAVERTINE,
} from './townParts';
import * as kit from '../../kit';

export function drawLucca(random: kit.Random): kit.Landmark {
  const rampart = 'M-92 -14L-66 -10L-56 -14H56L66 -10L92 -14L95 0L66 6L54 1H-54L-66 6L-95 0Z';
  return {
    width: 180,
    height: 100,
    markup: [
      kit.drawAt(38, -24, kit.drawTower(14, 48, 'battlements', getStyle(TRAVERTINE))),
      kit.drawAt(-14, -24, [
        drawHouseTower(14, 62, BRICK),
        [-9, 4, -2].map((x) => kit.drawFoliage(random, x, -68, 6.5, 6, '#4d7038')),
      ]),
      drawStreet(random, -22, 130),
      drawStreet(random, -10, 150),
      [-84, -70, -52, -36, 38, 54, 70, 85].map((x) =>
        kit.drawAt(x, -11, kit.ROUND_TREE.draw(random, '#6d8a38'), { scale: 0.85 }),
      ),
      kit.drawPath(rampart, kit.createGradient([BRICK, kit.darkenColor(BRICK, 0.25)])),
      kit.drawClipped(rampart, kit.drawAt(0, 6, kit.drawMasonry(190, 20, BRICK))),
      kit.drawPath('M-66 -10L-56 -14L-54 1L-66 6ZM66 -10L92 -14L95 0L66 6Z', OPENING, 0.25),
      kit.drawStroke('M-92 -14L-66 -10L-56 -14H56L66 -10L92 -14', '#a3ac4c', 2.6),
      kit.drawAt(0, 2, [
        drawPalazzo(26, 22, TRAVERTINE),
        kit.drawArch(0, 0, 8, 12, OPENING, SANDSTONE),
      ]),
    ],
  };
}

export function drawAltopascio(random: kit.Random): kit.Landmark {
  return {
    width: 120,
    height: 92,
    markup: [
      drawCypresses(random, '58,-6 -58,-8'),
      kit.drawAt(14, -8, [
        drawWall(24, 78, '#e6cfa6'),
        kit.drawRect(-18, -78, 6, 78, kit.darkenColor('#e6cfa6', 0.34)),
        [1, 2, 3].map((count) => [
          kit.drawArcade(0, -16 - count * 16, count * 6.4, count, 9, OPENING),
          kit.drawCornice(-3, -12 - count * 16, 31, SANDSTONE),
        ]),
      ]),
      kit.drawAt(-22, -2, [
        drawPalazzo(48, 23, '#efb672'),
        kit.drawRect(-24, -12, 48, 12, '#efb672'),
        kit.drawArcade(0, 0, 46, 5, 10, OPENING, TRAVERTINE),
      ]),
      kit.drawAt(38, 2, [
        kit.drawGabledHall(26, 24, 8, getStyle(TRAVERTINE)),
        kit.drawArch(0, 0, 8, 12, OPENING, SANDSTONE),
        kit.drawStroke('M-4 -25h8M0 -25v8', OPENING, 2),
      ]),
    ],
  };
}

export function drawSanMiniato(random: kit.Random): kit.Landmark {
  return {
    width: 176,
    height: 104,
    markup: [
      kit.drawPath('M-40 -20Q16 -72 66 -20Z', kit.createGradient(['#6f8238', '#4f6636'])),
      kit.drawAt(18, -42, [
        drawHouseTower(13, 52, BRICK),
        [
          [-12, 6],
          [-5, 10],
          [3.6, 8],
        ].map(([x, height]) => kit.drawRect(x, -52 - height, 2.8, height, BRICK)),
      ]),
      drawCypresses(random, '-6,-36 38,-34 45,-30', 0.6),
      kit.drawAt(-42, -18, kit.drawTower(16, 42, 'battlements', getStyle(BRICK))),
      drawStreet(random, -14, 136),
      drawStreet(random, -1, 176, [BRICK, '#e8a15e', '#f5cf8a']),
      drawThicket(random, 3, 180),
    ],
  };
}

export function drawChianni(random: kit.Random): kit.Landmark {
  const recess = kit.darkenColor(SANDSTONE, 0.36);
  const church = [
    kit.drawAt(-36, -6, kit.drawTower(14, 46, 'pyramid', getStyle(SANDSTONE))),
    kit.drawGabledHall(48, 22, 22, getStyle(SANDSTONE)),
    kit.drawAt(0, -22, kit.drawGabledHall(26, 22, 20, getStyle(SANDSTONE))),
    kit.drawRect(-13, -26, 26, 8, SANDSTONE),
    kit.drawArcade(0, 0, 46, 5, 17, recess, TRAVERTINE),
    [-22, -34].map((y) => [
      kit.drawArcade(0, y, 24, 5, 8.5, recess, TRAVERTINE),
      kit.drawCornice(0, y + 2, 28, SANDSTONE),
    ]),
    kit.drawArch(0, 0, 6, 13, OPENING),
    kit.drawCross(0, -54, 7, OPENING),
  ];
  return {
    width: 124,
    height: 80,
    markup: [
      drawCypresses(random, '48,-6 58,-1 -62,-2', 1.25),
      kit.drawAt(8, 0, church, { scale: 1.22 }),
    ],
  };
}

export function drawSanGimignano(random: kit.Random): kit.Landmark {
  const drawTowers = (towers: string, y: number): kit.Markup =>
    kit
      .parsePoints(towers)
      .map(([x, height], index) =>
        kit.drawAt(
          x,
          y,
          drawHouseTower(9 + (index % 2) * 2, height, index % 2 === 0 ? SANDSTONE : '#dfb583'),
        ),
      );
  return {
    width: 170,
    height: 116,
    markup: [
      drawTowers('-46,56 -8,86 26,74 42,74', -30),
      drawStreet(random, -32, 110),
      drawTowers('-64,42 -27,68 10,56 62,48', -20),
      drawStreet(random, -18, 148),
      drawStreet(random, -6, 166),
      drawWall(150, 9, '#cf9a68'),
      kit.drawAt(0, 1, [drawWall(17, 19, SANDSTONE), kit.drawArch(0, 0, 7, 12, OPENING)]),
      drawThicket(random, 6, 172),
    ],
  };
}

export function drawMonteriggioni(random: kit.Random): kit.Landmark {
  const stone = '#e2c08c';
  const towers = kit
    .createSequence(14, (index): kit.Pair => [
      Math.cos(((index + 0.5) * Math.PI) / 7) * 70,
      Math.sin(((index + 0.5) * Math.PI) / 7) * 23 - 24,
    ])
    .sort(([, first], [, second]) => first - second);
  const drawTowers = (points: kit.Pair[]): kit.Markup =>
    points.map(([x, y]) => kit.drawAt(x + 2, y + 1, drawHouseTower(8, 27, stone)));
  const traceWall = (sweep: number): string =>
    `M-70 -24a70 23 0 0 ${sweep} 140 0v-14a70 23 0 0 ${1 - sweep} -140 0Z`;
  return {
    width: 156,
    height: 78,
    markup: [
      kit.drawEllipse(0, -24, 70, 23, '#a9ad52'),
      kit.drawPath(traceWall(1), kit.darkenColor(stone, 0.24)),
      drawTowers(towers.slice(0, 7)),
      kit.drawAt(8, -30, kit.drawTower(10, 30, 'pyramid', getStyle(TRAVERTINE))),
      drawStreet(random, -24, 80),
      drawStreet(random, -12, 60),
      kit.drawPath(
        traceWall(0),
        kit.createGradient(
          [kit.darkenColor(stone, 0.3), stone, kit.lightenColor(stone, 0.14)],
          'right',
        ),
      ),
      kit.drawStroke('M-70 -38a70 23 0 0 0 140 0', TRAVERTINE, 1.2),
      drawTowers(towers.slice(7)),
      kit.drawArch(2, 0, 5.4, 10, OPENING),
      drawThicket(random, 4, 150),
    ],
  };
}

export function drawPonteDArbia(random: kit.Random): kit.Landmark {
  return {
    width: 84,
    height: 44,
    markup: [
      kit.drawAt(30, -8, kit.drawTower(12, 34, 'pyramid', getStyle(BRICK))),
      drawStreet(random, -7, 60),
      drawStreet(random, 2, 44),
    ],
  };
}

export function drawSanQuirico(random: kit.Random): kit.Landmark {
  const church = [
    kit.drawAt(-24, -8, kit.drawTower(14, 50, 'dome', getStyle(SANDSTONE))),
    kit.drawGabledHall(32, 32, 30, getStyle(TRAVERTINE)),
    kit.drawCircle(0, -31, 5.4, SANDSTONE),
    kit.drawCircle(0, -31, 3.8, OPENING),
    kit.drawArch(0, 0, 17, 22, kit.darkenColor(SANDSTONE, 0.2), SANDSTONE),
    kit.drawArch(0, 0, 8, 15, OPENING),
    [-8, 8].map((x) => [
      kit.drawStroke(`M${x} -3v-5l-1.4 -1.4l2.8 -1.4L${x} -12v-3`, '#fffaf0', 1.5),
      kit.drawEllipse(x, -1.6, 3.4, 2, '#c9a064'),
    ]),
  ];
  const garden = [
    kit.drawPath('M26 -8H66L76 10H22Z', '#f3dfb2'),
    ['M29 -6H44V-1H28Z', 'M49 -6H64L67 -1H49Z', 'M27 3H44V8H26Z', 'M49 3H69L72 8H49Z'].map(
      (bed) => [kit.drawPath(bed, '#93a548'), kit.drawStroke(bed, '#4c6d38', 1.8)],
    ),
  ];
  return {
    width: 128,
    height: 74,
    markup: [
      drawCypresses(random, '36,-10 48,-10 60,-10', 0.75),
      garden,
      kit.drawAt(-2, 0, church, { scale: 1.1 }),
    ],
  };
}

export function drawRadicofani(random: kit.Random): kit.Landmark {
  const basalt = '#7d6470';
  return {
    width: 140,
    height: 120,
    markup: [
      kit.drawPath(
        'M-76 2Q-52 -14 -42 -34L-38 -54H36L42 -32Q52 -12 78 2Q0 12 -76 2Z',
        kit.createGradient([
          [0, basalt],
          [0.55, '#8d7660'],
          [1, '#b79e5c'],
        ]),
      ),
      [
        [-30, 7, 38],
        [-20, 9, 30],
        [-8, 11, 22],
      ].map(([y, count, height]) =>
        kit.createSequence(count, (_, ratio) =>
          kit.drawAt(
            (ratio - 0.5) * count * 11,
            y + random.between(-3, 3),
            kit.drawRock(random, 20, height * 0.7, kit.lightenColor(basalt, ratio * 0.4)),
          ),
        ),
      ),
      kit.drawAt(6, -58, [
        drawHouseTower(16, 48, '#cf9668'),
        kit.drawAt(-2, -46, drawWall(23, 7, '#cf9668')),
      ]),
      kit.drawAt(0, -53, drawWall(70, 11, '#c48a62')),
      [-32, 33].map((x) => kit.drawAt(x, -52, drawWall(10, 18, '#cf9668'))),
      drawStreet(random, 3, 96),
      drawThicket(random, 7, 136),
    ],
  };
}

/** The steaming pool that fills the square of Bagno Vignoni. */
export function drawBagnoVignoni(): kit.Landmark {
  return {
    width: 66,
    height: 36,
    markup: [
      kit.drawAt(2, -14, [drawPalazzo(44, 17, SANDSTONE), kit.drawArcade(0, 0, 40, 5, 8, OPENING)]),
      kit.drawPath('M-27 -14H27L35 3H-35Z', TRAVERTINE),
      kit.drawPath('M-24 -12H24L30 0H-30Z', kit.createGradient(['#4fa39e', '#9adbc8'])),
      [-12, 14].map((x) => kit.drawAt(x, -5, kit.drawSmoke(24, '#ffffff', 0.4))),
    ],
  };
}
