import * as ruins from './ruins';
import * as settlements from './settlements';
import {
  DISTANT,
  drawTerraces,
  DRY,
  FOREST,
  GRASSLAND,
  paintCloudBanks,
  paintGorgeRiver,
  paintMassif,
} from './terrain';
import * as kit from '../../kit';
import { paintRetainingWall, paintSlope, parseRows, sampleCurve } from '../../kit/slopes';

const NO_SHADOW = { shadowWidth: 0, hazeFactor: 0.1 };

function paintHighAndes(canvas: kit.Canvas, peaks: string, baseY: number): void {
  kit.paintSky(canvas, [
    [0, '#3c6cc8'],
    [0.4, '#90c4ec'],
    [0.72, '#fff0cc'],
  ]);
  kit.paintLayer(canvas, 'sky', kit.drawGlow(380, baseY - 100, 190, '#fffbe4', 0.9));
  kit.paintMountains(canvas, {
    peaks: parseRows(peaks),
    baseY,
    color: '#6474c0',
    litColor: '#b4a8d4',
    snowColor: '#fffaf0',
  });
}

function paintCloudForest(canvas: kit.Canvas): void {
  paintMassif(canvas, '-20,290 60,280 140,330 230,270 300,290 410,330', 480, DISTANT);
  paintMassif(canvas, '-20,250 10,210 44,250 70,370 130,410 410,430', 640, FOREST);
  paintMassif(canvas, '150,520 220,410 280,370 310,250 346,226 380,290 410,310', 660, FOREST);
  paintCloudBanks(canvas, '20,470,120 350,500,140 390,590,110');
  paintMassif(canvas, '-20,620 60,560 110,490 170,540 300,560 350,620 410,680', 800, FOREST);
  paintMassif(canvas, '-20,690 30,660 90,740 200,800 340,720 380,670 410,690', 1140, DISTANT);
  paintGorgeRiver(canvas, '60,780 40,810 86,850 50,890 60,930 120,950');
  paintMassif(canvas, '-20,830 10,840 40,900 70,980 100,1100', 1140, {
    ...DISTANT,
    lit: '#407c8c',
  });
  paintMassif(canvas, '110,900 112,740 138,636 190,672 240,740', 920, FOREST);
  paintCloudBanks(canvas, '30,730,130 340,690,170 260,680,110 380,790,110');
  paintMassif(
    canvas,
    '30,1080 80,960 116,860 146,800 178,800 214,720 254,670 290,690 320,780 360,880 410,940',
    1080,
    FOREST,
  );
  paintMassif(canvas, '-20,1120 60,1040 116,930 200,900 340,920 380,1010 410,1060', 1220, FOREST);
  paintCloudBanks(canvas, '10,1040,130 370,1040,130');
  paintMassif(canvas, '240,1260 330,1130 380,1090 410,1110', 1400, DISTANT);
  paintGorgeRiver(canvas, '366,1180 340,1210 380,1250 346,1290 376,1350');
  paintMassif(
    canvas,
    '-20,1130 50,1084 120,1090 200,1060 290,1100 300,1220 330,1320 410,1420',
    1480,
    FOREST,
  );
  paintCloudBanks(canvas, '40,1310,170 350,1350,150');
}

function paintHighlands(canvas: kit.Canvas): void {
  paintMassif(
    canvas,
    '-20,1420 50,1350 110,1370 170,1380 226,1320 300,1390 350,1390 410,1440',
    1700,
    GRASSLAND,
  );
  paintMassif(
    canvas,
    '-20,1620 50,1540 100,1560 190,1590 280,1570 350,1540 410,1600',
    1860,
    GRASSLAND,
  );
  paintCloudBanks(canvas, '40,1680,150 380,1650,110 10,1480,110');
  paintMassif(canvas, '-20,1760 50,1700 130,1730 220,1730 310,1690 410,1760', 1980, DRY);
  paintMassif(canvas, '-20,1850 30,1810 100,1880 200,1880 300,1830 410,1870', 2220, DRY);
  paintSlope(canvas, sampleCurve('-20,1990 80,1970 220,1924 410,1930', 6), 2240, [
    '#a8b060',
    '#4c7058',
  ]);
  kit.paintRiver(
    canvas,
    kit.parsePoints('420,1950 330,1962 230,1950 204,2000 170,2060 60,2060 -30,2090'),
    [24, 54],
    {
      colors: ['#5cc8d0', '#2c94b8'],
      foamColor: '#ffffff',
      bankColor: '#e8c898',
      bankWidth: 4,
    },
  );
}

function paintStairs(canvas: kit.Canvas): void {
  paintRetainingWall(canvas, 11.5, 5, '#8c8088');
  kit.paintRoad(canvas, { colors: ['#f0e8d4', '#f4e4c8'], widths: [10, 13], texture: 'steps' });
}

function placeLandmarks(canvas: kit.Canvas): void {
  const { random } = canvas;
  const llactapata = [
    drawTerraces({ count: 5, widths: [70, 140], bulge: 9, shrubColor: '#6c884c' }),
    parseRows('-10,0,18 18,2,16').map(ruins.drawRuin),
  ];
  kit.placeLandmarkAt(canvas, 304, 1872, { width: 150, height: 24, markup: llactapata }, NO_SHADOW);
  kit.markClearing(canvas, 304, 1914, 90, 44);
  kit.placeSprite(canvas, 206, 1999, settlements.drawSuspensionBridge());
  kit.placeLandmarkAt(canvas, 334, 2030, {
    width: 44,
    height: 28,
    markup: ruins.drawThatchedHouse([0, 0, 30], '#fff0d8'),
  });
  kit.placeLandmarkAt(
    canvas,
    104,
    1412,
    { width: 36, height: 18, markup: ruins.drawRoundRuin() },
    { scale: 1.2 },
  );
  kit.placeSprite(canvas, 228, 1142, ruins.drawSunGate(), NO_SHADOW);
  [
    settlements.drawWayllabamba(),
    settlements.drawPacaymayo(random),
    ruins.drawWinayWayna(),
    ruins.drawMachuPicchu(),
    ruins.drawHuaynaSummit(random),
    ruins.drawSacredRock(),
    settlements.drawAguasCalientes(),
  ].forEach((landmark, index) => kit.placeLandmark(canvas, index, landmark, NO_SHADOW));
  for (const [x, y] of canvas.landmarks) kit.markClearing(canvas, x, y + 40, 100, 44);
}

function paintMap(canvas: kit.Canvas): void {
  paintHighAndes(canvas, '70,190,110 290,176,110 176,140,150', 340);
  paintCloudForest(canvas);
  paintHighlands(canvas);
  paintStairs(canvas);
  placeLandmarks(canvas);
  kit.parsePoints('130,1630 158,1642 320,1624 290,1420').forEach(([x, y], index) =>
    kit.placeSprite(canvas, x, y, settlements.drawLlama(index % 2 === 0 ? '#fff6e4' : '#7c4830'), {
      isFlipped: x > 195,
      shadowWidth: 16,
      hazeFactor: 0,
    }),
  );
  kit.scatterSpecies(canvas, settlements.CACTUS, {
    colors: ['#4c9c6c'],
    range: [1800, 1960],
    spacing: 44,
    coverage: 0.5,
    scale: 0.75,
  });
  kit.scatterSpecies(canvas, kit.EUCALYPTUS, {
    colors: ['#3c7c64', '#588c64'],
    range: [2010, 2180],
    spacing: 30,
    coverage: 0.45,
    edgeBias: 0.8,
  });
  kit.scatterSpecies(canvas, kit.BUSH, {
    colors: ['#7c9458', '#94a060'],
    range: [1740, 2100],
    spacing: 38,
    coverage: 0.48,
    clusterSize: 80,
    scale: 0.8,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, {
    colors: ['#c4a498'],
    range: [1400, 2130],
    spacing: 56,
    coverage: 0.42,
    scale: 0.9,
  });
  kit.scatterSpecies(canvas, kit.GRASS, {
    colors: ['#ffe490'],
    range: [1390, 2130],
    spacing: 28,
    coverage: 0.5,
    clusterSize: 80,
    scale: 1.2,
  });
  kit.paintLayer(
    canvas,
    'air',
    kit
      .parsePoints('292,140 62,850')
      .map(([x, y]) => kit.drawAt(x, y, settlements.drawCondor(), { rotation: -12 })),
  );
}

function paintCover(canvas: kit.Canvas): void {
  paintHighAndes(canvas, '60,66,100 340,84,90', 200);
  paintMassif(canvas, '-20,150 40,116 110,170 300,180 350,128 410,150', 320, DISTANT);
  paintCloudBanks(canvas, '50,176,130 350,190,130');
  paintMassif(
    canvas,
    '20,340 70,240 104,150 130,112 160,132 186,70 222,24 254,50 280,140 330,230 410,300',
    340,
    FOREST,
  );
  paintMassif(canvas, '-20,310 50,260 96,200 200,190 296,200 340,270 410,310', 380, FOREST);
  kit.placeLandmarkAt(canvas, 195, 226, ruins.drawMachuPicchu(), { ...NO_SHADOW, scale: 1.08 });
  paintCloudBanks(canvas, '10,250,100 376,262,110');
  kit.placeSprite(
    canvas,
    50,
    290,
    drawTerraces({ count: 4, widths: [170, 250], bulge: 7, shrubColor: '#2c6c4c' }),
    NO_SHADOW,
  );
  kit.placeSprite(canvas, 90, 292, settlements.drawLlama('#fff6e4'), { scale: 1.9, hazeFactor: 0 });
  kit.paintLayer(
    canvas,
    'air',
    kit.drawAt(122, 56, settlements.drawCondor(), { rotation: -12, scale: 0.8 }),
  );
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 320,
    hazeColor: '#8ca8dc',
    hazeStrength: 0.3,
    ambientColor: '#ffffff',
    shadowColor: '#28285c',
    lightSide: 'right',
    scaleRange: [0.7, 1.1],
  },
  paintMap,
  paintCover,
};

export default scene;
