import { paintIsland, paintFlats } from './land';
import * as landmarks from './landmarks';
import { drawGreatOyster } from './oyster';
import * as life from './shoreLife';
import {
  paintArches,
  paintCauseway,
  paintMoons,
  paintReflection,
  paintSandbar,
  paintSea,
} from './terrain';
import * as kit from '../../kit';

const CORAL_COLORS = [life.CORAL, '#ff9c8c', '#e8609c'];
const GRASS_COLORS = ['#4f9c84', '#6cb088'];

function paintSeaLife(canvas: kit.Canvas): void {
  const { random } = canvas;
  kit
    .parsePoints('328,1010 40,1122 336,1350 108,1792 52,596')
    .forEach((point, index) => paintReflection(canvas, point, 24 - index * 2, index));
  kit.paintLayer(canvas, 'ground', [
    kit.drawAt(326, 1074, life.drawRay('#0c4878'), { rotation: -30, scale: 1.3 }),
    kit.drawAt(356, 1168, life.drawRay('#0c4878'), { rotation: -44, scale: 0.8 }),
    kit.drawAt(52, 1060, life.drawTurtle(), { rotation: 40, scale: 1.2 }),
    kit.drawAt(56, 650, life.drawTurtle(), { rotation: 110, scale: 0.8 }),
    kit.drawAt(196, 1204, life.drawShoal(random, '#ffd9a0')),
    kit.drawAt(320, 1404, life.drawShoal(random, '#ff8c84'), { isFlipped: true }),
    kit.drawAt(50, 1812, life.drawShoal(random, '#1c8ca0')),
    kit.drawAt(60, 770, life.drawShoal(random, life.CHALK), { scale: 0.8 }),
  ]);
}

function placeLandmarks(canvas: kit.Canvas): void {
  const { random } = canvas;
  kit.placeLandmarkAt(canvas, 340, 1822, landmarks.drawTideOffice(), { scale: 1.1 });
  kit.placeSprite(canvas, 240, 1852, life.drawHermitCrab(), {
    scale: 1.3,
    shadowWidth: 20,
    size: { width: 34, height: 22 },
  });
  kit.placeLandmark(canvas, 0, landmarks.drawMeasuringPost(random));
  kit.placeLandmark(canvas, 1, landmarks.drawStiltMarket(), { scale: 1.1 });
  [
    [120, 1292, 27],
    [64, 1274, 18],
    [170, 1266, 19],
    [74, 1318, 17],
    [174, 1314, 20],
  ].forEach(([x, y, radius], index) =>
    kit.placeSprite(canvas, x, y, landmarks.drawMoonPool(radius, life.MOON_COLORS[index]), {
      hazeFactor: 0,
    }),
  );
  kit.markSurface(canvas, 'blocked', kit.getCorners({ x: 20, y: 1230, width: 205, height: 130 }));
  kit.placeEach(
    canvas,
    life.CORAL_CLUMP,
    kit.parsePoints('46,1260 198,1292 146,1252 30,1302'),
    CORAL_COLORS,
    0.85,
  );
  kit.placeEach(
    canvas,
    kit.BOULDER,
    kit.parsePoints('84,1254 132,1326 200,1254 100,1340'),
    ['#a68ca8'],
    0.9,
  );
  kit.placeEach(canvas, life.STARFISH, kit.parsePoints('112,1328 168,1292'), ['#f4983c']);
  kit.markSurface(canvas, 'blocked', kit.getCorners({ x: 200, y: 1470, width: 150, height: 92 }));
  kit.placeLandmark(canvas, 3, landmarks.drawThrowingRock(random), { shadowWidth: 0 });
  [
    [154, 852, 0.86],
    [154, 908, 1.08],
    [272, 924, 0.8],
  ].forEach(([x, y, scale], index) =>
    kit.placeSprite(canvas, x, y, landmarks.drawCoralArch(random, CORAL_COLORS[(index + 2) % 3]), {
      scale,
      hazeFactor: 0.1,
      size: { width: 90, height: 70 },
    }),
  );
  kit.placeLandmark(canvas, 5, drawGreatOyster(), {
    shadowWidth: 0,
    hazeFactor: 0,
    scale: 1.05,
  });
  kit.placeLandmark(canvas, 6, landmarks.drawTideline(random), { shadowWidth: 0 });
  kit.markSurface(canvas, 'blocked', kit.getCorners({ x: 180, y: 380, width: 150, height: 56 }));
  kit.placeLandmark(canvas, 7, landmarks.drawDryBoat(), { shadowWidth: 0, scale: 1.1 });
  kit.placeEach(
    canvas,
    kit.HERON,
    kit.parsePoints('62,1440 84,1590 330,1626 318,1232 364,1600'),
    ['#ffffff', '#ffb0b0'],
    1.3,
  );
  kit.placeSprite(canvas, 90, 1880, kit.drawBoat('#1f7c9c'), {
    scale: 1.9,
    rotation: -9,
    shadowWidth: 26,
    size: { width: 30, height: 10 },
  });
  kit.placeSprite(canvas, 346, 596, kit.drawBoat(life.CORAL, life.CHALK), { scale: 0.9 });
}

function scatterShoreLife(canvas: kit.Canvas): void {
  kit.scatterSpecies(canvas, kit.UMBRELLA_PINE, {
    colors: ['#3f9484', '#58a484'],
    range: [350, 450],
    spacing: 46,
    coverage: 0.45,
    edgeBias: 1,
    surfaces: ['field'],
    scale: 1.3,
  });
  kit.scatterSpecies(canvas, kit.FLOWERS, {
    colors: ['#f08cb4', life.CHALK],
    range: [350, 470],
    spacing: 18,
    surfaces: ['field'],
  });
  kit.scatterSpecies(canvas, kit.GRASS, {
    colors: GRASS_COLORS,
    range: [380, 500],
    spacing: 18,
    scale: 1.5,
    surfaces: ['field', 'land'],
  });
  kit.scatterSpecies(canvas, life.CORAL_CLUMP, {
    colors: CORAL_COLORS,
    range: [846, 966],
    spacing: 42,
    coverage: 0.6,
    edgeBias: 0.8,
    scale: 1.2,
  });
  kit.scatterSpecies(canvas, life.CORAL_CLUMP, {
    colors: CORAL_COLORS,
    range: [1880, 1940],
    spacing: 50,
    coverage: 0.5,
    edgeBias: 1,
    scale: 1.5,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, {
    colors: ['#a68ca8'],
    range: [1200, 1900],
    spacing: 60,
    coverage: 0.35,
    edgeBias: 0.7,
  });
  kit.scatterSpecies(canvas, life.STARFISH, {
    colors: [life.CORAL, '#f4983c'],
    range: [620, 1920],
    spacing: 54,
    coverage: 0.6,
  });
  kit.scatterSpecies(canvas, life.SHELL, {
    colors: ['#ffffff', '#f8a8b0'],
    range: [620, 1920],
    spacing: 48,
    coverage: 0.55,
  });
  kit.scatterSpecies(canvas, kit.GRASS, {
    colors: GRASS_COLORS,
    range: [620, 1920],
    spacing: 26,
    coverage: 0.32,
    clusterSize: 80,
    scale: 1.5,
  });
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 296,
    hazeColor: '#f8d8c8',
    hazeStrength: 0.25,
    ambientColor: '#ffffff',
    shadowColor: '#7a6ca0',
    lightSide: 'right',
    scaleRange: [0.62, 1.1],
  },
  coverAtmosphere: { horizonY: 180 },
  paintMap: (canvas) => {
    paintMoons(canvas, [
      [290, 184, 48, 1],
      [84, 170, 27, 1],
      [178, 136, 15, 0.15],
      [160, 226, 12, 1],
      [36, 222, 10, 0.4],
    ]);
    paintSea(canvas, ['#b0e8d8', '#3cc4c8', '#30bcc4', '#1478a8', '#28b4c4', '#48d0c8', '#68dcc8']);
    kit.paintGlitter(canvas, 290, 296, 40, life.CHALK, 70);
    paintIsland(canvas);
    paintFlats(canvas);
    paintSeaLife(canvas);
    paintCauseway(canvas, 566);
    paintArches(canvas, [170, 1017], [226, 1023]);
    paintArches(canvas, [180, 1392], [232, 1387]);
    paintArches(canvas, [178, 1754], [250, 1759]);
    placeLandmarks(canvas);
    scatterShoreLife(canvas);
    kit.paintBirds(canvas, 50, 1010, 4, life.CHALK);
    kit.paintBirds(canvas, 290, 1590, 3, life.CHALK);
  },
  paintCover: (canvas) => {
    paintMoons(canvas, [
      [296, 76, 30, 1],
      [96, 92, 21, 1],
      [140, 44, 11, 0.15],
      [316, 140, 9, 1],
      [76, 138, 8, 0.4],
    ]);
    paintSea(canvas, ['#a0e4d8', '#30bcc4', '#1c9cb8']);
    kit.paintGlitter(canvas, 316, 180, 70, life.CHALK, 40);
    kit.paintGlitter(canvas, 84, 180, 60, '#ffd0c4', 34);
    paintSandbar(canvas, '-40,270 40,254 110,280 90,320 60,360 -40,360');
    paintSandbar(canvas, '290,290 340,258 440,250 440,360 290,360');
    kit.paintLayer(canvas, 'ground', kit.drawSoftEllipse(195, 226, 130, 36, '#1470a4', 0.8));
    paintCauseway(canvas, 0);
    kit.placeLandmarkAt(canvas, 195, 226, drawGreatOyster(), {
      scale: 1.2,
      shadowWidth: 0,
      hazeFactor: 0,
    });
    kit.placeEach(
      canvas,
      life.CORAL_CLUMP,
      kit.parsePoints('22,280 66,296 36,322 326,296 368,282 356,324'),
      CORAL_COLORS,
      1.7,
    );
    kit.placeEach(canvas, kit.HERON, [[292, 262]], ['#ffffff'], 1.4);
  },
};

export default scene;
