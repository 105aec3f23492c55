/** Writes the Android picker previews, and the iOS extension's avatar and fonts. */
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

import { FONTS } from '@/constants/theme';
import { WALKER_VIEW_BOX } from '@/constants/walker';
import { createSampleRun, createSampleState } from '@/dev/widgetGallery/widgetStates';
import { LANGUAGES } from '@/domain/journey';
import { buildWidgetLayout } from '@/widgets/layout/buildWidgetLayout';
import {
  REFERENCE_SIZES,
  type SceneLayer,
  type TextLayer,
  type TileLayer,
  WIDGET_CORNER_RADIUS,
  type WidgetLayout,
} from '@/widgets/layout/widgetLayout';
import {
  buildOverlaySvg,
  drawClipped,
  formatRect,
  WALKER_MARKUP,
  wrapSvg,
} from '@/widgets/overlaySvg';
import { buildWidgetSnapshot } from '@/widgets/snapshot';

import { PROJECT_ROOT } from './runExpo';

const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'assets/widget');
const EXTENSION_DIRECTORY = path.join(PROJECT_ROOT, 'targets/widget/assets');
const FONT_FILES = Object.values(FONTS).map((name) =>
  path.join(PROJECT_ROOT, `assets/fonts/${name}.ttf`),
);
const PIXELS_PER_POINT = 2;
const FONT_WEIGHTS: Record<string, number> = { Regular: 400, SemiBold: 600, Bold: 700 };
const TEXT_ANCHORS = { left: ['start', 0], center: ['middle', 0.5], right: ['end', 1] } as const;
const PREVIEW_RUNS = [
  createSampleRun('camino-sarria', 0.79, 0),
  createSampleRun('last-lantern', 0.44, 0),
  createSampleRun('montserrat', 0.28, 0),
];

function renderPng(svg: string): Buffer {
  const font = { fontFiles: FONT_FILES, loadSystemFonts: false };
  return new Resvg(svg, { font, fitTo: { mode: 'zoom', value: PIXELS_PER_POINT } })
    .render()
    .asPng();
}

async function drawTile({ journeyId, index, frame }: TileLayer): Promise<string> {
  const file = path.join(PROJECT_ROOT, `assets/journeys/${journeyId}/tile-${index}@3x.webp`);
  const png = await sharp(file).png().toBuffer();
  return `<image ${formatRect(frame)} href="data:image/png;base64,${png.toString('base64')}"/>`;
}

async function drawTiles(scene: SceneLayer, index: number): Promise<string> {
  const tiles = await Promise.all(scene.tiles.map(drawTile));
  return drawClipped(`tiles${index}`, scene.frame, scene.cornerRadius, tiles.join(''));
}

function drawText({ frame, text, fontName, fontSize, color, align }: TextLayer): string {
  const [family, weightName] = fontName.split('-');
  const [anchor, widthFraction] = TEXT_ANCHORS[align];
  const position = `x="${frame.x + frame.width * widthFraction}" y="${frame.y + frame.height / 2}"`;
  const font = `font-family="${family}" font-weight="${FONT_WEIGHTS[weightName]}" font-size="${fontSize}"`;
  return `<text ${position} ${font} fill="${color.dark}" text-anchor="${anchor}" dominant-baseline="central">${text}</text>`;
}

async function renderPreview(layout: WidgetLayout): Promise<Buffer> {
  const frame = { x: 0, y: 0, ...layout.size };
  const layers = [
    `<rect ${formatRect(frame)} fill="${layout.background.dark}"/>`,
    ...(await Promise.all(layout.scenes.map(drawTiles))),
    buildOverlaySvg(layout, 'dark'),
    ...layout.texts.map(drawText),
  ];
  const mask = `<rect ${formatRect(frame)} rx="${WIDGET_CORNER_RADIUS}"/>`;
  return sharp(renderPng(wrapSvg(layout.size, layers.join(''))))
    .composite([{ input: renderPng(wrapSvg(layout.size, mask)), blend: 'dest-in' }])
    .webp({ quality: 85 })
    .toBuffer();
}

async function writePreviews(): Promise<void> {
  await mkdir(PREVIEW_DIRECTORY, { recursive: true });
  for (const language of LANGUAGES) {
    const state = createSampleState({ runs: PREVIEW_RUNS, deviceLanguage: language });
    const snapshot = buildWidgetSnapshot(state, 0);
    for (const [family, size] of Object.entries(REFERENCE_SIZES)) {
      const image = await renderPreview(buildWidgetLayout(snapshot, size, false));
      await writeFile(path.join(PREVIEW_DIRECTORY, `${family}-${language}.webp`), image);
    }
  }
}

async function writeExtensionAssets(): Promise<void> {
  for (const file of FONT_FILES) {
    await cp(file, path.join(EXTENSION_DIRECTORY, path.basename(file)));
  }
  const walker = renderPng(wrapSvg(WALKER_VIEW_BOX, WALKER_MARKUP));
  await writeFile(path.join(EXTENSION_DIRECTORY, 'walker.png'), walker);
}

void Promise.all([writePreviews(), writeExtensionAssets()]);
