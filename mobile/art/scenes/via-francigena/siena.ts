import {
  BRICK,
  drawCypresses,
  drawPalazzo,
  drawStreet,
  drawThicket,
  drawWall,
  getStyle,
  OPENING,
  TILE,
  TRAVERTINE,
} from './townParts';
import * as kit from '../../kit';

const MARBLE = '#fff4de';
const SIENA_COLORS = ['#e39a5c', '#d67c4c', '#efb672', '#f5cf8a'];

function drawStripedBlock(width: number, height: number, depth: number): kit.Markup {
  return [
    kit.drawBlock(width, height, depth, { ...getStyle(MARBLE), hasMasonry: false }),
    kit.createSequence(height / 3.6, (index) =>
      kit.drawRect(-width / 2 - depth, -2 - index * 3.6, width + depth, 1.1, '#35474a', 0.7),
    ),
  ];
}

function drawDuomo(): kit.Markup {
  return [
    kit.drawAt(-22, 0, [
      drawStripedBlock(10, 72, 4),
      [1, 2, 3].map((count) => kit.drawArcade(0, -31 - count * 11, 9, count, 6.5, OPENING)),
      kit.drawAt(-2, -72, kit.drawRoof('pyramid', 12, 15, '#d9c3ae')),
      [-8, 4].map((x) => kit.drawAt(x, -72, kit.drawRoof('spire', 3.4, 8, MARBLE))),
    ]),
    kit.drawAt(3, -32, [
      kit.drawCylinder(26, 26, 11, MARBLE),
      kit.drawArcade(0, -3, 24, 7, 5.5, OPENING),
      kit.drawAt(0, -11, kit.drawRoof('dome', 27, 17, '#a9a9b4')),
      kit.drawAt(0, -27, [
        kit.drawCylinder(4, 4, 5, MARBLE),
        kit.drawAt(0, -5, kit.drawRoof('spire', 6, 6, '#a9a9b4')),
      ]),
    ]),
    drawStripedBlock(50, 28, 4),
    kit.drawPath('M-30 -28l4 -5H23l4 5Z', '#9c9099'),
    kit.drawArcade(0, -13, 44, 5, 10, OPENING),
  ];
}

function drawMangiaTower(): kit.Markup {
  return [
    kit.drawBlock(9.5, 104, 4.5, getStyle(BRICK)),
    kit.drawCircle(0, -34, 3.4, MARBLE),
    kit.drawStroke('M0 -36v2h1.6', OPENING, 0.6),
    kit.drawPath('M-9.2 -100L-12 -110H7.6L4.8 -100Z', kit.darkenColor(MARBLE, 0.14)),
    kit.drawArcade(-2.2, -101, 15, 5, 8, '#8a5e5c'),
    kit.drawAt(-0.5, -116, [
      kit.drawBlock(8, 16, 3.4, getStyle(MARBLE)),
      kit.drawArch(0, -4, 3.6, 9, OPENING),
      kit.drawAt(-1.7, -16, kit.drawBattlements(13.5, MARBLE)),
      kit.drawStroke('M-5 -18Q-1.7 -30 1.6 -18M-1.7 -24v-6', OPENING, 0.7),
    ]),
    kit.drawAt(-0.7, -110, drawWall(16.6, 6, MARBLE)),
  ];
}

function drawPalazzoPubblico(): kit.Markup {
  return [
    drawWall(66, 30, BRICK),
    kit.drawAt(0, -30, drawWall(28, 15, BRICK)),
    kit.drawRect(-33, -11, 66, 11, TRAVERTINE),
    kit.drawArcade(0, 0, 62, 9, 8, OPENING),
    kit.drawArcade(0, -17, 62, 9, 7.5, OPENING, '#f3c596'),
    [-9, 9].map((x) => kit.drawArch(x, -33, 3.4, 7, OPENING, '#f3c596')),
    kit.drawCircle(0, -37, 3.6, MARBLE),
    kit.drawCircle(0, -37, 2, '#d9a53e'),
  ];
}

export function drawSiena(random: kit.Random): kit.Landmark {
  const campo = 'M-44 -18H44Q70 -6 48 3Q0 15 -48 3Q-70 -6 -44 -18Z';
  return {
    width: 200,
    height: 156,
    markup: [
      drawCypresses(random, '-102,-2 -96,-8 104,0'),
      kit.drawAt(56, -44, drawDuomo()),
      kit.drawAt(-58, -38, drawStreet(random, 0, 62, SIENA_COLORS)),
      drawStreet(random, -28, 176, SIENA_COLORS),
      drawStreet(random, -13, 196, SIENA_COLORS),
      kit.drawStroke(campo, '#e9cfa4', 7),
      kit.drawPath(campo, kit.createGradient([TILE, '#e28d5a'])),
      kit.drawClipped(
        campo,
        kit.drawStroke(
          kit
            .createSequence(
              10,
              (_, ratio) =>
                `M0 -18l${Math.cos(0.1 + ratio * 2.94) * 110} ${Math.sin(0.1 + ratio * 2.94) * 36}`,
            )
            .join(''),
          TRAVERTINE,
          0.7,
          0.85,
        ),
      ),
      kit.drawAt(6, -17, drawPalazzoPubblico()),
      kit.drawAt(-29, -16, drawMangiaTower()),
      kit
        .parsePoints('-84,-2 -64,4 88,-2 70,5')
        .map(([x, y], index) => kit.drawAt(x, y, drawPalazzo(21, 19, SIENA_COLORS[index]))),
      drawThicket(random, 12, 200),
    ],
  };
}
