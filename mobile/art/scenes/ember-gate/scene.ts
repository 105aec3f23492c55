import { AGAVE, drawCamel, drawEmberPot, drawWell, HOODOO, PALM } from './desertLife';
import { drawEmberGate } from './gate';
import * as landmarks from './landmarks';
import { paintDunes, paintMesa, paintSaltPan, paintSunset } from './terrain';
import * as kit from '../../kit';

const ROAD: kit.RoadStyle = {
  colors: ['#f8c8a0', '#fcd8a8', '#ffe4b8', '#f8cc98'],
  widths: [10, 15],
};
const PALM_COLORS = ['#2f8860', '#3f9858'];
const AGAVE_COLORS = ['#4c9488', '#6ca080'];
const WATER: kit.WaterStyle = {
  colors: ['#58d4c8', '#1890a8'],
  foamColor: '#e0fff4',
  bankColor: '#7cac58',
  bankWidth: 5,
};

function paintDesert(canvas: kit.Canvas): void {
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawRect(
      0,
      290,
      390,
      canvas.height - 290,
      kit.createGradient([
        [0, '#f09868'],
        [0.06, '#c05c58'],
        [0.17, '#94406c'],
        [0.28, '#dc7c64'],
        [0.4, '#f8b070'],
        [0.5, '#f8c488'],
        [0.57, '#e8945c'],
        [0.64, '#b85444'],
        [0.82, '#8c3444'],
        [0.92, '#c06048'],
        [1, '#c86848'],
      ]),
    ),
  );
  paintMesa(canvas, '8,250 60,246 86,252 50,258 10,257', 42, 0.6);
  paintMesa(canvas, '112,268 126,266 134,270 120,273', 28, 0.66);
  paintMesa(canvas, '350,272 420,268 420,280 356,279', 26, 0.55);
  paintDunes(
    canvas,
    [
      [50, 312, 100, 34],
      [340, 318, 100, 36],
      [30, 364, 100, 40],
      [350, 378, 90, 34],
    ],
    ['#e48860', '#d06c58'],
    ['#b85860', '#984058'],
  );
  paintSaltPan(canvas);
  paintDunes(
    canvas,
    [
      [350, 552, 110, 70],
      [50, 566, 120, 70],
      [20, 650, 110, 64],
      [370, 716, 110, 66],
      [70, 730, 140, 80],
      [340, 790, 120, 70],
      [40, 830, 130, 76],
      [150, 886, 120, 56],
      [370, 892, 110, 64],
      [20, 950, 110, 70],
    ],
    ['#c05c70', '#dc7c6c', '#f4a468'],
    ['#5c2860', '#7c3460', '#b45450'],
  );
  paintDunes(
    canvas,
    [
      [280, 964, 150, 140],
      [30, 1070, 110, 56],
      [372, 1108, 100, 54],
    ],
    ['#fcb868', '#fcc484'],
    ['#b84c48', '#d87c58'],
  );
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawMottling(
      canvas,
      kit.getCorners({ x: 0, y: 1180, width: 390, height: 1020 }),
      '#d07450',
    ),
  );
}

function paintCanyon(canvas: kit.Canvas): void {
  paintMesa(canvas, '330,1270 380,1258 440,1266 440,1296 370,1300 326,1290', 62, 0.2);
  paintMesa(canvas, '-50,1284 10,1278 50,1290 44,1312 -50,1322', 66, 0.15);
  paintMesa(canvas, '306,1432 360,1408 450,1410 450,1500 380,1506 330,1490 296,1466', 84, 0.05);
  paintMesa(
    canvas,
    '-50,1466 40,1456 110,1476 136,1504 196,1520 204,1552 140,1566 70,1560 20,1572 -50,1562',
    106,
  );
  paintMesa(canvas, '-40,1462 20,1456 72,1470 84,1490 30,1500 -40,1498', 34);
  paintMesa(canvas, '330,1586 380,1566 450,1570 450,1650 372,1648 320,1626', 92);
  paintMesa(
    canvas,
    '-50,1722 30,1706 110,1716 158,1748 146,1782 164,1816 130,1846 70,1840 30,1866 -50,1860',
    104,
  );
  paintMesa(canvas, '-40,1732 30,1722 84,1736 76,1764 20,1776 -40,1772', 38);
  paintMesa(
    canvas,
    '246,1764 290,1742 360,1752 450,1740 450,1860 380,1866 330,1842 270,1846 232,1822 248,1794',
    110,
  );
  paintMesa(canvas, '326,1752 370,1744 440,1746 440,1786 360,1786 322,1772', 36);
  paintMesa(canvas, '344,1990 390,1968 450,1970 450,2060 380,2056 330,2030', 100);
  paintMesa(canvas, '-50,2140 30,2132 100,2152 150,2190 140,2250 -50,2250', 90);
}

function placeOasis(canvas: kit.Canvas): void {
  kit.paintLayer(canvas, 'ground', kit.drawSoftEllipse(126, 1212, 130, 60, '#88b058', 0.95));
  kit.paintWater(
    canvas,
    kit.smoothPoints(
      kit.parsePoints('62,1222 90,1198 140,1200 186,1208 190,1234 140,1250 110,1238 76,1242'),
      true,
    ),
    WATER,
  );
  kit.placeEach(
    canvas,
    PALM,
    kit.parsePoints('44,1214 68,1192 96,1184 126,1190 200,1206 52,1246 30,1186'),
    PALM_COLORS,
    1.2,
  );
  kit.placeSprite(canvas, 164, 1192, landmarks.drawTent(), { shadowWidth: 44, hazeFactor: 0.2 });
  kit.placeSprite(canvas, 186, 1256, drawWell(), {
    shadowWidth: 18,
    size: { width: 30, height: 22 },
  });
  kit.placeSprite(canvas, 100, 1266, drawCamel('#a86440'), { scale: 1.1, shadowWidth: 20 });
}

function placeLandmarks(canvas: kit.Canvas): void {
  kit.placeLandmarkAt(canvas, 136, 2084, landmarks.drawBakehouse(), { scale: 1.25 });
  kit.placeSprite(canvas, 256, 2112, drawEmberPot(), {
    scale: 1.2,
    shadowWidth: 18,
    size: { width: 24, height: 26 },
  });
  kit.paintLayer(canvas, 'air', kit.drawAt(...canvas.landmarks[0], landmarks.drawSwallowNests()));
  kit.placeLandmark(canvas, 1, landmarks.drawPottersLedge(), {
    shadowWidth: 0,
    hazeFactor: 0,
    scale: 1.04,
  });
  kit.placeLandmark(canvas, 2, landmarks.drawWindArch(), { shadowWidth: 0 });
  placeOasis(canvas);
  kit.paintLayer(canvas, 'air', kit.drawAt(280, 964, landmarks.drawCaravan()));
  kit.placeLandmark(canvas, 5, landmarks.drawLookout(), { shadowWidth: 0 });
  kit.placeLandmark(canvas, 6, drawEmberGate(canvas.random), {
    shadowWidth: 0,
    hazeFactor: 0,
  });
  kit.placeLandmark(canvas, 7, landmarks.drawSaltCones(), { shadowWidth: 0 });
  kit.placeLandmark(canvas, 8, landmarks.drawNewWell(canvas.random), { shadowWidth: 0 });
  kit.placeEach(canvas, HOODOO, kit.parsePoints('304,1386 56,1408 268,1440'), ['#d8643c'], 1.25);
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 290,
    hazeColor: '#e88068',
    hazeStrength: 0.3,
    ambientColor: '#fff6ee',
    shadowColor: '#6c2448',
    lightSide: 'right',
    scaleRange: [0.6, 1.1],
  },
  coverAtmosphere: { horizonY: 200 },
  paintMap: (canvas) => {
    paintSunset(canvas, 312);
    paintDesert(canvas);
    paintCanyon(canvas);
    kit.paintRoad(canvas, ROAD);
    placeLandmarks(canvas);
    const surfaces: kit.Surface[] = ['land', 'field'];
    kit.scatterSpecies(canvas, AGAVE, {
      colors: AGAVE_COLORS,
      range: [1260, 2200],
      spacing: 46,
      coverage: 0.45,
      clusterSize: 90,
      surfaces,
    });
    kit.scatterSpecies(canvas, kit.BOULDER, {
      colors: ['#c85c40', '#dc8054'],
      range: [1240, 2200],
      spacing: 40,
      coverage: 0.42,
      clusterSize: 80,
      scale: 0.75,
      surfaces,
    });
    kit.scatterSpecies(canvas, kit.GRASS, {
      colors: ['#f8d490', '#a8a058'],
      range: [1130, 2200],
      spacing: 28,
      clusterSize: 60,
      surfaces,
    });
    kit.scatterSpecies(canvas, kit.BUSH, {
      colors: ['#78a058'],
      range: [330, 410],
      spacing: 44,
      clusterSize: 60,
    });
    kit.paintSpecks(canvas, [550, 780], 34, '#ffc060', 5);
  },
  paintCover: (canvas) => {
    paintSunset(canvas, 316);
    kit.paintLayer(
      canvas,
      'ground',
      kit.drawRect(0, 200, 390, 120, kit.createGradient(['#e88060', '#a8445c'])),
    );
    paintMesa(canvas, '-20,140 40,136 84,142 76,152 -20,154', 60, 0.35);
    paintMesa(canvas, '350,168 420,162 420,176 354,176', 36, 0.45);
    paintDunes(
      canvas,
      [
        [326, 198, 90, 44],
        [60, 214, 110, 54],
        [350, 250, 120, 66],
        [40, 266, 120, 66],
      ],
      ['#ec8c60', '#f8a468'],
      ['#9c4060', '#70285c'],
    );
    kit.paintRoad(canvas, ROAD);
    kit.placeLandmarkAt(canvas, 195, 228, drawEmberGate(canvas.random), {
      scale: 1.12,
      shadowWidth: 0,
      hazeFactor: 0,
    });
    for (const [x, y] of kit.parsePoints('100,284 132,278'))
      kit.placeSprite(canvas, x, y, drawCamel('#54203c'), { scale: 1.15, shadowWidth: 20 });
    kit.placeEach(canvas, PALM, kit.parsePoints('340,296 370,310'), ['#286058'], 1.3);
    kit.paintSpecks(canvas, [40, 260], 22, '#ffc060', 5);
  },
};

export default scene;
