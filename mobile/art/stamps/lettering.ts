/** Sets text as outlines in the app's own fonts, so that it can be measured and curved. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

import { FONTS } from '@/constants/theme';

import { drawAt, drawPath, type Markup } from '../kit';
import { ASSETS_DIRECTORY } from '../pipeline/imageSets';

export type TextStyle = { font: Font; size: number; color: string; letterSpacing: number };

function loadFont(name: string): Font {
  return create(readFileSync(path.join(ASSETS_DIRECTORY, 'fonts', `${name}.ttf`))) as Font;
}

const TITLE_FONT = loadFont(FONTS.title);
const CAPTION_FONT = loadFont(FONTS.bold);

export function createTitleStyle(size: number, color: string): TextStyle {
  return { font: TITLE_FONT, size, color, letterSpacing: size * 0.02 };
}

export function createCaptionStyle(size: number, color: string): TextStyle {
  return { font: CAPTION_FONT, size, color, letterSpacing: size * 0.2 };
}

/** Returns each glyph centred on the origin, with its offset from the centre of the text. */
function layOutGlyphs(
  text: string,
  { font, size, color, letterSpacing }: TextStyle,
): { offset: number; markup: Markup }[] {
  const scale = size / font.unitsPerEm;
  const { glyphs, positions, advanceWidth } = font.layout(text);
  let cursor = -(advanceWidth * scale + letterSpacing * (glyphs.length - 1)) / 2;
  return glyphs.map((glyph, index) => {
    const halfWidth = (glyph.advanceWidth * scale) / 2;
    const offset = cursor + halfWidth;
    cursor += positions[index].xAdvance * scale + letterSpacing;
    return {
      offset,
      markup: drawPath(glyph.path.scale(scale, -scale).translate(-halfWidth, 0).toSVG(), color),
    };
  });
}

/** Centres `text` on the vertical axis, with its baseline at `y`. */
export function drawText(text: string, y: number, style: TextStyle): Markup {
  return layOutGlyphs(text, style).map(({ offset, markup }) => drawAt(offset, y, markup));
}

/** Curves `text` about the origin with its baseline through (0, `y`): above it when `y` is negative. */
export function drawCurvedText(text: string, y: number, style: TextStyle): Markup {
  const midlineY = y - style.size * 0.3;
  return layOutGlyphs(text, style).map(({ offset, markup }) =>
    drawAt(0, 0, drawAt(0, y, markup), { rotation: (-offset / midlineY) * (180 / Math.PI) }),
  );
}
