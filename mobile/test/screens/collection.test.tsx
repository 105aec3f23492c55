import { screen } from '@testing-library/react-native';

import { coinImages } from '@/assets/coins';
import Picture from '@/components/ui/Picture';
import { JOURNEYS } from '@/content/catalog';

import { getButton, pressControl, queryButton, renderApp } from '../renderApp';
import { getRenderedStrings } from '../renderedText';

const SECRET_COINS = JOURNEYS.flatMap(({ coins }) => coins).filter(
  ({ variant }) => variant === 'secret',
);
const SECRET_CONDITIONS = /within (a|\d+) day|before 7 in the morning|in a single day/;

it('leads from the empty state to the quests', async () => {
  await renderApp('collection-empty');
  expect(screen.getByText('Finish a fantasy quest to earn your first coin.')).toBeOnTheScreen();
  await pressControl('Browse quests');
  expect(screen.getByRole('radio', { name: 'Fantasy quests' })).toBeChecked();
});

it('announces the status of an unearned slot', async () => {
  await renderApp('collection-empty');
  expect(getButton('Brave Crumb')).toHaveAccessibleName('Brave Crumb, Hero coin, Not yet earned');
});

it("shows an earned coin's date, journey and condition", async () => {
  await renderApp('coin-earned');
  for (const text of [
    '7 October 2026',
    'The Last Lantern',
    'You finished the quest within 3 days.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe.each(['collection-empty', 'coin-hidden', 'detail-quest', 'stage-complete'])(
  '%s',
  (scenario) => {
    it("has no unearned secret's name or condition in any text or label", async () => {
      await renderApp(scenario);
      const text = getRenderedStrings().join('\n');
      expect(SECRET_COINS.filter(({ name }) => text.includes(name.en))).toEqual([]);
      expect(text).not.toMatch(SECRET_CONDITIONS);
    });

    it("has no unearned secret's art", async () => {
      await renderApp(scenario);
      const sources = screen.UNSAFE_getAllByType(Picture).map(({ props }) => props.source);
      expect(SECRET_COINS.filter(({ id }) => sources.includes(coinImages[id]))).toEqual([]);
    });
  },
);

describe('Journal', () => {
  it('opens from the Collection with an empty state', async () => {
    await renderApp('collection-empty');
    await pressControl('Journal');
    expect(screen.getByText('A blank first page')).toBeOnTheScreen();
  });

  it('lists a finished route with its dates, distance and stamp', async () => {
    await renderApp('journal');
    expect(getButton('Montserrat')).toHaveAccessibleName(
      /\d+ Oct 2026 – \d+ Oct 2026, 10.4.km, Completed, Stamp earned/,
    );
  });

  it('lists an abandoned run with the distance walked and no stamp', async () => {
    await renderApp('journal');
    expect(getButton('Camino de Santiago')).toHaveAccessibleName(
      /44.8 of 114.2.km, Left unfinished$/,
    );
  });

  it('cannot resume an abandoned run', async () => {
    await renderApp('journal');
    await pressControl('Camino de Santiago');
    expect(queryButton('Resume')).toBeNull();
    expect(queryButton('Journey options')).toBeNull();
  });

  it("keeps a paid journey's stories readable after a lapse", async () => {
    const quest = JOURNEYS.find(({ id }) => id === 'tide-of-moons');
    const app = await renderApp('journal');
    app.services.billing.expireSubscription();
    await app.relaunch('journal');
    await pressControl(quest.title.en);
    await pressControl(quest.stages[0].name.en);
    expect(screen.getByText(quest.stages[0].story.en)).toBeOnTheScreen();
  });
});
