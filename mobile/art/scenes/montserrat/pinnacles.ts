import * as kit from '../../kit';
import { paintCanopy, parseRows } from '../../kit/slopes';

const ROCK_COLORS = { highlight: '#ffe6bf', lit: '#f4bf9a', middle: '#cf928f', shade: '#85699c' };
const SCRUB_COLOR = '#4f7f5c';

/** Returns a rounded conglomerate needle, mixed towards the haze colour by `haze` (0 to 1). */
function drawPinnacle(canvas: kit.Canvas, width: number, height: number, haze: number): kit.Markup {
  const { random } = canvas;
  const applyHaze = (color: string): string => kit.mixColors(color, canvas.hazeColor, haze);
  const getNoise = kit.createNoise(random, width * 1.7);
  const lean = random.between(-0.05, 0.05);
  const capHeight = width * random.between(0.42, 0.62);
  /** `side` runs from -1 at the left edge to 1 at the right; `depth` is measured from the top. */
  const getPoint = (side: number, depth: number): kit.Pair => {
    const cap = Math.sqrt(1 - (1 - Math.min(depth / capHeight, 1)) ** 2);
    const bulge = 0.74 + (0.5 * depth) / height + getNoise(0, depth) * 0.06;
    const sway = lean * (height - depth) + getNoise(90, depth * 0.6) * width * 0.04;
    return [(side * width * cap * bulge) / 2 + sway, depth - height];
  };
  const sampleEdge = (side: number, roughness = 0): kit.Pair[] =>
    kit.createSequence(44, (_, ratio) => {
      const depth = ratio ** 1.8 * height;
      const overhang =
        roughness * (getNoise(side * 70, depth * 1.7) - 3.4 * Math.exp(-depth / (capHeight * 0.5)));
      return getPoint(side + overhang, depth);
    });
  const drawLeftOf = (side: number, color: string): string =>
    kit.drawPolygon([...sampleEdge(-1.6).reverse(), ...sampleEdge(side, 0.22)], applyHaze(color));
  const outline = kit.tracePolygon([...sampleEdge(-1).reverse(), ...sampleEdge(1)]);
  const strata = kit.createSequence(height / 34, (_, ratio) => {
    const depth = kit.interpolateValue(capHeight, height * 0.9, ratio) + random.between(-11, 11);
    const [startX, y] = getPoint(-1, depth);
    const length = width * random.between(0.45, 1.15);
    const crack = `M${startX} ${y}q${length / 2} ${width * 0.15} ${length} 1`;
    return [
      kit.drawAt(0, 1.4, kit.drawStroke(crack, applyHaze(ROCK_COLORS.highlight), 1, 0.3)),
      kit.drawPath(
        `${crack}q${-length / 2} ${width * 0.15 - 4} ${-length} -2Z`,
        applyHaze('#5f4c84'),
        0.42,
      ),
    ];
  });
  const footShade = kit.createGradient([
    [0.25, applyHaze('#6a5896'), 0],
    [1, applyHaze('#54508c'), 0.8],
  ]);
  const [scrubX, scrubY] = getPoint(random.pick([-0.85, 0.85]), height * random.between(0.3, 0.6));
  return [
    kit.drawPath(outline, applyHaze(ROCK_COLORS.highlight)),
    kit.drawClipped(outline, [
      drawLeftOf(0.72, ROCK_COLORS.lit),
      drawLeftOf(0.02, ROCK_COLORS.middle),
      drawLeftOf(-0.36, ROCK_COLORS.shade),
      strata,
    ]),
    kit.drawPath(outline, footShade),
    haze < 0.35 && random.chance(0.55)
      ? [0, 1].map((index) =>
          kit.drawFoliage(
            random,
            scrubX + index * 4,
            scrubY + index * 3,
            5,
            3.6,
            applyHaze(SCRUB_COLOR),
          ),
        )
      : '',
  ];
}

/** Paints `x,topY,width` pinnacles down to `baseY`, back to front. Wide ones get two shoulders. */
export function paintPinnacles(canvas: kit.Canvas, baseY: number, rows: string, haze = 0): void {
  const { random } = canvas;
  for (const [x, topY, width] of parseRows(rows)) {
    const height = baseY - topY;
    const drawShoulder = (side: number, heightRatio: number): kit.Markup =>
      kit.drawAt(
        x + side * width * 0.4,
        baseY,
        drawPinnacle(canvas, width * random.between(0.5, 0.66), height * heightRatio, haze),
      );
    const hasShoulders = width > 36;
    kit.paintLayer(canvas, 'ground', [
      hasShoulders
        ? drawShoulder(1, 1 - random.between(0.25, 0.5) * Math.min(width / height, 0.8))
        : '',
      kit.drawAt(x, baseY, drawPinnacle(canvas, width, height, haze)),
      hasShoulders
        ? drawShoulder(-1, 1 - random.between(0.6, 0.9) * Math.min(width / height, 0.6))
        : '',
    ]);
    const frame = { x: x - width * 0.55, y: topY, width: width * 1.1, height };
    kit.markSurface(canvas, 'blocked', kit.getCorners(frame));
  }
}

/** Paints a hazy row of needles across the scene, whose tips follow `getTopY`. */
export function paintSkyline(
  canvas: kit.Canvas,
  baseY: number,
  haze: number,
  getTopY: (x: number) => number,
): void {
  const { random } = canvas;
  const rows = kit.createSequence(24, (index) => {
    const x = ((index * 7) % 24) * 17 + random.between(-4, 4);
    return [x, getTopY(x) + random.between(-14, 16), random.between(20, 34)].join(',');
  });
  paintPinnacles(canvas, baseY, rows.join(' '), haze);
}

/** Paints holm oaks at `points`. */
export function paintOaks(canvas: kit.Canvas, points: kit.Pair[], radius: number, haze = 0): void {
  paintCanopy(canvas, points, radius, () =>
    kit.mixColors(
      canvas.random.pick(['#3f7259', '#4f8059', '#356659', '#6c9058']),
      canvas.hazeColor,
      haze,
    ),
  );
}
