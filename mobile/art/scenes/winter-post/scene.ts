import { drawWhiteoutHut, drawCairn, drawMittenRock } from './fellLandmarks';
import * as landmarks from './landmarks';
import { drawReindeer, FROSTED_BIRCH, POSTAL_RED, SNOW, TIMBER } from './parts';
import { paintSledgeRoad } from './sledgeRoad';
import { drawAurora, paintCape, paintDrifts, paintLake, paintNight, paintPass } from './terrain';
import * as kit from '../../kit';

const SPRUCE_COLORS = ['#17505c', '#1b4660', '#1f5c60'];
const BIRCH_COLORS = ['#e6dcf6', '#dbe6fb'];

function paintSnowfield(canvas: kit.Canvas, y: number, tilt: number, color: string): void {
  const hill = {
    y,
    depth: 170,
    color,
    getCrestY: (x: number): number => y + (x / 390 - 0.5) * tilt + Math.sin(x / 58 + y) * 10,
  };
  kit.paintTreeline(canvas, hill, kit.mixColors(color, '#2f5a90', 0.55), 'pointed', 17);
  kit.paintHill(canvas, hill, kit.mixColors(color, '#7484d4', 0.45));
}

function placeLandmarks(canvas: kit.Canvas): void {
  for (const [x, y] of canvas.landmarks) kit.markClearing(canvas, x, y + 48, 74, 50);
  kit.placeLandmarkAt(canvas, 112, 2184, landmarks.drawSortingOffice(), { scale: 1.15 });
  kit.placeLandmark(canvas, 0, landmarks.drawSawmill(), { scale: 1.08 });
  kit.placeLandmark(canvas, 1, landmarks.drawThreeChimneys(), { scale: 1.1 });
  kit.placeLandmark(canvas, 2, landmarks.drawForge(), { scale: 1.08 });
  (
    [
      [72, 1474, '#f2bd3e', 0.95],
      [152, 1462, '#4fbfa4', 0.85],
      [116, 1514, POSTAL_RED, 1.2],
      [318, 1566, '#ee8a5c', 0.8],
    ] as const
  ).forEach(([x, y, color, scale]) =>
    kit.placeSprite(canvas, x, y, landmarks.drawFishingHut(color), { scale, hazeFactor: 0.2 }),
  );
  kit.placeLandmark(canvas, 4, landmarks.drawSchool());
  kit.placeLandmark(canvas, 5, drawWhiteoutHut(), { shadowWidth: 0 });
  kit.placeLandmark(canvas, 6, drawCairn());
  kit.placeLandmark(canvas, 7, landmarks.drawNumberOne(), { scale: 1.08, shadowWidth: 0 });
  kit.placeLandmark(canvas, 8, drawMittenRock());
  kit.placeLandmark(canvas, 9, landmarks.drawBellTower());
  kit.placeSprite(canvas, 252, 2200, drawReindeer('#8d8a9c', true), {
    scale: 1.3,
    shadowWidth: 22,
    isFlipped: true,
    size: { width: 40, height: 40 },
  });
  for (const [x, y] of kit.parsePoints('312,1030 344,1046 366,1022 88,590 58,604')) {
    kit.placeSprite(canvas, x, y, drawReindeer('#7a6468'), {
      scale: 0.66,
      shadowWidth: 20,
      isFlipped: x > 200,
    });
  }
  kit.placeEach(
    canvas,
    kit.BOULDER,
    kit.parsePoints('216,558 274,556 288,548 136,500 206,470 112,398'),
    ['#6f7cb0'],
    1.2,
  );
  kit.placeEach(canvas, kit.FOX, [[70, 1746]], ['#ee7a3c'], 1.2);
  kit.placeFence(canvas, kit.parsePoints('272,1912 320,1896 396,1904'), TIMBER);
  kit.placeFence(canvas, kit.parsePoints('-6,1908 50,1920 120,1912'), TIMBER);
}

function scatterTrees(canvas: kit.Canvas): void {
  const spruces = { colors: SPRUCE_COLORS, edgeBias: 1 };
  kit.placeEach(
    canvas,
    kit.SNOWY_FIR,
    kit.parsePoints('318,1300 204,1296 328,1312'),
    SPRUCE_COLORS,
    0.95,
  );
  kit.scatterSpecies(canvas, FROSTED_BIRCH, {
    colors: BIRCH_COLORS,
    range: [630, 770],
    spacing: 34,
    coverage: 0.55,
    edgeBias: 0.9,
    scale: 1.35,
  });
  kit.scatterSpecies(canvas, kit.SNOWY_FIR, {
    ...spruces,
    range: [1180, 1440],
    spacing: 19,
    coverage: 0.55,
    scale: 0.9,
  });
  kit.scatterSpecies(canvas, kit.SNOWY_FIR, {
    ...spruces,
    range: [1660, 1760],
    spacing: 28,
    coverage: 0.42,
    scale: 1.1,
  });
  kit.scatterSpecies(canvas, FROSTED_BIRCH, {
    colors: BIRCH_COLORS,
    range: [1770, 1900],
    spacing: 30,
    coverage: 0.48,
    edgeBias: 1,
    scale: 1.25,
  });
  kit.scatterSpecies(canvas, kit.SNOWY_FIR, {
    ...spruces,
    range: [1960, 2220],
    spacing: 28,
    coverage: 0.5,
    scale: 1.35,
  });
  kit.scatterSpecies(canvas, kit.SNOWY_FIR, {
    ...spruces,
    range: [2270, 2360],
    spacing: 36,
    coverage: 0.5,
    scale: 1.9,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, {
    colors: ['#6f7cb0'],
    range: [980, 1180],
    spacing: 44,
    coverage: 0.32,
    edgeBias: 0.6,
    scale: 0.8,
  });
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 290,
    hazeColor: '#5a8cc0',
    hazeStrength: 0.35,
    ambientColor: '#f4f6ff',
    shadowColor: '#4058b0',
    lightSide: 'right',
    scaleRange: [0.6, 1.1],
  },
  coverAtmosphere: { horizonY: 200, hazeStrength: 0.25 },
  paintMap: (canvas) => {
    paintNight(canvas);
    kit.paintLayer(canvas, 'sky', [
      drawAurora('-30,250 70,270 170,236 260,268 420,240', 60, 0.5),
      drawAurora('-30,130 60,210 180,210 110,150 250,136 320,200 430,130', 120, 1),
    ]);
    paintCape(canvas);
    paintDrifts(
      canvas,
      [
        [90, 566, 70, 34],
        [290, 572, 84, 40],
      ],
      '#9cbce4',
    );
    paintSnowfield(canvas, 632, -30, '#a4bde8');
    paintPass(canvas);
    kit.paintHill(
      canvas,
      { y: 1170, depth: 170, color: '#b4c4ee', getCrestY: (x) => 1180 + Math.sin(x / 60) * 8 },
      '#c6d4f4',
    );
    paintDrifts(
      canvas,
      [
        [50, 984, 100, 56],
        [330, 1056, 110, 60],
        [56, 1064, 120, 70],
        [350, 1124, 90, 50],
        [120, 1136, 130, 50],
      ],
      '#c0d1f3',
    );
    kit.paintLayer(
      canvas,
      'ground',
      kit.drawRect(
        0,
        1280,
        390,
        560,
        kit.createGradient([
          [0, '#c6d4f4', 0],
          [0.08, '#c6d4f4'],
          [0.7, '#dbe2f9'],
          [1, '#b0b9ea'],
        ]),
      ),
    );
    paintLake(canvas);
    paintSnowfield(canvas, 1776, 50, '#e2e4fa');
    paintSnowfield(canvas, 1944, -40, '#ebe5f8');
    paintSnowfield(canvas, 2104, 44, '#f3e7f4');
    paintDrifts(
      canvas,
      [
        [330, 1716, 80, 36],
        [300, 2216, 120, 60],
        [80, 2236, 130, 64],
      ],
      '#e6e2f7',
    );
    paintSledgeRoad(canvas);
    placeLandmarks(canvas);
    scatterTrees(canvas);
    kit.paintMist(canvas, 1160, SNOW, 0.2);
    kit.paintLayer(
      canvas,
      'air',
      kit
        .parsePoints('10,1050 40,1140 270,1090 290,1160 20,990 220,984')
        .map(([x, y]) =>
          kit.drawStroke(
            `M${x} ${y}q24 -8 48 -2t34 -6c5 -6 -4 -10 -7 -4M${x + 14} ${y + 5}q18 -4 40 2`,
            SNOW,
            1,
            0.7,
          ),
        ),
    );
    kit.paintSpecks(canvas, [560, canvas.height], 380, '#ffffff', 0);
    kit.paintSpecks(canvas, [980, 1200], 160, '#ffffff', 0);
  },
  paintCover: (canvas) => {
    paintNight(canvas);
    kit.paintLayer(canvas, 'sky', [
      drawAurora('-30,150 70,130 170,150 260,120 420,150', 50, 0.45),
      drawAurora('-30,60 60,124 190,116 120,70 250,62 320,112 430,50', 90, 1.1),
    ]);
    kit.paintMountains(canvas, {
      peaks: [
        [10, 150, 80],
        [384, 146, 80],
        [84, 134, 90],
        [304, 126, 96],
      ],
      baseY: 222,
      color: '#31498c',
      litColor: '#6f9cd0',
      snowColor: '#e0fff4',
    });
    paintSnowfield(canvas, 214, 6, '#b4c8ee');
    paintDrifts(
      canvas,
      [
        [60, 256, 110, 50],
        [340, 262, 110, 50],
      ],
      '#c0d1f3',
    );
    paintSledgeRoad(canvas);
    kit.placeLandmarkAt(canvas, 186, 230, landmarks.drawNumberOne(), {
      scale: 1.3,
      shadowWidth: 0,
      hazeFactor: 0,
    });
    kit.placeSprite(canvas, 284, 286, drawReindeer('#8d8a9c', true), {
      scale: 1.25,
      isFlipped: true,
      shadowWidth: 22,
      size: { width: 40, height: 40 },
    });
    kit.placeEach(
      canvas,
      FROSTED_BIRCH,
      kit.parsePoints('78,232 304,234 324,242'),
      BIRCH_COLORS,
      1.6,
    );
    kit.placeEach(
      canvas,
      kit.SNOWY_FIR,
      kit.parsePoints('14,250 44,244 356,250 382,262 62,306 24,326 350,322 380,336'),
      SPRUCE_COLORS,
      1.5,
    );
    kit.paintSpecks(canvas, [100, 320], 60, '#ffffff', 0);
  },
};

export default scene;
