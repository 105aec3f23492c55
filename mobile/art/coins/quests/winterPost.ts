import {
  spreadAngles,
  traceDotRing,
  traceDots,
  traceEllipse,
  traceRays,
  traceSparkle,
} from '../../kit/outlines';
import {
  type CoinDesigns,
  cutPath,
  inlayPath,
  mirrorLayers,
  raisePath,
  transformLayers,
} from '../emblem';

const ENAMEL = '#173C7A';
const RED = '#E03C35';
const SNOW = '#FFF9EC';

const envelope = [
  ...transformLayers('rotate(-8)', [
    raisePath('M-70-52H70q8 0 8 8V44q0 8-8 8H-70q-8 0-8-8V-44q0-8 8-8Z'),
    cutPath('M-72 46L-22 0M72 46L22 0', 3),
    raisePath('M-72-52H72q8 2 3 8L8 14q-8 6-16 0L-75-44q-5-6 3-8Z'),
    ...transformLayers('translate(0 10)', [
      inlayPath(RED, traceDotRing(16, 8, spreadAngles(9)) + traceEllipse(0, 0, 18)),
      raisePath(traceRays(0, 12, spreadAngles(6)), 3.5),
    ]),
  ]),
  inlayPath(SNOW, traceSparkle(-6, -80, 15) + traceSparkle(8, 80, 15)),
  inlayPath(SNOW, traceDots(4, '-40,-72 28,-80 42,72 -26,80')),
];

const postHorn = [
  ...mirrorLayers([
    inlayPath(
      SNOW,
      'M9-8C18-34 62-30 70-72M26-27Q14-44 18-62M44-36Q34-58 42-84M60-49Q76-48 88-42M39-62Q52-66 56-78',
      9,
    ),
  ]),
  inlayPath(SNOW, traceSparkle(0, -84, 14)),
  inlayPath(RED, 'M-8 68L-20 96L-6 90L0 98L6 90L20 96L8 68Z'),
  raisePath(traceEllipse(-6, 36, 32), 11),
  raisePath(
    'M-82 18C-72 52-44 62-8 62C22 62 42 44 48 4L90 28C60 52 40 76-8 76C-50 76-80 58-90 22Z',
  ),
  raisePath('M-92 20L-78 14', 9),
  raisePath('M46 2L91 28', 10),
  inlayPath(RED, 'M-12 62v14M-1 62v14M-6-1v10', 7),
];

const sledge = [
  inlayPath(RED, 'M-52-44H26V20H-52Z'),
  inlayPath(SNOW, 'M-13-44V20M-50-12H24', 8),
  inlayPath(SNOW, 'M-13-46C-50-54-34-84-13-46C8-84 24-54-13-46', 6),
  raisePath('M-44 28L-50 56M24 28L30 56', 9),
  raisePath('M-70 26H56', 13),
  raisePath('M-68 58H44C84 58 96 14 76-2C60-14 44 6 58 13', 9),
  raisePath('M-68-28h-18M-68-10h-26M-68 6h-14', 5),
  inlayPath(SNOW, traceSparkle(56, -50, 14) + traceDots(4, '36,-76 -20,82 6,84 30,78')),
];

const postmark = transformLayers('rotate(8)', [
  raisePath(
    `M-60-72${'h4a6 6 0 0 0 12 0h4'.repeat(6)}${'v3a6 6 0 0 0 0 12v3'.repeat(8)}` +
      `${'h-4a6 6 0 0 0-12 0h-4'.repeat(6)}${'v-3a6 6 0 0 0 0-12v-3'.repeat(8)}Z`,
  ),
  inlayPath(RED, 'M-46-58H46V58H-46Z'),
  ...spreadAngles(6).flatMap((angle) =>
    transformLayers(`rotate(${angle})`, [inlayPath(SNOW, 'M0 0V-42M-10-35L0-25L10-35', 5)]),
  ),
  raisePath(traceEllipse(0, 0, 8)),
]);

export const winterPostCoins: CoinDesigns = {
  'winter-post-base': { enamelColor: ENAMEL, emblem: envelope },
  'winter-post-hero': { enamelColor: ENAMEL, emblem: postHorn },
  'winter-post-secret-1': { enamelColor: ENAMEL, emblem: sledge },
  'winter-post-secret-2': { enamelColor: ENAMEL, emblem: postmark },
};
