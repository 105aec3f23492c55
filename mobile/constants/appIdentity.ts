/** The bundle identifier on iOS and the package name on Android. */
export const APP_ID = 'app.senda.walk';
export const APP_GROUP_ID = `group.${APP_ID}`;
export const SUBSCRIPTION_PRODUCT_ID = 'voyager_yearly';

/** The directory, in the app's documents, that system backups carry. */
export const BACKUP_DIRECTORY_NAME = 'backup';

/** The class name of each entry in Android's widget picker. */
export const ANDROID_WIDGET_NAMES = {
  small: 'SmallJourney',
  medium: 'MediumJourney',
  large: 'LargeJourney',
} as const;

/** The Android drawable that the stage notice shows in the status bar. */
export const NOTIFICATION_ICON_NAME = 'notification_icon';
