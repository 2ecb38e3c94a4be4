/**
 * One HTTP exchange with a deadline that covers the body too. `reply` is null unless the API itself answered:
 * a proxy's error page or a Wi-Fi portal's sign-in page says nothing about the request.
 */
export async function exchange(url, { timeout, signal, ...options }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeout);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    const reply = await response.json();
    return { status: response.status, reply: typeof reply.ok === 'boolean' ? reply : null };
  } catch {
    return { status: 0, reply: null, timedOut: controller.signal.aborted && !signal?.aborted };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export async function isServerAt(url) {
  const { reply } = await exchange(`${url}/healthz`, { timeout: 8000, headers: { 'Cache-Control': 'no-cache' } });
  return reply?.ok === true;
}
