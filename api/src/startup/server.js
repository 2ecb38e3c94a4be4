import { once } from 'node:events';
import { config, SetupError } from '../config.js';
import { listenForBroadcasts } from '../db/broadcast.js';
import { createApp } from '../http/app.js';
import { createHttpServer } from '../http/httpServer.js';
import { serveLiveUpdates } from '../http/live.js';
import { withinAllowance } from '../middleware/withinAllowance.js';
import { serveCommands } from '../operator/commands.js';
import { refuseLostFileStore, refuseUnwritableDataDir } from './checks.js';
import { openInstallation } from './installation.js';
import { startJobs } from './jobRunner.js';
import { loadFolder } from '../support/loadFolder.js';

const SHUTDOWN_GRACE_MS = 25_000;

async function listen(app) {
  const server = createHttpServer(app);
  try {
    await once(server.listen(config.port, config.host), 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on HOST ${config.host} and PORT ${config.port} (${error.code}). Choose another with those settings.`);
  }
  config.publicUrl ??= `http://localhost:${server.address().port}`;
  return server;
}

/** Lets the requests in flight finish. */
async function drain(server) {
  const closed = once(server.close(), 'close');
  const sweeping = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await closed;
  clearInterval(sweeping);
  clearTimeout(deadline);
}

/** Starts this process's one server. Resolves to `{ url, port, stop }`. */
export async function startServer(settings) {
  refuseUnwritableDataDir(settings);
  const stops = [await openInstallation(settings)];
  async function stop() {
    while (stops.length > 0) await stops.pop()();
  }
  try {
    await refuseLostFileStore();
    stops.push(await listenForBroadcasts());
    const server = await listen(createApp((await loadFolder('controllers')).map(withinAllowance)));
    stops.push(() => drain(server), serveLiveUpdates(server));
    // These stop together, because a backup by hand and the nightly one may be waiting for each other.
    const background = [];
    stops.push(() => Promise.all(background.map((stopOne) => stopOne())));
    background.push(await startJobs());
    background.push(await serveCommands());
    return { url: config.publicUrl, port: server.address().port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
