import { CYPRESS_COLORS } from './townParts';
import * as kit from '../../kit';

const CYPRESS_HEIGHT = 40;

/** Stands a cypress with the long shadow of a low sun. */
export function placeCypress(canvas: kit.Canvas, [x, y]: kit.Pair, scale: number): void {
  const { random } = canvas;
  kit.paintLayer(
    canvas,
    'shadows',
    kit.drawAt(x, y, kit.drawPath('M2 -1Q-16 -1 -52 15Q-14 10 2 1Z', canvas.shadowColor, 0.3), {
      scale,
    }),
  );
  kit.placeSprite(canvas, x, y, kit.CYPRESS.draw(random, random.pick(CYPRESS_COLORS)), { scale });
}

/** Lines the road with cypresses within `ranges` of y, wherever they hide neither it nor a landmark. */
export function placeAvenues(canvas: kit.Canvas, ranges: kit.Pair[]): void {
  for (const side of [-1, 1]) {
    kit
      .offsetLine(canvas.road, () => side * 13)
      .forEach(([x, y], index) => {
        if (index % 5 !== 0 || !ranges.some(([top, bottom]) => y > top && y < bottom)) return;
        const scale = kit.getScale(canvas, y) * canvas.random.between(0.8, 1.02);
        const height = CYPRESS_HEIGHT * scale;
        const frame = { x: x - 10, y: y - height, width: 20, height };
        const isHidingRoad = canvas.road.some((point) =>
          kit.isInsidePolygon(point, kit.getCorners(frame)),
        );
        const isHidingLandmark = canvas.protectedFrames.some((other) =>
          kit.hasOverlap(frame, other),
        );
        const isBesideMilestone = canvas.milestones.some(
          (point) => Math.hypot(point[0] - x, point[1] - y) < 42,
        );
        if (isHidingRoad || isHidingLandmark || isBesideMilestone) return;
        placeCypress(canvas, [x, y], scale);
      });
  }
}

export function placeCypressGrove(canvas: kit.Canvas, x: number, y: number): void {
  kit.createSequence(16, (index, ratio) => {
    const radius = Math.sqrt(ratio) * 24;
    placeCypress(
      canvas,
      [x + Math.cos(index * 2.4) * radius, y + Math.sin(index * 2.4) * radius * 0.3],
      canvas.random.between(0.62, 0.8),
    );
  });
}
