import {
  spreadAngles,
  traceDotRing,
  traceDots,
  traceEllipse,
  traceSparkle,
} from '../../kit/outlines';
import { type CoinDesigns, cutPath, inlayPath, raisePath, transformLayers } from '../emblem';

const ENAMEL = '#067A8A';
const CORAL = '#FF8E7A';
const PEARL = '#FFF8F0';

const oyster = [
  raisePath(
    'M-34 44L-74 6Q-86-16-62-22Q-62-46-36-42Q-24-62 0-52Q24-62 36-42Q62-46 62-22Q86-16 74 6L34 44Z',
  ),
  cutPath('M-24 34L-60-18M-12 30L-35-38M0 30V-48M12 30L35-38M24 34L60-18', 2.6),
  inlayPath(CORAL, traceEllipse(0, 40, 72, 18)),
  raisePath(
    'M-78 38Q-66 54-50 48Q-36 62-18 54Q0 64 18 54Q36 62 50 48Q66 54 78 38C72 72 36 86 0 86S-72 72-78 38Z',
  ),
  cutPath('M-49 54L-36 73M-18 60L-13 79M18 60L13 79M49 54L36 73', 2.6),

  inlayPath(PEARL, traceEllipse(0, 4, 27)),
  inlayPath('#BFE3F5', 'M21 0A21 21 0 0 1-6 24Q16 20 21 0Z'),
  inlayPath(PEARL, traceDotRing(84, 6.5, spreadAngles(5, -46, 46))),
];

const hermitCrab = [
  inlayPath(PEARL, 'M-26-34C-32-66-8-92 34-98C30-70 10-50-20-44Z'),
  cutPath('M-24-40Q-8-72 20-88', 2.4),
  raisePath('M-48-34H-8V-18C20-14 26 6 26 30V52q0 10-10 10H-70q-10 0-10-10V30C-80 6-74-14-48-18Z'),
  raisePath('M-50-34H-6', 12),
  inlayPath('#23357E', 'M-69 18Q-48 8-28 18T16 18V46q0 6-6 6H-63q-6 0-6-6Z'),
  inlayPath(PEARL, 'M-59 28v14', 4),
  inlayPath(
    '#FF7A3C',
    'M10 52Q-8 58-10 80M24 56Q12 66 14 86M42 56Q46 66 40 82M54 48Q68 54 64 70',
    7,
  ),
  inlayPath('#FF7A3C', 'M26 20L24-8M44 20L48-8M58 38Q78 36 80 16', 7),
  inlayPath('#FF7A3C', traceEllipse(34, 38, 31, 23)),
  inlayPath('#FF7A3C', 'M80 22C62 18 60-6 72-18L80 0L92-16C102 0 98 20 80 22Z'),
  inlayPath(PEARL, traceDots(10, '24,-12 48,-12')),
  cutPath(traceDots(4.2, '26,-11 50,-11')),
  cutPath('M27 36q10 9 20 0', 3),
];

const sock = [
  raisePath('M-18-66H18V-8Q22 12 6 20L-26 36C-48 44-58 16-38 6L-18-6Z'),
  inlayPath(CORAL, 'M-19-68H19V-54H-19ZM-18-44H18V-38H-18ZM-18-30H18V-24H-18Z'),
  inlayPath(CORAL, 'M-26 36C-48 44-58 16-38 6Q-24 16-26 36ZM18-8Q22 12 6 20Q-4 0 18-8Z'),
];

const socks = [
  ...transformLayers('translate(-20 -12) rotate(4)', sock),
  ...transformLayers('translate(38 -6) rotate(-4)', sock),
  raisePath('M-78 54q14 2 26-12q10 16 26 12q14 0 26-12q10 16 26 12q14 0 26-12q10 14 26 12', 7),
  inlayPath('#9FE8E4', 'M-52 74q14 2 26-10q12 14 26 10q14 2 26-10q12 12 26 10', 6),
];

const heron = [
  inlayPath('#FFE39A', 'M-50-28A44 44 0 1 0-6 44A40 40 0 0 1-50-28Z'),
  raisePath('M18 26V78M32 26L46 50L20 56', 5),
  raisePath(
    'M-58-62L-22-74C-14-88 10-84 10-64C10-48-8-42-6-30C30-40 62-6 76 34C50 30 30 36 10 26C-20 12-28-18-18-38C-12-50-4-56-8-62Z',
  ),
  raisePath('M2-78Q24-80 36-64', 3.5),
  raisePath('M2-18C30-26 56 0 66 26C36 24 6 14 2-18Z'),
  cutPath('M18-6Q28 8 46 15M30-8Q38 2 48 7', 2.2),
  cutPath(traceEllipse(-10, -71, 3)),
  inlayPath('#9FE8E4', 'M-44 76H2M32 76H54M-14 90H34', 5),
  raisePath(traceSparkle(62, -44, 12)),
];

export const tideOfMoonsCoins: CoinDesigns = {
  'tide-of-moons-base': { enamelColor: ENAMEL, emblem: oyster },
  'tide-of-moons-hero': { enamelColor: ENAMEL, emblem: hermitCrab },
  'tide-of-moons-secret-1': { enamelColor: ENAMEL, emblem: socks },
  'tide-of-moons-secret-2': { enamelColor: ENAMEL, emblem: heron },
};
