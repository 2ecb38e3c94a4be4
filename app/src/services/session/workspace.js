import { checkForNewVersion } from '../../platform/appVersion';
import { createStore } from '../common/createStore';
import { outboxOf, startOutboxes } from '../outbox/outboxes';
import { confirmedReads } from '../sync/confirmed';
import { createFreshness } from '../sync/freshness';
import { startLive } from '../sync/live';
import { createQueryClient } from '../sync/queryClient';
import { readOptions } from '../sync/readOptions';
import { openSavedReads } from '../sync/savedReads';
import { reloadSessionQuietly, session } from './session';

/** All that the app holds for the active membership, once it can be shown: `{ memberId, queryClient, outbox }`, or null. */
export const workspaceStore = createStore(null);

/** The error that kept the app from reading its own storage, if one did. */
export const startFailure = createStore(null);

function followChanges(member, queryClient, latestChanges) {
  const freshness = createFreshness(queryClient, member);
  const concernsMe = ({ type, id }) => type === 'organisation' || (type === 'member' && id === member.id);
  const stopLive = startLive(member.id, {
    onChanges(message) {
      const { changes } = message;
      freshness.applyChanges(message);
      latestChanges.set(changes);
      if (changes.some(concernsMe)) reloadSessionQuietly();
    },
    onResync() {
      freshness.outdateAll();
      latestChanges.set([{ type: 'resync' }]);
      reloadSessionQuietly();
      // Updating the server drops every socket.
      checkForNewVersion();
    },
    onMembershipEnded: reloadSessionQuietly,
  });
  return () => {
    stopLive();
    freshness.stop();
  };
}

function openWorkspace(member, services) {
  const queryClient = createQueryClient();
  const savedReads = openSavedReads(member.id, queryClient, readOptions);
  const stops = [savedReads.close, startOutboxes(member.id, confirmedReads(queryClient, member.id))];
  let open = true;

  outboxOf(member.id).then((outbox) => {
    if (!open) return;
    const latestChanges = createStore([]);
    const context = { member, queryClient, savedReads, onLiveChanges: latestChanges.subscribe };
    stops.push(followChanges(member, queryClient, latestChanges), ...services.map((start) => start(context)));
    workspaceStore.set({ memberId: member.id, queryClient, outbox });
  }, startFailure.set);

  return () => {
    open = false;
    workspaceStore.set(null);
    stops.forEach((stop) => stop());
    queryClient.clear();
  };
}

/**
 * Opens a workspace for each membership that becomes active, and closes the last one in the same instant, so that
 * nothing fetched for one is kept under another. Each of `services` starts with it and returns its own stop function.
 */
export function followMemberships(services) {
  let memberId;
  let close;
  const stopFollowing = session.subscribe(({ member }) => {
    if (member?.id === memberId) return;
    memberId = member?.id;
    close?.();
    close = member && openWorkspace(member, services);
  });
  return () => {
    stopFollowing();
    close?.();
  };
}
