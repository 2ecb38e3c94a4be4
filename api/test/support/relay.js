import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP relay to a loopback port, which a test can cut as a network or a crashed service would. */
export async function startRelay(targetPort) {
  const sockets = new Set();
  let state = 'open';
  let held;

  const relay = createServer({ noDelay: true }, async (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => {});
    await held;
    if (state === 'cut') socket.resetAndDestroy();
    else if (state === 'stalled') socket.resume();
    else pipeline(socket, connect({ port: targetPort, host: '127.0.0.1', noDelay: true }), socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function become(nextState) {
    if (state === nextState) return;
    state = nextState;
    sockets.forEach((socket) => socket.destroy());
  }

  const { port } = relay.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Drops every connection and refuses new ones. */
    cut: () => become('cut'),
    /** Drops every connection, then accepts new ones and never answers. */
    stall: () => become('stalled'),
    /** Stops passing bytes on the open connections without closing them, as a NAT that has forgotten them does. New ones work. */
    forget: () => sockets.forEach((socket) => socket.unpipe().pause().cork()),
    restore: () => become('open'),
    /** Makes new connections wait until the returned function is called. */
    hold() {
      let release;
      held = new Promise((resolve) => (release = resolve));
      return release;
    },
    connections: () => sockets.size,
    async close() {
      become('closed');
      await once(relay.close(), 'close');
    },
  };
}
