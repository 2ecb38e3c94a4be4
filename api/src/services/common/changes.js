import { broadcast } from '../../db/broadcast.js';
import { afterCommit, currentScope } from '../../db/scope.js';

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

/** Tells the organisation's open devices that a record changed, by id only: `{ type, id, caseId?, onlyFor?: memberId }`. */
export function announce(change) {
  const { orgId } = currentScope();
  afterCommit(() => {
    if (!gathered.has(orgId)) gathered.set(orgId, { byRecord: new Map(), timer: setTimeout(flush, GATHER_MS, orgId) });
    gathered.get(orgId).byRecord.set(`${change.type} ${change.id}`, change);
  });
}

/** Sends what is gathered now, so that devices on other servers hear of a stopping server's last changes. */
export const flushChanges = () => Promise.all([...gathered.keys()].map(flush));

/** Makes a user's open devices prove again that their session stands. */
export const announceSessionsEnded = (userId) => afterCommit(() => broadcast({ userId }));
