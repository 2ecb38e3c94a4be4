import { broadcast } from '../../db/broadcast.js';
import { afterCommit, currentScope } from '../../db/scope.js';
import { reviseCase } from '../../models/caseRevision.js';

// Changes are gathered briefly and sent after their commit. A NOTIFY inside the transaction would make all commits queue for one lock.
const GATHER_MS = 20;
// Keeps a message under the size that NOTIFY allows. A bigger burst tells devices to refetch what they show.
const MOST_CHANGES = 40;

const gathered = new Map();

function flush(orgId) {
  const { byRecord, timer } = gathered.get(orgId);
  const changes = [...byRecord.values()];
  clearTimeout(timer);
  gathered.delete(orgId);
  if (changes.length <= MOST_CHANGES) return broadcast({ orgId, changes });
  // Changes to members always travel, since they close the sockets of people who were removed.
  return broadcast({ orgId, resync: true, changes: changes.filter(({ type }) => type === 'member').slice(0, MOST_CHANGES) });
}

/**
 * Tells the organisation's devices that a record changed: `{ type, id, caseId?, onlyFor?: memberId }`. Those that are open hear of it now,
 * and the others by the case's revision.
 */
export function announce(change) {
  const { orgId } = currentScope();
  // Links are no part of a case on a device, and a visit counts without locking the case.
  if (change.caseId && change.type !== 'shareLink') reviseCase(change.caseId);
  afterCommit(() => {
    if (!gathered.has(orgId)) gathered.set(orgId, { byRecord: new Map(), timer: setTimeout(flush, GATHER_MS, orgId) });
    gathered.get(orgId).byRecord.set(`${change.type} ${change.id}`, change);
  });
}

/** Sends what is gathered now, so that devices on other servers hear of a stopping server's last changes. */
export const flushChanges = () => Promise.all([...gathered.keys()].map(flush));

/** Makes a user's open devices prove again that their session stands. */
export const announceSessionsEnded = (userId) => afterCommit(() => broadcast({ userId }));
