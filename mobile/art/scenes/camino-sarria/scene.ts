import { drawCathedral } from './cathedral';
import { paintCoast } from './coast';
import { placeHamlet, placePastures, placeSettlements } from './settlements';
import { drawWaymark, WHITE_AND_TILE } from './wayside';
import * as kit from '../../kit';

const SKY: kit.GradientStop[] = [
  [0, '#4f8fbd'],
  [0.38, '#a9c1cf'],
  [0.68, '#f8d9b0'],
  [0.9, '#ffc98a'],
];
const RIVER: kit.WaterStyle = {
  colors: ['#6fb7c4', '#3f8fae'],
  foamColor: '#effaf2',
  bankColor: '#b9b98a',
  bankWidth: 2.5,
};
const ROAD: kit.RoadStyle = { colors: ['#fbeac0', '#f1d9a2'] };
const OAK_COLORS = ['#3f7a42', '#4c8845', '#35704a', '#5c9244', '#4c8845', '#7d9e3f'];
const AUTUMN_COLORS = ['#d8923a', '#c9a53c'];
const FIELD_COLORS = ['#d9c867', '#a9c45c', '#e3cf86', '#7fb254', '#c2a566'];
const BRIDGE_COLOR = '#d5c3a0';
const MOOR_SHRUB = kit.createFloweringShrub('#5f7f48');

function paintEveningSky(canvas: kit.Canvas, sunX: number, sunY: number): void {
  const { horizonY } = canvas;
  kit.paintSky(canvas, SKY);
  kit.paintSun(canvas, sunX, sunY, 21);
  kit.paintClouds(
    canvas,
    [
      [310, horizonY * 0.52, 130],
      [40, horizonY * 0.36, 100],
      [370, horizonY * 0.8, 80],
      [-5, horizonY * 0.88, 70],
    ],
    '#fff0dc',
  );
  kit.paintBirds(canvas, 262, horizonY * 0.66, 5, '#6b5a62');
}

function paintCountryside(canvas: kit.Canvas): void {
  kit.paintHills(canvas, {
    range: [822, canvas.height],
    count: 16,
    colors: ['#a3b862', '#97b65c', '#88b058', '#9ab259', '#6fa452', '#4f8c4c'],
    amplitude: 24,
    decorate: (hill, index) => {
      if (index === 6 || index === 7 || index >= 14) return;
      const [fromX, toX] = index % 2 === 0 ? [215, 420] : [-40, 150];
      kit.paintFields(canvas, hill, { fromX, toX, colors: FIELD_COLORS, hedgeColor: '#3f7a42' });
    },
  });
  kit.paintRiver(
    canvas,
    kit.parsePoints('-40,2090 40,2112 128,2146 166,2200 200,2240 300,2258 440,2250'),
    [50, 92],
    RIVER,
  );
  kit.paintRiver(
    canvas,
    kit.parsePoints('-20,1700 60,1712 130,1745 178,1772 190,1812 290,1822 410,1790'),
    [14, 24],
    RIVER,
  );
  kit.paintRiver(
    canvas,
    kit.parsePoints('410,1118 330,1135 250,1128 216,1160 190,1180 90,1150 -20,1172'),
    [20, 15],
    RIVER,
  );
  kit.paintRoad(canvas, ROAD);
  kit.paintBridge(canvas, {
    from: [112, 2188],
    to: [226, 2175],
    archCount: 5,
    height: 25,
    color: BRIDGE_COLOR,
  });
  kit.paintBridge(canvas, {
    from: [152, 1772],
    to: [208, 1771],
    archCount: 1,
    height: 17,
    color: BRIDGE_COLOR,
  });
  kit.paintBridge(canvas, {
    from: [190, 1148],
    to: [246, 1168],
    archCount: 3,
    height: 13,
    color: BRIDGE_COLOR,
  });
}

function scatterVegetation(canvas: kit.Canvas): void {
  kit.scatterSpecies(canvas, kit.UMBRELLA_PINE, {
    colors: ['#33704a', '#3f7a42'],
    range: [440, 770],
    spacing: 32,
    coverage: 0.36,
    edgeBias: 0.6,
  });
  kit.scatterSpecies(canvas, MOOR_SHRUB, {
    colors: ['#f4cf3e', '#c58ac0'],
    range: [350, 830],
    spacing: 19,
    coverage: 0.3,
    clusterSize: 110,
  });
  kit.scatterSpecies(canvas, kit.BOULDER, {
    colors: ['#cdb79c'],
    range: [345, 800],
    spacing: 40,
    coverage: 0.3,
    clusterSize: 60,
  });
  kit.scatterSpecies(canvas, kit.OAK, {
    colors: OAK_COLORS,
    range: [860, 1430],
    spacing: 25,
    coverage: 0.42,
    edgeBias: 0.5,
  });
  kit.scatterSpecies(canvas, kit.EUCALYPTUS, {
    colors: ['#5d9478', '#4f8870', '#74a47c'],
    range: [1450, 1630],
    spacing: 25,
    coverage: 0.6,
    edgeBias: 0.6,
  });
  kit.scatterSpecies(canvas, kit.OAK, {
    colors: OAK_COLORS,
    range: [1630, 2450],
    spacing: 27,
    coverage: 0.46,
    edgeBias: 0.55,
  });
  kit.scatterSpecies(canvas, kit.OAK, {
    colors: AUTUMN_COLORS,
    range: [860, 2400],
    spacing: 84,
    coverage: 0.5,
  });
  kit.scatterSpecies(canvas, kit.BUSH, {
    colors: OAK_COLORS,
    range: [840, 2420],
    spacing: 46,
    coverage: 0.5,
  });
  kit.scatterSpecies(canvas, MOOR_SHRUB, {
    colors: ['#f4cf3e', '#c58ac0'],
    range: [1850, 2040],
    spacing: 22,
    clusterSize: 70,
  });
  kit.scatterSpecies(canvas, MOOR_SHRUB, {
    colors: ['#8fb0ee', '#b9a5ee'],
    range: [1530, 1600],
    spacing: 20,
    clusterSize: 70,
  });
  kit.scatterSpecies(canvas, kit.GRASS, {
    colors: ['#5e9448', '#9cc066'],
    spacing: 24,
    coverage: 0.42,
    clusterSize: 60,
  });
  kit.scatterSpecies(canvas, kit.FLOWERS, {
    colors: ['#fff8e0', '#ffe27a'],
    spacing: 15,
    coverage: 0.28,
    clusterSize: 80,
  });
}

function placeForeground(canvas: kit.Canvas): void {
  const range: kit.Pair = [canvas.height - 14, canvas.height + 12];
  kit.scatterSpecies(canvas, kit.FLOWER_SPIKES, {
    colors: ['#c271ad', '#d99cc4'],
    range,
    spacing: 40,
    coverage: 0.55,
    scale: 1.4,
  });
  kit.scatterSpecies(canvas, kit.FERN, {
    colors: ['#2f6b45', '#468548'],
    range,
    spacing: 24,
    coverage: 0.8,
    scale: 1.3,
  });
}

const scene: kit.Scene = {
  atmosphere: {
    horizonY: 255,
    hazeColor: '#f3d9ae',
    hazeStrength: 0.42,
    ambientColor: '#ffffff',
    shadowColor: '#17524a',
    lightSide: 'left',
    scaleRange: [0.55, 1.12],
  },
  paintMap: (canvas) => {
    paintEveningSky(canvas, 104, 222);
    paintCoast(canvas);
    paintCountryside(canvas);
    placeSettlements(canvas);
    placePastures(canvas);
    scatterVegetation(canvas);
    placeForeground(canvas);
    for (const y of [826, 1440, 1835]) kit.paintMist(canvas, y, '#fff3d6', 0.2);
    kit.paintLightRays(canvas, -30, 1380, 330, '#fff3c4', -38);
  },
  paintCover: (canvas) => {
    paintEveningSky(canvas, 92, 132);
    kit.paintRidge(
      canvas,
      kit.parsePoints('-20,176 50,150 130,178 230,160 320,136 410,166'),
      '#b3a7b4',
      30,
    );
    kit.paintRidge(
      canvas,
      kit.parsePoints('-20,170 60,190 170,176 300,186 410,168'),
      '#9fae96',
      30,
    );
    kit.paintHills(canvas, {
      range: [200, 330],
      count: 3,
      colors: ['#b4bd72', '#8bb058', '#5c9750'],
      amplitude: 12,
      decorate: (hill, index) =>
        kit.paintFields(canvas, hill, {
          fromX: index === 1 ? -30 : 260,
          toX: index === 1 ? 130 : 420,
          colors: FIELD_COLORS,
        }),
    });
    kit.paintRoad(canvas, ROAD);
    kit.placeLandmarkAt(canvas, 195, 222, drawCathedral(), { scale: 1.12, hazeFactor: 0.1 });
    for (const [x, y] of [
      [74, 226],
      [318, 230],
    ])
      placeHamlet(canvas, x, y, [WHITE_AND_TILE]);
    kit.placeLandmarkAt(
      canvas,
      262,
      290,
      { width: 10, height: 15, markup: drawWaymark() },
      { scale: 1.6 },
    );
    kit.placeEach(
      canvas,
      kit.OAK,
      kit.parsePoints('306,272 330,284 300,304 346,266 66,268 44,280'),
      OAK_COLORS,
      1.1,
    );
    kit.markClearing(canvas, 195, 250, 112, 38);
    kit.scatterSpecies(canvas, kit.OAK, {
      colors: [...OAK_COLORS, ...AUTUMN_COLORS],
      range: [204, 340],
      spacing: 29,
      coverage: 0.42,
      edgeBias: 1,
    });
    kit.scatterSpecies(canvas, kit.FLOWERS, {
      colors: ['#fff8e0', '#ffe27a'],
      range: [245, 320],
      spacing: 16,
    });
    placeForeground(canvas);
  },
};

export default scene;
