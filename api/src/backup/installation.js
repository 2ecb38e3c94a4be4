import { config, SetupError } from '../config.js';
import { closeDatabase, openDatabase } from '../db/connection.js';
import { openStorage } from '../gateways/storage/index.js';

/** Opens the database and the file store as they are, without migrating them, for the length of `work`. */
export async function withInstallation(work) {
  if (config.inMemory) throw new SetupError('IN_MEMORY keeps no data, so there is nothing to back up or restore into.');
  await openDatabase().catch((error) => {
    if (error.code !== 'database_in_use') throw error;
    throw new SetupError(`A server is using the embedded database in ${config.dataDir}. Stop the server first, then run this again.`);
  });
  const storage = openStorage(config);
  try {
    return await work(storage);
  } finally {
    await storage.close();
    await closeDatabase();
  }
}
