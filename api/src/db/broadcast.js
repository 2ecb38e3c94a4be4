// Carries small messages to every server process, through LISTEN and NOTIFY. The embedded database has one process, and needs neither.
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { logFault } from '../support/log.js';
import { clientOptions, isEmbedded, withConnection } from './connection.js';

const CHANNEL = 'teamcase';
const RECONNECT_MS = 1000;
// A NAT or a firewall forgets a silent connection, and tells neither end. Asking keeps it remembered, and notices when it is not.
const HEARTBEAT_MS = 20_000;

/** Emits `message`, and `gap` when messages may have been missed. */
export const broadcasts = new EventEmitter();

/** The message's JSON must stay under PostgreSQL's limit of 8,000 bytes. It never rejects. */
export function broadcast(message) {
  if (isEmbedded()) return broadcasts.emit('message', message);
  const notify = (connection) => connection.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify(message)]);
  return withConnection(notify).catch((error) => logFault('a broadcast', error));
}

/** Resolves to a function that stops listening. */
export async function listenForBroadcasts({ heartbeatMs = HEARTBEAT_MS } = {}) {
  if (isEmbedded()) return () => {};
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    const current = (client = new pg.Client({ ...clientOptions(), query_timeout: heartbeatMs / 2 }));
    const drop = () => current.connection.stream.destroy();
    const heartbeat = setInterval(() => current.query('SELECT 1').catch(drop), heartbeatMs).unref();
    current.on('notification', ({ payload }) => broadcasts.emit('message', JSON.parse(payload)));
    current.on('error', (error) => logFault('listening for changes', error));
    current.once('end', () => {
      clearInterval(heartbeat);
      if (!stopped) retry = setTimeout(() => connect().catch(() => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    broadcasts.emit('gap');
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
