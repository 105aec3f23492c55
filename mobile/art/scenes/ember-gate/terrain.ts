import * as kit from '../../kit';
import { paintDrift } from '../../kit/drifts';

/** From the foot of a cliff to its rim: colour, share of the height and distance out from the rim. */
const STRATA: [color: string, share: number, outset: number][] = [
  ['#c05a3c', 0.1, 20],
  ['#b84632', 0.16, 13],
  ['#e8905c', 0.06, 12],
  ['#c85034', 0.2, 7],
  ['#f4b884', 0.05, 6],
  ['#d8643c', 0.13, 3],
  ['#c04830', 0.22, 1],
  ['#ec9860', 0.08, 2],
];
const CLIFF_SHADE = '#5c1f48';

/** Paints a banded mesa below its rim, a clockwise outline. `haze` runs from 0 to 1. */
export function paintMesa(canvas: kit.Canvas, rimPoints: string, height: number, haze = 0): void {
  const random = kit.createRandom(rimPoints);
  const getNoise = kit.createNoise(random, 34);
  const rim = kit.samplePath(
    kit.tracePolygon(kit.smoothPoints(kit.parsePoints(rimPoints), true, 2)),
    6,
  );
  const applyHaze = (color: string): string => kit.mixColors(color, canvas.hazeColor, haze);
  const spread = Math.min(height / 90, 1);
  const getLedge = (outset: number, drop: number): kit.Pair[] =>
    kit.movePoints(
      kit.offsetLine(rim, ([x, y]) => (getNoise(x, y + outset) * 2.8 - outset) * spread),
      0,
      drop,
    );
  const foot = getLedge(24, height);
  kit.markSurface(canvas, 'blocked', foot);
  kit.markSurface(canvas, 'blocked', getLedge(12, height / 2));
  kit.markSurface(canvas, 'field', rim);
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawPolygon(kit.movePoints(foot, -16 * spread, 9 * spread), CLIFF_SHADE, 0.22 * (1 - haze)),
  );

  let drop = height;
  for (const [color, share, outset] of STRATA) {
    const bottom = getLedge(outset + 1.5, drop);
    drop -= share * height;
    const top = getLedge(outset, drop);
    const faces = top.slice(1).map(([x, y], index) => {
      const [previousX, previousY] = top[index];
      if (x > previousX) return '';
      const shade = 0.26 - Math.sin(Math.atan2(y - previousY, previousX - x)) * 0.36;
      const tone = applyHaze(kit.mixColors(color, CLIFF_SHADE, shade));
      const face = kit.tracePolygon([top[index], [x, y], bottom[index + 1], bottom[index]]);
      return [kit.drawStroke(face, tone, 0.5), kit.drawPath(face, tone)];
    });
    kit.paintLayer(canvas, 'ground', [
      faces,
      kit.drawPolygon(top, applyHaze(kit.mixColors(color, '#f8ac70', 0.6))),
    ]);
  }
  kit.paintLayer(canvas, 'ground', [
    kit.drawMottling(canvas, rim, applyHaze('#ec9460')),
    kit.drawStroke(kit.tracePolygon(getLedge(2, 0)), applyHaze('#ffd09c'), 0.9, 0.8),
  ]);
}

export function paintSunset(canvas: kit.Canvas, sunX: number): void {
  kit.paintSky(canvas, [
    [0, '#3c1c50'],
    [0.3, '#8c2c58'],
    [0.58, '#e0584c'],
    [0.8, '#fc9c50'],
    [0.95, '#ffd080'],
  ]);
  kit.paintStars(canvas, 24);
  kit.paintLayer(
    canvas,
    'sky',
    kit.drawAt(sunX, canvas.horizonY - 44, [
      kit.drawGlow(0, 0, 190, '#ff7840', 0.7),
      kit.drawGlow(0, 0, 90, '#ffd070', 0.9),
      kit.drawCircle(0, 0, 32, kit.createGradient(['#fff4c8', '#ffd880'])),
    ]),
  );
  kit.paintLayer(
    canvas,
    'sky',
    [
      [60, 0.52, 80],
      [110, 0.56, 60],
      [330, 0.42, 76],
      [290, 0.74, 64],
      [20, 0.76, 60],
    ].map(([x, ratio, radius]) =>
      kit.drawEllipse(x, canvas.horizonY * ratio, radius, 2.6, '#ffb478', 0.45),
    ),
  );
}

/** Paints dunes from far to near, in colours sampled along `litColors` and `shadeColors`. */
export function paintDunes(
  canvas: kit.Canvas,
  dunes: number[][],
  litColors: string[],
  shadeColors: string[],
): void {
  dunes.forEach((dune, index) => {
    const ratio = index / dunes.length;
    const lit = kit.sampleColors(litColors, ratio);
    paintDrift(canvas, dune, {
      lit,
      crest: kit.lightenColor(lit, 0.3),
      shade: kit.sampleColors(shadeColors, ratio),
    });
  });
}

export function paintSaltPan(canvas: kit.Canvas): void {
  const shore = kit.smoothPoints(
    kit.parsePoints(
      '-40,470 40,456 20,430 110,418 190,436 290,412 370,424 340,446 440,456 440,510 350,516 300,544 200,532 110,558 30,540 50,516 -40,510',
    ),
    true,
  );
  const outline = kit.tracePolygon(shore);
  const getNoise = kit.createNoise(canvas.random, 30);
  const getCorner = (column: number, row: number): kit.Pair => [
    195 + (column - 10) * (20 + row * 1.1) + getNoise(column * 17, row * 23) * 5,
    420 + row * (6 + row * 0.3) + ((column + row) % 2) * (2 + row * 0.25),
  ];
  const cracks = kit.createSequence(15, (row) =>
    kit.createSequence(20, (column) =>
      kit.traceLine([
        getCorner(column + 1, row),
        getCorner(column, row),
        getCorner(column, row + ((column + row) % 2)),
      ]),
    ),
  );
  kit.markSurface(canvas, 'water', shore);
  kit.paintLayer(canvas, 'ground', [
    kit.drawStroke(outline, '#f4c0b8', 12, 0.6),
    kit.drawPath(outline, kit.createGradient(['#ffdcb8', '#f8ccd0', '#d8b0d4'])),
    kit.drawClipped(outline, [
      kit.drawSoftEllipse(316, 456, 70, 50, '#ffc470', 0.8),
      kit.drawStroke(cracks.flat().join(''), '#c490b0', 0.6, 0.5),
    ]),
  ]);
}
