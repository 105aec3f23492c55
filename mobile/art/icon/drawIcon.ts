/** The app icon and its variants, each a fragment for a square of `ICON_SIZE` units. */

export const ICON_SIZE = 1024;

const BACKGROUND = '#0F2A1E';

const ROAD =
  'M500 520C440 532 384 552 384 590C384 652 590 650 590 706C590 778 236 790 176 1024H596' +
  'C590 872 796 836 796 712C796 598 484 622 484 582C484 556 520 538 534 520Z';

/** The full-bleed picture: a road that winds over three hills to a low sun. */
export function drawIcon(): string {
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${BACKGROUND}"/><stop offset="1" stop-color="#17583F"/>
    </linearGradient>
    <linearGradient id="sun" x2="0" y2="1">
      <stop stop-color="#FFE08A"/><stop offset=".7" stop-color="#FF9A3D"/>
    </linearGradient>
    <linearGradient id="road" x2="0" y2="1">
      <stop stop-color="#FFE9AE"/><stop offset=".6" stop-color="#FFF9E8"/>
    </linearGradient>
    <path d="M0 0H1024V600H0Z" fill="url(#sky)"/>
    <g fill="#9BE08A" opacity=".5">
      <circle cx="516" cy="424" r="400" opacity=".12"/><circle cx="516" cy="424" r="316" opacity=".2"/>
    </g>
    <circle cx="516" cy="424" r="236" fill="url(#sun)"/>
    <path d="M0 470C170 420 340 520 516 520S860 440 1024 480V1024H0Z" fill="#3DDC84"/>
    <path d="M0 690C330 700 640 560 1024 610V1024H0Z" fill="#1FB268"/>
    <path d="M0 730C340 700 660 880 1024 820V1024H0Z" fill="#12824E"/>
    <path d="${ROAD}" fill="url(#road)"/>`;
}

/** The picture as a disc of `diameter` units, centred on a transparent square. */
export function drawIconDisc(diameter: number): string {
  return scaleFromCenter(
    diameter / ICON_SIZE,
    `<clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>
    <g clip-path="url(#disc)">${drawIcon()}</g>`,
  );
}

/** The sun and the road in white, fitting a centred circle of `diameter` units. */
export function drawIconGlyph(diameter: number): string {
  return scaleFromCenter(
    diameter / ICON_SIZE,
    `<clipPath id="disc"><circle cx="512" cy="572" r="512"/></clipPath>
    <g fill="#FFF" transform="translate(0 -60)" clip-path="url(#disc)">
      <path d="M196 428a320 320 0 0 1 640 0q0 28-28 28H224q-28 0-28-28Z"/>
      <path d="${ROAD}"/>
    </g>`,
  );
}

function scaleFromCenter(scale: number, fragment: string): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${fragment}</g>`;
}
