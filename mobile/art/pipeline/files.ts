import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
export const SCENES_DIRECTORY = path.join(MOBILE_DIRECTORY, 'art/scenes');
export const CONTENT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'content/journeys');
export const IMAGES_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets/journeys');

export function listDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name)
    .sort();
}

export function loadModule<Exports>(...pathSegments: string[]): Exports {
  return createRequire(__filename)(path.join(...pathSegments));
}

/** Writes generated TypeScript, formatted with the project's Prettier settings. */
export async function writeSourceFile(filePath: string, source: string): Promise<void> {
  const formatted = await format(source, {
    ...(await resolveConfig(filePath)),
    filepath: filePath,
  });
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, formatted);
}
