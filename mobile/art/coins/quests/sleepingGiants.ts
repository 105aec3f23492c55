import { spreadAngles, traceDots, traceEllipse, traceRays, traceSparkle } from '../../kit/outlines';
import { type CoinDesigns, cutPath, inlayPath, raisePath, transformLayers } from '../emblem';

const ENAMEL = '#3F6420';
const RUST = '#F0812E';
const STRAW = '#FFD97A';

const marmot = [
  inlayPath('#E0A850', 'M-40 34C-70-10-36-48 0-46C30-44 48-20 44 10Q42 34 20 34Z'),
  inlayPath(RUST, 'M-46 0C-50 26-20 34 6 26', 15),
  inlayPath(STRAW, traceDots(8, '6,-22 38,-27')),
  inlayPath(STRAW, 'M0-4C0-32 44-36 50-10C56 6 44 18 28 18S0 12 0-4Z'),
  cutPath('M11-6q5 6 11 0M33-9q5 6 11-1M30 6v5', 2.6),
  cutPath(traceEllipse(30, 4, 4.5, 3)),
  raisePath(
    'M-90 26L-62 22C-48 20-36 30-18 30H20C34 30 36 46 22 48L46 44C62 34 68 16 76 2C84-8 96 0 92 12C84 44 70 64 44 72C14 82-22 78-52 64L-74 66Z',
  ),
  cutPath('M-14 50Q6 54 24 48M48 57Q70 44 82 14M-60 30L-54 56', 2.6),
  raisePath('M-14-76h14l-14 16h14M14-90h10l-10 12h10', 4),
];

const larch = [inlayPath(RUST, 'M0-36L9-20H5L13-6H2V2H-2V-6H-13L-5-20H-9Z')];

const stoneFace = [
  inlayPath('#FFF6DF', traceSparkle(72, -44, 13) + traceSparkle(84, 34, 8)),
  ...transformLayers('translate(-48 -40) scale(.8)', larch),
  ...transformLayers('translate(-22 -58) scale(.95)', larch),
  ...transformLayers('translate(8 -62) scale(.9)', larch),
  raisePath(
    'M-70 66L-56-16C-46-62 30-72 44-30L48-16Q42-10 46-2L64 22Q66 30 50 32L54 41L48 46L52 52Q46 56 48 62C48 78 24 76 14 72L12 86H-40Z',
  ),
  cutPath('M12-4q12 12 25 1M48 46Q34 50 26 40', 3.6),
  cutPath('M10-18q14-9 28-2M16 2l-4 6M25 4l-1 7M42 25q2-4 7-2M-12 48Q-4 66 14 72', 2.4),
  inlayPath('#F7A860', traceEllipse(17, 25, 9, 7)),
  inlayPath(
    '#8DBB4A',
    'M-88 44C-66 24-72-12-54-38C-32-70 28-74 46-32Q30-42 16-36Q0-40-8-26Q-26-24-26-6C-38 20-30 50-12 70Q4 86 42 86C-10 108-70 84-88 44Z',
  ),
  cutPath('M-52 0l3-9l4 9M-60 40l3-9l4 9M-40 66l3-9l4 9M-30-38l3-9l4 9', 2),
  raisePath(traceEllipse(-20, 14, 11, 16)),
  cutPath('M-17 6q-9 2-5 13', 2.6),
];

const lark = [
  ...transformLayers('translate(0 76)', [
    inlayPath(STRAW, 'M-32 0a32 32 0 0 1 64 0Z'),
    inlayPath(STRAW, traceRays(42, 56, spreadAngles(6, -72, 72)), 5),
    raisePath('M-58 2H58', 6),
  ]),
  raisePath('M6-34C-2-56 0-76 12-94C26-76 30-56 22-34Z'),
  raisePath(
    'M74-52L58-42C54-12 30 6-6 4L-62 20L-54 6L-70 0L-24-14C-4-24 18-32 26-48L22-68L36-58L36-70L46-58Q54-58 58-52Z',
  ),
  raisePath('M18-22C14-54-22-78-66-74Q-62-62-50-58Q-52-48-38-44Q-38-34-24-32Q-16-14 18-22Z'),
  cutPath('M-46-59Q-20-58-4-42M-34-44Q-16-44-4-34', 2.2),
  cutPath(traceEllipse(47, -47, 3)),
];

const footprint = [
  ...transformLayers('translate(-6 2) rotate(-8)', [
    raisePath(
      'M-8-44C20-50 46-32 42-4C40 18 28 34 28 60C28 96-24 96-24 62C-24 42-6 34-10 18C-14 6-36 2-36-18Q-34-40-8-44Z',
    ),
    raisePath(
      traceEllipse(-24, -68, 15, 19) +
        traceEllipse(4, -70, 10, 13) +
        traceEllipse(26, -63, 9, 11) +
        traceEllipse(43, -50, 8, 9) +
        traceEllipse(54, -33, 6.5, 7.5),
    ),
    cutPath('M-18-20Q4-34 28-16M-10 66Q2 80 15 66', 2.6),
  ]),
  ...transformLayers('translate(-62 44)', larch),
  ...transformLayers('translate(-78 14) scale(.7)', larch),
  ...transformLayers('translate(62 52) scale(.9)', larch),
];

export const sleepingGiantsCoins: CoinDesigns = {
  'sleeping-giants-base': { enamelColor: ENAMEL, emblem: marmot },
  'sleeping-giants-hero': { enamelColor: ENAMEL, emblem: stoneFace },
  'sleeping-giants-secret-1': { enamelColor: ENAMEL, emblem: lark },
  'sleeping-giants-secret-2': { enamelColor: ENAMEL, emblem: footprint },
};
