// Roles belong to a whole PostgreSQL server, so installations in different databases can share one. `npm run test:cluster` runs this.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { eventually } from '../support/eventually.js';
import { createTeam } from '../support/people.js';
import { runSql, startPostgres } from '../support/postgresServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { newKey, newPath } from './support.js';

const CREATE = 'CREATE ROLE teamcase_request NOLOGIN';
const GRANT = 'GRANT teamcase_request TO CURRENT_USER';

const NEIGHBOURS = {
  making: ['BEGIN', CREATE, GRANT],
  granting: [CREATE, 'BEGIN', GRANT],
};

for (const [doing, statements] of Object.entries(NEIGHBOURS)) {
  test(`a server starts while another installation is ${doing} the request role`, async (t) => {
    const postgres = await startPostgres();
    t.after(() => postgres.stop());
    const settings = { MASTER_KEY: newKey(), DATA_DIR: newPath(), DATABASE_URL: await postgres.createDatabase() };
    const neighbour = new pg.Client(postgres.url);
    await neighbour.connect();
    for (const statement of statements) await neighbour.query(statement);

    const serverWaits = async () => (await runSql(postgres.url, 'SELECT FROM pg_locks WHERE NOT granted')).length > 0;
    const commit = () => neighbour.query('COMMIT').finally(() => neighbour.end());
    const [server] = await Promise.all([startServerProcess(settings), eventually(serverWaits).finally(commit)]);
    t.after(() => server.stop('SIGKILL'));

    const { owner } = await createTeam(server);
    assert.equal((await owner.post('/cases', { title: 'First' })).refNumber, 1);
  });
}
