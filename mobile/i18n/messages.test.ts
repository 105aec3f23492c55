import { flattenMessages } from '@/test/renderedText';

import { getFormatter } from './format';
import { ca } from './locales/ca';
import { en } from './locales/en';
import { es } from './locales/es';

const getPlaceholders = (messages) =>
  Object.fromEntries(
    flattenMessages(messages).map(([key, message]) => [
      key,
      (message.match(/{{\w+}}/g) ?? []).sort(),
    ]),
  );

it.each(Object.entries({ es, ca }))('%s has the keys and placeholders of en', (_, messages) => {
  expect(getPlaceholders(messages)).toEqual(getPlaceholders(en));
});

describe('getFormatter', () => {
  it('converts to miles', () => {
    expect(getFormatter('en', 'mi').formatDistance(16_093)).toBe('10.0\u00a0mi');
  });

  it("uses the language's decimal separator", () => {
    expect(getFormatter('es', 'km').formatDistance(4900)).toBe('4,9\u00a0km');
  });

  it('never shows a remaining distance as zero', () => {
    expect(getFormatter('en', 'km').formatRemainingDistance(4)).toBe('0.1\u00a0km');
  });
});
