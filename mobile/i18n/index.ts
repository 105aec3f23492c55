// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/journey';

import { ca } from './locales/ca';
import { en } from './locales/en';
import { es } from './locales/es';

const MESSAGES = { en, es, ca };

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ca: 'Català',
};

function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instances: Partial<Record<Language, I18n>> = {};

/** Each language has its own instance, so screens and headless code share no mutable language. */
export function getI18n(language: Language): I18n {
  return (instances[language] ??= createI18n(language));
}
