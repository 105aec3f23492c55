import * as kit from '../../kit';

/** Paints twilight, with the Milky Way rising from the horizon at `footX`. */
export function paintTwilight(canvas: kit.Canvas, footX: number): void {
  const { horizonY, random } = canvas;
  kit.paintSky(canvas, [
    [0, '#16275c'],
    [0.3, '#2c5490'],
    [0.56, '#6c9cb8'],
    [0.76, '#f0ccac'],
    [0.9, '#ffd890'],
  ]);
  kit.paintStars(canvas, 60);
  const length = horizonY * 1.3;
  const stars = kit.createSequence(260, () => {
    const ratio = random.between(0.3, 1);
    const offset = (random.between(-1, 1) + random.between(-1, 1)) * 30 * ratio;
    return kit.drawCircle(offset, -ratio * length, random.between(0.25, 0.75), '#ffffff', ratio);
  });
  const dust = kit.createSequence(9, (index, ratio) =>
    kit.drawSoftEllipse(
      random.between(-10, 10),
      -length * (0.4 + ratio * 0.6),
      24 + ratio * 26,
      54,
      index % 2 === 0 ? '#d8dcff' : '#f4c8e8',
      0.3,
    ),
  );
  kit.paintLayer(canvas, 'sky', [
    kit.drawAt(footX, horizonY, [dust, stars], { rotation: 32 }),
    kit.drawSoftEllipse(195, horizonY, 220, 70, '#fff4c8', 0.9),
  ]);
}
