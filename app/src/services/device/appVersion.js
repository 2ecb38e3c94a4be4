import { createStore } from '../common/createStore';

export const newVersionReady = createStore(false);
