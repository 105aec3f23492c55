/** Exports both phone bundles from the production entry, and checks their size and contents. */
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH = /^\/?(mobile\/)?(dev|test|art|e2e|bench|scripts)\/|\.test\.tsx?$/;
const MAX_BUNDLE_BYTES = 5_500_000;
const LISTED_PACKAGE_COUNT = 8;
// React Native ships the Hermes compiler for x64 Linux, but not for Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

function formatSize(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function getPackageName(source: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? '(app)';
}

function printLargestPackages({ sources, sourcesContent }: SourceMap): void {
  const sizes = new Map<string, number>();
  for (const [index, source] of sources.entries()) {
    const name = getPackageName(source);
    sizes.set(name, (sizes.get(name) ?? 0) + (sourcesContent[index]?.length ?? 0));
  }
  const largest = [...sizes].sort((left, right) => right[1] - left[1]);
  for (const [name, size] of largest.slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`  ${formatSize(size)} of source: ${name}`);
  }
}

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const [bundleName] = readdirSync(directory).filter((name) => !name.endsWith('.map'));
  const bundleFile = path.join(directory, bundleName);
  const sourceMap: SourceMap = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'minified JavaScript';
  const byteCount = statSync(bundleFile).size;
  console.log(`${platform}: ${formatSize(byteCount)} of ${format}`);
  printLargestPackages(sourceMap);
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  }

  const appSources = sourceMap.sources.filter((source) => !source.includes('node_modules/'));
  if (!appSources.some((source) => /^\/?(mobile\/)?App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map lacks App.tsx, so its paths cannot be checked`);
  }
  const toolingSources = appSources.filter((source) => TOOLING_PATH.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains tooling: ${toolingSources.join(', ')}`);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'senda-export-'));
try {
  runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--source-maps', '--output-dir', outputDirectory],
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    PROJECT_ROOT,
  );
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
