import { darkenColor, lightenColor, toEmissive } from './color';
import { createSequence } from './geometry';
import type { Species } from './scatter';
import { drawAt, drawCircle, drawEllipse, drawGlow, drawPath, drawStroke } from './svg';

const STEM_COLOR = '#3f6b3c';

function definePlant(width: number, height: number, draw: Species['draw']): Species {
  return { width, height, hasShadow: false, draw };
}

export const GRASS = definePlant(8, 6, (random, color) =>
  drawPath(
    createSequence(4, (_, ratio) => {
      const lean = (ratio - 0.5) * 7;
      return `M${lean * 0.4 - 0.6} 0q0 -3 ${lean} ${-random.between(4, 7.5)}Q${lean * 0.5 + 0.6} -3 ${lean * 0.4 + 0.6} 0Z`;
    }).join(''),
    color,
  ),
);

export const FLOWERS = definePlant(10, 5, (random, color) =>
  createSequence(4, () =>
    drawCircle(random.between(-6, 6), random.between(-5, 0), random.between(0.7, 1.3), color),
  ),
);

/** Foxglove, lupin or lavender. */
export const FLOWER_SPIKES = definePlant(12, 22, (random, color) =>
  createSequence(3, (index) =>
    drawAt(
      (index - 1) * 3,
      0,
      [
        drawStroke('M0 0V-18M0 -1l-3 -4M0 -1l3 -4', STEM_COLOR, 0.9),
        createSequence(7, (floret, ratio) =>
          drawEllipse(
            (floret % 2 ? 1 : -1) * (1.1 - ratio),
            -8 - ratio * 13,
            2 - ratio,
            1.5,
            lightenColor(color, ratio * 0.15),
          ),
        ),
      ],
      { rotation: (index - 1) * 11, scale: random.between(0.7, 1.05) },
    ),
  ),
);

export const FERN = definePlant(28, 18, (random, color) =>
  [-68, 66, -38, 36, -4].map((rotation, index) => {
    const tone = index < 2 ? darkenColor(color, 0.2) : lightenColor(color, rotation > 0 ? 0.18 : 0);
    const leaflets = createSequence(7, (_, ratio) => {
      const reach = 4 * (1 - ratio * 0.8);
      const y = -4 - ratio * 13;
      return `M0 ${y + 1.2}L${-reach} ${y - 1.6}L0 ${y - 1.4}L${reach} ${y - 1.6}Z`;
    });
    return drawAt(0, 0, [drawStroke('M0 0V-19', tone, 0.6), drawPath(leaflets.join(''), tone)], {
      rotation: rotation + random.between(-7, 7),
      scale: random.between(0.85, 1.1),
    });
  }),
);

export const REEDS = definePlant(12, 18, (random, color) =>
  createSequence(5, (index, ratio) => {
    const tipX = (ratio - 0.5) * 12;
    const tipY = -random.between(10, 18);
    return [
      drawStroke(`M${tipX * 0.4} 0Q${tipX * 0.5} -8 ${tipX} ${tipY}`, color, 0.8),
      index % 2 === 1 ? drawStroke(`M${tipX} ${tipY}v3`, '#6b4a32', 1.8) : '',
    ];
  }),
);

export const GLOWING_MUSHROOMS = definePlant(14, 10, (random, color) => [
  drawGlow(0, -4, 16, color, 0.4),
  [-4.5, 4.5, 0].map((x) =>
    drawAt(
      x,
      0,
      [
        drawStroke('M0 0V-6', '#f2ecff', 1.3),
        drawPath('M-4 -5Q-3.4 -9.4 0 -9.4T4 -5Q0 -4 -4 -5Z', toEmissive(color)),
      ],
      {
        scale: x === 0 ? 1 : random.between(0.5, 0.75),
        rotation: x * 3,
      },
    ),
  ),
]);
