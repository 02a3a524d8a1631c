import { recordSystemEvent } from '../systemEvents';
import { permissions } from './permissions';

const notificationsById = new Map();
const pressListeners = new Set();

/** Simulates a press on notification `id`, unless it was pressed or cleared before. */
export function pressNotification(id) {
  const notification = notificationsById.get(id);
  if (notification) {
    notificationsById.delete(id);
    pressListeners.forEach(listener => listener(notification.data));
  }
}

export const notifications = {
  async show(notification) {
    if ((await permissions.check('notifications')) === 'granted') {
      notificationsById.set(notification.id, notification);
      recordSystemEvent('notification', notification);
    }
  },

  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },

  async clearAll() {
    notificationsById.clear();
  },
};
