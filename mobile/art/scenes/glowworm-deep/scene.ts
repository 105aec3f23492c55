import { paintBedrock, paintChamber, paintFossils, paintPassage } from './chamber';
import { CHAMBERS, GREAT_VAULT } from './chambers';
import { CRYSTALS, drawOndo, STALAGMITES } from './formations';
import * as landmarks from './landmarks';
import { paintFarTunnel, paintGlowwormSky, paintIslet, paintVaultLights } from './vault';
import * as kit from '../../kit';

const ROAD: kit.RoadStyle = { colors: ['#a9ccd0', '#b4c8c0'], widths: [11, 13] };

/** Paints the falls by which the river drops from one chamber to the next. */
function paintCascades(canvas: kit.Canvas): void {
  for (const [x, topY, bottomY] of [
    [362, 496, 730],
    [24, 728, 950],
    [22, 1388, 1602],
  ]) {
    kit.paintLayer(canvas, 'ground', [
      kit.drawSoftEllipse(x, (topY + bottomY) / 2, 28, (bottomY - topY) * 0.6, '#2cc0cc', 0.35),
      kit.drawAt(
        x,
        bottomY,
        kit.drawWaterfall(canvas.random, 13, bottomY - topY, '#12688a', '#a6fff0'),
      ),
    ]);
  }
}

/** Paints treads on the stretches of road that climb between chambers, near the scene's edges. */
function paintStairs(canvas: kit.Canvas): void {
  const [left, right] = [-6, 6].map((distance) => kit.offsetLine(canvas.road, () => distance));
  const treads = canvas.road.flatMap(([x], index) =>
    index % 2 === 0 && Math.abs(x - 195) > 104 ? [kit.traceLine([left[index], right[index]])] : [],
  );
  kit.paintLayer(canvas, 'road', kit.drawStroke(treads.join(''), '#4f7888', 2, 0.8));
}

function placeLandmarks(canvas: kit.Canvas): void {
  const { random } = canvas;
  const sprites: [x: number, y: number, markup: kit.Markup, width: number][] = [
    [294, 1988, landmarks.drawFernDoor(random), 110],
    [176, 1784, landmarks.drawDripBowls(), 160],
    [222, 1542, landmarks.drawFerryArch(), 120],
    [222, 1568, landmarks.drawFerrySteps(), 90],
    [226, 1638, landmarks.drawFerry(), 80],
    [176, 1344, landmarks.drawPracticeRoom(), 140],
    [214, 1122, landmarks.drawCamp(), 160],
    [178, 902, landmarks.drawCrystalOrgan(), 160],
    [208, 680, landmarks.drawQuietFalls(random), 180],
  ];
  for (const [x, y, markup, width] of sprites)
    kit.placeSprite(canvas, x, y, markup, { size: { width, height: 90 } });
  kit.markClearing(canvas, 222, 1585, 66, 32);
  kit.paintLayer(canvas, 'air', [
    kit.drawEllipse(138, 1636, 32, 4, '#10587a', 0.9),
    kit.drawStroke('M108 1632.4q30 2 60 0M118 1638h40', '#a6fff0', 0.7, 0.7),
  ]);
  for (const [x, y] of kit.parsePoints('152,414 166,1346 140,1634')) {
    kit.placeSprite(canvas, x, y, drawOndo(), {
      isFlipped: x > 200,
      scale: 0.9,
      size: { width: 60, height: 24 },
    });
  }
}

function scatterFormations(canvas: kit.Canvas): void {
  for (const { focus, floorColor } of CHAMBERS.slice(1, -1)) {
    kit.scatterSpecies(canvas, STALAGMITES, {
      colors: [kit.lightenColor(floorColor, 0.3)],
      range: [focus[1], focus[1] + 100],
      spacing: 30,
      coverage: 0.55,
      edgeBias: 0.6,
      clusterSize: 70,
    });
  }
  kit.scatterSpecies(canvas, CRYSTALS, {
    colors: ['#c78cff', '#ff9ce0', '#9fd0ff'],
    range: [880, 950],
    spacing: 27,
    coverage: 0.9,
  });
  kit.scatterSpecies(canvas, kit.GLOWING_MUSHROOMS, {
    colors: ['#7dffe0', '#c8ff9a'],
    range: [1320, 1850],
    spacing: 32,
    coverage: 0.55,
    clusterSize: 60,
  });
  kit.scatterSpecies(canvas, kit.FERN, {
    colors: ['#4fa85a', '#2f7c54', '#6cc05c'],
    range: [1985, 2090],
    spacing: 27,
    coverage: 0.66,
    clusterSize: 80,
  });
  kit.placeEach(
    canvas,
    CRYSTALS,
    kit.parsePoints('364,1010 22,1250 46,1236 368,1460 24,1690 18,1890 116,1016'),
    ['#8a6ce0', '#4fb4d8'],
    0.9,
  );
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 0,
    hazeColor: '#0d4468',
    hazeStrength: 0,
    ambientColor: '#ffffff',
    shadowColor: '#04101c',
    lightSide: 'right',
    scaleRange: [0.9, 1.05],
  },
  paintMap: (canvas) => {
    paintBedrock(canvas);
    paintPassage(canvas);
    paintFossils(
      canvas,
      kit.parsePoints('312,556 18,1030 284,1234 322,1442 66,1672 250,2108 340,2100 26,40 366,36'),
    );
    kit.markSurface(
      canvas,
      'blocked',
      kit.getCorners({ x: -20, y: 0, width: 430, height: canvas.height + 50 }),
    );
    for (const chamber of CHAMBERS) paintChamber(canvas, chamber);
    paintVaultLights(canvas, 196, 222);
    kit.paintGlitter(canvas, 196, 364, 110, '#7dffe0', 110);
    paintIslet(
      canvas,
      '226,406 180,396 114,404 118,426 162,436 146,462 100,484 50,496 20,520 70,530 130,520 192,496 218,454',
    );
    paintCascades(canvas);
    kit.paintRoad(canvas, ROAD);
    paintStairs(canvas);
    placeLandmarks(canvas);
    kit.placeEach(
      canvas,
      STALAGMITES,
      kit.parsePoints('30,372 62,366 338,368 366,378'),
      ['#3a8ca0'],
      1.5,
    );
    kit.placeEach(
      canvas,
      CRYSTALS,
      kit.parsePoints('48,378 350,384 122,484 92,364'),
      ['#6cc8ff', '#b88aff'],
      1.1,
    );
    scatterFormations(canvas);
  },
  paintCover: (canvas) => {
    paintBedrock(canvas);
    paintChamber(canvas, {
      ...GREAT_VAULT,
      outline: '-20,330 -10,150 40,40 120,2 200,-6 280,4 352,44 402,150 410,330 200,360',
      focus: [195, 218],
      waterY: 226,
      dripLength: 58,
      glowwormCount: 110,
      wallColors: ['#0a2440', '#0d3a5e', '#125a7c', '#2496a4'],
    });
    paintFarTunnel(canvas);
    paintGlowwormSky(canvas);
    kit.paintGlitter(canvas, 195, 230, 80, '#7dffe0', 100);
    paintIslet(canvas, '-20,262 50,252 130,262 160,278 120,296 60,330 -20,330');
    paintIslet(canvas, '410,250 340,256 310,274 340,300 410,320');
    kit.placeSprite(canvas, 326, 232, landmarks.drawCrystalOrgan(), { scale: 0.72 });
    kit.placeSprite(canvas, 74, 228, landmarks.drawQuietFalls(canvas.random), { scale: 0.58 });
    kit.placeSprite(canvas, 232, 268, landmarks.drawFerry(), { scale: 1.05 });
    kit.placeSprite(canvas, 116, 276, drawOndo(), { scale: 1.15 });
    kit.placeEach(canvas, STALAGMITES, kit.parsePoints('16,272 376,272'), ['#3a8ca0'], 1.7);
    kit.placeEach(
      canvas,
      CRYSTALS,
      kit.parsePoints('56,292 24,314 332,286 366,304'),
      ['#c78cff', '#ff9ce0'],
      1.7,
    );
  },
};

export default scene;
