import {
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
import { createCaptionStyle, createTitleStyle, drawText } from '../lettering';
import { drawBirds, drawHatching, drawPaper, PAPER, tracePerforatedSheet } from '../paper';

const NAVY = '#12455E';
const TURQUOISE = '#2FB0B4';
const CORAL = '#EE7B54';
const WINDOW = 'M-178-130H178V78H-178Z';

function drawHeadland(): Markup {
  const cliff = 'M-180-26L-112-30L-62-14L-50 14L-34 26L-28 56L-6 80H-180Z';
  return [
    drawPath(cliff, CORAL),
    drawStroke(
      'M-62-12L-76 20L-66 44M-36 28L-52 52L-46 78M-110 30L-120 56L-108 78M-152 36l-8 30',
      NAVY,
      2.4,
    ),
    drawStroke('M-180 26C-130 28-80 6-116-4S-110-22-88-21', PAPER, 6),
    drawPath('M-98-22l3-40h-3v-9h6v4h5v-4h6v4h5v-4h6v9h-3l3 46Z', PAPER),
    drawStroke('M-98-22l3-40h-3v-9h6v4h5v-4h6v4h5v-4h6v9h-3l3 46Z', NAVY, 2.4),
    drawArch(-84, -42, 6, 11, NAVY),
    drawStroke('M-156-24Q-160-60-138-92M-152-62l-16-26M-148-74l34-22', NAVY, 6),
    drawPath('M-190-84q-4-22 22-22q10-20 38-12q26-10 38 8q24 0 22 18q-50 12-120 8Z', NAVY),
  ];
}

/** A wide postage stamp: a cove, a watchtower and a lateen sail. */
export function drawCamiDeRondaStamp(): Markup {
  return [
    drawPaper(tracePerforatedSheet(16, 12)),
    drawClipped(WINDOW, [
      drawHatching(-128, -14, '#F8D09A'),
      drawRect(82, -130, 96, 54, PAPER),
      drawCircle(122, -22, 42, CORAL),
      drawRect(-180, -16, 360, 100, TURQUOISE),
      createSequence(5, (row) =>
        drawStroke(
          `M${-90 + (row % 2) * 14} ${row * 17}${'q14 8 28 0'.repeat(10)}`,
          PAPER,
          1.4 + row * 0.4,
        ),
      ),
      drawHeadland(),
      drawAt(42, 44, [
        drawPath('M-46-16L30-116Q44-60 32-14Z', PAPER),
        drawStroke('M-46-16L30-116Q44-60 32-14ZM0-6V-80M-52-8L34-121', NAVY, 2.6),
        drawPath('M-46-8Q0 0 46-12Q40 12 24 13H-28Q-42 8-46-8Z', NAVY),
        drawStroke('M-38 0Q0 6 38-3', CORAL, 3),
      ]),
      drawBirds(-24, -98, NAVY),
    ]),
    drawStroke(WINDOW, NAVY, 4),
    drawText('Camí de Ronda', 122, createTitleStyle(44, NAVY)),
    drawAt(130, 0, drawText('COSTA', -104, createCaptionStyle(17, NAVY))),
    drawAt(130, 0, drawText('BRAVA', -85, createCaptionStyle(17, NAVY))),
  ];
}
