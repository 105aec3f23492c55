import '@/test/restoreTextDecoder';

import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { samplePath } from '@/art/kit/geometry';
import { findLabelViolations } from '@/art/pipeline/labelLayout';
import { journeyImages } from '@/assets/journeys';
import { LANGUAGES } from '@/domain/journey';
import { getTiles, SCENE_WIDTH } from '@/domain/sceneLayout';

import * as journeys from './journeys';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const MAX_ART_BYTES = 12_000_000;

describe.each(Object.values(journeys))('map of $id', (journey) => {
  const { id, pathSvg, sceneHeight } = journey;
  const stages = [...journey.stages, ...journey.extendedStages];
  const road = samplePath(pathSvg, 2);
  const tiles = getTiles({ x: 0, y: 0, width: SCENE_WIDTH, height: sceneHeight }, sceneHeight);

  test('stages cover the path contiguously from 0 to 1', () => {
    const starts = stages.map((stage) => stage.pathStart);
    const ends = stages.map((stage) => stage.pathEnd);
    expect([...starts, 1]).toEqual([0, ...ends]);
  });

  test('path fractions ascend', () => {
    expect(stages.filter((stage) => stage.pathEnd <= stage.pathStart)).toEqual([]);
  });

  test('the road stays between x = 50 and x = 340', () => {
    expect(road.filter(([x]) => x < 50 || x > 340)).toEqual([]);
  });

  test('the road starts at least 110 units above the bottom edge', () => {
    expect(Math.round(sceneHeight - road[0][1])).toBeGreaterThanOrEqual(110);
  });

  test('the road ends at least 330 units below the top edge', () => {
    expect(Math.round(road[road.length - 1][1])).toBeGreaterThanOrEqual(330);
  });

  test('every image file exists', () => {
    const names = ['cover', 'hero', ...tiles.map(({ index }) => `tile-${index}@3x`)];
    const filePaths = names.map((name) =>
      path.join(ASSETS_DIRECTORY, 'journeys', id, `${name}.webp`),
    );
    expect(filePaths.filter((filePath) => !existsSync(filePath))).toEqual([]);
  });

  test('the image index lists every tile', () => {
    expect(journeyImages[id].tiles).toHaveLength(tiles.length);
  });

  test.each(LANGUAGES)(
    'labels in %s fit the scene, clear of each other and the avatar',
    (language) => {
      const names = stages.map((stage) => stage.name[language]);
      expect(findLabelViolations({ pathSvg, sceneHeight, milestones: stages }, names)).toEqual([]);
    },
  );
});

test('all art totals less than 12 MB', () => {
  const byteCount = readdirSync(ASSETS_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.(webp|png)$/.test(fileName))
    .reduce((total, fileName) => total + statSync(path.join(ASSETS_DIRECTORY, fileName)).size, 0);
  expect(byteCount).toBeLessThan(MAX_ART_BYTES);
});
