import {
  drawCabin,
  drawChimney,
  drawPostbox,
  drawWindow,
  POSTAL_RED,
  SNOW,
  SNOW_SHADE,
} from './parts';
import {
  createGradient,
  drawAt,
  drawEllipse,
  drawGlow,
  drawPath,
  drawStroke,
  type Landmark,
} from '../../kit';

export function drawWhiteoutHut(): Landmark {
  return {
    width: 110,
    height: 66,
    markup: [
      drawStroke('M40 -4V-74', POSTAL_RED, 2.2),
      drawStroke('M40 -20v-7M40 -40v-7', SNOW, 2.2),
      drawPath('M40 -74q-9 -3 -15 1t-15 2q8 5 15 4t15 5Z', POSTAL_RED),
      drawAt(0, -4, [
        drawChimney(-14, -36),
        drawCabin(54, 14, 24, '#7a4a3c'),
        drawWindow(0, -21, 9),
      ]),
      drawPath(
        'M-80 8Q-56 -26 -30 -15T14 -10T70 4L50 18H-60Z',
        createGradient([
          [0, SNOW],
          [0.5, '#d5e1f8'],
          [1, SNOW_SHADE, 0],
        ]),
      ),
      drawStroke('M22 -2l5 -22M28 -1l-3 -23', '#2f7c80', 1.6),
    ],
  };
}

export function drawCairn(): Landmark {
  const stones = [
    [-15, -4, 10],
    [3, -4, 11],
    [18, -3, 8],
    [-8, -12, 9],
    [9, -12, 9],
    [0, -20, 10],
  ];
  return {
    width: 54,
    height: 66,
    markup: [
      drawGlow(0, -42, 46, '#b8ffd8', 0.6),
      drawAt(0, -12, drawPostbox(), { scale: 1.9 }),
      stones.map(([x, y, radius]) => [
        drawEllipse(x, y, radius, 5.4, '#414c80'),
        drawEllipse(x + 1.5, y - 1, radius * 0.8, 4, '#6976a6'),
        drawEllipse(x + 1, y - 3.6, radius * 0.7, 2, SNOW),
      ]),
    ],
  };
}

export function drawMittenRock(): Landmark {
  return {
    width: 72,
    height: 84,
    markup: [
      drawPath(
        'M-20 0L-19 -18Q-28 -40 -25 -62Q-21 -82 -4 -82Q15 -82 17 -60L18 -46Q24 -60 32 -56T35 -40L19 -17L21 0Q0 5 -20 0Z',
        createGradient(['#3f4679', '#777fb0', '#9aa0c8'], 'right'),
      ),
      drawPath('M-20 0L-19 -18Q-28 -40 -25 -62L-13 -66L-15 -44L-8 -20L-10 2Z', '#39406f', 0.7),
      drawStroke(
        'M18 -46L13 -34M-12 -12V-1M-3 -11V0M6 -11V0M14 -12V-1M-17 -40l5 -5l5 5l5 -5l5 5l5 -5',
        '#363c6a',
        1.1,
        0.7,
      ),
      drawPath(
        'M-26 -62Q-22 -85 -4 -85Q16 -85 18 -62q-4 4 -8 -2q-4 8 -10 0q-5 5 -10 -1q-7 9 -16 3ZM21 -52q6 -10 13 -5q3 3 3 7q-7 -5 -16 -2Z',
        SNOW,
      ),
      drawStroke('M-20 -18Q0 -13 20 -17', SNOW, 3.4),
    ],
  };
}
