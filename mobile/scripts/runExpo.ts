import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');

/** Runs the Expo CLI in `directory`, and throws if it fails. */
export function runExpo(args: string[], directory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: directory,
    stdio: 'inherit',
    env: { ...process.env, CI: '1' },
  });
}
