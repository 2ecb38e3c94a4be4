import { once } from 'node:events';
import http from 'node:http';
import { config, SetupError } from './config.js';
import { listenForBroadcasts } from './db/broadcast.js';
import { createApp } from './http/app.js';
import { serveLiveUpdates } from './http/live.js';
import { openInstallation } from './installation.js';
import { startJobs } from './jobRunner.js';
import { loadFolder } from './loadFolder.js';

const SHUTDOWN_GRACE_MS = 25_000;

// Java's HTTP client and `curl --http2` offer an upgrade to HTTP/2. Node would hand every such request to the WebSocket server, which refuses it.
class Request extends http.IncomingMessage {
  get upgrade() {
    return this.headers.upgrade?.toLowerCase() === 'websocket';
  }
  set upgrade(_offered) {}
}

async function listen(app) {
  // An upload over a weak signal may take very long, so a request is cut off only when it has gone quiet.
  // Idle connections outlast a proxy's, which would otherwise reuse one just as it closes.
  const options = { IncomingMessage: Request, requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: 125_000 };
  const server = http.createServer(options, app).setTimeout(120_000);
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
  const stops = [await openInstallation(settings)];
  async function stop() {
    while (stops.length > 0) await stops.pop()();
  }
  try {
    stops.push(await listenForBroadcasts());
    const server = await listen(createApp(await loadFolder('controllers')));
    stops.push(() => drain(server), serveLiveUpdates(server));
    stops.push(await startJobs());
    return { url: config.publicUrl, port: server.address().port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
