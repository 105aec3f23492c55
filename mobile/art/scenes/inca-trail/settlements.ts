import { drawThatchedHouse, GRANITE } from './ruins';
import { drawTerraces } from './terrain';
import * as kit from '../../kit';
import { parseRows } from '../../kit/slopes';

export function drawLlama(color: string): kit.Markup {
  return [
    kit.drawStroke('M-5 0V-8M-2.6 0V-8M3 0V-8M5 0V-8', kit.darkenColor(color, 0.14), 1.5),
    kit.drawPath(
      'M-8 -12Q-7 -15 3 -14L3.6 -23L4 -27L5.4 -24L6.6 -26.6L7.2 -23.4L10.6 -21.6V-20L7.4 -19.4Q8.4 -7 4 -6.4H-5Q-7.4 -7 -7 -11Z',
      color,
    ),
    kit.drawRect(-4, -14.6, 6, 6, '#e8347c'),
    kit.drawStroke('M-3.6 -10.4h5.2', '#ffd440', 1),
    kit.drawCircle(7.2, -22, 0.5, GRANITE.window),
  ];
}

export const CACTUS: kit.Species = {
  width: 14,
  height: 26,
  hasShadow: true,
  draw: (random, color) => {
    const stems = `M0 0V-24M0 -7q-6 0 -6 -6v${-random.between(2, 6)}M0 -10q6 0 6 -6v${-random.between(1, 5)}`;
    return [
      kit.drawStroke(stems, kit.darkenColor(color), 3.8),
      kit.drawAt(0.8, 0, kit.drawStroke(stems, color, 1.8)),
    ];
  },
};

export function drawWayllabamba(): kit.Landmark {
  const maize = kit.drawStroke('M0 0V-10M0 -3q-3 -4 -4 -2M0 -5q3 -4 4 -2', '#3c7c3c', 1);
  const markup = [
    kit.drawAt(
      0,
      -14,
      drawTerraces({
        count: 4,
        widths: [140, 168],
        bulge: 6,
        colors: ['#c4cc58', '#e4cc58'],
        shrubColor: '#6c884c',
      }),
    ),
    parseRows('-8,-22,26 -46,-12,26 40,-12,30').map((house) => drawThatchedHouse(house, '#f0b47c')),
    kit.drawAt(40, -40, kit.drawSmoke(24)),
    kit.createSequence(13, (index) =>
      kit.drawAt(index * 7 - 62, 6 + Math.sin(index / 4) * 3, [
        maize,
        kit.drawCircle(0, -10.6, 1, '#ffe070'),
      ]),
    ),
    kit.drawAt(-4, -8, drawLlama('#fff6e4'), { scale: 0.7 }),
  ];
  return { width: 160, height: 54, markup };
}

function drawTent([x, y]: number[], color: string): kit.Markup {
  return kit.drawAt(x, y, [
    kit.drawPath('M-14 0Q-11 -16 0 -16T14 0Z', kit.darkenColor(color, 0.28)),
    kit.drawPath('M-5 1Q-5 -15 1 -16Q11 -15 14 0Z', color),
    kit.drawPath('M0 0.6Q1 -9 4.4 -10Q8 -8 9 0.2Z', kit.toEmissive('#fff0b0')),
  ]);
}

export function drawPacaymayo(random: kit.Random): kit.Landmark {
  const colors = ['#f0502c', '#2c8ce0', '#ffb820'];
  const markup = [
    parseRows('36,-22,40,58 72,-18,38,50 54,-22,36,68').map(([x, y, width, height]) =>
      kit.drawAt(x, y, kit.drawRock(random, width, height, '#a8a0a4')),
    ),
    kit.drawAt(
      -12,
      -30,
      drawTerraces({
        count: 5,
        widths: [96, 150],
        bulge: 5,
        colors: ['#c4cc58', '#98bc50'],
        shrubColor: '#6c884c',
      }),
    ),
    kit.drawEllipse(58, -17, 22, 6, '#58c0e4'),
    kit.drawAt(55, -18, kit.drawWaterfall(random, 7, 62, '#a8e8f4')),
    parseRows('-34,-30 2,-29 -54,-10 -16,-7 22,-9').map((tent, index) =>
      drawTent(tent, colors[index % 3]),
    ),
  ];
  return { width: 170, height: 70, markup };
}

function drawTrain(): kit.Markup {
  return [
    kit.drawStroke('M-70 1H66', '#3c3850', 1.4),
    [-62, -22, 18].map((x) => [
      kit.drawPath(`M${x} -2V-13q0 -3 3 -3h31q4 0 4 5V-2Z`, '#1c4cb8'),
      kit.drawRect(x, -6.4, 38, 1.5, '#ffd440'),
      kit.createSequence(5, (index) => kit.drawRect(x + 3 + index * 6.6, -13, 4.6, 4.6, '#d8f0fc')),
      [7, 31].map((offset) => kit.drawCircle(x + offset, -1.4, 2.2, '#2c2840')),
    ]),
  ];
}

export function drawAguasCalientes(): kit.Landmark {
  const styles = ['#ffd068', '#fff6e4', '#f49478', '#88d0c8'].map((wall) => ({
    wall,
    roof: '#c84c38',
    window: GRANITE.window,
  }));
  const pools = kit
    .parsePoints('-34,22 8,26')
    .map(([x, y]) => [
      kit.drawEllipse(x, y + 2, 22, 7.5, '#8c8884'),
      kit.drawEllipse(x, y, 22, 7, GRANITE.wall),
      kit.drawEllipse(x, y, 18, 5, '#4cdcd8'),
      kit.drawStroke(
        `M${x - 6} ${y}q-3 -4 0 -7t0 -7M${x + 5} ${y}q-3 -4 0 -7t0 -7`,
        '#ffffff',
        1.6,
        0.75,
      ),
    ]);
  const markup = [
    parseRows('-56,-44 -40,-60 -8,-66 26,-60 54,-48 68,-26 -72,-22').map(([x, y]) =>
      kit.drawFoliage(kit.createRandom(`${x}`), x, y + 8, 20, 18, '#2c7050'),
    ),
    kit.drawPath('M-80 6H80Q70 40 -10 40T-80 6Z', '#68a450'),
    kit.drawHouses(
      parseRows(
        '-24,-36,22,29 8,-40,22,20 36,-30,22,29 -50,-14,22,29 -18,-12,24,20 16,-12,22,29 52,-12,22,20',
      ),
      styles,
    ),
    kit.drawPath('M-72 -12H68L78 5H-78Z', '#e4d8c0'),
    kit.drawAt(0, 11, kit.drawBlock(156, 7, 0, { ...GRANITE, wall: '#8c8884' })),
    drawTrain(),
    parseRows('-78,14 -70,27 -54,37 -32,41 -8,44 16,42 38,38 50,22 58,32 72,22 80,12').map(
      ([x, y]) => kit.drawFoliage(kit.createRandom(`${x}`), x, y, 12, 8, '#2c7050'),
    ),
    pools,
  ];
  return { width: 156, height: 72, markup };
}

/** Returns the towers and cables of a footbridge whose deck is centred on the origin. */
export function drawSuspensionBridge(): kit.Markup {
  return [-6, 7].map((y) => [
    kit.drawStroke(
      kit
        .createSequence(
          11,
          (_, ratio) => `M${(ratio - 0.5) * 84} ${y}v${-6 - (ratio - 0.5) ** 2 * 72}`,
        )
        .join(''),
      '#5c3830',
      0.6,
    ),
    kit.drawStroke(`M-58 ${y}L-42 ${y - 24}Q0 ${y + 12} 42 ${y - 24}L58 ${y}`, '#5c3830', 1.2),
    kit.drawStroke(`M-42 ${y + 3}v-28M42 ${y + 3}v-28M-42 ${y}H42`, '#d83c2c', 2.6),
  ]);
}

export function drawCondor(): kit.Markup {
  return [
    kit.drawPath(
      'M0 -2Q-10 -7 -22 -6l3 1.4l-3 1l3.4 .8l-2 1.4Q-10 2 -2.4 2L-3 7H3L2.4 2Q10 2 20.6 -1.4l-2 -1.4l3.4 -.8l-3 -1l3 -1.4Q10 -7 0 -2Z',
      '#242038',
    ),
    kit.drawStroke('M-13 -1.6L-5 0M5 0L13 -1.6M-1.4 -2.6H1.4', '#ffffff', 1.3),
    kit.drawCircle(0, -4.6, 1.4, '#b8544c'),
  ];
}
