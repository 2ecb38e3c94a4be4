import { v4 as uuid } from 'uuid';

// Session storage belongs to one tab, and outlives a reload.
export const tabId = sessionStorage.getItem('teamcase.tab') ?? uuid();
sessionStorage.setItem('teamcase.tab', tabId);

/** The membership that this tab shows. Another tab may show another. */
export const tabMembership = {
  get: () => sessionStorage.getItem('teamcase.member'),
  set: (memberId) => sessionStorage.setItem('teamcase.member', memberId),
};

// The browser releases a lock when its tab closes or crashes. Pages served over plain HTTP have no locks.
navigator.locks?.request(tabId, { mode: 'shared' }, () => new Promise(() => {}));

export async function otherOpenTabs() {
  const held = (await navigator.locks?.query())?.held ?? [];
  return held.map((lock) => lock.name).filter((id) => id !== tabId);
}

const accountChannel = new BroadcastChannel('teamcase.account');

export const announceAccountChange = () => accountChannel.postMessage('changed');

export function onAccountChangeElsewhere(listener) {
  accountChannel.addEventListener('message', listener);
  return () => accountChannel.removeEventListener('message', listener);
}
