import { screen } from '@testing-library/react-native';

import { JOURNEYS } from '@/content/catalog';
import { SCENARIOS } from '@/dev/scenarios';
import { ca } from '@/i18n/locales/ca';
import { en } from '@/i18n/locales/en';

import { chooseMenuItem, renderApp } from '../renderApp';
import { flattenMessages, getRenderedStrings } from '../renderedText';

const catalanMessages = new Map(flattenMessages(ca));

/** The literal parts of English messages and journey text that differ from the Catalan. */
const ENGLISH_PHRASES = [
  ...flattenMessages(en).flatMap(([key, message]) =>
    message
      .split(/{{\w+}}/)
      .map((phrase) => phrase.trim())
      .filter((phrase) => /\w{4}/.test(phrase) && !catalanMessages.get(key)?.includes(phrase)),
  ),
  ...JOURNEYS.flatMap(({ title, description, stages, coins }) => [
    title,
    description,
    ...stages.flatMap(({ name, story }) => [name, story]),
    ...coins.map(({ name }) => name),
  ])
    .filter((text) => !text.ca.includes(text.en))
    .map((text) => text.en),
];

function containsPhrase(text: string, phrase: string) {
  const index = text.indexOf(phrase);
  return (
    index !== -1 && !/\p{L}/u.test((text[index - 1] ?? '') + (text[index + phrase.length] ?? ''))
  );
}

const SCREEN_SCENARIOS = Object.keys(SCENARIOS).filter(
  (name) => name !== 'render-error' && !JOURNEYS.some(({ id }) => name === `map-${id}`),
);

describe('check 12: the language is Catalan', () => {
  it('switches at once when chosen in Settings', async () => {
    await renderApp('settings-language');
    await chooseMenuItem('Català');
    expect(screen.getByRole('heading', { name: 'Configuració' })).toBeOnTheScreen();
  });

  it('formats numbers and dates in Catalan', async () => {
    await renderApp('today', { language: 'ca' });
    expect(getRenderedStrings()).toEqual(
      expect.arrayContaining(['6.622', '4,9', expect.stringMatching(/^Diumenge, 11 d.octubre$/)]),
    );
  });

  it.each(SCREEN_SCENARIOS)('shows no English text or label in %s', async (name) => {
    await renderApp(name, { language: 'ca' });
    const strings = getRenderedStrings();
    expect(strings).not.toContain(ca.fault.title);
    expect(
      strings.filter((text) => ENGLISH_PHRASES.some((phrase) => containsPhrase(text, phrase))),
    ).toEqual([]);
  });
});
