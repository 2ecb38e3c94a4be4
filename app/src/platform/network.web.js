export function onNetworkChange(listener) {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  window.addEventListener('online', () => listener(), options);
  window.addEventListener('offline', () => listener(), options);
  document.addEventListener('visibilitychange', () => !document.hidden && listener(), options);
  return () => listening.abort();
}
