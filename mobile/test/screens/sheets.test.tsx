import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getJourney } from '@/content/catalog';

import {
  getButton,
  getTab,
  pressBack,
  pressControl,
  queryButton,
  renderApp,
  settleApp,
} from '../renderApp';

describe('every sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await renderApp('stage-complete');
    expect(queryButton('Settings')).toBeNull();
  });

  it("closes with Android's Back", async () => {
    await renderApp('stage-complete');
    await pressBack();
    expect(getButton('Settings')).toBeOnTheScreen();
  });

  it('closes with the escape gesture', async () => {
    await renderApp('stage-complete');
    fireEvent(screen.getByText('Stage complete'), 'accessibilityEscape');
    await settleApp();
    expect(getButton('Settings')).toBeOnTheScreen();
  });

  it('takes the focus once it is open', async () => {
    await renderApp('stage-complete');
    fireEvent(screen.getByText('Stage complete'), 'change', 0);
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
  });
});

describe('celebrations', () => {
  it('tells the stories of several stages in one sheet', async () => {
    await renderApp('stages-complete');
    for (const { story } of getJourney('camino-sarria').stages.slice(0, 2)) {
      expect(screen.getByText(story.en)).toBeOnTheScreen();
    }
  });

  it('tells the ending when a journey is complete', async () => {
    await renderApp('quest-complete');
    expect(screen.getByText(getJourney('last-lantern').stages[5].story.en)).toBeOnTheScreen();
  });

  it('leads to the Library from "Start another", with no further sheet', async () => {
    await renderApp('quest-complete');
    await pressControl('Start another');
    expect(getTab('Library')).toBeSelected();
  });

  it('leads to the stamp of a real route', async () => {
    await renderApp('route-complete');
    await pressControl('View in Journal');
    expect(getButton('Montserrat')).toHaveAccessibleName(/Stamp earned/);
  });

  it('gives a secret met mid-run its own sheet', async () => {
    await renderApp('secret-found');
    expect(screen.getByText('You took 1,000 steps before 7 in the morning.')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  it('shows the recovery screen, from which the app starts again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp('render-error');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressControl('Try again');
    consoleError.mockRestore();
    expect(getTab('Today')).toBeSelected();
  });
});
