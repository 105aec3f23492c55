import {
  BIRCH,
  createGradient,
  darkenColor,
  drawAt,
  drawPath,
  drawStroke,
  FLOWER_SPIKES,
  FLOWERS,
  type Markup,
  createSequence,
} from '../../kit';
import { CREAM, drawBackpack, drawPlants, drawShadow } from '../figures';
import { drawVignette } from './backdrop';

function drawPage(color: string): Markup {
  return [
    drawPath(
      'M0 0Q30-10 66-3L60-84Q28-92 0-80Z',
      createGradient(
        [
          [0, darkenColor(color, 0.14)],
          [0.25, color],
        ],
        'right',
      ),
    ),
    createSequence(5, (index) =>
      drawStroke(`M10 ${-66 + index * 12.5}q20-6 ${42 + index}-2`, '#CDBE9C', 0.9),
    ),
  ];
}

/** A blank notebook, propped against the walker's pack. */
export function drawNoJournal(): Markup {
  return drawVignette({ time: 'day', sun: [92, 56] }, [
    drawPlants(BIRCH, '#8CC463', '316,180,2.3'),
    drawAt(244, 198, drawBackpack(), { scale: 1.6, rotation: 3 }),
    drawShadow(138, 210, 74),
    drawAt(
      142,
      206,
      [
        drawPath('M-73 3L-66-84H66L73 3Q30 0 8 6H-8Q-30 0-73 3Z', '#17583F'),
        drawPath('M-69 0L-63-82H63L69 0Q30-5 0 3Q-30-5-69 0Z', '#E4D5B0'),
        drawPage('#FFFBF0'),
        drawAt(0, 0, drawPage(CREAM), { isFlipped: true }),
        drawPath('M-1-80H3L8 16L3 12L-1 17Z', '#E8492B'),
      ],
      { rotation: -4, scale: 1.05 },
    ),
    drawAt(
      206,
      220,
      [
        drawPath('M0-3H52V3H0Z', '#F96643'),
        drawPath('M0 1H52V3H0Z', '#BD3520'),
        drawPath('M0-3L-11 0L0 3ZM52-3h6v6h-6Z', CREAM),
        drawPath('M-7-1.2L-11.5 0L-7 1.2Z', '#2F3F59'),
      ],
      { rotation: -9 },
    ),
    drawPlants(FLOWER_SPIKES, '#F29BB5', '56,198,1.8 300,202,1.3'),
    drawPlants(FLOWERS, '#FFFFFF', '88,221,1.5 284,218,1.5 36,186,1.2'),
  ]);
}
