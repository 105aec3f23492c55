import {
  BOULDER,
  createGradient,
  drawAt,
  drawEllipse,
  drawGlow,
  drawLantern,
  drawPath,
  drawSoftEllipse,
  drawStroke,
  FERN,
  FIR,
  flattenCanvas,
  GRASS,
  type Markup,
  paintLayer,
  paintGlitter,
  paintHills,
  paintMoon,
  paintMountains,
  paintSky,
  paintSpecks,
  paintStars,
  paintTreeline,
  paintWater,
  parsePoints,
} from '../../kit';
import { traceDots, traceSparkle } from '../../kit/outlines';
import { drawPlants, drawSeatedWalker, drawShadow, drawTimber } from '../figures';
import { createPanorama } from './panorama';

const FIRELIGHT = '#FFB454';
const HEART_STARS = '195,98 212,80 234,84 240,106 222,130 195,152 168,130 150,106 156,84 178,80';

function drawTent(): Markup {
  return [
    drawGlow(0, -26, 100, FIRELIGHT, 0.4),
    drawStroke('M0-72L66 6M-52-66L-112-2', '#C9C4E4', 0.7, 0.7),
    drawPath('M0-72Q-26-65-52-66Q-68-30-96-6L-44 2Z', createGradient(['#B4482E', '#E9803C'])),
    drawStroke('M-26-67Q-42-30-70-2', '#8F3524', 0.8, 0.6),
    drawPath('M0-72Q-16-32-46 2H46Q16-32 0-72Z', createGradient(['#F59A42', '#FFC562'])),
    drawPath('M0-58Q-6-24-24 2H24Q6-24 0-58Z', createGradient(['#FFD98A', '#FFF8DA'])),
    drawPath('M0-58Q-8-30-30-16L-24 2Q-6-24 0-58ZM0-58Q8-30 30-16L24 2Q6-24 0-58Z', '#DD7434'),
    drawStroke('M0-70v-8M-52-65v-7', '#5A3823', 2),
    drawAt(0, -9, drawLantern(), { scale: 1.5 }),
  ];
}

function drawCampfire(): Markup {
  return [
    drawGlow(0, -14, 76, FIRELIGHT, 0.6),
    drawTimber('M-15 0L14-7M15 0L-14-7', 5.5, '#7A4E2B'),
    drawPath(
      'M1-42C3-28 14-24 13-13Q11-3 0-3T-13-13Q-13-20-8-26Q-7-21-4-20Q-6-32 1-42Z',
      createGradient(['#FF7A34', '#FFB040']),
    ),
    drawPath('M0-24Q8-14 6-8T0-3T-6-8T0-24Z', '#FFF3C0'),
    drawPath(traceDots(0.9, '-6,-46 7,-52 -1,-62 10,-38'), '#FFD98A'),
    drawPlants(BOULDER, '#B08C84', '-19,3,.5 19,3,.55 -8,6,.55 7,6,.5'),
  ];
}

/** A camp by a lake at night, under a constellation shaped like a heart. */
export function drawOnboardingPrivacy(): Markup {
  const canvas = createPanorama('privacy', 440, {
    horizonY: 226,
    hazeColor: '#4C6CA4',
    hazeStrength: 0.6,
    ambientColor: '#FFFFFF',
    shadowColor: '#061424',
    lightSide: 'right',
    scaleRange: [0.3, 1.6],
  });
  paintSky(canvas, ['#0A1236', '#16285E', '#2E4C8C', '#7C8CC0']);
  paintStars(canvas, 190);
  paintMoon(canvas, 306, 108, 17, '#FFF0C9', 0.2);
  paintLayer(canvas, 'sky', [
    drawGlow(195, 112, 80, '#9CB8FF', 0.3),
    drawStroke(`M${HEART_STARS}Z`, '#CFE0FF', 0.8, 0.6),
    parsePoints(HEART_STARS).map(([x, y], index) => [
      drawGlow(x, y, 9, '#FFFFFF', 0.5),
      drawPath(traceSparkle(x, y, index % 2 ? 5 : 3.6), '#FFF8E4'),
    ]),
  ]);
  paintMountains(canvas, {
    peaks: [
      [84, 152, 96],
      [318, 158, 96],
      [6, 172, 70],
      [166, 188, 62],
      [246, 192, 56],
      [390, 180, 60],
    ],
    baseY: 238,
    color: '#26386E',
    litColor: '#48609C',
    snowColor: '#B8C8EC',
  });
  paintHills(canvas, {
    range: [232, 250],
    count: 1,
    colors: ['#27446E'],
    amplitude: 6,
    decorate: (hill) => paintTreeline(canvas, hill, '#213C66', 'pointed', 13),
  });
  paintWater(canvas, parsePoints('0,240 390,240 390,320 0,320'), {
    colors: ['#5C78B0', '#1F3E72'],
    foamColor: '#A8C0EC',
  });
  paintGlitter(canvas, 300, 241, 44, '#FFF0C9', 26);
  paintHills(canvas, {
    range: [292, 470],
    count: 3,
    colors: ['#1F5058', '#1A464C', '#0F2E38'],
    amplitude: 9,
  });
  paintLayer(canvas, 'road', drawSoftEllipse(204, 346, 170, 48, FIRELIGHT, 0.6));
  paintLayer(canvas, 'air', [
    drawPlants(FIR, '#17485A', '52,304,2.3 338,306,2.1 84,300,1.4'),
    drawPlants(FIR, '#10384A', '12,330,3.9 378,338,3.8'),
    drawAt(136, 330, drawTent()),
    drawShadow(286, 354, 34),
    drawTimber('M270 347H310', 15, '#7A4E2B'),
    drawEllipse(312, 347, 5.5, 7.5, '#C99A66'),
    drawAt(284, 355, drawSeatedWalker(), { scale: 0.92, isFlipped: true }),
    drawAt(216, 354, drawCampfire()),
    drawPlants(
      GRASS,
      '#6C8C5C',
      '90,352,1.4 150,364,1.5 178,382,1.6 252,380,1.6 330,366,1.4 116,392,1.7',
    ),
    drawPlants(FERN, '#1C5C5C', '22,392,2.6 66,420,2.4 372,400,2.8 322,428,2.2'),
  ]);
  paintSpecks(canvas, [270, 400], 16, '#E4FF9C');
  return flattenCanvas(canvas);
}
