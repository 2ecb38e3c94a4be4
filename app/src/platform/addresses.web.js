export const linkingBase = { prefixes: [], path: 'app' };

export const initialAddress = async () => window.location.href;

// Pasting a second sign-in link into the same tab changes only the fragment, so the page does not load again.
export function onAddressOpened(listener) {
  const onHashChange = () => listener(window.location.href);
  window.addEventListener('hashchange', onHashChange);
  return () => window.removeEventListener('hashchange', onHashChange);
}

/** The title goes too, since it names what the last address showed. */
export function showAddress(address = '/app/') {
  window.history.replaceState(null, '', address);
  document.title = 'Team Case';
}

export const shownAddress = () => window.location.pathname + window.location.search;

export const phoneAppLink = (token) => (/Android|iPhone|iPad/.test(navigator.userAgent) ? `teamcase://sign-in?token=${token}` : null);
