import { traceDots, traceSparkle } from '../../kit/outlines';
import { type CoinDesigns, cutPath, inlayPath, mirrorLayers, raisePath } from '../emblem';

const ENAMEL = '#0D3B42';
const GLOW = '#8CFFDF';
const PINK = '#FFD9D2';

const cave = [
  raisePath('M-18-50V-22M12-54V-34M34-40V0M-38-20V12M-2-50V8M18-40V26', 1.6),
  inlayPath(GLOW, traceDots(5.5, '-18,-18 12,-30 34,4 -38,16 18,30') + traceSparkle(-2, 14, 15)),
  inlayPath(GLOW, traceDots(3, '-22,36 38,36 -24,4 22,-12 -4,44')),
  raisePath(
    'M-82 58L-88 14L-74-32L-48-68L-6-88L42-74L72-38L88 10L82 58H54L60 16L52-18L46-8L40-42L28-50L22-38L14-58L-6-60L-12-42L-20-54L-36-40L-42-20L-48-28L-60 14L-54 58Z',
  ),
  cutPath(
    'M-84 14L-64 16M-70-32L-56-24M-46-64L-36-48M-6-83L-3-68M41-70L33-56M68-37L54-27M84 11L66 18',
    2.6,
  ),
  raisePath('M-78 60H78', 8),
  inlayPath(GLOW, 'M-40 75H-8M6 75H40M-18 87H18', 4.5),
];

const salamander = [
  inlayPath(
    PINK,
    'M44-46L62-68M62-68l-2-12M62-68l11-7M62-68l13 3M34-34L28-10M28-10l-10 6M28-10l1 11M28-10l10 6',
    6,
  ),
  inlayPath(PINK, 'M34 58L54 74M54 74l12-1M54 74l6 9M54 74l-3 12', 6),
  raisePath(
    'M-14-64Q-10-86 6-92Q8-76-14-64ZM-12-64Q6-84 24-80Q16-66-12-64ZM-20-64Q-28-82-16-96Q-8-80-20-64Z',
  ),
  raisePath('M-12-42Q-6-20 8-16Q10-32-12-42ZM-18-42Q-24-22-12-10Q-4-26-18-42Z'),
  inlayPath(
    PINK,
    'M-70-40C-74-58-44-74-14-70C40-74 80-40 78 8C76 54 40 80-4 80C-44 80-72 56-72 24C-72 0-54-12-36-6C-54-2-58 12-56 24C-52 46-30 56-4 54C26 52 48 34 48 6C48-26 20-42-14-38C-34-30-66-26-70-40Z',
  ),
  cutPath('M-66-40Q-54-36-44-43', 2.6),
  inlayPath(
    '#F0686A',
    traceDots(3.6, '12,-54 32,-47 49,-33 60,-14 63,8 57,31 43,50 23,62 0,67 -22,65'),
  ),
  inlayPath(GLOW, traceSparkle(-4, 20, 21) + traceDots(4, '-86,-14 -54,-76 90,-26 -32,26 24,26')),
];

const crystal = [
  ...mirrorLayers([
    raisePath('M47-40A62 62 0 0 1 50 36M54-58A80 80 0 0 1 58 55', 5),
    raisePath('M86-44A97 97 0 0 1 86 44', 3.5),
  ]),
  ...mirrorLayers([inlayPath('#9A7BEA', 'M6 62L16 16L40-2L46 28L24 66Z')]),
  inlayPath('#B79CFF', 'M0-86L26-52L20 62H-20L-26-52Z'),
  inlayPath('#F1E9FF', 'M0-86L10-46L8 62H-8L-10-46Z'),
  raisePath('M0-86L26-52L20 62H-20L-26-52ZM-26-52L-10-46H10L26-52', 3.5),
  raisePath('M-38 78L-28 58L-8 64L8 56L30 62L38 78Z'),
];

export const glowwormDeepCoins: CoinDesigns = {
  'glowworm-deep-base': { enamelColor: ENAMEL, emblem: cave },
  'glowworm-deep-hero': { enamelColor: ENAMEL, emblem: salamander },
  'glowworm-deep-secret-1': { enamelColor: ENAMEL, emblem: crystal },
};
