import { config } from '../config.js';
import { closeDatabase, openDatabase } from '../db/connection.js';
import { closeJobQueue, openJobQueue } from '../db/jobQueue.js';
import { migrate } from '../db/migrate.js';
import { oneServerAtATime } from '../db/oneServerAtATime.js';
import { prepareRequestRole } from '../db/requestRole.js';
import { declareQueues } from './jobRunner.js';
import { flushChanges } from '../services/common/changes.js';
import { closeFiles } from '../services/media/files.js';

/** Makes the data ready for services, without serving or running jobs. Resolves to a function that closes it. */
export async function openInstallation(settings) {
  Object.assign(config, settings);
  await openDatabase();
  try {
    await migrate();
    await oneServerAtATime(openJobQueue);
  } catch (error) {
    await closeDatabase();
    throw error;
  }
  const close = () => closeJobQueue().finally(closeFiles).finally(flushChanges).finally(closeDatabase);
  try {
    await oneServerAtATime(declareQueues);
    await prepareRequestRole();
  } catch (error) {
    await close();
    throw error;
  }
  return close;
}
