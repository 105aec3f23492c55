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
import { traceSparkle, traceSunburst } from '../../kit/outlines';
import { createCaptionStyle, createTitleStyle, drawText } from '../lettering';
import { drawCypresses, drawPaper, drawScallop, PAPER } from '../paper';

const CRIMSON = '#A3222B';
const GOLD = '#EDB13C';
const UMBER = '#4A2A22';
const SHIELD =
  'M-172-186Q-80-172 0-202Q80-172 172-186V20C172 120 80 172 0 202C-80 172-172 120-172 20Z';

/** A shield: the road across the Meseta, with a scallop rising as its sun. */
export function drawCaminoFrancesStamp(): Markup {
  const pilgrim = [
    drawPath(
      'M-7-50Q-16-36-17-14H-7L-10 0H-3L1-14L6 0H13L9-14H13L8-48ZM-16-56Q0-62 16-56Q0-52-16-56ZM-7-57Q0-72 7-57ZM-8-47q-14 0-12 20h8Z',
      UMBER,
    ),
    drawCircle(0, -52, 6, UMBER),
    drawStroke('M22-66L20 0M4-42L20-36', UMBER, 3),
  ];
  return [
    drawPaper(SHIELD),
    drawAt(0, 0, drawStroke(SHIELD, CRIMSON, 5), { scale: 0.925 }),
    drawAt(
      0,
      0,
      drawClipped(SHIELD, [
        drawAt(0, 44, drawPath(traceSunburst(300, 26), GOLD, 0.4)),
        drawAt(0, 52, drawScallop(GOLD, CRIMSON), { scale: 1.5 }),
        drawPath('M-180 20L-140-10L-112 14L-92 4L-50 44H60Q120 14 180 22V90H-180Z', '#CC7C60'),
        drawPath('M-180 50Q-80 36 0 44T180 42V210H-180Z', GOLD),
        createSequence(15, (index) =>
          drawStroke(`M${(index - 7) * 22} 52L${(index - 7) * 64} 200`, CRIMSON, 1.6, 0.55),
        ),
        drawPath('M-180 118Q-60 92 20 128T180 110V210H-180Z', CRIMSON),
        drawPath(
          'M-3 44C-44 62 34 70 12 92S-70 130-44 210H50C-10 140 74 122 56 88S-14 62 5 44Z',
          PAPER,
        ),
        drawCypresses(
          [
            [104, 52, 46],
            [122, 54, 60],
            [140, 54, 42],
          ],
          UMBER,
        ),
        drawPath('M-128 56V30H-104V12L-95 2L-86 12V56Z', UMBER),
        drawArch(-95, 26, 6, 11, PAPER),
        drawAt(-2, 160, pilgrim, { scale: 1.1 }),
        drawRect(-180, -210, 360, 136, CRIMSON),
        drawStroke('M-180-74H180', PAPER, 5),
      ]),
      { scale: 0.87 },
    ),
    drawText('CAMINO', -129, createCaptionStyle(24, '#FFD98A')),
    drawText('Francés', -79, createTitleStyle(56, PAPER)),
    drawPath(traceSparkle(-92, -137, 9) + traceSparkle(92, -137, 9), '#FFD98A'),
  ];
}
