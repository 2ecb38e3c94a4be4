// Shows each notification once on this device, and keeps a phone's own schedule of reminders in step with the server's.
import { AppState } from 'react-native';
import { pushGateway } from '../../platform/pushGateway';
import { createStore } from '../common/createStore';
import { deviceSettings } from '../device/deviceStore';

const MOST_REMEMBERED = 1000;
const MOST_POSTED_AT_ONCE = 5;
// iOS keeps 64 for an app.
const MOST_SCHEDULED = 50;
const NOTHING = { shown: [], scheduled: {} };

/** `{ notification, others }` for the app to show itself, where the system may not; or null. */
export const inAppNotice = createStore(null);

const load = async () => (await deviceSettings.get('notifications')) ?? NOTHING;
const save = (shown, scheduled) => deviceSettings.set('notifications', { shown: [...shown].slice(-MOST_REMEMBERED), scheduled });

async function postAll(notifications) {
  const posted = notifications.length > MOST_POSTED_AT_ONCE ? notifications.slice(0, MOST_POSTED_AT_ONCE - 1) : notifications;
  const rest = notifications.slice(posted.length);
  if (rest.length > 0) {
    const [{ key, target }] = rest;
    await pushGateway.post({ key, target: { memberId: target.memberId }, title: `${rest.length} more updates`, body: 'They are in your inbox.' });
  }
  // Oldest first, so that the newest ends up on top.
  for (const notification of [...posted].reverse()) await pushGateway.post(notification);
}

/** Resolves false when nobody would see them now, so that they wait. */
async function show(notifications, isAllowed) {
  if (isAllowed) await postAll(notifications);
  else if (AppState.currentState === 'background') return false;
  else inAppNotice.set({ notification: notifications[0], others: notifications.length - 1 });
  return true;
}

let renewedAt = 0;

/** Has the next delivery set every reminder again. Android forgets the alarms of an app that is stopped by force, and still lists them. */
export const renewSchedule = () => void (renewedAt = Date.now());

// iOS fires by the phone's clock, so a reminder is also set again when the phone's time zone has changed.
const fingerprint = ({ at, title, body }) => JSON.stringify([at, title, body, new Date(at).getTimezoneOffset(), renewedAt]);

/** `notifications` come newest first. `reminders` are all that are to come, soonest first; without them, the schedule stands. */
export async function deliver({ notifications, reminders }) {
  const [state, waiting, permission] = await Promise.all([load(), pushGateway.getScheduled(), pushGateway.getPermission()]);
  const isAllowed = permission === 'granted';
  // What was scheduled and no longer waits has been shown by the system, perhaps while the app was closed.
  const shown = new Set([...state.shown, ...Object.keys(state.scheduled).filter((key) => !waiting.includes(key))]);
  const fresh = notifications.filter(({ key, readAt }) => !readAt && !shown.has(key));
  const isStillToCome = ({ key }) => !shown.has(key) && !fresh.some((notification) => notification.key === key);
  const wanted = isAllowed && reminders ? reminders.filter(isStillToCome).slice(0, MOST_SCHEDULED) : [];

  const standing = reminders
    ? wanted
    : Object.keys(state.scheduled)
        .map((key) => ({ key }))
        .filter(isStillToCome);
  const kept = standing.filter(({ key }) => waiting.includes(key));
  const scheduled = Object.fromEntries(kept.map(({ key }) => [key, state.scheduled[key] ?? '']));
  // Saved before cancelling: if the app dies in between, a cancelled reminder must not pass for one that was shown.
  await save(shown, scheduled);
  for (const key of waiting) if (!(key in scheduled)) await pushGateway.cancel(key);

  try {
    if (fresh.length > 0 && (await show(fresh, isAllowed))) fresh.forEach(({ key }) => shown.add(key));
    for (const reminder of wanted) {
      if (Date.parse(reminder.at) <= Date.now() || scheduled[reminder.key] === fingerprint(reminder)) continue;
      await pushGateway.schedule(reminder);
      scheduled[reminder.key] = fingerprint(reminder);
    }
  } finally {
    await save(shown, scheduled);
  }
}

/** Leaves nothing of a person's work on the lock screen, or waiting to appear there. */
export async function withdrawAll() {
  inAppNotice.set(null);
  await deviceSettings.remove('notifications');
  await pushGateway.unregister();
}
