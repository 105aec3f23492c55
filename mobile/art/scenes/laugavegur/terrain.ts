import * as kit from '../../kit';
import { parseCurve, parseLoop, roughenLine } from '../../kit/contours';
import { traceEllipse } from '../../kit/outlines';

export const MELTWATER: kit.WaterStyle = { colors: ['#a5dbe6', '#6dbad4'], foamColor: '#ffffff' };

/** Paints land from the crest at `y` to `bottomY`, with a vertical gradient of two colours. */
export function paintBand(
  canvas: kit.Canvas,
  y: number,
  bottomY: number,
  [color, footColor]: string[],
  amplitude = 12,
): void {
  const getNoise = kit.createNoise(kit.createRandom(`band-${y}`), 260);
  kit.paintHill(
    canvas,
    { y, depth: bottomY - y, color, getCrestY: (x) => y + getNoise(x, 0) * amplitude },
    footColor,
  );
}

/** Paints an ice sheet with crevasses and a blue ice front along its lower edge. */
export function paintGlacier(canvas: kit.Canvas, outlineText: string, frontHeight = 9): void {
  const random = kit.createRandom(outlineText);
  const outline = parseLoop(outlineText);
  const { x, y, width, height } = kit.getBounds(outline);
  const front = roughenLine(random, kit.movePoints(outline, 0, frontHeight), 4, 1.6);
  const getNoise = kit.createNoise(random, 120);
  const terraces = kit.createSequence(height / 26, (_, ratio) => {
    const top = y + height * (0.16 + ratio * 0.7);
    const edge = kit.createSequence(40, (__, across): kit.Pair => [
      x + across * width,
      top + getNoise(across * width, top * 2) * 9,
    ]);
    const fill = kit.createGradient([
      [0, '#7fb4e0', 0.42],
      [1, '#7fb4e0', 0],
    ]);
    return [
      kit.drawPolygon([...edge, [x + width, top + 30], [x, top + 30]], fill),
      kit.drawStroke(kit.traceLine(edge), '#ffffff', 1.2, 0.9),
    ];
  });
  const crevasses = kit.createSequence((width * height) / 420, () => {
    const depth = random.between(0.1, 1) ** 0.45;
    const step = random.between(4, 10) * depth;
    return kit.drawPath(
      `M${x + random.between(0, width)} ${y + height * depth}l${step} -.4l${step * 0.7} 1.4l${step * 1.3} -2l${-step * 1.2} 4.2l${-step * 0.8} -1Z`,
      random.pick(['#3f9ad0', '#6fbce2']),
      depth * 0.85,
    );
  });
  for (const edge of [outline, front]) kit.markSurface(canvas, 'blocked', edge);
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(kit.movePoints(front, -2, 3), canvas.shadowColor, 0.25),
    kit.drawPolygon(front, '#5fb2d8'),
    kit.drawClipped(
      kit.tracePolygon(front),
      front.map(([edgeX, edgeY]) =>
        kit.drawStroke(
          `M${edgeX} ${edgeY}v${-frontHeight - 3}`,
          random.pick(['#3c8cc0', '#a6e0f2', '#7cc8e6']),
          random.between(1, 2.6),
        ),
      ),
    ),
    kit.drawPolygon(outline, kit.createGradient(['#fffaf2', '#eef6fb', '#c4e6f4'])),
    kit.drawClipped(kit.tracePolygon(outline), [
      kit.drawSoftEllipse(
        x + width * 0.15,
        y + height * 0.55,
        width * 0.5,
        height * 0.6,
        '#8fb0e0',
        0.4,
      ),
      terraces,
      crevasses,
    ]),
  ]);
}

/** Paints lobed patches given as `[x, y, radiusX]`: snow, moss or mineral crust. */
export function paintPatches(
  canvas: kit.Canvas,
  patches: number[][],
  color: string,
  edgeColor: string,
): void {
  for (const [x, y, radius] of patches) {
    const random = kit.createRandom(`${x},${y}`);
    const outline = kit.smoothPoints(
      kit.createSequence(14, (index): kit.Pair => {
        const angle = (index / 14) * 2 * Math.PI;
        const reach = radius * random.between(0.55, 1.25);
        return [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach * 0.3];
      }),
      true,
      3,
    );
    kit.paintLayer(canvas, 'ground', [
      kit.drawPolygon(kit.movePoints(outline, -0.6, 2), edgeColor),
      kit.drawPolygon(outline, color),
    ]);
  }
}

/** Paints a river `width` units wide, divided by gravel bars. */
export function paintBraidedRiver(canvas: kit.Canvas, courseText: string, width: number): void {
  const course = kit.samplePath(kit.traceLine(parseCurve(courseText)), 4);
  const getNoise = kit.createNoise(kit.createRandom(courseText), 120);
  const bed = kit.getRibbon(course, ([x, y]) => width * (1.1 + getNoise(x, y) * 0.15));
  const random = kit.createRandom(courseText);
  const bars = [-0.44, -0.14, 0.16, 0.45].flatMap((lane, laneIndex) => {
    const axis = kit.offsetLine(
      course,
      ([x, y]) => width * (lane + getNoise(x * 0.7, y + lane * 200) * 0.06),
    );
    return kit.createSequence(3, (index) => {
      const start = Math.round(index * 36 + (laneIndex % 2) * 16 + random.between(0, 6));
      const thickness = width * random.between(0.17, 0.3);
      return kit.getRibbon(
        axis.slice(start, start + Math.round(random.between(20, 36))),
        ([x, y], ratio) =>
          thickness * Math.sin(ratio * Math.PI) ** 0.8 * (1 + getNoise(x * 3.4, y * 5) * 0.4),
      );
    });
  });
  kit.paintWater(canvas, bed, {
    colors: ['#b4e0ec', '#6fb4d4'],
    foamColor: '#ffffff',
    bankColor: '#8a8c92',
    bankWidth: 3,
  });
  kit.paintLayer(
    canvas,
    'ground',
    bars.map((bar) => [
      kit.drawPolygon(kit.movePoints(bar, 0, 1.3), '#ffffff', 0.6),
      kit.drawPolygon(bar, '#8a8c92'),
      kit.drawClipped(
        kit.tracePolygon(bar),
        bar.map(([x, y]) =>
          kit.drawEllipse(
            x,
            y + random.between(-6, 6),
            random.between(0.7, 1.6),
            0.7,
            random.pick(['#b9b8b4', '#62667a']),
          ),
        ),
      ),
    ]),
  );
}

/** Paints folded mineral bands across the ground between `top` and `bottom`. */
export function paintStrata(
  canvas: kit.Canvas,
  top: number,
  bottom: number,
  colors: string[],
): void {
  const getNoise = kit.createNoise(kit.createRandom(`strata-${top}`), 230);
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence((bottom - top) / 12, (index, ratio) => {
      const y = kit.interpolateValue(top, bottom, ratio);
      const line = kit.createSequence(60, (_, across): kit.Pair => [
        across * 410 - 10,
        y + getNoise(across * 390, y * 0.7) * 16,
      ]);
      return kit.drawPolygon(
        kit.getRibbon(line, ([x]) => Math.max(5 + getNoise(x, y * 7) * 8, 0)),
        colors[index % colors.length],
        0.42,
      );
    }),
  );
}

/** Paints the red gorge of the Markarfljót, with its river at the foot of the far wall. */
export function paintCanyon(canvas: kit.Canvas): void {
  const rim = roughenLine(
    canvas.random,
    parseCurve('-20,1000 50,984 130,982 200,968 270,972 330,956 410,960'),
    12,
    2.5,
  );
  kit.paintCliff(canvas, rim, { height: 36, color: '#a4604e' });
  kit.paintLayer(canvas, 'ground', [
    kit.drawStroke(kit.traceLine(rim), '#8fb84a', 3),
    kit.drawStroke(kit.traceLine(kit.movePoints(kit.smoothPoints(rim), 0, 33)), '#2a2434', 14),
    kit.drawStroke(kit.traceLine(kit.movePoints(kit.smoothPoints(rim), 0, 33)), '#8fd0e0', 4),
  ]);
  const nearRim = roughenLine(canvas.random, kit.movePoints(rim, 0, 38), 10, 2.5);
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(
      [...nearRim, [410, 1320], [-20, 1320]],
      kit.createGradient(['#565a66', '#363846', '#262834']),
    ),
    kit.drawStroke(kit.traceLine(nearRim), '#7fa84a', 2.4),
  ]);
}

/** Paints wind ripples on the black sand between `top` and `bottom`. */
export function paintSandRipples(canvas: kit.Canvas, top: number, bottom: number): void {
  const getNoise = kit.createNoise(canvas.random, 190);
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence((bottom - top) / 8, (_, ratio) => {
      const y = kit.interpolateValue(top, bottom, ratio);
      const line = kit.createSequence(50, (__, across): kit.Pair => [
        across * 390,
        y + getNoise(across * 390, y * 1.4) * 10,
      ]);
      return kit.drawPolygon(
        kit.getRibbon(line, ([x]) => Math.max(getNoise(x * 1.7, y * 9) * 2.6, 0)),
        '#7d8298',
        0.4,
      );
    }),
  );
}

/** Paints a plume of steam that rises `height` units from a vent at (`x`, `y`). */
export function paintSteam(canvas: kit.Canvas, x: number, y: number, height: number): void {
  const random = kit.createRandom(`${x},${y}`);
  const puffs = kit.createSequence(22, (_, ratio) => {
    const radius = height * (0.025 + ratio * 0.15) * random.between(0.7, 1.15);
    const centerX =
      Math.sin(ratio * 6) * height * 0.05 -
      ratio ** 2 * height * 0.3 +
      random.between(-0.6, 0.6) * radius;
    return traceEllipse(centerX, -height * ratio ** 1.3, radius);
  });
  kit.paintLayer(
    canvas,
    'air',
    kit.drawAt(x, y, [
      kit.drawSoftEllipse(
        -height * 0.15,
        -height * 0.7,
        height * 0.42,
        height * 0.5,
        '#ffffff',
        0.4,
      ),
      kit.drawPath(
        puffs.join(''),
        kit.createGradient([
          [0, '#ffffff', 0.05],
          [0.45, '#ffffff', 0.72],
          [1, '#ffffff', 0.95],
        ]),
      ),
    ]),
  );
}

export const OBSIDIAN: kit.Species = {
  width: 14,
  height: 13,
  hasShadow: true,
  draw: (random, color) => [
    kit.drawAt(-4, 0, kit.drawRock(random, 9, random.between(9, 16), color)),
    kit.drawAt(4, 1, kit.drawRock(random, 9, 7, color)),
    kit.drawStroke('M-3.6 -9l1.6 5M4 -4.6l2 2', '#cfe0ff', 0.7, 0.85),
  ],
};

export const MOSSY_LAVA: kit.Species = {
  width: 22,
  height: 15,
  hasShadow: true,
  draw: (random, color) => {
    const height = random.between(10, 18);
    return [
      kit.drawAt(7, -1, kit.drawRock(random, 14, height * 0.6, color)),
      kit.drawRock(random, 19, height, color),
      random.chance(0.7) ? kit.drawFoliage(random, 0.5, -height * 0.86, 6.5, 3, '#9ab458') : '',
    ];
  },
};
