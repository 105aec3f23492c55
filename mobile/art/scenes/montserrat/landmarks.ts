import { STONE } from './monastery';
import * as kit from '../../kit';
import { drawRailing } from '../../kit/slopes';

const IRON_COLOR = '#43344f';

/** Returns a round, railed lookout whose floor is centred on the origin, around `centrepiece`. */
function drawLookout(radius: number, centrepiece: kit.Markup): kit.Markup {
  const traceRim = (sweep: number): string => `M${-radius} 0A${radius} 7 0 0 ${sweep} ${radius} 0`;
  return [
    kit.drawAt(0, 11, kit.drawCylinder(radius * 1.9, radius * 2, 11, '#e9c3a0')),
    kit.drawAt(0, 15, kit.drawMasonry(radius * 1.8, 9, '#d8ad94')),
    kit.drawEllipse(0, 0, radius + 1, 7.5, '#fff0d4'),
    drawRailing(traceRim(1), IRON_COLOR, 8),
    centrepiece,
    drawRailing(traceRim(0), IRON_COLOR, 8),
  ];
}

export function drawCrossLookout(): kit.Landmark {
  const cross = [
    kit.drawAt(2, 1, kit.drawBlock(18, 6, 4, STONE)),
    kit.drawAt(1.5, -5, kit.drawBlock(10, 13, 3, { ...STONE, hasMasonry: true })),
    kit.drawPath('M-2.6 -18V-52H-15V-57H-2.6V-70H2.6V-57H15V-52H2.6V-18Z', IRON_COLOR),
    kit.drawStroke('M2.2 -19V-52M3 -56.8H14.6M2.2 -57V-69.5', '#ffd9a0', 0.9),
  ];
  return { width: 72, height: 72, markup: drawLookout(34, cross) };
}

export function drawSummit(): kit.Landmark {
  const orientationTable = [
    kit.drawAt(0, 1, kit.drawCylinder(15, 12, 17, STONE.wall)),
    kit.drawEllipse(0, -16, 17, 5, '#8a5a4a'),
    kit.drawEllipse(0, -18, 17, 4.8, '#f7c04e'),
    kit.drawPath('M-14 -18L-2 -19L0 -22L2 -19L14 -18L2 -17L0 -14L-2 -17Z', '#a0563a'),
  ];
  const stairs = kit.createSequence(11, (step) => [
    kit.drawRect(24 + step * 4.4, 6 + step * 2.6, 15, 5, '#b98a8a'),
    kit.drawRect(24 + step * 4.4, 6 + step * 2.6, 15, 1.6, '#fff0d4'),
  ]);
  return {
    width: 70,
    height: 54,
    markup: [stairs, drawRailing('M36 6L80 31', IRON_COLOR), drawLookout(36, orientationTable)],
  };
}

export function drawFunicularStation(): kit.Landmark {
  const car = [
    kit.drawPath('M-17 -2V-14Q-17 -17 -13 -17H14Q18 -17 18 -12V-2Z', '#1fa463'),
    kit.drawRect(-14, -16, 29, 3, '#d8f4f4'),
    kit.createSequence(4, (index) =>
      kit.drawPath(`M${-15 + index * 8} -11.5h5.6l3 5h-5.6Z`, '#eafafa'),
    ),
    kit.drawRect(-17, -4, 35, 1.4, '#ffe9a0'),
  ];
  const track = [
    kit.drawRect(0, 0, 170, 11, '#dcb294'),
    kit.drawArcade(85, 11, 170, 15, 8, '#5a5080'),
    kit.drawRect(0, -3, 170, 4, '#fbe7c8'),
    kit.drawStroke('M0 -3H170M0 0H170', IRON_COLOR, 0.8),
    kit.drawAt(46, 0, car, { scale: 1.15 }),
  ];
  const markup = [
    kit.drawAt(14, -12, track, { rotation: 43 }),
    kit.drawAt(-4, 8, kit.drawBlock(76, 9, 4, { ...STONE, wall: '#dcb294', hasMasonry: true })),
    kit.drawAt(-16, 0, kit.drawHouse(36, 21, STONE)),
    kit.drawAt(16, 0, [
      kit.drawGabledHall(30, 34, 10, { ...STONE, wall: '#fde8c2' }),
      kit.drawArch(0, 0, 16, 22, STONE.window, '#d9a884'),
      kit.drawCircle(0, -32, 4, STONE.window),
      kit.drawCircle(0, -32, 3.1, '#ffffff'),
      kit.drawStroke('M0 -34V-32H1.8', IRON_COLOR, 0.7),
    ]),
  ];
  return { width: 90, height: 50, markup };
}

export function drawCableCar(): kit.Markup {
  return [
    kit.drawStroke('M-3 -1L3 1M0 0V9', IRON_COLOR, 1.5),
    kit.drawPath('M-10 12L0 7L10 12Z', '#d9961c'),
    kit.drawPath('M-10 12H10V25L7 28H-7L-10 25Z', '#ffcb2e'),
    kit.drawPath('M-10 12H-4V28H-7L-10 25Z', '#e0a020'),
    [-8.6, -2.6, 4].map((x) => kit.drawRect(x, 14, 4.8, 5.6, '#4c5684')),
    kit.drawRect(-10, 22, 20, 1.2, '#d0452f'),
  ];
}

export function drawIbex(): kit.Markup {
  return [
    kit.drawStroke('M-5 0V-7M-3 0V-7M3 0V-7M5 0L4 -7', '#4a3444', 1.2),
    kit.drawPath('M-7 -9Q-6 -12 2 -12L5 -16L7.5 -16L10.5 -12.6L7 -12Q6 -6 3 -6H-5Z', '#75504a'),
    kit.drawStroke('M6.5 -16Q4 -25 -3 -20', '#4a3444', 1.4),
  ];
}

export function drawMonistrol(): kit.Landmark {
  const styles = [STONE, { ...STONE, wall: '#fff3dc' }, { ...STONE, wall: '#f0b892' }];
  const markup = [
    kit.drawAt(-6, -22, kit.drawTower(17, 50, 'pyramid', STONE)),
    kit.drawHouses(
      [
        [-34, -18, 24, 21],
        [20, -16, 26, 20],
        [-8, -4, 26, 20],
        [-40, 4, 24, 12],
        [22, 6, 22, 12],
      ],
      styles,
    ),
  ];
  return { width: 100, height: 80, markup };
}
