import { v4 as uuid } from 'uuid';

export const tabId = uuid();

// A reloaded page may start before the browser has released the lock of the page that it replaces.
const idBeforeReload = sessionStorage.getItem('teamcase.tab');
sessionStorage.setItem('teamcase.tab', tabId);

// The browser releases a lock when its tab closes or crashes. Pages served over plain HTTP have no locks.
navigator.locks?.request(tabId, () => new Promise(() => {}));

export async function otherOpenTabs() {
  const held = (await navigator.locks?.query())?.held ?? [];
  return held.map((lock) => lock.name).filter((id) => id !== tabId && id !== idBeforeReload);
}

const accountChannel = new BroadcastChannel('teamcase.account');

export const announceAccountChange = () => accountChannel.postMessage('changed');

export function onAccountChangeElsewhere(listener) {
  accountChannel.addEventListener('message', listener);
  return () => accountChannel.removeEventListener('message', listener);
}
