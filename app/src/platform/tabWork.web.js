// Pages served over plain HTTP have no locks. Two of their tabs may then send the same file, which the server stores once.
const withLock = (name, options, task) => (navigator.locks ? navigator.locks.request(name, options, (lock) => lock && task()) : task());

export const inTurnWithTabs = (name, task) => withLock(name, {}, task);

/** Resolves null, without running `task`, while another tab holds `name`. */
export const unlessBusyInAnotherTab = (name, task) => withLock(name, { ifAvailable: true }, task);

export function openTabChannel(name, onMessage) {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => onMessage(data);
  return { tell: (message) => channel.postMessage(message), close: () => channel.close() };
}

/** While `task` runs, the browser asks before it closes or reloads the tab. */
export async function askBeforeClosing(task) {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  try {
    return await task();
  } finally {
    window.removeEventListener('beforeunload', ask);
  }
}
