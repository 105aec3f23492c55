import { placeAvenues, placeCypress, placeCypressGrove } from './cypresses';
import { COVER_HILLS, MAP_HILLS } from './hills';
import * as landmarks from './landmarks';
import { drawSiena } from './siena';
import { BRICK, drawFarmhouse } from './townParts';
import * as kit from '../../kit';

const ROAD_COLORS = ['#fff6e2', '#fdf0d6'];
const POPPY_COLORS = ['#e0402a', '#f05a32'];
const RIVER: kit.WaterStyle = {
  colors: ['#9fd3bf', '#4fa5a4'],
  foamColor: '#fff3cf',
  bankColor: '#e6cf96',
  bankWidth: 2.5,
};

function paintGoldenSky(canvas: kit.Canvas, sunX: number, sunY: number): void {
  const { horizonY } = canvas;
  kit.paintSky(canvas, [
    [0, '#b0789a'],
    [0.3, '#f0a884'],
    [0.62, '#fdd592'],
    [0.92, '#ffe9b0'],
  ]);
  kit.paintSun(canvas, sunX, sunY, 24, '#fffbe4');
  kit.paintLayer(
    canvas,
    'sky',
    [
      [70, 0.3, 110],
      [120, 0.36, 70],
      [320, 0.2, 100],
      [350, 0.5, 70],
      [30, 0.62, 70],
    ].map(([x, ratio, radius]) =>
      kit.drawPath(
        `M${x - radius} ${horizonY * ratio}q${radius * 0.8} -13 ${radius * 2} -3q${-radius} 7 ${-radius * 2} 3Z`,
        '#ffe6bc',
        0.5,
      ),
    ),
  );
  kit.paintBirds(canvas, 84, horizonY * 0.5, 5, '#7d4448');
}

function paintRivers(canvas: kit.Canvas): void {
  kit.paintRiver(
    canvas,
    kit.parsePoints('-30,1880 70,1886 170,1896 214,1930 236,1978 330,1984 430,1960'),
    [26, 44],
    RIVER,
  );
  kit.paintRiver(
    canvas,
    kit.parsePoints('-30,748 60,742 128,768 160,800 186,832 290,838 420,818'),
    [14, 32],
    RIVER,
  );
}

function placeTowns(canvas: kit.Canvas): void {
  const { random } = canvas;
  [
    landmarks.drawAltopascio,
    landmarks.drawSanMiniato,
    landmarks.drawChianni,
    landmarks.drawSanGimignano,
    landmarks.drawMonteriggioni,
    drawSiena,
    landmarks.drawPonteDArbia,
    landmarks.drawSanQuirico,
    landmarks.drawRadicofani,
  ].forEach((drawLandmark, index) => kit.placeLandmark(canvas, index, drawLandmark(random)));
  kit.placeLandmarkAt(canvas, 146, 2270, landmarks.drawLucca(random));
  kit.placeLandmarkAt(canvas, 64, 478, landmarks.drawBagnoVignoni(), { scale: 0.9 });
  for (const [x, y] of kit.parsePoints('346,650 348,1104 46,1508 346,1712 348,2078')) {
    kit.placeLandmarkAt(canvas, x, y, drawFarmhouse(random), {
      scale: kit.getScale(canvas, y),
      hazeFactor: 0.6,
    });
  }
}

function scatterVegetation(canvas: kit.Canvas): void {
  placeAvenues(canvas, [
    [400, 700],
    [850, 1130],
    [1255, 1370],
    [1470, 1570],
    [1660, 1790],
    [2090, 2220],
  ]);
  placeCypressGrove(canvas, 48, 640);
  kit.placeEach(
    canvas,
    kit.SHEEP,
    kit.parsePoints('322,424 338,432 352,420 364,436 60,396 78,402'),
    ['#fff6e4'],
  );
  kit.placeEach(
    canvas,
    kit.HAY_BALE,
    kit.parsePoints(
      '30,1376 56,1390 22,1452 300,668 322,690 356,700 120,1668 40,1664 330,2110 362,2130 350,2160',
    ),
    ['#eab856'],
  );
  kit.placeEach(
    canvas,
    kit.POPLAR,
    kit.parsePoints(
      '26,732 42,730 60,729 80,734 330,812 348,810 366,806 22,1866 40,1868 58,1868 350,1952 368,1946',
    ),
    ['#c9b03c', '#a9a83c'],
  );
  kit.scatterSpecies(canvas, kit.UMBRELLA_PINE, {
    colors: ['#4a6a36', '#5b7838'],
    range: [1850, 2200],
    spacing: 44,
    coverage: 0.42,
    edgeBias: 0.3,
    scale: 1.15,
  });
  kit.scatterSpecies(canvas, kit.ROUND_TREE, {
    colors: ['#5b7038', '#6f8038', '#8a8c38'],
    range: [1350, 2350],
    spacing: 24,
    coverage: 0.2,
    clusterSize: 100,
    edgeBias: 0.4,
  });
  for (const range of kit.parsePoints('885,950 1112,1170 1284,1350')) {
    kit.scatterSpecies(canvas, kit.ROUND_TREE, {
      colors: ['#4a6336', '#5b7038'],
      range,
      spacing: 26,
      coverage: 0.5,
      clusterSize: 90,
      scale: 1.15,
    });
  }
  kit.scatterSpecies(canvas, kit.BUSH, {
    colors: ['#7d8640', '#99954a'],
    range: [380, 2350],
    spacing: 60,
    coverage: 0.3,
    clusterSize: 70,
  });
  kit.scatterSpecies(canvas, kit.FLOWERS, {
    colors: POPPY_COLORS,
    range: [560, 2350],
    spacing: 11,
    coverage: 0.1,
    clusterSize: 110,
  });
}

function paintCover(canvas: kit.Canvas): void {
  paintGoldenSky(canvas, 312, 128);
  kit.paintRidge(
    canvas,
    kit.parsePoints('-20,170 40,140 110,168 250,176 340,160 410,168'),
    '#d2948a',
    30,
  );
  COVER_HILLS.forEach((hill) => kit.paintCropHill(canvas, hill));
  const road = kit.samplePath(
    'M176 345C200 300 262 296 256 274C250 256 140 264 142 242C144 226 226 232 224 218C222 211 200 210 196 200',
    3,
  );
  kit.paintRoad({ ...canvas, road }, { colors: ROAD_COLORS, widths: [0, 19] });
  kit.placeLandmarkAt(canvas, 195, 194, drawSiena(canvas.random), {
    hazeFactor: 0.1,
    shadowWidth: 0,
  });
  for (const [x, y] of kit.parsePoints(
    '234,222 243,228 128,240 120,248 112,257 268,268 280,278 292,291 306,308 84,318 62,330',
  )) {
    placeCypress(canvas, [x, y], kit.interpolateValue(0.5, 2, kit.getRatio(y, 215, 335)));
  }
  kit.scatterSpecies({ ...canvas, road }, kit.FLOWERS, {
    colors: POPPY_COLORS,
    range: [268, 325],
    spacing: 8,
    coverage: 0.55,
    clusterSize: 70,
  });
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 290,
    hazeColor: '#ffdfa6',
    hazeStrength: 0.4,
    ambientColor: '#fff7ea',
    shadowColor: '#5e3550',
    lightSide: 'right',
    scaleRange: [0.62, 1.1],
  },
  paintMap: (canvas) => {
    paintGoldenSky(canvas, 336, 222);
    kit.paintRidge(
      canvas,
      kit.parsePoints('-20,262 40,232 84,184 112,200 134,194 200,256 300,276 410,262'),
      '#c4868a',
      40,
    );
    kit.paintRidge(
      canvas,
      kit.parsePoints('-20,280 80,296 200,274 320,296 410,280'),
      '#d9a084',
      50,
    );
    MAP_HILLS.forEach((hill) => kit.paintCropHill(canvas, hill));
    paintRivers(canvas);
    kit.paintLayer(
      canvas,
      'ground',
      kit.drawStroke(kit.traceLine(canvas.road), '#c4a24c', 21, 0.75),
    );
    kit.paintRoad(canvas, { colors: ROAD_COLORS, widths: [9, 14] });
    kit.paintBridge(canvas, {
      from: [176, 1943],
      to: [268, 1939],
      archCount: 4,
      height: 21,
      color: '#e6c08c',
    });
    kit.paintBridge(canvas, {
      from: [122, 800],
      to: [214, 795],
      archCount: 4,
      height: 23,
      color: BRICK,
    });
    placeTowns(canvas);
    scatterVegetation(canvas);
    for (const y of [420, 1120, 1690]) kit.paintLightRays(canvas, 450, y - 120, 420, '#fff0bc', 58);
  },
  paintCover,
};

export default scene;
