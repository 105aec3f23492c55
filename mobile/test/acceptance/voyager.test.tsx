import { screen } from '@testing-library/react-native';

import { getRunRoute } from '@/content/catalog';
import { QUEST_ID, seedThreeRuns } from '@/dev/scenarios/seeds';

import {
  chooseMenuItem,
  getButton,
  openTab,
  pressControl,
  queryButton,
  renderApp,
} from '../renderApp';

const QUEST_LENGTH_M = 12_000;

/** The quest 100 m from its finish, reached in `dayCount` days. */
function createNearFinishScenario(dayCount: number) {
  return {
    seed: (seeder) => {
      seeder.startRun(QUEST_ID);
      return seeder.walkDays(Array(dayCount).fill((QUEST_LENGTH_M - 100) / dayCount));
    },
  };
}

const getStates = (app) => app.getRuns().map(({ state }) => state);

describe('check 2: a free user starts a second journey', () => {
  it('is offered pause, abandon and upgrade', async () => {
    await renderApp('slot');
    for (const name of ['Pause', 'Abandon', 'Upgrade to Voyager']) {
      expect(getButton(name)).toBeOnTheScreen();
    }
  });

  it('gets no second journey', async () => {
    const app = await renderApp('slot');
    expect(app.getRuns()).toHaveLength(1);
  });

  it('is told after Pause what would start the new journey', async () => {
    const app = await renderApp('slot-paused');
    expect(screen.getByText(/To start The Last Lantern, abandon it or upgrade/)).toBeOnTheScreen();
    expect(getStates(app)).toEqual(['paused']);
  });

  it('continues into the new journey after Abandon', async () => {
    const app = await renderApp('slot');
    await pressControl('Abandon');
    await chooseMenuItem('Abandon journey');
    expect(getStates(app)).toEqual(['abandoned', 'active']);
    expect(screen.getByLabelText(/^Stage 1 of 6, 0 percent/)).toBeOnTheScreen();
  });

  it('continues into the new journey after upgrading', async () => {
    const app = await renderApp('slot');
    await pressControl('Upgrade to Voyager');
    await pressControl('Subscribe');
    expect(getStates(app)).toEqual(['active', 'active']);
  });
});

describe('check 5: walking 200 m on a quest 100 m from its finish', () => {
  it('completes the journey at its total length', async () => {
    const app = await renderApp(createNearFinishScenario(7));
    await app.walkDistance(200);
    expect(app.getRuns()[0]).toMatchObject({ state: 'completed', progressM: QUEST_LENGTH_M });
  });

  it('puts the base coin in the Collection', async () => {
    const app = await renderApp(createNearFinishScenario(7));
    await app.walkDistance(200);
    await pressControl('View in Collection');
    expect(getButton('Lamplighter')).toHaveAccessibleName(/Earned on 11 October 2026/);
  });
});

describe('check 6: a free user taps "Replay in Hero Mode"', () => {
  it('opens the Paywall', async () => {
    await renderApp('quest-complete');
    await pressControl('Replay in Hero Mode');
    expect(getButton('Subscribe')).toBeOnTheScreen();
  });

  it('returns to the Journey complete sheet when the Paywall is closed', async () => {
    await renderApp('quest-complete');
    await pressControl('Replay in Hero Mode');
    await pressControl('Close');
    expect(screen.getByText('Journey complete')).toBeOnTheScreen();
  });

  it('starts a hero run with stages 1.5 times as long after the purchase', async () => {
    const app = await renderApp('quest-complete');
    await pressControl('Replay in Hero Mode');
    await pressControl('Subscribe');
    expect(getRunRoute(app.getRuns()[1]).totalM).toBe(QUEST_LENGTH_M * 1.5);
    expect(
      screen.getByLabelText(/^Stage 1 of 6, 0 percent, 3.0.km to go, Hero Mode/),
    ).toBeOnTheScreen();
  });
});

describe('check 7: the subscription of a Voyager with three journeys expires', () => {
  const expiredScenario = {
    seed: seedThreeRuns,
    beforeLaunch: ({ billing }) => billing.expireSubscription(),
  };

  it('pauses two journeys on relaunch and deletes none', async () => {
    const app = await renderApp(expiredScenario);
    expect(getStates(app)).toEqual(['paused', 'paused', 'active']);
    expect(screen.getAllByText('Paused')).toHaveLength(2);
  });

  it('explains it on Today', async () => {
    await renderApp(expiredScenario);
    expect(screen.getByText('Your Voyager subscription has ended')).toBeOnTheScreen();
  });

  it('resumes them when the user subscribes again', async () => {
    const app = await renderApp(expiredScenario);
    await pressControl('Settings');
    await pressControl('Upgrade to Voyager');
    await pressControl('Subscribe');
    expect(getStates(app)).toEqual(['active', 'active', 'active']);
  });
});

describe('check 8: a quest is finished within its day limit', () => {
  it('turns a "???" slot into the named coin', async () => {
    const app = await renderApp(createNearFinishScenario(2));
    await openTab('Collection');
    const hiddenSlotCount = screen.getAllByText('???').length;

    await app.walkDistance(200);
    await pressControl('View in Collection');

    expect(getButton('Quicksilver Wick')).toBeOnTheScreen();
    expect(screen.getAllByText('???')).toHaveLength(hiddenSlotCount - 1);
  });

  it('keeps the coin hidden after a slower finish', async () => {
    const app = await renderApp(createNearFinishScenario(7));
    await app.walkDistance(200);
    await pressControl('View in Collection');
    expect(queryButton('Quicksilver Wick')).toBeNull();
  });
});
