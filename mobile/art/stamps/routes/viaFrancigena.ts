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
import { traceEllipse } from '../../kit/outlines';
import { createCaptionStyle, createTitleStyle, drawText } from '../lettering';
import { drawBirds, drawCypresses, drawHatching, drawPaper, PAPER } from '../paper';

const SIENNA = '#9C4222';
const OLIVE = '#4C5A26';
const WHEAT = '#E8B654';

/** The towers of San Gimignano, as `[x, top, width]`. */
const TOWERS = [
  [-62, -58, 15],
  [-38, -88, 17],
  [-10, -112, 20],
  [20, -76, 15],
  [40, -92, 15],
  [64, -52, 16],
];

function drawTown(): Markup {
  return [
    TOWERS.map(([x, top, width]) => [
      drawRect(x - width / 2, top, width, -top, SIENNA),
      drawRect(x - width / 2 - 2, top, width + 4, 5, SIENNA),
      drawArch(x, top + 20, 5, 10, PAPER),
      drawRect(x - 1.5, top + 32, 3, 6, PAPER),
    ]),
    [
      [-68, 6],
      [66, 6],
      [-36, -4],
      [34, -4],
      [0, 2],
    ].map(([x, y]) =>
      drawAt(x, y, [
        drawPath('M-17 8V-16H17V8Z', PAPER),
        drawStroke('M-17 8V-16H17V8', SIENNA, 2),
        drawPath('M-21-15L0-26L21-15Z', SIENNA),
        drawArcade(0, -2, 28, 3, 8, SIENNA),
      ]),
    ),
  ];
}

/** An oval pilgrim's stamp: a white road and cypresses below a town of towers. */
export function drawViaFrancigenaStamp(): Markup {
  const vineyard = 'M-200 30Q-90 20 10 70L0 160H-200Z';
  return [
    drawPaper(traceEllipse(0, 0, 205, 180)),
    drawStroke(traceEllipse(0, 0, 192, 167), SIENNA, 4),
    drawStroke(traceEllipse(0, 0, 183, 158), SIENNA, 4, 1, '0.1 9'),
    drawClipped(traceEllipse(0, 0, 174, 149), [
      drawHatching(-148, -10, '#F4D49C'),
      drawCircle(0, -58, 74, WHEAT),
      drawPath('M-180-14Q-130-34-80-6H90Q140-30 180-18V60H-180Z', '#C8B878'),
      drawAt(0, -14, drawTown()),
      drawPath('M-180 36Q-80-8 0-8T180 30V160H-180Z', '#98A04C'),
      drawPath('M0 60Q100 14 200 22V160H0Z', WHEAT),
      drawPath(vineyard, OLIVE),
      drawClipped(
        vineyard,
        createSequence(9, (index) => drawStroke(`M${-150 + index * 22} 20l-60 70`, '#98A04C', 4)),
      ),
      drawPath('M-2-8C-30 8 60 14 34 32S-24 50-20 80H34C10 56 76 50 62 26S-8 6 6-8Z', PAPER),
      drawCypresses(
        [
          [66, 16, 32],
          [82, 32, 44],
          [102, 50, 58],
          [128, 66, 78],
          [-112, 14, 44],
          [-128, 20, 34],
        ],
        OLIVE,
      ),
      drawBirds(92, -76, SIENNA),
      drawRect(-180, 100, 360, 60, OLIVE),
    ]),
    drawPath('M-200 74H200L186 94L200 114H-200L-186 94Z', '#6C2A14'),
    drawStroke('M-172 62H172V114H-172Z', PAPER, 5),
    drawRect(-172, 62, 344, 52, SIENNA),
    drawText('Via Francigena', 101, createTitleStyle(41, PAPER)),
    drawText('TOSCANA', 137, createCaptionStyle(16, PAPER)),
  ];
}
