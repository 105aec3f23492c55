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
import { traceSunburst } from '../../kit/outlines';
import { createCaptionStyle, createTitleStyle, drawText } from '../lettering';
import { drawPaper, PAPER } from '../paper';

const MAGENTA = '#B02A5C';
const GREEN = '#1F6450';
const LIME = '#9CB85C';
const GOLD = '#F2B236';

/** Returns the outline of the Andean stepped cross, reaching `reach` units from its centre. */
function traceSteppedCross(reach: number): string {
  const [arm, corner] = [reach - 76, reach - 38];
  return (
    `M${-arm} ${-reach}H${arm}V${-corner}H${corner}V${-arm}H${reach}V${arm}H${corner}V${corner}H${arm}V${reach}` +
    `H${-arm}V${corner}H${-corner}V${arm}H${-reach}V${-arm}H${-corner}V${-corner}H${-arm}Z`
  );
}

function drawLlama(): Markup {
  const body =
    'M-26 0V-22Q-34-26-32-38Q-38-40-36-47Q-30-48-26-44H8L10-76L9-90L15-81L18-90L20-79L32-73V-66L22-64Q26-36 18-24V0H12L10-20H-16L-20 0Z';
  return [
    drawStroke(body, GREEN, 5),
    drawPath(body, PAPER),
    drawRect(-18, -45, 22, 18, MAGENTA),
    drawStroke('M-16-33l4-5l5 5l5-5l4 5', GOLD, 2),
    drawCircle(20, -73, 1.7, GREEN),
  ];
}

/** A stepped cross: Machu Picchu at sunrise, with a llama. */
export function drawIncaTrailStamp(): Markup {
  const house = [
    drawPath('M-13 0V-16L0-31L13-16V0Z', PAPER),
    drawStroke('M-13 0V-16L0-31L13-16V0Z', GREEN, 2.4),
    drawPath('M-4 0L-3-14H3L4 0Z', GREEN),
  ];
  return [
    drawPaper(traceSteppedCross(200)),
    drawStroke(traceSteppedCross(186), MAGENTA, 6),
    drawClipped(traceSteppedCross(176), [
      drawAt(-72, -78, [drawPath(traceSunburst(320, 20), GOLD, 0.4), drawCircle(0, 0, 36, GOLD)]),
      drawPath('M-180-10L-140-50L-100-14L120-30L150-66L180-40V90H-180Z', '#DD8C9C'),
      drawPath(
        'M-130 40C-90 10-84-50-58-50C-40-50-38-28-24-34C-8-80 0-152 36-152C72-150 76-50 160 30V90H-130Z',
        GREEN,
      ),
      drawStroke(
        'M40-138Q48-110 44-92M56-108Q62-80 76-58M32-76Q40-56 38-40M58-56Q68-32 88-16M-54-38q8 14 6 28M96-24l22 28',
        LIME,
        4,
      ),
      createSequence(5, (index) => {
        const [half, y] = [100 + index * 22, 14 + index * 13];
        return [
          drawRect(-half, y, half * 2, 16, LIME),
          drawStroke(`M${-half} ${y + 9}Q0 ${y + 15} ${half} ${y + 9}`, GREEN, 4, 1, '11 5'),
        ];
      }),
      [
        [-14, 16],
        [18, 12],
        [50, 17],
        [82, 20],
      ].map(([x, y]) => drawAt(x, y, house)),
      drawAt(-112, 72, drawLlama(), { scale: 1.08 }),
      drawRect(-180, 76, 360, 110, MAGENTA),
      drawStroke('M-180 76H180', PAPER, 4),
    ]),
    drawText('Inca Trail', 124, createTitleStyle(47, PAPER)),
    drawText('MACHU PICCHU', 158, createCaptionStyle(17, '#FFD98A')),
  ];
}
