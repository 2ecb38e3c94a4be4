import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, cpSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).map((version) => join(DEBIAN_VERSIONS, version, 'bin')) : [];
  const folder = [...process.env.PATH.split(delimiter), ...debian.reverse()].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('These tests need PostgreSQL 15 or later: install it, and put initdb on the PATH.');
  return folder;
}

// PostgreSQL refuses to run as root.
function serverAccount() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function runSql(url, ...statements) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    let result;
    for (const statement of statements) result = await client.query(statement);
    return result.rows;
  } finally {
    await client.end();
  }
}

/** A throwaway PostgreSQL server on loopback. Its `url` signs in as a role that is not a superuser, as an operator's would. */
export async function startPostgres({ copyOf } = {}) {
  const programs = findPrograms();
  const account = serverAccount();
  const folder = mkdtempSync(join(tmpdir(), 'teamcase-postgres-'));
  if (copyOf) cpSync(copyOf, folder, { recursive: true });
  for (const name of ['.', ...readdirSync(folder, { recursive: true })]) chownSync(join(folder, name), account.uid, account.gid);
  const port = await freePort();
  const urlOf = (role, database) => `postgres://${role}@127.0.0.1:${port}/${database}`;

  const run = (program, ...args) => promisify(execFile)(join(programs, program), ['-D', folder, ...args], { ...account, cwd: folder });
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log', join(folder, 'server.log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '--wait', '--mode=immediate');

  if (!copyOf) await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await start();
  if (!copyOf)
    await runSql(urlOf('postgres', 'postgres'), 'CREATE ROLE teamcase LOGIN CREATEDB CREATEROLE', 'CREATE DATABASE teamcase OWNER teamcase');

  const url = urlOf('teamcase', 'teamcase');
  return {
    url,
    folder,
    account,
    start,
    crash,
    /** Resolves the address of a new, empty database. */
    async createDatabase() {
      const name = `teamcase_${randomBytes(6).toString('hex')}`;
      await runSql(url, `CREATE DATABASE ${name}`);
      return urlOf('teamcase', name);
    },
    /** Shuts down, and saves the data for a later `copyOf`. */
    async copyTo(destination) {
      await run('pg_ctl', 'stop', '--wait', '--timeout=600');
      cpSync(folder, destination, { recursive: true });
    },
    async stop() {
      if (existsSync(join(folder, 'postmaster.pid'))) await crash();
      rmSync(folder, { recursive: true });
    },
  };
}
