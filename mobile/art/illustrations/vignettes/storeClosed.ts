import {
  BUSH,
  createGradient,
  CYPRESS,
  darkenColor,
  drawAt,
  drawLantern,
  drawPath,
  drawRect,
  drawStroke,
  FERN,
  FLOWERS,
  lightenColor,
  type Markup,
  createSequence,
} from '../../kit';
import { traceSparkle } from '../../kit/outlines';
import { CREAM, drawPlants, drawShadow, drawTimber, WOOD } from '../figures';
import { drawVignette } from './backdrop';

const STRIPE_COUNT = 7;

function drawAwning(): Markup {
  return createSequence(STRIPE_COUNT, (index) => {
    const color = index % 2 === 0 ? '#E8583B' : CREAM;
    const [top, bottom] = [110 + index * 20, 89 + index * 26];
    return [
      drawPath(
        `M${top} 52h20L${bottom + 26} 88h-26Z`,
        createGradient([darkenColor(color, 0.12), color]),
      ),
      drawPath(`M${bottom} 88h26v5a13 11 0 0 1-26 0Z`, darkenColor(color, 0.14)),
    ];
  });
}

/** A market stall with its shutter down. */
export function drawStoreClosed(): Markup {
  return drawVignette({ time: 'dusk', sun: [64, 104] }, [
    drawPlants(CYPRESS, '#35705F', '312,184,2.2 330,188,1.5'),
    drawShadow(176, 208, 104),
    drawRect(108, 86, 144, 76, '#5FA7A0'),
    createSequence(9, (index) => drawRect(108, 91 + index * 8, 144, 1.6, '#2F6E70')),
    drawRect(
      108,
      86,
      144,
      36,
      createGradient([
        [0.3, '#1B2A44', 0.65],
        [1, '#1B2A44', 0],
      ]),
    ),
    drawRect(104, 162, 152, 44, createGradient([darkenColor(WOOD, 0.35), WOOD])),
    createSequence(7, (index) => drawRect(122 + index * 19, 162, 1.2, 44, darkenColor(WOOD, 0.5))),
    drawTimber('M106 204V90M254 204V90', 8),
    drawTimber('M96 162H264', 8, lightenColor(WOOD, 0.2)),
    drawAwning(),
    drawTimber('M106 51H254', 6),
    drawAt(
      180,
      112,
      [
        drawStroke('M-14 12L0 0L14 12', CREAM, 1.2),
        drawPath('M-19 11h38q3 0 3 3v20q0 3-3 3h-38q-3 0-3-3V14q0-3 3-3Z', CREAM),
        drawPath('M-1 15a9 9 0 1 0 9 12a8 8 0 0 1-9-12Z', '#6A58A8'),
        drawPath(traceSparkle(8, 19, 3.5), '#DB9327'),
      ],
      { rotation: -5 },
    ),
    drawStroke('M270 96v14', '#2B2433', 1.2),
    drawAt(270, 119, drawLantern(), { scale: 1.7 }),
    drawPlants(BUSH, '#58A583', '78,190,2'),
    drawPath('M62 188H94L89 212H67Z', createGradient(['#B0532F', '#DD7C4A'], 'right')),
    drawTimber('M62 189H94', 5, '#DD7C4A'),
    drawPlants(FLOWERS, '#FFD9E0', '72,180,1.5 85,184,1.4'),
    drawPlants(FERN, '#58A583', '278,214,1.5'),
  ]);
}
