import { asSystem, inOrganisation } from '../../db/scope.js';
import { logFault } from '../../support/log.js';

/**
 * Works off a backlog. The organisations of `findWaiting` take turns, a `step` each, until the time is up or every step has resolved to
 * false, which says that no more is waiting.
 */
export async function inTurns(name, findWaiting, step, { forMs = Infinity } = {}) {
  const deadline = performance.now() + forMs;
  const waiting = await asSystem(findWaiting);
  while (waiting.length > 0 && performance.now() < deadline) {
    const orgId = waiting.shift();
    try {
      if (await inOrganisation(orgId, step)) waiting.push(orgId);
    } catch (error) {
      // One that was deleted meanwhile has nothing left to do.
      if (error.code !== 'not_found') logFault(name, error);
    }
  }
}
