import { ExtensionStorage } from '@bacons/apple-targets';
import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import {
  copyAsync,
  deleteAsync,
  makeDirectoryAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import { journeyImages } from '@/assets/journeys';
import { APP_GROUP_ID } from '@/constants/appIdentity';
import { createTextFile } from '@/services/storage/textFile';
import { buildWidgetTimeline, getTimelineTiles } from '@/widgets/ios/widgetTimeline';
import type { TileLayer } from '@/widgets/layout/widgetLayout';
import type { WidgetSnapshot } from '@/widgets/snapshot';

import type { WidgetService } from './widgetService';

// targets/widget/SharedContainer.swift reads these names.
const DIRECTORY_NAME = 'widget';
const TIMELINE_FILE_NAME = 'timeline.json';

function getTileFileName({ journeyId, index }: TileLayer): string {
  return `${journeyId}-${index}.webp`;
}

/** The extension cannot resolve the app's bundled assets, so it gets a copy of each tile. */
async function copyTile(tile: TileLayer, directoryUri: string): Promise<void> {
  const asset = Asset.fromModule(journeyImages[tile.journeyId].tiles[tile.index]);
  const { localUri, uri } = await asset.downloadAsync();
  await copyAsync({ from: localUri ?? uri, to: `${directoryUri}/${getTileFileName(tile)}` });
}

async function writeSharedFiles(snapshot: WidgetSnapshot): Promise<void> {
  const directoryUri = Paths.join(Paths.appleSharedContainers[APP_GROUP_ID].uri, DIRECTORY_NAME);
  const timelineFile = createTextFile(directoryUri, TIMELINE_FILE_NAME);
  const timeline = buildWidgetTimeline(snapshot);
  const contents = JSON.stringify(timeline);
  // WidgetKit allows only 40 to 70 background reloads a day.
  if (contents === (await timelineFile.read())) {
    return;
  }

  // Tiles go first and are deleted last, so the timeline on disk always has its images.
  const tiles = new Map(getTimelineTiles(timeline).map((tile) => [getTileFileName(tile), tile]));
  await makeDirectoryAsync(directoryUri, { intermediates: true });
  await Promise.all([...tiles.values()].map((tile) => copyTile(tile, directoryUri)));
  await timelineFile.write(contents);
  ExtensionStorage.reloadWidget();

  for (const fileName of await readDirectoryAsync(directoryUri)) {
    if (fileName !== TIMELINE_FILE_NAME && !tiles.has(fileName)) {
      await deleteAsync(`${directoryUri}/${fileName}`);
    }
  }
}

export function createIosWidgetService(): WidgetService {
  let previousWrite: Promise<unknown> = Promise.resolve();
  return {
    // One write at a time, or an older one could delete the tiles of a newer one.
    publishSnapshot(snapshot) {
      const write = previousWrite.then(() => writeSharedFiles(snapshot));
      previousWrite = Promise.allSettled([write]);
      return write;
    },
  };
}
