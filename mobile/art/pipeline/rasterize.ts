import { Resvg } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

import type { Rect } from '@/domain/journey';

import { LABEL_FONT_PATH } from './labelLayout';
import { buildDocument, type Markup } from '../kit/svg';

/** Renders the part of `markup` inside `frame` to an image `pixelWidth` wide. */
export function rasterizeMarkup(markup: Markup, frame: Rect, pixelWidth: number): Sharp {
  const image = new Resvg(buildDocument(markup, frame), {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false, fontFiles: [LABEL_FONT_PATH] },
  }).render();
  return sharp(image.asPng());
}

/** Returns the part of a rendered scene inside `frame`, which is in scene units. */
export function extractFrame(image: Sharp, frame: Rect, pixelsPerUnit: number): Sharp {
  const [left, top, width, height] = [frame.x, frame.y, frame.width, frame.height].map((value) =>
    Math.floor(value * pixelsPerUnit),
  );
  return image.clone().extract({ left, top, width, height });
}
