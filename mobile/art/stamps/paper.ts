/** The paper of a stamp, and the marks that several stamps print on it. */
import { drawAt, drawPath, drawStroke, type Markup, createSequence } from '../kit';
import { spreadAngles } from '../kit/outlines';

export const STAMP_FRAME = { x: -210, y: -210, width: 420, height: 420 };
export const PAPER = '#FAF0D7';

const PAPER_EDGE = '#CDBB92';
const PERFORATION_PITCH = 24;

/** Returns cream paper, with an edge that separates it from a light background. */
export function drawPaper(outline: string): Markup {
  return [
    drawAt(0, 3, drawPath(outline, '#3A2A10', 0.25)),
    drawStroke(outline, PAPER_EDGE, 3),
    drawPath(outline, PAPER),
  ];
}

/** Returns a centred rectangle with `columnCount` by `rowCount` perforations on its sides. */
export function tracePerforatedSheet(columnCount: number, rowCount: number): string {
  const half = PERFORATION_PITCH / 2;
  const radius = half / 2 + 0.5;
  const traceSide = (count: number, x: number, y: number): string => {
    const tooth = `l${x * (half - radius)} ${y * (half - radius)}`;
    const holes =
      `${tooth}a${radius} ${radius} 0 0 0 ${x * radius * 2} ${y * radius * 2}${tooth}`.repeat(
        count,
      );
    return `${tooth}${holes}${tooth}`;
  };
  return (
    `M${-columnCount * half - (half - radius)} ${-rowCount * half - (half - radius)}` +
    `${traceSide(columnCount, 1, 0)}${traceSide(rowCount, 0, 1)}` +
    `${traceSide(columnCount, -1, 0)}${traceSide(rowCount, 0, -1)}Z`
  );
}

/** Returns horizontal engraving from `top` to `bottom`, whose lines thin towards the bottom. */
export function drawHatching(top: number, bottom: number, color: string): Markup {
  return createSequence((bottom - top) / 8, (index, ratio) =>
    drawStroke(`M-210 ${top + index * 8}H210`, color, 4.4 - ratio * 3.8),
  );
}

/** Returns the pilgrim's scallop, about 100 units wide, with its hinge on the origin. */
export function drawScallop(color: string, lineColor: string): Markup {
  const drawPart = (outline: string): Markup => [
    drawPath(outline, color),
    drawStroke(outline, lineColor, 2.4),
  ];
  const ribs = spreadAngles(9, -52, 52).map((rotation) =>
    drawAt(0, 0, drawPart('M0 0L-8-68a8 8 0 0 1 16 0Z'), {
      rotation,
      scale: 1 - Math.abs(rotation) / 300,
    }),
  );
  return [drawPart('M-22-16H22L19 5H-19Z'), ribs];
}

/** Returns firs in one ink, given as `[x, y, height]`. */
export function drawFirs(firs: number[][], color: string): Markup {
  const fir = drawPath('M0-50L8-33H4L12-19H7L16-4H2V3H-2V-4H-16L-7-19H-12L-4-33H-8Z', color);
  return firs.map(([x, y, height]) => drawAt(x, y, fir, { scale: height / 50 }));
}

/** Returns cypresses in one ink, given as `[x, y, height]`. */
export function drawCypresses(cypresses: number[][], color: string): Markup {
  const cypress = drawPath('M0-50C7-34 9-10 4 0H-4C-9-10-7-34 0-50Z', color);
  return cypresses.map(([x, y, height]) => drawAt(x, y, cypress, { scale: height / 50 }));
}

export function drawBirds(x: number, y: number, color: string): Markup {
  return drawAt(x, y, drawStroke('M0 0q6-6 11 1q5-7 11-1M24 15q5-5 8 1q4-6 8-1', color, 2.4));
}
