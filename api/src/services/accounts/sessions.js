import { randomUUID } from 'node:crypto';
import { accountErrors } from '@teamcase/domain/accounts';
import { errors } from '@teamcase/domain/errors';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { newToken } from '../../crypto/keyring.js';
import { hashToken, masterKeyring } from '../../crypto/masterKey.js';
import { inMembership } from '../../db/memberScope.js';
import { inAccounts, now } from '../../db/scope.js';
import { RefreshToken, Session } from '../../models/accounts.js';
import { announceSessionsEnded } from '../common/changes.js';
import { CLOCK_SKEW_MS } from '../upkeep/clock.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;
export const SESSION_IDLE_MS = 60 * 24 * 3600_000;
const PARALLEL_REFRESH_MS = 60_000;

const signingKey = () => masterKeyring.keyFor('access token');

function issueTokens(session, generation) {
  const refreshToken = newToken();
  RefreshToken.insert({ id: randomUUID(), sessionId: session.id, tokenHash: hashToken(refreshToken), generation, createdAt: now() });
  return { accessToken: jwt.sign({ sub: session.userId, sid: session.id }, signingKey(), { expiresIn: ACCESS_TOKEN_SECONDS }), refreshToken };
}

// A device sends one token for 15 minutes, so its signature is checked once. Its times and its session are checked at every request.
const genuineTokens = new LRUCache({ max: 5000 });

function claimsOf(accessToken) {
  const key = signingKey();
  if (genuineTokens.get(accessToken)?.key !== key)
    genuineTokens.set(accessToken, { key, claims: jwt.verify(accessToken, key, { algorithms: ['HS256'] }) });
  return genuineTokens.get(accessToken).claims;
}

export function readAccessToken(accessToken) {
  try {
    const { sub, sid, iat, exp } = claimsOf(accessToken);
    if (exp * 1000 <= Date.now()) throw new Error('Expired');
    if (iat * 1000 > Date.now() + CLOCK_SKEW_MS) throw new Error('Issued by a clock that ran ahead');
    return { userId: sub, sessionId: sid, expiresAt: exp * 1000 };
  } catch {
    throw errors.notSignedIn();
  }
}

/** Runs `work(member)` in the caller's organisation, once their session and membership are found to stand. */
export const enterAsMember = inMembership;

/** Runs `work` among the account tables, once the caller's session is found to stand. */
export const enterAsUser = ({ sessionId }, work) =>
  inAccounts(async () => {
    if (!(await Session.find(sessionId))) throw accountErrors.sessionEnded();
    return work();
  });

export function startSession(userId) {
  return issueTokens(Session.insert({ id: randomUUID(), userId, usedGeneration: 0, createdAt: now(), lastUsedAt: now() }), 1);
}

export function endSession({ userId, sessionId }) {
  Session.remove(sessionId);
  announceSessionsEnded(userId);
}

export async function endOtherSessions({ userId, sessionId }) {
  await Session.destroy({ where: { userId, id: { [Op.ne]: sessionId } } });
  announceSessionsEnded(userId);
}

// Each refresh gives a token of the next generation. A token from before the newest used one means that two parties hold the session.
function isAcceptable(token, session) {
  const isNew = token.generation > session.usedGeneration;
  const replyMayBeLost = token.generation === session.usedGeneration && token.usedAt;
  const isParallel = Math.abs(now() - (token.usedAt ?? token.createdAt)) < PARALLEL_REFRESH_MS;
  return (isNew || replyMayBeLost || isParallel) && now() - session.lastUsedAt < SESSION_IDLE_MS;
}

export async function refreshSession(refreshToken = '') {
  const tokens = await inAccounts(async () => {
    const found = await RefreshToken.findOne({ where: { tokenHash: hashToken(refreshToken) } });
    if (!found) return null;
    const [session, token] = await Promise.all([Session.find(found.sessionId, { lock: 'UPDATE' }), RefreshToken.find(found.id)]);
    if (!session || !token) return null;
    if (!isAcceptable(token, session)) {
      endSession({ userId: session.userId, sessionId: session.id });
      return null;
    }
    RefreshToken.update(token, { usedAt: token.usedAt ?? now() });
    Session.update(session, { usedGeneration: Math.max(session.usedGeneration, token.generation), lastUsedAt: now() });
    return issueTokens(session, token.generation + 1);
  });
  // Thrown out here, so that ending the session is committed.
  if (!tokens) throw accountErrors.sessionEnded();
  return tokens;
}

export const forgetIdleSessions = () =>
  inAccounts(async () => {
    const expired = { [Op.lt]: new Date(now() - SESSION_IDLE_MS) };
    await Session.destroy({ where: { lastUsedAt: expired } });
    await RefreshToken.destroy({ where: { createdAt: { [Op.lt]: new Date(now() - 2 * SESSION_IDLE_MS) } } });
  });
