import { Refusal } from '@teamcase/domain/errors';
import { uuid } from '@teamcase/domain/fields';
import { WebSocketServer } from 'ws';
import * as z from 'zod';
import { broadcasts } from '../db/broadcast.js';
import { enterAsMember, readAccessToken } from '../services/accounts/sessions.js';
import { readChangedCases } from '../services/sync/heldCases.js';
import { logFault } from '../support/log.js';

const GREETING_WAIT_MS = 10_000;
const PING_MS = 25_000;
const CLOSE = { goingAway: 1001, tryAgainLater: 1013, sessionRefused: 4401, membershipEnded: 4403 };

const greetingSchema = z.object({ accessToken: z.string(), memberId: uuid('Member').nullish(), withCases: z.boolean().optional() });

const send = (socket, message) => socket.send(JSON.stringify(message));

const noteFault = (error) => void (error instanceof Refusal || logFault('a live update', error));

/** The member that a socket stands for; or undefined, with the socket closed, when the database no longer agrees. */
async function confirm(socket) {
  try {
    return await enterAsMember(socket.caller, (member) => member);
  } catch (error) {
    if (!(error instanceof Refusal)) return socket.close(CLOSE.tryAgainLater);
    return socket.close(error.status === 401 ? CLOSE.sessionRefused : CLOSE.membershipEnded);
  }
}

/** Serves /live, which tells each device what changed in its organisation. Returns a function that closes it. */
export function serveLiveUpdates(httpServer) {
  const server = new WebSocketServer({ server: httpServer, path: '/live', maxPayload: 4096 });
  const socketsByOrganisation = new Map();
  const unsentByOrganisation = new Map();
  const greeted = () => [...socketsByOrganisation.values()].flatMap((sockets) => [...sockets]);

  async function greet(socket, text) {
    try {
      const { accessToken, memberId, withCases } = greetingSchema.parse(JSON.parse(text));
      socket.withCases = withCases;
      socket.caller = { ...readAccessToken(accessToken), memberId };
    } catch {
      return socket.close(CLOSE.sessionRefused);
    }
    const member = await confirm(socket);
    if (!member || socket.readyState !== socket.OPEN) return;
    socket.caller.memberId = member.id;
    const sockets = socketsByOrganisation.get(member.orgId) ?? new Set();
    socketsByOrganisation.set(member.orgId, sockets.add(socket));
    socket.once('close', () => sockets.delete(socket) && sockets.size === 0 && socketsByOrganisation.delete(member.orgId));
    send(socket, { type: 'ready' });
  }

  server.on('connection', (socket) => {
    const patience = setTimeout(() => socket.close(CLOSE.sessionRefused), GREETING_WAIT_MS);
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => (socket.awaitsPong = false));
    socket.once('close', () => clearTimeout(patience));
    socket.once('message', (text) => {
      clearTimeout(patience);
      greet(socket, text);
    });
  });

  const resync = async (socket) => (await confirm(socket)) && send(socket, { type: 'resync' });
  const resyncAll = () => greeted().forEach(resync);

  async function deliver(socket, changes, current) {
    const { memberId } = socket.caller;
    const isShown = socket.withCases && current;
    const isInDoubt = (isShown && !current.mayHear(socket.caller)) || changes.some(({ type, id }) => type === 'member' && id === memberId);
    if (isInDoubt && !(await confirm(socket))) return;
    const visible = changes.filter(({ onlyFor }) => !onlyFor || onlyFor === memberId);
    if (visible.length > 0) send(socket, { type: 'changes', changes: visible, ...(isShown && { cases: current.cases, counts: current.counts }) });
  }

  /** Cases are read once for all devices, and one batch after the other, so that an older record never follows a newer one. */
  async function deliverInTurn(orgId, unsent) {
    unsentByOrganisation.set(orgId, unsent);
    while (unsent.length > 0) {
      const changes = unsent.splice(0);
      const sockets = [...(socketsByOrganisation.get(orgId) ?? [])];
      const callers = sockets.filter(({ withCases }) => withCases).map(({ caller }) => caller);
      const caseIds = [...new Set(changes.flatMap(({ caseId }) => caseId ?? []))];
      // Without the records, devices fetch what the ids name.
      const current = callers.length > 0 && caseIds.length > 0 && (await readChangedCases(orgId, caseIds, callers).catch(noteFault));
      await Promise.all(sockets.map((socket) => deliver(socket, changes, current)));
    }
    unsentByOrganisation.delete(orgId);
  }

  function onBroadcast({ userId, orgId, changes, resync: tooMany }) {
    if (userId) greeted().forEach((socket) => socket.caller.userId === userId && confirm(socket));
    if (!socketsByOrganisation.has(orgId)) return;
    if (unsentByOrganisation.has(orgId)) unsentByOrganisation.get(orgId).push(...changes);
    else deliverInTurn(orgId, [...changes]);
    if (tooMany) socketsByOrganisation.get(orgId).forEach((socket) => send(socket, { type: 'resync' }));
  }

  // A socket lasts no longer than its token, which bounds the harm of a lost broadcast.
  const pinging = setInterval(() => {
    for (const socket of greeted()) {
      if (socket.awaitsPong) socket.terminate();
      else if (Date.now() > socket.caller.expiresAt) socket.close(CLOSE.sessionRefused);
      else {
        socket.awaitsPong = true;
        socket.ping();
        // Browsers do not show scripts the protocol's own pings.
        send(socket, { type: 'ping' });
      }
    }
  }, PING_MS);

  broadcasts.on('message', onBroadcast).on('gap', resyncAll);
  return () => {
    clearInterval(pinging);
    broadcasts.off('message', onBroadcast).off('gap', resyncAll);
    for (const socket of server.clients) {
      socket.close(CLOSE.goingAway);
      socket.terminate();
    }
    server.close();
  };
}
