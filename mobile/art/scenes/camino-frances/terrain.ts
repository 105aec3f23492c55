import * as kit from '../../kit';

const RIVER: kit.WaterStyle = {
  colors: ['#74bcd0', '#3c88b4'],
  foamColor: '#f0faf4',
  bankColor: '#b4b884',
  bankWidth: 2,
};
const HEATH: kit.FellColors = ['#7c6c90', '#a87488', '#94885c'];
const PYRENEES: kit.FellColors = ['#8c98b8', '#74948c', '#5c9460'];
const MESETA_COLORS = ['#f0c454', '#e4b044', '#f6d880', '#c89458', '#ecbc4c', '#b8b454'];
const MESAS = [
  '-70,2448 -20,2402 40,2398 88,2402 112,2430 160,2448',
  '226,2834 268,2816 290,2788 350,2784 410,2788 470,2834',
  '222,3112 262,3090 284,3060 340,3056 410,3060 470,3112',
];
const RED_SOIL = '#b87050';

const BIERZO: kit.CropHill[] = [
  [40, 1500, 60, '#7ca054', ['vines', -40, 70, '#b89060', '#a85c3c']],
  [370, 1570, 70, '#94a850', ['vines', 350, 440, '#b89060']],
];

const RIOJA_AND_NAVARRE: kit.CropHill[] = [
  [30, 3720, 60, '#b8ac58', ['furrows', -40, 110, '#e4c468']],
  [350, 3830, 70, '#a4a450', ['vines', 340, 440, RED_SOIL]],
  [30, 3930, 70, '#c08450', ['vines', -50, 90, RED_SOIL, '#d09c34']],
  [330, 4010, 80, '#b87c4c', ['vines', 270, 430, '#d49060', '#a04c3c']],
  [20, 4074, 50, '#a4a450'],
  [360, 4220, 60, '#9ca850', ['vines', 270, 430, RED_SOIL]],
  [50, 4290, 70, '#b8b458', ['vines', -40, 100, '#d49060', '#a04c3c']],
  [340, 4400, 70, '#a4b058', ['olives', 280, 430, '#c8bc68', '#7c986c']],
  [30, 4510, 50, '#94b058', ['sunflowers', -40, 70, '#7c9440', '#587c34']],
  [340, 4690, 50, '#8cb05c'],
];

/** Paints flat strips of wheat, stubble and plough, which slant away from the straight road. */
function paintMeseta(canvas: kit.Canvas, top: number, bottom: number): void {
  const { random } = canvas;
  const stripCount = 26;
  const height = (bottom - top) / stripCount;
  kit.createSequence(stripCount, (row) => {
    const y = top + row * height;
    const getPoint = (x: number, depth: number): kit.Pair => [
      x + (x - 196) * depth * 0.008,
      y + depth + Math.sin(x / 150 + row * 0.6) * 6,
    ];
    const edges = [-20, random.between(40, 130), 196, random.between(260, 350), 410];
    edges.slice(1).forEach((right, column) => {
      const left = edges[column];
      const color = random.pick(MESETA_COLORS);
      const sampleLine = (depth: number): kit.Pair[] =>
        kit.createSequence(8, (_, ratio) =>
          getPoint(kit.interpolateValue(left, right, ratio), depth),
        );
      const furrows = kit.createSequence((right - left) / 8, (_, ratio) =>
        kit.traceLine(
          [0, height].map((depth) => getPoint(kit.interpolateValue(left, right, ratio), depth)),
        ),
      );
      kit.paintLayer(canvas, 'ground', [
        kit.drawPolygon(
          [...sampleLine(0), ...sampleLine(height + 14).reverse()],
          kit.createGradient([kit.lightenColor(color, 0.14), kit.darkenColor(color, 0.06)]),
        ),
        random.chance(0.5)
          ? kit.drawStroke(furrows.join(''), kit.darkenColor(color, 0.3), 1.8, 0.2)
          : '',
        kit.drawStroke(kit.traceLine(sampleLine(0)), '#9c8c40', 1.2, 0.5),
      ]);
    });
  });
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence(7, (index, ratio) =>
      kit.drawSoftEllipse(
        index % 2 === 0 ? 50 : 340,
        kit.interpolateValue(top + 60, bottom, ratio),
        190,
        56,
        '#6c4c60',
        0.3,
      ),
    ),
  );
}

/** Paints a river that bends in from the edge opposite the road and widens under a landmark. */
function paintMeander(
  canvas: kit.Canvas,
  index: number,
  baseOffset: number,
  halfSpan: number,
): void {
  const [x, y] = canvas.landmarks[index];
  const side = Math.sign(x - canvas.milestones[index][0]);
  const banks = kit.parsePoints(
    `300,-66 150,-46 70,-52 10,-38 ${-halfSpan * 0.6},-20 ${-halfSpan * 1.1},6 ${-halfSpan * 0.6},30 50,42 140,40 300,64 300,34 140,14 ${halfSpan + 24},20 ${halfSpan},-2 ${halfSpan * 0.7},-24 76,-40 150,-34 300,-52`,
  );
  const outline = banks.map(([offsetX, offsetY]): kit.Pair => [
    x + side * offsetX,
    y + baseOffset + offsetY,
  ]);
  kit.paintWater(canvas, kit.smoothPoints(outline, true, 3), RIVER);
}

function paintRivers(canvas: kit.Canvas): void {
  for (const [index, baseOffset, halfSpan] of [
    [1, 22, 28],
    [3, 24, 56],
    [6, 42, 52],
  ]) {
    paintMeander(canvas, index, baseOffset, halfSpan);
  }
  for (const [course, y] of [
    ['-30,2540 50,2520 130,2536 196,2530 280,2512 350,2528 420,2516', 2528],
    ['-30,2896 60,2908 130,2898 196,2916 270,2934 340,2920 420,2936', 2916],
  ] as const) {
    kit.paintRiver(canvas, kit.parsePoints(course), [17, 22], RIVER);
    kit.paintLayer(canvas, 'ground', [
      kit.drawRect(180, y - 16, 28, 37, canvas.shadowColor, 0.4),
      kit.drawRect(184, y - 19, 24, 38, '#b09878'),
    ]);
    for (const x of [186, 206]) {
      kit.placeSprite(canvas, x, y + 19, [
        kit.drawStroke('M-1 0V-38', '#8c745c', 3.6),
        kit.drawStroke('M0 -2V-40', '#f0e0c0', 3),
      ]);
    }
  }
  kit.paintWater(
    canvas,
    kit.smoothPoints(
      kit.parsePoints('-60,900 40,916 90,950 190,946 170,972 100,996 20,990 -60,1010'),
      true,
      3,
    ),
    { ...RIVER, colors: ['#7cb0c0', '#3c7498'], bankColor: '#6c9478' },
  );
  kit.paintRiver(
    canvas,
    kit.parsePoints('-30,5392 50,5384 116,5368 124,5336 122,5318'),
    [40, 34],
    RIVER,
  );
}

/** Paints soft-edged greens over the crops around the landmarks at `indexes`. */
function paintGreens(canvas: kit.Canvas, indexes: number[]): void {
  for (const index of indexes) {
    const [x, y] = canvas.landmarks[index];
    const fill = kit.createRadialGradient([
      [0.74, '#94a450'],
      [1, '#94a450', 0],
    ]);
    kit.paintLayer(canvas, 'ground', kit.drawEllipse(x + 4, y + 34, 92, 36, fill));
  }
}

function paintGalicia(canvas: kit.Canvas): void {
  kit.paintRidge(
    canvas,
    kit.parsePoints('-20,290 60,256 150,290 260,280 340,250 410,276'),
    '#8c8cb0',
    40,
  );
  kit.paintHills(canvas, {
    range: [310, 1290],
    count: 11,
    colors: ['#54749c', '#38707c', '#3c7868', '#488460', '#589060'],
    amplitude: 30,
    valleyMist: 0.12,
    decorate: (hill, index) => {
      if (index < 3) kit.paintTreeline(canvas, hill, kit.darkenColor(hill.color, 0.2), 'round');
      else
        kit.paintFields(canvas, hill, {
          fromX: index % 2 === 0 ? -40 : 280,
          toX: index % 2 === 0 ? 100 : 420,
          colors: ['#74a470', '#4c8c74', '#94ac6c'],
          hedgeColor: '#28584c',
        });
    },
  });
  kit.paintLayer(canvas, 'ground', [
    kit.drawRect(
      0,
      1250,
      390,
      230,
      kit.createGradient([
        [0, '#b8c8dc', 0],
        [0.2, '#b8c8dc'],
      ]),
    ),
    kit
      .parsePoints('30,1280 350,1272 190,1290 90,1314 310,1316 -10,1340 400,1350 20,1384 380,1396')
      .map(([x, y]) => kit.drawCloud(canvas, x, y, 170, '#fffaf4', 1)),
  ]);
  const saddle = kit.smoothPoints(
    kit.parsePoints('170,1216 300,1210 250,1262 214,1290 240,1340 80,1370 104,1304 150,1266'),
    true,
    3,
  );
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawPolygon(
      saddle,
      kit.createGradient([
        [0, '#589060', 0],
        [0.25, '#589060'],
        [1, '#487858'],
      ]),
    ),
  );
  kit.markSurface(canvas, 'blocked', kit.parsePoints('0,1230 390,1230 390,1430 0,1430'));
  kit.paintHill(canvas, {
    y: 1430,
    depth: 200,
    color: '#6c9858',
    getCrestY: (x) => 1430 + Math.sin(x / 70) * 10,
  });
  kit.paintFell(canvas, '-70,1490 40,1390 110,1330 170,1300 240,1292 300,1324 370,1400 460,1490', [
    '#7ca470',
    '#588c5c',
    '#6c9858',
  ]);
}

export function paintTerrain(canvas: kit.Canvas): void {
  paintGalicia(canvas);
  BIERZO.forEach((hill) => kit.paintCropHill({ ...canvas, hazeColor: '#f0dc9c' }, hill));
  kit.paintHills(canvas, {
    range: [1700, 2140],
    count: 4,
    colors: ['#84945c', '#94885c', '#bc8c5c', '#b89c58'],
  });
  kit.paintFell(canvas, '-90,1880 -20,1760 40,1706 90,1750 130,1790 220,1880', HEATH, '#f8f4f8');
  kit.paintFell(canvas, '220,1860 290,1770 350,1690 390,1720 480,1860', HEATH, '#f8f4f8');
  kit.paintHills(canvas, {
    range: [2110, 2400],
    count: 3,
    colors: ['#a4ac54', '#94a454', '#b8b050'],
    amplitude: 10,
  });
  paintMeseta(canvas, 2384, 3380);
  for (const crest of MESAS)
    kit.paintFell({ ...canvas, shadowColor: '#94502c' }, crest, ['#b8b060', '#e0b478', '#e4b858']);
  kit.paintHills(canvas, {
    range: [3364, 3800],
    count: 4,
    colors: ['#98a454', '#789850', '#64904c', '#88a050'],
  });
  RIOJA_AND_NAVARRE.forEach((hill) => kit.paintCropHill({ ...canvas, hazeColor: '#f0dc9c' }, hill));
  kit.paintHills(canvas, {
    range: [4800, 5420],
    count: 6,
    colors: ['#7cac5c', '#5c9860', '#4c8c60', '#589860'],
    amplitude: 34,
  });
  kit.paintFell(
    canvas,
    '-90,5260 -10,5150 44,5088 78,5130 108,5116 150,5180 220,5260',
    PYRENEES,
    '#ffffff',
  );
  kit.paintFell(
    canvas,
    '150,5300 220,5190 280,5130 338,5086 380,5130 480,5300',
    PYRENEES,
    '#ffffff',
  );
  paintGreens(canvas, [4, 5, 7, 8, 23, 24]);
  paintRivers(canvas);
}
