export const linkingBase = { prefixes: [], path: 'app' };

export const initialAddress = async () => window.location.href;

// Pasting a second sign-in link into the same tab changes only the fragment, so the page does not load again.
export function onAddressOpened(listener) {
  const onHashChange = () => listener(window.location.href);
  window.addEventListener('hashchange', onHashChange);
  return () => window.removeEventListener('hashchange', onHashChange);
}

export const showAddress = (address = '/app/') => window.history.replaceState(null, '', address);

export const shownAddress = () => window.location.pathname + window.location.search;

export const phoneAppLink = (token) => (/Android|iPhone|iPad/.test(navigator.userAgent) ? `teamcase://sign-in?token=${token}` : null);
