import * as kit from '../../kit';

export const GRANITE = '#b4aeb0';
const LIT_WINDOW = kit.toEmissive('#ffc868');
export const WHITEWASH: kit.BuildingStyle = {
  wall: '#fbf6ec',
  roof: '#4a5268',
  window: LIT_WINDOW,
};
export const DARK_STONE: kit.BuildingStyle = { ...WHITEWASH, wall: '#bcaca0', hasMasonry: true };
export const SANDSTONE: kit.BuildingStyle = { ...DARK_STONE, wall: '#d2ab90' };

/** A house with dormers, and a smoking chimney on its far gable. */
export function drawInn(width: number, height: number, style: kit.BuildingStyle): kit.Markup {
  return [
    kit.drawSoftEllipse(0, 3, width * 0.9, 10, kit.toEmissive('#ffc868'), 0.4),
    kit.drawAt(width / 2 - 7, -height - 17, kit.drawSmoke(26, '#f1eef2', 0.4)),
    kit.drawHouse(width, height, style),
    [-width / 2 - 6, width / 2 - 7].map((x) =>
      kit.drawAt(x, -height - 8, kit.drawBlock(3.4, 8, 1.6, { ...style, hasMasonry: false })),
    ),
    kit.createSequence(width / 16, (_, ratio) =>
      kit.drawAt((ratio - 0.5) * (width - 20) - 2, -height, [
        kit.drawPath('M-3.4 0V-4.4L0 -7.6L3.4 -4.4V0Z', style.wall),
        kit.drawRect(-1.4, -4.4, 2.8, 3.6, style.window),
      ]),
    ),
  ];
}

export function drawCottage(): kit.Landmark {
  return { width: 48, height: 28, markup: kit.drawAt(6, 0, drawInn(32, 11, WHITEWASH)) };
}

/** A timber post with the thistle in its hexagon. */
export function drawWaymark(): kit.Landmark {
  return {
    width: 8,
    height: 18,
    markup: [
      kit.drawPath('M-3.6 0V-17L3 -18.4V0Z', '#5f4634'),
      kit.drawPath('M-2.2 0V-17.3L3 -18.4V0Z', '#97714c'),
      kit.drawStroke(
        'M.4 -16l2 1.2v2.4l-2 1.2l-2 -1.2v-2.4ZM.4 -12v-2l-.8 -.8m.8 .8l.8 -.8',
        '#fff4dc',
        0.5,
      ),
    ],
  };
}

export function drawDistillery(): kit.Landmark {
  return {
    width: 70,
    height: 50,
    markup: [
      kit.drawAt(16, -3, [
        kit.drawBlock(16, 22, 5, WHITEWASH),
        kit.drawAt(-2.5, -22, kit.drawRoof('spire', 25, 20, WHITEWASH.roof)),
        kit.drawAt(-2.5, -37, kit.drawRoof('spire', 15, 11, '#69a596')),
        kit.drawRect(-2, -17, 4, 5, WHITEWASH.window),
      ]),
      kit.drawHouses([[-8, 2, 34, 12]], [WHITEWASH]),
      [16, 23, 30].map((x) =>
        kit.drawAt(x, 4, [
          kit.drawCylinder(6, 5.4, 7, '#b97c44'),
          kit.drawStroke('M-2.6 -2h5.2M-2.6 -5h5.2', '#4d382e', 0.5),
        ]),
      ),
    ],
  };
}

export function drawViaduct(): kit.Landmark {
  const piers = kit
    .createSequence(7, (index) => `h-4v-14a7.5 7.5 0 0 0 -15 0v14${index === 6 ? 'h-4' : ''}`)
    .join('');
  return {
    width: 138,
    height: 40,
    markup: [
      kit.drawPath(`M-68 -26H69V0${piers}Z`, kit.createGradient(['#d9c8b8', '#94868c'])),
      kit.drawCornice(0, -26, 141, '#d9c8b8'),
      kit.drawPath(
        'M-100 4Q-88 -26 -70 -38Q-60 -42 -56 -30Q-58 -10 -42 4Z',
        kit.createGradient([
          [0, '#857488'],
          [0.6, '#5c6450'],
          [1, '#5c6450', 0],
        ]),
      ),
      kit.drawArch(-60, -26, 9, 12, '#242c38', '#d9c8b8'),
      [-8, 16, 40].map((x) => [
        kit.drawRect(x, -35, 22.5, 7.4, '#9c2f38'),
        kit.drawRect(x, -36.2, 22.5, 1.6, '#d8d2d4'),
        kit.createSequence(5, (index) =>
          kit.drawRect(x + 2 + index * 4, -33.6, 2.4, 2.4, LIT_WINDOW),
        ),
      ]),
      kit.drawPath('M-32 -28v-6h2v-4h2.4v4H-17v-3h7v9Z', '#242c38'),
      kit.drawAt(-29, -39, kit.drawSmoke(34, '#ffffff', 0.85), { rotation: 70 }),
    ],
  };
}

export function drawFootbridge(span: number): kit.Markup {
  const half = span / 2;
  const traceDeck = (y: number): string => `M${-half} ${y}Q0 ${y - 9} ${half} ${y}`;
  return [
    kit.drawStroke(traceDeck(0), '#6a4c38', 3),
    kit.drawStroke(traceDeck(-6), '#c89c68', 1.1),
    kit.drawStroke(
      kit
        .createSequence(8, (_, ratio) => `M${(ratio - 0.5) * span} ${-18 * ratio * (1 - ratio)}v-6`)
        .join(''),
      '#c89c68',
      1,
    ),
  ];
}
