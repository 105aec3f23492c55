import { drawCumulus, paintIsland, paintPathsAndBridges, WOOD } from './islands';
import * as landmarks from './landmarks';
import { drawBalloon, drawBeeMarket } from './market';
import { paintOpenSky, paintPetals } from './sky';
import * as kit from '../../kit';

const WHITE_BLOSSOM = ['#fff4ec', '#fcf0f0'];
const PINK_BLOSSOM = ['#fca8c0', '#f898b8'];
const LEAF_COLORS = ['#3c9858', '#54a850'];
const SKY_COLORS = [
  '#f4b4b8',
  '#ffd498',
  '#ffdca4',
  '#fcc8bc',
  '#d0c4f0',
  '#9ccaf8',
  '#84c4f4',
  '#70bcf0',
  '#60b4ec',
  '#50a8e8',
  '#449ce0',
  '#3c90dc',
  '#4898e0',
  '#70b8ec',
];

/** Paints the two orchards, which touch at (195, `y`). */
function paintTwinOrchards(canvas: kit.Canvas, y: number): void {
  paintIsland(canvas, [116, y, 88, 36, 84], '#8cc858');
  paintIsland(canvas, [274, y + 2, 88, 38, 92], '#9ccc58');
  const plantTrees = (points: string, colors: string[]): void => {
    for (const [x, offsetY] of kit.parsePoints(points)) {
      kit.placeSprite(
        canvas,
        x,
        y + offsetY,
        landmarks.PEAR_TREE.draw(canvas.random, canvas.random.pick(colors)),
        { scale: x > 90 && x < 300 ? 1.45 : 1.15, shadowWidth: 26 },
      );
    }
  };
  plantTrees('108,-20 150,-12 70,-14 46,6 92,14', WHITE_BLOSSOM);
  plantTrees('284,-20 242,-12 320,-12 346,6', PINK_BLOSSOM);
  kit.placeSprite(canvas, 193, y + 2, landmarks.drawTeaTable(), {
    shadowWidth: 30,
    size: { width: 50, height: 28 },
  });
  kit.paintLayer(
    canvas,
    'air',
    landmarks.drawBunting(`M160 ${y - 48}Q196 ${y - 30} 232 ${y - 48}`),
  );
}

function paintCloudFord(canvas: kit.Canvas): void {
  const banks = [
    [60, 980, 240],
    [330, 990, 230],
    [190, 1040, 260],
    [20, 1070, 220],
    [360, 1080, 220],
    [130, 1124, 240],
  ];
  kit.paintLayer(
    canvas,
    'ground',
    banks.map((cloud) => drawCumulus(canvas.random, cloud, '#c0d4f8')),
  );
  [
    [214, 978, 24, 11, 22],
    [244, 1040, 36, 19, 32],
    [218, 1104, 24, 11, 22],
    [36, 1030, 30, 12, 30],
  ].forEach((island) => paintIsland(canvas, island));
  kit.placeSprite(canvas, 36, 1030, landmarks.drawMast(58));
  kit.paintLayer(canvas, 'air', [
    kit.drawStroke('M36 984Q130 1012 222 996V1036', WOOD, 1.2),
    kit.drawAt(134, 1001, landmarks.drawFerryBasket(), { scale: 1.15 }),
  ]);
}

function paintIslands(canvas: kit.Canvas): void {
  paintTwinOrchards(canvas, 346);
  paintIsland(canvas, [272, 540, 36, 17, 40]);
  paintIsland(canvas, [88, 556, 66, 22, 50], '#8cc858');
  paintIsland(canvas, [196, 674, 88, 32, 62]);
  paintIsland(canvas, [228, 852, 104, 36, 84], '#88b878');
  paintCloudFord(canvas);
  paintIsland(canvas, [244, 1226, 124, 48, 84]);
  paintIsland(canvas, [176, 1428, 106, 42, 84], '#58b46c');
  paintIsland(canvas, [222, 1650, 104, 42, 78], '#e8c45c');
  paintIsland(canvas, [62, 1788, 58, 30, 60]);
  paintIsland(canvas, [328, 1880, 58, 50, 70]);
  paintIsland(canvas, [128, 2046, 120, 46, 90]);
}

function placeLandmarks(canvas: kit.Canvas): void {
  const { random } = canvas;
  kit.placeLandmarkAt(canvas, 100, 2040, landmarks.drawRopewalk(), { scale: 1.15 });
  kit.placeSprite(canvas, 92, 1810, landmarks.drawMast(48), { size: { width: 20, height: 60 } });
  kit.placeSprite(canvas, 294, 1856, landmarks.drawMast(92), { size: { width: 20, height: 60 } });
  kit.paintLayer(canvas, 'air', landmarks.drawBunting('M92 1774Q190 1826 294 1790'));
  kit.placeLandmark(canvas, 1, landmarks.drawWindmill());
  kit.paintRiver(
    canvas,
    kit.parsePoints('176,1410 150,1422 168,1440 144,1452 142,1468'),
    [12, 22],
    { colors: ['#98e4f4', '#58c4ec'], foamColor: '#ffffff' },
  );
  kit.paintLayer(canvas, 'air', kit.drawAt(142, 1468, landmarks.drawUpsideFalls(random)));
  [
    [160, 1404, 34, 40],
    [190, 1410, 40, 30],
    [174, 1412, 22, 16],
  ].forEach(([x, y, width, height]) =>
    kit.placeSprite(canvas, x, y, kit.drawRock(random, width, height, '#a8a4bc'), {
      size: { width, height },
    }),
  );
  kit.placeLandmark(canvas, 3, drawBeeMarket());
  kit.placeLandmark(canvas, 5, landmarks.drawAlmanacHouse());
  kit.placeEach(canvas, kit.BOULDER, kit.parsePoints('302,848 298,864 196,846'), ['#a8a4bc'], 2);
  kit.placeLandmarkAt(canvas, 168, 680, landmarks.drawGreatKnot(), { scale: 1.05 });
  kit.placeEach(
    canvas,
    landmarks.PEAR_TREE,
    kit.parsePoints('58,558 84,546 122,550'),
    WHITE_BLOSSOM,
    1.4,
  );
  kit.placeSprite(
    canvas,
    102,
    566,
    kit.drawHouse(20, 12, { wall: '#f4e0bc', roof: '#c85c48', window: '#3c5078' }),
  );
  kit.placeEach(canvas, kit.SHEEP, kit.parsePoints('354,1900 366,1880 190,2074'), ['#fff8ec'], 1.1);
  kit.placeEach(
    canvas,
    kit.OAK,
    kit.parsePoints('26,1788 356,1856 28,2036 204,2022 98,1432 352,1216'),
    LEAF_COLORS,
    1.25,
  );
  kit.paintLayer(
    canvas,
    'air',
    [
      [44, 1330, 0.8],
      [340, 1560, 1.1],
      [56, 760, 0.7],
    ].map(([x, y, scale], index) =>
      kit.drawAt(x, y, drawBalloon(landmarks.FLAG_COLORS[index]), { scale }),
    ),
  );
}

function scatterMeadows(canvas: kit.Canvas, top: number): void {
  const range: kit.Pair = [top, canvas.height];
  kit.scatterSpecies(canvas, kit.GRASS, {
    colors: ['#4ca050', '#b4dc70'],
    range,
    spacing: 26,
    coverage: 0.5,
    clusterSize: 60,
  });
  kit.scatterSpecies(canvas, kit.FLOWERS, {
    colors: ['#ffffff', '#fce070', '#fc9cb8'],
    range,
    spacing: 28,
    coverage: 0.5,
    clusterSize: 70,
  });
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 0,
    hazeColor: '#ffe8c8',
    hazeStrength: 0.08,
    ambientColor: '#ffffff',
    shadowColor: '#2c6858',
    lightSide: 'right',
    scaleRange: [0.75, 1.05],
  },
  coverAtmosphere: { horizonY: 0 },
  paintMap: (canvas) => {
    paintOpenSky(
      canvas,
      SKY_COLORS,
      [
        [40, 250, 200],
        [370, 290, 170],
        [150, 480, 220],
        [380, 620, 190],
        [20, 700, 170],
        [380, 800, 150],
        [20, 1290, 190],
        [370, 1400, 170],
        [30, 1620, 200],
        [380, 1740, 190],
        [130, 1930, 210],
        [330, 2140, 240],
        [60, 2200, 260],
        [260, 2220, 240],
      ],
      [
        [90, 170, 0.3],
        [190, 210, 0.2],
        [350, 480, 0.42],
        [350, 740, 0.3],
        [56, 896, 0.5],
        [56, 1170, 0.55],
        [344, 1340, 0.4],
        [44, 1690, 0.36],
        [340, 1716, 0.5],
        [44, 1912, 0.42],
        [350, 2070, 0.45],
      ],
    );
    paintIslands(canvas);
    paintPathsAndBridges(canvas);
    placeLandmarks(canvas);
    kit.scatterSpecies(canvas, kit.GRASS, {
      colors: ['#c89430', '#fce498', '#dcac3c'],
      range: [1606, 1694],
      spacing: 11,
      coverage: 1,
      scale: 1.5,
    });
    kit.scatterSpecies(canvas, kit.FLOWER_SPIKES, {
      colors: ['#a080e8', '#f888b0'],
      range: [1190, 1274],
      spacing: 17,
      coverage: 0.7,
      scale: 0.7,
    });
    scatterMeadows(canvas, 310);
    paintPetals(canvas, [220, 720], 80);
    kit.paintBirds(canvas, 40, 820, 4, '#3c5078');
    kit.paintBirds(canvas, 190, 1950, 4, '#ffffff');
  },
  paintCover: (canvas) => {
    paintOpenSky(
      canvas,
      ['#3c98e4', '#78c0f4', '#b4d4f8', '#fcd8c8', '#ffd8a8'],
      [
        [30, 150, 170],
        [380, 170, 150],
        [60, 300, 220],
        [340, 304, 220],
        [200, 330, 220],
      ],
      [
        [96, 52, 0.34],
        [196, 64, 0.2],
      ],
    );
    paintTwinOrchards(canvas, 166);
    paintIsland(canvas, [150, 326, 70, 22, 30]);
    paintPathsAndBridges({
      ...canvas,
      road: kit.samplePath('M150 330C160 280 222 270 216 186', 3),
    });
    kit.paintLayer(
      canvas,
      'air',
      kit.drawAt(246, 78, drawBalloon(landmarks.FLAG_COLORS[0]), { scale: 0.7 }),
    );
    scatterMeadows(canvas, 140);
    paintPetals(canvas, [60, 300], 60);
  },
};

export default scene;
