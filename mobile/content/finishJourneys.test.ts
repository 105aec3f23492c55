import { disposeDevices, launchVoyagerDevice } from '@/test/testDevice';

import { getRunRoute, JOURNEYS } from './catalog';

afterEach(disposeDevices);

const CASES = JOURNEYS.flatMap(({ id, kind, extendedStages }) =>
  (kind === 'fantasy' ? ['normal', 'hero'] : ['normal']).flatMap((mode) =>
    (extendedStages.length > 0 ? [false, true] : [false]).map((extended) => ({
      journeyId: id,
      mode,
      extended,
    })),
  ),
);

async function walkToFinish(device, options) {
  const runId = device.startRun(options.journeyId, options);
  await device.walk(getRunRoute(options).totalM);
  return device.getRun(runId);
}

it.each(CASES)('$journeyId can be finished in $mode mode, extended: $extended', async (options) => {
  const device = await launchVoyagerDevice();
  if (options.mode === 'hero') {
    await walkToFinish(device, { ...options, mode: 'normal' });
  }
  expect(await walkToFinish(device, options)).toMatchObject({
    state: 'completed',
    progressM: getRunRoute(options).totalM,
  });
});
