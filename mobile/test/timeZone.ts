import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`; only the real one changes the time zone. */
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = environment.TZ;

export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

/** Pass to `afterEach` or `afterAll`: the worker process runs other test files afterwards. */
export function resetTimeZone(): void {
  if (originalTimeZone === undefined) {
    delete environment.TZ;
  } else {
    environment.TZ = originalTimeZone;
  }
}
