import { getLocales } from 'expo-localization';

import { type Language, LANGUAGES } from '@/domain/journey';

import type { DeviceLocale } from './services';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first preferred language that the app has, and the units of the device's region. */
export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const { measurementSystem } = locales[0];
  return {
    language: locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en',
    units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
  };
}
