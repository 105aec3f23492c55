import { spreadAngles, traceDots, traceEllipse, traceRays, traceSparkle } from '../../kit/outlines';
import {
  type CoinDesigns,
  cutPath,
  inlayPath,
  mirrorLayers,
  raisePath,
  transformLayers,
} from '../emblem';

const ENAMEL = '#8E1B26';
const FIRE = '#FF9430';
const FLAME_CORE = '#FFEDB0';

const gateway = [
  raisePath('M-66 62L-58-48H58L66 62H38V4C38-18 18-30 0-42C-18-30-38-18-38 4V62Z'),
  raisePath('M-64-46V-70H-48V-62H-34V-70H-18V-78H-8V-88H8V-78H18V-70H34V-62H48V-70H64V-46Z'),
  cutPath('M-40-54H40M-56 0h11M-57 20h12M-58 40h13M56 0H45M57 20H45M58 40H45', 2.6),
  cutPath(traceSparkle(-42, -30, 9) + traceSparkle(42, -30, 9)),
  inlayPath(FIRE, 'M2-24C4-4 26 6 26 26Q24 46 0 46T-26 26Q-26 14-16 2Q-14 10-10 12Q-12-10 2-24Z'),
  inlayPath(FLAME_CORE, 'M0 12Q13 26 12 35T0 46T-12 35T0 12Z'),
  raisePath('M-28 44H28Q24 60 8 62H-8Q-24 60-28 44Z'),
  raisePath('M-70 66H70', 9),
  raisePath('M-46 80H46', 8),
];

const emberPot = [
  raisePath('M-54 4C-92-60-40-92 0-92S92-60 54 4', 5),
  inlayPath(
    '#FFF6E6',
    'M0-30C-16-44 14-54 0-78M-14-32C-22-40-12-48-16-56M14-32C8-40 22-48 16-58',
    5,
  ),
  raisePath('M-28-18H28Q26-8 36-4C82 18 66 74 28 82V90H-28V82C-66 74-82 18-36-4Q-26-8-28-18Z'),
  raisePath('M-33-20H33', 11),
  raisePath(traceDots(8, '-55,6 55,6')),
  cutPath('M-44 10Q0 22 44 10M-44 66Q0 80 44 66', 2.6),
  cutPath(
    traceDots(8, '-30,43 30,43') +
      traceDots(6, '-52,37 52,37') +
      'M0 19Q18 38 16 52T0 68T-16 52T0 19Z',
  ),
  inlayPath(
    '#FF6A26',
    traceDots(5, '-30,43 30,43') +
      traceDots(3.4, '-52,37 52,37') +
      'M0 25Q14 40 12 52T0 64T-12 52T0 25Z',
  ),
  inlayPath(
    FLAME_CORE,
    traceEllipse(0, 53, 5, 7) +
      traceSparkle(-36, -50, 11) +
      traceSparkle(38, -46, 9) +
      traceSparkle(-86, 26, 10) +
      traceSparkle(86, 26, 10),
  ),
];

const fennec = [
  ...transformLayers('translate(0 -14)', [
    inlayPath(FIRE, traceEllipse(0, 0, 44)),
    inlayPath(FIRE, traceRays(56, 76, spreadAngles(3, -20, 20)), 6),
  ]),
  ...mirrorLayers([
    raisePath('M10 0C18-36 48-62 78-64C90-28 74 10 42 28Z'),
    inlayPath('#F7B5A4', 'M26 2C32-24 50-44 69-49C73-24 64 0 44 14Z'),
  ]),
  raisePath(
    'M0-10C26-10 44 8 48 26L62 40L46 44L50 52C30 54 18 66 10 80Q0 88-10 80C-18 66-30 54-50 52L-46 44L-62 40L-48 26C-44 8-26-10 0-10Z',
  ),
  ...mirrorLayers([cutPath('M13 40Q16 24 34 26Q32 42 13 40Z'), cutPath('M14 40Q8 50 8 60', 2)]),
  cutPath('M-9 68H9Q8 78 0 80Q-8 78-9 68Z'),
];

const sandal = [
  raisePath('M-30-30H-62C-82-30-80-56-64-52M-40-6H-92M-44 18H-70C-90 18-86 44-70 40', 5.5),
  ...transformLayers('translate(20 0) rotate(20)', [
    raisePath(
      'M-6-88C24-90 40-60 36-24C34 4 26 24 26 54C26 92-26 92-26 56C-26 34-16 22-22 2C-36-32-40-84-6-88Z',
    ),
    cutPath('M-14 56C-14 78 15 78 15 56', 2.4),
    inlayPath(FIRE, 'M-26-2Q-26-36-6-54Q26-40 33-4', 11),
    inlayPath(FIRE, 'M-24 40Q0 28 27 40', 10),
    inlayPath('#38C2C0', traceEllipse(-6, -54, 9)),
  ]),
];

export const emberGateCoins: CoinDesigns = {
  'ember-gate-base': { enamelColor: ENAMEL, emblem: gateway },
  'ember-gate-hero': { enamelColor: ENAMEL, emblem: emberPot },
  'ember-gate-secret-1': { enamelColor: ENAMEL, emblem: fennec },
  'ember-gate-secret-2': { enamelColor: ENAMEL, emblem: sandal },
};
