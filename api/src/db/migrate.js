import { readdirSync } from 'node:fs';
import { Umzug } from 'umzug';
import { SetupError } from '../config.js';
import { loadMasterKey, masterKeyFingerprint } from '../crypto/masterKey.js';
import { asSystem, currentScope, query, takeTurn } from './scope.js';
import { sql } from './sql.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/** Runs any number of statements, unprepared, in the current scope. */
export const runScript = (script) => currentScope().transaction.connection.query(script);

const storage = {
  executed: async () => (await query(sql`SELECT name FROM migrations ORDER BY name`)).map(({ name }) => name),
  logMigration: ({ name }) => query(sql`INSERT INTO migrations (name) VALUES (${name})`),
  unlogMigration: () => Promise.reject(new Error('Migrations only run forward')),
};

export const migrationNames = () => readdirSync(FOLDER).sort();

/**
 * Checks the master key against the data, then runs the migrations that are missing, or only those named. It is one transaction, and
 * servers that start together take turns.
 */
export const migrate = (only = migrationNames()) =>
  asSystem(async () => {
    takeTurn('set-up');
    await runScript(`
      CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY);
      CREATE TABLE IF NOT EXISTS installation ("keyFingerprint" text PRIMARY KEY)`);

    const [installation] = await query(sql`SELECT "keyFingerprint" FROM installation`);
    loadMasterKey(installation?.keyFingerprint);
    if (!installation) await query(sql`INSERT INTO installation VALUES (${masterKeyFingerprint()})`);

    const known = migrationNames();
    if ([...(await storage.executed()), ...only].some((name) => !known.includes(name))) {
      throw new SetupError('This data was written by a newer version of Team Case. Install that version. Nothing was changed.');
    }
    const migrations = only.map((name) => ({ name, up: async () => (await import(new URL(name, FOLDER))).up(runScript) }));
    await new Umzug({ migrations, storage, logger: undefined }).up();
  });
