import * as kit from '../../kit';
import { drawFaded } from '../../kit/contours';

export type PeakStyle = {
  /** Bands from the summit down. */
  strata: string[];
  shadeColor: string;
  /** Colour of the streaks that lie in the gullies: snow, or ash on moss. */
  streakColor: string;
  /** Exponent of the flanks: below 1 gives a dome, above 1 a cone. */
  sharpness: number;
  /** Slope of the strata. */
  dip: number;
};

export const RHYOLITE: PeakStyle = {
  strata: [
    '#f7dcae',
    '#ee9f4e',
    '#d9663f',
    '#f4b9a0',
    '#fbe6bd',
    '#6fa9a2',
    '#eab04f',
    '#c9584c',
    '#f0a58c',
    '#f6cf82',
  ],
  shadeColor: '#5a2c62',
  streakColor: '#fffaf4',
  sharpness: 0.7,
  dip: 0.42,
};

export const MOSS: PeakStyle = {
  strata: ['#66844a', '#7fae42', '#9cc544', '#b2d24c', '#96c243', '#7db343', '#69a548'],
  shadeColor: '#0f3a4a',
  streakColor: '#2b3640',
  sharpness: 1,
  dip: 0.08,
};

export const TUFF: PeakStyle = {
  ...MOSS,
  strata: ['#a39488', '#8a7f78', '#8aa85a', '#7fb04e', '#5c9a4c', '#4c8c4c'],
  sharpness: 0.86,
};

/** Returns a banded, gullied mountain whose foot, centred on the origin, fades into the ground. */
function drawPeak(
  random: kit.Random,
  halfWidth: number,
  height: number,
  style: PeakStyle,
): kit.Markup {
  const getNoise = kit.createNoise(random, 52);
  const lean = random.between(-0.12, 0.12) * halfWidth;
  /** `bearing` runs from -1 (left flank) to 1 (right flank), `descent` from 0 (summit) to 1. */
  const projectPoint = (bearing: number, descent: number): kit.Pair => {
    const x =
      bearing *
        halfWidth *
        (descent ** style.sharpness * 0.8 + descent ** 4 * 0.3 + Math.min(descent * 2, 0.05)) +
      lean * (1 - descent);
    const y = height * (descent - 1);
    return [x + getNoise(x * 2, y * 1.6) * halfWidth * 0.034 * Math.min(descent * 4, 1), y];
  };
  const traceDescent = (getBearing: (ratio: number) => number, from = 0, to = 1): kit.Pair[] =>
    kit.createSequence(26, (_, ratio) =>
      projectPoint(getBearing(ratio), kit.interpolateValue(from, to, ratio)),
    );
  const outline = kit.smoothPoints(
    [...traceDescent(() => -1).reverse(), ...traceDescent(() => 1).slice(1)],
    false,
    2,
  );
  const dip = style.dip * random.pick([-1, 1]);
  const shift = style.dip > 0.2 ? Math.floor(random.between(0, 5)) * 2 : 0;
  const bands = style.strata.map((_, index, strata) => {
    const top = -height * (1.04 - (index + random.between(-0.25, 0.25)) / strata.length);
    const edge = kit.createSequence(50, (__, ratio): kit.Pair => {
      const x = (ratio - 0.5) * halfWidth * 2.6;
      return [x, index === 0 ? -height * 2 : top + x * dip + getNoise(x, top * 0.6) * 4.5];
    });
    return kit.drawPolygon(
      [...edge, [halfWidth * 1.3, height], [-halfWidth * 1.3, height]],
      strata[(index + shift) % strata.length],
    );
  });
  const traceGully = (bearing: number, spread: number, from: number, to: number): kit.Pair[] => [
    ...traceDescent(() => bearing, from, to),
    ...traceDescent(
      (ratio) => bearing - spread * Math.sin(ratio ** 1.3 * Math.PI),
      from,
      to,
    ).reverse(),
  ];
  const spine = traceDescent((ratio) => Math.asin(Math.sin(ratio * 13 + lean)) * 0.09 - 0.08);
  return drawFaded(
    { x: -halfWidth * 1.4, y: -height - 4, width: halfWidth * 2.8, height: height + 4 },
    height * 0.26,
    kit.drawClipped(kit.tracePolygon(outline), [
      bands,
      kit.drawPolygon(
        [...spine, [-halfWidth * 2, 0], [-halfWidth * 2, -height]],
        style.shadeColor,
        0.4,
      ),
      [-0.7, -0.36, 0.34, 0.6, 0.86].map((bearing) =>
        kit.drawPolygon(
          traceGully(bearing, 0.17, random.between(0.1, 0.34), 1.1),
          style.shadeColor,
          0.27,
        ),
      ),
      [-0.74, -0.42, 0.28, 0.54].map((bearing) => {
        const from = random.between(0.14, 0.4);
        return kit.drawPolygon(
          traceGully(bearing, 0.09, from, from + random.between(0.2, 0.4)),
          style.streakColor,
          bearing < 0 ? 0.55 : 0.85,
        );
      }),
      kit.drawStroke(kit.traceLine(traceDescent(() => 1)), '#fff3d0', 2.4, 0.45),
    ]),
  );
}

/** Paints peaks given as `[x, baseY, halfWidth, height]`, from back to front. */
export function paintPeaks(
  canvas: kit.Canvas,
  peaks: number[][],
  style: PeakStyle,
  haze = 0,
): void {
  for (const [x, y, halfWidth, height] of peaks) {
    const markup = kit.joinMarkup(
      drawPeak(kit.createRandom(`${x},${y}`), halfWidth, height, style),
    );
    kit.paintLayer(
      canvas,
      'ground',
      kit.drawAt(
        x,
        y,
        kit.replaceColors(markup, (color) => kit.mixColors(color, canvas.hazeColor, haze)),
      ),
    );
    kit.markSurface(canvas, 'blocked', [
      [x, y - height * 1.1],
      [x + halfWidth, y - 12],
      [x - halfWidth, y - 12],
    ]);
  }
}
