import { startLinks } from './services/links';
import { startSession } from './services/session';
import { followMemberships } from './services/workspace';

/** Each starts with `{ member, queryClient, savedReads }` when a membership becomes active, and returns its stop function. */
const membershipServices = [];

/** Starts all that runs outside React, and resolves a function that stops it. */
export async function startApp() {
  const stops = [followMemberships(membershipServices), await startLinks(), await startSession()];
  return () => stops.forEach((stop) => stop());
}
