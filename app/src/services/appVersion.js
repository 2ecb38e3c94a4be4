import { createStore } from './createStore';

export const newVersionReady = createStore(false);
