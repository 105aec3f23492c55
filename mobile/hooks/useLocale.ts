import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/journey';
import { getFormatter, type Formatter } from '@/i18n/format';
import { selectLanguage } from '@/stores/appState';

import { useAppState } from './useAppStore';

export type Locale = { t: TFunction; language: Language; formatter: Formatter };

export function useLocale(): Locale {
  const { t } = useTranslation();
  const language = useAppState(selectLanguage);
  const units = useAppState((state) => state.settings.units);
  return { t, language, formatter: getFormatter(language, units) };
}
