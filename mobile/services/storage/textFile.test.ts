import { fileSystem, resetFileSystem } from '@/test/platform/fakeFileSystem';

import { createTextFile } from './textFile';

jest.mock('expo-file-system/legacy', () => jest.requireActual('@/test/platform/fakeFileSystem'));

const file = createTextFile('file:///documents/backup', 'progress.json');

beforeEach(resetFileSystem);

test('a file that was never written reads as null', async () => {
  expect(await file.read()).toBeNull();
});

test('a write replaces the contents and leaves no other file', async () => {
  await file.write('first');
  await file.write('second');

  expect([...fileSystem.files]).toEqual([['file:///documents/backup/progress.json', 'second']]);
});

test('an interrupted write leaves the previous contents whole', async () => {
  await file.write('first');

  fileSystem.interruptsNextWrite = true;
  await expect(file.write('second')).rejects.toThrow();

  expect(await file.read()).toBe('first');
});
