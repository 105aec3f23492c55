import {
  BUSH,
  type Canvas,
  createGradient,
  CYPRESS,
  darkenColor,
  drawArch,
  drawAt,
  drawClipped,
  drawHouses,
  drawLampPost,
  drawPath,
  drawRect,
  drawStroke,
  drawTower,
  flattenCanvas,
  FLOWERS,
  lightenColor,
  markSurface,
  type Markup,
  OAK,
  paintLayer,
  paintBirds,
  paintClouds,
  paintFields,
  paintHills,
  paintMountains,
  paintSky,
  paintSun,
  paintTreeline,
  placeSprite,
  placeLandmarkAt,
  createSequence,
  ROUND_TREE,
  samplePath,
  scatterSpecies,
} from '../../kit';
import { traceDots } from '../../kit/outlines';
import { CREAM, drawFootprint, drawPlants, drawWalker, traceTrail } from '../figures';
import { createPanorama, paintTrails } from './panorama';

const FARM = { wall: '#FFF4DE', roof: '#D65A3A', window: '#5A4034' };
const PAVEMENT = 'M0 338C80 326 150 340 220 346S340 336 390 340V440H0Z';
const FOOTSTEPS = 'M48 364C110 378 176 362 206 334';

function drawTownhouse(width: number, storeyCount: number, wall: string, shutter: string): Markup {
  const height = storeyCount * 30 + 6;
  const half = width / 2;
  const drawWindow = (x: number, y: number): Markup => [
    drawRect(x - 8.5, y, 17, 16, shutter),
    drawRect(x - 5, y - 1, 10, 18, CREAM),
    drawRect(x - 3.8, y, 7.6, 16, createGradient(['#46607A', '#8FB4C4'])),
    drawStroke(`M${x} ${y}v16M${x - 4} ${y + 6}h8`, CREAM, 0.8),
    drawRect(x - 7, y + 16, 14, 3, '#8A5A34'),
    drawPath(traceDots(1.7, `${x - 5},${y + 15} ${x - 1},${y + 14} ${x + 4},${y + 15}`), '#F0566A'),
  ];
  return [
    drawRect(half - 16, -height - 22, 7, 16, darkenColor(wall, 0.25)),
    drawRect(
      -half,
      -height,
      width,
      height,
      createGradient([lightenColor(wall, 0.12), darkenColor(wall, 0.14)]),
    ),
    drawRect(-half, -height, width, 5, darkenColor(wall, 0.5), 0.4),
    drawPath(
      `M${-half - 4} ${-height}l8-15h${width - 8}l8 15Z`,
      createGradient(['#E4744A', '#BC4A30']),
    ),
    createSequence(width / 5, (index) =>
      drawStroke(`M${4 - half + index * 4.7} ${-height - 14}v13`, '#8F3524', 0.6, 0.4),
    ),
    createSequence(storeyCount - 1, (storey) =>
      [-0.45, 0.45].map((side) => drawWindow(side * half, -58 - storey * 29)),
    ),
    drawRect(-half, -4, width, 4, darkenColor(wall, 0.35)),
    drawArch(half * 0.5, 0, 12, 23, shutter, CREAM),
    drawRect(-half + 5, -23, half - 2, 16, createGradient(['#46607A', '#FFD98E'])),
    createSequence(5, (index) =>
      drawPath(
        `M${-half + 3 + (index * (half + 2)) / 5} -31h${(half + 2) / 5}v9q${-(half + 2) / 10} 4 ${-(half + 2) / 5} 0Z`,
        index % 2 ? CREAM : shutter,
      ),
    ),
  ];
}

function paintTown(canvas: Canvas): void {
  const cobbles = createSequence(11, (row) =>
    createSequence(26, (column) => {
      const width = 13 + row * 1.2;
      const x = (column - 13 + (row % 2) / 2) * (width + 5) + 195;
      const y = 334 + row * 7 + row * row * 0.38;
      return drawStroke(
        `M${x} ${y}h${width - 4}`,
        canvas.random.pick(['#F6E3B8', '#D3B58C', '#E9CFA0']),
        4.4 + row * 0.55,
        0.7,
      );
    }),
  );
  markSurface(canvas, 'blocked', samplePath(PAVEMENT, 10));
  paintLayer(canvas, 'road', [
    drawPath(PAVEMENT, createGradient(['#EFD6A0', '#B8977A'])),
    drawClipped(PAVEMENT, cobbles),
  ]);
  const placement = { hazeFactor: 0, shadowWidth: 60 };
  placeSprite(canvas, 82, 340, drawTownhouse(52, 3, '#F6C667', '#2F8A72'), {
    ...placement,
    scale: 0.92,
  });
  placeSprite(canvas, 26, 352, drawTownhouse(60, 4, '#F0997A', '#3D6A9C'), {
    ...placement,
    scale: 1.1,
  });
  placeSprite(canvas, 366, 352, drawTownhouse(58, 3, '#FBEBD0', '#D9532F'), {
    ...placement,
    scale: 1.1,
  });
  placeSprite(canvas, 318, 346, ROUND_TREE.draw(canvas.random, '#5C9E4E'), {
    scale: 2.6,
    shadowWidth: 16,
  });
  placeSprite(canvas, 124, 350, drawLampPost(), { scale: 2.1 });
  paintLayer(canvas, 'air', [
    drawPlants(BUSH, '#4B8F4C', '112,346,1.5 290,350,1.5'),
    drawPlants(FLOWERS, '#FFD9E0', '112,340,1.3 290,344,1.3'),
  ]);
}

function drawFootsteps(): Markup {
  return samplePath(FOOTSTEPS, 19).map(([x, y], index) => {
    const side = index % 2 === 0 ? -1 : 1;
    return drawAt(x + side, y + side * 4.5, drawFootprint('#0E9A55'), {
      rotation: 102 - index * 6,
      scale: 1.1 - index * 0.04,
    });
  });
}

/** Footsteps on a town's cobbles, which become a path into the hills. */
export function drawOnboardingWalk(): Markup {
  const canvas = createPanorama('walk', 440, {
    horizonY: 196,
    hazeColor: '#FBE0AE',
    hazeStrength: 0.75,
    ambientColor: '#FFFFFF',
    shadowColor: '#23402F',
    lightSide: 'right',
    scaleRange: [0.2, 1.15],
  });
  paintSky(canvas, ['#3C7CB4', '#86B4CC', '#F8D3A6', '#FFE3A0']);
  paintSun(canvas, 236, 150, 25);
  paintClouds(
    canvas,
    [
      [74, 104, 110],
      [330, 92, 90],
      [168, 62, 60],
    ],
    '#FFF1DC',
    0.75,
  );
  paintBirds(canvas, 150, 112, 4, '#54607E');
  paintMountains(canvas, {
    peaks: [
      [20, 140, 80],
      [112, 128, 88],
      [340, 134, 90],
      [176, 162, 60],
      [288, 164, 56],
    ],
    baseY: 208,
    color: '#9A96BC',
    litColor: '#E2BCB4',
    snowColor: '#FFF4E4',
  });
  paintHills(canvas, {
    range: [198, 352],
    count: 7,
    colors: ['#D3CF98', '#AFC272', '#7FB05A', '#5C9C50'],
    amplitude: 20,
    decorate: (hill, index) => {
      if (index < 2) paintTreeline(canvas, hill, darkenColor(hill.color, 0.14), 'round', 6);
      if (index === 3 || index === 4)
        paintFields(canvas, hill, {
          fromX: index === 3 ? 250 : 40,
          toX: index === 3 ? 400 : 170,
          colors: ['#EBCB62', '#C4D06C'],
        });
    },
  });
  paintTrails(
    canvas,
    [traceTrail('196,362 214,330 286,296 150,262 262,232 210,214 236,201', 84, 3)],
    ['#FFF3CC', '#EFD6A0'],
  );
  placeLandmarkAt(
    canvas,
    292,
    236,
    {
      width: 60,
      height: 36,
      markup: [
        drawAt(0, -3, drawTower(12, 34, 'pyramid', FARM)),
        drawHouses(
          [
            [-14, 0, 18, 11],
            [20, 2, 18, 11],
          ],
          [FARM],
        ),
      ],
    },
    { scale: 0.72 },
  );
  paintTown(canvas);
  scatterSpecies(canvas, OAK, {
    colors: ['#4F9450', '#6FA84E', '#DDA03E'],
    range: [206, 330],
    spacing: 34,
    coverage: 0.4,
  });
  scatterSpecies(canvas, CYPRESS, {
    colors: ['#3E7D52'],
    range: [214, 320],
    spacing: 30,
    coverage: 0.2,
    clusterSize: 70,
  });
  scatterSpecies(canvas, FLOWERS, {
    colors: ['#FFF6DF', '#F0566A'],
    range: [280, 340],
    spacing: 16,
  });
  paintLayer(canvas, 'air', [drawFootsteps(), drawAt(234, 324, drawWalker(), { scale: 0.86 })]);
  return flattenCanvas(canvas);
}
