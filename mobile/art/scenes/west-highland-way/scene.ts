import * as landmarks from './landmarks';
import { paintMoor, paintTerrain, RUST_FELL } from './terrain';
import { drawCottage, drawDistillery, drawViaduct, drawWaymark } from './wayside';
import { drawStag, HIGHLAND_COW, SCOTS_PINE } from './wildlife';
import * as kit from '../../kit';

const ROAD_COLORS = ['#e9e0d4', '#dccdb0'];
const HEATHER_COLORS = ['#96588c', '#a868a0', '#80507c'];
const OAK_COLORS = ['#356248', '#44724a', '#2c5848', '#44724a', '#a8843a'];
const SUNLIGHT = '#ffedbc';

/** Paints rain clouds that the sun breaks through at (`sunX`, `sunY`). */
function paintStormSky(canvas: kit.Canvas, sunX: number, sunY: number): void {
  const { horizonY } = canvas;
  kit.paintSky(canvas, [
    [0, '#2c3c5c'],
    [0.36, '#5c7094'],
    [0.66, '#b4b4bc'],
    [0.88, '#fbe2b0'],
  ]);
  kit.paintLayer(canvas, 'sky', [
    kit.drawGlow(sunX, sunY, 170, SUNLIGHT, 0.9),
    kit.drawGlow(sunX, sunY, 50, '#ffffff', 0.9),
  ]);
  for (const [x, ratio, width] of [
    [60, 0.62, 170],
    [380, 0.5, 150],
    [230, 0.36, 210],
    [10, 0.3, 190],
    [350, 0.18, 200],
  ]) {
    const color = kit.sampleColors(['#34446a', '#5c6c90', '#a4a4b8'], ratio * 1.4);
    kit.paintClouds(canvas, [[x, horizonY * ratio, width]], color, 0.9);
    kit.paintLayer(
      canvas,
      'sky',
      kit.drawSoftEllipse(x + 20, horizonY * ratio, width * 0.6, 5, SUNLIGHT, ratio * 0.55),
    );
  }
}

function placeSettlements(canvas: kit.Canvas): void {
  const { random } = canvas;
  [
    landmarks.drawDrymen,
    landmarks.drawRowardennan,
    landmarks.drawInverarnan,
    landmarks.drawTyndrum,
    landmarks.drawInveroran,
    landmarks.drawKingshouse,
    landmarks.drawKinlochleven,
    landmarks.drawFortWilliam,
    landmarks.drawGlenNevis,
    landmarks.drawSummit,
  ].forEach((drawLandmark, index) =>
    kit.placeLandmark(canvas, index, drawLandmark(random), { shadowWidth: 60 }),
  );
  kit.placeLandmarkAt(canvas, 250, 2664, landmarks.drawMilngavie());
  kit.placeLandmarkAt(canvas, 300, 2560, drawDistillery());
  kit.placeLandmarkAt(canvas, 324, 1526, drawViaduct());
  kit.placeLandmarkAt(canvas, 340, 1236, drawCottage());
  kit.markSurface(canvas, 'blocked', kit.parsePoints('0,1626 100,1626 100,1656 0,1656'));
  kit.markClearing(canvas, 250, 2668, 80, 22);
  kit.markClearing(canvas, 84, 1176, 56, 34);
  kit.markClearing(canvas, 100, 790, 90, 36);
  kit.placeEach(
    canvas,
    kit.OAK,
    kit.parsePoints('126,2424 150,2408 186,2398 100,2440'),
    OAK_COLORS,
  );
  for (const [x, y] of kit.parsePoints('96,2246 130,2050 30,740 36,926')) {
    kit.placeSprite(canvas, x, y, kit.drawBoat('#2c3c54', '#fbf6ec'), { scale: 0.8 });
  }
  for (const [x, y] of kit.parsePoints('138,2580 274,2372 186,1738 208,1332'))
    kit.placeLandmarkAt(canvas, x, y, drawWaymark());
  for (const [x, y] of kit.parsePoints('170,1220 44,1400')) {
    kit.placeLandmarkAt(
      canvas,
      x,
      y,
      { width: 30, height: 46, markup: drawStag('#54302c') },
      { scale: 0.7 },
    );
  }
  kit.placeEach(canvas, HIGHLAND_COW, kit.parsePoints('322,2400 356,2414 320,2486'), [
    '#c8702e',
    '#dc9a4c',
  ]);
  kit.placeEach(
    canvas,
    kit.SHEEP,
    kit.parsePoints('310,1654 330,1664 196,1574 132,1676 112,1668'),
    ['#f6f0e4'],
  );
}

function scatterVegetation(canvas: kit.Canvas): void {
  kit.scatterSpecies(canvas, kit.FIR, {
    colors: ['#2c5450', '#386058'],
    range: [600, 980],
    spacing: 17,
    coverage: 0.42,
    edgeBias: 0.5,
    scale: 0.8,
  });
  kit.scatterSpecies(canvas, SCOTS_PINE, {
    colors: ['#2f5c50', '#3c6850'],
    range: [1400, 1880],
    spacing: 36,
    coverage: 0.4,
    edgeBias: 0.3,
  });
  kit.scatterSpecies(canvas, kit.OAK, {
    colors: OAK_COLORS,
    range: [1870, 2250],
    spacing: 22,
    coverage: 0.66,
    scale: 0.8,
  });
  kit.scatterSpecies(canvas, kit.OAK, {
    colors: OAK_COLORS,
    range: [2500, 2790],
    spacing: 32,
    coverage: 0.45,
    edgeBias: 0.8,
  });
  kit.scatterSpecies(canvas, kit.BIRCH, {
    colors: ['#d0a840', '#9ca848'],
    range: [2100, 2760],
    spacing: 56,
    coverage: 0.4,
    edgeBias: 0.4,
  });
  kit.scatterSpecies(canvas, kit.HEATHER, {
    colors: HEATHER_COLORS,
    range: [1130, 1800],
    spacing: 15,
    coverage: 0.36,
    clusterSize: 170,
  });
  kit.scatterSpecies(canvas, kit.HEATHER, {
    colors: ['#7480d4', '#8c8cdc'],
    range: [2530, 2770],
    spacing: 13,
    coverage: 0.34,
    clusterSize: 160,
    scale: 0.8,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, {
    colors: ['#a8a4ac'],
    range: [600, 2300],
    spacing: 50,
    coverage: 0.32,
    clusterSize: 60,
  });
  kit.scatterSpecies(canvas, kit.GRASS, {
    colors: ['#e0b860', '#c89848'],
    range: [1170, 1700],
    spacing: 20,
    coverage: 0.4,
    clusterSize: 60,
  });
}

function paintCoverLoch(canvas: kit.Canvas): void {
  const shore = kit.smoothPoints(
    kit.parsePoints(
      '-60,200 100,203 226,202 236,210 190,218 184,238 214,250 216,266 160,278 110,272 40,288 -60,290',
    ),
    true,
    3,
  );
  kit.paintWater(canvas, shore, {
    colors: ['#c4ccd0', '#6c94b0', '#345478'],
    foamColor: '#fff4dc',
  });
  const reflection = kit.createSequence(17, (index, ratio) => {
    const halfWidth = 130 * (1 - ratio) ** 1.3 + canvas.random.between(0, 14);
    return kit.drawStroke(
      `M${180 - halfWidth} ${204 + index * 4}h${halfWidth * 2}`,
      '#54405c',
      3.7,
      0.55 - ratio * 0.25,
    );
  });
  kit.paintLayer(canvas, 'ground', kit.drawClipped(kit.tracePolygon(shore), reflection));
}

function paintCover(canvas: kit.Canvas): void {
  paintStormSky(canvas, 306, 112);
  kit.paintRidge(canvas, kit.parsePoints('220,190 290,150 330,166 380,130 420,160'), '#a0a0b8', 30);
  kit.paintFell(canvas, '-70,210 -10,130 36,108 80,150 140,210', ['#5c6890', '#6c7494', '#8c8c98']);
  kit.paintHill(canvas, {
    y: 190,
    depth: 40,
    color: '#7c7060',
    getCrestY: (x) => 188 + Math.sin(x / 60) * 9,
  });
  kit.paintFell(
    canvas,
    '30,206 96,160 136,104 164,66 186,46 204,66 232,102 262,156 350,206',
    RUST_FELL,
  );
  kit.paintMist(canvas, 186, '#f0e4d4', 0.3);
  paintMoor(canvas, 212, '#8c7440');
  paintCoverLoch(canvas);
  const road = kit.samplePath(
    'M170 345C190 300 266 300 258 270C252 250 218 246 226 233C232 225 256 228 266 222',
    3,
  );
  const roadCanvas = { ...canvas, road };
  kit.paintRoad(roadCanvas, { colors: ROAD_COLORS, widths: [-6, 20] });
  kit.placeLandmarkAt(canvas, 274, 222, drawCottage(), { scale: 1.1 });
  kit.placeEach(canvas, SCOTS_PINE, kit.parsePoints('318,226 334,232'), ['#2f5c50'], 1.3);
  kit.placeSprite(canvas, 104, 286, drawStag('#40282c'), {
    scale: 1.15,
    shadowWidth: 24,
    size: { width: 30, height: 30 },
  });
  kit.placeLandmarkAt(canvas, 282, 288, drawWaymark(), { scale: 1.7 });
  kit.scatterSpecies(roadCanvas, kit.BOULDER, {
    colors: ['#a8a4ac'],
    range: [230, 320],
    spacing: 44,
    coverage: 0.45,
    clusterSize: 50,
  });
  kit.scatterSpecies(roadCanvas, kit.HEATHER, {
    colors: HEATHER_COLORS,
    range: [244, 330],
    spacing: 12,
    coverage: 0.72,
    clusterSize: 90,
    edgeBias: 0.5,
    scale: 1.2,
  });
  kit.scatterSpecies(roadCanvas, kit.GRASS, {
    colors: ['#d0ac60'],
    range: [230, 325],
    spacing: 15,
    coverage: 0.45,
    clusterSize: 50,
  });
  kit.paintLightRays(canvas, 312, 90, 200, SUNLIGHT, 20);
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 360,
    hazeColor: '#c4ccd4',
    hazeStrength: 0.3,
    ambientColor: '#f4f4fa',
    shadowColor: '#232c54',
    lightSide: 'right',
    scaleRange: [0.62, 1.08],
  },
  paintMap: (canvas) => {
    paintStormSky(canvas, 316, 236);
    paintTerrain(canvas);
    kit.paintRoad(canvas, { colors: ROAD_COLORS, widths: [9, 13] });
    placeSettlements(canvas);
    scatterVegetation(canvas);
    for (const y of [470, 812, 1096, 1560, 1900]) kit.paintMist(canvas, y, '#e4e8f0', 0.24);
    for (const y of [200, 1020, 1860]) kit.paintLightRays(canvas, 340, y, 380, SUNLIGHT, 26);
    kit.paintBirds(canvas, 60, 2130, 3, '#f4f4fa');
  },
  paintCover,
};

export default scene;
