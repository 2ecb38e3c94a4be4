import { QueryObserver } from '@tanstack/react-query';
import { signIn, signOut, startSession } from '../../src/services/session/session';
import { followMemberships, workspaceStore } from '../../src/services/session/workspace';
import { startKeeper } from '../../src/services/sync/keeper';
import { createQueryClient } from '../../src/services/sync/queryClient';
import { readOptions } from '../../src/services/sync/readOptions';
import { openSavedReads } from '../../src/services/sync/savedReads';
import { removeStoredRows } from './storedRows';

const running = new Set();

/** Retries until `check` passes. */
export async function eventually(check, deadline = Date.now() + 20_000) {
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

export async function resetDevice() {
  running.forEach((device) => device.stop());
  await backend.reset();
  await signOut();
  await removeStoredRows();
}

/** The app's reads, live updates and saved data, without its screens. `show(name, argument)` stands for a screen, and returns its observer. */
export async function startDevice(person, { limits, afterRound } = {}) {
  if (person) await signIn({ email: person.email, code: (await backend.requestCode(person.email)).code });
  const device = { shown: [] };
  function keep(context) {
    context.savedReads.limits = { ...context.savedReads.limits, ...limits };
    const onCases = () => afterRound?.(device);
    Object.assign(device, context, { keeper: startKeeper({ ...context, onCases, pace: { delayMs: 50, gapMs: 50 } }) });
    return device.keeper.stop;
  }
  const stops = [followMemberships([keep]), await startSession()];
  await eventually(() => expect(workspaceStore.get()).not.toBeNull());

  // As the app's provider does, so that paused reads go on when the connection returns.
  device.queryClient.mount();
  running.add(device);
  return Object.assign(device, {
    show(name, argument, options) {
      const observer = new QueryObserver(device.queryClient, { ...readOptions(name, argument), ...options });
      observer.subscribe(() => {});
      device.shown.push(observer);
      return observer;
    },
    leaveScreens: () => device.shown.splice(0).forEach((observer) => observer.destroy()),
    stop() {
      running.delete(device);
      device.leaveScreens();
      device.queryClient.unmount();
      stops.forEach((stop) => stop());
    },
  });
}

/** What a cold start would find: `[queryKey, data]` of each saved read. */
export async function savedOn(memberId) {
  const queryClient = createQueryClient();
  const saved = openSavedReads(memberId, queryClient, readOptions);
  await saved.listsOpened;
  const parts = [...saved.cases().values()].flatMap(({ entries }) => entries.map(({ name, caseId }) => [name, caseId]));
  const reads = [...queryClient.getQueriesData({}), ...(await Promise.all(parts.map(async (key) => [key, await saved.peek(key)])))];
  saved.close();
  queryClient.clear();
  return reads;
}
