import { drawAmmonite, drawGlowworm, drawThread, traceDripstone } from './formations';
import * as kit from '../../kit';
import { parseLoop, roughenLine } from '../../kit/contours';

const ROCK_COLOR = '#07161f';

export type Chamber = {
  /** List of `x,y` pairs. */
  outline: string;
  /** The point on the floor's far edge towards which the walls recede. */
  focus: kit.Pair;
  /** From the nearest wall to the most distant. */
  wallColors: string[];
  floorColor: string;
  /** The far bank of the river, if the chamber has one. */
  waterY?: number;
  glowwormCount: number;
  /** Greatest length of a stalactite. */
  dripLength: number;
};

const WALL_SCALES = [1, 0.86, 0.71, 0.55, 0.38];

/** Fills the canvas with bedded rock. */
export function paintBedrock(canvas: kit.Canvas): void {
  const { random } = canvas;
  const getNoise = kit.createNoise(random, 300);
  const beds = kit.createSequence(canvas.height / 15, (index) => {
    const edge = kit.createSequence(20, (_, ratio): kit.Pair => [
      ratio * 410 - 10,
      index * 15 + getNoise(ratio * 390, index * 9) * 14 + random.between(-1.5, 1.5),
    ]);
    return kit.drawStroke(
      kit.traceLine(edge),
      random.pick(['#0c212d', '#0f2835', '#0a1b27']),
      random.between(3, 10),
    );
  });
  kit.paintLayer(canvas, 'sky', [kit.drawRect(0, 0, 390, canvas.height, ROCK_COLOR), beds]);
}

export function paintFossils(canvas: kit.Canvas, points: kit.Pair[]): void {
  kit.paintLayer(
    canvas,
    'sky',
    points.map(([x, y]) =>
      kit.drawAt(x, y, drawAmmonite('#265060'), {
        rotation: canvas.random.between(0, 360),
        scale: canvas.random.between(0.7, 1.1),
      }),
    ),
  );
}

/** Paints the passage that carries the road through the rock between chambers. */
export function paintPassage(canvas: kit.Canvas): void {
  const walls = [
    [56, '#12343f'],
    [38, '#1a4852'],
  ] as const;
  kit.paintLayer(
    canvas,
    'sky',
    walls.map(([width, color]) =>
      kit.drawPolygon(
        roughenLine(
          canvas.random,
          kit.getRibbon(canvas.road, () => width),
          11,
          3,
        ),
        color,
      ),
    ),
  );
}

function drawStalactites(
  random: kit.Random,
  ceiling: kit.Pair[],
  maxLength: number,
  color: string,
): kit.Markup {
  return ceiling.map(([x, y]) => {
    const length = 5 + maxLength * random.between(0, 1) ** 2.6;
    return random.chance(0.75)
      ? kit.drawPath(traceDripstone(x, y, 5 + length * 0.2, length), color)
      : '';
  });
}

function drawWalls(
  random: kit.Random,
  chamber: Chamber,
  outline: kit.Pair[],
  isCeiling: (point: kit.Pair) => boolean,
): kit.Markup {
  const {
    focus: [focusX, focusY],
    wallColors,
    dripLength,
  } = chamber;
  return WALL_SCALES.map((scale, index) => {
    const getColor = (layer: number): string =>
      kit.sampleColors(wallColors, layer / (WALL_SCALES.length - 1));
    const projectPoint = ([x, y]: kit.Pair): kit.Pair => [
      kit.interpolateValue(focusX, x, scale),
      kit.interpolateValue(focusY, y, scale ** 0.8),
    ];
    if (index === 0) return kit.drawPolygon(outline, getColor(0));
    const nearerColor = getColor(index - 1);
    const ceiling = outline.filter(isCeiling).map(projectPoint);
    const { x, width } = kit.getBounds(outline.map(projectPoint));
    const stalagmites = kit.createSequence(8, (side) => {
      const inset = random.between(0.01, 0.2);
      return kit.drawPath(
        traceDripstone(
          x + width * (side % 2 ? inset : 1 - inset),
          focusY,
          random.between(8, 15),
          -random.between(14, 62) * scale,
        ),
        nearerColor,
      );
    });
    return [
      kit.drawPolygon(roughenLine(random, outline.map(projectPoint), 10, 2), getColor(index)),
      drawStalactites(random, ceiling, dripLength * scale, nearerColor),
      stalagmites,
    ];
  });
}

function drawRiver(
  random: kit.Random,
  chamber: Chamber,
  waterY: number,
  bottomY: number,
): kit.Markup {
  const glowColor = chamber.wallColors[chamber.wallColors.length - 1];
  const getNoise = kit.createNoise(random, 110);
  const bank = kit.createSequence(60, (_, ratio): kit.Pair => [
    ratio * 410 - 10,
    waterY + getNoise(ratio * 390, 0) * 4,
  ]);
  const glints = kit.createSequence((bottomY - waterY) * 1.3, () => {
    const x = chamber.focus[0] + random.between(-1, 1) * random.between(30, 220);
    return kit.drawEllipse(
      x,
      random.between(waterY + 7, bottomY),
      random.between(2, 15),
      0.6,
      random.pick([glowColor, '#7dffe0']),
      random.between(0.2, 0.7),
    );
  });
  return [
    kit.drawStroke(
      kit.traceLine(kit.movePoints(bank, 0, -2)),
      kit.darkenColor(chamber.floorColor, 0.6),
      6,
    ),
    kit.drawPolygon(
      [...bank, [400, bottomY], [-10, bottomY]],
      kit.createGradient(['#17879a', '#0d4a6c', '#0a2c4c']),
    ),
    kit.drawSoftEllipse(chamber.focus[0], waterY + 14, 130, 22, glowColor, 0.4),
    kit.drawStroke(kit.traceLine(kit.movePoints(bank, 0, 1.5)), '#a6fff0', 0.9, 0.7, '40 6 14 8'),
    glints,
  ];
}

/** Paints a chamber in cross-section: receding walls, floor, river, stalactites and glowworms. */
export function paintChamber(canvas: kit.Canvas, chamber: Chamber): void {
  const {
    focus: [focusX, focusY],
    wallColors,
    floorColor,
    waterY,
    glowwormCount,
    dripLength,
  } = chamber;
  const random = kit.createRandom(chamber.outline);
  const loop = parseLoop(chamber.outline);
  const outline = roughenLine(random, [...loop, loop[0]], 10, 2.2);
  const { y: topY, height } = kit.getBounds(outline);
  const bottomY = topY + height;
  const isCeiling = ([, y]: kit.Pair): boolean => y < kit.interpolateValue(topY, focusY, 0.55);
  const ceiling = outline.filter(isCeiling);
  const glowColor = wallColors[wallColors.length - 1];
  const floorEdge = roughenLine(
    random,
    [
      [-10, focusY - 8],
      [focusX, focusY],
      [400, focusY - 8],
    ],
    22,
    2.5,
  );
  const floor: kit.Pair[] = [...kit.smoothPoints(floorEdge), [400, bottomY], [-10, bottomY]];
  const glowworms = kit.createSequence(glowwormCount, (index) => {
    const [x, y] = random.pick(ceiling);
    const depth = (focusY - topY) * random.between(0.05, 0.62) ** 1.5;
    return index % 3 === 0
      ? drawThread(x + random.between(-5, 5), y, 8 + depth * 0.7)
      : drawGlowworm(x + random.between(-8, 8), y + 5 + depth, random.between(0.4, 1));
  });
  const isClearOfRoad = ([x, y]: kit.Pair): boolean =>
    canvas.road.every(([roadX, roadY]) => Math.hypot(roadX - x, roadY - y) > 24);
  kit.markSurface(
    canvas,
    'land',
    outline.map(([x, y]) => [x, Math.min(Math.max(y, focusY), (waterY ?? bottomY) - 6)]),
  );
  kit.paintLayer(canvas, 'ground', [
    kit.drawStroke(kit.tracePolygon(outline), wallColors[1], 16, 0.12),
    kit.drawClipped(kit.tracePolygon(outline), [
      drawWalls(random, chamber, outline, isCeiling),
      kit.drawSoftEllipse(focusX, focusY - 10, 150, 80, glowColor, 0.4),
      kit.drawPolygon(floor, kit.createGradient([floorColor, kit.darkenColor(floorColor, 0.6)])),
      kit.drawMottling(canvas, floor, floorColor),
      kit.drawSoftEllipse(focusX, focusY + 12, 150, 22, glowColor, 0.4),
      waterY ? drawRiver(random, chamber, waterY, bottomY) : '',
    ]),
    drawStalactites(random, ceiling.filter(isClearOfRoad), dripLength * 0.8, '#0a1d28'),
    glowworms,
  ]);
}
