import { type Canvas, getScale, placeSprite } from './canvas';
import { darkenColor, lightenColor, toEmissive } from './color';
import { type Pair, createSequence, samplePath, smoothPoints, traceLine } from './geometry';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawSoftEllipse,
  drawStroke,
  type Markup,
} from './svg';

const IRON_COLOR = '#2b2433';

/** Returns a lit lantern, 10 units tall, centred on the origin. */
export function drawLantern(color = '#ffd27a', glowRadius = 26): Markup {
  return [
    drawGlow(0, 0, glowRadius, color, 0.65),
    drawPath('M-3 -3H3L2.2 4H-2.2Z', toEmissive(color)),
    drawEllipse(0, 0.8, 1.1, 2, toEmissive('#fffbea')),
    drawStroke('M-3 -3L-2.2 4M3 -3L2.2 4', IRON_COLOR, 0.5),
    drawPath('M-4.2 -2.8L0 -6.4L4.2 -2.8ZM-2.8 3.8H2.8V5H-2.8Z', IRON_COLOR),
  ];
}

export function drawLampPost(color = '#ffd27a'): Markup {
  return [
    drawSoftEllipse(5, 1, 26, 9, toEmissive(color), 0.45),
    drawStroke('M0 0V-25Q0 -30 4 -30T8 -26', IRON_COLOR, 1.4),
    drawAt(8, -20, drawLantern(color)),
  ];
}

/** Returns smoke or steam that rises `height` units from the origin. */
export function drawSmoke(height: number, color = '#ffffff', opacity = 0.5): Markup {
  return createSequence(9, (_, ratio) =>
    drawCircle(
      Math.sin(ratio * 5) * height * 0.07 - ratio * height * 0.2,
      -ratio * height,
      height * (0.04 + ratio * 0.11),
      color,
      opacity * (1 - ratio * 0.85),
    ),
  );
}

export function placeStoneWall(canvas: Canvas, line: Pair[], color: string): void {
  const { random } = canvas;
  for (const [x, y] of samplePath(traceLine(smoothPoints(line)), 3.6)) {
    const tone = darkenColor(color, random.between(0, 0.2));
    const stones = [
      drawRect(-2.6, -4, 5.2, 4.4, darkenColor(tone, 0.3)),
      drawEllipse(0, -4.2, 2.6, random.between(1.3, 2), lightenColor(tone, 0.1)),
    ];
    placeSprite(canvas, x, y, stones, { scale: getScale(canvas, y), shadowWidth: 5 });
  }
}

export function placeFence(canvas: Canvas, line: Pair[], color: string): void {
  const posts = samplePath(traceLine(smoothPoints(line)), 10);
  posts.forEach(([x, y], index) => {
    const [nextX, nextY] = posts[Math.min(index + 1, posts.length - 1)];
    const rail = `l${nextX - x} ${nextY - y}`;
    const markup = [
      drawStroke(`M0 -3${rail}M0 -6.4${rail}`, color, 0.9),
      drawStroke('M0 0V-8', darkenColor(color, 0.2), 1.5),
    ];
    // The flip cancels the mirroring of sprites, because the rails are in scene coordinates.
    placeSprite(canvas, x, y, markup, { isFlipped: canvas.lightSide === 'left' });
  });
}
