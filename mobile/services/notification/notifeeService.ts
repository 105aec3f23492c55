import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import { NOTIFICATION_ICON_NAME } from '@/constants/appIdentity';
import { COLORS } from '@/constants/theme';

import type { NotificationService } from './notificationService';

/** Of both the channel and the notice: a new notice replaces an unread one. */
const STAGE_NOTICE_ID = 'stage-complete';

export const notifeeService: NotificationService = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission({ badge: false, sound: false });
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async showStageNotice({ title, body, channelName, link }) {
    await notifee.createChannel({
      id: STAGE_NOTICE_ID,
      name: channelName,
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    });
    await notifee.displayNotification({
      id: STAGE_NOTICE_ID,
      title,
      body,
      data: { link },
      android: {
        channelId: STAGE_NOTICE_ID,
        smallIcon: NOTIFICATION_ICON_NAME,
        color: COLORS.light.accent,
        pressAction: { id: 'default' },
      },
    });
  },
};

/**
 * Call at module scope: a tap that launches the app arrives before anything renders. The tap's link
 * is held until `setCanOpenLinks(true)`.
 */
export function listenToNoticeTaps(): { setCanOpenLinks(value: boolean): void } {
  let pendingLink: string | null = null;
  let canOpenLinks = false;

  function openPendingLink(): void {
    if (canOpenLinks && pendingLink !== null) {
      void Linking.openURL(pendingLink);
      pendingLink = null;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const link = detail.notification?.data?.link;
    if (type === EventType.PRESS && typeof link === 'string') {
      pendingLink = link;
      openPendingLink();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return {
    setCanOpenLinks(value) {
      canOpenLinks = value;
      openPendingLink();
    },
  };
}
