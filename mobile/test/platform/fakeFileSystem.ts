/** Stands in for expo-file-system/legacy, in memory. */
import { Platform } from 'react-native';

export const fileSystem = {
  files: new Map<string, string>(),
  directories: new Set<string>(),
  /** The next write stops halfway, as it does when the process is killed. */
  interruptsNextWrite: false,
};

export function resetFileSystem() {
  fileSystem.files.clear();
  fileSystem.directories.clear();
  fileSystem.interruptsNextWrite = false;
}

function putFile(uri: string, contents: string) {
  if (!fileSystem.directories.has(uri.slice(0, uri.lastIndexOf('/')))) {
    throw new Error(`The directory of ${uri} does not exist`);
  }
  fileSystem.files.set(uri, contents);
}

export const getInfoAsync = async (uri: string) => ({ exists: fileSystem.files.has(uri) });

export const readAsStringAsync = async (uri: string) => fileSystem.files.get(uri);

export async function makeDirectoryAsync(uri: string) {
  fileSystem.directories.add(uri);
}

export async function writeAsStringAsync(uri: string, contents: string) {
  if (fileSystem.interruptsNextWrite) {
    fileSystem.interruptsNextWrite = false;
    // iOS writes with the `atomic` option. Android streams into the file.
    if (Platform.OS === 'android') {
      putFile(uri, contents.slice(0, contents.length / 2));
    }
    throw new Error('The write was interrupted');
  }
  putFile(uri, contents);
}

export async function moveAsync({ from, to }: { from: string; to: string }) {
  putFile(to, fileSystem.files.get(from)!);
  fileSystem.files.delete(from);
}

export async function copyAsync({ from, to }: { from: string; to: string }) {
  putFile(to, `copy of ${from}`);
}

export async function deleteAsync(uri: string) {
  fileSystem.files.delete(uri);
}

export async function readDirectoryAsync(uri: string) {
  return [...fileSystem.files.keys()]
    .filter((fileUri) => fileUri.startsWith(`${uri}/`))
    .map((fileUri) => fileUri.slice(uri.length + 1));
}
