import { watchForNewVersion } from './platform/appVersion';
import { startShortcuts } from './platform/keyboard';
import { followLinksToOtherOrganisations } from './queries/otherOrganisations';
import { newVersionReady } from './services/device/appVersion';
import { startCrashReports } from './services/crashReports/crashReports';
import { startLinks } from './services/device/links';
import { followNotifications, startNotifications } from './services/notifications/notifications';
import { startSession } from './services/session/session';
import { keepForOffline } from './services/sync/keepForOffline';
import { startUploads } from './services/uploads/uploads';
import { followMemberships, startFailure } from './services/session/workspace';

/** Each starts with `{ member, queryClient, savedReads, onLiveChanges }` when a membership becomes active, and returns its stop function. */
const membershipServices = [startUploads, keepForOffline, followNotifications, followLinksToOtherOrganisations];

/** Starts all that runs outside React, and resolves a function that stops it. */
export async function startApp() {
  watchForNewVersion(() => newVersionReady.set(true));
  startFailure.set(null);
  const stops = [startCrashReports(), startNotifications(), startShortcuts(), followMemberships(membershipServices)];
  try {
    stops.push(await startLinks());
    stops.push(await startSession());
  } catch (error) {
    startFailure.set(error);
  }
  return () => stops.forEach((stop) => stop());
}
