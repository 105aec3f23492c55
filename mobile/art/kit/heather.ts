import { darkenColor, lightenColor } from './color';
import { createSequence } from './geometry';
import type { Species } from './scatter';
import { createGradient, drawPath, drawSoftEllipse } from './svg';

/** A low mound of flowering spikes: heather or, in blue, bluebells. */
export const HEATHER: Species = {
  width: 20,
  height: 9,
  hasShadow: false,
  draw: (random, color) => {
    const traceSpikes = (count: number, span: number, height: number): string =>
      createSequence(count, (_, ratio) => {
        const x = (ratio - 0.5) * span;
        const length =
          height * (0.45 + Math.sin(ratio * Math.PI) * 0.55) * random.between(0.75, 1.15);
        return `M${x - 1.8} 0q-.4 ${-length * 0.6} ${1.8 + x * 0.2} ${-length}Q${x + 2.4} ${-length * 0.5} ${x + 1.8} 0Z`;
      }).join('');
    return [
      drawSoftEllipse(0, 0, 20, 7, darkenColor(color, 0.3), 0.9),
      drawPath(
        traceSpikes(8, 17, 10),
        createGradient([lightenColor(color, 0.3), color, darkenColor(color, 0.3)]),
      ),
    ];
  },
};
