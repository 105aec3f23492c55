import * as landmarks from './landmarks';
import { drawMoth, drawWillow } from './willow';
import * as kit from '../../kit';

const FIR_COLORS = ['#252a68', '#1f2a5e', '#2c2c72'];
const OAK_COLORS = ['#283a78', '#30357c', '#244478'];
const FIREFLY_COLOR = '#ffe39a';
const ROAD: kit.RoadStyle = { colors: ['#dcc2ea', '#ab98dc'], widths: [9.5, 16] };
const WATER: kit.WaterStyle = {
  colors: ['#6f8fdc', '#4664b8'],
  foamColor: '#dfe4ff',
  bankColor: '#2b2c6b',
  bankWidth: 3,
};

function paintNight(canvas: kit.Canvas, moonX: number, moonY: number): void {
  const { horizonY } = canvas;
  kit.paintSky(canvas, [
    [0, '#120f3a'],
    [0.42, '#34247a'],
    [0.75, '#7a46a0'],
    [0.95, '#c97cae'],
  ]);
  kit.paintStars(canvas, 170);
  kit.paintMoon(canvas, moonX, moonY, 20, '#fff0c9', 0.2);
  kit.paintClouds(
    canvas,
    [
      [345, horizonY * 0.76, 110],
      [30, horizonY * 0.62, 110],
    ],
    '#b58ad0',
    0.4,
  );
  ['#9562b4', '#7a52a8', '#62469c'].forEach((color, index) => {
    const y = horizonY - 26 + index * 22;
    const hill = {
      y,
      depth: 40,
      color,
      getCrestY: (x: number): number => y + Math.sin(x / 70 + index * 2.2) * 11,
    };
    kit.paintTreeline(canvas, hill, color, 'pointed', 12 + index * 4);
    kit.paintHill(canvas, hill, kit.mixColors(color, '#c08ac4', 0.6));
  });
}

function paintHilltop(canvas: kit.Canvas, summitX: number, y: number): void {
  kit.paintHill(canvas, {
    y,
    depth: 110,
    color: '#6650a8',
    getCrestY: (x) => y + 62 * (1 - Math.exp(-(((x - summitX) / 170) ** 2))),
  });
}

function paintPond(canvas: kit.Canvas): void {
  const { random } = canvas;
  const shore = kit.smoothPoints(
    kit.parsePoints('44,680 74,640 150,630 208,654 214,700 160,724 80,720'),
    true,
  );
  kit.paintWater(canvas, shore, { ...WATER, colors: ['#b48ad4', '#5f5fc0', '#33388f'] });
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence(34, () =>
      kit.drawCircle(
        random.between(72, 192),
        random.between(652, 712),
        random.between(0.4, 1),
        '#fff6e6',
      ),
    ),
  );
  kit.placeSprite(canvas, 124, 680, landmarks.drawLanternBoat(), { scale: 1.7, hazeFactor: 0.2 });
  kit
    .parsePoints('76,690 90,704 178,694 166,708 184,668 84,662')
    .forEach(([x, y], index) => kit.placeSprite(canvas, x, y, landmarks.drawLily(index % 2 === 0)));
  kit.placeEach(
    canvas,
    kit.REEDS,
    kit.parsePoints('52,700 62,714 74,724 190,720 204,708 58,656 196,648 170,730'),
    ['#62b0a4'],
    1.4,
  );
  canvas.protectedFrames.push({ x: 50, y: 635, width: 165, height: 90 });
}

function placeLanterns(canvas: kit.Canvas): void {
  const { random } = canvas;
  for (const [x, y] of canvas.landmarks) kit.markClearing(canvas, x, y + 16, 74, 48);
  kit.placeLandmarkAt(canvas, 168, 1428, landmarks.drawCottage(), { scale: 1.1 });
  kit.placeLandmark(canvas, 0, landmarks.drawTeapotGate());
  kit.placeLandmark(canvas, 1, landmarks.drawToadstoolBridge(), { shadowWidth: 0 });
  kit.placeLandmark(canvas, 2, landmarks.drawOwlsOak(random));
  kit.placeLandmark(canvas, 4, landmarks.drawBluebellStair(random), { shadowWidth: 0 });
  kit.placeLandmark(canvas, 5, drawWillow(random), { shadowWidth: 0, hazeFactor: 0.1 });
  kit.placeEach(canvas, kit.DEER, kit.parsePoints('312,752 338,764'), ['#d9c6f0'], 1.3);
  kit.placeEach(canvas, kit.FOX, [[296, 1330]], ['#f09a62'], 1.2);
  for (const [x, y] of kit.parsePoints('262,1138 282,1146 44,1086 66,948')) {
    kit.placeSprite(canvas, x, y, landmarks.drawToadstool('#ff7f9e'), {
      scale: random.between(0.5, 0.85),
      size: { width: 28, height: 28 },
    });
  }
}

function scatterForest(canvas: kit.Canvas): void {
  kit.scatterSpecies(canvas, kit.FIR, {
    colors: FIR_COLORS,
    range: [446, 790],
    spacing: 26,
    coverage: 0.44,
    edgeBias: 0.9,
    scale: 1.15,
  });
  kit.scatterSpecies(canvas, kit.OAK, {
    colors: OAK_COLORS,
    range: [790, 1040],
    spacing: 42,
    coverage: 0.52,
    edgeBias: 0.9,
    scale: 1.4,
  });
  kit.scatterSpecies(canvas, kit.FIR, {
    colors: FIR_COLORS,
    range: [1000, 1230],
    spacing: 30,
    coverage: 0.48,
    edgeBias: 0.9,
    scale: 1.25,
  });
  kit.scatterSpecies(canvas, kit.BIRCH, {
    colors: ['#5650a4', '#464c98', '#6652a6'],
    range: [1220, 1400],
    spacing: 31,
    coverage: 0.46,
    edgeBias: 0.9,
    scale: 1.35,
  });
  kit.scatterSpecies(canvas, kit.FIR, {
    colors: ['#171c4c', '#1c2158'],
    range: [1460, 1570],
    spacing: 34,
    coverage: 0.42,
    edgeBias: 1.3,
    scale: 1.7,
  });
  kit.scatterSpecies(canvas, kit.FLOWER_SPIKES, {
    colors: ['#8fa0ff', '#9fc4ff'],
    range: [470, 625],
    spacing: 17,
    coverage: 0.42,
    clusterSize: 80,
    scale: 0.65,
  });
  kit.scatterSpecies(canvas, kit.FERN, {
    colors: ['#3f7f9c', '#44639f'],
    range: [760, 1540],
    spacing: 36,
    coverage: 0.5,
    clusterSize: 90,
    scale: 0.8,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, { colors: ['#6a68ac'], range: [960, 1220], spacing: 40 });
  kit.scatterSpecies(canvas, kit.GLOWING_MUSHROOMS, {
    colors: ['#7fe6dc', '#ff9ec0'],
    range: [740, 1510],
    spacing: 52,
    coverage: 0.45,
  });
  kit.scatterSpecies(canvas, kit.GRASS, {
    colors: ['#7f74c4', '#5a56a8'],
    range: [372, 1520],
    spacing: 22,
    coverage: 0.45,
    clusterSize: 60,
  });
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 300,
    hazeColor: '#8a5cb4',
    hazeStrength: 0.36,
    ambientColor: '#e4dcff',
    shadowColor: '#120f3a',
    lightSide: 'right',
    scaleRange: [0.6, 1.12],
  },
  coverAtmosphere: { horizonY: 205 },
  paintMap: (canvas) => {
    paintNight(canvas, 312, 168);
    paintHilltop(canvas, 175, 346);
    kit.paintHills(canvas, {
      range: [462, canvas.height],
      count: 10,
      colors: ['#54469e', '#484498', '#3d428e', '#333c82', '#283068'],
      amplitude: 28,
      valleyMist: 0.4,
    });
    kit.paintRiver(
      canvas,
      kit.parsePoints('-20,985 60,1000 128,1020 150,1075 166,1130 250,1168 410,1150'),
      [20, 36],
      WATER,
    );
    paintPond(canvas);
    kit.paintRoad(canvas, ROAD);
    kit.paintBridge(canvas, {
      from: [134, 1112],
      to: [196, 1106],
      archCount: 1,
      height: 15,
      color: '#a59ad8',
    });
    placeLanterns(canvas);
    scatterForest(canvas);
    for (const y of [440, 780, 975]) kit.paintMist(canvas, y, '#b9a0e8', 0.16);
    kit.paintSpecks(canvas, [360, canvas.height], 110, FIREFLY_COLOR);
    kit.paintLayer(canvas, 'air', kit.drawAt(222, 1366, drawMoth(), { rotation: 24 }));
  },
  paintCover: (canvas) => {
    paintNight(canvas, 92, 72);
    paintHilltop(canvas, 195, 216);
    kit.paintHills(canvas, { range: [286, 340], count: 1, colors: ['#3a3a88'], amplitude: 12 });
    kit.paintRoad(canvas, ROAD);
    kit.placeLandmarkAt(canvas, 195, 228, drawWillow(canvas.random), {
      scale: 1.15,
      shadowWidth: 0,
      hazeFactor: 0.05,
    });
    kit.scatterSpecies(canvas, kit.FIR, {
      colors: FIR_COLORS,
      range: [268, 350],
      spacing: 24,
      coverage: 0.42,
      edgeBias: 1.6,
      scale: 1.25,
    });
    kit.scatterSpecies(canvas, kit.GRASS, {
      colors: ['#8f80cc'],
      range: [240, 320],
      spacing: 19,
      coverage: 0.5,
    });
    kit.scatterSpecies(canvas, kit.GLOWING_MUSHROOMS, {
      colors: ['#7fe6dc', '#ff9ec0'],
      range: [265, 315],
      spacing: 44,
      coverage: 0.7,
    });
    kit.paintSpecks(canvas, [190, 320], 26, FIREFLY_COLOR);
  },
};

export default scene;
