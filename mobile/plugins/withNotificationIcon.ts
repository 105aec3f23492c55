import { cp } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

import { NOTIFICATION_ICON_NAME } from '../constants/appIdentity';

/** Adds the stage notice's status bar icon, for which Notifee has no plugin. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await cp(
        path.join(projectRoot, 'assets/images/notification-icon.png'),
        path.join(directory, `${NOTIFICATION_ICON_NAME}.png`),
      );
      return modConfig;
    },
  ]);

export default withNotificationIcon;
