import {
  createGradient,
  drawAt,
  drawCircle,
  drawClipped,
  drawPath,
  drawRect,
  joinMarkup,
  type Markup,
} from '../kit';

/** Every variant is drawn in a square of this many units. */
export const ICON_SIZE = 1024;

const CENTER = ICON_SIZE / 2;
const DISC = 'M0 512a512 512 0 1 0 1024 0a512 512 0 1 0-1024 0Z';
const FAR_HILL = 'M0 470C170 420 340 520 516 520S860 440 1024 480V1024H0Z';
const ROAD =
  'M500 519C440 532 384 552 384 590C384 652 590 650 590 706C590 778 236 790 176 1024H596' +
  'C590 872 796 836 796 712C796 598 484 622 484 582C484 556 520 538 534 519Z';

/** Returns the full-bleed icon: a road that winds over three hills to a low sun. */
export function drawIcon(): Markup {
  return [
    drawRect(0, 0, ICON_SIZE, 600, createGradient(['#0F2A1E', '#17583F'])),
    drawCircle(516, 424, 400, '#9BE08A', 0.06),
    drawCircle(516, 424, 316, '#9BE08A', 0.1),
    drawCircle(
      516,
      424,
      236,
      createGradient([
        [0, '#FFE08A'],
        [0.7, '#FF9A3D'],
      ]),
    ),
    drawPath(FAR_HILL, '#3DDC84'),
    drawPath('M0 690C330 700 640 560 1024 610V1024H0Z', '#1FB268'),
    drawPath('M0 730C340 700 660 880 1024 820V1024H0Z', '#12824E'),
    drawPath(
      ROAD,
      createGradient([
        [0, '#FFE9AE'],
        [0.6, '#FFF9E8'],
      ]),
    ),
  ];
}

/** Crops `markup` to a disc, and shrinks it to `diameter` about the centre. */
export function drawAsDisc(markup: Markup, diameter: number): Markup {
  const centered = drawAt(-CENTER, -CENTER, drawClipped(DISC, markup));
  return drawAt(CENTER, CENTER, centered, { scale: diameter / ICON_SIZE });
}

/** Returns the sun and the land in white, with the road cut out. */
export function drawIconGlyph(): Markup {
  const stencil = [
    drawCircle(516, 370, 270, 'white'),
    drawAt(0, -52, drawPath(FAR_HILL, 'black')),
    drawPath(FAR_HILL, 'white'),
    drawPath(ROAD, 'black'),
  ];
  return `<mask id="glyph">${joinMarkup(stencil)}</mask><g mask="url(#glyph)">${drawPath(DISC, 'white')}</g>`;
}
