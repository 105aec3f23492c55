import {
  createStyle,
  drawBellGable,
  drawNave,
  drawRampart,
  drawRoundTower,
  drawVillage,
  SCHIST,
  SLATE,
} from './townParts';
import * as kit from '../../kit';
import { OPENING, WHITE_AND_SLATE } from '../camino-sarria/wayside';

function drawFoncebadon(): kit.Landmark {
  return {
    width: 120,
    height: 60,
    markup: [
      kit.drawHouses([[-14, -8, 26, 15]], [SCHIST]),
      kit.drawAt(8, -7, drawBellGable(34, SCHIST)),
      kit.drawAt(40, -26, kit.drawSmoke(22)),
      drawVillage('44,0 -38,3 22,8', [SCHIST, WHITE_AND_SLATE]),
    ],
  };
}

export function drawCruzDeFerro(random: kit.Random): kit.Landmark {
  return {
    width: 56,
    height: 76,
    markup: [
      kit.drawStroke('M0 -14V-66', '#b8946c', 2.4),
      kit.drawCross(0, -66, 10, '#2c2834'),
      kit.drawPath('M-30 0Q0 -34 30 0Q0 7 -30 0Z', '#a89c98'),
      [
        [-12, 3],
        [-7, 5],
        [-2, 7],
        [3, 7],
      ].map(([y, count]) =>
        kit.createSequence(count, (_, ratio) =>
          kit.drawAt(
            (ratio - 0.5) * count * 7,
            y,
            kit.drawRock(random, 8, 5, random.pick(['#dcd4c8', '#bcb0a8'])),
          ),
        ),
      ),
    ],
  };
}

function drawPonferrada(): kit.Landmark {
  const stone = createStyle('#e4c8a0');
  return {
    width: 136,
    height: 72,
    markup: [
      kit.drawAt(30, -14, drawRampart(24, 48, stone)),
      kit.drawAt(-26, -14, drawRoundTower(17, 44, stone)),
      kit.drawAt(0, -6, drawRampart(116, 24, createStyle('#d0b08c'))),
      [-58, 58].map((x) => kit.drawAt(x, -4, drawRoundTower(17, 34, stone))),
      kit.drawAt(0, 2, [
        drawRampart(22, 32, stone),
        kit.drawArch(0, 0, 10, 16, OPENING),
        kit.drawRect(-4, -29, 8, 10, '#ffffff'),
        kit.drawStroke('M0 -27v6M-2.6 -24h5.2', '#c8302c', 1.5),
      ]),
      [-16, 16].map((x) => kit.drawAt(x, 3, drawRoundTower(13, 42, stone))),
      kit.drawStroke('M30 -62v-14', OPENING, 0.8),
      kit.drawPath('M30 -76l12 3l-12 3.4Z', '#c8302c'),
    ],
  };
}

function drawVillafranca(): kit.Landmark {
  const stone = createStyle('#e0b898', SLATE);
  return {
    width: 120,
    height: 60,
    markup: [
      kit.drawAt(4, -3, kit.drawHouse(56, 29, stone)),
      [-34, 34].map((x) => kit.drawAt(x, 0, drawRoundTower(25, 36, stone, 15))),
      drawVillage('62,6', [WHITE_AND_SLATE]),
    ],
  };
}

function drawPalloza(x: number, y: number, scale: number): kit.Markup {
  const thatch = '#d4a85c';
  return kit.drawAt(
    x,
    y,
    [
      kit.drawCylinder(38, 38, 12, SCHIST.wall),
      kit.drawMasonry(36, 12, SCHIST.wall),
      kit.drawRect(2, -8, 6, 10, kit.toEmissive('#ffc868')),
      kit.drawPath(
        'M-22 -10Q-10 -22 -2 -33H2Q10 -22 22 -10Q0 -5 -22 -10Z',
        kit.createGradient(
          [kit.darkenColor(thatch, 0.4), thatch, kit.lightenColor(thatch, 0.2)],
          'right',
        ),
      ),
      kit.drawStroke(
        'M-15 -16Q0 -12 15 -16M-9 -23Q0 -20 9 -23',
        kit.darkenColor(thatch, 0.35),
        0.7,
      ),
    ],
    { scale },
  );
}

function drawCebreiro(): kit.Landmark {
  return {
    width: 128,
    height: 60,
    markup: [
      kit.drawAt(12, -14, kit.drawTower(15, 38, 'dome', SCHIST)),
      drawPalloza(42, -2, 0.95),
      drawPalloza(-38, -4, 0.9),
      drawPalloza(-2, 6, 1.15),
    ],
  };
}

function drawTriacastela(random: kit.Random): kit.Landmark {
  return {
    width: 128,
    height: 72,
    markup: [
      kit.drawAt(26, -2, drawNave(24, 20, 16, WHITE_AND_SLATE)),
      kit.drawAt(46, 1, kit.drawTower(17, 50, 'dome', SCHIST)),
      kit.drawPath(
        'M-50 3Q-40 -6 -43 -20L-54 -36L-36 -28L-32 -42L-27 -28L-12 -36L-23 -18Q-26 -6 -16 3Z',
        '#6b4c38',
      ),
      kit.drawStroke('M-39 0Q-34 -10 -38 -22M-27 0Q-30 -12 -27 -22', '#43302c', 1.2),
      kit
        .parsePoints('-34,-54 -52,-42 -14,-44 -34,-40')
        .map(([x, y]) => kit.drawFoliage(random, x, y, 17, 12, '#b8a03c')),
    ],
  };
}

/** The landmarks from Foncebadón to Triacastela, in walking order. */
export const WESTERN_LANDMARKS = [
  drawFoncebadon,
  drawPonferrada,
  drawVillafranca,
  drawCebreiro,
  drawTriacastela,
];
