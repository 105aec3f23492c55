import * as landmarks from './landmarks';
import { drawMonastery, drawSantaCova, drawSquare } from './monastery';
import { paintOaks, paintPinnacles, paintSkyline } from './pinnacles';
import * as kit from '../../kit';
import {
  drawCloudBank,
  paintRetainingWall,
  paintSlope,
  parseRows,
  sampleArea,
  sampleCurve,
} from '../../kit/slopes';

const ROAD: kit.RoadStyle = { colors: ['#fff0d6', '#fbe2b8'], widths: [9.5, 13] };
const NO_SHADOW = { shadowWidth: 0, hazeFactor: 0.1 };

function paintDawn(canvas: kit.Canvas, sunX: number, sunY: number): void {
  kit.paintSky(canvas, [
    [0, '#5d6fc0'],
    [0.36, '#b49ad2'],
    [0.66, '#fbb9ac'],
    [0.9, '#ffe0b0'],
  ]);
  kit.paintSun(canvas, sunX, sunY, 17);
  kit.paintClouds(
    canvas,
    [
      [40, canvas.horizonY * 0.36, 110],
      [380, canvas.horizonY * 0.3, 80],
    ],
    '#ffe2dc',
    0.6,
  );
}

function paintCloudBanks(canvas: kit.Canvas, rows: string): void {
  for (const [x, y, width] of parseRows(rows)) {
    kit.paintLayer(canvas, 'ground', drawCloudBank(canvas, [x, y, width], '#fff1e6', '#dcbcdc'));
    kit.markClearing(canvas, x, y, width * 0.7, width * 0.3);
  }
}

/** Paints a ledge of scrub under `crest`, edged and dotted with holm oaks. */
function paintLedge(canvas: kit.Canvas, crest: string, bottomY: number, haze = 0): void {
  const colors = ['#7d965e', '#36586a'].map((color) =>
    kit.mixColors(color, canvas.hazeColor, haze),
  );
  const outline = paintSlope(canvas, sampleCurve(crest, 5), bottomY, colors);
  const getNoise = kit.createNoise(canvas.random, 120);
  const groves = sampleArea(canvas.random, outline, 20).filter(
    ([x, y]) => getNoise(x, y * 1.6) > -0.1,
  );
  const fringe = sampleCurve(crest, 13).map(([x, y]): kit.Pair => [
    x,
    y + canvas.random.between(-7, 7),
  ]);
  paintOaks(canvas, [...fringe, ...groves], 12, haze);
}

function paintUpperMassif(canvas: kit.Canvas): void {
  kit.paintMountains(canvas, {
    peaks: parseRows('250,272,70 385,264,70 318,278,60'),
    baseY: 335,
    color: '#b9a2d4',
    litColor: '#e8c2d0',
    snowColor: '#fff8f0',
  });
  paintCloudBanks(canvas, '330,335,170 300,372,150');
  paintSkyline(canvas, 520, 0.55, (x) => 215 + (x / 390) ** 2 * 230);
  paintPinnacles(
    canvas,
    470,
    '96,150,58 44,186,56 152,176,62 -2,232,52 204,236,50 124,222,70 70,272,56 176,276,62 236,330,40 20,330,54',
    0.14,
  );
  paintLedge(canvas, '-20,440 80,430 130,404 250,378 280,430 330,490 410,520', 640, 0.2);
  paintCloudBanks(canvas, '380,440,120');
  paintPinnacles(
    canvas,
    620,
    '330,430,48 288,462,44 376,462,50 232,488,40 346,508,44 14,476,48 46,540,40',
    0.12,
  );
  paintPinnacles(canvas, 620, '190,486,46 150,516,42 92,532,48', 0.14);
  paintLedge(canvas, '-20,610 60,600 140,548 200,590 300,606 410,596', 800, 0.16);
  paintPinnacles(
    canvas,
    780,
    '26,622,50 84,636,46 130,660,42 350,626,52 304,640,40 190,682,44',
    0.26,
  );
  paintSkyline(canvas, 960, 0.55, (x) => 750 + Math.sin(x / 130) * 30);
  paintCloudBanks(
    canvas,
    '40,716,190 170,722,170 380,716,150 110,756,190 10,796,170 360,780,170 10,850,130',
  );
}

function paintSummit(canvas: kit.Canvas): void {
  paintPinnacles(canvas, 900, '274,668,76 304,736,50', 0.08);
  paintOaks(canvas, sampleCurve('246,668 290,690 280,722 240,752', 7), 11, 0.08);
  paintPinnacles(canvas, 900, '240,738,64', 0.04);
  paintOaks(canvas, sampleCurve('262,732 232,756 226,810', 7), 11, 0.08);
  paintPinnacles(
    canvas,
    960,
    '352,742,32 84,812,48 196,798,62 142,766,116 46,858,46 382,836,42 318,842,46',
  );
  paintLedge(canvas, '-20,950 70,930 150,900 226,810 270,890 330,930 410,920', 1150, 0.08);
  paintPinnacles(canvas, 1040, '286,872,52 238,896,46 150,950,40', 0.06);
  paintPinnacles(
    canvas,
    1090,
    '28,936,50 74,968,44 -4,1000,44 118,1020,40 372,900,48 334,936,38',
    0.1,
  );
  paintLedge(canvas, '-20,1090 90,1084 170,1060 230,990 300,996 350,1030 410,1060', 1300, 0.05);
  paintPinnacles(canvas, 1260, '290,1052,46 204,1124,48', 0.12);
  paintCloudBanks(canvas, '20,1084,150 76,1112,150 60,1146,170 20,1190,170 0,1240,130');
}

function paintLowerMassif(canvas: kit.Canvas): void {
  paintPinnacles(
    canvas,
    1390,
    '296,1112,58 348,1142,56 246,1160,52 392,1190,48 204,1216,46 318,1206,62 268,1236,54 364,1262,46',
  );
  paintPinnacles(canvas, 1380, '140,1176,62 76,1173,104 26,1262,46 108,1276,44');
  paintLedge(canvas, '-20,1390 70,1370 120,1310 156,1230 182,1330 230,1384 410,1372', 1580);
  paintPinnacles(canvas, 1530, '290,1396,44 110,1430,46 226,1452,40 166,1446,46', 0.04);
  paintPinnacles(
    canvas,
    1540,
    '24,1400,52 64,1448,42 -2,1474,42 362,1408,54 322,1452,40 392,1470,44',
  );
  paintLedge(canvas, '-20,1536 80,1534 150,1508 260,1490 320,1536 410,1526', 1790);
  paintPinnacles(canvas, 1600, '286,1512,46 228,1520,42 340,1540,38');
}

function paintValley(canvas: kit.Canvas): void {
  paintSlope(canvas, sampleCurve('-20,1590 100,1580 240,1604 410,1580', 5), 1900, [
    '#a4a866',
    '#587e60',
  ]);
  paintOaks(canvas, sampleCurve('170,1580 240,1596 320,1594 400,1578', 11), 10);
  kit.paintRiver(
    canvas,
    kit.parsePoints('-30,1566 90,1590 190,1610 216,1670 260,1730 420,1756'),
    [14, 62],
    {
      colors: ['#f4c9c4', '#8fb0d8', '#5f8cc4'],
      foamColor: '#fff3e6',
      bankColor: '#e2c69c',
      bankWidth: 3,
    },
  );
}

/** Shades the rock behind a building, whose stone has the same colour. */
function paintRecess(canvas: kit.Canvas, [x, y]: kit.Pair): void {
  kit.paintLayer(canvas, 'ground', kit.drawSoftEllipse(x - 6, y - 10, 125, 100, '#463c86', 0.8));
}

function paintMap(canvas: kit.Canvas): void {
  paintDawn(canvas, 318, 226);
  paintUpperMassif(canvas);
  paintSummit(canvas);
  paintLowerMassif(canvas);
  paintValley(canvas);
  for (const index of [0, 2, 4, 5]) paintRecess(canvas, canvas.landmarks[index]);
  paintRetainingWall(canvas, 11, 5, '#b98f88');
  kit.paintRoad(canvas, ROAD);
  kit.paintBridge(canvas, {
    from: [170, 1644],
    to: [256, 1640],
    archCount: 1,
    height: 28,
    color: '#eec9a0',
  });
  kit.placeLandmarkAt(canvas, 62, 1700, landmarks.drawMonistrol());
  kit.placeLandmark(canvas, 0, drawMonastery(canvas), { ...NO_SHADOW, scale: 1.12 });
  kit.placeLandmark(canvas, 1, landmarks.drawCrossLookout(), NO_SHADOW);
  kit.placeLandmark(canvas, 2, landmarks.drawFunicularStation(), { ...NO_SHADOW, scale: 1.1 });
  kit.placeLandmarkAt(canvas, 142, 778, landmarks.drawSummit(), NO_SHADOW);
  kit.placeLandmark(canvas, 4, drawSquare(canvas), NO_SHADOW);
  kit.placeLandmark(canvas, 5, drawSantaCova(canvas), { ...NO_SHADOW, scale: 1.1 });
  kit.placeSprite(canvas, 47, 860, landmarks.drawIbex());
  kit.paintLayer(canvas, 'air', [
    kit.drawStroke('M328 1390L400 1476', '#43344f', 0.8),
    kit.drawAt(352, 1418, landmarks.drawCableCar()),
  ]);
  kit.scatterSpecies(canvas, kit.ROUND_TREE, {
    colors: ['#8aa583', '#74966f'],
    range: [1600, 1750],
    spacing: 29,
    coverage: 0.55,
  });
  kit.scatterSpecies(canvas, kit.CYPRESS, {
    colors: ['#2f6250'],
    range: [1420, 1810],
    spacing: 34,
    coverage: 0.36,
    edgeBias: 0.4,
  });
  kit.scatterSpecies(canvas, kit.createFloweringShrub('#4f7f5c'), {
    colors: ['#c9a6f0', '#ffd45e'],
    range: [440, 1780],
    spacing: 50,
    coverage: 0.42,
    scale: 0.85,
  });
  kit.paintBirds(canvas, 250, 170, 4, '#5f4c84');
  kit.paintBirds(canvas, 30, 700, 3, '#6f5c94');
}

function paintCover(canvas: kit.Canvas): void {
  paintDawn(canvas, 312, 78);
  paintSkyline(canvas, 270, 0.55, (x) => 112 + Math.abs(x - 170) * 0.16);
  paintCloudBanks(canvas, '20,196,130 380,190,130');
  paintPinnacles(
    canvas,
    250,
    '150,58,46 242,72,44 196,55,70 108,84,44 282,108,40 70,124,40 222,118,46 134,124,44 316,156,36',
  );
  kit.placeSprite(canvas, 196, 58, landmarks.drawSummit().markup, { scale: 0.52, hazeFactor: 0 });
  paintLedge(canvas, '-20,280 60,244 130,226 260,226 330,244 410,286', 380);
  paintPinnacles(canvas, 340, '140,240,50 92,250,44 290,244,48', 0.04);
  paintOaks(canvas, sampleCurve('70,318 150,300 210,270', 15), 12);
  paintRecess(canvas, [200, 190]);
  paintRetainingWall(canvas, 12, 4, '#b98f88');
  kit.paintRoad(canvas, ROAD);
  kit.placeLandmarkAt(canvas, 195, 238, drawMonastery(canvas), NO_SHADOW);
  paintPinnacles(canvas, 350, '14,208,52 52,258,44 378,222,50 340,270,42');
  paintOaks(canvas, kit.parsePoints('0,304 26,316 54,310 78,324 4,326 46,328'), 15);
  paintOaks(canvas, kit.parsePoints('388,302 362,314 330,312 304,324 384,326 340,328'), 15);
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawRect(
      0,
      236,
      390,
      84,
      kit.createGradient([
        [0, '#3a3470', 0],
        [1, '#3a3470', 0.45],
      ]),
    ),
  );
  kit.paintBirds(canvas, 72, 52, 4, '#5f4c84');
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 320,
    hazeColor: '#d9b4d2',
    hazeStrength: 0.3,
    ambientColor: '#fff6f0',
    shadowColor: '#3a3470',
    lightSide: 'right',
    scaleRange: [0.7, 1.1],
  },
  paintMap,
  paintCover,
};

export default scene;
