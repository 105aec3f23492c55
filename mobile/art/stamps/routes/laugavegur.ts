import {
  drawAt,
  drawClipped,
  drawPath,
  drawRect,
  drawStroke,
  type Markup,
  createSequence,
} from '../../kit';
import { createCaptionStyle, createTitleStyle, drawText } from '../lettering';
import { drawHatching, drawPaper, PAPER, tracePerforatedSheet } from '../paper';

const BASALT = '#2B2E38';
const OCHRE = '#E5A23C';
const RUST = '#C8532F';
const MOSS = '#7FA04E';
const ICE = '#8CC4D4';
const WINDOW = 'M-142-178H142V116H-142Z';

/** Returns a rhyolite ridge with its summit at (`x`, `y`), in strata of `colors`. */
function drawStripedHill(x: number, y: number, colors: string[]): Markup {
  const outline = 'M-190 170L-130 76L-92 44L-66 50L-30 12L0 0L26 22L52 26L96 78L190 170Z';
  const strata = createSequence(9, (index) =>
    drawPath(
      `M-200 ${index * 19 + 24}q60 10 110-22t90-14t80-18t120-10V200H-200Z`,
      colors[index % colors.length],
    ),
  );
  return drawAt(x, y, [
    drawClipped(outline, [strata, drawPath('M0 0L-10 40L12 66L-4 110L20 170H190V0Z', BASALT, 0.2)]),
    drawStroke(outline, BASALT, 3),
  ]);
}

/** A tall postage stamp: striped hills, steam and a hut. */
export function drawLaugavegurStamp(): Markup {
  return [
    drawPaper(tracePerforatedSheet(13, 16)),
    drawClipped(WINDOW, [
      drawRect(-150, -180, 300, 56, ICE),
      drawHatching(-120, -40, ICE),
      drawStripedHill(78, -126, [PAPER, '#EBB8A0', RUST]),
      drawStripedHill(-62, -98, [OCHRE, RUST, '#F2CE8A']),
      drawStripedHill(128, -36, [MOSS, '#C4C878']),
      drawPath('M-150 40Q-60 20 20 52T150 60V120H-150Z', MOSS),
      drawPath('M-150 76l24-10l18 8l26-6l30 12l40-4l44 8l40-10l34 6l44-8V120H-150Z', BASALT),
      drawPath('M-104 76Q-60 84-70 94T10 104L30 120H-70Q-120 104-96 94T-104 76Z', ICE),
      drawStroke('M-102 68C-122 46-88 36-104 10M-86 66C-100 48-72 40-84 20', PAPER, 7),
      drawAt(46, 80, [
        drawPath('M-44 0V-24L-24-50L-4-24H44V0Z', PAPER),
        drawPath('M-24-50H30L50-22H-3Z', RUST),
        drawStroke('M-44 0V-24L-24-50H30L50-22H44V0ZM-24-50L-3-22H44M-4-22V0', BASALT, 3),
        drawPath('M-29 0V-18h10V0ZM6-16h10v9H6ZM24-16h10v9H24Z', BASALT),
      ]),
    ]),
    drawStroke(WINDOW, BASALT, 4),
    drawAt(-78, 0, drawText('ÍSLAND', -144, createCaptionStyle(22, BASALT))),
    drawText('Laugavegur', 163, createTitleStyle(47, BASALT)),
  ];
}
