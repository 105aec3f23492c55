import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

import { BACKUP_DIRECTORY_NAME } from '../constants/appIdentity';

// One <include> excludes everything else, so AsyncStorage's health data is never backed up.
const INCLUDE = `<include domain="file" path="${BACKUP_DIRECTORY_NAME}/" />`;

/** Android 11 and earlier read the first file, and later versions the second. */
const RULE_FILES = {
  'backup_rules.xml': `<full-backup-content>${INCLUDE}</full-backup-content>`,
  'data_extraction_rules.xml': [
    '<data-extraction-rules>',
    `  <cloud-backup>${INCLUDE}</cloud-backup>`,
    `  <device-transfer>${INCLUDE}</device-transfer>`,
    '</data-extraction-rules>',
  ].join('\n'),
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [fileName, rules] of Object.entries(RULE_FILES)) {
        const contents = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
        await writeFile(path.join(directory, fileName), contents);
      }
      return modConfig;
    },
  ]);

/** Limits Android's cloud backup and device transfer to the progress file. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withBackupRules;
