import * as kit from '../../kit';
import { parseCurve } from '../../kit/contours';
import { traceEllipse } from '../../kit/outlines';

export const STONE = { light: '#f2dfc4', base: '#b4aaa6', shade: '#7c7690', crease: '#524a68' };
const TURF_COLOR = '#9c9c3c';

/** Returns weathered stone inside `pathData`, lit from the upper right, with `details` clipped to it. */
export function drawStone(pathData: string, details: kit.Markup = ''): kit.Markup {
  const random = kit.createRandom(pathData);
  const { x, y, width, height } = kit.getBounds(kit.samplePath(pathData, 10));
  const pickPoint = (): kit.Pair => [x + random.between(0, width), y + random.between(0, height)];
  const relief = Math.min(Math.min(width, height) * 0.13, 13);
  const facets = kit.createSequence((width * height) / 900, (index) =>
    kit.drawAt(
      ...pickPoint(),
      kit.drawPath('M-12 -3L-2 -8L13 -4L9 5L-7 7Z', index % 2 ? STONE.light : STONE.shade, 0.15),
      {
        rotation: random.between(-30, 30),
        scale: random.between(0.6, 1.5),
      },
    ),
  );
  const weathering = kit.createSequence((width * height) / 3600, () => [
    kit.drawAt(
      ...pickPoint(),
      kit.drawStroke('M0 0l3 5l-2 4l4 6M3 5l5 1', STONE.crease, 0.6, 0.4),
      { rotation: random.between(-60, 60) },
    ),
    kit.drawAt(
      ...pickPoint(),
      kit.drawPath(
        traceEllipse(0, 0, 2.6, 1.8) + traceEllipse(4, 2.4, 1.4) + traceEllipse(-3, 3, 1),
        random.pick(['#d9a040', '#a9b070']),
        0.7,
      ),
    ),
  ]);
  return [
    kit.drawPath(pathData, STONE.shade),
    kit.drawClipped(pathData, [
      kit.drawAt(
        relief,
        -relief * 0.6,
        kit.drawPath(pathData, kit.createGradient(['#cfc3b6', STONE.base, '#968e9a'])),
      ),
      kit.drawSoftEllipse(
        x + width * 0.75,
        y + height * 0.25,
        width * 0.5,
        height * 0.5,
        STONE.light,
        0.6,
      ),
      facets,
      weathering,
      details,
      kit.drawStroke(
        pathData,
        kit.createGradient(
          [
            [0, STONE.crease, 0.5],
            [0.55, STONE.crease, 0],
            [0.6, STONE.light, 0],
            [1, STONE.light],
          ],
          'right',
        ),
        2.6,
      ),
    ]),
  ];
}

export function drawCrease(pathData: string, width = 1.4, opacity = 0.7): kit.Markup {
  return [
    kit.drawAt(0.5, width * 0.8, kit.drawStroke(pathData, STONE.light, width, opacity * 0.7)),
    kit.drawStroke(pathData, STONE.crease, width, opacity),
  ];
}

/** Returns path data for a tapering limb with rounded ends, along a list of `x,y` pairs. */
export function traceLimb(axisText: string, startWidth: number, endWidth: number): string {
  const axis = parseCurve(axisText);
  const [right, left] = [0.5, -0.5].map((side) =>
    kit.offsetLine(axis, (_, ratio) => side * kit.interpolateValue(startWidth, endWidth, ratio)),
  );
  const traceCap = (width: number, [x, y]: kit.Pair): string =>
    `A${width / 2} ${width / 2} 0 0 0 ${x} ${y}`;
  left.reverse();
  return `${kit.traceLine(right)}${traceCap(endWidth, left[0])}L${kit.traceLine(left).slice(1)}${traceCap(startWidth, right[0])}Z`;
}

/** Returns a ragged cap of grass or snow that hangs `depth` units below a list of `x,y` pairs. */
export function drawCap(edgeText: string, depth: number, color = TURF_COLOR): kit.Markup {
  const random = kit.createRandom(edgeText);
  const edge = kit.samplePath(kit.traceLine(parseCurve(edgeText)), 4);
  const getNoise = kit.createNoise(random, 34);
  const fringe = kit.offsetLine(
    edge,
    ([x, y], ratio) =>
      depth *
      Math.sin(ratio * Math.PI) ** 0.6 *
      (1 + getNoise(x, y) * 0.3 + random.between(-0.12, 0.12)),
  );
  const outline = [...kit.offsetLine(edge, () => -1.5), ...fringe.reverse()];
  return [
    kit.drawPolygon(kit.movePoints(outline, -0.6, 2.2), STONE.crease, 0.4),
    kit.drawPolygon(
      outline,
      kit.createGradient([kit.lightenColor(color, 0.25), color, kit.darkenColor(color, 0.12)]),
    ),
  ];
}

const CLOSED_EYE = [
  kit.drawSoftEllipse(25, -12, 25, 17, STONE.crease, 0.4),
  kit.drawSoftEllipse(27, -10, 18, 9, STONE.light, 0.6),
  drawCrease('M11 -8Q26 5 41 -8', 2.2, 0.95),
  kit.drawStroke('M31 -2l1.4 3.4M36 -4l2.4 3M40 -7l3 2.2', STONE.crease, 1.1, 0.85),
];

const EYE_OPENING = 'M11 -8Q26 -10 41 -8Q26 5 11 -8Z';

export const AMBER_EYE = [
  kit.drawGlow(26, -4, 22, '#ffc85a', 0.5),
  kit.drawPath(EYE_OPENING, '#ffd98a'),
  kit.drawClipped(EYE_OPENING, [
    kit.drawCircle(26, -7, 8, '#e8901c'),
    kit.drawCircle(26, -7, 4, '#6b3418'),
    kit.drawCircle(29, -6, 1.1, '#ffffff'),
  ]),
  kit.drawStroke('M10 -7.6Q26 -10.4 42 -7.6', STONE.crease, 1.8),
];

/** Returns a sleeping face, 124 by 152 units, centred on the origin. */
export function drawFace(browColor = TURF_COLOR): kit.Markup {
  const nose = 'M-5 -20Q-6 2 -14 15Q-17 25 -7 25Q0 31 7 25Q17 25 14 15Q6 2 5 -20Z';
  return [
    drawStone(
      'M0 -76C40 -76 62 -46 62 -6C64 46 38 74 0 74C-38 74 -64 46 -62 -6C-62 -46 -40 -76 0 -76Z',
      [
        [false, true].map((isFlipped) =>
          kit.drawAt(
            0,
            0,
            [
              kit.drawSoftEllipse(35, 22, 22, 17, '#f2b49a', 0.6),
              CLOSED_EYE,
              drawCrease('M19 24Q28 32 28 42', 1, 0.35),
            ],
            { isFlipped },
          ),
        ),
        kit.drawAt(-4, 3, kit.drawPath(nose, STONE.crease, 0.3)),
        kit.drawPath(nose, kit.createGradient(['#968e9a', '#cfc3b6', STONE.light], 'right')),
        drawCrease('M-12 23Q-8 21 -5 25Q0 29 5 25Q8 21 12 23', 1, 0.6),
        kit.drawSoftEllipse(0, 52, 18, 7, STONE.light, 0.6),
        drawCrease('M-7 57Q0 60 7 57', 1.2, 0.35),
        drawCrease('M-20 39Q0 54 20 39', 1.8, 0.9),
      ],
    ),
    drawCap('-48,-20 -32,-35 -10,-31', 5, browColor),
    drawCap('10,-31 32,-35 48,-20', 5, browColor),
  ];
}

/** Returns an upturned hand, 210 by 140 units, with grass in its palm. */
export function drawHand(grassColor = '#d9a83c'): kit.Markup {
  const fingers: [axis: string, width: number, creases: string][] = [
    ['50,-30 76,-54 82,-86', 25, 'M62 -58q10 0 18 10M71 -76q9 -1 17 4'],
    ['26,-38 42,-78 44,-112', 29, 'M25 -74q12 -3 24 4M32 -96q11 -3 21 1'],
    ['-2,-40 0,-86 7,-122', 31, 'M-12 -80q12 -4 25 0M-7 -104q11 -3 22 1'],
    ['-32,-36 -42,-78 -33,-112', 30, 'M-51 -72q12 -5 25 -2M-48 -96q11 -2 22 2'],
  ];
  return [
    fingers.map(([axis, width, creases]) =>
      drawStone(traceLimb(axis, width, width * 0.82), drawCrease(creases, 1, 0.5)),
    ),
    drawStone(
      traceLimb('-44,-10 -88,-26 -100,-62', 40, 25),
      drawCrease('M-100 -34q12 -8 22 -10', 1, 0.5),
    ),
    drawStone(
      'M-68 -30Q-60 -60 0 -60Q62 -58 76 -30Q74 -4 44 8L40 24H-40L-44 8Q-70 -4 -68 -30Z',
      drawCrease('M-34 2Q0 10 36 2M2 -16Q0 -8 3 -2', 1, 0.5),
    ),
    kit.drawEllipse(4, -36, 62, 21, STONE.shade),
    kit.drawEllipse(
      4,
      -33,
      60,
      18,
      kit.createGradient([kit.darkenColor(grassColor, 0.2), kit.lightenColor(grassColor, 0.2)]),
    ),
  ];
}
