// The stores update a phone's app.
export const watchForNewVersion = () => {};
export const checkForNewVersion = () => {};
export const loadNewVersion = () => {};
