import { MELTWATER } from './terrain';
import * as kit from '../../kit';
import { parseCurve, parseLoop, roughenLine } from '../../kit/contours';

export const RED_ROOF: kit.BuildingStyle = { wall: '#f6eedd', roof: '#d93f34', window: '#35506a' };
export const TIMBER: kit.BuildingStyle = { wall: '#b8794a', roof: '#d93f34', window: '#ffe3a0' };
export const GREEN_ROOF: kit.BuildingStyle = {
  wall: '#f3e6cc',
  roof: '#2f7a6c',
  window: '#35506a',
};

/** Returns a mountain hut on a timber deck, with a flagpole when `hasFlag` is set. */
export function drawHut(width: number, style: kit.BuildingStyle, hasFlag = false): kit.Landmark {
  const flag = [
    kit.drawStroke('M0 0V-34', '#f6f3ea', 0.9),
    kit.drawRect(0.5, -34, 11, 7.6, '#1f55a8'),
    kit.drawPath('M3.2 -34h2.2v2.7h6.1v2.2H5.4v2.7H3.2v-2.7H.5v-2.2h2.7Z', '#ffffff'),
    kit.drawPath('M3.8 -34h1v3.3h6.7v1H4.8v3.3h-1v-3.3H.5v-1h3.3Z', '#dc2f35'),
  ];
  return {
    width: width + 26,
    height: 28,
    markup: kit.drawAt(5, -2, [
      kit.drawRect(-width / 2 - 18, -1, width + 24, 3.4, '#7a5640'),
      kit.drawHouse(width, 13, style),
      kit.drawStroke(`M2 -3H${width / 2 + 6}`, '#8a6446', 0.8),
      kit.drawStroke(
        kit.createSequence(5, (_, ratio) => `M${2 + ratio * (width / 2 + 4)} 0v-3`).join(''),
        '#8a6446',
        0.8,
      ),
      hasFlag ? kit.drawAt(width / 2 + 9, 2, flag) : '',
    ]),
  };
}

export function drawAFrameHut(): kit.Landmark {
  const markup = [
    kit.drawPath('M6 -28H-16L-30 0H-8Z', '#c2362f'),
    kit.drawStroke('M0 -28L-14 0M-5.5 -28L-19.5 0M-11 -28L-25 0', '#8f2630', 0.6),
    kit.drawPath('M-8 0L6 -28L20 0Z', '#f6eedd'),
    kit.drawStroke('M-8 0L6 -28L20 0', '#e8544a', 2),
    kit.drawPath('M3.5 0v-9h5V0ZM4 -17h4v4H4ZM11 -8h3.4v3.4H11Z', '#35506a'),
  ];
  return { width: 50, height: 28, markup };
}

/** Returns the two-storey lodge of Þórsmörk, whose gable faces the river. */
export function drawLodge(): kit.Landmark {
  const markup = [
    drawHut(56, RED_ROOF, true).markup,
    kit.drawAt(8, 0, [
      kit.drawPath('M-12 0V-20L0 -33L12 -20V0Z', '#b8794a'),
      kit.drawStroke('M-8 0V-23M-4 0V-28M4 0V-28M8 0V-23', '#965c38', 0.5),
      kit.drawStroke('M-14 -18.6L0 -33.6L14 -18.6', '#fff8ea', 2),
      kit.drawPath('M-3 -25h6v6h-6ZM-9.6 -11h4.4v5h-4.4ZM5.2 -11h4.4v5H5.2Z', '#ffe3a0'),
      kit.drawArch(0, 0, 6, 11, '#2f5a54', '#fff8ea'),
    ]),
  ];
  return { width: 84, height: 36, markup };
}

export const TENT: kit.Species = {
  width: 18,
  height: 11,
  hasShadow: true,
  draw: (_, color) => [
    kit.drawPath('M-10 0Q-8 -11 0 -11Q7 -10 9 0Z', kit.darkenColor(color, 0.25)),
    kit.drawPath('M-3 1Q-3 -9 0 -11Q7 -10 9 0Z', color),
    kit.drawPath('M.5 .7Q1 -5 2.6 -6.5Q5 -4 5.6 .3Z', kit.darkenColor(color, 0.7)),
  ],
};

export function drawSwan(): kit.Markup {
  return [
    kit.drawStroke('M-11 1.4H9M-5 3.6H5', '#ffffff', 0.7, 0.55),
    kit.drawPath('M-9 -6Q-4 -4 -1 -5.5Q4 -5 6 -2Q6 .6 2 .6H-4Q-8 0 -9 -6Z', '#ffffff'),
    kit.drawPath('M-6 -3Q-1 -.6 2 -3Q-1 1 -6 -3Z', '#c9dcec'),
    kit.drawStroke('M4.6 -2Q6 -5 4.2 -9Q3.6 -12.4 6.4 -12', '#ffffff', 1.9),
    kit.drawStroke('M7.4 -11.8l2 .9', '#f2b632', 1.2),
  ];
}

/** Returns a red-black cinder cone with an open crater. */
export function drawCrater(): kit.Markup {
  const cone = 'M-44 0Q-26 -12 -17 -33Q0 -39 16 -34Q26 -12 46 0Q20 11 0 9Q-24 10 -44 0Z';
  return [
    kit.drawPath(cone, kit.createGradient(['#d2553a', '#7c3436', '#2d2833'])),
    kit.drawClipped(cone, [
      kit.drawPath('M-6 -32Q-8 -10 -16 12H-50V-40Z', '#231c38', 0.4),
      kit.drawPath(
        'M5 -29Q6 -10 12 9L5 9ZM12 -30Q19 -10 32 6L24 7ZM-12 -30Q-20 -8 -30 7L-24 8Z',
        '#231c38',
        0.35,
      ),
    ]),
    kit.drawEllipse(-0.5, -33.5, 16.5, 5, '#e87a4e'),
    kit.drawEllipse(0, -33.2, 13.5, 3.6, '#3a2230'),
  ];
}

export function drawTurfHouse(gableColor: string): kit.Markup {
  return [
    kit.drawPath(
      'M-17 0Q-13 -12 -2 -21H2Q13 -12 17 0Z',
      kit.createGradient(['#a9cc52', '#4f8c44']),
    ),
    kit.drawPath('M-8 0V-9L0 -17L8 -9V0Z', gableColor),
    kit.drawStroke('M-9 -8.4L0 -17.4L9 -8.4', '#fff8ea', 1.3),
    kit.drawPath('M-5.5 -7h3.6v3.6h-3.6ZM1 0v-7h4V0ZM-1.3 -12.6h2.6v2.6h-2.6Z', '#fff0c8'),
  ];
}

function drawRainbow(x: number, y: number, radius: number): kit.Markup {
  return ['#ff6a6a', '#ffb347', '#fff07a', '#6fe08a', '#62b4ff', '#a884ff'].map((color, index) => {
    const bandRadius = radius - index * 2.3;
    const fill = kit.createGradient([
      [0, color, 0.7],
      [0.6, color, 0.45],
      [1, color, 0],
    ]);
    return kit.drawStroke(
      `M${x - bandRadius} ${y}a${bandRadius} ${bandRadius} 0 0 1 ${bandRadius * 2} 0`,
      fill,
      2.4,
    );
  });
}

/** Paints Skógafoss between its mossy cliffs, with its pool, river and rainbow. */
export function paintSkogafoss(canvas: kit.Canvas): void {
  const random = kit.createRandom('skogafoss');
  const wall = 'M100 246Q130 240 140 250H206Q220 240 250 250V376H100Z';
  const paintTier = (edgeText: string, height: number, color: string): void => {
    const edge = roughenLine(random, parseCurve(edgeText), 7, 1.3);
    const [startX, endX] = [edge[0][0], edge[edge.length - 1][0]];
    const [footStartX, footEndX] = startX < 0 ? [startX, endX - 30] : [startX + 30, endX + 46];
    const turf = [
      ...kit.movePoints(edge, 0, 2),
      ...kit.offsetLine(edge, (_, ratio) => -3 - 15 * Math.sin(ratio * Math.PI) ** 0.5).reverse(),
    ];
    const talus = roughenLine(random, kit.movePoints(edge, 0, height * 0.72), 11, 4.5);
    kit.paintCliff(canvas, edge, { height, color: '#667068' });
    kit.paintLayer(canvas, 'ground', [
      kit.drawPolygon(turf, kit.createGradient([kit.lightenColor(color, 0.2), color])),
      kit.drawPolygon(
        [...kit.smoothPoints(talus), [footEndX, 392], [footStartX, 392]],
        kit.createGradient([
          [0, kit.darkenColor(color, 0.3)],
          [0.8, '#7fb250'],
          [1, '#7fb250', 0],
        ]),
      ),
    ]);
  };
  kit.paintLayer(canvas, 'ground', [
    kit.drawPath(wall, kit.createGradient(['#3c4a50', '#232e3c'])),
    kit.drawClipped(
      wall,
      kit.createSequence(40, () =>
        kit.drawStroke(
          `M${random.between(100, 260)} ${random.between(245, 340)}v${random.between(10, 36)}`,
          '#66757a',
          random.between(1, 4),
          0.4,
        ),
      ),
    ),
  ]);
  paintTier('-20,226 40,220 96,230 140,246', 44, '#8cba4c');
  paintTier('-20,296 30,284 84,292 132,306', 40, '#7fb04a');
  paintTier('206,246 240,234 276,244 292,262', 44, '#a2c652');
  paintTier('214,306 256,296 296,304 326,334', 36, '#94be4e');
  kit.paintLayer(
    canvas,
    'ground',
    [
      [40, 90],
      [290, 80],
    ].map(([x, radius]) => kit.drawSoftEllipse(x, 384, radius * 1.5, 22, '#7fb250', 1)),
  );
  kit.paintRiver(canvas, parseCurve('160,392 124,420 60,424 -20,446'), [30, 22], {
    ...MELTWATER,
    bankColor: '#55606a',
    bankWidth: 2,
  });
  kit.paintWater(canvas, parseLoop('96,366 170,360 252,364 240,396 170,408 110,410'), MELTWATER);
  kit.paintLayer(canvas, 'ground', [
    kit.drawAt(173, 374, kit.drawWaterfall(random, 72, 126, '#bfe4f2')),
    [140, 173, 206].map((x) => kit.drawSoftEllipse(x, 360, 42, 32, '#ffffff', 0.8)),
    kit.drawEllipse(173, 249, 30, 2.4, '#ffffff'),
  ]);
  kit.paintLayer(canvas, 'air', drawRainbow(190, 388, 70));
  kit.markSurface(canvas, 'blocked', kit.parsePoints('-20,200 300,200 380,380 -20,400'));
}

/** Paints a timber footbridge over the road between `fromY` and `toY`. */
export function paintFootbridge(canvas: kit.Canvas, fromY: number, toY: number): void {
  const deck = canvas.road.filter(([, y]) => y > fromY && y < toY);
  const leftEdge = kit.offsetLine(deck, () => -7);
  kit.paintLayer(canvas, 'road', [
    kit.drawPolygon(
      kit.getRibbon(deck, () => 17),
      '#8a5f40',
    ),
    kit
      .offsetLine(deck, () => 7)
      .map((point, index) =>
        kit.drawStroke(kit.traceLine([point, leftEdge[index]]), '#d9ac74', 1.9),
      ),
    [-9, 9].map((side) =>
      kit.drawStroke(kit.traceLine(kit.offsetLine(deck, () => side)), '#f0dcb8', 1.3),
    ),
  ]);
}
