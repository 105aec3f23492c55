import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import WebSocket from 'ws';

import { socketRevisionListener } from '@/sync/socketRevisionListener';

import { describeSyncContract } from './describeSyncContract';

/** Includes a cold build of the server. */
const START_TIMEOUT_MS = 900_000;
const MANIFEST_PATH = join(__dirname, '../../../server/Cargo.toml');

let serverProcess: ChildProcess;
let serverExit: Promise<unknown>;
let databaseDirectory: string;
let apiBaseUrl: string;

// Like React Native's WebSocket, and unlike a browser's, this one takes request headers.
Object.assign(globalThis, { WebSocket });

async function readListeningUrl(): Promise<string> {
  for await (const line of createInterface(serverProcess.stdout)) {
    if (line.startsWith('Listening on ')) {
      return line.replace('Listening on ', '');
    }
  }
  throw new Error('The dev server exited before it listened');
}

beforeAll(async () => {
  databaseDirectory = await mkdtemp(join(tmpdir(), 'senda-contract-'));
  const cargoArguments = ['run', '--quiet', '--manifest-path', MANIFEST_PATH, '--example', 'dev'];
  serverProcess = spawn('cargo', cargoArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      RUST_LOG: 'off',
      SENDA_HOST: '127.0.0.1',
      SENDA_PORT: '0',
      SENDA_DATABASE_PATH: join(databaseDirectory, 'senda.sqlite3'),
    },
  });
  serverExit = once(serverProcess, 'exit');
  apiBaseUrl = await readListeningUrl();
}, START_TIMEOUT_MS);

afterAll(async () => {
  serverProcess.kill();
  await serverExit;
  await rm(databaseDirectory, { recursive: true });
});

describeSyncContract({
  createSyncServices: (deviceToken) => ({
    apiBaseUrl,
    getDeviceToken: async () => deviceToken,
    listenToRevisions: socketRevisionListener,
  }),
  async getMailedCode(email) {
    const response = await fetch(`${apiBaseUrl}/dev/code?email=${encodeURIComponent(email)}`);
    return (await response.json()).code;
  },
});
