import { createStore } from '../../services/common/createStore';

/** Whether the Unsent sheet is open. It lies over whichever screen shows, so that it outlasts the badge that opened it. */
export const unsentSheetOpen = createStore(false);

export const showUnsent = () => unsentSheetOpen.set(true);
