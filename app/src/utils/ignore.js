/** For a failure or a callback that needs no answer. */
export const ignore = () => {};
