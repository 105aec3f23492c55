import {
  createGradient,
  darkenColor,
  drawAt,
  drawCircle,
  drawClipped,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawSmoke,
  drawSoftEllipse,
  drawStroke,
  lightenColor,
  type Markup,
  createSequence,
  type Species,
  toEmissive,
} from '../../kit';

export const SNOW = '#f6f9ff';
export const SNOW_SHADE = '#bccdf0';
export const POSTAL_RED = '#dc3a3c';
export const TIMBER = '#6a4538';
export const BRASS = '#f4c455';
export const LAMPLIGHT = toEmissive('#ffd983');

export function drawWindow(x: number, y: number, size = 8): Markup {
  const half = size / 2;
  return drawAt(x, y, [
    drawGlow(0, 0, size * 2, '#ffc35c', 0.55),
    drawRect(-half - 1, -half - 1, size + 2, size + 2, '#fff3dc'),
    drawRect(-half, -half, size, size, LAMPLIGHT),
    drawStroke(`M0 ${-half}V${half}M${-half} 0H${half}`, TIMBER, 0.7),
  ]);
}

export function drawChimney(x: number, y: number): Markup {
  return drawAt(x, y, [
    drawAt(0, -15, drawSmoke(34, '#b4b8dc', 0.7)),
    drawPath('M-3.5 0V-12H3.5V2Z', '#8a6670'),
    drawRect(-3.5, -12, 2.5, 12, '#604a62'),
    drawStroke('M-3.5 -12.5H3.5', SNOW, 2.6),
  ]);
}

/** Returns a log cabin seen from its blank gable end, under a thick roof of snow. */
export function drawCabin(width: number, height: number, depth: number, color: string): Markup {
  const half = width / 2;
  const ridgeY = -height - width * 0.46;
  const front = `M${-half} 0V${-height}L0 ${ridgeY}L${half} ${-height}V0Z`;
  const side = `M${-half} 0l${-depth} -3V${-height}H${-half}Z`;
  const logs = createSequence(
    -ridgeY / 3.6,
    (index) => `M${-half - depth} ${-index * 3.6}H${half}`,
  );
  const gable = `M${-half - 3} ${-height + 1}L0 ${ridgeY - 2}L${half + 3} ${-height + 1}`;
  const slope = `M0 ${ridgeY - 3}l${-depth} -1L${-half - depth - 4} ${-height - 1}L${-half - 3} ${-height + 1}Z`;
  return [
    drawSoftEllipse(4, 6, width, width * 0.3, toEmissive('#ffd9a0'), 0.85),
    drawPath(side, darkenColor(color, 0.42)),
    drawPath(front, createGradient([darkenColor(color, 0.12), lightenColor(color, 0.1)])),
    drawClipped(front + side, [
      drawStroke(logs.join(''), darkenColor(color, 0.5), 0.6, 0.5),
      drawAt(0, 4, drawStroke(gable, darkenColor(color, 0.6), 6, 0.5)),
    ]),
    createSequence(depth / 3.5, (index) =>
      drawPath(
        `M${-half - 4 - index * 3.5} ${-height}l-1 ${6 + (index % 3) * 2}l-1 ${-6 - (index % 3) * 2}Z`,
        '#e2f3ff',
      ),
    ),
    drawStroke(slope, '#8498d4', 5.4),
    drawStroke(gable, '#8498d4', 6.4),
    drawPath(slope, createGradient([SNOW, SNOW_SHADE])),
    drawStroke(slope, createGradient([SNOW, SNOW_SHADE]), 4),
    drawAt(0, 2.6, drawStroke(gable, darkenColor(color, 0.55), 3)),
    drawStroke(gable, SNOW, 5),
    drawPath(`M${-half - depth - 5} 0q6 -8 ${depth * 0.6 + 5} -4t${depth * 0.4 + 8} 5Z`, '#dbe6fb'),
  ];
}

export function drawPostbox(emblem = 'M-1 -16.4h5v3.6h-5ZM-1 -16.4l2.5 2l2.5 -2'): Markup {
  return [
    drawStroke('M0 0V-12', TIMBER, 2.2),
    drawPath('M-6 -10V-20a6 5 0 0 1 12 0V-10Z', POSTAL_RED),
    drawPath('M-6 -10V-20q0 -3 2.5 -4V-10Z', darkenColor(POSTAL_RED, 0.3)),
    drawStroke('M-1.6 -19.5h5.4', '#3a1c30', 1.2),
    drawPath('M-7 -21.5q0 -6 7 -6t7 6q-7 -3 -14 0Z', SNOW),
    drawStroke(emblem, BRASS, 0.8),
  ];
}

export function drawSledge(color: string): Markup {
  return [
    drawStroke('M-10 0H8q5 0 4 -6M-6 0v-4M4 0v-4', TIMBER, 1.1),
    drawStroke('M-9 -4.5H7', color, 2.4),
    drawRect(-6, -12, 8, 6.4, '#d9a566'),
    drawStroke('M-2 -12v6M-6 -9h8', POSTAL_RED, 0.7),
  ];
}

export function drawMarkerPole(): Markup {
  return [
    drawStroke('M0 0V-15', POSTAL_RED, 1.5),
    drawStroke('M0 -10v-1.6', SNOW, 1.6),
    drawStroke('M0 0l-8 2.4', '#4a62b0', 1, 0.3),
  ];
}

/** Returns a reindeer that faces right. */
export function drawReindeer(color: string, hasMailbags = false): Markup {
  return [
    drawStroke('M-7 -11l-1 5l1 6M5 -11l1.4 11', darkenColor(color, 0.4), 1.7),
    drawStroke('M-9 -12l-2 6l.4 6M7 -12l3 5l-1 7', darkenColor(color, 0.15), 1.9),
    drawPath(
      'M-12 -14q0 -6 7 -5.5H4l5 -6l4 -.5l5 3.6q0 2 -5 1.6Q12 -10 5 -9.5H-7q-5 0 -5 -4.5Z',
      color,
    ),
    drawPath('M6 -19l6.4 -2Q13 -13 8 -10Q5 -14 6 -19ZM-11 -18l-3 -1l2 4Z', '#f3efe8'),
    drawStroke(
      'M10 -26q-7 -4 -5 -12M6 -30l-4 -2M5 -34l3 -3M11.5 -26q-1 -7 3 -11M11.6 -30l4 -1M13 -34l-2 -3',
      '#b08f6c',
      1,
    ),
    drawCircle(12.6, -23.6, 0.6, '#2b2433'),
    hasMailbags
      ? [
          drawPath('M-7 -20h9v9q-4.5 2 -9 0Z', POSTAL_RED),
          drawPath('M-7 -20h9v3l-4.5 2l-4.5 -2Z', darkenColor(POSTAL_RED)),
          drawCircle(11, -15, 1.4, BRASS),
        ]
      : '',
  ];
}

export const FROSTED_BIRCH: Species = {
  width: 24,
  height: 44,
  hasShadow: true,
  draw: (random, color) => [
    drawEllipse(0, -29, 11, 15, color, 0.55),
    drawEllipse(3, -32, 7, 10, SNOW, 0.5),
    createSequence(7, (index, ratio) => {
      const reach = (index % 2 === 0 ? 1 : -1) * (10 - ratio * 6);
      return drawStroke(
        `M0 ${-14 - ratio * 20}q${reach * 0.8} -3 ${reach} ${-random.between(8, 12)}`,
        '#66679c',
        0.6,
      );
    }),
    drawStroke('M0 0V-38', '#66679c', 1),
    drawStroke('M0 0V-22', '#8688b8', 2.8),
    drawStroke('M.4 0V-24', SNOW, 1.7),
    drawStroke('M-.6 -4h1M.2 -9h1M-.6 -15h1M.2 -20h.8', '#35345c', 0.8),
  ],
};
