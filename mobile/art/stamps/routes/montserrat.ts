import {
  drawArcade,
  drawArch,
  drawAt,
  drawCircle,
  drawClipped,
  drawPath,
  drawRect,
  drawStroke,
  type Markup,
  createSequence,
} from '../../kit';
import { traceDots } from '../../kit/outlines';
import { createCaptionStyle, createTitleStyle, drawText } from '../lettering';
import { drawCypresses, drawHatching, drawPaper, PAPER } from '../paper';

const WINE = '#7C2D3A';
const STONE = '#E6D2B0';
const SHADE = '#A8909C';
const GREEN = '#3F6B4A';
const WINDOW = 'M-146 96V-40a146 146 0 0 1 292 0V96Z';

/** Rock pinnacles from back to front, as `[x, top, width]`. */
const PINNACLES = [
  [-64, -112, 40],
  [10, -146, 38],
  [-26, -130, 42],
  [48, -116, 42],
  [-102, -78, 44],
  [88, -88, 42],
  [124, -48, 46],
  [-134, -36, 42],
  [-50, -62, 44],
  [30, -70, 46],
  [-8, -48, 38],
  [72, -32, 40],
  [-92, -20, 40],
];

function drawPinnacle([x, top, width]: number[], index: number): Markup {
  const outline =
    'M-34 220L-29 96Q-31 78-24 70Q-27 48-19 40Q-20 16-11 8Q-4-4 5 3Q13 8 14 26Q23 32 21 54Q29 64 27 92L36 220Z';
  const crag = [
    drawPath(outline, index % 3 === 0 ? PAPER : STONE),
    drawClipped(outline, drawPath('M-2-4Q-9 20-4 38Q-13 54-7 72Q-15 100-8 220H-40V-4Z', SHADE)),
    drawStroke('M14 26l-9 3M21 54l-12 4M-19 40l10-2M-24 70l12-2M10 70l2 26', WINE, 1.8),
    drawStroke(outline, WINE, 2.6),
  ];
  return drawAt(x, top, crag, { scale: width / 42, rotation: x / 40 });
}

function drawMonastery(): Markup {
  const walls = 'M-84 66V16H-22V-14H4V24H80V66Z';
  return [
    drawPath(walls, PAPER),
    drawStroke(`${walls}M-22 16V66M4 24V66`, WINE, 3),
    drawPath('M-89 17l8-11H-22V17ZM4 25V14H77l8 11ZM-26-13L-9-28L8-13Z', WINE),
    drawArcade(-9, 6, 20, 2, 13, WINE),
    createSequence(3, (row) => drawArcade(-53, 32 + row * 13, 54, 5, 8, WINE)),
    drawArcade(42, 40, 66, 6, 8, WINE),
    drawArcade(42, 66, 66, 3, 19, WINE),
    drawArch(-9, 42, 7, 15, WINE),
  ];
}

/** An arched stamp: the monastery under the pinnacles. */
export function drawMontserratStamp(): Markup {
  return [
    drawPaper('M-170 188V-34a170 170 0 0 1 340 0V188q0 12-12 12H-158q-12 0-12-12Z'),
    drawStroke('M-156 186V-36a156 156 0 0 1 312 0V186Z', WINE, 4),
    drawClipped(WINDOW, [
      drawRect(-150, -190, 300, 220, '#F0A860'),
      drawHatching(-186, -20, '#E07850'),
      drawCircle(76, -126, 24, PAPER),
      PINNACLES.map(drawPinnacle),
      drawPath(
        traceDots(26, '-128,42 -92,22 -54,14 -16,12 24,12 62,16 98,28 132,44 -100,56 96,56'),
        GREEN,
      ),
      drawMonastery(),
      drawPath('M-150 60Q-60 70 0 67T150 58V100H-150Z', GREEN),
      drawPath(traceDots(20, '-138,52 -112,62 140,50 118,62'), GREEN),
      drawCypresses(
        [
          [-98, 76, 62],
          [96, 76, 66],
          [112, 74, 48],
        ],
        '#9CB070',
      ),
      drawStroke('M-60 82H60', PAPER, 3, 1, '12 8'),
    ]),
    drawStroke(WINDOW, WINE, 2),
    drawText('Montserrat', 145, createTitleStyle(48, WINE)),
    drawText('CATALUNYA', 173, createCaptionStyle(18, GREEN)),
  ];
}
