import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { type JourneyMap, type Language, LANGUAGES, type StageContent } from '@/domain/journey';
import { getCrop, LABEL, LANDMARK_CROP_SIZE, SCENE_WIDTH } from '@/domain/sceneLayout';

import { drawCircle, drawRect, type Markup, createSequence } from '../kit';
import {
  CONTENT_DIRECTORY,
  IMAGES_DIRECTORY,
  listDirectories,
  loadModule,
  MOBILE_DIRECTORY,
} from './files';
import { findLabelViolations, type Label, layOutLabels } from './labelLayout';
import { extractFrame, rasterizeMarkup } from './rasterize';
import { buildScene, COVER_FRAME, HERO_FRAME } from './scenes';

const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, '../art-previews');
const PIXELS_PER_UNIT = 1.6;
const SECTION_HEIGHT = 850;
const SECTIONS_PER_SHEET = 3;
const GAP_PIXELS = 8;

async function writeGrid(fileName: string, images: Sharp[], columnCount: number): Promise<string> {
  const cells = await Promise.all(
    images.map((image) => image.png({ compressionLevel: 1 }).toBuffer({ resolveWithObject: true })),
  );
  const cellWidth = Math.max(...cells.map(({ info }) => info.width)) + GAP_PIXELS;
  const cellHeight = Math.max(...cells.map(({ info }) => info.height)) + GAP_PIXELS;
  const width = cellWidth * Math.min(columnCount, cells.length);
  const height = cellHeight * Math.ceil(cells.length / columnCount);
  const filePath = path.join(PREVIEW_DIRECTORY, fileName);
  mkdirSync(PREVIEW_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#070908' } })
    .composite(
      cells.map(({ data }, index) => ({
        input: data,
        left: (index % columnCount) * cellWidth,
        top: Math.floor(index / columnCount) * cellHeight,
      })),
    )
    .toFile(filePath);
  return filePath;
}

/** A stage whose text is not written yet gets a name that wraps, which is the largest label. */
function loadStageNames(journeyId: string, map: JourneyMap, language: Language): string[] {
  const stages = ['stages', 'extendedStages'].flatMap((exportName) => {
    const filePath = path.join(CONTENT_DIRECTORY, journeyId, `${exportName}.ts`);
    return existsSync(filePath)
      ? loadModule<Record<string, StageContent[]>>(filePath)[exportName]
      : [];
  });
  return map.milestones.map(
    (_, index) => stages[index]?.name[language] ?? `Unnamed milestone at index ${index}`,
  );
}

function drawLabel({ lines, point, frame }: Label): Markup {
  return [
    drawCircle(point.x, point.y, 9, '#ffffff'),
    `<rect x="${frame.x}" y="${frame.y}" width="${frame.width}" height="${frame.height}" rx="11" fill-opacity="0.7"/>`,
    lines.map((line, index) => {
      const y = frame.y + LABEL.paddingY + LABEL.lineHeight * (index + 0.78);
      return `<text x="${frame.x + frame.width / 2}" y="${y}" text-anchor="middle" font-family="Figtree" font-size="${LABEL.fontSize}" fill="#ffffff">${line.replaceAll('&', '&amp;')}</text>`;
    }),
  ];
}

function drawRuler(sceneHeight: number): Markup {
  return createSequence(sceneHeight / 100, (index) => [
    drawRect(0, index * 100, 6, 0.6, '#ffffff'),
    `<text x="7" y="${index * 100 + 3}" font-family="Figtree" font-size="7" fill="#ffffff">${index * 100}</text>`,
  ]);
}

/** Writes the journey's preview sheets, and returns their paths followed by any label violations. */
export async function previewJourney(journeyId: string): Promise<string[]> {
  const { map, mapMarkup, coverMarkup } = await buildScene(journeyId);
  const { sceneHeight } = map;
  const sceneFrame = { x: 0, y: 0, width: SCENE_WIDTH, height: sceneHeight };
  const pixelWidth = SCENE_WIDTH * PIXELS_PER_UNIT;
  const sceneImage = rasterizeMarkup(mapMarkup, sceneFrame, pixelWidth);
  const labels = layOutLabels(map, loadStageNames(journeyId, map, 'en'));
  const overlay = await rasterizeMarkup(
    [labels.map(drawLabel), drawRuler(sceneHeight)],
    sceneFrame,
    pixelWidth,
  ).toBuffer();
  const labelledImage = sharp(
    await sceneImage
      .clone()
      .composite([{ input: overlay }])
      .toBuffer(),
  );

  const sectionCount = Math.ceil(sceneHeight / SECTION_HEIGHT);
  const height = sceneHeight / sectionCount;
  const sections = createSequence(sectionCount, (index) =>
    extractFrame(labelledImage, { ...sceneFrame, y: index * height, height }, PIXELS_PER_UNIT),
  );
  const crops = map.milestones.map(({ landmark }) =>
    extractFrame(sceneImage, getCrop(landmark, LANDMARK_CROP_SIZE, sceneHeight), PIXELS_PER_UNIT),
  );

  const filePaths = await Promise.all([
    ...createSequence(Math.ceil(sectionCount / SECTIONS_PER_SHEET), (index) =>
      writeGrid(
        `${journeyId}-map-${index}.png`,
        sections.slice(index * SECTIONS_PER_SHEET, (index + 1) * SECTIONS_PER_SHEET),
        SECTIONS_PER_SHEET,
      ),
    ),
    writeGrid(`${journeyId}-landmarks.png`, crops, 4),
    writeGrid(
      `${journeyId}-cover.png`,
      [
        rasterizeMarkup(coverMarkup, HERO_FRAME, 780),
        rasterizeMarkup(coverMarkup, COVER_FRAME, 540),
      ],
      2,
    ),
  ]);
  const violations = LANGUAGES.flatMap((language) =>
    findLabelViolations(map, loadStageNames(journeyId, map, language)),
  );
  return [...filePaths, ...new Set(violations)];
}

/** Writes the covers and the top of the maps of all rendered journeys, and returns the paths. */
export async function writeContactSheets(): Promise<string[]> {
  const journeyIds = listDirectories(IMAGES_DIRECTORY);
  const covers = journeyIds.map((journeyId) =>
    sharp(path.join(IMAGES_DIRECTORY, journeyId, 'cover.webp')).resize(360),
  );
  const maps: Sharp[] = [];
  for (const journeyId of journeyIds) {
    const { mapMarkup } = await buildScene(journeyId);
    maps.push(rasterizeMarkup(mapMarkup, { x: 0, y: 100, width: SCENE_WIDTH, height: 1200 }, 234));
  }
  return Promise.all([
    writeGrid('contact-covers.png', covers, 4),
    writeGrid('contact-maps.png', maps, 8),
  ]);
}
