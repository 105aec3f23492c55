import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getJourney } from '@/content/catalog';
import { SCENARIOS } from '@/dev/scenarios';
import { seedRoute } from '@/dev/scenarios/seeds';

import {
  chooseMenuItem,
  getButton,
  getTab,
  pressControl,
  queryButton,
  renderApp,
  settleApp,
} from '../renderApp';

const [firstStage, secondStage] = getJourney('camino-sarria').stages;

function getAvatarY() {
  const avatar = screen.getAllByTestId('avatar', { includeHiddenElements: true }).at(-1);
  return getAnimatedStyle(avatar).transform[1].translateY;
}

describe('stages and sights', () => {
  it('shows the story of a reached stage when it is expanded', async () => {
    await renderApp('map-stages');
    expect(screen.getByText(firstStage.story.en)).toBeOnTheScreen();
  });

  it('withholds the story of a stage that is not reached', async () => {
    await renderApp('map');
    await pressControl(secondStage.name.en);
    expect(screen.queryByText(secondStage.story.en)).toBeNull();
    expect(screen.getByText(/Its story is waiting for you there/)).toBeOnTheScreen();
  });

  it('opens a passed sight on a tap', async () => {
    await renderApp('map-sight');
    expect(screen.getByText(firstStage.sights[0].text.en)).toBeOnTheScreen();
  });

  it('hides a sight that is not passed', async () => {
    await renderApp('map');
    expect(queryButton('O Rosario')).toBeNull();
  });

  it('opens no sheet for passing a sight', async () => {
    const app = await renderApp('map');
    await app.walkDistance(700);
    expect(getButton('O Rosario')).toBeOnTheScreen();
    expect(queryButton('Close')).toBeNull();
  });

  it("ends a base run's milestones at its own destination", async () => {
    await renderApp('map');
    expect(queryButton('Muxía')).toBeNull();
  });
});

describe('actions', () => {
  it('keeps the journey when Abandon is cancelled', async () => {
    const app = await renderApp('map-abandon');
    await chooseMenuItem('Cancel');
    expect(app.getRuns()[0].state).toBe('active');
  });

  it('resumes a paused journey', async () => {
    const app = await renderApp('map-paused');
    await pressControl('Resume');
    expect(app.getRuns()[0].state).toBe('active');
  });

  it('sets the widget journey and explains how to add the widget', async () => {
    const app = await renderApp('map-widget');
    expect(app.store.getState().widgetRunId).toBe(app.getRuns()[0].id);
    expect(screen.getByText('Find Senda and choose a size.')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens a run from a cold start, above Today', async () => {
    await renderApp('map');
    await pressControl('Back');
    expect(getTab('Today')).toBeSelected();
  });

  it('opens Today for a deleted run', async () => {
    await renderApp({ seed: seedRoute, path: 'runs/deleted' });
    expect(getTab('Today')).toBeSelected();
  });
});

describe('progress animation', () => {
  it('walks the avatar up from where it was last seen, and stops within 3 seconds', async () => {
    await renderApp('map');
    const startY = getAvatarY();
    await settleApp(2700);
    const endY = getAvatarY();
    await settleApp(1000);
    expect(endY).toBeLessThan(startY);
    expect(getAvatarY()).toBe(endY);
  });

  it('waits until a celebration no longer covers the map', async () => {
    await renderApp({ ...SCENARIOS['stage-complete'], path: 'runs/:runId' });
    const startY = getAvatarY();
    await settleApp(1000);
    expect(getAvatarY()).toBe(startY);
    await pressControl('Keep walking');
    expect(getAvatarY()).toBeLessThan(startY);
  });

  it('does not repeat a walk that was already seen', async () => {
    const app = await renderApp('map');
    await app.relaunch(`runs/${app.getRuns()[0].id}`);
    const startY = getAvatarY();
    await settleApp(1000);
    expect(getAvatarY()).toBe(startY);
  });

  it('keeps the avatar still under Reduce Motion', async () => {
    await renderApp('map', { reduceMotion: true });
    const startY = getAvatarY();
    await settleApp(1000);
    expect(getAvatarY()).toBe(startY);
  });

  it('summarises the advance under Reduce Motion', async () => {
    await renderApp('map', { reduceMotion: true });
    expect(
      screen.getByText(/^44.8 km further since you last looked. You passed: Portomarín/),
    ).toBeOnTheScreen();
  });
});
