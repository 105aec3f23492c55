import { drawPracticeRows } from './constellation';
import { drawCrystal, drawGlowworm, traceDripstone } from './formations';
import * as kit from '../../kit';

export function drawFernDoor(random: kit.Random): kit.Markup {
  const mouth = 'M-40 0Q-50 -40 -34 -70Q-18 -100 6 -94Q36 -84 42 -44Q46 -16 40 0Z';
  return [
    kit.drawGlow(0, -44, 120, '#e8f59a', 0.5),
    kit.drawStroke(mouth, '#27523f', 14),
    kit.drawPath(mouth, kit.createGradient(['#a9e2f0', '#fff8cf', '#fff2b0'])),
    kit.drawClipped(mouth, [
      kit.drawPath('M-50 -30Q-20 -48 10 -30T50 -34V0H-50Z', '#bcdc8c'),
      kit.drawPath('M-50 -12Q0 -30 50 -14V0H-50Z', '#8cc464'),
      kit.drawAt(20, -20, kit.ROUND_TREE.draw(random, '#6cb060')),
    ]),
    kit.drawPath(
      'M-40 0H40L20 40H-130Z',
      kit.createGradient([
        [0, '#fff6c0', 0.6],
        [1, '#fff6c0', 0],
      ]),
    ),
    kit
      .samplePath(mouth, 17)
      .slice(0, -4)
      .map(([x, y]) =>
        kit.drawAt(
          x * 1.06,
          y,
          kit.FERN.draw(random, random.pick(['#4fa85a', '#6cc05c', '#38905a'])),
          { rotation: y < -70 ? 180 : x * 0.8, scale: 1.15 },
        ),
      ),
  ];
}

export function drawDripBowls(): kit.Markup {
  const stone = kit.createGradient(['#4f8f98', '#bfe4d8', '#f0f6dc'], 'right');
  return [
    [-64, 44, 12],
    [-33, 62, 15],
    [2, 50, 18],
    [37, 68, 15],
    [67, 40, 11],
  ].map(([x, length, radius]) => {
    const rootY = -112 + Math.abs(x) * 0.1;
    const rimY = -radius - 3;
    return kit.drawAt(x, 0, [
      kit.drawPath(
        traceDripstone(0, rootY, 17, length),
        kit.createGradient([
          [0, '#2a6c78', 0],
          [0.2, '#6fb0b0'],
          [1, '#f0f6dc'],
        ]),
      ),
      [0.3, 0.68].map((ratio) => {
        const y = kit.interpolateValue(rootY + length, rimY, ratio);
        return [
          kit.drawGlow(0, y, 7, '#a6fff0'),
          kit.drawPath(`M0 ${y - 4}q3.6 6 0 6t0 -6Z`, '#e4fffa'),
        ];
      }),
      kit.drawPath(
        `M${-radius} ${rimY}Q${-radius} -6 -4 -4L-8 1H8L4 -4Q${radius} -6 ${radius} ${rimY}Z`,
        stone,
      ),
      kit.drawEllipse(0, rimY, radius, radius * 0.3, '#e4f2dc'),
      kit.drawEllipse(0, rimY, radius - 2, radius * 0.3 - 1.2, '#2cc4c8'),
      kit.drawEllipse(0, rimY, radius * 0.35, radius * 0.09, '#d8fff8'),
    ]);
  });
}

export function drawFerry(): kit.Markup {
  const hull = 'M-40 -16Q-30 -6 0 -6Q30 -6 42 -20Q38 3 16 3H-18Q-36 2 -40 -16Z';
  return [
    kit.drawSoftEllipse(20, 8, 46, 10, '#ffc76a', 0.55),
    kit.drawPath('M-36 -11Q0 -14 38 -13L20 -2H-22Z', '#5a3428'),
    kit.drawPath(hull, kit.createGradient(['#e09a58', '#94502f'])),
    kit.drawStroke('M-40 -16Q-30 -6 0 -6Q30 -6 42 -20', '#ffdca0', 1.4),
    kit.drawStroke('M-31 -3Q0 2 32 -4', '#6f3c2a', 0.6),
    kit.drawStroke('M41 -19Q44 -40 32 -38', '#c98850', 1.4),
    kit.drawAt(32, -31, kit.drawLantern('#ffd27a', 34)),
  ];
}

/** Returns a flight of steps that descends from the origin, with a carved arch behind it. */
export function drawFerrySteps(): kit.Markup {
  return [
    kit.createSequence(6, (index) => {
      const half = 22 + index * 3.4;
      return [
        kit.drawRect(-half, index * 7, half * 2, 7.4, '#41628f'),
        kit.drawRect(
          -half,
          index * 7,
          half * 2,
          3.6,
          kit.mixColors('#c4d8ec', '#7fb0cc', index / 6),
        ),
      ];
    }),
    [-43, 43].map((x) =>
      kit.drawAt(x, 42, [
        kit.drawCylinder(8, 7, 22, '#a9c0dc'),
        kit.drawCircle(0, -24, 4.6, '#d4e4f2'),
      ]),
    ),
    kit.drawStroke('M-43 26Q-44 48 -30 52', '#f0d6a0', 0.9),
  ];
}

export function drawFerryArch(): kit.Markup {
  return [
    kit.drawArch(0, 0, 66, 68, '#8fb0d8'),
    kit.drawStroke(
      'M-33 -11H33M-33 -23H33M-33 -35H33M0 -35L-28 -52M0 -35L-13 -65M0 -35L13 -65M0 -35L28 -52',
      '#4f74a8',
      0.9,
    ),
    ['#0c2048', '#143468', '#1f5494', '#4f9cdc'].map((color, index) =>
      kit.drawArch(0, 0, 46 - index * 10, 58 - index * 12, color),
    ),
    [-46, 46].map((x) => kit.drawAt(x, 0, kit.drawLampPost(), { isFlipped: x < 0, scale: 1.15 })),
  ];
}

export function drawPracticeRoom(): kit.Markup {
  const dome = 'M-62 0C-70 -116 70 -116 62 0';
  const random = kit.createRandom(dome);
  return [
    kit.drawPath(dome, kit.createGradient(['#06202a', '#0e4640'])),
    kit
      .samplePath(dome, 13)
      .map(([x, y]) =>
        kit.drawAt(
          x,
          y + 5,
          kit.drawRock(random, random.between(15, 22), random.between(11, 17), '#58a888'),
          { rotation: x * 0.3 },
        ),
      ),
    kit.drawAt(2, -20, drawPracticeRows()),
    kit.drawPath('M22 2L28 -7H54L50 2Z', '#f2e6bc'),
    kit.drawStroke('M22 2L28 -7M50 2L54 -7', '#c9b484', 3),
    kit.drawStroke('M32 -4H47M30 -1H45', '#5a5a48', 0.9, 1, '0.1 3'),
  ];
}

export function drawCamp(): kit.Markup {
  return [
    kit.drawGlow(-14, -24, 100, '#ffb45a', 0.5),
    kit.drawEllipse(0, -2, 88, 11, '#c48a5c', 0.8),
    kit.createSequence(9, (index, ratio) =>
      kit.drawAt(
        ratio * 164 - 82,
        8 + Math.sin(ratio * Math.PI) * 8,
        kit.drawRock(kit.createRandom(`ledge-${index}`), 25, 9, '#9a6650'),
      ),
    ),
    kit.drawPath('M-14 -56L-48 -52L-74 -5L-42 -1Z', '#c9683f'),
    kit.drawPath('M-42 -1L-14 -56L16 -1Z', '#f6c47c'),
    kit.drawPath(
      'M-14 -46Q-16 -18 -29 -1H3Q-11 -18 -14 -46Z',
      kit.createGradient(['#ffb04a', '#fff4c4']),
    ),
    kit.drawPath('M-50 -34l11 1l-4 10l-11 -1Z', '#4f9c9c'),
    kit.drawPath('M-55 -16l8 1l-3 7l-8 -1Z', '#f0d69a'),
    kit.drawStroke('M-14 -56v-6M-14 -56L26 -3M-48 -52L-80 -2', '#ffe6b8', 0.7),
    kit.drawStroke('M22 -13L19 0M31 -13L34 0M21 -6H32', '#6b3c28', 1.6),
    kit.drawEllipse(26.5, -14, 8, 2.4, '#8f5232'),
    kit.drawStroke('M56 -32L45 -1M56 -32L68 -2M56 -32V1', '#4a2c28', 1.7),
    kit.drawAt(
      56,
      -35,
      [
        [-20, 10, 3],
        [-11, 14, 5],
        [2, 20, 7.4],
        [21, 3, 9],
      ].map(([x, length, width]) =>
        kit.drawRect(
          x,
          -width / 2,
          length,
          width,
          kit.createGradient(['#fff0b0', '#e8a838', '#96602a']),
        ),
      ),
      { rotation: -38 },
    ),
  ];
}

export function drawCrystalOrgan(): kit.Markup {
  const drawRank = (
    count: number,
    span: number,
    width: number,
    height: number,
    colors: string[],
  ): kit.Markup =>
    kit.createSequence(count, (index, ratio) =>
      kit.drawAt(
        (ratio - 0.5) * span,
        0,
        drawCrystal(
          width,
          height * (1 - Math.abs(ratio - 0.5) * 1.25),
          colors[index % colors.length],
        ),
        { rotation: (ratio - 0.5) * 9 },
      ),
    );
  return [
    kit.drawGlow(0, -56, 120, '#e0a8ff', 0.6),
    kit.drawAt(0, -6, drawRank(9, 140, 18, 132, ['#9a62f0', '#b88aff'])),
    drawRank(8, 102, 14, 78, ['#f0e4ff', '#d8bcff']),
    kit.drawAt(0, 5, drawRank(7, 60, 10, 34, ['#ff9ce0', '#c78cff'])),
    kit
      .parsePoints('0,-136 -38,-112 56,-80 8,-72')
      .map(([x, y]) => drawGlowworm(x, y, 1.8, '#f4dcff')),
  ];
}

export function drawQuietFalls(random: kit.Random): kit.Markup {
  const tiers = [
    [22, -44, 62, 74],
    [-44, -34, 34, 48],
    [56, -4, 32, 44],
    [-18, -4, 58, 38],
  ].map(([centerX, y, half, height]) => {
    const tier = `M${-half} ${y}Q${-half} ${y - height} ${-half * 0.7} ${y - height}Q0 ${y - height - 7} ${half * 0.7} ${y - height + 3}Q${half} ${y - height + 3} ${half} ${y}Q0 ${y + 12} ${-half} ${y}Z`;
    return kit.drawAt(centerX, 0, [
      kit.drawPath(
        tier,
        kit.createGradient([
          [0, '#d4fff0'],
          [0.25, '#4fccc8', 0.95],
          [1, '#1c8ca8', 0.85],
        ]),
      ),
      kit.drawClipped(
        tier,
        kit.createSequence(half * 0.6, (index, ratio) => {
          const x = (ratio - 0.5) * half * 2;
          return kit.drawStroke(
            `M${x * 0.7} ${y - height}Q${x} ${y - height} ${x} ${y - random.between(-6, 14)}`,
            index % 3 ? '#ffffff' : '#1f8ca4',
            random.between(0.5, 1.5),
            0.55,
          );
        }),
      ),
      kit.drawSoftEllipse(0, y + 3, half * 1.1, 7, '#ffffff', 0.7),
    ]);
  });
  const pools = [
    [-56, 6, 40],
    [50, 7, 44],
    [0, 0, 88],
  ].map(([x, y, radius]) => [
    kit.drawEllipse(x, y + 3, radius, 10, '#3f8c94'),
    kit.drawEllipse(x, y, radius, 10, '#d4f0dc'),
    kit.drawEllipse(x, y - 0.4, radius - 3, 8, kit.createGradient(['#a6fff0', '#2cc0cc'])),
  ]);
  return [
    kit.drawGlow(0, -60, 130, '#8affe4', 0.6),
    pools,
    kit.drawPath(
      'M-10 -116Q2 -140 0 -176H40Q38 -140 54 -114Z',
      kit.createGradient([
        [0, '#12688a', 0],
        [0.3, '#1c8ca8'],
        [1, '#b4fff0'],
      ]),
    ),
    tiers,
    kit.drawGlow(24, -76, 46, '#ffffff', 0.6),
  ];
}
