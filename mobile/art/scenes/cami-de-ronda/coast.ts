import { SCENE_WIDTH } from '@/domain/sceneLayout';

import * as kit from '../../kit';
import { paintCanopy, sampleCurve } from '../../kit/slopes';

const GRANITE_COLORS = ['#f0a488', '#e8937e', '#f6b898', '#dd8a7a'];
const FOAM_COLOR = '#ffffff';
const LAND_COLORS = ['#d6cf96', '#c2bb6c', '#b4b45e', '#c4b468', '#a2ac5a'];

export type Coast = {
  /** Control points of the shoreline, from the horizon to the bottom edge, with land to its left. */
  shoreline: string;
  /** Ranges of y in which the shore is sand instead of granite. */
  beaches: kit.Pair[];
  /** Range of y in which a quay replaces the cliffs. */
  harbour?: kit.Pair;
};

export function paintSea(canvas: kit.Canvas): void {
  const { horizonY, height } = canvas;
  kit.paintWater(
    canvas,
    kit.getCorners({ x: 0, y: horizonY, width: SCENE_WIDTH, height: height - horizonY }),
    {
      colors: ['#3f9ad6', '#1670bc', '#1268b4', '#0f62ac'],
      foamColor: '#a8e4f4',
    },
  );
}

/** Returns a weathered granite block with rounded joints. */
function drawGranite(random: kit.Random, width: number, height: number, color: string): kit.Markup {
  const corners = kit
    .parsePoints('-0.56,0.04 -0.5,-0.55 -0.3,-1 0.2,-1.04 0.46,-0.7 0.58,0.02 0,0.12')
    .map(([x, y]): kit.Pair => [
      (x + random.between(-0.08, 0.08)) * width,
      (y + random.between(-0.08, 0.08)) * height,
    ]);
  const outline = kit.smoothPoints(corners, true, 1);
  return [
    kit.drawPolygon(outline, kit.mixColors(color, '#7a3f66', 0.55)),
    kit.drawClipped(kit.tracePolygon(outline), [
      kit.drawPolygon(kit.movePoints(outline, width * 0.3, -height * 0.06), color),
      kit.drawPolygon(
        kit.movePoints(outline, width * 0.2, -height * 0.76),
        kit.lightenColor(color, 0.3),
      ),
      kit.drawStroke(
        `M${width * 0.2} ${-height * 0.66}l-1.5 ${height * 0.3}l2 ${height * 0.2}`,
        '#9a5566',
        0.6,
        0.6,
      ),
      kit.drawRect(-width, -height * 0.12, width * 2, height, '#5a3560', 0.3),
    ]),
  ];
}

/** Paints granite blocks, given as `[x, baseY, width, height]`, that stand in surf. */
export function paintRocks(canvas: kit.Canvas, rocks: number[][], colors = GRANITE_COLORS): void {
  const { random } = canvas;
  const sorted = [...rocks].sort((first, second) => first[1] - second[1]);
  kit.paintLayer(canvas, 'ground', [
    sorted.map(([x, y, width]) =>
      kit.drawSoftEllipse(x, y + 2, width * 1.7, width * 0.9, '#5fe6d6', 0.5),
    ),
    sorted.map(([x, y, width]) =>
      kit.drawEllipse(x, y + 0.5, width * 0.62 + 2, width * 0.2 + 1.5, FOAM_COLOR, 0.9),
    ),
    sorted.map(([x, y, width, height]) =>
      kit.drawAt(x, y, drawGranite(random, width, height, random.pick(colors))),
    ),
  ]);
}

function paintShallows(canvas: kit.Canvas, shore: kit.Pair[]): void {
  const { random } = canvas;
  const shoreline = kit.traceLine(kit.movePoints(shore, 0, 12));
  const bands = kit.createSequence(12, (_, ratio) =>
    kit.drawStroke(
      shoreline,
      kit.sampleColors(['#169cc8', '#1cc4cc', '#4fe0d0', '#a8f4dc'], ratio),
      kit.interpolateValue(140, 20, ratio ** 0.8),
      0.34,
    ),
  );
  const shelf = kit.offsetLine(shore, () => -random.between(16, 48));
  const seagrass = shelf
    .filter(() => random.chance(0.2))
    .map(([x, y]) =>
      kit.drawSoftEllipse(x, y + 12, random.between(9, 22), random.between(4, 8), '#0c7ca0', 0.5),
    );
  const glints = shelf.map(([x, y]) =>
    kit.drawStroke(`M${x} ${y + 8}q2.5 -1.6 5 0t5 0`, FOAM_COLOR, 0.6, random.between(0.1, 0.55)),
  );
  const sea = `M0 ${canvas.horizonY}H${SCENE_WIDTH}V${canvas.height}H0Z`;
  kit.paintLayer(canvas, 'ground', kit.drawClipped(sea, [bands, seagrass, glints]));
}

function paintBeach(canvas: kit.Canvas, shore: kit.Pair[]): void {
  const getSand = (width: number): kit.Pair[] =>
    kit.getRibbon(shore, (_, ratio) => width * Math.sin(ratio * Math.PI) ** 0.4);
  const surf = kit.traceLine(
    kit.offsetLine(shore, (_, ratio) => -16 * Math.sin(ratio * Math.PI) ** 0.4),
  );
  kit.markSurface(canvas, 'blocked', getSand(38));
  kit.paintLayer(canvas, 'ground', [
    kit.drawStroke(surf, FOAM_COLOR, 1, 0.75, '26 6 10 5'),
    kit.drawPolygon(getSand(25), FOAM_COLOR, 0.9),
    kit.drawPolygon(getSand(21), '#f0d6a0'),
    kit.drawPolygon(getSand(16), '#fdebc0'),
  ]);
}

/** Paints the shaded flanks of hills that slope down to the sea. */
function paintInlandHills(canvas: kit.Canvas, land: kit.Pair[]): void {
  const fill = kit.createGradient([
    [0, '#3f7a4c', 0.7],
    [0.5, '#6c9448', 0.35],
    [1, '#6c9448', 0],
  ]);
  const flanks = kit.createSequence((canvas.height - canvas.horizonY) / 130, (index) => {
    const y = canvas.horizonY + 16 + index * 130;
    return kit.drawPath(`M-20 ${y}q70 -26 150 14t250 70v50H-20Z`, fill);
  });
  kit.paintLayer(canvas, 'ground', kit.drawClipped(kit.tracePolygon(land), flanks));
}

/** Paints the shallows, cliffs, land and beaches. Call it after `paintSea`. */
export function paintCoast(canvas: kit.Canvas, { shoreline, beaches, harbour }: Coast): void {
  const { random } = canvas;
  const shore = sampleCurve(shoreline, 5);
  const lowShores = harbour ? [...beaches, harbour] : beaches;
  const isLow = (y: number): boolean =>
    lowShores.some(([top, bottom]) => y > top + 1 && y < bottom - 1);
  const rockyShore = shore.filter(([, y]) => !isLow(y) && y > canvas.horizonY + 16);
  const cliffs = shore.slice(1).flatMap(([x, y], index) => {
    if (!rockyShore.includes(shore[index]) || index % 2 === 0) return [];
    const southward = kit.getRatio(shore[index][0] - x, -4, 4);
    const scale = kit.getScale(canvas, y);
    const height = kit.interpolateValue(11, 40, southward) * scale * random.between(0.8, 1.15);
    const footY = y + height * kit.interpolateValue(0.2, 0.8, southward);
    const boulder = random.between(7, 15) * scale;
    return [
      [x + 2, footY, random.between(17, 25) * scale, height],
      [
        x + random.between(2, 16),
        footY + random.between(-2, 9),
        boulder,
        boulder * random.between(0.7, 1.3),
      ],
    ];
  });
  const land: kit.Pair[] = [...shore, [-20, canvas.height + 40]];
  paintShallows(canvas, shore);
  paintRocks(canvas, cliffs);
  kit.markSurface(canvas, 'land', land);
  kit.paintLayer(canvas, 'ground', [
    kit.drawPolygon(land, kit.createGradient(LAND_COLORS)),
    kit.drawMottling(canvas, land, '#d8b474'),
    kit.drawMottling(canvas, land, '#86a052'),
  ]);
  paintInlandHills(canvas, land);
  for (const [top, bottom] of beaches)
    paintBeach(
      canvas,
      shore.filter(([, y]) => y >= top && y <= bottom),
    );
  const rim = rockyShore.filter(() => random.chance(0.55));
  kit.paintLayer(
    canvas,
    'ground',
    rim.map(([x, y]) =>
      kit.drawAt(
        x,
        y + 4,
        drawGranite(
          random,
          random.between(9, 17),
          random.between(6, 11),
          random.pick(GRANITE_COLORS),
        ),
        { scale: kit.getScale(canvas, y) },
      ),
    ),
  );
  paintCanopy(
    canvas,
    kit.movePoints(
      rockyShore.filter(() => random.chance(0.35)),
      -5,
      -1,
    ),
    6,
    () => random.pick(['#4f8a4a', '#6c9a48']),
  );
}
