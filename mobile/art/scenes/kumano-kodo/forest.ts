import * as kit from '../../kit';
import { parseRows, sampleArea, sampleCurve } from '../../kit/slopes';

const CEDAR_COLORS = ['#124a48', '#17564c', '#1f6450', '#0f4048'];
const MAPLE_COLORS = ['#e2552f', '#f08a34', '#d23c30'];
const MOSS_COLOR = '#3f7c50';

export type Ridge = {
  crest: string;
  /** From 0 to 1: how far the crest itself is mixed towards the mist colour. */
  haze: number;
  treeHeight: number;
  /** Distance below the crest at which the forest has vanished into the mist. */
  depth: number;
};

/** Returns a cedar's spire, with a serrated outline and a lit right half. */
function drawSpire(
  random: kit.Random,
  height: number,
  color: string,
  litColor: string,
): kit.Markup {
  const half = height * random.between(0.22, 0.27);
  const sampleFlank = (sign: number): kit.Pair[] =>
    kit.createSequence(11, (index, ratio) => [
      sign * half * ratio ** 0.72 * (index % 2 === 0 ? 1 : 0.62),
      -height * (1 - Math.ceil(index / 2) / 5) - (index % 2 === 0 ? 0 : height * 0.17),
    ]);
  return [
    kit.drawPolygon([...sampleFlank(-1).reverse(), ...sampleFlank(1)], color),
    kit.drawPolygon([...sampleFlank(0.2).reverse(), ...sampleFlank(1)], litColor),
  ];
}

function isInClearing(canvas: kit.Canvas, [x, y]: kit.Pair, height: number): boolean {
  return (
    canvas.landmarks.some(
      ([landmarkX, landmarkY]) => Math.hypot((x - landmarkX) / 88, (y - landmarkY - 44) / 46) < 1,
    ) ||
    canvas.road.some(
      ([roadX, roadY]) => Math.hypot(x - roadX, y - height * 0.3 - roadY) < 12 + height * 0.3,
    )
  );
}

function drawMaple(random: kit.Random, height: number, color: string): kit.Markup {
  return parseRows('-0.18,0.3 0.2,0.36 0,0.54').map(([x, y]) =>
    kit.drawFoliage(random, x * height, -y * height, height * 0.3, height * 0.15, color),
  );
}

/** Paints cedars and a few maples at `points`, mixed towards the mist colour by `haze`. */
export function paintTrees(canvas: kit.Canvas, points: kit.Pair[], height: number, haze = 0): void {
  const { random } = canvas;
  const applyHaze = (color: string): string => kit.mixColors(color, '#9cc8c8', haze);
  const trees = points.map(([x, y]) => {
    const color = random.pick(CEDAR_COLORS);
    const tree =
      haze < 0.2 && random.chance(0.05)
        ? drawMaple(random, height, applyHaze(random.pick(MAPLE_COLORS)))
        : drawSpire(
            random,
            height * random.between(0.8, 1.3),
            applyHaze(color),
            applyHaze(kit.mixColors(color, '#7cb878', 0.26)),
          );
    return kit.drawAt(x, y + 3, tree);
  });
  kit.paintLayer(canvas, 'ground', trees);
}

/** Paints a slope of cedars that fades into mist towards its foot. */
export function paintCedarRidge(
  canvas: kit.Canvas,
  { crest, haze, treeHeight, depth }: Ridge,
): void {
  const { random, hazeColor } = canvas;
  const line = sampleCurve(crest, 6);
  const getBand = (top: number, bottom: number): kit.Pair[] => [
    ...kit.movePoints(line, 0, top),
    ...kit.movePoints(line, 0, bottom).reverse(),
  ];
  const points = [
    ...sampleCurve(crest, treeHeight * 0.36),
    ...sampleArea(random, getBand(0, depth), treeHeight * 0.62),
  ];
  kit.paintLayer(
    canvas,
    'ground',
    kit.drawPolygon(getBand(0, depth + 10), kit.mixColors(MOSS_COLOR, '#9cc8c8', haze)),
  );
  paintTrees(
    canvas,
    points.filter((point) => !isInClearing(canvas, point, treeHeight)),
    treeHeight,
    haze,
  );
  const mist = kit.createSequence(40, (_, ratio) =>
    kit.drawPolygon(
      getBand(depth * kit.interpolateValue(0.25, 1, ratio), depth + 120),
      hazeColor,
      0.012 + ratio ** 3 * 0.22,
    ),
  );
  kit.paintLayer(canvas, 'ground', mist);
}

/** Paints long wisps of mist, given as `x,y,width`. */
export function paintWisps(canvas: kit.Canvas, rows: string): void {
  const wisps = parseRows(rows).map(([x, y, width]) => [
    kit.drawSoftEllipse(x, y, width, 24, '#f4f8ec', 0.8),
    kit.drawSoftEllipse(x + 24, y - 13, width * 0.8, 5, '#ffffff', 0.8),
    kit.drawSoftEllipse(x - 20, y + 12, width * 0.9, 5, '#ffffff', 0.7),
  ]);
  kit.paintLayer(canvas, 'ground', wisps);
}

/** Paints rice terraces that follow `crest`, each a step nearer than the last. */
export function paintPaddies(
  canvas: kit.Canvas,
  crest: string,
  count: number,
  colors: string[],
): void {
  const getNoise = kit.createNoise(canvas.random, 130);
  const sampleEdge = (index: number): kit.Pair[] =>
    sampleCurve(crest, 5).map(([x, y]) => [
      x,
      y + index * (8 + index * 0.5) + getNoise(x, index * 11) * Math.min(index * 2, 6),
    ]);
  const terraces = kit.createSequence(count, (index) => {
    const color = colors[index % colors.length];
    const edge = sampleEdge(index + 1);
    return [
      kit.drawStroke(kit.traceLine(kit.movePoints(edge, 0, 1)), '#5c8440', 3.4),
      kit.drawPolygon(
        [...sampleEdge(index), ...[...edge].reverse()],
        kit.createGradient(
          [kit.darkenColor(color, 0.1), kit.lightenColor(color, 0.12), color],
          'right',
        ),
      ),
      kit.drawStroke(
        kit.traceLine(kit.movePoints(edge, 0, -4)),
        kit.darkenColor(color, 0.3),
        1.3,
        0.5,
        '0.1 4',
      ),
    ];
  });
  kit.paintLayer(canvas, 'ground', terraces.reverse());
}

/** Paints the mossy bank that carries the road through the mist. */
export function paintBank(canvas: kit.Canvas, road: kit.Pair[]): void {
  const line = kit.traceLine(kit.movePoints(road, 0, 5));
  kit.paintLayer(
    canvas,
    'ground',
    kit.createSequence(9, (_, ratio) =>
      kit.drawStroke(line, '#2c6c4c', kit.interpolateValue(54, 22, ratio), 0.05 + ratio * 0.2),
    ),
  );
}

/** Returns an ancient cedar, bound with a sacred rope if `isSacred`. */
export function drawGiantCedar(random: kit.Random, height: number, isSacred: boolean): kit.Markup {
  const trunk = `M-17 2Q-9 -4 -8.5 -26L-5 ${-height}H5L8.5 -26Q9 -4 17 2Q0 6 -17 2Z`;
  const boughs = kit.createSequence(11, (index, ratio) => {
    const reach = kit.interpolateValue(21, 3, ratio);
    return kit.drawFoliage(
      random,
      (index % 2 === 0 ? -1 : 1) * reach * 0.7,
      -height * kit.interpolateValue(0.62, 1.12, ratio),
      reach + 5,
      9,
      kit.sampleColors(['#15504a', '#2c7454'], ratio),
    );
  });
  return [
    kit.drawPath(
      trunk,
      kit.createGradient(
        [
          [0.25, '#3a2c34'],
          [0.55, '#7a4c3a'],
          [0.75, '#b0744c'],
        ],
        'right',
      ),
    ),
    [-4, 0, 3.5].map((x) =>
      kit.drawStroke(
        `M${x * 1.6} 0Q${x} -20 ${x * 0.6} ${-height}`,
        '#33242c',
        0.7,
        0.5,
        '30 6 18 4',
      ),
    ),
    [-11, 12, 0].map((x) => kit.drawFoliage(random, x, 1, 11, 6, '#4c8c4c')),
    isSacred
      ? [
          kit.drawStroke('M-8.5 -36Q0 -31 8.5 -36', '#ecd494', 2.6),
          [-5, 0, 5].map((x) => kit.drawStroke(`M${x} -32l1.4 2.6l-2 1l1.6 3`, '#ffffff', 1.2)),
        ]
      : '',
    boughs,
  ];
}

/** Paints moss along both edges of the road. Call it after `paintRoad`. */
export function paintMoss(canvas: kit.Canvas): void {
  const { random } = canvas;
  const cushions = [-7, 7]
    .flatMap((distance) => kit.offsetLine(canvas.road, () => distance))
    .filter(() => random.chance(0.35))
    .map(([x, y]) =>
      kit.drawEllipse(
        x,
        y,
        random.between(2, 4.4),
        random.between(1.4, 2.4),
        random.pick(['#7fb04f', '#5c9448', '#9cc45c']),
      ),
    );
  kit.paintLayer(canvas, 'road', cushions);
}

/** Returns a maple bough that reaches in from the left of the origin. */
export function drawMapleBough(random: kit.Random): kit.Markup {
  const leaf = 'M0 2L-5 3L-3 0L-6 -3L-2 -2.4L0 -7L2 -2.4L6 -3L3 0L5 3Z';
  const twigs = ['-60,0 -20,14 20,20 58,34', '-40,8 -20,34 4,50', '-56,4 -52,40 -38,66'].map(
    (twig) => sampleCurve(twig, 2.6),
  );
  return [
    twigs.map((twig) => kit.drawStroke(kit.traceLine(twig), '#3a2c34', 1.4)),
    twigs
      .flat()
      .map(([x, y]) =>
        kit.drawAt(
          x + random.between(-8, 8),
          y + random.between(-11, 11),
          kit.drawPath(leaf, random.pick(MAPLE_COLORS)),
          { rotation: random.between(110, 250), scale: random.between(0.7, 1.1) },
        ),
      ),
  ];
}
