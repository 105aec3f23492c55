import { createSampleRun, createSampleState } from '@/dev/widgetGallery/widgetStates';
import { fileSystem, readDirectoryAsync } from '@/test/platform/fakeFileSystem';
import { resetHomeScreen, SHARED_DIRECTORY } from '@/test/platform/homeScreen';
import { buildWidgetTimeline, getTimelineTiles } from '@/widgets/ios/widgetTimeline';
import { buildWidgetSnapshot, type WidgetSnapshot } from '@/widgets/snapshot';

import { createIosWidgetService } from './iosWidgetService';

const { reloadWidget } = jest.requireMock('@bacons/apple-targets').ExtensionStorage;

function createSnapshot(journeyId: string, lastReadAt = Date.parse('2026-06-15T09:00')) {
  const runs = [createSampleRun(journeyId, 0.5, 0)];
  return buildWidgetSnapshot(createSampleState({ runs, lastReadAt }), lastReadAt);
}

async function expectSharedFiles(snapshot: WidgetSnapshot) {
  const tileNames = getTimelineTiles(buildWidgetTimeline(snapshot)).map(
    ({ journeyId, index }) => `${journeyId}-${index}.webp`,
  );
  expect(new Set(await readDirectoryAsync(SHARED_DIRECTORY))).toEqual(
    new Set(['timeline.json', ...tileNames]),
  );
}

beforeEach(resetHomeScreen);

test('the shared directory holds the timeline and exactly its tiles', async () => {
  const service = createIosWidgetService();

  await service.publishSnapshot(createSnapshot('last-lantern'));
  await service.publishSnapshot(createSnapshot('camino-sarria'));

  await expectSharedFiles(createSnapshot('camino-sarria'));
});

test('the later of two concurrent snapshots keeps its tiles', async () => {
  const service = createIosWidgetService();

  await Promise.all([
    service.publishSnapshot(createSnapshot('last-lantern')),
    service.publishSnapshot(createSnapshot('camino-sarria')),
  ]);

  await expectSharedFiles(createSnapshot('camino-sarria'));
});

test('a later refresh that changes nothing spends no reload', async () => {
  await createIosWidgetService().publishSnapshot(createSnapshot('last-lantern'));

  const laterSnapshot = createSnapshot('last-lantern', Date.parse('2026-06-15T18:00'));
  await createIosWidgetService().publishSnapshot(laterSnapshot);

  expect(reloadWidget).toHaveBeenCalledTimes(1);
});

test('a failed write does not block the next one', async () => {
  const service = createIosWidgetService();
  fileSystem.interruptsNextWrite = true;
  await expect(service.publishSnapshot(createSnapshot('last-lantern'))).rejects.toThrow();

  await service.publishSnapshot(createSnapshot('last-lantern'));

  expect(reloadWidget).toHaveBeenCalledTimes(1);
});
