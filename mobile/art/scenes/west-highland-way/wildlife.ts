import * as kit from '../../kit';

export const SCOTS_PINE: kit.Species = {
  width: 30,
  height: 44,
  hasShadow: true,
  draw: (random, color) => {
    const lean = random.between(-4, 4);
    return [
      kit.drawStroke(`M0 0Q${-lean} -20 ${lean} -38`, '#a05c3c', 2.4),
      kit.drawStroke(`M0 -18l-8 -7M0 -24l9 -6`, '#7d4832', 1.2),
      [
        [-9, -26, 7],
        [9, -31, 8],
        [-4, -36, 8],
        [lean + 1, -41, 7],
      ].map(([x, y, radius]) =>
        kit.drawFoliage(random, x + random.between(-1.5, 1.5), y, radius, 3.8, color),
      ),
    ];
  },
};

export function drawStag(color: string): kit.Markup {
  return [
    kit.drawPath(
      'M-13 -19Q-12 -23 -6 -22Q0 -21 4 -23L7 -30L4.6 -33L8.4 -32H11L16 -29L15.4 -27.4L12 -27Q13 -20 9 -15L7.4 -8L7.6 0H6.2L5.4 -8L4.6 -12L3.4 -7L3 0H1.7L1.6 -13Q-3 -12.4 -6.4 -14L-8 -8L-6.6 0H-8L-10 -8L-9.6 -11L-12.4 -7L-12.4 0H-13.7L-14 -8L-12.4 -13Z',
      kit.createGradient([kit.lightenColor(color, 0.6), color, kit.darkenColor(color, 0.4)]),
    ),
    kit.drawStroke(
      'M8.6 -32Q1 -36 2 -45M3 -38L-1 -41M2.2 -41L5 -45M6 -34L6.4 -38M10 -32Q15 -37 13.4 -46M13.6 -38L17.6 -41M13.8 -42L10.6 -45M11.8 -34L15.4 -35',
      color,
      0.8,
    ),
  ];
}

export const HIGHLAND_COW: kit.Species = {
  width: 26,
  height: 18,
  hasShadow: true,
  draw: (_, color) => [
    kit.drawStroke('M-8 0V-5M-5 0V-5M3 0V-5M6 0V-5', kit.darkenColor(color, 0.4), 2.2),
    kit.drawPath(
      'M-11 -10Q-10 -14.6 -4 -13.6L6 -14.6L8 -3l-2 -1.4l-2 2l-2 -2l-2.4 2l-2 -2l-2.4 2l-2 -2L-11 -3Z',
      kit.createGradient([kit.lightenColor(color, 0.2), kit.darkenColor(color, 0.2)]),
    ),
    kit.drawStroke('M6 -14Q0 -14 1 -18.4M11 -14Q17 -14 16 -18.4', '#fbf0d8', 1.1),
    kit.drawEllipse(8.5, -10.4, 3.6, 4.6, kit.darkenColor(color, 0.14)),
    kit.drawPath(
      'M4.4 -10Q4.4 -15.6 8.5 -15.4T12.6 -10l-1.6 -1l-1.2 1.4l-1.3 -1.4l-1.3 1.4l-1.2 -1.4Z',
      kit.lightenColor(color, 0.3),
    ),
    kit.drawEllipse(8.5, -6.8, 2, 1.3, '#5c3c38'),
  ],
};
