export const hasPointer = matchMedia('(hover: hover)').matches;

/** Calls `onKey(key)` for plain keys that no field, player or dialog has a use for. Returns a function that stops. */
export function watchKeys(onKey) {
  const listener = (event) => {
    if (event.altKey || event.ctrlKey || event.metaKey || document.querySelector('[aria-modal]')) return;
    if (event.key === 'Escape' || !event.target.closest?.('input, textarea, video')) onKey(event.key);
  };
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
}

/** Turns the wheel, and a pinch on a trackpad, over `view` into `onZoom(factor, { pageX, pageY })`. */
export function watchWheel(view, onZoom) {
  const listener = (event) => {
    event.preventDefault();
    onZoom(Math.exp(-event.deltaY * (event.ctrlKey ? 0.01 : 0.002)), event);
  };
  view.addEventListener('wheel', listener, { passive: false });
  return () => view.removeEventListener('wheel', listener);
}
