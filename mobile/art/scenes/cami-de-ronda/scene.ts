import { drawLlagut, drawParasol, drawTrawler } from './boats';
import { type Coast, paintCoast, paintRocks, paintSea } from './coast';
import * as landmarks from './landmarks';
import * as kit from '../../kit';
import { parseRows } from '../../kit/slopes';

const PINE_COLORS = ['#2f7a48', '#3f8a44', '#286c4c'];
const ACCENT_COLORS = ['#e2503c', '#1f78c8', '#f2b430'];
const ON_SHORE = { shadowWidth: 0, hazeFactor: 0.1 };
const MAP_COAST: Coast = {
  shoreline: [
    '-20,250 60,252 40,268 110,278 200,294 300,300 326,330 296,362 240,372 184,372 148,388 174,408 240,412 300,424 304,464 252,486',
    '234,530 236,590 262,630 304,660 304,704 262,724 244,760 248,812 282,842 318,868 300,906 346,926 364,972 326,1010 290,1036',
    '224,1044 164,1046 132,1070 160,1102 230,1108 304,1116 342,1160 318,1204 296,1232 326,1268 312,1310 240,1318 164,1322',
    '132,1348 166,1384 240,1398 308,1414 326,1460 290,1500 226,1520 178,1544 150,1580 90,1596 40,1590 -20,1612',
  ].join(' '),
  beaches: [
    [360, 408],
    [500, 622],
    [742, 812],
    [1032, 1102],
    [1200, 1250],
    [1322, 1386],
    [1524, 1586],
  ],
  harbour: [1290, 1330],
};
const COVER_COAST: Coast = {
  shoreline:
    '-20,150 90,158 190,170 276,178 300,200 262,214 200,218 140,222 96,238 92,262 50,276 -20,290',
  beaches: [[215, 258]],
};

/** A stone pine whose crown is fuller than the kit's, so that neighbours join into a canopy. */
const PINE: kit.Species = {
  width: 32,
  height: 33,
  hasShadow: true,
  draw: (random, color) => {
    const lean = random.between(-3, 8);
    return [
      kit.drawStroke(
        `M0 0Q0 -12 ${lean} -24M${lean * 0.4} -14l-7 -9M${lean * 0.4} -14l10 -9`,
        '#7a4636',
        1.7,
      ),
      kit.drawFoliage(random, lean - 6, -24, 11, 6, kit.darkenColor(color, 0.1)),
      kit.drawFoliage(random, lean + 3, -27, 14, 7.5, color),
    ];
  },
};

const AGAVE: kit.Species = {
  width: 16,
  height: 12,
  hasShadow: true,
  draw: (_, color) =>
    [-72, 72, -44, 44, -16, 14].map((rotation) =>
      kit.drawAt(
        0,
        0,
        kit.drawPath(
          'M-1.5 0Q-2.6 -6 0 -12Q2.6 -6 1.5 0Z',
          rotation > 0 ? kit.lightenColor(color) : color,
        ),
        { rotation },
      ),
    ),
};

function paintNoon(canvas: kit.Canvas): void {
  const { horizonY } = canvas;
  kit.paintSky(canvas, [
    [0, '#2484dc'],
    [0.5, '#74c4f0'],
    [0.9, '#e2f6f6'],
  ]);
  kit.paintSun(canvas, 322, horizonY * 0.5, 12, '#fffdf0');
  kit.paintClouds(
    canvas,
    [
      [330, horizonY - 2, 120],
      [220, horizonY, 80],
      [50, horizonY * 0.56, 100],
    ],
    '#ffffff',
    0.95,
  );
  kit.paintRidge(
    canvas,
    kit.movePoints(kit.parsePoints('-20,-34 30,-52 80,-24 130,-30 190,-8 250,2'), 0, horizonY),
    '#86aed8',
    10,
  );
  paintSea(canvas);
}

/** Places boats given as `x,y,scale`. */
function placeBoats(canvas: kit.Canvas, rows: string, hasSail: boolean): void {
  parseRows(rows).forEach(([x, y, scale], index) =>
    kit.placeSprite(canvas, x, y, drawLlagut(ACCENT_COLORS[index % 3], hasSail), {
      scale,
      hazeFactor: 0.2,
    }),
  );
}

function placeParasols(canvas: kit.Canvas, points: string): void {
  kit
    .parsePoints(points)
    .forEach(([x, y], index) =>
      kit.placeSprite(canvas, x, y, drawParasol(ACCENT_COLORS[index % 3])),
    );
}

function paintFarmland(canvas: kit.Canvas): void {
  canvas.protectedFrames.push({ x: 0, y: 596, width: 190, height: 44 });
  for (const y of [1130, 1396]) {
    kit.paintFields(
      canvas,
      { y, depth: 60, color: '#c4a860', getCrestY: (x) => y + x * 0.2 },
      { fromX: -20, toX: 100, colors: ['#d88c58', '#e4c060'], hedgeColor: '#4f8a4a' },
    );
  }
  kit.paintFields(
    canvas,
    { y: 598, depth: 60, color: '#a8c060', getCrestY: (x) => 598 + x * 0.03 },
    { fromX: -20, toX: 190, colors: ['#8fd8d0', '#9cd050', '#e6d468'], hedgeColor: '#4f8a4a' },
  );
}

function scatterPlants(canvas: kit.Canvas, top: number): void {
  const range: kit.Pair = [top, canvas.height - 50];
  kit.scatterSpecies(canvas, PINE, {
    colors: PINE_COLORS,
    range,
    spacing: 29,
    coverage: 0.52,
    edgeBias: 0.3,
    clusterSize: 120,
  });
  kit.scatterSpecies(canvas, kit.BUSH, {
    colors: ['#5c9448', '#7ca44c'],
    range,
    spacing: 32,
    coverage: 0.45,
    clusterSize: 70,
    scale: 0.8,
  });
  kit.scatterSpecies(canvas, AGAVE, { colors: ['#4f9c94'], range, spacing: 52, coverage: 0.42 });
  kit.scatterSpecies(canvas, kit.createFloweringShrub('#4f8a4a'), {
    colors: ['#f0509c', '#ffd640'],
    range,
    spacing: 44,
    coverage: 0.45,
    scale: 0.8,
  });
}

function paintMap(canvas: kit.Canvas): void {
  paintNoon(canvas);
  paintCoast(canvas, MAP_COAST);
  paintFarmland(canvas);
  paintRocks(canvas, parseRows('344,520,34,24 366,526,18,13 324,526,12,9 356,544,9,16'), [
    '#e8d8c8',
  ]);
  paintRocks(
    canvas,
    parseRows(
      '346,752,20,26 360,758,12,11 334,760,9,7 352,1078,16,13 365,1083,9,7 290,1590,30,34 312,1598,18,15 270,1598,13,10 366,1392,12,10',
    ),
  );
  kit.paintRoad(canvas, { colors: ['#fff6e0', '#fff0d2'], widths: [9.5, 13], texture: 'paving' });
  kit.placeLandmarkAt(canvas, 76, 1530, landmarks.drawPortaFerrada(), { scale: 1.1 });
  kit.placeLandmarkAt(canvas, 224, 1316, landmarks.drawPalamos(), ON_SHORE);
  kit.placeLandmarkAt(canvas, 230, 1038, landmarks.drawLlafranc(), ON_SHORE);
  kit.placeLandmark(canvas, 2, landmarks.drawBegur(canvas.random), { ...ON_SHORE, scale: 1.1 });
  kit.placeLandmark(canvas, 3, landmarks.drawTorroella(), ON_SHORE);
  kit.placeLandmarkAt(canvas, 218, 364, landmarks.drawEscala(), ON_SHORE);
  kit.placeLandmarkAt(
    canvas,
    286,
    1222,
    { width: 60, height: 16, markup: landmarks.drawHuts() },
    { scale: 0.85 },
  );
  for (const [x, y] of kit.parsePoints('276,448 212,1466')) {
    kit.placeLandmarkAt(
      canvas,
      x,
      y,
      { width: 20, height: 34, markup: landmarks.drawWatchtower(28) },
      { scale: 0.85 },
    );
  }
  parseRows('192,1356 244,1346 282,1372').forEach(([x, y], index) =>
    kit.placeSprite(canvas, x, y, drawTrawler(ACCENT_COLORS[index])),
  );
  placeBoats(
    canvas,
    '222,398,0.7 272,392,0.75 356,300,0.5 340,622,0.85 362,1250,0.9 346,1548,1.1',
    true,
  );
  placeBoats(
    canvas,
    '186,1074,0.8 226,1082,0.8 262,1068,0.75 286,772,0.7 292,818,0.75 200,1590,0.9 172,1618,1',
    false,
  );
  placeParasols(
    canvas,
    '156,1056 142,1076 184,1050 238,596 238,526 248,770 250,804 186,1544 164,1566',
  );
  scatterPlants(canvas, 272);
  for (const y of [206, 900, 1330]) kit.paintBirds(canvas, 338, y, 3, '#ffffff');
}

function paintCover(canvas: kit.Canvas): void {
  paintNoon(canvas);
  paintCoast(canvas, COVER_COAST);
  kit.placeLandmarkAt(canvas, 180, 204, landmarks.drawBegur(canvas.random), {
    ...ON_SHORE,
    scale: 1.2,
  });
  paintRocks(canvas, parseRows('322,292,28,36 344,300,20,17 302,298,14,11'));
  placeBoats(canvas, '206,286,1.1 350,186,0.55', true);
  placeBoats(canvas, '146,258,0.9 270,276,0.9', false);
  placeParasols(canvas, '104,240 124,230 152,224 214,221');
  scatterPlants(canvas, 172);
  kit.placeEach(canvas, PINE, kit.parsePoints('62,250 26,268'), PINE_COLORS, 1.7);
  kit.paintBirds(canvas, 262, 96, 3, '#ffffff');
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 250,
    hazeColor: '#c8e8ec',
    hazeStrength: 0.35,
    ambientColor: '#ffffff',
    shadowColor: '#2c4460',
    lightSide: 'right',
    scaleRange: [0.58, 1.1],
  },
  coverAtmosphere: { horizonY: 150 },
  paintMap,
  paintCover,
};

export default scene;
