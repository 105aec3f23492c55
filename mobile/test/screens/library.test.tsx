import { screen } from '@testing-library/react-native';

import { journeyImages } from '@/assets/journeys';
import Picture from '@/components/ui/Picture';

import { getButton, pressControl, queryButton, renderApp, toggleSwitch } from '../renderApp';

describe('Library', () => {
  it('filters by kind', async () => {
    await renderApp('library');
    await pressControl('Fantasy quests', 'radio');
    expect(queryButton('Montserrat')).toBeNull();
    expect(getButton('The Last Lantern')).toBeOnTheScreen();
  });

  it('announces a locked journey', async () => {
    await renderApp('library');
    expect(getButton('Kumano Kodō')).toHaveAccessibleName(/Needs Voyager/);
  });

  it('continues to a locked journey after the purchase', async () => {
    await renderApp('library');
    await pressControl('Kumano Kodō');
    await pressControl('Subscribe');
    expect(screen.getByRole('heading', { name: 'Kumano Kodō' })).toBeOnTheScreen();
  });

  it('decodes cover images only', async () => {
    await renderApp('library');
    const sources = screen.UNSAFE_getAllByType(Picture).map(({ props }) => props.source);
    expect(new Set(sources)).toEqual(
      new Set(Object.values(journeyImages).map(({ cover }) => cover)),
    );
  });
});

describe('Journey detail', () => {
  it('offers Continue for a journey with an unfinished run', async () => {
    await renderApp('detail-continue');
    expect(getButton('Continue')).toBeOnTheScreen();
    expect(queryButton('Start')).toBeNull();
  });

  it('offers a completed journey again', async () => {
    const app = await renderApp('detail-hero');
    await pressControl('Walk again');
    expect(app.getRuns().map(({ state }) => state)).toEqual(['completed', 'active']);
  });

  it('offers Hero Mode for a completed quest', async () => {
    await renderApp('detail-hero');
    expect(getButton('Replay in Hero Mode')).toBeOnTheScreen();
  });

  it('offers no Hero Mode before the quest is completed', async () => {
    await renderApp('detail-quest');
    expect(queryButton('Replay in Hero Mode')).toBeNull();
  });

  it("previews a quest's coins", async () => {
    await renderApp('detail-quest');
    expect(getButton('Lamplighter')).toHaveAccessibleName(/Not yet earned/);
  });

  it('starts the extended route after the purchase that its toggle asks for', async () => {
    await renderApp('detail-route');
    await toggleSwitch('Extended route');
    await pressControl('Subscribe');
    await pressControl('Start');
    expect(screen.getByLabelText(/^Stage 1 of 10/)).toBeOnTheScreen();
  });

  it('estimates the duration at the recent pace', async () => {
    await renderApp('detail-pace');
    expect(screen.getByText('About 4 weeks for you')).toBeOnTheScreen();
  });

  it('gives no estimate without recent walking', async () => {
    await renderApp('detail-route');
    expect(screen.queryByText(/for you$/)).toBeNull();
  });
});
