import { broadcast } from '../db/broadcast.js';
import { afterCommit, currentScope } from '../db/scope.js';

// Changes are gathered briefly and sent after their commit. A NOTIFY inside the transaction would make all commits queue for one lock.
const GATHER_MS = 20;
// Keeps a message under the size that NOTIFY allows. A bigger burst tells devices to refetch what they show.
const MOST_CHANGES = 40;

const gathered = new Map();

function flush(orgId) {
  const changes = [...gathered.get(orgId).values()];
  gathered.delete(orgId);
  if (changes.length <= MOST_CHANGES) return broadcast({ orgId, changes });
  // Changes to members always travel, since they close the sockets of people who were removed.
  return broadcast({ orgId, resync: true, changes: changes.filter(({ type }) => type === 'member').slice(0, MOST_CHANGES) });
}

/** Tells the organisation's open devices that a record changed, by id only: `{ type, id, caseId?, onlyFor?: memberId }`. */
export function announce(change) {
  const { orgId } = currentScope();
  afterCommit(() => {
    if (!gathered.has(orgId)) {
      gathered.set(orgId, new Map());
      setTimeout(flush, GATHER_MS, orgId).unref();
    }
    gathered.get(orgId).set(`${change.type} ${change.id}`, change);
  });
}

/** Makes a user's open devices prove again that their session stands. */
export const announceSessionsEnded = (userId) => afterCommit(() => broadcast({ userId }));
