/** Replays a CSV file of health samples through the app's crediting, in the time zone of `TZ`. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { parseSamples } from './replay/parseSamples';
import { simulateRefreshes } from './replay/simulateRefreshes';

const USAGE = `Usage: npm run --silent replay-samples -- FILE
FILE is a CSV file with the header type,startsAt,endsAt,receivedAt,value.`;

async function replayFile(path: string): Promise<void> {
  // npm runs scripts in the package's directory, and INIT_CWD is where the user typed the command.
  const csv = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  console.log(JSON.stringify(await simulateRefreshes(parseSamples(csv))));
}

const paths = process.argv.slice(2);
if (paths.length !== 1 || paths[0].startsWith('-')) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  replayFile(paths[0]).catch((error: Error) => {
    console.error(`${paths[0]}: ${error.message}`);
    process.exitCode = 1;
  });
}
