import { screen } from '@testing-library/react-native';

import { QUEST_ID } from '@/dev/scenarios/seeds';

import { createTestServices } from '../createTestServices';
import {
  getButton,
  getTab,
  launchApp,
  openTab,
  pressControl,
  pullToRefresh,
  renderApp,
} from '../renderApp';

const startedQuest = { seed: (seeder) => seeder.startRun(QUEST_ID) };

describe('check 1: a fresh install with health access denied', () => {
  async function passOnboardingWithDenial() {
    const services = createTestServices();
    services.health.setPermissionStatus('notRequested');
    services.health.setRequestResult('denied');
    await launchApp(services, '');
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Connect health');
    return services;
  }

  it('ends onboarding in the Library', async () => {
    await passOnboardingWithDenial();
    expect(getTab('Library')).toBeSelected();
  });

  it('shows the empty state and the permission banner on Today', async () => {
    await passOnboardingWithDenial();
    await openTab('Today');
    expect(screen.getByText('No journey yet')).toBeOnTheScreen();
    expect(screen.getByText('Allow step access to keep walking')).toBeOnTheScreen();
  });

  it("opens the phone's settings from the banner", async () => {
    const services = await passOnboardingWithDenial();
    await openTab('Today');
    await pressControl('Open Settings');
    expect(services.health.openedSettings).toEqual(['denied']);
  });
});

describe('check 3: 2,400 m on a journey whose first stage is 2,000 m', () => {
  async function walkIntoSecondStage() {
    const app = await renderApp(startedQuest);
    app.services.walk(2400);
    await pullToRefresh();
    return app;
  }

  it('puts the journey in stage 2 at 2,400 m', async () => {
    const app = await walkIntoSecondStage();
    await pressControl('Keep walking');
    expect(app.getRuns()[0].progressM).toBe(2400);
    expect(getButton('The Last Lantern')).toHaveAccessibleName(/Stage 2 of 6, 20 percent/);
  });

  it('shows the Stage complete sheet with the story just reached', async () => {
    await walkIntoSecondStage();
    expect(screen.getByText('Stage complete')).toBeOnTheScreen();
    expect(screen.getByText(/^The first lantern is an old teapot/)).toBeOnTheScreen();
  });

  it('does not show the sheet again after a refresh and a relaunch', async () => {
    const app = await walkIntoSecondStage();
    await pressControl('Keep walking');
    await pullToRefresh();
    await app.relaunch();
    expect(screen.queryByText('Stage complete')).toBeNull();
  });
});

describe('check 4: a second refresh with no new samples', () => {
  it('leaves the progress unchanged', async () => {
    const app = await renderApp(startedQuest);
    await app.walkDistance(1500);
    await pullToRefresh();
    expect(app.getRuns()[0].progressM).toBe(1500);
    expect(screen.getByText('1.5 of 2.0 km')).toBeOnTheScreen();
  });
});
