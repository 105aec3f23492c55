import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking } from 'react-native';

import { listenToNoticeTaps, notifeeService } from './notifeeService';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTICE = { title: 'Title', body: 'Body', channelName: 'Channel', link: 'senda://runs/1' };

/** Shows the notice, and delivers an event for it to the handler that `subscribe` was given. */
async function deliverEvent(subscribe: typeof notifee.onBackgroundEvent, type: EventType) {
  await notifeeService.showStageNotice(NOTICE);
  const [notification] = jest.mocked(notifee.displayNotification).mock.lastCall!;
  const [handleEvent] = jest.mocked(subscribe).mock.lastCall!;
  await handleEvent({ type, detail: { notification } });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.NOT_DETERMINED, false],
])('authorization status %d resolves %s', async (authorizationStatus, expected) => {
  (notifee.requestPermission as jest.Mock).mockResolvedValueOnce({ authorizationStatus });

  expect(await notifeeService.requestPermission()).toBe(expected);
});

test('the notice is posted to a channel with the localized name', async () => {
  await notifeeService.showStageNotice(NOTICE);

  const [channel] = jest.mocked(notifee.createChannel).mock.lastCall!;
  expect(channel.name).toBe('Channel');
  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0]).toMatchObject({
    title: 'Title',
    body: 'Body',
    android: { channelId: channel.id },
  });
});

test('a tap opens the link of the notice', async () => {
  listenToNoticeTaps().setCanOpenLinks(true);

  await deliverEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(Linking.openURL).toHaveBeenCalledWith(NOTICE.link);
});

test('a tap that launches the app opens the link once it can be handled', async () => {
  const taps = listenToNoticeTaps();
  await deliverEvent(notifee.onBackgroundEvent, EventType.PRESS);
  expect(Linking.openURL).not.toHaveBeenCalled();

  taps.setCanOpenLinks(true);

  expect(Linking.openURL).toHaveBeenCalledWith(NOTICE.link);
});

test('dismissing the notice opens nothing', async () => {
  listenToNoticeTaps().setCanOpenLinks(true);

  await deliverEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

  expect(Linking.openURL).not.toHaveBeenCalled();
});
