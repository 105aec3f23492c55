import { getRunRoute } from '@/content/catalog';
import type { Instant, Run } from '@/domain/run';
import { createInitialData } from '@/stores/appData';
import type { AppState } from '@/stores/appState';
import { deriveState } from '@/stores/deriveState';

/** Returns an active run that has walked `fraction` of `journeyId`. */
export function createSampleRun(journeyId: string, fraction: number, now: Instant): Run {
  const options = { journeyId, mode: 'normal', extended: false } as const;
  return {
    ...options,
    id: `sample-${journeyId}`,
    state: 'active',
    pauseReason: null,
    progressM: getRunRoute(options).totalM * fraction,
    startedAt: now,
    lastCreditedAt: now,
    completedAt: null,
    updatedAt: now,
    stateUpdatedAt: now,
    creditWindows: [{ startsAt: now, endsAt: null }],
  };
}

/** Returns a fresh install's state with step access granted and `changes` applied. */
export function createSampleState(changes: Partial<AppState>): AppState {
  const initialState = deriveState(createInitialData('km'), {
    isHydrated: true,
    deviceLanguage: 'en',
    today: '1970-01-01',
    hasReadFailed: false,
    hasWriteFailed: false,
    syncActivity: 'idle',
  });
  return { ...initialState, healthStatus: 'granted', ...changes };
}

export type WidgetState = { label: string; changes: Partial<AppState>; isStale?: boolean };

export function createWidgetStates(now: Instant): WidgetState[] {
  const camino = createSampleRun('camino-sarria', 0.79, now);
  const lantern = createSampleRun('last-lantern', 0.44, now);
  const montserrat = createSampleRun('montserrat', 0.28, now);
  const finished: Run = { ...createSampleRun('last-lantern', 1, now), state: 'completed' };
  const paused: Run = { ...montserrat, state: 'paused', pauseReason: 'user' };
  const celebrations: AppState['celebrations'] = [
    { id: 'sample', kind: 'journey', runId: finished.id, coinIds: [] },
  ];
  const states: WidgetState[] = [
    { label: 'One journey', changes: { runs: [camino] } },
    { label: 'Two journeys', changes: { runs: [lantern, camino] } },
    { label: 'Three journeys', changes: { runs: [montserrat, lantern, camino] } },
    { label: 'Just started', changes: { runs: [createSampleRun('last-lantern', 0, now)] } },
    { label: 'Paused', changes: { runs: [paused] } },
    { label: 'Finished', changes: { runs: [finished], celebrations } },
    { label: 'No journey', changes: { runs: [] } },
    {
      label: 'No step access',
      changes: { runs: [camino, lantern, paused], healthStatus: 'denied' },
    },
    { label: 'No step access or journey', changes: { runs: [], healthStatus: 'denied' } },
    { label: 'From an earlier day', changes: { runs: [lantern] }, isStale: true },
  ];
  const defaults: Partial<AppState> = {
    celebrations: [],
    widgetRunId: null,
    healthStatus: 'granted',
    lastReadAt: now,
  };
  return states.map((state) => ({ ...state, changes: { ...defaults, ...state.changes } }));
}
