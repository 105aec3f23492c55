import { drawEldest } from './eldest';
import { drawBeardWood, drawKnee, drawLarches } from './giants';
import * as inhabitants from './inhabitants';
import { paintEveningSky, paintHighland, paintLowland, paintSlope } from './steppe';
import * as kit from '../../kit';

const { FEATHER_GRASS, HORSE, LARCH, LARCH_COLORS } = inhabitants;
const ROAD: kit.RoadStyle = { colors: ['#f6e2c8', '#fbe8bc'], widths: [9, 14] };
const HAMLET: kit.BuildingStyle = { wall: '#fff0da', roof: '#b8402f', window: '#4a3c58' };

function placeInhabitants(canvas: kit.Canvas): void {
  kit.placeLandmarkAt(
    canvas,
    284,
    2636,
    { width: 54, height: 60, markup: inhabitants.drawHaystack() },
    { scale: 1.1 },
  );
  kit.placeFence(canvas, kit.parsePoints('-6,2628 90,2622 160,2620'), '#7a4a30');
  kit.placeFence(canvas, kit.parsePoints('234,2606 300,2594 396,2604'), '#7a4a30');
  kit.placeSprite(canvas, 190, 2617, inhabitants.drawGate());
  kit.placeLandmarkAt(canvas, 240, 562, { width: 60, height: 66, markup: inhabitants.drawCairn() });
  for (const [x, y, scale] of [
    [140, 2668, 1.1],
    [56, 872, 0.9],
  ]) {
    kit.placeLandmarkAt(
      canvas,
      x,
      y,
      { width: 60, height: 48, markup: inhabitants.drawTumble() },
      { scale },
    );
  }
  kit.placeLandmarkAt(canvas, 120, 1358, {
    width: 130,
    height: 30,
    markup: kit.drawHouses(
      [
        [-44, -8, 18, 11],
        [46, -2, 18, 11],
        [2, 4, 22, 12],
      ],
      [HAMLET],
    ),
  });
  kit.placeEach(
    canvas,
    kit.SHEEP,
    kit.parsePoints('250,2480 228,2494 276,2498 312,2488 196,2490'),
    ['#fffaf0'],
    1.2,
  );
  kit.placeEach(
    canvas,
    HORSE,
    kit.parsePoints('64,2040 104,2052 150,2038 320,2076 350,2062'),
    ['#8a4228', '#fff0da', '#4a3440'],
    1.15,
  );
  kit.placeEach(canvas, kit.HERON, kit.parsePoints('132,1268 160,1262'), ['#ffffff'], 1.2);
  kit.placeEach(canvas, kit.REEDS, kit.parsePoints('150,1232 176,1230 112,1244'), ['#8a6a2c']);
  inhabitants.paintCranes(canvas, 84, 150, '#fff4e4');
  inhabitants.paintCranes(canvas, 350, 730, '#ffffff');
}

function scatterVegetation(canvas: kit.Canvas): void {
  kit.scatterSpecies(canvas, LARCH, {
    colors: LARCH_COLORS,
    range: [1360, 1660],
    spacing: 22,
    coverage: 0.45,
    edgeBias: 0.9,
    scale: 1.1,
  });
  kit.scatterSpecies(canvas, LARCH, {
    colors: [...LARCH_COLORS, '#5a6a44'],
    range: [1820, 2380],
    spacing: 27,
    coverage: 0.25,
    edgeBias: 0.9,
    scale: 1.1,
  });
  kit.scatterSpecies(canvas, LARCH, {
    colors: LARCH_COLORS,
    range: [440, 500],
    spacing: 22,
    coverage: 0.4,
    edgeBias: 0.9,
  });
  kit.scatterSpecies(canvas, kit.BUSH, {
    colors: ['#c23c30', '#a8323c', '#d9542a'],
    range: [900, 1220],
    spacing: 26,
    coverage: 0.45,
    clusterSize: 90,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, {
    colors: ['#a89ea4'],
    range: [1660, 1880],
    spacing: 34,
    clusterSize: 90,
  });
  kit.scatterSpecies(canvas, FEATHER_GRASS, {
    colors: ['#fff2c0', '#b86c2c'],
    range: [720, 2680],
    spacing: 34,
    clusterSize: 80,
  });
  kit.scatterSpecies(canvas, FEATHER_GRASS, {
    colors: ['#fff2c0', '#ffd878'],
    range: [2700, 2775],
    spacing: 24,
    coverage: 0.7,
    scale: 1.9,
  });
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 300,
    hazeColor: '#f0c4a0',
    hazeStrength: 0.25,
    ambientColor: '#ffffff',
    shadowColor: '#5c2c48',
    lightSide: 'right',
    scaleRange: [0.66, 1.1],
  },
  paintMap: (canvas) => {
    paintHighland(canvas);
    paintLowland(canvas);
    kit.paintRoad(canvas, ROAD);
    placeInhabitants(canvas);
    scatterVegetation(canvas);
    kit.paintSpecks(canvas, [90, 640], 70, '#ffffff', 0);
  },
  paintCover: (canvas) => {
    paintEveningSky(canvas, 318, 132);
    kit.paintLayer(canvas, 'ground', kit.drawAt(190, 128, drawEldest(false), { scale: 0.84 }));
    kit.paintLayer(canvas, 'ground', [
      kit.drawSoftEllipse(195, 232, 220, 30, '#f6c4a0', 0.8),
      drawLarches(
        '132,230 142,232 152,229 162,233 172,234 216,235 226,232 236,234 247,230 258,232 268,230',
        0.5,
      ),
    ]);
    paintSlope(canvas, 232, '#dc9c44', [
      [20, 90, 20],
      [390, 70, 26],
    ]);
    kit.paintLayer(canvas, 'ground', [
      kit.drawAt(104, 268, drawBeardWood(), { scale: 0.46 }),
      kit.drawAt(300, 266, drawKnee(), { scale: 0.46 }),
    ]);
    paintSlope(canvas, 266, '#e8b040', [[170, 60, 8]]);
    kit.paintRoad(canvas, { ...ROAD, widths: [1, 17] });
    kit.placeSprite(canvas, 276, 293, inhabitants.drawTumble(), {
      scale: 0.56,
      shadowWidth: 50,
      size: { width: 70, height: 50 },
    });
    kit.scatterSpecies(canvas, FEATHER_GRASS, {
      colors: ['#fff2c0', '#b86c2c'],
      range: [294, 330],
      spacing: 22,
      coverage: 0.55,
      scale: 0.95,
    });
    inhabitants.paintCranes(canvas, 108, 62, '#fff4e4');
  },
};

export default scene;
