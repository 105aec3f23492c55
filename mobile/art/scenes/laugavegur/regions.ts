import { drawSwan, paintSkogafoss } from './landmarks';
import { MOSS, paintPeaks, RHYOLITE, TUFF } from './peaks';
import * as terrain from './terrain';
import * as kit from '../../kit';
import { parseLoop } from '../../kit/contours';

const SNOW = ['#fdfaf6', '#a9b8dc'] as const;

export function paintNorthernSky(canvas: kit.Canvas, sunX: number, sunY: number): void {
  kit.paintSky(canvas, [
    [0, '#3f7fa6'],
    [0.45, '#8fc2cf'],
    [0.75, '#e6dfd2'],
    [0.95, '#ffd9bc'],
  ]);
  kit.paintSun(canvas, sunX, sunY, 13);
  const lenses = [
    [70, 0.3, 74],
    [92, 0.25, 44],
    [330, 0.46, 70],
    [352, 0.41, 40],
  ];
  kit.paintLayer(
    canvas,
    'sky',
    lenses.map(([x, ratio, radius]) =>
      kit.drawPath(
        `M${x - radius} ${canvas.horizonY * ratio}q${radius} -19 ${radius * 2} 0q${-radius} 7 ${-radius * 2} 0Z`,
        kit.createGradient(['#ffffff', '#ffe6da']),
        0.82,
      ),
    ),
  );
}

export function paintCoastAndPass(canvas: kit.Canvas): void {
  paintNorthernSky(canvas, 338, 232);
  kit.paintWater(canvas, kit.getCorners({ x: 0, y: 270, width: 390, height: 100 }), {
    colors: ['#c4dcdc', '#5fa4bc'],
    foamColor: '#ffffff',
  });
  kit.paintGlitter(canvas, 338, 270, 50, '#fff6d8', 30);
  for (const [x, height] of [
    [362, 22],
    [374, 14],
    [351, 10],
  ]) {
    kit.paintLayer(
      canvas,
      'ground',
      kit.drawAt(x, 318, kit.drawRock(canvas.random, 9, height, '#55647a')),
    );
  }
  terrain.paintBand(canvas, 338, 350, ['#3f4854', '#3f4854'], 4);
  terrain.paintBand(canvas, 346, 520, ['#8cba54', '#4f9250'], 4);
  paintSkogafoss(canvas);
  terrain.paintBand(canvas, 512, 700, ['#565260', '#3c3c4e']);
  terrain.paintPatches(
    canvas,
    [
      [190, 530, 46],
      [180, 618, 70],
      [270, 640, 60],
      [110, 660, 50],
      [210, 672, 34],
    ],
    ...SNOW,
  );
  terrain.paintGlacier(
    canvas,
    '-60,500 10,458 70,470 140,520 126,570 120,620 84,640 76,700 36,690 20,640 -60,640',
  );
  terrain.paintGlacier(
    canvas,
    '216,520 280,486 350,456 450,470 450,650 384,640 366,700 326,680 344,600 320,548 250,546',
  );
}

export function paintValleyAndDesert(canvas: kit.Canvas): void {
  terrain.paintBand(canvas, 728, 900, ['#6fa64c', '#4a8c4c']);
  paintPeaks(
    canvas,
    [
      [126, 770, 70, 92],
      [304, 780, 66, 92],
      [20, 800, 80, 104],
      [388, 806, 64, 96],
    ],
    TUFF,
    0.1,
  );
  terrain.paintBand(canvas, 930, 990, ['#7a9a4e', '#5f7c4a'], 5);
  terrain.paintBraidedRiver(canvas, '-30,880 80,892 190,896 300,916 420,896', 58);
  paintPeaks(
    canvas,
    [
      [84, 992, 36, 78],
      [36, 1000, 70, 68],
    ],
    TUFF,
  );
  terrain.paintCanyon(canvas);
  kit.markSurface(canvas, 'blocked', kit.getCorners({ x: -20, y: 950, width: 430, height: 80 }));
  terrain.paintSandRipples(canvas, 1050, 1290);
  terrain.paintGlacier(
    canvas,
    '450,990 370,1000 310,1018 250,1026 240,1052 300,1062 350,1084 450,1090',
    11,
  );
  terrain.paintPatches(
    canvas,
    [
      [196, 1082, 56],
      [216, 1104, 84],
      [176, 1134, 16],
      [290, 1124, 14],
      [226, 1180, 18],
      [140, 1226, 20],
      [48, 1056, 30],
    ],
    '#7aac48',
    '#3f6a40',
  );
  kit.paintLayer(
    canvas,
    'ground',
    [
      [330, 1220],
      [44, 1240],
    ].map(([x, y]) => kit.drawSoftEllipse(x, y, 110, 34, '#6aa044', 0.9)),
  );
  paintPeaks(
    canvas,
    [
      [330, 1232, 78, 128],
      [44, 1252, 70, 106],
    ],
    MOSS,
  );
}

export function paintLake(canvas: kit.Canvas): void {
  terrain.paintBand(canvas, 1284, 1480, ['#8cbc48', '#4f9448']);
  paintPeaks(
    canvas,
    [
      [168, 1326, 56, 88],
      [92, 1334, 62, 80],
      [6, 1350, 60, 84],
      [366, 1340, 58, 76],
    ],
    MOSS,
  );
  const shore = parseLoop(
    '-30,1350 50,1336 110,1324 190,1322 204,1358 256,1378 226,1414 130,1424 50,1410 -30,1420',
  );
  kit.paintWater(canvas, shore, {
    colors: ['#8fd4e4', '#3f9ccc', '#2a72b4'],
    foamColor: '#ffffff',
    bankColor: '#414c52',
    bankWidth: 2.5,
  });
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawClipped(
      kit.tracePolygon(shore),
      kit.drawPath('M44 1330L92 1382L132 1334L166 1386L212 1320Z', '#2f7a6c', 0.28),
    ),
  );
  kit.placeSprite(canvas, 128, 1388, drawSwan(), { scale: 1.5 });
  kit.placeSprite(canvas, 168, 1382, drawSwan(), { scale: 1.35, isFlipped: true });
}

export function paintHighlands(canvas: kit.Canvas): void {
  terrain.paintBand(canvas, 1478, 1700, ['#dca66c', '#b87a5c']);
  terrain.paintStrata(canvas, 1510, 1710, RHYOLITE.strata);
  paintPeaks(
    canvas,
    [
      [120, 1526, 100, 88],
      [352, 1546, 116, 116],
      [14, 1576, 116, 126],
    ],
    RHYOLITE,
    0.14,
  );
  terrain.paintPatches(
    canvas,
    [
      [244, 1596, 92],
      [226, 1540, 36],
      [70, 1622, 62],
      [350, 1570, 44],
      [206, 1654, 40],
    ],
    ...SNOW,
  );
  terrain.paintBand(canvas, 1712, 1880, ['#d9925c', '#a8664e']);
  terrain.paintStrata(canvas, 1740, 1870, RHYOLITE.strata);
  paintPeaks(
    canvas,
    [
      [340, 1790, 136, 146],
      [52, 1806, 146, 150],
      [336, 1880, 118, 112],
      [-10, 1880, 90, 112],
      [90, 1884, 104, 96],
    ],
    RHYOLITE,
  );
  terrain.paintBand(canvas, 1866, 1960, ['#8fa450', '#5c7a48'], 7);
  kit.paintWater(
    canvas,
    parseLoop('228,1920 262,1904 280,1888 340,1892 352,1908 386,1918 350,1942 310,1932 270,1948'),
    { colors: ['#b4f0e4', '#3fbcc4'], foamColor: '#ffffff', bankColor: '#eed9a4' },
  );
  terrain.paintBand(canvas, 1966, 2030, ['#3a3a46', '#22222e']);
}
