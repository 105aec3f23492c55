import * as kit from '../../kit';
import { drawCloudBank, paintCanopy, parseRows, sampleArea, sampleCurve } from '../../kit/slopes';

export const SHRUB_COLOR = '#347c4c';

export type Palette = { lit: string; shade: string; foot: string; crown?: string };

export const DRY: Palette = { lit: '#d4a068', shade: '#96605c', foot: '#5c4468' };
export const GRASSLAND: Palette = { lit: '#d8b860', shade: '#84785c', foot: '#404c74' };
export const FOREST: Palette = {
  lit: '#68a450',
  shade: '#1c5c5c',
  foot: '#16386c',
  crown: '#38804c',
};
export const DISTANT: Palette = { lit: '#6898b4', shade: '#4468a8', foot: '#24448c' };

/** Returns a tapering spur that runs down from `top`, drifting sideways by `drift`. */
function traceSpur(
  random: kit.Random,
  [x, y]: kit.Pair,
  length: number,
  drift: number,
  width: number,
): kit.Pair[] {
  const spine = kit.createSequence(8, (index, ratio): kit.Pair => [
    x + drift * ratio + (index === 0 ? 0 : random.between(-4, 4)),
    y + length * ratio,
  ]);
  const flank = spine.map(([spineX, spineY], index): kit.Pair => [
    spineX - width * Math.sin((index / 7) * Math.PI) ** 0.8 * random.between(0.6, 1.1),
    spineY,
  ]);
  return [...spine, ...flank.reverse()];
}

/** Paints a ribbed mountain under `crest`, shaded left of its summit, that darkens towards `bottomY`. */
export function paintMassif(
  canvas: kit.Canvas,
  crest: string,
  bottomY: number,
  palette: Palette,
): void {
  const { random } = canvas;
  const line = sampleCurve(crest, 7).map(([x, y]): kit.Pair => [
    x + random.between(-1.2, 1.2),
    y + random.between(-1.6, 1.6),
  ]);
  const outline: kit.Pair[] = [...line, [line[line.length - 1][0], bottomY], [line[0][0], bottomY]];
  const [summitX, summitY] = line.reduce((highest, point) =>
    point[1] < highest[1] ? point : highest,
  );
  const height = bottomY - summitY;
  const spine = kit.createSequence(14, (index, ratio): kit.Pair => [
    summitX - ratio * 50 + Math.min(index, 2) * random.between(-7, 7),
    summitY + ratio * height,
  ]);
  const ribs = line
    .filter((_, index) => index % 4 === 0)
    .map(([x, y]) => {
      const isLit = x > summitX;
      const length = random.between(60, 150);
      const spur = traceSpur(
        random,
        [x, y + random.between(0, 16)],
        length,
        -length * random.between(0.2, 0.5),
        random.between(7, 20),
      );
      return kit.drawPolygon(spur, isLit ? palette.shade : palette.lit, isLit ? 0.45 : 0.22);
    });
  kit.markSurface(canvas, 'land', outline);
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(
      outline,
      kit.createGradient([
        kit.lightenColor(palette.lit, 0.2),
        palette.lit,
        kit.darkenColor(palette.lit, 0.15),
      ]),
    ),
    kit.drawClipped(kit.tracePolygon(outline), [
      kit.drawPolygon([...spine, [-80, bottomY], [-80, summitY]], palette.shade, 0.85),
      ribs,
    ]),
  ]);
  if (palette.crown) {
    kit.paintLayer(
      canvas,
      'ground',
      kit.drawClipped(kit.tracePolygon(outline), drawCrags(canvas, line, palette)),
    );
    paintScrub(canvas, outline, summitX, palette.crown, palette.shade);
  }
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawPolygon(
      outline,
      kit.createGradient([
        [0.25, palette.foot, 0],
        [0.85, palette.foot, 0.95],
      ]),
    ),
  );
}

/** Returns bare granite under the steep parts of `crest`. */
function drawCrags(canvas: kit.Canvas, crest: kit.Pair[], palette: Palette): kit.Markup {
  const { random } = canvas;
  return crest.slice(1).map(([x, y], index) => {
    const descent = y - crest[index][1];
    if (Math.abs(descent) < 5.5 || random.chance(0.5)) return '';
    const color =
      descent > 0
        ? kit.mixColors('#e4d4bc', palette.lit, 0.25)
        : kit.mixColors('#7c84a8', palette.shade, 0.45);
    const slab = [
      kit.drawPath('M0 0L5 5L8 24L4 21L2 36L-3 22L-4 7Z', color),
      kit.drawPath('M0 0L1 14L2 36L-3 22L-4 7Z', kit.darkenColor(color, 0.2)),
    ];
    return kit.drawAt(x - Math.sign(descent) * random.between(3, 14), y, slab, {
      scale: random.between(0.7, 1.4),
      rotation: -descent * 1.5,
    });
  });
}

/** Paints trees in bands that run down the slope, darker on the shaded side of `summitX`. */
function paintScrub(
  canvas: kit.Canvas,
  outline: kit.Pair[],
  summitX: number,
  color: string,
  shadeColor: string,
): void {
  const { random } = canvas;
  const getNoise = kit.createNoise(random, 80);
  const points = sampleArea(random, outline, 9).filter(
    ([x, y]) => getNoise(x + y * 0.35, y * 0.35) > 0.55,
  );
  paintCanopy(canvas, points, 6, ([x]) => kit.mixColors(color, shadeColor, x < summitX ? 0.55 : 0));
}

export function paintCloudBanks(canvas: kit.Canvas, rows: string): void {
  for (const [x, y, width] of parseRows(rows)) {
    kit.paintLayer(canvas, 'ground', drawCloudBank(canvas, [x, y, width], '#ffffff', '#b4ccf0'));
    kit.markClearing(canvas, x, y, width * 0.7, width * 0.3);
  }
}

export type Terraces = {
  count: number;
  /** Widths of the highest and the lowest terrace. */
  widths: kit.Pair;
  /** Depth of the curve: positive around a spur, negative inside a hollow. */
  bulge: number;
  /** Sideways shift from one terrace to the next. */
  drift?: number;
  colors?: string[];
  /** Without it, the terraces have no shrubs. */
  shrubColor?: string;
};

/** Returns stone-walled terraces that step down from the origin, 9 units apart, edged with shrubs. */
export function drawTerraces(terraces: Terraces): kit.Markup {
  const { count, widths, bulge, drift = 0, colors = ['#acd060', '#7cb450'], shrubColor } = terraces;
  const random = kit.createRandom(widths.join());
  const drawShrub = (x: number, y: number): kit.Markup =>
    shrubColor
      ? kit.drawFoliage(
          random,
          x,
          y,
          random.between(5, 9),
          random.between(4, 6.5),
          kit.darkenColor(shrubColor, random.between(0, 0.25)),
        )
      : '';
  const steps = kit.createSequence(count, (index, ratio) => {
    const half = kit.interpolateValue(...widths, ratio) / 2 + Math.sin(index * 2.4) * 3;
    const edge = kit.createSequence(30, (_, along): kit.Pair => [
      (along * 2 - 1) * half,
      bulge * Math.sin(along * Math.PI) ** 0.7 + Math.sin(along * 9 + index * 0.35) * half * 0.03,
    ]);
    const wall = [...edge, ...kit.movePoints(edge, 0, 4.6).reverse()];
    const tread = [
      ...edge,
      ...edge.map(([x, y]): kit.Pair => [x * 0.88, Math.min(y, y * 0.4) - 8]).reverse(),
    ];
    return kit.drawAt(index * drift, index * 9, [
      kit.drawPolygon(wall, kit.createGradient(['#4c5870', '#8c8884', '#ccb898'], 'right')),
      kit.drawStroke(kit.traceLine(kit.movePoints(edge, 0, 2.6)), '#3c4058', 1.2, 0.2, '2 3 1 5'),
      kit.drawPolygon(
        tread,
        kit.createGradient(
          [kit.darkenColor(colors[1], 0.2), kit.sampleColors(colors, ratio), colors[0]],
          'right',
        ),
      ),
      kit.drawStroke(kit.traceLine(edge), '#f4f4b0', 0.7, 0.7),
      index > 0 && random.chance(0.6) ? [drawShrub(-half - 2, 1), drawShrub(half + 2, 1)] : '',
      index === count - 1
        ? edge
            .filter(() => random.chance(0.4))
            .map(([x, y]) => drawShrub(x, y + random.between(3, 16)))
        : '',
    ]);
  });
  return [
    kit.drawSoftEllipse(-8, count * 9 + bulge - 14, widths[1] * 0.7, 26, '#182850', 0.4),
    steps.reverse(),
  ];
}

/** Paints the Urubamba far below, between the walls of its gorge. */
export function paintGorgeRiver(canvas: kit.Canvas, course: string): void {
  const outline = kit.getRibbon(sampleCurve(course, 3), (_, ratio) => 0.5 + ratio * 7);
  kit.paintLayer(canvas, 'ground', [
    kit.drawStroke(kit.tracePolygon(outline), '#8cd8f0', 6, 0.2),
    kit.drawPolygon(outline, '#8cd0ec'),
  ]);
}
