import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withStringsXml,
} from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES } from '../constants/appIdentity';
import english from '../locales/en.json';

const TRANSLATED_LANGUAGES = ['es', 'ca'];

/** Expo's `locales` writes only per-language strings, and Android needs a default for each. */
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(english.android).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

/** react-native-android-widget copies only the English preview, as `NAME_preview`. */
const withTranslatedPreviews: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const language of TRANSLATED_LANGUAGES) {
        const directory = path.join(platformProjectRoot, `app/src/main/res/drawable-${language}`);
        for (const [family, name] of Object.entries(ANDROID_WIDGET_NAMES)) {
          await cp(
            path.join(projectRoot, `assets/widget/${family}-${language}.webp`),
            path.join(directory, `${name.toLowerCase()}_preview.webp`),
          );
        }
      }
      return modConfig;
    },
  ]);

/** Localizes the names, descriptions and previews in Android's widget picker. */
const withWidgetPicker: ConfigPlugin = (config) =>
  withTranslatedPreviews(withDefaultStrings(config));

export default withWidgetPicker;
