import { spreadAngles, traceDotRing, traceDots, traceEllipse, traceRays } from '../../kit/outlines';
import {
  type CoinDesigns,
  cutPath,
  inlayPath,
  mirrorLayers,
  raisePath,
  transformLayers,
} from '../emblem';

const ENAMEL = '#2C8BDB';
const LEAF = '#7FD06A';
const PETAL = '#FFF2F2';
const PINK = '#F77FA0';

const blossom = [
  inlayPath(PETAL, traceDotRing(15, 11.5, spreadAngles(5))),
  inlayPath(PINK, traceRays(0, 12, spreadAngles(5)), 3),
  inlayPath('#FFD24A', traceEllipse(0, 0, 5)),
];

const pear = [
  raisePath('M0-48Q0-72-12-86', 7),
  inlayPath(LEAF, 'M2-64C10-90 42-92 62-74C48-52 20-48 2-64Z'),
  cutPath('M10-65Q28-74 48-73', 2.2),
  raisePath(
    'M0-54C22-54 24-30 30-14C36 0 56 14 56 42C56 74 26 88 0 84C-26 88-56 74-56 42C-56 14-36 0-30-14C-24-30-22-54 0-54Z',
  ),
  cutPath('M42 40Q42 62 22 70', 3),
  cutPath(traceDots(2, '24,26 30,42 16,44 20,56')),
  ...transformLayers('translate(-48 -26) scale(1.15)', blossom),
];

const BOW_LOOP = 'M0-6C26-50 84-66 86-20C88 22 30 14 0-6';
const BOW_TAIL = 'M0-4C24 14 20 50 46 68';

const ropeBow = [
  ...mirrorLayers([
    raisePath('M40 70L50 90L56 80L68 76L52 60Z'),
    raisePath(BOW_TAIL, 15),
    cutPath('M8 18l13-1M13 31l13-2M18 44l13-3M26 57l11-6', 2.2),
    inlayPath(PINK, 'M39 71L49 61', 7),
    raisePath(BOW_LOOP, 15),
    cutPath(
      'M18-33l3 13M31-43l2 14M46-49l-1 14M62-51l-5 13M79-44l-10 8M90-30l-13 2M91-13l-12-6M82 2l-6-12M66 12l1-13M49 13l3-13M33 10l5-12',
      2.2,
    ),
  ]),
  raisePath('M0-21V11', 13),
  raisePath('M-12-18V8M12-18V8', 12),
  ...transformLayers('translate(0 -70) scale(.9)', blossom),
  ...transformLayers('translate(0 72) scale(.6)', blossom),
];

const swift = [
  inlayPath(
    PETAL,
    'M-46 78C-70 78-70 46-48 46C-46 22-12 18-4 40C8 28 30 34 32 50C58 42 66 78 42 78Z',
  ),
  ...transformLayers('translate(2 -34) rotate(32) scale(.86)', [
    ...mirrorLayers([
      raisePath('M4-26C44-42 78-12 88 34C64 6 40-4 6 4Z'),
      cutPath('M20-16Q46-20 66 2', 2.2),
    ]),
    raisePath('M0-56L4-47C16-40 14-10 9 14Q10 36 20 62L0 36L-20 62Q-10 36-9 14C-14-10-16-40-4-47Z'),
    cutPath(traceDots(2, '-5,-37 5,-37')),
  ]),
];

const kite = [
  raisePath('M-10 36C-22 62 22 60 10 80C0 96-40 84-52 62S-60 26-82 24', 4),
  inlayPath(
    '#FFD24A',
    'M-22 86l-14 8l-2-15ZM-22 86l14-9l2 17ZM-56 54l-14 4l6 12ZM-56 54l6-15l9 12Z',
  ),
  ...transformLayers('translate(14 -24) rotate(22)', [
    inlayPath(PETAL, 'M0-66L50-18L0 66L-50-18Z'),
    inlayPath(PINK, 'M0-66L50-18H0ZM0 66L-50-18H0Z'),
    raisePath('M0-66L50-18L0 66L-50-18ZM0-66V66M-50-18H50', 5.5),
  ]),
  raisePath('M-44-34H-80M-38-16H-62M52 34H80M40 52H62', 4.5),
];

export const driftingOrchardCoins: CoinDesigns = {
  'drifting-orchard-base': { enamelColor: ENAMEL, emblem: pear },
  'drifting-orchard-hero': { enamelColor: ENAMEL, emblem: ropeBow },
  'drifting-orchard-secret-1': { enamelColor: ENAMEL, emblem: swift },
  'drifting-orchard-secret-2': { enamelColor: ENAMEL, emblem: kite },
};
