import { secureStore } from '../../platform/secureStore';
import { keepsTokenInCookie } from '../../platform/server';
import { singleFlight } from '../common/singleFlight';
import { noAnswer, send } from '../network/transport';

const cookieHeader = keepsTokenInCookie ? { 'X-Token-Storage': 'cookie' } : {};

// Replaced, never changed, so that a reply can tell whether the sign-in that asked for it is still the current one.
let tokens = {};

export async function keepTokens({ accessToken, refreshToken }) {
  tokens = { accessToken, refreshToken };
  await secureStore.set('tokens', JSON.stringify({ format: 1, ...tokens }));
}

export async function loadTokens() {
  const { accessToken, refreshToken } = JSON.parse((await secureStore.get('tokens')) ?? '{}');
  tokens = { accessToken, refreshToken };
}

export async function forgetTokens() {
  tokens = {};
  await secureStore.remove('tokens');
}

export const currentAccessToken = () => tokens.accessToken;

export const mayHoldSession = () => keepsTokenInCookie || Boolean(tokens.refreshToken);

export const proveIdentity = async (proof) => (await send('POST', '/auth/verify', { body: proof, headers: cookieHeader })).data;

export const renewTokens = singleFlight(async () => {
  const renewing = tokens;
  const [outcome] = await Promise.allSettled([
    send('POST', '/auth/refresh', { body: { refreshToken: renewing.refreshToken }, headers: cookieHeader }),
  ]);
  if (tokens !== renewing) throw noAnswer('cancelled');
  if (outcome.status === 'rejected') throw outcome.reason;
  await keepTokens(outcome.value.data);
});

/** Ends the session on the server. Rejects when the server could not be told. */
export async function revokeTokens() {
  const revoke = () => send('POST', '/auth/sign-out', { headers: { ...cookieHeader, Authorization: `Bearer ${tokens.accessToken}` } });
  try {
    await renewTokens();
    await revoke();
  } catch (error) {
    if (error.status !== 401) throw error;
  }
  await forgetTokens();
}
