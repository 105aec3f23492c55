import * as kit from '../../kit';
import { traceEllipse } from '../../kit/outlines';

export const ROPE = '#e8c488';
export const WOOD = '#7c5038';
const ROCK_TONES = ['#5c5484', '#7c648c', '#a87c7c', '#d09c78', '#ecbc88'];

/** `[x, y, radiusX, radiusY, depth]`: an island's top, and how far its rock hangs below. */
export type Island = number[];

function drawUnderside(random: kit.Random, [x, y, radiusX, radiusY, depth]: Island): kit.Markup {
  const spikeCount = Math.max(Math.round(radiusX / 13), 3);
  const spikes = kit
    .createSequence(spikeCount, (_, ratio) => (ratio - 0.5) * 1.5)
    .sort((first, second) => Math.abs(second) - Math.abs(first));
  return spikes.map((position) => {
    const centreX = x + position * radiusX;
    const half = radiusX * (0.44 - Math.abs(position) * 0.3);
    const length =
      radiusY * 0.8 + depth * (1 - Math.abs(position) * 0.95) * random.between(0.75, 1.1);
    const tip: kit.Pair = [centreX - position * radiusX * 0.2 + random.between(-3, 3), y + length];
    const traceDescent = (offset: number): kit.Pair[] =>
      kit.createSequence(5, (__, ratio) => [
        kit.interpolateValue(centreX + offset, tip[0], (ratio * 0.86) ** 1.9) +
          random.between(-0.1, 0.1) * half,
        y + length * ratio * 0.88,
      ]);
    const right = traceDescent(half).reverse();
    const outline = [...traceDescent(-half), tip, ...right];
    const light = 0.45 + position * 0.4;
    const getFill = (offset: number): string =>
      kit.createGradient([
        kit.sampleColors(ROCK_TONES, light + offset + 0.1),
        kit.sampleColors(ROCK_TONES, light + offset),
        kit.sampleColors(ROCK_TONES, light + offset - 0.25),
      ]);
    const seams = kit.createSequence(
      length / 15,
      (index) =>
        `M${centreX - half} ${y + radiusY * 0.8 + index * 14 + random.between(0, 6)}l${half} 3l${half} -4`,
    );
    return [
      kit.drawPolygon(outline, getFill(-0.15)),
      kit.drawPolygon([...traceDescent(half * 0.1), tip, ...right], getFill(0.25)),
      kit.drawClipped(
        kit.tracePolygon(outline),
        kit.drawStroke(seams.join(''), '#4c4070', 0.8, 0.25),
      ),
    ];
  });
}

function drawVine(random: kit.Random, [x, y]: kit.Pair, length: number): kit.Markup {
  const sway = random.between(-5, 5);
  const stem = `M${x} ${y}q${sway} ${length * 0.3} 0 ${length * 0.55}t${sway * 0.4} ${length * 0.45}`;
  if (random.chance(0.5)) return kit.drawStroke(stem, '#5c3c3c', 1);
  return [
    kit.drawStroke(stem, '#3c8450', 0.8),
    kit
      .samplePath(stem, 4.5)
      .map(([leafX, leafY], index) =>
        kit.drawEllipse(
          leafX + (index % 2 === 0 ? 1.4 : -1.4),
          leafY,
          1.9,
          1.2,
          index % 3 === 0 ? '#8cd064' : '#4ca458',
        ),
      ),
  ];
}

function createIsland(island: Island, color: string): { top: kit.Pair[]; markup: kit.Markup } {
  const [x, y, radiusX, radiusY, depth] = island;
  const random = kit.createRandom(island.join());
  const top = kit.smoothPoints(
    kit.createSequence(14, (index): kit.Pair => {
      const angle = (index / 14) * 2 * Math.PI;
      return [
        x + Math.cos(angle) * radiusX * random.between(0.98, 1.08),
        y + Math.sin(angle) * radiusY * random.between(0.84, 1.16),
      ];
    }),
    true,
    3,
  );
  const front = kit
    .samplePath(kit.tracePolygon(top), 5)
    .filter(([, edgeY]) => edgeY > y + radiusY * 0.15);
  const turf = kit.darkenColor(color, 0.3);
  const size = Math.min(radiusX / 70, 1);
  const markup = [
    kit.drawPolygon(
      top.map(([edgeX, edgeY]) => [x + (edgeX - x) * 0.93, edgeY + 19 * size]),
      kit.createGradient(ROCK_TONES.slice(0, 4), 'right'),
    ),
    drawUnderside(random, island),
    kit.drawPolygon(kit.movePoints(top, 0, 10 * size), '#6c4848'),
    front.map((point) =>
      random.chance(0.22) ? drawVine(random, point, depth * random.between(0.35, 0.9)) : '',
    ),
    front.map(([edgeX, edgeY]) =>
      kit.drawEllipse(edgeX, edgeY + 1, 3.8, random.between(3, 6.5) * size, turf),
    ),
    kit.drawPolygon(top, kit.createGradient([kit.lightenColor(color, 0.3), color])),
    kit.drawStroke(kit.tracePolygon(top), kit.lightenColor(color, 0.35), 1.1, 0.8),
  ];
  return { top, markup };
}

export function paintIsland(canvas: kit.Canvas, island: Island, color = '#7cc458'): void {
  const { top, markup } = createIsland(island, color);
  kit.markSurface(canvas, 'land', top);
  kit.paintLayer(canvas, 'ground', [markup, kit.drawMottling(canvas, top, color)]);
}

/** Paints a small wooded island given as `[x, y, scale]`, faded towards `skyColor`. */
export function paintDistantIsland(
  canvas: kit.Canvas,
  [x, y, scale]: number[],
  skyColor: string,
): void {
  const { random } = canvas;
  const trees = [-30, 26, -4].map((treeX) =>
    kit.drawAt(
      treeX,
      random.between(-4, 6),
      kit.OAK.draw(random, random.pick(['#4ca458', '#f8c0d0'])),
      { scale: random.between(0.9, 1.5) },
    ),
  );
  const markup = kit.joinMarkup([
    createIsland([0, 0, 60, 16, random.between(54, 84)], '#7cc458').markup,
    trees,
  ]);
  kit.paintLayer(
    canvas,
    'sky',
    kit.drawAt(
      x,
      y,
      kit.replaceColors(markup, (color) => kit.mixColors(color, skyColor, 0.85 - scale * 0.7)),
      { scale },
    ),
  );
}

/** Returns a heap of cloud given as `[x, y, width]`, whose base fades away. */
export function drawCumulus(
  random: kit.Random,
  [x, y, width]: number[],
  shade: string,
  light = '#ffffff',
): kit.Markup {
  return [0, 1, 2].map((row) => {
    const puffs = kit.createSequence(11, (_, ratio) => {
      const bulge = Math.sin(ratio * Math.PI);
      const radius = width * (0.055 + bulge * random.between(0.01, 0.1));
      return traceEllipse(
        x + (ratio - 0.5) * width * (0.7 + row * 0.1) + (row - 1) * width * 0.06,
        y - bulge * width * (0.13 - row * 0.05) + row * width * 0.05,
        radius,
        radius * 0.86,
      );
    });
    return kit.drawPath(
      puffs.join(''),
      kit.createGradient([
        [0, light],
        [0.35, kit.mixColors(light, shade, 0.25)],
        [0.7, shade, 0.85],
        [1, shade, 0],
      ]),
    );
  });
}

function paintRopeBridge(canvas: kit.Canvas, span: kit.Pair[]): void {
  const [left, right] = [-7.5, 7.5].map((offset) => kit.offsetLine(span, () => offset));
  const planks = kit.samplePath(kit.traceLine(span), 4.2);
  const [plankLefts, plankRights] = [-6, 6].map((offset) => kit.offsetLine(planks, () => offset));
  const drawRail = (edge: kit.Pair[]): kit.Markup => {
    const rail = edge.map(([x, y], index): kit.Pair => [
      x,
      y - 13 + Math.sin((index / (edge.length - 1)) * Math.PI) * 5,
    ]);
    return [
      edge.map((point, index) =>
        index % 3 === 1 ? kit.drawStroke(kit.traceLine([point, rail[index]]), WOOD, 0.5) : '',
      ),
      kit.drawStroke(kit.traceLine(rail), WOOD, 1.8),
      kit.drawStroke(kit.traceLine(rail), ROPE, 0.9),
      [edge[0], edge[edge.length - 1]].map(([x, y]) => [
        kit.drawStroke(`M${x} ${y + 1}v-15`, WOOD, 2.8),
        kit.drawCircle(x, y - 14, 1.7, ROPE),
      ]),
    ];
  };
  kit.paintLayer(canvas, 'road', [
    [left, right].map((edge) => kit.drawStroke(kit.traceLine(edge), WOOD, 1.1)),
    plankLefts.map((point, index) => {
      const plank = kit.traceLine([point, plankRights[index]]);
      return [
        kit.drawAt(0, 1.2, kit.drawStroke(plank, WOOD, 3)),
        kit.drawStroke(plank, canvas.random.pick(['#e0b078', '#d09c64', '#ecc48c']), 3),
      ];
    }),
    drawRail(left),
    drawRail(right),
  ]);
}

/** Paints the road as a footpath on the islands and as rope bridges between them. */
export function paintPathsAndBridges(canvas: kit.Canvas): void {
  const isOnLand = canvas.road.map((point) => kit.getSurface(canvas, point) === 'land');
  const starts = isOnLand.flatMap((value, index) => (value === isOnLand[index - 1] ? [] : [index]));
  const runs = starts.map((start, index) => ({
    isPath: isOnLand[start],
    points: canvas.road.slice(
      Math.max(start - 2, 0),
      (starts[index + 1] ?? canvas.road.length) + 2,
    ),
  }));
  runs
    .filter(({ isPath }) => isPath)
    .forEach(({ points }) =>
      kit.paintRoad(
        { ...canvas, road: points },
        { colors: ['#f0d8a0', '#e8cc94'], widths: [11, 13] },
      ),
    );
  runs.filter(({ isPath }) => !isPath).forEach(({ points }) => paintRopeBridge(canvas, points));
}
