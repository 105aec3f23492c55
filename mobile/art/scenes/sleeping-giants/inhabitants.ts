import * as kit from '../../kit';

export const LARCH_COLORS = ['#e8792a', '#d95a28', '#f29a2e'];

export const LARCH: kit.Species = {
  width: 18,
  height: 38,
  hasShadow: true,
  draw: (random, color) => kit.drawConifer(random, 19, 38, 5, color),
};

export const FEATHER_GRASS: kit.Species = {
  width: 14,
  height: 12,
  hasShadow: false,
  draw: (random, color) =>
    kit.createSequence(5, (index) => {
      const height = random.between(8, 15);
      const lean = index * 2.6 - 7;
      return [
        kit.drawStroke(`M${index * 0.6} 0q0 ${-height * 0.6} ${lean} ${-height}`, color, 0.5),
        kit.drawPath(`M${index * 0.6 + lean} ${-height}q-1 -4 -5 -4q1 3.4 5 4Z`, color),
      ];
    }),
};

export const HORSE: kit.Species = {
  width: 22,
  height: 19,
  hasShadow: true,
  draw: (random, color) =>
    kit.drawAt(
      0,
      0,
      [
        kit.drawStroke(
          'M-6.6 0L-7 -4L-5.6 -8M-3.6 0L-4.4 -8M3 0V-8M5.6 0L4.6 -8',
          kit.darkenColor(color, 0.3),
          1.3,
        ),
        kit.drawPath(
          'M-8 -10Q-7 -14 -2 -12.6L3 -13L7 -19L9 -19L13 -14.4L11.6 -13L8.6 -14.6L6.4 -8Q0 -5 -7 -7.4Z',
          color,
        ),
        kit.drawStroke('M-8 -11.6q-3.4 1 -2.6 7M2.6 -13.4L7 -19.4', '#3a2830', 1.6),
      ],
      { isFlipped: random.chance(0.5) },
    ),
};

export function drawYurt(): kit.Markup {
  return [
    kit.drawCylinder(26, 26, 10, '#fff6e6'),
    kit.drawPath(
      'M-14 -9.6Q-8 -17 0 -19Q8 -17 14 -9.6Q0 -7 -14 -9.6Z',
      kit.createGradient(['#cfc4cc', '#fffaf0'], 'right'),
    ),
    kit.drawStroke('M-13 -8Q0 -5.6 13 -8', '#c8402f', 1.3),
    kit.drawRect(0, -6, 5, 7.6, '#d9542a'),
    kit.drawEllipse(0, -18.6, 2.6, 1, '#8a5a40'),
  ];
}

export function drawWindmill(): kit.Markup {
  const sail = [
    kit.drawRect(0, -25, 7, 19, '#fff6e6'),
    kit.drawStroke('M0 0V-26M0 -19H7M0 -13H7', '#7a4630', 0.9),
  ];
  return [
    kit.drawCylinder(21, 13, 28, '#fff0da'),
    kit.drawArch(1, 1, 5, 9, '#6b3c2c'),
    kit.drawAt(0, -27, kit.drawRoof('dome', 17, 12, '#c8402f')),
    kit.createSequence(4, (index) => kit.drawAt(2, -29, sail, { rotation: 32 + index * 90 })),
  ];
}

export function drawHaystack(): kit.Markup {
  return [
    kit.drawPath(
      'M-26 0C-30 -30 -12 -50 0 -52C12 -50 30 -30 26 0Q0 7 -26 0Z',
      kit.createGradient(['#b4742c', '#f0c050', '#ffe48c'], 'right'),
    ),
    kit.drawStroke(
      'M-21 -26Q0 -18 21 -26M-26 -12Q0 -3 26 -12M-13 -41Q0 -36 13 -41',
      '#9a5c28',
      3.4,
      0.45,
      '0.3 3.4',
    ),
    kit.drawStroke(
      'M0 -52v-9M14 3L6 -34M21 2L12 -35M12 -6h7M10 -14h7M8 -22h7M7 -29h6',
      '#6b3c2c',
      1.2,
    ),
  ];
}

export function drawGate(): kit.Markup {
  return [
    kit.drawStroke('M0 0V-20M44 -10V-30', '#6b3c2c', 2.6),
    kit.drawStroke('M0 -17L-26 -9V5L0 -3ZM0 -10L-26 -2M0 -17L-26 5', '#fff0da', 1.5),
  ];
}

export function drawCairn(): kit.Markup {
  const random = kit.createRandom('cairn');
  const ribbonColors = ['#2f8fd0', '#ffffff', '#d9402f', '#ffc93c', '#3fa878'];
  return [
    kit.drawStroke('M0 -30V-66', '#5a3a30', 1.6),
    [4, 3, 2, 1].map((count, row) =>
      kit.createSequence(count, (index) =>
        kit.drawAt(
          (index - (count - 1) / 2) * 12,
          -row * 8.5,
          kit.drawRock(random, 16, 12, '#8c84a0'),
        ),
      ),
    ),
    [-1, 1].map((side) => [
      kit.drawStroke(`M0 -64L${side * 54} 0`, '#5a3a30', 0.6),
      kit.createSequence(8, (index) =>
        kit.drawAt(
          side * (index + 0.8) * 5.9,
          -64 + (index + 0.8) * 7,
          kit.drawPath('M-2 -1L2 1Q2 6 -3 10Q-1 5 -2 -1Z', ribbonColors[index % 5]),
          { scale: 1.2 },
        ),
      ),
    ]),
  ];
}

export function drawNest(): kit.Markup {
  return [
    kit.drawGlow(0, -8, 48, '#ffd27a', 0.7),
    [-9, -3].map((x) => kit.drawEllipse(x, -7, 3, 4, '#bfe8e4')),
    kit.drawPath(
      'M-3 -12L2 -10Q5 -12 7 -15Q9 -20 13 -17L17 -15.6L13.6 -14Q14 -5 6 -5Q0 -6 -3 -12Z',
      '#a8683c',
    ),
    kit.drawStroke('M9 -18l-2 -3M10.4 -15.6h1.2', '#4a2c24', 0.9),
    kit.drawPath('M-17 -7Q0 -2 17 -7Q14 5 0 5T-17 -7Z', '#7a4a2c'),
    kit.drawStroke('M-18 -6Q0 1 19 -7M-14 -1Q2 4 14 -3M-10 -5L8 3', '#e0aa5c', 0.9),
  ];
}

/** Returns Tumble, the child giant, waving, with the marmot beside him. */
export function drawTumble(): kit.Markup {
  const random = kit.createRandom('tumble');
  return [
    [-9, 9].map((x) => kit.drawEllipse(x, -2, 7, 4.4, '#8c8494')),
    kit.drawStroke('M-18 -21L-24 -12M18 -24L27 -34', '#a09aa0', 7),
    kit.drawEllipse(0, -23, 21, 20, kit.createGradient(['#8c8494', '#c4bab2', '#e8d8c0'], 'right')),
    [
      [-11, -37, 9],
      [9, -39, 9],
      [-1, -42, 10],
    ].map(([x, y, radius]) => kit.drawFoliage(random, x, y, radius, 5.5, '#7fa044')),
    [-6, 8].map((x) => [
      kit.drawCircle(x, -26, 2.2, '#3a3048'),
      kit.drawCircle(x + 0.7, -26.8, 0.7, '#ffffff'),
      kit.drawEllipse(x * 1.6, -20, 3, 2, '#f09a84', 0.7),
    ]),
    kit.drawStroke('M-3 -19q4 4.6 8 0', '#3a3048', 1.3),
    kit.drawPath('M-42 0Q-43 -8 -39 -12Q-38 -16 -34 -14L-32 -12L-34 -10Q-31 -4 -33 0Z', '#8f5a34'),
    kit.drawCircle(-35.4, -12.8, 0.6, '#2a1c20'),
  ];
}

/** Paints cranes that fly to the right in a V behind (`x`, `y`). */
export function paintCranes(canvas: kit.Canvas, x: number, y: number, color: string): void {
  const crane = [
    kit.drawStroke('M-9 1L0 0L9 -1', color, 0.9),
    kit.drawPath('M-3 1Q-3 -5 -7 -9Q2 -7 3 0Q0 5 -5 6Z', color),
  ];
  kit.paintLayer(
    canvas,
    'air',
    kit.createSequence(5, (index) => {
      const rank = Math.ceil(index / 2);
      return kit.drawAt(x - rank * 19, y + rank * (index % 2 ? 11 : -9), crane, {
        scale: 0.85,
        rotation: -10,
      });
    }),
  );
}
