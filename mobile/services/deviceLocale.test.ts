import { getLocales } from 'expo-localization';

import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['ca', 'es'], 'metric', { language: 'ca', units: 'km' }],
  [['gl', 'es'], 'metric', { language: 'es', units: 'km' }],
  [['fr'], null, { language: 'en', units: 'km' }],
  [['es'], 'us', { language: 'es', units: 'mi' }],
  [['en'], 'uk', { language: 'en', units: 'mi' }],
])('languages %j with the %s system give %j', (languageCodes, measurementSystem, expected) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode, measurementSystem }));
  (getLocales as jest.Mock).mockReturnValue(locales);

  expect(getDeviceLocale()).toEqual(expected);
});
