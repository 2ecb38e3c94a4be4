// The one way into the data. A scope is a transaction plus whose data it may see, and everything called inside it finds it by itself.
// Never stream a file or send mail inside one: the embedded database has a single connection, and everyone else would wait.
import { AsyncLocalStorage } from 'node:async_hooks';
import { errors } from '@teamcase/domain/errors';
import sql, { Sql } from 'sql-template-tag';
import { masterKeyring, organisationKeyring } from '../crypto/masterKey.js';
import { requestRole } from './connection.js';
import { runTransaction } from './transaction.js';

const storage = new AsyncLocalStorage();

/** `{ transaction, role, orgId, keyring }`, and in a member's request also `member` and `sessionId`. */
export function currentScope() {
  const scope = storage.getStore();
  if (!scope) throw new Error('The database is only reachable inside a scope');
  return scope;
}

const applyScope = ({ transaction, role, orgId }) =>
  transaction.write(sql`SELECT set_config('role', ${role}, true), set_config('teamcase.org_id', ${orgId ?? ''}, true)`);

// A scope opened inside another shares its transaction, so that the two commit together and never wait for each other's connection.
export async function enter(describe, work, options) {
  const outer = storage.getStore();
  const start = async (transaction) => storage.run(await describe(transaction), work);
  if (!outer || outer.transaction.finished) return runTransaction(start, options);
  try {
    return await start(outer.transaction);
  } finally {
    applyScope(outer);
  }
}

const withoutOrganisation = (role) => (transaction) => {
  const scope = { transaction, role, keyring: masterKeyring };
  applyScope(scope);
  return scope;
};

/** Sees users, sessions and sign-in codes, and no organisation's data. */
export const inAccounts = (work) => enter(withoutOrganisation(requestRole), work);

/** Bypasses row-level security. It is for finding which organisation to enter, and for upkeep. It cannot open organisations' values. */
export const asSystem = (work) => enter(withoutOrganisation('none'), work);

/** Sees one organisation, for work that no signed-in member asked for: jobs, shared pages, joining. */
export const inOrganisation = (orgId, work, options) =>
  enter(
    async (transaction) => {
      const scope = { transaction, role: requestRole, orgId };
      applyScope(scope);
      const { rows } = await transaction.query(sql`SELECT "wrappedKey" FROM organisations WHERE id = ${orgId}`);
      if (rows.length === 0) throw errors.notFound();
      return { ...scope, keyring: organisationKeyring(orgId, rows[0].wrappedKey) };
    },
    work,
    options
  );

/** Lets `read` open the sealed values of rows that were fetched from several organisations at once. It cannot reach the database. */
export const withOrganisationKey = (orgId, wrappedKey, read) => storage.run({ orgId, keyring: organisationKeyring(orgId, wrappedKey) }, read);

function prepared(statement) {
  if (!(statement instanceof Sql)) throw new TypeError('Write the statement with the sql tag of db/sql.js');
  return statement;
}

/** The rows of a statement. */
export const query = async (statement) => (await currentScope().transaction.query(prepared(statement))).rows;

/** The one column of a statement, in order, as texts without commas. They travel as one value, which is much faster than a row each. */
export async function queryColumn(statement) {
  const [{ joined }] = await query(sql`SELECT array_to_string(ARRAY(${prepared(statement)}), ',') AS joined`);
  return joined ? joined.split(',') : [];
}

/** Like `query`, but does not wait: the statement travels with the next one, or with the commit, which fails if it does. */
export function write(statement) {
  const { transaction } = currentScope();
  // A reader does not wait for its commit, so nobody would hear of the failure.
  if (transaction.readOnly) throw new Error('A read-only scope cannot write');
  transaction.write(prepared(statement));
}

/**
 * Lets the statements that `send` sends at once, before any `await`, past the row policy, which alone hides the trash. Nothing else in the
 * transaction is affected. They must name their organisation.
 */
export function seeingTrash(send) {
  const scope = currentScope();
  applyScope({ ...scope, role: 'none' });
  try {
    return send();
  } finally {
    applyScope(scope);
  }
}

/** Resolves once the database has answered. */
export const ping = () => query(sql`SELECT 1`);

/** The time of the current transaction, from JavaScript's clock. */
export const now = () => currentScope().transaction.now;

/** Makes other transactions that ask for the same name wait until this one ends, across server processes. */
export const takeTurn = (name) => write(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);

/** Runs `step` once the transaction has committed, and never if it fails. */
export const afterCommit = (step) => currentScope().transaction.afterCommit.push(step);

/**
 * Runs the writes of `step(notes)` last in the transaction, once for each `key`, as the present scope. Returns the `notes`, in which all
 * callers with that key gather what the step needs.
 */
export function beforeCommit(key, step) {
  const scope = currentScope();
  const { lastSteps } = scope.transaction;
  const notes = lastSteps.get(key)?.notes ?? {};
  function run() {
    lastSteps.delete(key);
    // A member's scope lasts until the commit. Any other may have been left by then.
    if (!scope.member) applyScope(scope);
    storage.run(scope, step, notes);
  }
  lastSteps.set(key, { notes, run });
  return notes;
}

/** Runs now what `beforeCommit` holds under `key`, if anything. */
export const runEarly = (key) => currentScope().transaction.lastSteps.get(key)?.run();
