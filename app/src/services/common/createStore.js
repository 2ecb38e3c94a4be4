/** State that lives outside React. `subscribe` and `get` fit useSyncExternalStore. */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();
  return {
    get: () => state,
    set(nextState) {
      if (Object.is(nextState, state)) return;
      state = nextState;
      [...listeners].forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
