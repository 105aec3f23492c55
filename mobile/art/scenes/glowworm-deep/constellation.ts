import { drawGlowworm, GLOWWORM_COLOR } from './formations';
import * as kit from '../../kit';
import { traceEllipse } from '../../kit/outlines';

const SALAMANDER_COLOR = '#ffa6c8';
const HEAD = 'M-44 -66C-46 -88 -12 -90 -10 -68C-9 -54 -16 -44 -26 -44C-36 -44 -43 -54 -44 -66';
const DRESS =
  'M-34 -44C-52 -38 -60 -10 -60 20Q-58 33 -40 33L-8 34L-12 69Q6 76 24 69L20 24Q18 10 -14 6Q-12 -4 -13 -14';
const ARM = 'M-19 -43Q-6 -38 9 -18L44 6Q58 5 70 16Q64 20 56 16Q46 20 38 15L1 -5Q-16 -14 -32 -28';
const WOMAN = [
  HEAD,
  DRESS,
  ARM,
  traceEllipse(-47, -85, 8),
  'M-43 -64Q-28 -68 -22 -82',
  'M-64 39H-16',
  'M-58 39L-66 83',
  'M-26 39L-20 83',
  'M-62 63H-23',
  'M1 74V83H26Q23 77 13 75',
];
const FACE = 'M-32 -62q3 -4.4 6 0M-20 -63q3 -4.4 6 0M-29 -55q7 9 12 -1Z';
const SALAMANDER =
  'M40 32Q44 22 60 23Q82 26 84 48Q84 68 98 70Q112 68 112 48Q124 80 98 83Q72 82 70 52Q68 38 56 38Q42 39 40 32';
const SALAMANDER_LIMBS = [
  'M70 50L60 57L55 56',
  'M80 76L72 84H66',
  'M72 26L80 17',
  'M76 30L88 24',
  'M80 35L92 34',
];

function drawDottedPaths(paths: string[], color: string, spacing: number): kit.Markup {
  const random = kit.createRandom(paths.join());
  return paths.map((pathData) => [
    kit.drawStroke(pathData, color, 6, 0.07),
    kit.drawStroke(pathData, color, 0.6, 0.6),
    kit
      .samplePath(pathData, spacing)
      .map(([x, y]) =>
        drawGlowworm(x, y, random.chance(0.14) ? 1.8 : random.between(0.7, 1.15), color),
      ),
  ]);
}

/** Returns the glowworm portrait of Maren and Ondo, 190 by 180 units, centred on the origin. */
export function drawPortrait(): kit.Markup {
  return kit.drawAt(-22, 4, [
    [HEAD, DRESS, ARM].map((pathData) => kit.drawPath(pathData, GLOWWORM_COLOR, 0.1)),
    kit.drawPath(SALAMANDER, SALAMANDER_COLOR, 0.2),
    drawDottedPaths(WOMAN, GLOWWORM_COLOR, 7),
    drawDottedPaths([SALAMANDER, ...SALAMANDER_LIMBS], SALAMANDER_COLOR, 7),
    kit.drawStroke(FACE, '#d8fff4', 1.2),
    kit.drawStroke('M44 32q5 3 10 0', '#ffe0ec', 1),
  ]);
}

/** Returns glowworms joined by faint lines, one constellation for each list of `x,y` pairs. */
export function drawConstellations(figures: string[]): kit.Markup {
  return figures
    .map(kit.parsePoints)
    .map((points) => [
      kit.drawStroke(kit.traceLine(points), GLOWWORM_COLOR, 0.6, 0.7),
      points.map(([x, y], index) => drawGlowworm(x, y, index % 2 === 0 ? 2.2 : 1.5)),
    ]);
}

/** Returns five rows of glowworms that fan out from the origin like a hand. */
export function drawPracticeRows(): kit.Markup {
  return [
    [-66, 32],
    [-27, 48],
    [-4, 54],
    [18, 49],
    [42, 40],
  ].map(([rotation, length]) =>
    kit.drawAt(
      0,
      0,
      [
        kit.drawStroke(`M0 -16V${-length}`, '#c8ff9a', 8, 0.12),
        kit.createSequence(length / 9, (_, ratio) =>
          drawGlowworm(0, kit.interpolateValue(-16, -length, ratio), 1.6, '#b4ffb0'),
        ),
      ],
      { rotation },
    ),
  );
}
