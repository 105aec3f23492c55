import { drawJizo, drawPagoda, drawStoneLantern, drawTorii, VERMILION } from './architecture';
import {
  drawGiantCedar,
  drawMapleBough,
  paintBank,
  paintCedarRidge,
  paintMoss,
  paintPaddies,
  paintTrees,
  paintWisps,
} from './forest';
import * as landmarks from './landmarks';
import * as kit from '../../kit';
import { paintRetainingWall, parseRows, sampleArea, sampleCurve } from '../../kit/slopes';

const RIVER: kit.WaterStyle = {
  colors: ['#6cd0bc', '#2ca49c'],
  foamColor: '#f0fff8',
  bankColor: '#e4e0cc',
  bankWidth: 9,
};
const RIPE_RICE_COLORS = ['#ecd064', '#d4c858', '#f0dc84', '#b8c05c'];
const NO_SHADOW = { shadowWidth: 0, hazeFactor: 0.1 };

function paintMorning(canvas: kit.Canvas, sunX: number, sunY: number): void {
  kit.paintSky(canvas, [
    [0, '#6fa8ac'],
    [0.4, '#c4dccc'],
    [0.75, '#fbecc8'],
  ]);
  kit.paintLayer(canvas, 'sky', [
    kit.drawGlow(sunX, sunY, 110, '#ffd8a8', 0.7),
    kit.drawCircle(sunX, sunY, 25, '#f2704c'),
  ]);
  ['#a4c4c4', '#80acb4', '#5f969c'].forEach((color, index) => {
    const crest = kit.createSequence(11, (corner, ratio): kit.Pair => [
      ratio * 440 - 25,
      sunY + 24 + index * 30 + Math.sin(corner * 1.9 + index * 2.3) * 20,
    ]);
    kit.paintRidge(canvas, crest, color, 40);
  });
}

function paintStairs(canvas: kit.Canvas): void {
  paintRetainingWall(canvas, 14, 3, '#5c7464');
  kit.paintRoad(canvas, { colors: ['#dcdcc4', '#d4d4b8'], widths: [12, 16], texture: 'steps' });
  paintMoss(canvas);
}

/** Paints ridges given as `[crest, haze, treeHeight, depth]`, from far to near. */
function paintRidges(canvas: kit.Canvas, ridges: [string, number, number, number][]): void {
  for (const [crest, haze, treeHeight, depth] of ridges)
    paintCedarRidge(canvas, { crest, haze, treeHeight, depth });
}

function paintUpperRidges(canvas: kit.Canvas): void {
  paintRidges(canvas, [['-20,330 80,310 170,256 250,196 320,186 410,214', 0.5, 22, 110]]);
  kit.paintLayer(canvas, 'ground', kit.drawPath('M130 400L230 240H390V400Z', '#3c6c68'));
  landmarks.paintNachiFalls(canvas, 294, 392, 196);
  for (const flank of [
    '120,400 170,300 222,222 258,214 250,300 268,400',
    '322,400 340,310 330,214 370,216 410,240 410,400',
  ]) {
    paintTrees(canvas, sampleArea(canvas.random, kit.parsePoints(flank), 13), 28, 0.19);
  }
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawRect(
      0,
      320,
      390,
      170,
      kit.createGradient([
        [0, canvas.hazeColor, 0],
        [0.45, canvas.hazeColor],
      ]),
    ),
  );
  paintWisps(canvas, '294,394,110 60,350,120');
  paintRidges(canvas, [
    ['-20,420 90,396 200,390 290,456 410,480', 0.16, 30, 130],
    ['-20,590 110,560 260,546 410,520', 0.14, 32, 140],
    ['-20,700 90,724 230,764 410,716', 0.1, 34, 170],
  ]);
  paintBank(
    canvas,
    canvas.road.filter(([, y]) => y < 890),
  );
  kit.paintRiver(
    canvas,
    kit.parsePoints('430,846 320,872 230,862 190,900 150,944 60,930 -30,950'),
    [54, 34],
    RIVER,
  );
}

function paintLowerRidges(canvas: kit.Canvas): void {
  paintWisps(canvas, '60,966,150');
  paintRidges(canvas, [['-20,1030 100,1040 200,1030 270,960 410,930', 0.3, 28, 190]]);
  paintTrees(canvas, sampleCurve('40,1056 130,1052 230,1062', 8), 30, 0.3);
  paintPaddies(canvas, '-20,1062 130,1064 260,1076 410,1110', 13, RIPE_RICE_COLORS);
  paintRidges(canvas, [
    ['-20,1160 90,1168 240,1184 410,1160', 0, 46, 280],
    ['-20,1340 100,1330 240,1360 410,1320', 0, 44, 130],
    ['-20,1490 120,1484 290,1440 410,1450', 0.08, 38, 150],
  ]);
  paintPaddies(canvas, '-20,1530 60,1508 180,1506 250,1530', 7, ['#9cc060', '#bce4dc', '#c8cc60']);
  paintRidges(canvas, [['-20,1600 100,1636 260,1680 410,1620', 0, 46, 330]]);
  paintBank(
    canvas,
    canvas.road.filter(([, y]) => y > 920),
  );
  kit.paintRiver(canvas, kit.parsePoints('-30,1780 90,1810 220,1794 420,1826'), [30, 44], {
    ...RIVER,
    bankWidth: 4,
  });
  paintTrees(
    canvas,
    kit.parsePoints('6,1866 30,1878 58,1872 92,1890 130,1896 250,1896 290,1888 322,1880'),
    56,
  );
}

function placeWaysideShrines(canvas: kit.Canvas): void {
  for (const [x, y] of kit.parsePoints('156,1612 206,1598 226,1380 176,686 216,484 180,472')) {
    kit.placeSprite(canvas, x, y, drawStoneLantern(), { hazeFactor: 0.2 });
  }
  for (const [x, y] of kit.parsePoints('76,1206 64,1214 326,1436 74,738'))
    kit.placeSprite(canvas, x, y, drawJizo(), { hazeFactor: 0.2 });
  kit.placeSprite(canvas, 176, 1722, drawTorii(58, 54, '#d0d4c4', '#8c9c88'), NO_SHADOW);
  for (const [x, y] of kit.parsePoints('268,990 262,1500 251,592'))
    kit.placeSprite(canvas, x, y, drawTorii(46, 42, VERMILION), NO_SHADOW);
  parseRows(
    '338,1310,150,1 380,1370,170,0 14,1290,150,0 60,1440,120,1 14,1750,150,0 300,1770,130,1 370,1880,190,0',
  ).forEach(([x, y, height, ropeCount]) =>
    kit.placeSprite(canvas, x, y, drawGiantCedar(canvas.random, height, ropeCount > 0), {
      hazeFactor: 0.1,
      shadowWidth: 36,
    }),
  );
}

function paintMap(canvas: kit.Canvas): void {
  paintMorning(canvas, 96, 196);
  paintUpperRidges(canvas);
  paintLowerRidges(canvas);
  paintWisps(canvas, '30,530,110 370,660,100 20,868,90 380,1390,70 380,1580,100');
  paintStairs(canvas);
  kit.paintBridge(canvas, {
    from: [158, 902],
    to: [226, 914],
    archCount: 2,
    height: 13,
    color: VERMILION,
  });
  kit.placeLandmarkAt(canvas, 96, 1750, landmarks.drawTakijiri());
  kit.placeLandmark(canvas, 0, landmarks.drawChikatsuyu(canvas.random), {
    ...NO_SHADOW,
    scale: 1.1,
  });
  kit.placeLandmark(canvas, 1, landmarks.drawHosshinmon(), { ...NO_SHADOW, scale: 1.1 });
  kit.placeLandmark(canvas, 2, landmarks.drawHongu(), NO_SHADOW);
  kit.placeLandmarkAt(canvas, 246, 830, landmarks.drawUkegawa(), NO_SHADOW);
  kit.placeLandmark(canvas, 4, landmarks.drawKoguchi(), NO_SHADOW);
  kit.placeLandmarkAt(canvas, 198, 412, drawPagoda(), { hazeFactor: 0, scale: 1.12 });
  placeWaysideShrines(canvas);
  kit.placeEach(canvas, kit.HERON, [[336, 850]], ['#ffffff']);
  kit.placeEach(
    canvas,
    kit.FERN,
    kit.parsePoints('186,1330 304,1332 214,1344 132,1690 216,1716 140,1764 208,1760'),
    ['#6cac54'],
    0.8,
  );
  kit.paintLightRays(canvas, 380, 1120, 330, '#fff8c8', 32);
  kit.paintBirds(canvas, 130, 150, 3, '#2c4448');
}

function paintCover(canvas: kit.Canvas): void {
  paintMorning(canvas, 195, 70);
  paintRidges(canvas, [
    ['-20,104 60,122 190,170 320,128 410,100', 0.55, 20, 60],
    ['-20,166 80,194 195,204 310,192 410,162', 0.2, 30, 120],
  ]);
  paintWisps(canvas, '60,150,110 340,150,100');
  paintPaddies(canvas, '-20,204 195,198 410,204', 11, RIPE_RICE_COLORS);
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawPath(
      'M0 250Q90 292 195 276T390 250V320H0Z',
      kit.createGradient(['#5c9450', '#1f5c48']),
    ),
  );
  paintTrees(
    canvas,
    kit.parsePoints(
      '10,270 380,268 36,290 352,292 62,312 328,314 14,320 376,322 88,340 302,344 44,344 346,346',
    ),
    54,
  );
  paintStairs(canvas);
  kit.placeLandmarkAt(canvas, 195, 232, landmarks.drawHongu(), { ...NO_SHADOW, scale: 1.2 });
  for (const [x, y] of kit.parsePoints('264,296 172,296'))
    kit.placeSprite(canvas, x, y, drawStoneLantern(), { scale: 1.3, hazeFactor: 0 });
  kit.placeEach(canvas, kit.HERON, [[112, 262]], ['#ffffff'], 1.4);
  for (const [x, y] of kit.parsePoints('54,20 344,12'))
    kit.paintLayer(
      canvas,
      'air',
      kit.drawAt(x, y, drawMapleBough(canvas.random), { isFlipped: x > 195 }),
    );
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 300,
    hazeColor: '#d8eae2',
    hazeStrength: 0.4,
    ambientColor: '#ffffff',
    shadowColor: '#0c3038',
    lightSide: 'right',
    scaleRange: [0.7, 1.1],
  },
  paintMap,
  paintCover,
};

export default scene;
