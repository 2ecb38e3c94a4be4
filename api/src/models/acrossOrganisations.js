// The few reads and writes that concern a person, or the whole server, and so cannot keep to one organisation.
import pg from 'pg';
import { asSystem, query, withOrganisationKey } from '../db/scope.js';
import { join, raw, sql } from '../db/sql.js';
import { Invite } from './invite.js';
import { Member } from './member.js';
import { Organisation } from './organisation.js';

/** One statement however many organisations there are. Entering each in turn would hold the database for seconds. */
async function readEverywhere(table, condition) {
  const orgColumn = table === Organisation ? 'id' : 'orgId';
  const wrappedKey = sql`(SELECT "wrappedKey" FROM organisations o WHERE o.id = t.${raw(`"${orgColumn}"`)})`;
  const rows = await asSystem(() => query(sql`SELECT ${table.columnList}, ${wrappedKey} AS key FROM ${raw(table.name)} t WHERE ${condition}`));
  return rows.map((row) => withOrganisationKey(row[orgColumn], row.key, () => table.fromRow(row)));
}

const readEach = async (table, ids) =>
  new Map((ids.length > 0 ? await readEverywhere(table, sql`id = ANY(${ids})`) : []).map((record) => [record.id, record]));

export const organisationsById = (ids) => readEach(Organisation, ids);
export const membersById = (ids) => readEach(Member, ids);
export const everyOrganisation = () => readEverywhere(Organisation, sql`true ORDER BY "createdAt"`);

/** Those that have ended too. */
export const membersOfUser = (userId) => readEverywhere(Member, sql`"userId" = ${userId} ORDER BY "joinedAt"`);

export const invitesTo = (emailHash) => readEverywhere(Invite, sql`"emailHash" = ${emailHash} ORDER BY "createdAt"`);

/** The users and the invites whose address has not been checked for a second spelling. From now on they count as checked. */
export async function takeUncheckedAddresses() {
  const take = (table) => asSystem(() => query(sql`UPDATE ${raw(table)} SET "spellingChecked" = true WHERE NOT "spellingChecked" RETURNING id`));
  const invites = await readEverywhere(Invite, sql`NOT "spellingChecked" ORDER BY "createdAt"`);
  await take('invites');
  return { invites, userIds: (await take('users')).map(({ id }) => id) };
}

/** Whether the server has, or ever had, an organisation. */
export async function wasFounded() {
  const [{ founded }] = await asSystem(() =>
    query(sql`SELECT EXISTS (SELECT FROM organisations) OR EXISTS (SELECT FROM deleted_organisations) AS founded`)
  );
  return founded;
}

/** A media item's original, with the previews and the copy for clients that were made of it. */
const FILE_BYTES = sql`"sizeBytes" + (SELECT coalesce(sum(size::bigint), 0) FROM jsonb_path_query(parts - 'original', '$.*[*].size') size)`;

/** A Map of `{ members, cases, files, bytes }` by organisation, with what is in the trash or still arriving. */
export async function organisationSizes() {
  const rows = await asSystem(() =>
    query(sql`
      SELECT id, (SELECT count(*)::int FROM members WHERE "orgId" = o.id AND active) AS members,
             (SELECT count(*)::int FROM cases WHERE "orgId" = o.id) AS cases, files, bytes
      FROM organisations o,
           LATERAL (SELECT count(*)::int AS files, coalesce(sum(${FILE_BYTES}), 0)::float8 AS bytes FROM media_items WHERE "orgId" = o.id) stored`)
  );
  return new Map(rows.map(({ id, ...size }) => [id, size]));
}

/** The bytes of an organisation's files, with those in the trash or still arriving, and none counted below `least`. */
export async function storedBytes(orgId, least) {
  const [{ bytes }] = await asSystem(() =>
    query(sql`SELECT coalesce(sum(greatest(${FILE_BYTES}, ${least})), 0)::float8 AS bytes FROM media_items WHERE "orgId" = ${orgId}`)
  );
  return bytes;
}

/** Found in the catalogue, so that no table can be left out. */
async function organisationTables() {
  const tables = await query(sql`
    SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid AND attname = 'orgId' AND NOT attisdropped
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' ORDER BY relname`);
  return tables.map(({ name }) => raw(pg.escapeIdentifier(name)));
}

/** The bytes of an organisation's rows, without their indexes. It reads them all. */
export const rowBytes = (orgId) =>
  asSystem(async () => {
    const sizes = (await organisationTables()).map(
      (table) => sql`(SELECT coalesce(sum(pg_column_size(t)), 0) FROM ${table} t WHERE "orgId" = ${orgId})`
    );
    return (await query(sql`SELECT (${join(sizes, ' + ')})::float8 AS bytes`))[0].bytes;
  });

/** Deletes an organisation's own row, which holds its key, and its rows in every table that has an "orgId". */
export const destroyOrganisationRows = (orgId) =>
  asSystem(async () => {
    // In one statement, the tables need no order: references are checked at its end.
    const deletions = (await organisationTables()).map((table, at) => sql`${raw(`gone${at}`)} AS (DELETE FROM ${table} WHERE "orgId" = ${orgId})`);
    await query(sql`WITH ${join(deletions)} SELECT`);
    await query(sql`DELETE FROM organisations WHERE id = ${orgId}`);
  });
