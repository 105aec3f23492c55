import type { ReactElement } from 'react';

import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import SegmentedRow from '@/components/ui/SegmentedRow';
import { LANGUAGES, type Language } from '@/domain/journey';
import type { Appearance, Units } from '@/domain/settings';
import { useAppActions, useAppState } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useMenu } from '@/hooks/useMenu';
import { LANGUAGE_NAMES } from '@/i18n';

const UNITS: Units[] = ['km', 'mi'];
const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export default function PreferencesSection(): ReactElement {
  const { updateSettings } = useAppActions();
  const showMenu = useMenu();
  const { t } = useLocale();
  const settings = useAppState((state) => state.settings);

  const getLanguageName = (language: Language | null): string =>
    language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage');

  const chooseLanguage = (): void =>
    showMenu({
      title: t('settings.language'),
      items: [null, ...LANGUAGES].map((language) => ({
        label: getLanguageName(language),
        onSelect: () => updateSettings({ language }),
      })),
    });

  return (
    <Section title={t('settings.preferences')}>
      <Row
        icon="language"
        label={t('settings.language')}
        value={getLanguageName(settings.language)}
        onPress={chooseLanguage}
      />
      <SegmentedRow
        icon="resize"
        label={t('settings.units')}
        options={UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={settings.units}
        onChange={(units) => updateSettings({ units })}
      />
      <SegmentedRow
        icon="contrast"
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </Section>
  );
}
