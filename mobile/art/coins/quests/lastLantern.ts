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

const ENAMEL = '#43299B';
const AMBER = '#FFB938';

const lantern = [
  raisePath(traceRays(58, 88, [...spreadAngles(4, 52, 124), ...spreadAngles(4, 236, 308)]), 6),
  raisePath(traceEllipse(0, -78, 13), 6),
  inlayPath(AMBER, 'M-28-30H28C46 0 42 34 26 58H-26C-42 34-46 0-28-30Z'),
  inlayPath('#FFFBE3', 'M2-14C4 4 18 14 18 29a18 18 0 0 1-36 0C-18 14-4 6 2-14Z'),
  inlayPath('#FF7A2E', 'M0 20q8 10 8 16a8 8 0 0 1-16 0q0-6 8-16Z'),
  raisePath('M-28-30C-46 0-42 34-26 58M28-30C46 0 42 34 26 58', 7),
  raisePath('M-12-68H12V-58Q22-44 38-38H-38Q-22-44-12-58Z'),
  raisePath('M-38-33H38', 10),
  raisePath('M-24 62H24Q26 74 38 78V86H-38V78Q-26 74-24 62Z'),
  raisePath('M-29 59H29', 10),
  cutPath(traceDots(2.6, '-11,-47 0,-47 11,-47')),
];

const moth = [
  ...mirrorLayers([
    raisePath('M5 18C40 12 72 28 66 56C58 86 18 82 5 46Z'),
    cutPath('M16 38Q26 56 34 68M22 34Q40 44 54 58', 2.5),
    raisePath('M5-2C24-34 70-50 96-34C100-2 72 32 8 26Z'),
    cutPath('M86-28Q86-4 66 12M20 6L38-4', 2.5),
    cutPath(traceEllipse(57, -9, 16)),
    inlayPath('#FF7A2E', traceEllipse(57, -9, 12.5)),
    raisePath('M4-22C4-46 22-62 42-64C40-44 24-32 4-22Z'),
    cutPath('M8-27L34-56M16-36l11-1M23-44l10-1M16-36l-1-9M23-44v-9', 1.8),
  ]),
  inlayPath('#FFF6DF', traceEllipse(0, 32, 14, 38)),
  cutPath('M-11 30q11 6 22 0M-11 42q11 6 22 0M-8 54q8 5 16 0', 2.2),
  inlayPath('#FFF6DF', traceDotRing(13, 9, spreadAngles(8)) + traceEllipse(0, 0, 14)),
  inlayPath('#FFF6DF', traceEllipse(0, -14, 15, 14)),
  cutPath(traceDots(3.2, '-6.5,-15 6.5,-15')),
  inlayPath('#FFF6DF', traceSparkle(0, -78, 24)),
];

const match = [
  raisePath('M-52-22h-26M-44 0h-44M-56 22h-16', 5),
  ...transformLayers('rotate(-24)', [
    inlayPath(
      '#FF8A34',
      'M-8-98C-6-66 40-52 40-12C40 14 22 28 0 28S-38 12-38-14C-38-30-30-40-26-54Q-20-44-16-42Q-24-70-8-98Z',
    ),
    inlayPath('#FFE08A', 'M0-56C4-38 24-30 24-8S12 22 0 22S-24 14-24-8S-4-36 0-56Z'),
    raisePath('M0 10V90', 14),
    inlayPath('#C8352E', traceEllipse(0, 2, 13, 19)),
  ]),
  raisePath(traceSparkle(62, -38, 15) + traceSparkle(70, 16, 10)),
];

const owl = [
  ...transformLayers('translate(0 52)', [raisePath(traceRays(76, 88, [-78, -62, 62, 78]), 6)]),
  inlayPath(AMBER, 'M-68 56a68 68 0 0 1 136 0Z'),
  raisePath('M0-62Q22-62 42-80Q48-60 42-44C56 0 48 62 0 62S-56 0-42-44Q-48-60-42-80Q-22-62 0-62Z'),
  ...mirrorLayers([
    raisePath('M44-10C58 16 50 48 30 60C22 36 24 8 44-10Z'),
    raisePath(traceEllipse(20, -32, 21)),
    cutPath('M10-33q10 11 21 0', 4),
  ]),
  inlayPath(AMBER, 'M0-26l8 8l-8 14l-8-14Z'),
  cutPath('M-16 12q5 8 10 0M6 12q5 8 10 0M-5 26q5 8 10 0M-16 38q5 8 10 0M6 38q5 8 10 0', 2.6),
  raisePath('M-72 64H72', 9),
  raisePath('M-18 58v12M-10 58v12M10 58v12M18 58v12', 6),
];

export const lastLanternCoins: CoinDesigns = {
  'last-lantern-base': { enamelColor: ENAMEL, emblem: lantern },
  'last-lantern-hero': { enamelColor: ENAMEL, emblem: moth },
  'last-lantern-secret-1': { enamelColor: ENAMEL, emblem: match },
  'last-lantern-secret-2': { enamelColor: ENAMEL, emblem: owl },
};
