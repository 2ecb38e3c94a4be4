import { getServerUrl } from './serverAddress';
import { sessionStore } from '../session/sessionStore';
import { currentAccessToken, renewTokens } from '../session/tokens';
import { noAnswer, send } from './transport';

export { onRequestFailure, RequestError } from './transport';

let refusals = { onSessionRefused() {}, onMembershipEnded() {} };

export function handleRefusals(handlers) {
  refusals = handlers;
}

const activeMemberId = () => sessionStore.get().member?.id;

/** Shared by everything that meets a 401. Only the server's own refusal ends the session. */
async function refresh() {
  try {
    await renewTokens();
  } catch (error) {
    if (error.status === 401) await refusals.onSessionRefused();
    throw error;
  }
}

async function accessToken() {
  if (!currentAccessToken()) await refresh();
  return currentAccessToken();
}

async function authHeaders(memberId = activeMemberId()) {
  return { Authorization: `Bearer ${await accessToken()}`, ...(memberId && { 'X-Member-Id': memberId }) };
}

async function request(method, path, { memberId = activeMemberId() ?? null, ...options }) {
  const { user } = sessionStore.get();

  async function attempt(mayRefresh) {
    const headers = await authHeaders(memberId);
    // What one person started must never be finished under the next person's name.
    if (user && sessionStore.get().user?.id !== user.id) throw noAnswer('cancelled');
    try {
      return await send(method, path, { ...options, headers });
    } catch (error) {
      if (error.code === 'membership_ended') refusals.onMembershipEnded();
      if (error.status !== 401 || !mayRefresh) throw error;
      if (headers.Authorization === `Bearer ${currentAccessToken()}`) await refresh();
      return attempt(false);
    }
  }

  return attempt(true);
}

const dataOf = async (reply) => (await reply).data;

/** Options are `{ signal, memberId, timeout, onLine }`; the active membership is the default. */
export const http = {
  get: (path, query, options) => dataOf(request('GET', path, { ...options, query })),
  post: (path, body, options) => dataOf(request('POST', path, { ...options, body })),
  put: (path, body, options) => dataOf(request('PUT', path, { ...options, body })),
  patch: (path, body, options) => dataOf(request('PATCH', path, { ...options, body })),
  delete: (path, query, options) => dataOf(request('DELETE', path, { ...options, query })),
  url: (path) => getServerUrl() + path,
  accessToken,
  authHeaders,
  refresh,
};
