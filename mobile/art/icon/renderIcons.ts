import path from 'node:path';

import { drawAsDisc, drawIcon, drawIconGlyph, ICON_SIZE } from './drawIcon';
import { ASSETS_DIRECTORY } from '../pipeline/imageSets';
import { rasterizeMarkup } from '../pipeline/rasterize';

const FRAME = { x: 0, y: 0, width: ICON_SIZE, height: ICON_SIZE };

/** Every Android launcher mask leaves the central 66 of an adaptive icon's 108 dp visible. */
const SAFE_DIAMETER = (ICON_SIZE * 66) / 108;

/** Writes the icon and its variants, and returns their total size in bytes. */
export async function renderIcons(): Promise<number> {
  const images = {
    icon: rasterizeMarkup(drawIcon(), FRAME, 1024).removeAlpha(),
    'adaptive-icon': rasterizeMarkup(drawAsDisc(drawIcon(), SAFE_DIAMETER), FRAME, 1024),
    'monochrome-icon': rasterizeMarkup(
      drawAsDisc(drawIconGlyph(), SAFE_DIAMETER * 0.8),
      FRAME,
      1024,
    ),
    'splash-icon': rasterizeMarkup(drawAsDisc(drawIcon(), ICON_SIZE), FRAME, 600),
    'notification-icon': rasterizeMarkup(drawAsDisc(drawIconGlyph(), ICON_SIZE * 0.92), FRAME, 96),
  };
  const outputs = await Promise.all(
    Object.entries(images).map(([name, image]) =>
      image.png({ palette: true }).toFile(path.join(ASSETS_DIRECTORY, 'images', `${name}.png`)),
    ),
  );
  return outputs.reduce((total, { size }) => total + size, 0);
}
