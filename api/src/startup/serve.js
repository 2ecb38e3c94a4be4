import path from 'node:path';
import { config, loadConfig } from '../config.js';
import { whereDataIs } from '../db/connection.js';
import { explain } from '../support/explain.js';
import { logFault } from '../support/log.js';
import { startServer } from './server.js';

/** Runs the server as a program: until a signal, and with plain messages for what the operator can fix. `prepare` runs before it is announced. */
export async function serve(variables = process.env, prepare = () => {}) {
  // pg-boss does not wait for some of its own queries, and a database restart must not end the server.
  process.on('unhandledRejection', (error) => logFault('background work', error));
  try {
    const server = await startServer(loadConfig(variables));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop().then(() => process.exit(0)));
    await prepare(server);
    if (!config.inMemory) {
      console.log(`The data is ${whereDataIs()}.`);
      console.log(config.backupDir ? `It is backed up each night to ${config.backupDir}.` : 'Set BACKUP_DIR to have it backed up each night.');
    }
    console.log(`Team Case is running at ${server.url}/app/`);
    if (!config.smtpUrl) console.log(`Sign-in codes appear here${config.inMemory ? '' : ` and in ${path.join(config.dataDir, 'outbox')}`}.`);
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
}
