import { drawAt, drawCircle, drawClipped, drawPath, drawStroke, type Markup } from '../../kit';
import { formatPolar, spreadAngles, traceRays } from '../../kit/outlines';
import { createTitleStyle, drawText } from '../lettering';
import { drawFirs, drawHatching, drawPaper, PAPER } from '../paper';

const PURPLE = '#55357E';
const HEATHER = '#B48CC8';
const PINE = '#1F4A44';

function traceHexagon(radius: number): string {
  return `M${spreadAngles(6)
    .map((angle) => formatPolar(radius, angle))
    .join(' ')}Z`;
}

function drawThistle(): Markup {
  const leaf = drawPath(
    'M0 22L-12 8L-14 14L-26 2L-26 9L-42 2L-32 18L-26 16L-20 26L-14 22L0 30Z',
    PAPER,
  );
  return [
    drawAt(0, 0, drawStroke(traceRays(10, 28, spreadAngles(7, -36, 36)), HEATHER, 3.6)),
    drawCircle(0, 0, 12, PAPER),
    drawStroke('M-8-6L6 9M0-10L10 2M8-6L-6 9M0-10L-10 2', PINE, 1.3),
    drawStroke('M0 10V34', PAPER, 3.6),
    leaf,
    drawAt(0, 0, leaf, { isFlipped: true }),
  ];
}

/** A hexagon like the route's waymarks: a cottage under Buachaille Etive Mòr, and a thistle. */
export function drawWestHighlandWayStamp(): Markup {
  return [
    drawPaper(traceHexagon(204)),
    drawStroke(traceHexagon(188), PINE, 5),
    drawClipped(traceHexagon(177), [
      drawHatching(-176, -30, '#D8C0DC'),
      drawCircle(84, -78, 24, '#EDB04C'),
      drawPath('M-160-30L-112-72L-60-30L70-30L124-58L160-30V30H-160Z', HEATHER),
      drawPath('M-140 14L-74-52L-52-88L-12-138L20-104L34-98L64-50L136 14Z', PURPLE),
      drawPath(
        'M-12-138L20-104L34-98L64-50L136 14H70L36-40L30-14L10-70L0-56L-4-96L-16-108Z',
        HEATHER,
      ),
      drawPath('M-12-138L14-110L2-114L-2-100L-14-114L-26-102L-28-112L-36-108Z', PAPER),
      drawStroke('M-40-80l-10 36l-18 22M-22-70l-2 40', HEATHER, 2.4),
      drawPath('M-160 6Q-60-8 20 6T160 2V190H-160Z', PINE),
      drawFirs(
        [
          [96, 10, 52],
          [120, 10, 66],
          [142, 10, 46],
          [-132, 8, 48],
        ],
        PINE,
      ),
      drawAt(-62, 16, [
        drawPath('M-32 0V-38h7v6H25v-6h7V0Z', PAPER),
        drawPath('M-35-17L-28-32H28L35-17ZM-4 0V-13H4V0ZM-22-12h8v7h-8ZM14-12h8v7h-8Z', PINE),
      ]),
    ]),
    drawText('West Highland', 58, createTitleStyle(38, PAPER)),
    drawText('Way', 95, createTitleStyle(38, PAPER)),
    drawAt(0, 133, drawThistle(), { scale: 0.85 }),
  ];
}
