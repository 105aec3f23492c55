import {
  BUSH,
  createGradient,
  darkenColor,
  drawAt,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawSoftEllipse,
  drawStroke,
  FIR,
  flattenCanvas,
  FLOWERS,
  type Markup,
  OAK,
  paintLayer,
  paintBirds,
  paintClouds,
  paintHills,
  paintMountains,
  paintSky,
  paintTreeline,
  createSequence,
  scatterSpecies,
} from '../../kit';
import { drawPlants, drawWalker, traceTrail } from '../figures';
import { createPanorama, drawCastle, drawFloatingIsland, paintTrails } from './panorama';

function drawPagoda(): Markup {
  const tiers = createSequence(3, (index) =>
    drawAt(
      0,
      -index * 17,
      [
        drawRect(-12, -14, 24, 14, createGradient(['#B8321E', '#F0582F'], 'right')),
        drawRect(-4, -10, 8, 8, '#FFE9B8'),
        drawStroke('M-15-2H15', '#FFE9B8', 1),
        drawPath('M-25-15Q-13-15-8-22H8Q13-15 25-15Q22-11 14-11H-14Q-22-11-25-15Z', '#2F3A54'),
      ],
      { scale: 1 - index * 0.12 },
    ),
  );
  return [tiers, drawStroke('M0-50V-66M-2.5-55h5M-2-59h4', '#F4B63F', 1.3)];
}

function drawTerracedPeak(): Markup {
  const ruin = [
    drawPath('M-9 0V-5L-6-10H0V0Z', '#A08C7C'),
    drawPath('M-10-4.5L-6-10.5H0L-4-4.5Z', '#D9A852'),
    drawPath('M-4 0V-5L0-10.5L4-5V0Z', '#FBEBD0'),
    drawPath('M-1.3 0L-.9-4H.9L1.3 0Z', '#5A4034'),
  ];
  const terraces = createSequence(6, (index) => {
    const half = 24 + index * 5.5;
    const y = -22 + index * 4.2;
    const outline = `M${-half} ${y - 2}Q${-half * 0.7} ${y + 3} ${-half * 0.1} ${y + 2}T${half} ${y - 2}L0 ${y - 8}Z`;
    return [
      drawAt(0, 2.2, drawPath(outline, createGradient(['#8C8078', '#E0CCAC'], 'right'))),
      drawPath(outline, createGradient(['#6CA060', '#B4D478'], 'right')),
    ];
  });
  return [
    drawPath(
      'M-74 0L-52-20L-40-38L-29-45L-20-36L-13-38L-8-58L-3-66L1-80L10-86L18-80L22-64L28-54L32-36L44-22L66 0Z',
      createGradient(['#34586C', '#3F7C68']),
    ),
    drawPath(
      'M10-86L18-80L22-64L28-54L32-36L44-22L66 0H24L16-28L19-42L11-54L13-68L8-74ZM-29-45L-20-36L-22-22L-30-30L-27-36Z',
      createGradient(['#9CB47C', '#6CA070']),
    ),
    drawPath('M17-76L20-62L17-50L15-64ZM24-54L29-38L27-28L22-42Z', '#E8C8A8', 0.8),
    drawPath('M1-70L4-56L0-42L-2-56ZM-38-32l2 10l-6 8Z', '#274460', 0.6),
    drawSoftEllipse(26, -48, 30, 4, '#FFE4D8', 0.8),
    terraces.reverse(),
    [
      [-12, -24],
      [12, -25],
      [1, -22],
      [22, -20],
      [-20, -17],
    ].map(([x, y]) => drawAt(x, y, ruin)),
    drawPlants(BUSH, '#4C8C64', '-70,2,.9 -58,3,1.1 -47,5,.8 62,2,.9 52,4,1'),
  ];
}

/** Three roads to three destinations: a terraced peak, a pagoda and a castle in the air. */
export function drawVoyager(): Markup {
  const canvas = createPanorama('voyager', 220, {
    horizonY: 126,
    hazeColor: '#F6C2A0',
    hazeStrength: 0.55,
    ambientColor: '#FFFFFF',
    shadowColor: '#1C3038',
    lightSide: 'right',
    scaleRange: [0.22, 0.85],
  });
  paintSky(canvas, ['#35307C', '#8C5AA8', '#F09A94', '#FFDC9C']);
  paintLayer(canvas, 'sky', [
    drawGlow(195, 96, 150, '#FFB88C', 0.8),
    drawCircle(195, 92, 45, '#FFE4B0', 0.25),
    drawCircle(195, 92, 33, '#FFF0C0'),
  ]);
  paintClouds(
    canvas,
    [
      [24, 76, 80],
      [268, 62, 60],
      [352, 116, 90],
    ],
    '#FFD9CC',
    0.55,
  );
  paintBirds(canvas, 118, 60, 3, '#4A3C78');
  paintMountains(canvas, {
    peaks: [
      [8, 92, 54],
      [136, 100, 50],
      [256, 98, 52],
      [384, 102, 50],
    ],
    baseY: 136,
    color: '#9A74AC',
    litColor: '#DCA0AC',
  });
  paintHills(canvas, {
    range: [128, 224],
    count: 5,
    colors: ['#A8B088', '#84AC6C', '#55985C', '#2F7050'],
    amplitude: 16,
    decorate: (hill, index) => {
      if (index < 2) paintTreeline(canvas, hill, darkenColor(hill.color, 0.2), 'round', 6);
    },
  });
  paintTrails(
    canvas,
    [
      traceTrail('195,232 195,196 140,176 66,166 108,148 76,136', 58, 4),
      traceTrail('195,232 195,196 250,176 330,166 286,148 312,134', 58, 4),
      traceTrail('195,232 195,190 178,166 214,150 195,133', 58, 4),
    ],
    ['#FBE6BC', '#F6DEB0'],
  );
  paintLayer(canvas, 'road', [
    drawAt(72, 136, drawTerracedPeak()),
    drawAt(195, 135, drawPagoda(), { scale: 1.05 }),
    drawPlants(OAK, '#F7A8C4', '166,138,.62 224,138,.7 238,140,.45'),
    drawAt(
      322,
      96,
      [drawFloatingIsland('#8466B4', '#62B5A4'), drawAt(0, -2, drawCastle('#E4D0F8', '#4B3596'))],
      { scale: 0.74 },
    ),
    [
      [304, 126],
      [292, 118],
      [284, 109],
      [283, 100],
    ].map(([x, y]) => drawAt(x, y, drawFloatingIsland('#8466B4', '#FBE6BC'), { scale: 0.14 })),
  ]);
  scatterSpecies(canvas, FIR, {
    colors: ['#2F6E58', '#3F8058'],
    range: [148, 240],
    spacing: 22,
    coverage: 0.3,
    edgeBias: 0.9,
  });
  scatterSpecies(canvas, OAK, {
    colors: ['#5C9C54', '#DDA03E'],
    range: [156, 230],
    spacing: 50,
    coverage: 0.35,
    edgeBias: 0.5,
  });
  scatterSpecies(canvas, FLOWERS, {
    colors: ['#FFF6DF', '#FFD166'],
    range: [176, 220],
    spacing: 18,
  });
  paintLayer(canvas, 'air', drawAt(195, 203, drawWalker(), { scale: 0.56 }));
  return flattenCanvas(canvas);
}
