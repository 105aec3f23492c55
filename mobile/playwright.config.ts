import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, APP_PORT } from './e2e/ports';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on the `PATH`. */
function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on the PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'bundle', testMatch: 'bundle.setup.ts' },
    { name: 'tests', testMatch: '*.spec.ts', dependencies: ['bundle'] },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts', dependencies: ['bundle'] },
  ],
  webServer: [
    {
      command: `npm run dev -- --port ${APP_PORT}`,
      env: { CI: '1', EXPO_PUBLIC_API_PORT: String(API_PORT) },
      port: APP_PORT,
    },
    {
      command: 'cargo run --quiet --manifest-path ../server/Cargo.toml --example dev',
      env: {
        RUST_LOG: 'warn',
        SENDA_HOST: '127.0.0.1',
        SENDA_PORT: String(API_PORT),
        SENDA_DATABASE_PATH: path.join(tmpdir(), 'senda-e2e', 'senda.sqlite3'),
      },
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
  ],
});
