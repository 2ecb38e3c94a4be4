import path from 'node:path';
import { config, loadConfig, SetupError } from '../config.js';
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
    console.log(`Team Case is running at ${server.url}/app/`);
    if (!config.smtpUrl) console.log(`Sign-in codes appear here${config.inMemory ? '' : ` and in ${path.join(config.dataDir, 'outbox')}`}.`);
  } catch (error) {
    console.error(error instanceof SetupError || error.code === 'database_in_use' ? error.message : error);
    process.exit(1);
  }
}
