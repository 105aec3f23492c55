import { drawMarkerPole, SNOW } from './parts';
import * as kit from '../../kit';

export function paintSledgeRoad(canvas: kit.Canvas): void {
  kit.paintLayer(canvas, 'road', kit.drawStroke(kit.traceLine(canvas.road), SNOW, 17, 0.75));
  kit.paintRoad(canvas, { colors: ['#8ea9de', '#9fb6e8', '#a9b0e2'], widths: [10, 14] });
  kit.paintLayer(
    canvas,
    'road',
    [-2.6, 2.6].map((offset) =>
      kit.drawStroke(kit.traceLine(kit.offsetLine(canvas.road, () => offset)), '#6a82c8', 0.8, 0.7),
    ),
  );
  kit
    .offsetLine(canvas.road, () => 12)
    .forEach(([x, y], index) => {
      const isClear = canvas.milestones.every(([, milestoneY]) => Math.abs(milestoneY - y) > 22);
      if (index % 13 === 6 && index < canvas.road.length - 10 && isClear)
        kit.placeSprite(canvas, x, y, drawMarkerPole(), {
          scale: kit.getScale(canvas, y),
          hazeFactor: 0.2,
        });
    });
}
