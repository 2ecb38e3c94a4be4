// A phone runs one copy of the app, so there is nobody to wait for or to tell.
export const inTurnWithTabs = (_name, task) => task();
export const unlessBusyInAnotherTab = (_name, task) => task();
export const openTabChannel = () => ({ tell() {}, close() {} });
export const askBeforeClosing = (task) => task();
