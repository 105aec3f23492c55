import { CHALK, drawMoonLamp, MOON_COLORS } from './shoreLife';
import * as kit from '../../kit';
import { traceEllipse } from '../../kit/outlines';

const STONE = '#f0dcc8';

function drawMoon([x, y, radius, fullness]: number[], color: string): kit.Markup {
  const random = kit.createRandom(color);
  const disc =
    fullness < 1
      ? `M0 -10A10 10 0 0 1 0 10A${10 - fullness * 14} 10 0 0 0 0 -10Z`
      : traceEllipse(0, 0, 10);
  const shade = kit.mixColors(color, '#d0709c', 0.45);
  const craters = kit.createSequence(radius / 3, (index, ratio) => {
    const [craterX, craterY] = [Math.cos(index * 2.4), Math.sin(index * 2.4)].map(
      (unit) => unit * (2.5 + ratio * 7),
    );
    const size = random.between(0.4, 1.7);
    return [
      kit.drawCircle(craterX - 0.2, craterY + 0.2, size, '#ffffff', 0.35),
      kit.drawCircle(craterX, craterY, size, shade, 0.4),
    ];
  });
  return kit.drawAt(
    x,
    y,
    [
      kit.drawGlow(0, 0, 26, kit.mixColors(color, '#a8d8ff', 0.5), 0.6),
      kit.drawCircle(0, 0, 10, color, 0.14),
      kit.drawPath(disc, kit.createGradient([shade, color, kit.lightenColor(color, 0.2)], 'right')),
      kit.drawClipped(disc, craters),
    ],
    { scale: radius / 10, rotation: fullness < 1 ? 24 : -30 },
  );
}

/** Paints the dusk sky and the five moons, each given as `[x, y, radius, fullness]`. */
export function paintMoons(canvas: kit.Canvas, moons: number[][]): void {
  kit.paintSky(canvas, [
    [0, '#16448c'],
    [0.35, '#3880c4'],
    [0.62, '#b0a8dc'],
    [0.8, '#fcb8ac'],
    [0.94, '#ffdcb8'],
  ]);
  kit.paintStars(canvas, 50);
  kit.paintLayer(
    canvas,
    'sky',
    moons.map((moon, index) => drawMoon(moon, MOON_COLORS[index])),
  );
  kit.paintClouds(
    canvas,
    [
      [40, canvas.horizonY - 8, 130],
      [340, canvas.horizonY - 14, 110],
    ],
    '#ffe8dc',
    0.8,
  );
}

export function paintSea(canvas: kit.Canvas, colors: string[]): void {
  const frame = { x: 0, y: canvas.horizonY, width: 390, height: canvas.height - canvas.horizonY };
  kit.markSurface(canvas, 'water', kit.getCorners(frame));
  const getNoise = kit.createNoise(canvas.random, 70);
  const wavelets = kit.createSequence(frame.height / 15, (_, ratio) => {
    const y = frame.y + 6 + ratio ** 1.15 * frame.height;
    const line = kit.createSequence(70, (__, across): kit.Pair => [
      across * 390,
      y + getNoise(across * 390, y * 2) * 5 * kit.getNearness(canvas, y),
    ]);
    return kit.drawStroke(
      kit.traceLine(line),
      '#e8fff8',
      0.8,
      0.26,
      `${canvas.random.between(14, 50)} ${canvas.random.between(30, 90)} 8 22`,
    );
  });
  kit.paintLayer(canvas, 'ground', [
    kit.drawRect(0, frame.y, 390, frame.height, kit.createGradient(colors)),
    wavelets,
  ]);
}

/** Paints a rippled sandbar inside the closed outline `points`, ringed by paler shallows. */
export function paintSandbar(
  canvas: kit.Canvas,
  points: string,
  colors = ['#ffeed4', '#fbd2bc'],
): void {
  const shore = kit.smoothPoints(kit.parsePoints(points), true);
  const outline = kit.tracePolygon(shore);
  const { x, y, width, height } = kit.getBounds(shore);
  const getNoise = kit.createNoise(canvas.random, 55);
  const ripples = kit.createSequence(height / 6 + 8, (row) =>
    kit.traceLine(
      kit.createSequence(width / 4, (column): kit.Pair => [
        x + column * 4,
        y + row * 6 - column * 0.5 + getNoise(column * 4, row * 5) * 4,
      ]),
    ),
  );
  kit.markSurface(canvas, 'land', shore);
  kit.paintLayer(canvas, 'ground', [
    [64, 40, 20].map((reach) =>
      kit.drawStroke(outline, '#b8fce4', reach * kit.getScale(canvas, y), 0.24),
    ),
    kit.drawStroke(kit.tracePolygon(kit.movePoints(shore, 0, 4)), CHALK, 5, 0.85),
    kit.drawPolygon(kit.movePoints(shore, 0, 3), '#dcb4a8'),
    kit.drawPath(outline, kit.createGradient(colors)),
    kit.drawClipped(
      outline,
      ripples.map((line) =>
        kit.drawStroke(
          line,
          '#dc9c90',
          0.9,
          0.28,
          `${canvas.random.between(20, 70)} ${canvas.random.between(14, 50)}`,
        ),
      ),
    ),
  ]);
}

/** Paints the road as a raised stone causeway with kerbs and lamps, down to `shoreY`. */
export function paintCauseway(canvas: kit.Canvas, shoreY: number): void {
  const deck = canvas.road.filter(([, y]) => y > shoreY);
  kit.markSurface(
    canvas,
    'blocked',
    kit.getRibbon(deck, () => 42),
  );
  const traceDeck = (offsetX: number, offsetY: number): string =>
    kit.traceLine(kit.movePoints(deck, offsetX, offsetY));
  kit.paintLayer(canvas, 'ground', [
    kit.drawStroke(traceDeck(-7, 10), '#106488', 26, 0.22),
    kit.drawStroke(traceDeck(-1.5, 8), CHALK, 28, 0.55),
    kit.drawStroke(traceDeck(-2, 7), '#8c809c', 23),
    kit.drawStroke(traceDeck(-1, 3), '#b89ca4', 23),
    kit.drawStroke(traceDeck(0, 0), '#fff4e4', 23),
  ]);
  kit.paintRoad(canvas, {
    colors: ['#e8c4ac', '#dcbcb0', '#e0c0ac'],
    texture: 'paving',
    widths: [11, 17],
  });
  kit.paintLayer(
    canvas,
    'road',
    [-10, 10].map((offset) =>
      kit.drawStroke(
        kit.traceLine(kit.offsetLine(deck, () => offset)),
        kit.darkenColor(STONE, 0.25),
        2.6,
        0.5,
        '0.1 7',
      ),
    ),
  );
  kit
    .offsetLine(deck, () => 11)
    .forEach(([x, y], index) => {
      const isClear = canvas.milestones.every(([, milestoneY]) => Math.abs(milestoneY - y) > 30);
      if (index % 19 === 9 && isClear)
        kit.placeSprite(canvas, x, y, drawMoonLamp(MOON_COLORS[index % 5]), { hazeFactor: 0.2 });
    });
}

/** Paints the arches that carry the causeway between `from` and `to`, a level stretch. */
export function paintArches(
  canvas: kit.Canvas,
  [fromX, fromY]: kit.Pair,
  [toX, toY]: kit.Pair,
): void {
  const width = toX - fromX;
  kit.paintLayer(
    canvas,
    'road',
    kit.drawAt(
      (fromX + toX) / 2,
      (fromY + toY) / 2 + 11,
      [
        kit.drawRect(
          -width / 2,
          14,
          width,
          14,
          kit.createGradient([
            [0, '#106488', 0.3],
            [1, '#106488', 0],
          ]),
        ),
        kit.drawRect(-width / 2, 0, width, 15, kit.createGradient(['#dcbcb0', '#a08ca4'])),
        kit.drawArcade(0, 15, width, Math.round(width / 17), 11, '#1a7490', STONE),
        kit.drawStroke(`M${-width / 2} 15.5h${width}`, CHALK, 1.2, 0.8),
      ],
      { rotation: (Math.atan2(toY - fromY, width) * 180) / Math.PI },
    ),
  );
}

/** Paints the broken reflection of the moon at `index`. */
export function paintReflection(
  canvas: kit.Canvas,
  [x, y]: kit.Pair,
  radius: number,
  index: number,
): void {
  const slices = kit.createSequence(9, (row) => {
    const offset = (row - 4) / 4.3;
    return kit.drawEllipse(
      x + canvas.random.between(-3, 3),
      y + offset * radius * 0.7,
      Math.sqrt(1 - offset ** 2) * radius,
      radius * 0.07,
      MOON_COLORS[index],
      0.9,
    );
  });
  kit.paintLayer(canvas, 'ground', [kit.drawGlow(x, y, radius * 2.2, '#58e0e8', 0.5), slices]);
}

export function paintLagoon(canvas: kit.Canvas, x: number, y: number, radius: number): void {
  const rings = ['#a8f4dc', '#64dcd0', '#30bcc4', '#1c98b8', '#1878a8'];
  kit.markSurface(
    canvas,
    'blocked',
    kit.getCorners({
      x: x - radius * 0.9,
      y: y - radius * 0.55,
      width: radius * 1.8,
      height: radius * 1.1,
    }),
  );
  kit.paintLayer(canvas, 'ground', [
    kit.drawEllipse(x, y, radius + 2, radius * 0.62 + 2, CHALK),
    rings.map((color, index) =>
      kit.drawEllipse(x, y, radius - index * 7, radius * 0.62 - index * 5, color),
    ),
  ]);
  kit.paintGlitter(canvas, x, y + 18, radius * 0.34, CHALK, 34);
}
