import pg from 'pg';
import { SetupError } from '../config.js';
import { requestRole } from './connection.js';
import { runScript } from './migrate.js';
import { asSystem, inAccounts, query, takeTurn } from './scope.js';
import { sql } from './sql.js';

const NO_PRIVILEGE = '42501';
const MADE_MEANWHILE = ['23505', '42710'];
const BOOKKEEPING_TABLES = ['migrations', 'installation'];

const dataTables = () =>
  query(sql`SELECT relname AS name, row_security_active(oid) AS guarded FROM pg_class
     WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relname <> ALL(${BOOKKEEPING_TABLES})`);

async function ensureRole(role) {
  const [state] =
    await query(sql`SELECT pg_has_role(oid, CASE WHEN current_setting('server_version_num')::int < 160000 THEN 'MEMBER' ELSE 'SET' END) AS usable
     FROM pg_roles WHERE rolname = ${requestRole}`);
  const script = [!state && `CREATE ROLE ${role} NOLOGIN;`, !state?.usable && `GRANT ${role} TO CURRENT_USER;`].filter(Boolean).join(' ');
  try {
    if (script) await runScript(`SAVEPOINT role; ${script}`);
  } catch (error) {
    if (error.code === NO_PRIVILEGE) {
      throw new SetupError(`The role in DATABASE_URL needs CREATEROLE, or an administrator must run this for it: ${script}`);
    }
    // Roles belong to the whole PostgreSQL server, while `takeTurn` locks one database. An installation in another can get there first.
    if (!MADE_MEANWHILE.includes(error.code)) throw error;
    await runScript('ROLLBACK TO SAVEPOINT role');
  }
}

/** Makes the role that requests run under, and stops the start unless row-level security holds for it on every table. */
export const prepareRequestRole = () =>
  asSystem(async () => {
    takeTurn('set-up');
    const role = pg.escapeIdentifier(requestRole);
    await ensureRole(role);
    const tables = (await dataTables()).map(({ name }) => pg.escapeIdentifier(name));
    const [{ schema }] = await query(sql`SELECT current_schema() AS schema`);
    await runScript(`
      GRANT USAGE ON SCHEMA ${pg.escapeIdentifier(schema)}, pgboss TO ${role};
      GRANT SELECT, INSERT, UPDATE, DELETE ON ${tables.join(', ')} TO ${role};
      GRANT SELECT ON pgboss.queue TO ${role};
      GRANT INSERT, SELECT (id) ON pgboss.job TO ${role}`);

    const exposed = (await inAccounts(dataTables)).filter(({ guarded }) => !guarded).map(({ name }) => name);
    if (exposed.length > 0) {
      throw new SetupError(`Row-level security does not hold for ${requestRole} on ${exposed.join(', ')}. The role must not own or bypass them.`);
    }
  });
