import {
  BRASS,
  drawCabin,
  drawChimney,
  drawPostbox,
  drawSledge,
  drawWindow,
  LAMPLIGHT,
  POSTAL_RED,
  SNOW,
  TIMBER,
} from './parts';
import {
  createGradient,
  darkenColor,
  drawArch,
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawLampPost,
  drawLantern,
  drawMasonry,
  drawPath,
  drawRect,
  drawRoof,
  drawStroke,
  type Landmark,
  type Markup,
  createSequence,
  toEmissive,
} from '../../kit';
import { spreadAngles, traceEllipse, traceRays } from '../../kit/outlines';

function drawBell(x: number, y: number, scale: number): Markup {
  return drawAt(
    x,
    y,
    [
      drawGlow(0, 3, 12, BRASS, 0.5),
      drawPath('M-4.5 6Q-3 4 -3 1a3 3 0 0 1 6 0Q3 4 4.5 6Z', BRASS),
      drawCircle(0, 6.6, 1, BRASS),
    ],
    { scale },
  );
}

export function drawSortingOffice(): Landmark {
  return {
    width: 104,
    height: 70,
    markup: drawAt(10, 0, [
      drawCabin(56, 32, 30, '#96603f'),
      drawChimney(-26, -52),
      drawArch(0, 0, 13, 22, POSTAL_RED, '#fff3dc'),
      drawWindow(-18, -15),
      drawWindow(18, -15),
      drawCircle(0, -37, 8, POSTAL_RED),
      drawStroke(`${traceEllipse(-0.5, -36, 2.6)}M-5.5 -39q5 2 8 0`, BRASS, 1.1),
      drawPath('M2 -39l4 -3v5Z', BRASS),
      drawAt(38, 4, drawPostbox(), { scale: 0.85 }),
    ]),
  };
}

export function drawSawmill(): Landmark {
  const wheel = [
    drawCircle(0, 0, 19, '#2c2f5c', 0.35),
    drawStroke(traceRays(0, 22, spreadAngles(12)), '#a4734c', 1.8),
    drawStroke(traceEllipse(0, 0, 19) + traceEllipse(0, 0, 13), TIMBER, 2.6),
    drawCircle(0, 0, 3.4, TIMBER),
    drawStroke('M-16 -13A21 21 0 0 1 16 -13', SNOW, 3.4),
    drawPath(
      'M-15 -10l1.5 12l1.5 -14M-7 -17l1.5 11l1.5 -12M7 -17l1.5 14l1.5 -12M15 9l2 14l2 -18M-19 5l2 16l2 -12',
      '#d4f1ff',
    ),
  ];
  return {
    width: 136,
    height: 76,
    markup: [
      drawEllipse(42, 4, 32, 8, '#7cc0e4'),
      drawStroke('M22 5h14M44 8h18', SNOW, 0.8),
      drawCabin(52, 42, 26, '#8a5640'),
      drawWindow(0, -48, 7),
      drawWindow(-13, -31, 7),
      drawWindow(9, -31, 7),
      drawRect(-18, -20, 22, 20, LAMPLIGHT),
      drawAt(-7, -7, [
        drawStroke(traceRays(4, 7, spreadAngles(14)), '#727a9c', 1.2),
        drawCircle(0, 0, 5.6, '#9aa3c0'),
      ]),
      drawRect(-20, -6, 26, 4, TIMBER),
      drawAt(40, -19, wheel),
      drawStroke('M-66 12V-6M-40 12V-6M-68 9H-38', TIMBER, 1.8),
      [
        [-59, 4],
        [-51, 4],
        [-55, -2],
      ].map(([x, y]) => [drawCircle(x, y, 4, TIMBER), drawCircle(x, y, 2.9, '#e6bb82')]),
    ],
  };
}

export function drawThreeChimneys(): Landmark {
  return {
    width: 132,
    height: 66,
    markup: [
      ['#3f8790', '#e2a548', '#bf4440'].map((color, index) =>
        drawAt(-34 + index * 38, 0, [
          drawChimney(7, -38 - (index % 2) * 9),
          drawCabin(36, 26 + (index % 2) * 9, index === 0 ? 14 : 2, color),
          drawArch(-7, 0, 8, 15, darkenColor(color, 0.6), '#fff3dc'),
          drawWindow(8, -11, 7),
          drawWindow(0, -27 - (index % 2) * 6, 5),
        ]),
      ),
      drawStroke('M-62 22V2M-8 24V4', TIMBER, 1.4),
      drawStroke('M-62 3Q-35 11 -8 5', TIMBER, 0.6),
      createSequence(5, (index) =>
        drawStroke(traceEllipse(-53 + index * 9, 11.5, 1.7, 4.4), POSTAL_RED, 1.8),
      ),
    ],
  };
}

export function drawForge(): Landmark {
  return {
    width: 112,
    height: 76,
    markup: [
      drawPath('M38 -44L52 -88h14L58 -44Z', '#a4734c'),
      drawStroke(
        createSequence(
          8,
          (index) => `M${40 + index * 1.6} ${-49 - index * 5}h${18 - index * 0.6}`,
        ).join(''),
        TIMBER,
        0.7,
      ),
      drawStroke('M52 -85v-8M66 -85v-8M62 -62v-9M45 -64v-9M58 -42v-10', TIMBER, 2.2),
      drawCabin(54, 28, 24, '#7c7f9e'),
      drawMasonry(54, 28, '#7c7f9e'),
      drawPath('M-34 -38l2 -26h10l2 28Z', '#6a6486'),
      drawChimney(-27, -56),
      drawGlow(0, -8, 46, '#ff8a3c', 0.8),
      drawArch(0, 0, 24, 26, toEmissive('#ff8f3a'), '#4e4a6c'),
      drawArch(0, 0, 15, 18, LAMPLIGHT),
      drawPath('M-10 -11H8v3L3 -6v3l3 3H-6l3 -3v-3Q-8 -7 -10 -11Z', '#2b2433'),
      drawStroke('M-3 -41a3.6 3.6 0 1 0 6 0', BRASS, 1.5),
      [
        [5, -16],
        [-4, -19],
        [15, -22],
        [20, -12],
      ].map(([x, y]) => drawCircle(x, y, 0.8, toEmissive('#fff6d0'))),
    ],
  };
}

export function drawFishingHut(color: string): Markup {
  return [
    drawRect(
      -17,
      2,
      29,
      20,
      createGradient([
        [0, color, 0.45],
        [1, color, 0],
      ]),
    ),
    drawAt(0, -3, [
      drawChimney(4, -19),
      drawCabin(22, 17, 8, color),
      drawWindow(4.5, -10, 5),
      drawRect(-8, -13, 6, 13, darkenColor(color, 0.6)),
    ]),
    drawStroke('M-20 0H13q5 0 4 -5', TIMBER, 1.5),
    drawEllipse(24, 8, 6, 2.6, SNOW),
    drawEllipse(24, 8, 4.2, 1.6, '#173a70'),
    drawStroke('M33 8L25 -4V8', TIMBER, 0.6),
  ];
}

export function drawSchool(): Landmark {
  return {
    width: 100,
    height: 84,
    markup: drawAt(10, 0, [
      drawRect(-7, -70, 14, 22, '#fff3dc'),
      drawArch(0, -56, 9, 12, '#3b3560'),
      drawBell(0, -63, 0.8),
      drawAt(0, -70, drawRoof('spire', 21, 17, POSTAL_RED)),
      drawCabin(52, 28, 30, '#f2bd3e'),
      drawArch(0, 0, 11, 19, '#2f7c80', '#fff3dc'),
      drawWindow(-16, -14, 9),
      drawWindow(16, -14, 9),
      drawWindow(-41, -14, 6),
      drawCircle(0, -34, 5, '#fff3dc'),
      drawStroke('M0 -37v3h2.4', TIMBER, 0.9),
      drawAt(-34, 11, drawSledge(POSTAL_RED), { scale: 0.8 }),
      drawAt(26, 12, drawSledge('#2f7c80'), { scale: 0.8 }),
    ]),
  };
}

export function drawNumberOne(): Landmark {
  const bulbs = createSequence(11, (_, ratio) => {
    const [x, y] = [(ratio - 0.5) * 68, -62 + Math.abs(ratio - 0.5) * 62];
    return [drawGlow(x, y, 6, '#ffd27a', 0.8), drawCircle(x, y, 1.2, toEmissive('#fffbe0'))];
  });
  return {
    width: 136,
    height: 84,
    markup: drawAt(8, 0, [
      drawGlow(0, -24, 92, '#ffc878', 0.5),
      drawCabin(72, 36, 28, '#e9b877'),
      drawChimney(-26, -62),
      drawWindow(0, -46, 9),
      drawWindow(-27, -20, 8),
      drawWindow(27, -20, 8),
      drawWindow(-50, -19, 7),
      bulbs,
      drawArch(0, 0, 30, 31, LAMPLIGHT, '#fff3dc'),
      drawPath('M-15 0V-16Q-15 -26 -8 -29V3ZM15 0V-16Q15 -26 8 -29V3Z', POSTAL_RED),
      drawAt(0, -21, drawLantern(), { scale: 0.8 }),
      drawPath(
        'M-8 1H8L20 22H-20Z',
        createGradient([
          [0, LAMPLIGHT, 0.9],
          [1, LAMPLIGHT, 0],
        ]),
      ),
      drawStroke(
        'M-40 -7H-19M-40 3V-8M-33 3V-7M-26 3V-7M-19 3V-8M19 -7H40M40 3V-8M33 3V-7M26 3V-7M19 3V-8',
        '#a8703f',
        1.5,
      ),
      drawPath('M-37 -8.5h13v9l-13 1Z', POSTAL_RED),
      drawStroke('M-36.5 -1.5h12', SNOW, 0.9, 1, '1 1.6'),
      drawAt(52, 8, drawPostbox('M.2 -15.6l1.2 -1v4.6')),
      drawAt(-72, 8, drawLampPost()),
      drawAt(-46, 18, drawSledge('#2f7c80')),
    ]),
  };
}

export function drawBellTower(): Landmark {
  return {
    width: 92,
    height: 104,
    markup: [
      drawAt(-26, -3, [drawChimney(-8, -26), drawCabin(30, 17, 12, '#bf4440'), drawWindow(0, -11)]),
      drawPath('M3 0L10 -58H30L37 0Z', '#9a6444'),
      drawPath('M3 0L10 -58h6L13 0Z', '#5e3e40'),
      drawStroke('M14 -4L33 -28H15L30 -54M35 -4L15 -28L17 -54', TIMBER, 1.3),
      drawRect(10, -80, 20, 22, '#1d2450'),
      drawBell(20, -73, 1.6),
      drawStroke('M10 -80v22M30 -80v22M7 -58H33', '#b98050', 2.4),
      drawAt(20, -79, drawRoof('spire', 36, 27, SNOW)),
      drawStroke('M3 -79H37', POSTAL_RED, 1.8),
    ],
  };
}
