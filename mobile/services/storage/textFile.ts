// Only the legacy API can replace a file atomically.
import {
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
  readAsStringAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { BackupFile } from './storage';

/** Returns a file whose readers see its old or its new contents, never part of either. */
export function createTextFile(directoryUri: string, fileName: string): BackupFile {
  const uri = `${directoryUri}/${fileName}`;
  return {
    async read() {
      return (await getInfoAsync(uri)).exists ? readAsStringAsync(uri) : null;
    },
    async write(contents) {
      await makeDirectoryAsync(directoryUri, { intermediates: true });
      // On iOS the write is atomic and the move is not. On Android it is the reverse.
      if (Platform.OS === 'ios') {
        await writeAsStringAsync(uri, contents);
      } else {
        await writeAsStringAsync(`${uri}.tmp`, contents);
        await moveAsync({ from: `${uri}.tmp`, to: uri });
      }
    },
  };
}
