import * as kit from '../../kit';
import { traceEllipse } from '../../kit/outlines';

export const GLOWWORM_COLOR = '#7dffe0';

/** Returns path data for a dripstone rooted at (`x`, `y`). A negative `length` points it up. */
export function traceDripstone(x: number, y: number, width: number, length: number): string {
  const root = -Math.sign(length) * 6;
  return `M${x - width} ${y + root}Q${x - width * 0.34} ${y + length * 0.08} ${x - width * 0.28} ${y + length * 0.42}Q${x - width * 0.1} ${y + length * 0.6} ${x - 0.5} ${y + length}h1Q${x + width * 0.16} ${y + length * 0.55} ${x + width * 0.3} ${y + length * 0.36}Q${x + width * 0.36} ${y + length * 0.08} ${x + width} ${y + root}Z`;
}

export const STALAGMITES: kit.Species = {
  width: 20,
  height: 28,
  hasShadow: true,
  draw: (random, color) =>
    [
      [0, 6, 30],
      [-7, 4, 15],
      [6, 4, 11],
    ].map(([x, half, maxHeight]) => {
      const height = maxHeight * random.between(0.7, 1.1);
      return kit.drawPath(
        `M${x - half} 0Q${x - half * 0.5} ${-height * 0.3} ${x - 1.4} ${-height}q1.4 -2.4 2.8 0Q${x + half * 0.5} ${-height * 0.3} ${x + half} 0q${-half} 3 ${-half * 2} 0Z`,
        kit.createGradient(
          [kit.darkenColor(color, 0.5), color, kit.lightenColor(color, 0.3)],
          'right',
        ),
      );
    }),
};

/** Returns a pointed prism with three visible faces. */
export function drawCrystal(width: number, height: number, color: string): kit.Markup {
  const half = width / 2;
  const shoulderY = -height + width * 0.8;
  const createFill = (tone: string): string =>
    kit.createGradient([tone, kit.darkenColor(tone, 0.45)]);
  return [
    kit.drawPath(
      `M${-half} 0V${shoulderY}L0 ${-height}L${half} ${shoulderY}V0L0 2Z`,
      createFill(kit.darkenColor(color, 0.3)),
    ),
    kit.drawPath(`M${-half * 0.4} 1.4V${shoulderY + 2}H${half * 0.4}V1.4Z`, createFill(color)),
    kit.drawPath(
      `M${half * 0.4} 1.4V${shoulderY + 2}L${half} ${shoulderY}V0Z`,
      createFill(kit.mixColors(color, '#ffffff', 0.5)),
    ),
    kit.drawPath(
      `M${-half * 0.4} ${shoulderY + 2}L0 ${-height}L${half} ${shoulderY}L${half * 0.4} ${shoulderY + 2}Z`,
      kit.mixColors(color, '#ffffff', 0.75),
    ),
  ];
}

export const CRYSTALS: kit.Species = {
  width: 20,
  height: 20,
  hasShadow: false,
  draw: (random, color) => [
    kit.drawGlow(0, -8, 24, color, 0.4),
    [-34, 30, -4].map((rotation) =>
      kit.drawAt(
        rotation / 10,
        0,
        drawCrystal(6, random.between(16, 24) - Math.abs(rotation) / 5, color),
        { rotation },
      ),
    ),
  ],
};

export function drawGlowworm(
  x: number,
  y: number,
  radius: number,
  color = GLOWWORM_COLOR,
): kit.Markup {
  return [
    kit.drawGlow(x, y, radius * 5.5, color, 0.55),
    kit.drawCircle(x, y, radius, kit.toEmissive(kit.mixColors(color, '#ffffff', 0.6))),
  ];
}

/** Returns a beaded thread that hangs `length` units from (`x`, `y`). */
export function drawThread(x: number, y: number, length: number): kit.Markup {
  return [
    kit.drawStroke(`M${x} ${y}v${length}`, GLOWWORM_COLOR, 0.4, 0.4),
    kit.drawStroke(`M${x} ${y}v${length}`, GLOWWORM_COLOR, 1.2, 0.7, '0.1 5'),
    drawGlowworm(x, y + length, 1.1),
  ];
}

export function drawAmmonite(color: string): kit.Markup {
  const getPoint = (ratio: number, reach: number): kit.Pair => [
    Math.cos(ratio * 15) * reach * 12 ** ratio,
    Math.sin(ratio * 15) * reach * 12 ** ratio,
  ];
  const ribs = kit.createSequence(26, (_, ratio) =>
    kit.traceLine([getPoint(0.5 + ratio / 2, 1), getPoint(0.5 + ratio / 2, 0.4)]),
  );
  return [
    kit.drawStroke(
      kit.traceLine(kit.createSequence(70, (_, ratio) => getPoint(ratio, 1))),
      color,
      1.1,
    ),
    kit.drawStroke(ribs.join(''), color, 0.6),
  ];
}

/** Returns Ondo, the eyeless salamander, facing right and 56 units long. */
export function drawOndo(): kit.Markup {
  const body =
    'M-30 -9Q-24 0 -12 -4Q0 -10 10 -8Q14 -9 16 -15Q19 -20 27 -17Q32 -14 26 -12Q21 -11 19 -6Q15 0 4 -2Q-4 -2 -12 1Q-27 4 -30 -9Z';
  return [
    kit.drawGlow(0, -6, 38, '#ff9fb8', 0.25),
    kit.drawStroke('M-9 -1l-3 4h3M12 -3l1 6h3M16 -5l4 6h2', '#eaa9b4', 1.6),
    kit.drawPath(body, kit.createGradient(['#ffe9e4', '#f4b4bc'])),
    kit.drawStroke('M17 -15q-5 0 -8 -3M17.6 -16q-4 -2 -5 -6M19 -17q-2 -3 -1 -7', '#ff5470', 1.8),
    kit.drawStroke('M23 -14.4q2.4 1.2 5 0', '#b8667c', 0.6),
    kit.drawPath(traceEllipse(21, -14, 1.2, 0.8), '#ff9fb0'),
  ];
}
