import {
  drawAt,
  drawCircle,
  drawClipped,
  drawPath,
  drawRect,
  drawStroke,
  type Markup,
  createSequence,
} from '../../kit';
import { formatPolar, spreadAngles, traceDots } from '../../kit/outlines';
import { createCaptionStyle, createTitleStyle, drawText } from '../lettering';
import { drawFirs, drawPaper, PAPER } from '../paper';

const VERMILION = '#D9402A';
const INDIGO = '#22385C';
const MIST = '#8FB0B0';

function traceOctagon(radius: number): string {
  return `M${spreadAngles(8)
    .map((angle) => formatPolar(radius, angle + 22.5))
    .join(' ')}Z`;
}

function drawPagoda(): Markup {
  const roof = 'M-68-38Q-36-38-22-58H22Q36-38 68-38Q60-27 40-27H-40Q-60-27-68-38Z';
  const tiers = createSequence(3, (index) =>
    drawAt(
      0,
      -index * 47,
      [
        drawRect(-32, -32, 64, 34, VERMILION),
        drawPath('M-24-22h11v14h-11ZM-6-22h12v14H-6ZM13-22h11v14H13Z', PAPER),
        drawStroke('M-42-5H42M-42 1H42M-42-5v6M42-5v6', VERMILION, 3),
        drawStroke(roof, PAPER, 4),
        drawPath(roof, INDIGO),
      ],
      { scale: 1 - index * 0.11 },
    ),
  );
  return [tiers, drawStroke('M0-138V-184M-7-150H7M-6-158H6M-5-166H5', VERMILION, 3.4)];
}

/** An octagonal station stamp: the pagoda and the waterfall at Nachi. */
export function drawKumanoKodoStamp(): Markup {
  return [
    drawPaper(traceOctagon(216)),
    drawStroke(traceOctagon(198), VERMILION, 8),
    drawClipped(traceOctagon(184), [
      drawCircle(-104, -84, 34, VERMILION),
      drawPath('M-180-10Q-130-66-80-40T10-80Q40-140 96-128T180-90V100H-180Z', MIST),
      drawPath('M30 90L40-70L62-108L128-112L180-70V90Z', INDIGO),
      drawStroke('M56-70l-5 50M64-10l-4 44M136-84l6 44M132-14l6 44M156-50l4 50', MIST, 2.4),
      drawPath('M84-110H108Q112-20 120 70H74Q82-20 84-110Z', PAPER),
      drawStroke('M92-98V-30M101-70L104 10M89-10L87 46M98 20V60', MIST, 2.4),
      drawFirs(
        [
          [62, -102, 34],
          [76, -106, 40],
          [118, -106, 36],
        ],
        INDIGO,
      ),
      drawStroke('M-170-40H-116M-150-26H-100M-10-132H30', PAPER, 10),
      drawFirs(
        [
          [-150, 78, 92],
          [-122, 78, 62],
        ],
        INDIGO,
      ),
      drawAt(-42, 64, drawPagoda(), { scale: 1.05 }),
      drawPath(traceDots(15, '54,72 76,62 98,66 120,60 142,72'), PAPER),
      drawRect(-180, 68, 360, 120, VERMILION),
      drawStroke('M-180 68H180', PAPER, 4),
    ]),
    drawText('Kumano Kodō', 107, createTitleStyle(35, PAPER)),
    drawText('NAKAHECHI', 140, createCaptionStyle(18, PAPER)),
  ];
}
