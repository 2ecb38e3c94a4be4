// The scope of a member's request.
import { accountErrors } from '@teamcase/domain/accounts';
import { memberErrors } from '@teamcase/domain/members';
import { LRUCache } from 'lru-cache';
import { organisationKeyring } from '../crypto/masterKey.js';
import { requestRole } from './connection.js';
import { enter } from './scope.js';
import { sql } from './sql.js';

// Checks the session, finds the membership, and drops to the request role (as SET LOCAL ROLE does) in that organisation.
const enterMembership = ({ sessionId, memberId }) => sql`
  SELECT m.id, m."orgId", m."userId", m.role, o."wrappedKey",
         set_config('role', ${requestRole}, true) AS "databaseRole", set_config('teamcase.org_id', m."orgId"::text, true)
  FROM sessions s
  LEFT JOIN members m ON m."userId" = s."userId" AND m.active AND m.id = coalesce(${memberId}, m.id)
  LEFT JOIN organisations o ON o.id = m."orgId"
  WHERE s.id = ${sessionId}`;

async function findMembership(transaction, caller) {
  const { rows } = await transaction.query(enterMembership(caller));
  if (rows.length === 0) throw accountErrors.sessionEnded();
  if (rows.length > 1) throw memberErrors.membershipAmbiguous();
  if (!rows[0].id) throw memberErrors.membershipEnded();
  return rows[0];
}

/** The same check. For any other answer than `expected` it divides by zero, and the database then refuses the rest of the transaction. */
const confirmMembership = (transaction, caller, expected) =>
  transaction.query(sql`
    SELECT 1 / (count(*) = 1 AND bool_and(id = ${expected.id} AND role = ${expected.role}) IS TRUE)::int AS "membershipIsAsBefore"
    FROM (${enterMembership(caller)}) found`);

function enterWith(membershipIn, { sessionId }, work, options) {
  let member;
  async function describe(transaction) {
    const { id, orgId, userId, role, wrappedKey } = await membershipIn(transaction);
    member = { id, orgId, userId, role };
    return { transaction, role: requestRole, orgId, keyring: organisationKeyring(orgId, wrappedKey), member, sessionId };
  }
  return enter(describe, () => work(member), options);
}

/** Sees the organisation of the caller's membership. `work` gets the member as `{ id, orgId, userId, role }`. `options` are `runTransaction`'s. */
export const inMembership = (caller, work, options) => enterWith((transaction) => findMembership(transaction, caller), caller, work, options);

const lastFound = new LRUCache({ max: 5000 });

/**
 * Like `inMembership`, for work that affects nothing outside its transaction. It starts as the member that the caller last was, so that
 * the check shares its first round trip. If the check fails, nothing is committed or returned, and it all starts again.
 */
export async function inLastMembership(caller, work, options) {
  const key = `${caller.sessionId} ${caller.memberId}`;
  const expected = lastFound.get(key);
  const find = async (transaction) => lastFound.set(key, await findMembership(transaction, caller)).get(key);
  if (!expected) return enterWith(find, caller, work, options);

  let confirmation;
  let hasChanged = false;
  function assume(transaction) {
    confirmation = confirmMembership(transaction, caller, expected);
    confirmation.catch(() => (hasChanged = true));
    return expected;
  }
  async function confirmedWork(member) {
    const result = await work(member);
    await confirmation;
    return result;
  }
  try {
    return await enterWith(assume, caller, confirmedWork, options);
  } catch (error) {
    if (!hasChanged) throw error;
    lastFound.delete(key);
    return enterWith(find, caller, work, options);
  }
}
