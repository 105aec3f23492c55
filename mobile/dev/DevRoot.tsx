import App from '@/App';
import { LINK_PREFIX } from '@/constants/links';
import { FONTS } from '@/constants/theme';
import { LANGUAGES } from '@/domain/journey';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { installAccessibilityFocus, performSteps } from './browser';
import { resumeSession, startScenarioSession, type DevSession } from './devSession';
import DevLayout from './panel/DevLayout';
import DevPanel from './panel/DevPanel';
import WidgetGallery from './WidgetGallery';

const IS_BROWSER = Platform.OS === 'web';
if (IS_BROWSER) {
  installAccessibilityFocus();
}

// `?scenario=NAME`, `?language=ca` and `?panel=hidden`.
const query = new URLSearchParams(IS_BROWSER ? window.location.search : '');
const language = LANGUAGES.find((code) => code === query.get('language'));

/** A phone build embeds these; a browser has to load them. */
const FONT_FILES = {
  [FONTS.title]: require('@/assets/fonts/Fraunces-SemiBold.ttf'),
  [FONTS.regular]: require('@/assets/fonts/Figtree-Regular.ttf'),
  [FONTS.semibold]: require('@/assets/fonts/Figtree-SemiBold.ttf'),
  [FONTS.bold]: require('@/assets/fonts/Figtree-Bold.ttf'),
};

async function startSession(scenarioName: string | null): Promise<DevSession> {
  if (scenarioName === null) {
    return resumeSession(language);
  }
  const session = await startScenarioSession(scenarioName, language);
  if (IS_BROWSER) {
    // The navigator reads its first screen from the address. A reload no longer seeds.
    window.history.replaceState(null, '', `/${session.scenario?.path}`);
  }
  return session;
}

export default function DevRoot(): ReactElement | null {
  const [areFontsLoaded] = useFonts(IS_BROWSER ? FONT_FILES : {});
  const [request, setRequest] = useState({ scenarioName: query.get('scenario') });
  const [session, setSession] = useState<DevSession | null>(null);

  useEffect(() => {
    void startSession(request.scenarioName).then(setSession);
  }, [request]);

  useEffect(() => {
    if (session?.scenario && areFontsLoaded) {
      const { name, path, steps } = session.scenario;
      void (IS_BROWSER ? performSteps(name, steps) : Linking.openURL(LINK_PREFIX + path));
    }
  }, [session, areFontsLoaded]);

  if (!areFontsLoaded || !session) {
    return null;
  }

  const openScenario = (scenarioName: string): void => {
    session.store.actions.dispose();
    setSession(null);
    setRequest({ scenarioName });
  };

  const content =
    session.scenario?.name === 'widget-gallery' ? (
      <WidgetGallery store={session.store} />
    ) : (
      <App store={session.store} />
    );
  return query.get('panel') === 'hidden' ? (
    content
  ) : (
    <DevLayout panel={<DevPanel session={session} onOpenScenario={openScenario} />}>
      {content}
    </DevLayout>
  );
}
