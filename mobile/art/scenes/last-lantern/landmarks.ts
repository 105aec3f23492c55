import { drawMoth } from './willow';
import {
  createGradient,
  darkenColor,
  drawArch,
  drawAt,
  drawBoat,
  drawCircle,
  drawEllipse,
  drawFoliage,
  drawGabledHall,
  drawGlow,
  drawLantern,
  drawPath,
  drawRect,
  drawSmoke,
  drawSoftEllipse,
  drawStroke,
  type Landmark,
  lightenColor,
  type Markup,
  type Random,
  createSequence,
  toEmissive,
} from '../../kit';

const WOOD = '#8a6684';
const BARK = '#4a3563';
const AMBER = '#ffd27a';
const FLAME = toEmissive(AMBER);
const LIT_WOOD = toEmissive('#e2a468');

function drawLightPool(x: number, radius: number, color = AMBER): Markup {
  return drawSoftEllipse(x, 2, radius, radius * 0.34, toEmissive(color), 0.55);
}

export function drawCottage(): Landmark {
  const house = [
    drawAt(-24, -70, drawSmoke(36, '#c9bdf0', 0.35)),
    drawRect(-28, -68, 8, 24, '#6d5a9c'),
    drawGabledHall(40, 34, 26, {
      wall: '#b3a0d8',
      roof: '#5b3f86',
      window: FLAME,
      hasMasonry: true,
    }),
    drawPath('M-50 -30Q-36 -42 -28 -62L2 -64Q-6 -42 -24 -30Z', '#4d3578'),
    drawPath('M-20 -33Q-6 -44 1 -60Q8 -44 20 -33Z', '#bba8dc'),
    drawStroke('M-24 -30Q-6 -42 1 -63Q9 -42 25 -31', '#7e5cab', 3.4),
    drawGlow(1, -38, 26, AMBER),
    drawCircle(1, -38, 6.6, BARK),
    drawCircle(1, -38, 5.2, FLAME),
    drawStroke('M1 -43v10M-4 -38h10', BARK, 0.9),
    drawGlow(-3, -9, 30, AMBER),
    drawArch(-3, 0, 12, 20, FLAME, BARK),
    drawStroke(
      `M24 1L16 -30M31 1L22 -30${createSequence(5, (index) => `M${22.8 - index * 1.4} ${-4 - index * 5.5}h6.6`).join('')}`,
      LIT_WOOD,
      1.2,
    ),
  ];
  return {
    width: 84,
    height: 68,
    markup: [drawLightPool(10, 62), drawAt(10, 0, house, { rotation: -2 })],
  };
}

export function drawTeapotGate(): Landmark {
  const china = toEmissive('#f6e3c4');
  const teapot = [
    drawGlow(0, 0, 52, AMBER, 0.75),
    drawPath(
      'M-15 -6L-44 8L-30 30Z',
      createGradient([
        [0, FLAME, 0.6],
        [1, FLAME, 0],
      ]),
    ),
    drawStroke('M8 -4Q17 -5 14 2Q12 6 7 5M-8 3Q-13 2 -15 -5', china, 2.4),
    drawEllipse(0, 0, 10.5, 8.5, china),
    drawPath('M-5.5 -7Q0 -13 5.5 -7ZM-5 7.6H5V9.6H-5Z', toEmissive('#5f7fc9')),
    [-6, -2, 2, 6].map((x, index) =>
      drawCircle(x, index % 2 === 0 ? 2 : -1, 1.5, toEmissive('#ff9d2e')),
    ),
  ];
  const gate = [
    createSequence(6, (index, ratio) =>
      drawStroke(
        `M${index * 8} -3V${-26 - Math.sin(ratio * Math.PI) * 7}`,
        lightenColor(WOOD, ratio * 0.5),
        3.6,
      ),
    ),
    drawStroke('M-3 -8H43M-3 -22H43M0 -8L40 -22', darkenColor(WOOD, 0.2), 2.2),
  ];
  return {
    width: 104,
    height: 84,
    markup: [
      drawLightPool(4, 72),
      drawStroke('M-44 0V-34M34 -10L56 -8M34 -20L56 -17M54 1V-22', darkenColor(WOOD, 0.15), 3.6),
      drawAt(-36, 0, gate, { rotation: -4, scale: 1.25 }),
      drawStroke('M28 0Q32 -40 28 -82M32 -76H-4M29 -62L16 -76', WOOD, 4.4),
      drawStroke('M26.4 -4Q30 -40 26.6 -60M0 -75V-66', LIT_WOOD, 1.1),
      drawAt(0, -55, teapot, { rotation: -8 }),
      drawAt(-26, -72, drawMoth(), { rotation: 20 }),
    ],
  };
}

export function drawToadstool(color: string): Markup {
  return [
    drawGlow(0, -18, 32, color, 0.5),
    drawPath('M-3.4 0Q-1.4 -8 -2.4 -17H2.4Q1.8 -8 4 0Z', '#efe2ff'),
    drawEllipse(0, -16, 13, 2.8, toEmissive('#ffe9d6')),
    drawPath(
      'M-14 -16Q-12 -29 0 -29T14 -16Q0 -19 -14 -16Z',
      createGradient([toEmissive(lightenColor(color, 0.3)), toEmissive(color)]),
    ),
    [
      [-7, -21],
      [0, -25],
      [6, -21.5],
    ].map(([x, y]) => drawEllipse(x, y, 2, 1.3, toEmissive('#fff6ea'))),
  ];
}

export function drawToadstoolBridge(): Landmark {
  const hedgehog = [
    drawPath('M-6 0L-7 -3L-5 -3.6L-5 -6L-2.6 -5.6L-1 -8L1 -6L3.4 -6.6L4 0Z', '#b08a78'),
    drawPath('M3 -5L8.4 -1L3 0Z', '#f0d2b4'),
    drawCircle(4.8, -2.6, 0.5, '#2b2433'),
  ];
  const toadstools: [number, number, string][] = [
    [-44, 1.55, '#ff7f9e'],
    [-24, 0.85, '#ffa27a'],
    [46, 1.15, '#ff7f9e'],
    [32, 0.65, '#ffa27a'],
  ];
  return {
    width: 120,
    height: 66,
    markup: [
      toadstools.map(([x, scale, color]) =>
        drawAt(x, -16, drawToadstool(color), { scale, rotation: x / 7 }),
      ),
      drawPath(
        'M-56 -18Q0 -27 56 -17V-2Q0 -13 -56 -2Z',
        createGradient([lightenColor(WOOD, 0.15), BARK]),
      ),
      drawStroke('M-46 -11Q-24 -15 -6 -15M6 -17Q28 -16 44 -12', darkenColor(BARK, 0.3), 0.9),
      drawStroke('M-52 -18.4Q0 -26.6 52 -17.6', '#62b0a4', 2.6, 1, '16 5 7 4'),
      drawEllipse(56, -9.5, 4.6, 7.6, '#d9ae94'),
      drawEllipse(56, -9.5, 2, 3.8, WOOD),
      drawStroke('M20 -21Q24 -52 14 -62L0 -64V-56', WOOD, 2.6),
      drawGlow(0, -48, 44, AMBER, 0.75),
      drawPath('M-4 -55h8l2 3v10q0 2 -2 2h-8q-2 0 -2 -2v-10Z', FLAME),
      drawEllipse(0, -46, 1.8, 3.4, toEmissive('#fffbea')),
      drawRect(-5, -57, 10, 2.6, toEmissive('#d9604e')),
      [-8, 8].map((x) => drawAt(x, -23, hedgehog, { scale: x < 0 ? 0.8 : 1 })),
    ],
  };
}

export function drawOwlsOak(random: Random): Landmark {
  const owl = [
    drawPath('M-8 0Q-11 -12 -8 -23L-4 -20H4L8 -23Q11 -12 8 0Z', toEmissive('#b98560')),
    drawEllipse(0, -5, 5.4, 6, toEmissive('#efd3a6')),
    [-3.8, 3.8].map((x) => [
      drawCircle(x, -15, 3.6, toEmissive('#fff3d6')),
      drawCircle(x + 0.4, -14.4, 1.6, '#2b2433'),
    ]),
    drawPath('M-1.2 -13H1.2L0 -10Z', toEmissive('#f0a23c')),
    drawPath('M0 -3L-9 -6V1L0 3L9 1V-6Z', toEmissive('#c9524e')),
    drawStroke('M-8.4 -6.4L0 -3.6L8.4 -6.4', toEmissive('#fff3d6'), 1.2),
  ];
  const crowns = [
    [0, -108, 38, 22],
    [-44, -92, 28, 20],
    [44, -96, 29, 20],
    [-18, -88, 22, 13],
    [-58, -72, 16, 11],
    [60, -78, 15, 11],
  ];
  return {
    width: 140,
    height: 128,
    markup: [
      drawLightPool(14, 74),
      drawStroke('M-8 -56Q-34 -60 -50 -80M8 -58Q36 -62 52 -84M0 -60V-96', BARK, 9),
      drawPath(
        'M-38 3Q-18 -4 -19 -30Q-22 -56 -14 -76H14Q22 -56 19 -30Q19 -4 40 3L16 1L8 5L-4 1L-16 5Z',
        createGradient([darkenColor(BARK, 0.3), BARK, '#a8747a'], 'right'),
      ),
      drawStroke('M-13 -4Q-10 -12 -13 -22M2 -2V-16M12 -4Q10 -12 13 -22', darkenColor(BARK, 0.4), 1),
      crowns.map(([x, y, radiusX, radiusY]) =>
        drawFoliage(random, x, y, radiusX, radiusY, '#4a6fa8'),
      ),
      drawArch(0, -24, 26, 36, '#1c1433', '#8a6684'),
      drawGlow(26, -50, 50, '#ffe39a', 0.7),
      drawAt(0, -26, owl, { scale: 1.1 }),
      drawStroke('M32 -66V-58', '#2b2433', 0.9),
      drawPath(
        'M24 -51H40L52 -8H4Z',
        createGradient([
          [0, FLAME, 0.5],
          [1, FLAME, 0],
        ]),
      ),
      drawCircle(32, -50.5, 3, toEmissive('#fffbea')),
      drawPath('M23 -51Q24 -60 32 -60T41 -51Z', toEmissive('#45c48c')),
    ],
  };
}

export function drawLanternBoat(): Markup {
  return [
    createSequence(7, (index) =>
      drawEllipse(9, 4 + index * 2.2, 6 - index * 0.7, 0.6, FLAME, 0.85 - index * 0.1),
    ),
    drawStroke('M-2 -3V-22Q-2 -27 4 -27T9 -24', WOOD, 1.2),
    drawBoat('#c9786c'),
    drawAt(9, -18, drawLantern(AMBER, 30)),
  ];
}

export function drawLily(hasFlower: boolean): Markup {
  return [
    drawPath('M0 0L6 -1.6A7 3 0 1 0 6.6 1Z', '#4fa596'),
    hasFlower ? drawPath('M-1 0L-5 -4L-2 -3L-1 -7L.6 -3L3.6 -4.4Z', toEmissive('#ffd9ec')) : '',
  ];
}

export function drawBluebellStair(random: Random): Landmark {
  const light = '#9fd4ff';
  const steps = createSequence(7, (index, ratio) => {
    const half = 24 - ratio * 11;
    return drawAt(-30 + index * 7 + Math.sin(index) * 3, -index * 7, [
      drawPath(`M${-half} 0V-4Q0 -9 ${half} -4V0Q0 3 ${-half} 0Z`, BARK),
      drawEllipse(0, -4.6, half, 2.8, lightenColor('#8f86cf', ratio * 0.5)),
      drawStroke(`M${-half - 6} 1Q${-half} -4 ${-half + 8} -2T${half + 5} 0`, WOOD, 1.8),
    ]);
  });
  return {
    width: 112,
    height: 96,
    markup: [
      drawPath(
        'M-60 2Q-30 -18 -8 -42Q16 -58 38 -42Q54 -22 66 2Q0 12 -60 2Z',
        createGradient([
          [0, '#6c6fd0'],
          [0.7, '#4f4aa6'],
          [1, '#4f4aa6', 0],
        ]),
      ),
      steps.reverse(),
      createSequence(64, (index, ratio) => {
        const rise = 1 - ratio;
        const x =
          index % 3 === 0
            ? rise * 46 - random.between(58, 68)
            : random.between(2 + rise * 24, 62 - rise * 18);
        return drawAt(x, 4 - rise * 42, [
          drawStroke('M0 0Q0 -8 3 -7', '#62b0a4', 0.5),
          drawPath(
            'M1 -3.4Q1.4 -7.4 3 -7.4T5 -3.4Z',
            toEmissive(index % 2 === 0 ? light : '#8fa0ff'),
          ),
        ]);
      }),
      drawStroke('M34 -42Q40 -88 24 -95T10 -86', '#62b0a4', 2.4),
      drawGlow(10, -74, 58, light, 0.75),
      drawCircle(10, -66, 3, toEmissive('#fffbea')),
      drawPath(
        'M-2 -65Q3 -70 3 -79Q4 -87 10 -87T17 -79Q17 -70 22 -65L15 -68L10 -65L5 -68Z',
        createGradient([toEmissive('#7fa6ff'), toEmissive('#e2f4ff')]),
      ),
    ],
  };
}
