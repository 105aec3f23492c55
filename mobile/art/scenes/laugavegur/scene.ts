import * as landmarks from './landmarks';
import { MOSS, paintPeaks, RHYOLITE } from './peaks';
import {
  paintCoastAndPass,
  paintHighlands,
  paintLake,
  paintNorthernSky,
  paintValleyAndDesert,
} from './regions';
import * as terrain from './terrain';
import * as kit from '../../kit';

const ROAD: kit.RoadStyle = { colors: ['#e6d2b0', '#f6e6c6'], widths: [9, 13] };
const BIRCH_COLORS = ['#3f8a4c', '#5c9e44', '#2f7650', '#c9b53e'];
const TENT_COLORS = ['#ffc233', '#ff7a3c', '#3fb4a8', '#e8484c'];

function placeLandmarks(canvas: kit.Canvas): void {
  const { drawHut, GREEN_ROOF, RED_ROOF, TENT, TIMBER } = landmarks;
  const huts: [x: number, y: number, hut: kit.Landmark, scale: number][] = [
    [128, 1900, drawHut(40, GREEN_ROOF, true), 1.3],
    [236, 1592, drawHut(38, RED_ROOF, true), 1.45],
    [236, 1328, drawHut(24, GREEN_ROOF), 0.95],
    [242, 1356, drawHut(26, RED_ROOF), 0.95],
    [188, 1078, drawHut(20, TIMBER), 1.05],
    [246, 1098, drawHut(20, TIMBER), 1.1],
    [190, 1114, drawHut(22, TIMBER), 1.2],
    [180, 826, landmarks.drawLodge(), 1.3],
    [200, 620, landmarks.drawAFrameHut(), 1.05],
  ];
  kit.markClearing(canvas, 186, 838, 66, 24);
  for (const [x, y, hut, scale] of huts) kit.placeLandmarkAt(canvas, x, y, hut, { scale });
  kit.placeSprite(canvas, 232, 574, landmarks.drawCrater(), { scale: 0.95, hazeFactor: 0.2 });
  kit.placeSprite(canvas, 286, 606, landmarks.drawCrater(), { scale: 1.15, hazeFactor: 0.2 });
  ['#3a3038', '#b8402f', '#3a3038'].forEach((color, index) =>
    kit.placeSprite(canvas, 314 + index * 27, 436, landmarks.drawTurfHouse(color), {
      hazeFactor: 0.2,
      shadowWidth: 26,
      size: { width: 30, height: 20 },
    }),
  );
  kit.placeEach(
    canvas,
    TENT,
    kit.parsePoints('60,1916 92,1932 128,1926 156,1942 36,1940 206,1618 286,1614 226,848'),
    TENT_COLORS,
  );
  for (const x of [206, 286]) {
    kit.placeStoneWall(
      canvas,
      kit.movePoints(kit.parsePoints('-16,0 -12,9 12,9 16,0'), x, x === 206 ? 1618 : 1614),
      '#5c5866',
    );
  }
  kit.placeEach(
    canvas,
    kit.SHEEP,
    kit.parsePoints('330,1400 352,1412 132,456 108,462 156,448'),
    ['#fffaf0'],
    1.15,
  );
  const vents = [
    [226, 542, 40],
    [290, 568, 52],
    [318, 1640, 78],
    [112, 1682, 62],
    [262, 1800, 84],
    [140, 1824, 50],
    [286, 1918, 54],
    [332, 1920, 70],
    [186, 1500, 50],
  ];
  for (const [x, y, height] of vents) terrain.paintSteam(canvas, x, y, height);
}

function scatterGroundDetail(canvas: kit.Canvas): void {
  kit.scatterSpecies(canvas, kit.BIRCH, {
    colors: BIRCH_COLORS,
    range: [768, 880],
    spacing: 21,
    coverage: 0.85,
    scale: 1.1,
  });
  kit.scatterSpecies(canvas, terrain.OBSIDIAN, {
    colors: ['#2a2840'],
    range: [1540, 1690],
    spacing: 34,
    coverage: 0.5,
    clusterSize: 80,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, {
    colors: ['#5a5e70'],
    range: [1050, 1270],
    spacing: 40,
    scale: 0.7,
  });
  kit.scatterSpecies(canvas, terrain.MOSSY_LAVA, {
    colors: ['#44424f', '#383846'],
    range: [1964, 2036],
    spacing: 25,
    coverage: 1.2,
    scale: 1.15,
  });
  kit.scatterSpecies(canvas, kit.FLOWER_SPIKES, {
    colors: ['#7a6ce0', '#9a86f0'],
    range: [424, 478],
    spacing: 15,
    coverage: 0.5,
    clusterSize: 70,
    scale: 0.9,
  });
  for (const range of [
    [1300, 1465],
    [1880, 1955],
  ] satisfies kit.Pair[]) {
    kit.scatterSpecies(canvas, kit.FLOWERS, {
      colors: ['#ffffff'],
      range,
      spacing: 28,
      clusterSize: 60,
    });
    kit.scatterSpecies(canvas, kit.GRASS, {
      colors: ['#c2dc6a', '#3f7c44'],
      range,
      spacing: 28,
      clusterSize: 60,
    });
  }
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 270,
    hazeColor: '#dfe4e6',
    hazeStrength: 0.25,
    ambientColor: '#ffffff',
    shadowColor: '#25284e',
    lightSide: 'right',
    scaleRange: [0.66, 1.1],
  },
  paintMap: (canvas) => {
    paintCoastAndPass(canvas);
    paintValleyAndDesert(canvas);
    paintLake(canvas);
    paintHighlands(canvas);
    kit.paintRoad(canvas, ROAD);
    landmarks.paintFootbridge(canvas, 974, 1026);
    landmarks.paintFootbridge(canvas, 876, 938);
    placeLandmarks(canvas);
    scatterGroundDetail(canvas);
    kit.paintBirds(canvas, 222, 200, 4, '#ffffff');
  },
  paintCover: (canvas) => {
    paintNorthernSky(canvas, 272, 54);
    kit.paintMountains(canvas, {
      peaks: [
        [262, 104, 110],
        [192, 78, 140],
      ],
      baseY: 200,
      color: '#a9c4e4',
      litColor: '#fbf8f4',
      footColor: '#a6d4ea',
    });
    terrain.paintBand(canvas, 186, 260, ['#4a4c5a', '#363846'], 4);
    paintPeaks(canvas, [[222, 216, 70, 92]], MOSS, 0.08);
    paintPeaks(
      canvas,
      [
        [88, 236, 124, 146],
        [332, 240, 112, 138],
        [-6, 250, 90, 112],
      ],
      RHYOLITE,
    );
    terrain.paintBand(canvas, 218, 320, ['#93be4c', '#4a8c4c'], 5);
    terrain.paintBraidedRiver(canvas, '-30,262 90,266 200,276 300,272 420,256', 30);
    kit.paintRoad(canvas, ROAD);
    landmarks.paintFootbridge(canvas, 254, 294);
    kit.placeLandmarkAt(canvas, 192, 230, landmarks.drawLodge(), { scale: 1.25 });
    kit.placeEach(
      canvas,
      kit.BIRCH,
      kit.parsePoints(
        '128,226 112,234 96,228 80,238 60,230 40,238 18,232 268,228 284,238 300,230 318,240 338,230 360,238 378,232',
      ),
      BIRCH_COLORS,
      1.05,
    );
    kit.scatterSpecies(canvas, kit.FLOWER_SPIKES, {
      colors: ['#7a6ce0', '#9a86f0'],
      range: [298, 334],
      spacing: 15,
      coverage: 0.6,
      edgeBias: 0.8,
      scale: 1.15,
    });
    terrain.paintSteam(canvas, 128, 186, 62);
    terrain.paintSteam(canvas, 304, 190, 52);
  },
};

export default scene;
