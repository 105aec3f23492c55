import {
  BUSH,
  createGradient,
  darkenColor,
  drawAt,
  drawPath,
  drawStroke,
  FLOWER_SPIKES,
  lightenColor,
  type Markup,
  createSequence,
} from '../../kit';
import { CREAM, drawPlants, drawShadow, drawTimber, drawTrails, traceTrail } from '../figures';
import { drawVignette } from './backdrop';

function drawBoot(color: string): Markup {
  return [
    drawPath('M-19-56h22v12h-22Z', CREAM),
    drawStroke('M-18-52H2', '#FFD06B', 2.4),
    drawPath(
      'M-22-46H6Q6-26 22-22Q40-19 40-6H-23Q-26-20-21-30Z',
      createGradient([lightenColor(color, 0.15), color]),
    ),
    drawPath(
      'M22-22Q40-19 40-6H18Q17-16 22-22ZM-23-6Q-25-16-23-24Q-8-22-7-6Z',
      darkenColor(color, 0.28),
    ),
    drawStroke('M-21-45H5', darkenColor(color, 0.4), 5),
    drawStroke('M-2-37l9-1M0-30l10-3M4-23l10-5M10-19l8-6', CREAM, 2),
    drawPath('M-24-7H41q2 8-5 8H4l-2-3h-8v3H-24Z', '#3A2A22'),
    drawStroke('M-23-7H40', '#F4D9A4', 1.6),
  ];
}

/** Boots at a closed gate, large enough to read at 84 by 56 points. */
export function drawNoSteps(): Markup {
  const trail = traceTrail('180,244 180,196 160,166 214,148 196,137', 150, 6);
  return drawVignette({ time: 'day', sun: [188, 50], scenery: drawTrails([trail]) }, [
    drawPlants(BUSH, '#3F8B50', '54,180,3.4 306,180,3.4'),
    drawShadow(180, 186, 96),
    createSequence(4, (index) => drawTimber(`M96 ${98 + index * 23}H264`, 9, '#FFF8E6')),
    drawTimber('M102 167L258 98M102 92V172M258 92V172', 9, '#FFF8E6'),
    drawTimber('M84 184V80M276 184V80', 16),
    drawStroke('M252 121H278', '#3A3F4A', 5),
    drawShadow(178, 220, 70),
    drawAt(196, 212, drawBoot('#C9452A'), { scale: 1.25 }),
    drawAt(148, 222, drawBoot('#E8582F'), { scale: 1.35 }),
    drawPlants(FLOWER_SPIKES, '#FFD166', '68,210,1.6 294,210,1.6'),
  ]);
}
