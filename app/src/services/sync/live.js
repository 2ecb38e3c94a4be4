import { connection } from '../network/connection';
import { http } from '../network/http';

const TOKEN_REFUSED = 4401;
const MEMBERSHIP_ENDED = 4403;
// The server pings every 25 seconds. A socket can die without closing, such as when a phone changes network.
const SILENCE_LIMIT_MS = 35_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** Keeps a socket open for one membership. `onResync` follows each connection, since changes may have been missed. Returns stop. */
export function startLive(memberId, { onChanges, onResync, onMembershipEnded }) {
  let socket = null;
  let timer = null;
  let retryDelay = FIRST_RETRY_MS;
  // Counts connections, so that one that was given up while it waited for a token goes no further.
  let attempt = 0;

  function disconnect() {
    attempt += 1;
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retryLater(options) {
    disconnect();
    connection.check();
    // The random part keeps a whole team from returning in the same instant after a restart.
    timer = setTimeout(() => connect(options), retryDelay * (0.5 + Math.random()));
    retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
  }

  function expectMessage() {
    clearTimeout(timer);
    timer = setTimeout(retryLater, SILENCE_LIMIT_MS);
  }

  function onMessage({ data }) {
    expectMessage();
    const { type, ...message } = JSON.parse(data);
    if (type === 'ready') retryDelay = FIRST_RETRY_MS;
    if (type === 'ready' || type === 'resync') onResync();
    if (type === 'changes') onChanges(message);
  }

  async function connect({ refreshFirst } = {}) {
    disconnect();
    if (!connection.isOnline()) return;
    const thisAttempt = attempt;
    const accessToken = await (refreshFirst ? http.refresh().then(http.accessToken) : http.accessToken()).catch(() => null);
    if (attempt !== thisAttempt) return;
    if (!accessToken) return retryLater();

    socket = new WebSocket(http.url('/live').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ accessToken, memberId, withCases: true }));
    socket.onmessage = onMessage;
    socket.onclose = ({ code }) => {
      retryLater({ refreshFirst: code === TOKEN_REFUSED });
      if (code === MEMBERSHIP_ENDED) onMembershipEnded();
    };
    expectMessage();
  }

  const stopFollowing = connection.subscribe(() => connect());
  connect();
  return () => {
    stopFollowing();
    disconnect();
  };
}
