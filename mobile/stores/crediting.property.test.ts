import * as fc from 'fast-check';

import { DAY_MS } from '@/domain/localDate';
import { createTestServices } from '@/test/createTestServices';
import { disposeDevices, launchDevice } from '@/test/testDevice';
import { resetTimeZone, setTimeZone } from '@/test/timeZone';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const MINUTE_MS = 60_000;
/** The ten days that follow include the end of summer time in Europe and in the United States. */
const STARTED_AT = Date.parse('2026-10-23T09:17Z');
const MINUTE_COUNT = 10 * 24 * 60;
const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 40 };

const timeZone = fc.constantFrom(
  'Europe/Madrid',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const toInstant = (minute) => STARTED_AT + minute * MINUTE_MS;
const instant = fc.integer({ min: 0, max: MINUTE_COUNT }).map(toInstant);

function createSampleArbitrary(type) {
  return fc
    .record({
      startsAt: fc.integer({ min: -600, max: MINUTE_COUNT }).map(toInstant),
      durationMinutes: fc.integer({ min: 1, max: 240 }),
      delayMinutes: fc.integer({ min: 0, max: 5 * 24 * 60 }),
      value: fc.integer({ min: 1, max: 5_000 }),
      type,
    })
    .map(({ durationMinutes, delayMinutes, ...sample }) => {
      const endsAt = sample.startsAt + durationMinutes * MINUTE_MS;
      return { ...sample, endsAt, receivedAt: endsAt + delayMinutes * MINUTE_MS };
    });
}

const events = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ at: instant, trigger: fc.constant('background') }) },
    { weight: 2, arbitrary: fc.record({ at: instant, trigger: fc.constant('foreground') }) },
    { weight: 2, arbitrary: fc.record({ at: instant, isPauseToggle: fc.constant(true) }) },
    { weight: 1, arbitrary: fc.record({ at: instant, timeZone }) },
  ),
  { maxLength: 30, size: 'max' },
);

function createScenarioArbitrary(type) {
  const samples = fc.array(createSampleArbitrary(type), { maxLength: 30, size: 'max' });
  return fc.record({ timeZone, events, samples });
}

function sumInside(samples, type, windows) {
  let sum = 0;
  for (const sample of samples.filter((candidate) => candidate.type === type)) {
    for (const { startsAt, endsAt } of windows) {
      const overlapMs = Math.min(sample.endsAt, endsAt) - Math.max(sample.startsAt, startsAt);
      sum += (sample.value * Math.max(overlapMs, 0)) / (sample.endsAt - sample.startsAt);
    }
  }
  return sum;
}

/** An independent statement of the rule: one day's distance inside `windows`. */
function getEligibleM(samples, day, windows) {
  const clipped = windows.map(({ startsAt, endsAt }) => ({
    startsAt: Math.max(startsAt, day.startsAt),
    endsAt: Math.min(endsAt, day.endsAt),
  }));
  return sumInside(samples, 'distance', [day]) > 0
    ? sumInside(samples, 'distance', clipped)
    : sumInside(samples, 'steps', clipped) * 0.75;
}

/** Plays the events, then refreshes once more after every sample has arrived. */
async function playScenario(scenario) {
  setTimeZone(scenario.timeZone);
  const device = await launchDevice(createTestServices({ now: STARTED_AT }));
  const { clock, health } = device.services;
  const runId = device.startRun('long-route');
  scenario.samples.forEach(health.addSample);

  const windows = [{ startsAt: STARTED_AT, endsAt: Infinity }];
  const highestEligibleM = new Map();
  const progressHistory = [];
  const finalRefresh = { at: STARTED_AT + 17 * DAY_MS, trigger: 'foreground' };

  for (const event of [...scenario.events.toSorted((a, b) => a.at - b.at), finalRefresh]) {
    clock.setNow(event.at);
    if (event.timeZone) {
      setTimeZone(event.timeZone);
    } else if (event.isPauseToggle && windows.at(-1).endsAt === Infinity) {
      device.actions.pauseRun(runId);
      windows.at(-1).endsAt = event.at;
    } else if (event.isPauseToggle) {
      device.actions.resumeRun(runId);
      windows.push({ startsAt: event.at, endsAt: Infinity });
    } else {
      await device.actions.refreshProgress(event.trigger);
      const received = scenario.samples.filter(({ receivedAt }) => receivedAt <= event.at);
      for (const day of health.queries.splice(0)) {
        const previousM = highestEligibleM.get(day.startsAt) ?? 0;
        highestEligibleM.set(
          day.startsAt,
          Math.max(previousM, getEligibleM(received, day, windows)),
        );
      }
      progressHistory.push(device.getRun(runId).progressM);
    }
  }
  disposeDevices();
  return { windows, highestEligibleM, progressHistory, days: device.getState().recentDays };
}

const mixedScenario = createScenarioArbitrary(fc.constantFrom('steps', 'distance'));

function checkProperty(scenarioArbitrary, check) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      check(await playScenario(scenario), scenario);
    }),
    PROPERTY_OPTIONS,
  );
}

afterAll(resetTimeZone);

describe('for any arrival order, refresh schedule, pauses and time zones', () => {
  test('progress never decreases', () =>
    checkProperty(mixedScenario, ({ progressHistory }) => {
      expect(progressHistory).toEqual(progressHistory.toSorted((a, b) => a - b));
    }));

  test('progress ends at the sum of each day’s highest eligible distance', () =>
    checkProperty(mixedScenario, ({ progressHistory, highestEligibleM }) => {
      const expectedM = [...highestEligibleM.values()].reduce((sum, value) => sum + value, 0);
      expect(progressHistory.at(-1)).toBeCloseTo(expectedM, 1);
    }));

  test('every measured metre inside the credit windows counts exactly once', () =>
    checkProperty(
      createScenarioArbitrary(fc.constant('distance')),
      ({ progressHistory, windows }, { samples }) => {
        expect(progressHistory.at(-1)).toBeCloseTo(sumInside(samples, 'distance', windows), 1);
      },
    ));

  test('each day starts where the one before it ends', () =>
    checkProperty(mixedScenario, ({ days }) => {
      expect(days.slice(1).map(({ startsAt }) => startsAt)).toEqual(
        days.slice(0, -1).map(({ endsAt }) => endsAt),
      );
    }));
});
