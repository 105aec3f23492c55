// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

const { name, slug, scheme, version, userInterfaceStyle, experiments } = productionConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/images/icon.png' },
};

export default config;
