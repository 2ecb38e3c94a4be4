// A phone runs one copy of the app, so there is never another tab to keep in step.
export const tabId = 'app';
export const tabMembership = { get: () => null, set() {} };
export const otherOpenTabs = async () => [];
export const announceAccountChange = () => {};
export const onAccountChangeElsewhere = () => () => {};
