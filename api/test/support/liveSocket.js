import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens /live, sends `greeting`, and resolves once the server has answered or closed. `closed` resolves to the close code. */
export async function connect(server, greeting) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  const messages = [];
  const closed = once(socket, 'close').then(([code]) => code);
  socket.on('message', (text) => messages.push(JSON.parse(text)));
  await once(socket, 'open');
  socket.send(greeting);
  await Promise.race([once(socket, 'message'), closed]);
  return { messages, closed, changes: () => messages.flatMap(({ changes = [] }) => changes) };
}

export const watch = (server, { accessToken, id }) => connect(server, JSON.stringify({ accessToken, memberId: id }));
