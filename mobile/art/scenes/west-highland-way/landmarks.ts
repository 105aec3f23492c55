import { DARK_STONE, drawFootbridge, drawInn, GRANITE, SANDSTONE, WHITEWASH } from './wayside';
import { HIGHLAND_COW, SCOTS_PINE } from './wildlife';
import * as kit from '../../kit';

const TIMBER = '#b58a5c';

export function drawMilngavie(): kit.Landmark {
  return {
    width: 120,
    height: 64,
    markup: [
      kit.drawEllipse(-6, -2, 66, 14, '#b9aea4'),
      kit.drawHouses(
        [
          [48, -10, 24, 21],
          [14, -10, 28, 23],
          [-18, -9, 22, 20],
        ],
        [SANDSTONE, WHITEWASH],
      ),
      [
        [4, '#b8443c'],
        [38, '#33706a'],
      ].map(([x, color]) => kit.drawPath(`M${x} -21h20l2 4h-24Z`, String(color))),
      kit.drawAt(-44, 3, [
        kit.drawPath('M-6 -4L-4 -42L0 -48L4 -42L6 -4Z', kit.darkenColor(GRANITE, 0.25)),
        kit.drawPath('M-2 -4L-1 -42L0 -48L4 -42L6 -4Z', kit.lightenColor(GRANITE, 0.3)),
        kit.drawAt(1, 0, kit.drawBlock(14, 5, 3, DARK_STONE)),
      ]),
    ],
  };
}

export function drawDrymen(): kit.Landmark {
  return {
    width: 126,
    height: 58,
    markup: [
      kit.drawEllipse(0, 2, 66, 13, '#8fae5c', 0.8),
      kit.drawAt(48, -8, kit.drawTower(13, 32, 'spire', SANDSTONE)),
      kit.drawAt(8, -3, drawInn(46, 20, WHITEWASH), { scale: 1.2 }),
      kit.drawHouses([[-36, 2, 26, 12]], [WHITEWASH]),
      kit.drawStroke('M48 6V-16h10', '#3a3038', 1.2),
      kit.drawRect(50.5, -15, 7, 8, '#b8443c'),
      kit.drawCircle(54, -11, 1.8, '#f3cf7a'),
    ],
  };
}

export function drawRowardennan(): kit.Landmark {
  const ring = 'M-15 -17a15 15 0 1 0 30 0a15 15 0 1 0 -30 0';
  return {
    width: 124,
    height: 56,
    markup: [
      kit.createSequence(7, (index) => kit.drawStroke(`M${-58 + index * 12} -8v11`, '#3f3234', 2)),
      kit.drawPath('M-58 -14H24V-6H-62Z', TIMBER),
      kit.drawStroke(
        kit.createSequence(16, (index) => `M${-55 + index * 5} -14l-3 8`).join(''),
        kit.darkenColor(TIMBER, 0.35),
        0.6,
      ),
      kit.drawStroke(
        `M-58 -20H22${kit.createSequence(7, (index) => `M${-58 + index * 13.3} -20v6`).join('')}`,
        '#f4ecdc',
        0.9,
      ),
      kit.drawAt(-60, -12, kit.drawLampPost()),
      kit.drawAt(-30, 13, kit.drawBoat('#b8443c')),
      kit.drawAt(38, -4, [
        kit.drawAt(-2.4, 0, kit.drawStroke(ring, kit.darkenColor(GRANITE, 0.4), 5.4)),
        kit.drawStroke(ring, kit.lightenColor(GRANITE, 0.4), 4.6),
        kit.drawAt(0, -3, kit.drawRoof('pyramid', 9, 14, GRANITE)),
        kit.drawCornice(0, 1, 26, GRANITE),
      ]),
    ],
  };
}

export function drawInverarnan(): kit.Landmark {
  return {
    width: 112,
    height: 66,
    markup: [
      kit.drawAt(4, -2, drawInn(48, 29, DARK_STONE), { scale: 1.15 }),
      kit.drawAt(-4, 2, [
        kit.drawGabledHall(15, 13, 3, DARK_STONE),
        kit.drawArch(0, 0, 6, 10, DARK_STONE.window),
      ]),
      kit.drawHouses([[44, 4, 20, 12]], [WHITEWASH]),
    ],
  };
}

export function drawTyndrum(): kit.Landmark {
  const station = { ...WHITEWASH, wall: '#f4e8c8', roof: '#3f7462' };
  return {
    width: 140,
    height: 56,
    markup: [
      kit.drawHouses(
        [
          [-40, -20, 24, 11],
          [52, -18, 22, 11],
        ],
        [WHITEWASH],
      ),
      kit.drawPath('M-66 -9H66L70 -1H-70Z', '#c9bcac'),
      kit.drawAt(8, -7, kit.drawHouse(50, 14, station), { scale: 1.15 }),
      kit.drawPath('M-26 -24H40l4 5H-28Z', station.roof),
      kit.drawStroke('M-26 -18.4H43', '#fff8e8', 1.6, 1, '0 2.6'),
      kit.drawRect(-170, -1, 244, 9, '#6c6068'),
      kit.drawStroke(
        kit.createSequence(41, (index) => `M${-167 + index * 6} 0l-1.4 7`).join(''),
        '#43363a',
        1.6,
      ),
      kit.drawStroke('M-170 1.6H74M-170 5.4H74', '#dcdce4', 0.9),
      kit.drawStroke('M73 7V-2M73 -1l-4 -3', '#b8443c', 2.6),
      kit.drawStroke('M-58 -5V-42', '#fff8e8', 1.6),
      kit.drawRect(-69, -40, 12, 3.2, '#d2403a'),
      kit.drawRect(-66.5, -40, 1.6, 3.2, '#fff8e8'),
    ],
  };
}

export function drawInveroran(random: kit.Random): kit.Landmark {
  return {
    width: 120,
    height: 66,
    markup: [
      kit
        .parsePoints('-44,-6 -22,-14 40,-12')
        .map(([x, y]) => kit.drawAt(x, y, SCOTS_PINE.draw(random, '#2f5c50'), { scale: 1.25 })),
      kit.drawAt(4, -2, drawInn(38, 19, WHITEWASH), { scale: 1.15 }),
      kit.drawHouses([[40, 2, 18, 11]], [WHITEWASH]),
    ],
  };
}

export function drawKingshouse(): kit.Landmark {
  return {
    width: 124,
    height: 48,
    markup: [
      kit.drawAt(0, -2, drawInn(62, 20, WHITEWASH)),
      kit.drawAt(38, 1, [
        kit.drawGabledHall(22, 20, 5, WHITEWASH),
        kit.drawArcade(0, -4, 18, 3, 11, WHITEWASH.window),
      ]),
      kit.drawPath('M-92 9V1Q-72 -8 -52 1V9H-61a11 9 0 0 0 -22 0Z', GRANITE),
      kit.drawStroke('M-92 1Q-72 -8 -52 1', kit.lightenColor(GRANITE, 0.4), 1.6),
    ],
  };
}

export function drawKinlochleven(): kit.Landmark {
  return {
    width: 132,
    height: 84,
    markup: [
      kit.createSequence(6, (index) => {
        const pipe = `M${14 + index * 3} -84l2 26L${2 + index * 6} -22`;
        return [
          kit.drawStroke(pipe, '#262e3c', 3),
          kit.drawAt(0.6, 0, kit.drawStroke(pipe, '#9aa8b8', 0.9)),
        ];
      }),
      [
        [12, -84, 22],
        [14, -60, 21],
      ].map(([x, y, width]) => kit.drawRect(x, y - 2, width, 4.4, GRANITE)),
      kit.drawAt(22, -2, [
        kit.drawHouse(66, 19, SANDSTONE),
        kit.drawRect(-33, -17, 66, 17, SANDSTONE.wall),
        kit.drawArcade(0, -3, 62, 7, 12, SANDSTONE.window, '#8c7470'),
      ]),
      kit.drawHouses(
        [
          [-38, -10, 20, 11],
          [-46, 2, 20, 11],
          [-18, 8, 20, 11],
        ],
        [WHITEWASH],
      ),
    ],
  };
}

function drawBronzeWalker(): kit.Markup {
  const bronze = '#3c8478';
  return [
    kit.drawStroke('M-13 -7H13M-13 -11H13M-13 -14H13M-11 0V-14M11 0V-14', '#7c5438', 1.7),
    kit.drawStroke('M-1 -9L0 -17', bronze, 6.4),
    kit.drawStroke('M-2 -8L-4 -6V0h-2M1 -8L7 -8L-2 -6', kit.lightenColor(bronze, 0.35), 2.8),
    kit.drawStroke('M-3 -17L-6 -12L-3 -7M3 -17L5 -12L1 -8', kit.darkenColor(bronze, 0.2), 2),
    kit.drawCircle(0.4, -22.6, 2.9, kit.lightenColor(bronze, 0.5)),
    kit.drawStroke('M-3.6 -24.2h8M-1.4 -25.4h3.6', bronze, 1.5),
  ];
}

export function drawFortWilliam(): kit.Landmark {
  return {
    width: 132,
    height: 80,
    markup: [
      kit.drawPath('M-62 -14H58L66 8H-66Z', '#bdb0a8'),
      kit.drawAt(0, 13, kit.drawBlock(132, 5, 0, DARK_STONE)),
      kit.drawAt(-6, -20, kit.drawTower(15, 36, 'spire', SANDSTONE)),
      kit.drawHouses(
        [
          [44, -18, 22, 20],
          [-34, -18, 22, 21],
          [20, -12, 22, 20],
          [-14, -8, 22, 20],
          [-44, -4, 20, 19],
        ],
        [SANDSTONE, DARK_STONE, WHITEWASH, { ...WHITEWASH, wall: '#f0c9a4' }, WHITEWASH],
      ),
      kit.drawAt(42, 6, drawBronzeWalker(), { scale: 1 }),
    ],
  };
}

export function drawGlenNevis(random: kit.Random): kit.Landmark {
  return {
    width: 116,
    height: 40,
    markup: [
      kit.drawAt(22, -12, kit.drawHouse(44, 12, { ...WHITEWASH, wall: TIMBER })),
      kit.drawAt(-44, 0, drawFootbridge(42)),
      kit.drawAt(10, 10, HIGHLAND_COW.draw(random, '#c8702e')),
      kit.drawAt(44, 6, HIGHLAND_COW.draw(random, '#dc9a4c'), { isFlipped: true, scale: 0.85 }),
    ],
  };
}

export function drawSummit(random: kit.Random): kit.Landmark {
  const rubble = { ...DARK_STONE, wall: '#aaa4b0' };
  return {
    width: 84,
    height: 46,
    markup: [
      kit.drawAt(20, -4, [
        kit.drawBlock(24, 15, 6, rubble),
        kit.drawAt(0, -15, [
          kit.drawGabledHall(13, 9, 7, { ...WHITEWASH, wall: '#d8dce4' }),
          kit.drawRect(-2, -7, 4, 7, '#b8443c'),
        ]),
      ]),
      kit.drawPath('M-6 0V-10h5v3h5v4h8V0ZM32 2V-6h6v3h7V2Z', kit.darkenColor(rubble.wall, 0.2)),
      kit.drawAt(-22, 0, [
        kit.drawCylinder(24, 20, 13, rubble.wall),
        kit.drawMasonry(20, 13, rubble.wall),
        kit.drawEllipse(0, -13, 10, 2, '#f4f4fa'),
        kit.drawAt(0, -13, kit.drawCylinder(8, 5, 15, '#fbf6ec')),
      ]),
      [-38, -6, 14, 28].map((x) => kit.drawAt(x, 4, kit.drawRock(random, 9, 5, rubble.wall))),
    ],
  };
}
