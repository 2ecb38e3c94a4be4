// Browsers on phones leave notifications to service workers and their push vendors, so there the app shows them itself.
const isSupported = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);
const PERMISSIONS = { granted: 'granted', default: 'denied', denied: 'blocked' };

const shown = new Set();
let handleMessage = null;

export const pushGateway = {
  getToken: async () => null,
  // A browser only lets a click ask for permission, which Settings offers.
  async register() {},

  onMessage(handler) {
    handleMessage = handler;
    return () => (handleMessage = null);
  },

  unregister: async () => shown.forEach((notification) => notification.close()),

  getPermission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'blocked'),
  askPermission: () => Notification.requestPermission(),

  async post({ key, title, body, target }) {
    const notification = new Notification(title, { body, tag: key, icon: '/app/icon-192.png' });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      handleMessage?.({ ...target, opened: true });
    };
  },

  canSchedule: false,
  getScheduled: async () => [],
};
