import { watchForNewVersion } from './platform/appVersion';
import { startShortcuts } from './platform/keyboard';
import { startSavingAhead } from './queries/saveAhead';
import { newVersionReady } from './services/appVersion';
import { startLinks } from './services/links';
import { startSession } from './services/session';
import { startUploads } from './services/uploads/uploads';
import { followMemberships } from './services/workspace';

/** Each starts with `{ member, queryClient, savedReads, onLiveChanges }` when a membership becomes active, and returns its stop function. */
const membershipServices = [startUploads, startSavingAhead];

/** Starts all that runs outside React, and resolves a function that stops it. */
export async function startApp() {
  watchForNewVersion(() => newVersionReady.set(true));
  const stops = [startShortcuts(), followMemberships(membershipServices), await startLinks(), await startSession()];
  return () => stops.forEach((stop) => stop());
}
