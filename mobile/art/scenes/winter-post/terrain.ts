import { SNOW } from './parts';
import * as kit from '../../kit';
import { paintDrift } from '../../kit/drifts';

/** Returns a curtain of light whose bright lower hem follows `hem`. */
export function drawAurora(hem: string, height: number, opacity: number): kit.Markup {
  const points = kit.samplePath(kit.traceLine(kit.smoothPoints(kit.parsePoints(hem))), 1.2);
  const getNoise = kit.createNoise(kit.createRandom(hem), 60);
  const fill = kit.createGradient([
    [0, '#a05cf0', 0],
    [0.3, '#6a7cf0', 0.22],
    [0.62, '#22d8b4', 0.5],
    [0.9, '#6cffb0', 0.95],
    [0.95, '#d4ffd8'],
    [1, '#6cffb0', 0],
  ]);
  return points.map(([x, y], index) => {
    const length = height * (1 + getNoise(index, 0) * 0.2);
    // Rays overlap most where the hem is steep, so they are fainter there.
    const spread = Math.abs(x - points[Math.max(index - 1, 0)][0]) / 1.2;
    const fade = Math.sin((index / points.length) * Math.PI) ** 0.7 * (0.1 + spread);
    return kit.drawRect(
      x - 2.4,
      y - length,
      4.8,
      length,
      fill,
      opacity * fade * (0.3 + getNoise(index * 3, 90) * 0.07),
    );
  });
}

export function paintNight(canvas: kit.Canvas): void {
  kit.paintSky(canvas, [
    [0, '#061230'],
    [0.5, '#0b2c55'],
    [0.95, '#1c6a84'],
  ]);
  kit.paintStars(canvas, 150);
}

export function paintDrifts(canvas: kit.Canvas, drifts: number[][], lit: string): void {
  const colors = {
    lit,
    crest: kit.mixColors(lit, '#ffffff', 0.65),
    shade: kit.mixColors(lit, '#4660c0', 0.42),
  };
  drifts.forEach((drift) => paintDrift(canvas, drift, colors));
}

function paintFloe(canvas: kit.Canvas, x: number, y: number, radius: number): void {
  const outline = kit.createSequence(6, (index): kit.Pair => {
    const reach = radius * canvas.random.between(0.65, 1.1);
    return [x + Math.cos(index * 1.05 + x) * reach, y + Math.sin(index * 1.05 + x) * reach * 0.34];
  });
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(kit.movePoints(outline, 0, radius * 0.16), '#4f9cc4'),
    kit.drawPolygon(outline, '#bfe0f2'),
  ]);
}

export function paintCape(canvas: kit.Canvas): void {
  const { random } = canvas;
  kit.paintWater(canvas, kit.getCorners({ x: 0, y: 290, width: 390, height: 340 }), {
    colors: ['#1d6c84', '#103660', '#0e2650'],
    foamColor: '#4fb0b8',
  });
  kit.paintMountains(canvas, {
    peaks: [
      [20, 262, 50],
      [70, 274, 36],
      [270, 278, 30],
      [372, 266, 46],
    ],
    baseY: 292,
    color: '#2f6c9c',
    litColor: '#7cc0d8',
    footColor: '#3f9cb0',
  });
  kit.paintLayer(canvas, 'ground', kit.drawSoftEllipse(195, 291, 300, 5, '#8cf0d8', 0.7));
  kit.paintGlitter(canvas, 310, 290, 110, '#5ef0b4', 56);
  kit.paintGlitter(canvas, 40, 290, 70, '#5ef0b4', 36);
  kit.createSequence(60, (_, ratio) =>
    paintFloe(
      canvas,
      random.between(0, 390),
      298 + ratio ** 1.3 * 260,
      random.between(4, 10) + ratio * 12,
    ),
  );
  kit.paintPlateau(
    canvas,
    kit.parsePoints(
      '78,380 120,358 200,356 262,378 256,412 226,440 250,478 320,500 316,548 430,570 430,700 -40,700 -40,580 60,566 118,520 100,474 134,432 92,410',
    ),
    ['#b4d6ec', '#8aa9dc'],
    { height: 24, color: '#4a5c98', foamColor: '#79c4dc' },
  );
}

/** Paints the dark valley behind the pass, the aurora over it and the two peaks. */
export function paintPass(canvas: kit.Canvas): void {
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawRect(
      0,
      735,
      390,
      240,
      kit.createGradient([
        [0, '#14356a', 0],
        [0.3, '#0f2d5c', 0.95],
        [1, '#14507a'],
      ]),
    ),
  );
  for (const [y, color] of [
    [792, '#12305f'],
    [826, '#0d2650'],
    [862, '#0a1e44'],
  ] as const) {
    kit.paintTreeline(
      canvas,
      { y, depth: 30, color, getCrestY: (x) => y + Math.sin(x / 60 + y) * 9 },
      color,
      'pointed',
      22,
    );
  }
  const spur = kit.getRibbon(
    canvas.road.filter(([, y]) => y > 730 && y < 930),
    ([, y]) => 44 + ((y - 840) / 11) ** 2,
  );
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(
      spur,
      kit.createGradient([
        [0.08, '#7f9cd8', 0],
        [0.3, '#6a8ccc', 0.9],
        [0.55, '#3f78a4'],
        [1, '#7cb0d4'],
      ]),
    ),
    drawAurora('-20,850 60,806 140,868 220,850 290,806 350,826 420,800', 76, 1.15),
  ]);
  kit.paintMountains(canvas, {
    peaks: [
      [-6, 822, 90],
      [398, 812, 90],
      [66, 786, 118],
      [322, 774, 112],
    ],
    baseY: 972,
    color: '#3c529a',
    litColor: '#8cb4e0',
    footColor: '#9db6e6',
    snowColor: '#e6fff6',
  });
  kit.markSurface(canvas, 'blocked', kit.getCorners({ x: 0, y: 770, width: 390, height: 190 }));
  kit.paintHill(
    canvas,
    {
      y: 900,
      depth: 240,
      color: '#b4c8ee',
      getCrestY: (x) => 972 - 82 * Math.exp(-(((x - 200) / 105) ** 2)),
    },
    '#a9bce8',
  );
}

function drawCrack(
  random: kit.Random,
  start: kit.Pair,
  angle: number,
  segmentCount: number,
): kit.Markup {
  const points = [start];
  for (let index = 0; index < segmentCount; index += 1) {
    const [x, y] = points[index];
    const heading = angle + random.between(-0.6, 0.6);
    points.push([x + Math.cos(heading) * 22, y + Math.sin(heading) * 13]);
  }
  return [
    kit.drawPolygon([...points, ...kit.movePoints(points, 0, 5).reverse()], '#a8f0ff', 0.16),
    kit.drawStroke(kit.traceLine(points), '#e8fbff', 0.3 + segmentCount * 0.07, 0.8),
    segmentCount > 4
      ? [2, 4].map((index) =>
          drawCrack(random, points[index], angle + random.pick([-1, 1]), segmentCount - 5),
        )
      : '',
  ];
}

export function paintLake(canvas: kit.Canvas): void {
  const random = kit.createRandom('lake');
  const shore = kit.smoothPoints(
    kit.parsePoints(
      '-60,1270 30,1246 90,1206 200,1214 290,1186 440,1210 450,1380 352,1396 346,1420 450,1440 440,1610 340,1646 250,1606 150,1618 70,1650 -50,1610 -40,1400 46,1378 30,1350 -60,1340',
    ),
    true,
  );
  const outline = kit.tracePolygon(shore);
  kit.markSurface(canvas, 'water', shore);
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(kit.movePoints(shore, 0, -5), '#8399d4'),
    kit.drawPath(outline, kit.createGradient(['#4ab4cc', '#2378b4', '#1a559c', '#2f86c0'])),
    kit.drawClipped(outline, [
      drawAurora('-20,1440 70,1400 150,1450 260,1396 410,1380', 100, 0.4),
      drawAurora('120,1600 220,1560 300,1590 420,1540', 80, 0.3),
      [44, 26, 12].map((width) => kit.drawStroke(outline, '#c8eeff', width, 0.2)),
      kit.createSequence(12, (index, ratio) =>
        drawCrack(
          random,
          [index % 2 === 0 ? -5 : 395, 1240 + ratio * 370],
          (index % 2) * Math.PI + random.between(-0.7, 0.7),
          9,
        ),
      ),
      kit.createSequence(30, () => {
        const [x, y] = [random.between(0, 390), random.between(1220, 1630)];
        return [
          kit.drawSoftEllipse(x, y, random.between(20, 60), 3, SNOW, 0.35),
          kit.createSequence(3, (index) =>
            kit.drawEllipse(
              x,
              y + 14 + index * 2.6,
              3.4 - index,
              1.3 - index * 0.3,
              '#d8f6ff',
              0.45 - index * 0.12,
            ),
          ),
        ];
      }),
    ]),
    kit.drawStroke(outline, '#e6eeff', 3),
  ]);
  kit.paintPlateau(
    canvas,
    kit.parsePoints('182,1306 204,1280 260,1270 320,1280 340,1308 310,1330 256,1334 208,1328'),
    [SNOW, '#d3dff8'],
    { height: 17, color: '#66709f', foamColor: '#c8eeff' },
  );
}
