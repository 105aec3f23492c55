import {
  createGradient,
  darkenColor,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawStroke,
  lightenColor,
  type Markup,
  type Random,
  createSequence,
  type Species,
} from '../../kit';
import { spreadAngles, traceRays } from '../../kit/outlines';

export const CORAL = '#f4747c';
export const CHALK = '#fff8ee';
export const DRIFTWOOD = '#8a6460';
export const INK = '#1c5670';
export const MOON_COLORS = ['#fff3d6', '#ffb8b0', '#c4f6e4', '#ffd27e', '#d6c8ff'];

export function drawCoralBranch(random: Random, length: number, color: string, depth = 3): Markup {
  return [
    drawStroke(`M0 0V${-length}`, color, 1.3 + depth * 0.6),
    depth > 0
      ? [-1, 1].map((sign) =>
          drawAt(
            0,
            -length,
            drawCoralBranch(
              random,
              length * random.between(0.65, 0.9),
              lightenColor(color, 0.1),
              depth - 1,
            ),
            { rotation: sign * random.between(18, 40) },
          ),
        )
      : '',
  ];
}

export const CORAL_CLUMP: Species = {
  width: 26,
  height: 24,
  hasShadow: true,
  draw: (random, color) => {
    const spongeColor = random.pick(['#ffc46c', '#b49cf0', '#fff0dc']);
    return [
      drawCoralBranch(random, 7, color),
      drawPath(
        'M-13 1a6 6.5 0 0 1 12 0Z',
        createGradient([lightenColor(color, 0.4), darkenColor(color, 0.1)]),
      ),
      [
        [6, 9],
        [10, 6],
        [3, 4],
      ].map(([x, height]) => [
        drawStroke(`M${x - 1} 0l1 ${-height}`, spongeColor, 3.2),
        drawEllipse(x, -height - 0.4, 1, 0.6, darkenColor(spongeColor, 0.5)),
      ]),
    ];
  },
};

export const SHELL: Species = {
  width: 9,
  height: 7,
  hasShadow: false,
  draw: (random, color) =>
    drawAt(
      0,
      0,
      [
        drawPath('M-1.6 1L-1 0L-4.6 -3.4a4.8 4.4 0 0 1 9.2 0L1 0l.6 1Z', color),
        drawStroke(traceRays(1, 5.4, spreadAngles(4, -36, 36)), darkenColor(color, 0.3), 0.4),
      ],
      { rotation: random.between(-40, 40) },
    ),
};

export const STARFISH: Species = {
  width: 10,
  height: 6,
  hasShadow: false,
  draw: (random, color) =>
    drawAt(
      0,
      -3,
      [
        drawStroke(traceRays(0, 4, spreadAngles(5)), color, 2),
        drawCircle(0, 0, 1, lightenColor(color, 0.5)),
      ],
      { rotation: random.between(0, 72) },
    ),
};

export function drawRay(color: string): Markup {
  return [
    drawPath('M0 -10Q5 -10 8 -6T22 3Q9 2 3 9H-3Q-9 2 -22 3Q-11 -2 -8 -6T0 -10Z', color, 0.5),
    drawStroke('M0 9q3 10 -2 20', color, 1, 0.5),
  ];
}

export function drawTurtle(): Markup {
  return [
    drawPath(
      'M3 -5q9 -3 11 5q-5 -4 -10 -1ZM-3 -5q-9 -3 -11 5q5 -4 10 -1ZM3 5l4 6l-6 -3ZM-3 5l-4 6l6 -3Z',
      '#9ce0b0',
    ),
    drawEllipse(0, -9, 2.4, 3.4, '#9ce0b0'),
    drawEllipse(0, 0, 6, 7.6, '#2f8a78'),
    drawStroke(
      'M0 -4l3 2v4l-3 2l-3 -2v-4ZM0 -4v-3M0 4v3M3 -2l2.4 -1M-3 -2l-2.4 -1M3 2l2.4 1M-3 2l-2.4 1',
      '#9ce0b0',
      0.5,
    ),
  ];
}

export function drawShoal(random: Random, color: string): Markup {
  return createSequence(16, (_, ratio) =>
    drawAt(
      (ratio - 0.5) * 56,
      Math.sin(ratio * 5) * 7 + random.between(-8, 8),
      drawPath('M4 0Q0 -2.6 -3 0l-2 -1.6v3.2L-3 0Q0 2.6 4 0Z', color, 0.8),
      { rotation: Math.cos(ratio * 5) * 26, scale: random.between(0.6, 1) },
    ),
  );
}

export function drawHermitCrab(): Markup {
  return [
    drawStroke('M-4 -3l-4 3M-6 -5l-6 4M0 -3l-2 3M-8 -8l-1 -6M-5 -8l1 -6', '#e8642c', 1.2),
    drawEllipse(-6, -6, 5, 3.4, '#f58238'),
    drawCircle(-13, -7, 2.6, '#f58238'),
    [-9, -4].map((x) => [drawCircle(x, -14, 1.6, CHALK), drawCircle(x - 0.4, -14, 0.8, INK)]),
    drawAt(
      4,
      -3,
      [
        drawPath('M-7 0V-9q0 -3 4 -3v-3h6v3q4 0 4 3V0Z', '#b4e8f0'),
        drawRect(-5.6, -6, 11.2, 4.8, '#2a4a8c'),
        drawRect(-3.6, -17, 7.2, 2.6, '#e0b050'),
        drawStroke('M4.6 -9v4', CHALK, 1),
      ],
      { rotation: 12 },
    ),
  ];
}

export function drawMoonLamp(color: string): Markup {
  return [
    drawStroke('M0 0V-13', INK, 1.2),
    drawGlow(0, -16, 12, color, 0.8),
    drawCircle(0, -16, 3.2, color),
    drawStroke('M-2 -13h4', INK, 1),
  ];
}
