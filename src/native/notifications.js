import notifee, { EventType } from '@notifee/react-native';

import { permissions } from './permissions';

const CHANNEL_ID = 'creations';

async function showNotification({ id, title, body, channelName, data }) {
  if ((await permissions.check('notifications')) !== 'granted') {
    return;
  }
  // Creating an existing channel renames it, which follows a language change.
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
  await notifee.displayNotification({
    id,
    title,
    body,
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    // In the foreground, the system banner would cover the app's own.
    ios: { foregroundPresentationOptions: { banner: false } },
  });
}

/**
 * Call this function from the entry point's top level, where Notifee requires
 * its background handler to be registered.
 *
 * @returns {import('../services/serviceTypes').NotificationService}
 */
export function createNotifications() {
  const listeners = new Set();
  let undeliveredNotification = null;
  let lastPressedId = null;

  function handlePress(notification) {
    // The press that launches the app arrives both as an event and as the
    // initial notification.
    if (notification.id === lastPressedId) {
      return;
    }
    lastPressedId = notification.id;
    undeliveredNotification = listeners.size === 0 ? notification : null;
    listeners.forEach(listener => listener(notification.data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function deliverInitialNotification() {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      handlePress(initialNotification.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    show: showNotification,

    subscribeToPress(listener) {
      listeners.add(listener);
      if (undeliveredNotification) {
        listener(undeliveredNotification.data);
        undeliveredNotification = null;
      }
      // Android reads the initial notification from the activity, which does
      // not exist yet when the entry point runs.
      deliverInitialNotification();
      return () => {
        listeners.delete(listener);
      };
    },

    async clearAll() {
      undeliveredNotification = null;
      await notifee.cancelAllNotifications();
    },
  };
}
