import { drawConstellations, drawPortrait } from './constellation';
import { drawGlowworm, drawThread } from './formations';
import * as kit from '../../kit';
import { parseCurve, roughenLine } from '../../kit/contours';

/** Paints the portrait at (`x`, `y`) among glowworms that thin out towards it. */
export function paintVaultLights(canvas: kit.Canvas, x: number, y: number): void {
  const random = kit.createRandom('vault');
  const lights = kit.createSequence(520, (index) => {
    const angle = random.between(-0.15, 1.15) * Math.PI;
    const reach = 112 + 100 * random.between(0, 1) ** 0.8;
    const [lightX, lightY] = [Math.cos(angle) * reach, 22 - Math.sin(angle) * reach * 1.02];
    if (index % 9 === 0 && Math.abs(lightX) > 100)
      return drawThread(lightX, lightY - 20, random.between(14, 40));
    return index % 3 === 0
      ? drawGlowworm(lightX, lightY, random.between(0.5, 1.1), random.pick(['#7dffe0', '#6cc8ff']))
      : kit.drawCircle(
          lightX,
          lightY,
          random.between(0.3, 0.7),
          '#8ff0f0',
          random.between(0.4, 0.9),
        );
  });
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawAt(x, y, [
      kit.drawSoftEllipse(0, 0, 170, 150, '#071c38', 0.75),
      lights,
      kit.drawAt(0, 4, drawPortrait(), { scale: 0.88 }),
    ]),
  );
}

/** Paints the cover's ceiling. It omits the portrait, which would reveal the quest's ending. */
export function paintGlowwormSky(canvas: kit.Canvas): void {
  const random = kit.createRandom('glowworm-sky');
  const galaxy = kit.createSequence(460, (index, ratio) => {
    const x = 30 + ratio * 330;
    const y = 124 - Math.sin(ratio * 2.4) * 62 + random.between(-1, 1) * random.between(6, 62);
    return index % 4 === 0
      ? drawGlowworm(x, y, random.between(0.5, 1.1), random.pick(['#7dffe0', '#6cc8ff']))
      : kit.drawCircle(x, y, random.between(0.3, 0.7), '#a6fff0', random.between(0.4, 1));
  });
  kit.paintLayer(canvas, 'ground', [
    galaxy,
    drawConstellations([
      '122,128 142,104 168,108 184,86 212,80 220,104 192,112 184,86',
      '232,140 250,120 272,126 284,100',
    ]),
  ]);
}

export function paintFarTunnel(canvas: kit.Canvas): void {
  const arch = parseCurve('-54,0 -52,-40 -24,-70 20,-72 50,-42 56,0');
  kit.paintLayer(canvas, 'ground', [
    ['#3cbcb8', '#74e4cc', '#d0fff0'].map((color, index) =>
      kit.drawAt(195, 218, kit.drawPolygon(roughenLine(canvas.random, arch, 7, 2), color), {
        scale: 1 - index * 0.3,
      }),
    ),
    kit.drawGlow(195, 208, 80, '#a6fff0', 0.5),
  ]);
}

export function paintIslet(canvas: kit.Canvas, outline: string): void {
  kit.paintPlateau(canvas, kit.parsePoints(outline), ['#2f7488', '#16404f'], {
    height: 9,
    color: '#1c4860',
  });
}
