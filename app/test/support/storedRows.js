import { bulkStorage, storage } from '../../src/platform/storage';

const inEach = (work) => Promise.all([storage, bulkStorage].map(async (database) => work(database, await database.getAllKeys())));

/** Every row on the device, by its key. */
export const storedRows = async () => Object.assign({}, ...(await inEach((database, keys) => database.getMany(keys))));

export const removeStoredRows = () => inEach((database, keys) => database.removeMany(keys));
