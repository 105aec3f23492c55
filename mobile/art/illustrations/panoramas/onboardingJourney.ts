import { drawCoin } from '../../coins/drawCoin';
import { lastLanternCoins } from '../../coins/quests/lastLantern';
import {
  type Canvas,
  CYPRESS,
  darkenColor,
  drawArch,
  drawAt,
  drawBoat,
  drawCircle,
  drawGabledHall,
  drawGlow,
  drawHouses,
  drawLampPost,
  drawTower,
  FIR,
  flattenCanvas,
  FLOWERS,
  GLOWING_MUSHROOMS,
  GRASS,
  type Markup,
  OAK,
  paintLayer,
  paintClouds,
  paintFields,
  paintHills,
  paintMountains,
  paintSky,
  paintSpecks,
  paintStars,
  paintTreeline,
  paintWater,
  parsePoints,
  placeSprite,
  placeLandmarkAt,
  scatterSpecies,
  smoothPoints,
} from '../../kit';
import { drawPlants, drawWalker, traceTrail } from '../figures';
import { createPanorama, drawCastle, drawFloatingIsland, paintTrails } from './panorama';

const VILLAGE = { wall: '#FFF0D6', roof: '#D65A3A', window: '#5A4034' };

function drawVillage(): Markup {
  return [
    [-17, 17].map((x) => drawAt(x, -6, drawTower(15, 54, 'spire', VILLAGE))),
    drawAt(2, -5, [
      drawGabledHall(24, 32, 0, VILLAGE),
      drawArch(0, 0, 9, 15, '#6B4328', '#E4C9A0'),
      drawCircle(0, -26, 4.4, '#E4C9A0'),
      drawCircle(0, -26, 3, '#5A6FA8'),
    ]),
    drawHouses(
      [
        [-36, 0, 22, 20],
        [44, 2, 22, 12],
        [-16, 12, 24, 12],
      ],
      [VILLAGE],
    ),
  ];
}

function paintFloatingIslands(canvas: Canvas): void {
  const island = drawFloatingIsland('#8466B4', '#62B5A4');
  paintLayer(canvas, 'ground', [
    drawAt(318, 164, [island, drawAt(0, -2, drawCastle('#D9C4F4', '#4B3596'))], { scale: 1.05 }),
    drawAt(64, 132, [island, drawPlants(OAK, '#F7A8C4', '-6,-2,1.25 20,0,.7')], { scale: 0.74 }),
    drawAt(120, 176, [island, drawPlants(FIR, '#3F8C8C', '-10,0,1.2 12,0,.9')], { scale: 0.3 }),
  ]);
}

/** One road from real countryside into a fantasy twilight, with a coin for its sun. */
export function drawOnboardingJourney(): Markup {
  const canvas = createPanorama('journey', 440, {
    horizonY: 214,
    hazeColor: '#D592BC',
    hazeStrength: 0.6,
    ambientColor: '#FFFFFF',
    shadowColor: '#26284A',
    lightSide: 'right',
    scaleRange: [0.25, 1.2],
  });
  paintSky(canvas, ['#1E1A58', '#4A3494', '#B064AC', '#FFC29A']);
  paintStars(canvas, 110);
  paintClouds(
    canvas,
    [
      [60, 176, 120],
      [300, 196, 130],
    ],
    '#FFC9C4',
    0.5,
  );
  paintLayer(canvas, 'sky', [
    drawGlow(195, 138, 150, '#FFD98E', 0.75),
    drawAt(195, 138, drawCoin('hero', lastLanternCoins['last-lantern-hero']), { scale: 0.27 }),
  ]);
  paintMountains(canvas, {
    peaks: [
      [14, 172, 70],
      [88, 184, 64],
      [376, 178, 70],
      [286, 194, 56],
      [146, 202, 44],
    ],
    baseY: 226,
    color: '#6A4CA4',
    litColor: '#B07CBC',
  });
  paintHills(canvas, {
    range: [216, 440],
    count: 8,
    colors: ['#A479C0', '#6A62B0', '#4E86A0', '#8FB46C', '#9DB955', '#5C9C4C', '#377848'],
    amplitude: 20,
    decorate: (hill, index) => {
      if (index < 3) paintTreeline(canvas, hill, darkenColor(hill.color, 0.25), 'pointed', 9);
      if (index === 5)
        paintFields(canvas, hill, {
          fromX: 250,
          toX: 410,
          colors: ['#EBCB62', '#D9B24C'],
          hedgeColor: '#3E7D48',
        });
    },
  });
  paintFloatingIslands(canvas);
  paintTrails(
    canvas,
    [traceTrail('130,450 150,376 290,322 130,276 246,244 180,228 197,217', 92, 3)],
    ['#FFDCD4', '#FBE6B8', '#EFD29A'],
  );
  placeLandmarkAt(
    canvas,
    76,
    338,
    { width: 110, height: 80, markup: drawVillage() },
    { scale: 0.95 },
  );
  paintWater(
    canvas,
    smoothPoints(parsePoints('266,270 320,260 400,262 400,292 330,292 284,284'), true),
    { colors: ['#F0B4CC', '#7CC4DC'], foamColor: '#FFFFFF', bankColor: '#8C8CCC', bankWidth: 2 },
  );
  placeSprite(canvas, 326, 278, drawBoat('#4B3596', '#FFF0D6'), { scale: 0.9, hazeFactor: 0.2 });
  scatterSpecies(canvas, GLOWING_MUSHROOMS, {
    colors: ['#8CFFDF'],
    range: [250, 300],
    spacing: 44,
    coverage: 0.4,
  });
  [
    [150, 268],
    [236, 262],
  ].forEach(([x, y]) => placeSprite(canvas, x, y, drawLampPost(), { scale: 0.7 }));
  scatterSpecies(canvas, FIR, {
    colors: ['#3D3F8C', '#2F5686'],
    range: [226, 290],
    spacing: 17,
    coverage: 0.55,
    edgeBias: 0.5,
  });
  scatterSpecies(canvas, OAK, {
    colors: ['#4F9450', '#6FA84E', '#DDA03E'],
    range: [318, 460],
    spacing: 44,
    coverage: 0.3,
    edgeBias: 0.7,
  });
  scatterSpecies(canvas, CYPRESS, {
    colors: ['#35754C'],
    range: [316, 420],
    spacing: 26,
    coverage: 0.2,
    clusterSize: 70,
  });
  scatterSpecies(canvas, FLOWERS, {
    colors: ['#FFF6DF', '#F0566A'],
    range: [340, 440],
    spacing: 17,
  });
  scatterSpecies(canvas, GRASS, { colors: ['#B4D070'], range: [340, 440], spacing: 18 });
  paintSpecks(canvas, [214, 296], 22, '#FFE29A');
  paintLayer(canvas, 'air', drawAt(190, 362, drawWalker(), { scale: 0.84 }));
  return flattenCanvas(canvas);
}
