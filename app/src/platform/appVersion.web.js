import { ignore } from '../utils/ignore';

// Pages served over plain HTTP have no service worker. They work, but cannot start without a network.
const workers = navigator.serviceWorker;

/** Saves the app's files for offline starts, and calls back once newer ones have replaced them. */
export function watchForNewVersion(onNewVersion) {
  let installed = Boolean(workers?.controller);
  workers?.addEventListener('controllerchange', () => {
    if (installed) onNewVersion();
    installed = true;
  });
  workers?.register('/app/serviceWorker.js').catch(ignore);
}

export function checkForNewVersion() {
  workers?.ready.then((registration) => registration.update()).catch(ignore);
}

export const loadNewVersion = () => window.location.reload();
