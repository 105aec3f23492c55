/** Generates both native projects in a temporary copy of the app, and checks their contents. */
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_WIDGET_NAMES, APP_GROUP_ID, APP_ID } from '@/constants/appIdentity';
import { FONTS } from '@/constants/theme';
import { LANGUAGES } from '@/domain/journey';

import { PROJECT_ROOT, runExpo } from './runExpo';

const ANDROID_MAIN = 'android/app/src/main';
const BACKUP_INCLUDE = '<include domain="file" path="backup/" />';
const WIDGET_NAMES = Object.values(ANDROID_WIDGET_NAMES);

/** Each generated file, and text that it must contain. */
const EXPECTED_FILES: [file: string, fragments: string[]][] = [
  [
    'ios/Senda.xcodeproj/project.pbxproj',
    ['SendaWidget.appex', 'com.apple.product-type.app-extension', `${APP_ID}.widget`],
  ],
  [
    'ios/Senda/Senda.entitlements',
    [APP_GROUP_ID, 'developer.healthkit</key>', 'healthkit.background-delivery'],
  ],
  ['ios/.targets/SendaWidget/generated.entitlements', [APP_GROUP_ID]],
  [
    'ios/Senda/Info.plist',
    [
      'NSHealthShareUsageDescription',
      'UIBackgroundModes',
      '<string>processing</string>',
      'BGTaskSchedulerPermittedIdentifiers',
      'RCTAsyncStorageExcludeFromBackup',
      '<string>senda</string>',
    ],
  ],
  [
    `${ANDROID_MAIN}/AndroidManifest.xml`,
    [
      'health.READ_STEPS',
      'health.READ_DISTANCE',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'ACTION_SHOW_PERMISSIONS_RATIONALE',
      'VIEW_PERMISSION_USAGE',
      'android:fullBackupContent="@xml/backup_rules"',
      'android:dataExtractionRules="@xml/data_extraction_rules"',
      'android:scheme="senda"',
      ...WIDGET_NAMES.map((name) => `<receiver android:name=".widget.${name}"`),
    ],
  ],
  [`${ANDROID_MAIN}/res/xml/backup_rules.xml`, [BACKUP_INCLUDE]],
  [
    `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
    [`<cloud-backup>${BACKUP_INCLUDE}`, `<device-transfer>${BACKUP_INCLUDE}`],
  ],
  [`${ANDROID_MAIN}/res/values/strings.xml`, ['name="widget_small_name"']],
  [`${ANDROID_MAIN}/res/drawable-xxxhdpi/notification_icon.png`, []],
  ['android/gradle.properties', ['android.minSdkVersion=26', '@notifee/react-native/android/libs']],
  ...Object.values(FONTS).map((name): [string, string[]] => [
    `${ANDROID_MAIN}/assets/fonts/${name}.ttf`,
    [],
  ]),
  ...WIDGET_NAMES.flatMap((name): [string, string[]][] => [
    [
      `${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
      ['updatePeriodMillis="1800000"', 'resizeMode="horizontal|vertical"', 'previewImage'],
    ],
    [`${ANDROID_MAIN}/res/drawable-ca/${name.toLowerCase()}_preview.webp`, []],
  ]),
  ...LANGUAGES.flatMap((language): [string, string[]][] => [
    [`ios/Senda/Supporting/${language}.lproj/InfoPlist.strings`, ['NSHealthShareUsageDescription']],
    [`${ANDROID_MAIN}/res/values-b+${language}/strings.xml`, ['widget_large_summary']],
  ]),
];

/** Prebuild rewrites package.json and replaces ios/ and android/, so it runs in a copy. */
function copyProject(workspace: string): string {
  const directory = path.join(workspace, 'mobile');
  const excludedPaths = ['node_modules', 'ios', 'android', 'dev', '.expo'];
  cpSync(PROJECT_ROOT, directory, {
    recursive: true,
    filter: (source) => !excludedPaths.includes(path.relative(PROJECT_ROOT, source)),
  });
  symlinkSync(path.join(PROJECT_ROOT, '../node_modules'), path.join(workspace, 'node_modules'));
  return directory;
}

function findProblems(directory: string): string[] {
  return EXPECTED_FILES.flatMap(([file, fragments]) => {
    const filePath = path.join(directory, file);
    if (!existsSync(filePath)) {
      return [`${file} is missing`];
    }
    const contents = readFileSync(filePath, 'utf8');
    return fragments
      .filter((fragment) => !contents.includes(fragment))
      .map((fragment) => `${file} lacks ${fragment}`);
  });
}

const workspace = mkdtempSync(path.join(tmpdir(), 'senda-prebuild-'));
try {
  const directory = copyProject(workspace);
  runExpo(['prebuild', '--no-install', '--platform', 'all'], directory);
  const problems = findProblems(directory);
  if (problems.length > 0) {
    throw new Error(`The native projects are incomplete:\n${problems.join('\n')}`);
  }
  console.log(`The ${EXPECTED_FILES.length} generated files contain what the app needs.`);
} finally {
  rmSync(workspace, { recursive: true });
}
