import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import { describeElsewhere } from '@teamcase/domain/notifications';
import { pushGateway } from '../../platform/pushGateway';
import { inTurnWithTabs } from '../../platform/tabWork';
import { reportError } from '../crashReports/crashReports';
import { createStore } from '../common/createStore';
import { http, RequestError } from '../network/http';
import { session } from '../session/session';
import { followArrivals } from './arrivals';
import { deliver, renewSchedule, withdrawAll } from './delivery';

// My tasks often change several at a time.
const RESCHEDULE_PAUSE_MS = 2000;
// The live connection covers only the open organisation.
const OTHER_ORGANISATIONS_MS = 60_000;

/** The `target` of the notification that was tapped, until the screens have followed it; or null. */
export const tappedNotification = createStore(null);

/** See the gateway's `getPermission`. Null until it is known. */
export const notificationPermission = createStore(null);

const queue = pLimit(1);

// A request that failed is made again at the next sync, and one follows each reconnection.
const inTurn = (step) => queue(() => inTurnWithTabs('notifications', step)).catch((error) => error instanceof RequestError || reportError(error));

const TARGET_FIELDS = ['id', 'type', 'caseId', 'taskId', 'noteId', 'checklistItemId'];

/** With the `target` that a tap opens. What a case holds shows only while its own organisation is open. */
const toAlert = (item, { id: memberId, organisation }) => ({
  ...item,
  ...(memberId !== session.get().member?.id && describeElsewhere(organisation.name, item.type ?? 'task_due')),
  // A phone keeps only texts with a notification.
  target: { memberId, ...Object.fromEntries(TARGET_FIELDS.filter((field) => item[field]).map((field) => [field, item[field]])) },
});

async function fetchForAll(path, memberships) {
  const fetchFor = async (member) => (await http.get(path, undefined, { memberId: member.id })).map((item) => toAlert(item, member));
  return (await Promise.all(memberships.map(fetchFor))).flat();
}

let isSyncWaiting = false;

/** Collects what is new in all of the person's organisations, not only the open one. */
function sync() {
  if (isSyncWaiting) return;
  isSyncWaiting = true;
  inTurn(async () => {
    isSyncWaiting = false;
    notificationPermission.set(await pushGateway.getPermission());
    const { user, memberships } = session.get();
    if (memberships.length === 0) return;
    const [notifications, reminders] = await Promise.all([
      fetchForAll('/notifications', memberships),
      pushGateway.canSchedule ? fetchForAll('/notifications/upcoming', memberships) : [],
    ]);
    if (session.get().user?.id !== user.id) return;
    await deliver({
      notifications: notifications.sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
      reminders: reminders.sort((a, b) => a.at.localeCompare(b.at)),
    });
  });
}

export async function askForNotifications() {
  await pushGateway.askPermission();
  sync();
}

async function registerDevice(member) {
  const pushToken = await pushGateway.getToken();
  await pushGateway.register(pushToken, Platform.OS);
  sync();
  if (pushToken) inTurn(() => http.put('/device-token', { pushToken, platform: Platform.OS }, { memberId: member.id }));
}

/** Runs while a membership is active. */
export function followNotifications({ member, queryClient, onLiveChanges }) {
  let pause = null;
  const syncAfterPause = () => {
    pause = null;
    sync();
  };
  const reschedule = () => pushGateway.canSchedule && (pause ??= setTimeout(syncAfterPause, RESCHEDULE_PAUSE_MS));
  // The inbox is fetched anyway, and only what it lacks, so alerts for the open organisation cost no request of their own.
  const arrivals = followArrivals(queryClient, {
    onStart: sync,
    onArrival: (rows) => inTurn(() => session.get().member?.id === member.id && deliver({ notifications: rows.map((row) => toAlert(row, member)) })),
  });
  registerDevice(member).catch(reportError);
  const polling = setInterval(() => session.get().memberships.length > 1 && sync(), OTHER_ORGANISATIONS_MS);
  const stopFollowing = onLiveChanges((changes) => {
    const types = changes.map(({ type }) => type);
    if (types.includes('resync')) arrivals.restart();
    else if (types.includes('organisation') || types.includes('notificationPrefs')) reschedule();
  });
  // Reminders follow my own tasks, so the rest of the team's changes cost no request.
  const isMyTasks = ({ queryKey: [name, filters] }) => name === 'openTasks' && filters.assignee === 'me';
  const stopWatching = queryClient
    .getQueryCache()
    .subscribe(({ query, action }) => ['invalidate', 'success'].includes(action?.type) && isMyTasks(query) && reschedule());
  return () => {
    arrivals.stop();
    stopFollowing();
    stopWatching();
    clearTimeout(pause);
    clearInterval(polling);
  };
}

/** Runs as long as the app does. Start it before the session, so that it also cleans up after one that ended while the app was closed. */
export function startNotifications() {
  renewSchedule();
  let last = null;
  const stopFollowing = session.subscribe(({ status, user, memberships }) => {
    if (status === 'starting') return;
    const hasLeftOne = last?.memberships.some(({ id }) => !memberships.some((kept) => kept.id === id));
    const hasNobody = memberships.length === 0 && (!last || hasLeftOne);
    if (hasNobody || (hasLeftOne && user.id !== last.user.id)) inTurn(withdrawAll);
    else if (hasLeftOne) sync();
    last = { user, memberships };
  });
  const stopListening = pushGateway.onMessage(({ opened, ...target }) => (opened ? tappedNotification.set(target) : sync()));
  // Also on leaving: a task that was just ticked must not remind from a closed app.
  const appState = AppState.addEventListener('change', sync);
  return () => {
    stopFollowing();
    stopListening();
    appState?.remove();
  };
}
