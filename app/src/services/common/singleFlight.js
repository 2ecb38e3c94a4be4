/** Callers that arrive while `task` is running share its result. */
export function singleFlight(task) {
  let running = null;
  return () => {
    running ??= task().finally(() => {
      running = null;
    });
    return running;
  };
}
