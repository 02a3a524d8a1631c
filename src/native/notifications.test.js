import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { checkNotifications } from 'react-native-permissions';

import { createNotifications } from './notifications';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    cancelAllNotifications: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const notification = {
  id: 'video-1',
  title: 'Your video is ready',
  body: 'Desert caravan',
  data: { creationId: '1' },
};

function emitEvent(registerHandler, type) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

let notifications;
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotifications();
});

test('displays a notification that opens the app, on a named channel', async () => {
  await notifications.show({ ...notification, channelName: 'Videos' });

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel.name).toBe('Videos');
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    android: { channelId: channel.id, pressAction: { id: 'default' } },
  });
});

test('displays no system banner while the app is in the foreground on iOS', async () => {
  await notifications.show({ ...notification, channelName: 'Videos' });

  const [{ ios }] = notifee.displayNotification.mock.lastCall;
  expect(ios.foregroundPresentationOptions.banner).toBe(false);
});

test('displays nothing without the permission', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'denied' });

  await notifications.show(notification);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async handlerName => {
    notifications.subscribeToPress(listener);

    await emitEvent(notifee[handlerName], EventType.PRESS);

    expect(listener).toHaveBeenCalledWith(notification.data);
  },
);

test('ignores a dismissal', async () => {
  notifications.subscribeToPress(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });

  notifications.subscribeToPress(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(notification.data));
});

test('delivers a launch press once when it also arrived as an event', async () => {
  const initialNotification = Promise.resolve({ notification });
  notifee.getInitialNotification.mockReturnValueOnce(initialNotification);
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  notifications.subscribeToPress(listener);
  await initialNotification;

  expect(listener).toHaveBeenCalledTimes(1);
});

test('clearAll discards a press that was not yet delivered', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  await notifications.clearAll();
  notifications.subscribeToPress(listener);

  expect(listener).not.toHaveBeenCalled();
});
