import * as kit from '../../kit';

const LOCH: kit.WaterStyle = {
  colors: ['#9dbcc4', '#4b8098', '#27536e'],
  foamColor: '#e6eee6',
  bankColor: '#9c9c8c',
  bankWidth: 2,
};
const BURN: kit.WaterStyle = { ...LOCH, colors: ['#8fb8c8', '#5a8ea8'], bankWidth: 1.2 };
const BOG_POOL: kit.WaterStyle = {
  colors: ['#3c5470', '#7ca0bc', '#b4c8d0'],
  foamColor: '#fff4dc',
};

const BLUE_FELL: kit.FellColors = ['#6f7ca0', '#74849c', '#7f9490'];
const GREEN_FELL: kit.FellColors = ['#6c6a80', '#7c8654', '#5f7c4c'];
const HEATHER_FELL: kit.FellColors = ['#5f5678', '#8c6280', '#7c7450'];
export const RUST_FELL: kit.FellColors = ['#6f6484', '#a0705c', '#9c7848'];

/** Each band is its y and colour, then the mountains that stand on it, from back to front. */
const BANDS: [y: number, color: string, ...fells: [crest: string, colors: kit.FellColors][]][] = [
  [572, '#688460', ['-80,630 -20,550 26,522 64,560 116,630', GREEN_FELL]],
  [690, '#5f8458', ['250,800 300,716 352,672 400,690 470,800', HEATHER_FELL]],
  [
    800,
    '#7c8450',
    ['70,880 130,806 172,778 200,812 250,880', GREEN_FELL],
    ['-90,870 -10,790 30,776 80,830 120,866', BLUE_FELL],
  ],
  [
    940,
    '#8c784c',
    ['170,1130 230,1010 290,948 340,930 400,960 480,1130', HEATHER_FELL],
    ['-110,1130 -40,1010 10,982 60,1030 120,1130', BLUE_FELL],
    ['-10,1160 44,1086 78,1020 104,976 124,956 142,984 170,1030 198,1094 260,1160', RUST_FELL],
  ],
  [1168, '#a47c44'],
  [1250, '#946440'],
  [
    1330,
    '#887444',
    [
      '190,1490 250,1410 296,1330 322,1296 346,1334 400,1420 460,1490',
      ['#77687c', '#a08c4c', '#85884a'],
    ],
  ],
  [1490, '#7c8448', ['-90,1620 -20,1510 34,1476 76,1520 160,1600', HEATHER_FELL]],
  [
    1640,
    '#6c8450',
    ['190,1820 250,1740 310,1690 356,1668 420,1720 480,1820', GREEN_FELL],
    ['-100,1850 -30,1720 24,1680 70,1740 140,1840', HEATHER_FELL],
  ],
  [
    1850,
    '#557a4e',
    ['200,2110 256,2010 300,1940 330,1908 362,1926 410,1980 480,2110', HEATHER_FELL],
  ],
  [2130, '#527a4c'],
  [2250, '#688850', ['280,2340 318,2266 346,2226 368,2246 388,2238 450,2340', RUST_FELL]],
  [2380, '#688c54'],
  [2480, '#5c8650', ['-60,2520 0,2470 22,2430 46,2422 62,2456 120,2520', GREEN_FELL]],
  [2570, '#4a7650'],
  [2690, '#3a6448'],
];

function paintLake(canvas: kit.Canvas, outline: string, style = LOCH): void {
  kit.paintWater(canvas, kit.smoothPoints(kit.parsePoints(outline), true, 3), style);
}

/** Paints a band of moor with drifts of heather and bracken. */
export function paintMoor(canvas: kit.Canvas, y: number, color: string): void {
  const { random } = canvas;
  const getNoise = kit.createNoise(random, 300);
  kit.paintHill(canvas, { y, depth: 260, color, getCrestY: (x) => y + getNoise(x, 0) * 12 });
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence(14, (index) => {
      const [x, top, width] = [
        random.between(-20, 380),
        y + random.between(18, 150),
        random.between(50, 130),
      ];
      const outline = kit.createSequence(12, (corner): kit.Pair => [
        x + Math.cos(corner * 0.524) * width * random.between(0.3, 0.6),
        top + Math.sin(corner * 0.524) * random.between(3, 11),
      ]);
      return kit.drawPolygon(
        kit.smoothPoints(outline, true, 2),
        kit.mixColors(color, index % 2 === 0 ? '#7c4478' : '#dcae54', 0.4),
        0.6,
      );
    }),
  );
}

function paintCascade(canvas: kit.Canvas): void {
  const steps = [
    [346, 1738, 4, 28],
    [340, 1768, 7, 28],
    [346, 1806, 11, 36],
  ];
  paintLake(canvas, '318,1806 346,1798 376,1804 420,1812 420,1826 350,1820', BURN);
  kit.paintLayer(
    canvas,
    'ground',
    steps.map(([x, y, width, height]) =>
      kit.drawAt(x, y, [
        [-1, 1].map((side) =>
          kit.drawAt(
            side * (width / 2 + 4),
            0,
            kit.drawRock(canvas.random, 15, height + 2, '#6c6c7c'),
          ),
        ),
        kit.drawWaterfall(canvas.random, width, height, '#b8d4e0'),
      ]),
    ),
  );
}

function paintLochLomond(canvas: kit.Canvas): void {
  paintLake(
    canvas,
    '116,1856 142,1880 150,1924 186,1964 200,2000 186,2040 212,2090 214,2130 186,2156 200,2184 240,2214 236,2250 266,2290 240,2336 170,2346 110,2376 30,2372 -80,2400 -80,2060 20,2000 70,1930 84,1876',
  );
  kit.paintFell(canvas, '-110,1960 -40,1860 8,1826 40,1870 74,1924', GREEN_FELL);
  kit.paintGlitter(canvas, 110, 1950, 190, '#fff0c8', 44);
  for (const [x, y, radius] of [
    [186, 2284, 28],
    [112, 2300, 32],
    [34, 2316, 30],
    [52, 2206, 22],
    [40, 2080, 15],
  ]) {
    kit.paintLayer(canvas, 'ground', [
      kit.drawSoftEllipse(x, y + 8, radius * 1.4, 13, '#142c3c', 0.7),
      kit.drawEllipse(x, y + 1, radius + 3, radius * 0.24, '#c4d4d0', 0.6),
      kit.drawEllipse(x, y, radius, radius * 0.22, '#7c8468'),
      kit.createSequence(radius / 3.4, (index, ratio) =>
        kit.drawFoliage(
          canvas.random,
          x + (ratio - 0.5) * radius * 1.5,
          y - 4 - Math.sin(ratio * Math.PI) * (index % 2 === 0 ? 10 : 2),
          7.5,
          6.5,
          canvas.random.pick(['#3c6a4c', '#54804c', '#b0883c']),
        ),
      ),
    ]);
  }
}

function paintWaters(canvas: kit.Canvas): void {
  kit.paintRiver(
    canvas,
    kit.parsePoints('190,566 150,580 136,598 162,618 150,644 110,660 40,668'),
    [1, 18],
    BURN,
  );
  paintLake(canvas, '-60,660 40,650 70,680 40,720 70,760 140,764 120,790 30,786 -60,800');
  paintLake(canvas, '-60,878 20,884 76,900 96,930 150,940 110,956 30,950 -60,968');
  paintLake(canvas, '-50,1420 30,1412 70,1438 140,1440 126,1462 60,1474 -50,1470');
  kit.paintRiver(
    canvas,
    kit.parsePoints('40,1140 70,1152 100,1162 94,1190 50,1204 -20,1200'),
    [1, 16],
    BURN,
  );
  kit.paintRiver(
    canvas,
    kit.parsePoints('-20,1668 70,1690 116,1740 100,1800 116,1870'),
    [8, 15],
    BURN,
  );
  for (const outline of [
    '20,1250 70,1232 130,1238 176,1230 190,1248 140,1256 120,1274 60,1268',
    '286,1262 330,1248 410,1252 410,1280 350,1274 306,1282',
    '70,1300 110,1292 150,1300 128,1312 86,1314',
    '-20,1292 24,1286 46,1298 10,1308 -20,1310',
    '226,1316 254,1306 280,1312 262,1324 236,1326',
  ])
    paintLake(canvas, outline, BOG_POOL);
  paintCascade(canvas);
  paintLochLomond(canvas);
}

export function paintTerrain(canvas: kit.Canvas): void {
  kit.paintRidge(
    canvas,
    kit.parsePoints('-20,380 30,330 80,366 200,380 340,350 380,318 420,360'),
    '#8f94b4',
    120,
  );
  kit.paintFell(canvas, '-80,520 -10,410 36,376 80,410 150,520', BLUE_FELL);
  kit.paintFell(canvas, '280,520 340,410 378,384 420,420 470,520', BLUE_FELL);
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawRect(
      0,
      470,
      390,
      140,
      kit.createGradient([
        [0, '#7f9490', 0],
        [0.3, '#7f9490'],
      ]),
    ),
  );
  kit.paintFell(
    canvas,
    '-30,600 50,490 110,430 150,366 186,338 240,332 296,340 318,384 344,450 400,540 450,600',
    ['#8a88a4', '#7c7890', '#748464'],
    '#f6f4fa',
  );
  const snowfield = kit.parsePoints(
    '148,368 166,349 185,336 214,332 240,330 272,333 298,338 309,360 299,354 301,380 286,357 274,362 268,356 262,384 251,360 236,364 226,358 216,376 194,358 181,364 163,390 170,358',
  );
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawPolygon(snowfield, kit.createGradient(['#fff8ec', '#d4d8ec'])),
  );
  for (const [y, color, ...fells] of BANDS) {
    paintMoor(canvas, y, color);
    fells.forEach(([crest, colors]) => kit.paintFell(canvas, crest, colors));
  }
  paintWaters(canvas);
}
