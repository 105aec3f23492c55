import { drawWindmill, drawYurt, LARCH, LARCH_COLORS } from './inhabitants';
import { drawCap, drawCrease, drawFace, drawHand, drawStone, STONE, traceLimb } from './stone';
import * as kit from '../../kit';
import { traceEllipse } from '../../kit/outlines';

/** Returns larches at a list of `x,y` pairs, from back to front. */
export function drawLarches(pointsText: string, scale: number): kit.Markup {
  const random = kit.createRandom(pointsText);
  return kit
    .parsePoints(pointsText)
    .sort((first, second) => first[1] - second[1])
    .map(([x, y]) =>
      kit.drawAt(x, y, LARCH.draw(random, random.pick(LARCH_COLORS)), {
        scale: scale * random.between(0.85, 1.15),
      }),
    );
}

export function drawFeet(): kit.Markup {
  const toes = [
    [31, -88, 6, 10],
    [23, -99, 6.6, 11],
    [12, -106, 7, 12],
    [0, -111, 7.6, 13],
    [-18, -110, 12.5, 17],
  ];
  const foot = [
    toes.map(([x, y, radiusX, radiusY]) => drawStone(traceEllipse(x, y, radiusX, radiusY))),
    drawStone(
      'M-22 16C-30 -14 -14 -36 -18 -56C-22 -70 -33 -78 -29 -92C-20 -104 18 -100 32 -80C38 -60 25 -30 25 -12Q26 4 20 16Z',
      [
        kit.drawSoftEllipse(-16, -44, 20, 26, STONE.crease, 0.55),
        drawCrease('M-22 -68Q-4 -60 2 -78M-14 -24Q2 -32 18 -24M0 -50q8 -3 16 0', 1.2, 0.5),
      ],
    ),
    drawCap('-30,-114 -20,-130 -7,-118', 6),
  ];
  return [-1, 1].map((side) =>
    kit.drawAt(side * 48, 0, foot, { isFlipped: side < 0, rotation: side * 9, scale: 1.08 }),
  );
}

export function drawKnee(): kit.Markup {
  return [
    drawStone(
      'M150 16C124 -30 66 -84 24 -108C6 -120 -20 -116 -30 -98C-42 -72 -50 -48 -60 -32C-72 -24 -92 -22 -106 -15Q-116 -8 -110 2L-90 16H-36C-28 -4 -36 -14 -31 -24C-14 -34 -4 -48 0 -62C18 -40 36 -16 46 16Z',
      [
        drawCrease('M-22 -90Q-12 -76 6 -86M0 -62Q2 -70 8 -74M-50 -18a5 5 0 1 0 8 -3', 1.3, 0.5),
        drawCrease('M-111 -8l13 -3M-110 -2l14 -3M-104 3l11 -2', 1.1),
      ],
    ),
    drawCap('-28,-100 -10,-119 20,-113 66,-80 120,-28 152,16', 18),
    kit.drawAt(-2, -111, drawWindmill(), { scale: 0.95 }),
    drawLarches('62,-70 76,-58 98,-36 112,-24', 0.6),
  ];
}

export function drawOpenHand(): kit.Markup {
  return [
    drawHand(),
    kit
      .parsePoints('-16,-42 22,-42 -36,-29 44,-29 4,-22')
      .map(([x, y]) => kit.drawAt(x, y, drawYurt(), { scale: 0.95 })),
    kit.drawAt(22, -60, kit.drawSmoke(34)),
  ];
}

export function drawEarCave(): kit.Markup {
  const swallow = kit.drawPath(
    'M-7 -3Q-2 -4 0 -1Q3 -5 8 -5Q3 -2 2 1L3 5L0 2L-3 5L-2 1Q-3 -2 -7 -3Z',
    '#2c2c54',
  );
  const ear = [
    drawStone(
      'M-12 -22C-6 -44 34 -40 32 -8C31 10 18 16 12 28C4 38 -12 32 -12 18Z',
      drawCrease('M-3 -22C6 -36 27 -28 24 -6', 1.8),
    ),
    kit.drawPath(
      'M-6 -10C2 -24 20 -18 17 -2C15 10 6 18 -2 16Q-8 14 -2 6Q0 0 -6 -10Z',
      kit.createGradient(['#241c3c', '#524a68']),
    ),
  ];
  return [
    kit.drawAt(
      0,
      -48,
      [
        drawFace(),
        drawCap('-62,-10 -56,-62 0,-86 54,-64 62,-24', 24, '#b8482c'),
        kit.drawAt(66, 4, ear, { rotation: 14 }),
      ],
      { rotation: -58, scale: 1.06 },
    ),
    kit
      .parsePoints('76,-122 94,-104 100,-134 -10,-138 118,-116 -32,-132')
      .map(([x, y], index) =>
        kit.drawAt(x, y, swallow, { rotation: index * 23 - 40, scale: 0.85 }),
      ),
  ];
}

export function drawBeardWood(): kit.Markup {
  return [
    drawStone(
      'M-118 16C-134 -40 -112 -84 -74 -92Q-54 -98 -43 -96Q-35 -88 -28 -92L-3 -124Q8 -133 13 -120L15 -99Q26 -104 31 -97L34 -91Q42 -99 48 -89Q70 -94 84 -74Q96 -50 124 -36L140 16Z',
      [
        kit.drawSoftEllipse(-36, -68, 20, 28, STONE.crease, 0.6),
        kit.drawSoftEllipse(-2, -52, 24, 20, '#f2b49a', 0.7),
        drawCrease('M-35 -84Q-20 -70 -33 -53', 2.4, 0.95),
        drawCrease('M13 -102Q10 -88 0 -92Q-4 -96 -1 -101M34 -91Q34 -80 27 -72', 1.6),
        drawCrease(
          'M-66 -86Q-74 -68 -68 -50M-78 -84Q-86 -68 -80 -52M-33 -50l-4 7M-30 -50l2 7',
          1,
          0.4,
        ),
        drawStone(
          'M-44 -26C-62 -20 -56 6 -34 2Q-20 -2 -12 -8Q-6 -20 -18 -24Z',
          drawCrease('M-42 -19Q-52 -8 -36 -5Q-26 -8 -28 -16'),
        ),
      ],
    ),
    drawCap('-48,-46 -58,-70 -47,-96', 7),
    drawCap('-120,16 -130,-40 -112,-76 -84,-92', 24),
    kit.drawPath(
      'M2 16Q-2 -30 22 -52Q46 -62 52 -90Q72 -96 86 -74Q98 -50 126 -36L146 16Z',
      '#a8502a',
    ),
    drawLarches(
      '60,-86 74,-82 86,-68 52,-66 68,-62 100,-50 36,-44 52,-44 82,-46 116,-36 66,-34 20,-26 98,-28 38,-20 128,-18 54,-12 80,-14 12,-2 110,-6 30,4 66,6 94,6',
      0.82,
    ),
  ];
}

export function drawBraidedHead(): kit.Markup {
  const random = kit.createRandom('braids');
  const locks =
    '-66,56 -68,34 -66,12 -62,-14 -54,-40 -38,-60 -16,-72 66,56 68,34 66,12 62,-14 54,-40 38,-60 14,-72';
  return [
    drawFace('#b8482c'),
    kit.parsePoints(locks).map(([x, y]) => kit.drawFoliage(random, x, y, 19, 17, '#cc5a2c')),
  ];
}

export function drawElbow(): kit.Markup {
  return [
    [
      '98,-58 100,-76 92,-88',
      '92,-56 88,-76 78,-86',
      '86,-54 78,-70 66,-77',
      '84,-44 70,-52 60,-54',
    ].map((axis) => drawStone(traceLimb(axis, 12, 9))),
    drawStone(traceLimb('8,14 56,-4 92,-54', 40, 26)),
    drawStone(
      'M-146 -30C-146 -74 -96 -84 -74 -52Q-48 -20 8 -8Q34 0 30 22Q20 42 -8 36Q-70 24 -110 6Q-144 -4 -146 -30Z',
      drawCrease('M10 26q8 0 12 -8M-70 -40Q-74 -16 -92 -6', 1.2, 0.45),
    ),
    drawCap('-148,-34 -136,-72 -96,-76 -68,-44 -30,-18', 14),
    drawLarches('-122,-64 -106,-66', 0.6),
  ];
}

export function drawTwins(): kit.Markup {
  const drawTwin = (hairColor: string): kit.Markup => [
    drawStone('M20 16C10 -30 12 -66 24 -88Q42 -102 60 -88C70 -66 74 -40 76 16Z'),
    drawStone('M34 -112C30 -146 74 -152 78 -123L85 -110L78 -107Q80 -92 66 -89Q40 -88 34 -112Z', [
      kit.drawSoftEllipse(66, -106, 10, 8, '#f2b49a', 0.7),
      drawCrease('M62 -118q5 5 11 0M69 -100q4 -1 9 0M52 -116q-7 -2 -6 5q2 6 6 4', 1.4, 0.9),
    ]),
    drawCap('33,-104 30,-134 54,-148 78,-130', 13, hairColor),
    drawStone(traceLimb('44,-2 66,-26 90,-50', 40, 28)),
    drawStone('M78 -52Q84 -70 100 -62Q108 -54 106 -14Q124 -10 124 2V16H84Q88 -20 78 -52Z'),
    drawStone(
      traceLimb('40,-76 50,-44 98,-66', 24, 15),
      drawCrease('M94 -69l9 -3M95 -64l9 -3', 0.8),
    ),
  ];
  return [
    kit.drawAt(0, 0, drawTwin('#d95a28'), { isFlipped: true }),
    drawTwin('#8c943c'),
    kit.drawStroke('M-28 -90Q0 -78 28 -90', '#6b3c2c', 3.6),
    kit.drawStroke(
      'M-28 -90v-13Q0 -90 28 -103v13M-17 -86v-13M-6 -84v-13M6 -84v-13M17 -86v-13',
      '#6b3c2c',
      1,
    ),
  ];
}

export function drawEmptyBed(): kit.Markup {
  const hollow =
    'M-40 -14C-50 -28 -80 -20 -80 0C-80 20 -50 26 -40 15Q-36 22 -30 25Q-24 44 -8 42Q2 38 -6 28Q18 28 30 20Q60 30 72 20Q76 6 42 1Q76 -4 70 -17Q58 -26 30 -18Q18 -26 -4 -26Q4 -36 -8 -39Q-24 -40 -29 -23Q-36 -20 -40 -14Z';
  const random = kit.createRandom(hollow);
  return [
    kit.drawSoftEllipse(0, 4, 120, 62, '#fff0b0', 0.7),
    kit.drawStroke(hollow, '#ffeaa4', 5, 0.8),
    kit.drawPath(hollow, '#8f5434'),
    kit.drawClipped(hollow, [
      kit.drawAt(-2, 8, kit.drawPath(hollow, kit.createGradient(['#bc8440', '#dcac54']))),
      kit.drawStroke(
        'M-40 4Q-10 22 26 8M-30 -6Q-8 6 18 -4M-34 18Q-14 26 8 22',
        '#f6d884',
        1.2,
        0.7,
      ),
      kit.createSequence(7, () =>
        kit.drawAt(
          random.between(-36, 50),
          random.between(-6, 26),
          kit.FLOWERS.draw(random, '#fffaf0'),
        ),
      ),
    ]),
    kit
      .samplePath(hollow, 24)
      .map(([x, y]) =>
        kit.drawAt(x, y + 1.5, kit.GRASS.draw(random, random.pick(['#e6b448', '#c98f38']))),
      ),
    kit.drawSoftEllipse(-90, 20, 34, 10, '#5c2c48', 0.5),
    drawStone(
      'M-108 16Q-112 -14 -96 -28Q-74 -34 -70 -18Q-76 0 -72 18Q-90 28 -108 16Z',
      drawCrease('M-82 -16Q-90 -2 -84 12', 1.2, 0.4),
    ),
  ];
}
