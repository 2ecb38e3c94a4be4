// Runs the API tests on a throwaway PostgreSQL server instead of the embedded database.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../api/test/support/postgresServer.js';

const postgres = await startPostgres();
// Ctrl+C ends the tests, and this process stays to stop the server.
process.on('SIGINT', () => {});
const { status } = spawnSync(process.execPath, ['scripts/nodeTest.js', 'api/test', 'test,slow', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.stop();
process.exitCode = status ?? 1;
