import { drawEldest, drawNestHand, drawShoulder } from './eldest';
import * as giants from './giants';
import * as kit from '../../kit';
import { parseLoop } from '../../kit/contours';

/** A rise of `height` units in a hill's crest: a body under the grass. */
type Mound = [centerX: number, halfWidth: number, height: number];

/** Paints a grass slope from its crest at `y`, combed by the wind along its contours. */
export function paintSlope(
  canvas: kit.Canvas,
  y: number,
  color: string,
  mounds: Mound[] = [],
): void {
  const getNoise = kit.createNoise(kit.createRandom(`slope-${y}`), 240);
  const getRise = (x: number): number =>
    mounds.reduce(
      (sum, [centerX, halfWidth, height]) =>
        sum + height * Math.exp(-(((x - centerX) / halfWidth) ** 2)),
      getNoise(x, 0) * 5,
    );
  kit.paintHill(
    canvas,
    { y, depth: 200, color, getCrestY: (x) => y - getRise(x) },
    kit.mixColors(color, '#6c2c48', 0.62),
  );
  const tufts = kit.createSequence(60, () => {
    const x = canvas.random.between(0, 390);
    return kit.drawAt(
      x,
      y - getRise(x) + 1.5,
      kit.GRASS.draw(canvas.random, kit.lightenColor(color, 0.2)),
      { scale: kit.getScale(canvas, y) },
    );
  });
  kit.paintLayer(canvas, 'ground', tufts);
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence(8, (index) => {
      const line = kit.createSequence(50, (_, ratio): kit.Pair => [
        ratio * 410 - 10,
        y + 10 + index * 14 - getRise(ratio * 410 - 10) * (1 - index * 0.09),
      ]);
      const ribbon = kit.getRibbon(line, ([x]) => Math.max(getNoise(x * 1.4, index * 90) * 6, 0));
      return kit.drawPolygon(ribbon, index % 2 ? '#fff0b0' : '#a8582c', 0.26);
    }),
  );
}

/** Paints a giant with its shadow, and keeps later scattering from covering it. */
function paintGiant(canvas: kit.Canvas, x: number, y: number, markup: kit.Markup, scale = 1): void {
  kit.paintLayer(canvas, 'ground', [
    kit.drawSoftEllipse(x - 40, y - 6, 170, 44, canvas.shadowColor, 0.45),
    kit.drawAt(x, y, markup, { scale }),
  ]);
  canvas.protectedFrames.push({ x: x - 110, y: y - 130, width: 220, height: 126 });
  kit.markSurface(
    canvas,
    'blocked',
    kit.getCorners({ x: x - 130, y: y - 150, width: 260, height: 170 }),
  );
}

export function paintEveningSky(canvas: kit.Canvas, sunX: number, sunY: number): void {
  const { horizonY } = canvas;
  kit.paintSky(canvas, [
    [0, '#35588c'],
    [0.4, '#a88cac'],
    [0.7, '#f6b48c'],
    [0.95, '#ffdf9c'],
  ]);
  kit.paintSun(canvas, sunX, sunY, 17, '#fff2c4');
  kit.paintClouds(
    canvas,
    [
      [40, horizonY * 0.56, 110],
      [350, horizonY * 0.42, 100],
    ],
    '#ffd8bc',
    0.7,
  );
  kit.paintRidge(
    canvas,
    kit.movePoints(
      kit.parsePoints('-20,0 20,-30 60,-12 110,-26 280,-6 330,-22 370,-4 410,-20'),
      0,
      horizonY,
    ),
    '#b890a4',
  );
}

export function paintHighland(canvas: kit.Canvas): void {
  paintEveningSky(canvas, 352, 232);
  kit.paintLayer(canvas, 'ground', kit.drawAt(196, 262, drawEldest(true), { scale: 1.18 }));
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawAt(284, 394, drawNestHand(), { scale: 0.6, rotation: 4 }),
  );
  paintSlope(canvas, 432, '#d4b08c', [[110, 90, 36]]);
  kit.paintLayer(canvas, 'ground', kit.drawAt(232, 566, drawShoulder()));
  kit.markSurface(canvas, 'blocked', kit.getCorners({ x: -20, y: 530, width: 410, height: 200 }));
  paintSlope(canvas, 704, '#e0b060', [[40, 110, 34]]);
  paintSlope(canvas, 744, '#e8c064');
  kit.paintLayer(canvas, 'ground', kit.drawAt(146, 796, giants.drawEmptyBed()));
  kit.markClearing(canvas, 136, 806, 110, 58);
  paintSlope(canvas, 884, '#e8a848', [[330, 120, 16]]);
}

function paintElbowLake(canvas: kit.Canvas): void {
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawAt(92, 1196, giants.drawBraidedHead(), { scale: 0.6, rotation: 22 }),
  );
  paintSlope(canvas, 1240, '#e0ac48', [[190, 80, 22]]);
  kit.paintWater(
    canvas,
    parseLoop('50,1244 110,1238 170,1224 226,1234 214,1280 140,1310 80,1290'),
    { colors: ['#a6dce4', '#3c8cc4'], foamColor: '#ffffff', bankColor: '#f6dc9c', bankWidth: 2 },
  );
  paintGiant(canvas, 130, 1296, giants.drawElbow());
  kit.markSurface(canvas, 'blocked', kit.getCorners({ x: -20, y: 1150, width: 260, height: 200 }));
}

export function paintLowland(canvas: kit.Canvas): void {
  paintSlope(canvas, 968, '#dc8c40', [[30, 110, 40]]);
  paintGiant(canvas, 256, 1070, giants.drawTwins());
  paintSlope(canvas, 1074, '#e09a40', [[40, 80, 30]]);
  paintSlope(canvas, 1176, '#ccb450', [[340, 90, 34]]);
  paintElbowLake(canvas);
  paintSlope(canvas, 1400, '#e6a43c', [[360, 110, 44]]);
  paintGiant(canvas, 128, 1546, giants.drawBeardWood());
  paintSlope(canvas, 1550, '#eab648', [[350, 90, 84]]);
  paintSlope(canvas, 1668, '#cc9450', [[30, 100, 44]]);
  paintGiant(canvas, 246, 1776, giants.drawEarCave());
  paintSlope(canvas, 1780, '#e8b854', [
    [390, 62, 84],
    [30, 80, 22],
  ]);
  paintSlope(canvas, 1894, '#b8a444', [[350, 100, 36]]);
  paintGiant(canvas, 136, 1996, giants.drawOpenHand());
  paintSlope(canvas, 2010, '#d4c058', [[350, 80, 40]]);
  paintSlope(canvas, 2132, '#e29c38', [[30, 110, 52]]);
  paintGiant(canvas, 266, 2244, giants.drawKnee(), 0.98);
  paintSlope(canvas, 2250, '#f0bc48', [[20, 80, 36]]);
  paintSlope(canvas, 2386, '#cc8c3c', [
    [204, 44, 44],
    [300, 44, 46],
    [10, 70, 30],
  ]);
  paintGiant(canvas, 252, 2472, giants.drawFeet());
  paintSlope(canvas, 2474, '#f2c452', [[30, 80, 26]]);
  paintSlope(canvas, 2584, '#e8ac40', [[330, 120, 30]]);
  paintSlope(canvas, 2700, '#c47c34', [[40, 120, 30]]);
}
