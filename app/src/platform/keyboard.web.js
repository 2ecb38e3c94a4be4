const ARROW_STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const lastFocused = new WeakMap();

function focusSearch(event) {
  if (document.querySelector('[aria-modal="true"]')) return;
  const search = [...document.querySelectorAll('[role="searchbox"]')].find((box) => getComputedStyle(box).visibility === 'visible');
  if (!search) return;
  event.preventDefault();
  search.focus();
  search.select();
}

function stepThroughTabs(event) {
  const tabs = [...event.target.closest('[role="tablist"]').querySelectorAll('[role="tab"]')];
  event.preventDefault();
  tabs.at((tabs.indexOf(event.target) + ARROW_STEPS[event.key]) % tabs.length).focus();
}

function onKeyDown(event) {
  const { key, target, ctrlKey, metaKey, altKey } = event;
  if (ctrlKey || metaKey || altKey || target.matches('input, textarea')) return;
  if (key === '/') focusSearch(event);
  else if (key in ARROW_STEPS && target.matches('[role="tablist"] [role="tab"]')) stepThroughTabs(event);
  // react-native-web lets Space press only buttons.
  else if (key === ' ' && target.matches('[role="tab"], [role="radio"], [role="checkbox"]')) {
    event.preventDefault();
    target.click();
  }
}

// That Escape cancels the word, and must close nothing. Safari has ended the composition by then, and tells it by the code alone.
function leaveToInputMethod(event) {
  if (event.key === 'Escape' && (event.isComposing || event.keyCode === 229)) event.stopImmediatePropagation();
}

export function startShortcuts() {
  const listening = new AbortController();
  window.addEventListener('keydown', leaveToInputMethod, { capture: true, signal: listening.signal });
  document.addEventListener('keydown', onKeyDown, { signal: listening.signal });
  return () => listening.abort();
}

/** Brings the keyboard to a screen that has come to the front: to where it last was there, or else to its start. */
export function takeFocus(screen) {
  const remember = ({ target }) => lastFocused.set(screen, target);
  screen.addEventListener('focusin', remember);
  // A screen is drawn a frame after it mounts, and may by then have given the focus to a field.
  const frame = requestAnimationFrame(() => {
    const { activeElement } = document;
    if (screen.contains(activeElement) || activeElement.closest('[role="tab"], [role="searchbox"], [aria-modal="true"]')) return;
    const last = lastFocused.get(screen);
    (last?.isConnected && !last.matches('input, textarea') ? last : screen).focus({ preventScroll: true });
  });
  return () => {
    cancelAnimationFrame(frame);
    screen.removeEventListener('focusin', remember);
  };
}
