import { refuseEmptyStartBesideBackups } from '../backup/nightly.js';
import { config, SetupError } from '../config.js';
import { closeDatabase, embeddedFolder, openDatabase, whereDataIs, withConnection } from '../db/connection.js';
import { closeJobQueue, openJobQueue } from '../db/jobQueue.js';
import { migrate } from '../db/migrate.js';
import { oneServerAtATime } from '../db/oneServerAtATime.js';
import { prepareRequestRole } from '../db/requestRole.js';
import { respellAddresses } from '../services/accounts/addresses.js';
import { flushChanges } from '../services/common/changes.js';
import { closeFiles } from '../services/media/files.js';
import { lacksEmbeddedDatabase, refuseOtherUsersData } from './checks.js';
import { declareQueues } from './jobRunner.js';

const holdsData = async () => (await withConnection((connection) => connection.query(`SELECT to_regclass('installation') AS found`))).rows[0].found;

/** Takes an open database the rest of the way. */
async function prepare() {
  try {
    const isNew = !config.inMemory && !(await holdsData());
    if (isNew) await refuseEmptyStartBesideBackups();
    await migrate();
    if (isNew) console.log(`Made a new, empty database ${whereDataIs()}.\nIf you expected your data, stop the server and correct that setting.`);
    await oneServerAtATime(openJobQueue);
  } catch (error) {
    await closeDatabase();
    throw error;
  }
  const close = () => closeJobQueue().finally(closeFiles).finally(flushChanges).finally(closeDatabase);
  try {
    await oneServerAtATime(declareQueues);
    await prepareRequestRole();
    await respellAddresses();
  } catch (error) {
    await close();
    throw error;
  }
  return close;
}

/** Makes the data ready for services, without serving or running jobs. Resolves to a function that closes it. */
export async function openInstallation(settings) {
  Object.assign(config, settings);
  await openDatabase();
  return prepare();
}

/** Opens the data that `config` names just as it is, and never makes any. Resolves to a function that closes it. */
export async function openUnmigrated() {
  const noData = new SetupError(`There is no Team Case data ${whereDataIs()}.`);
  if (lacksEmbeddedDatabase()) throw noData;
  if (!config.databaseUrl) refuseOtherUsersData(embeddedFolder());
  await openDatabase();
  if (await holdsData()) return () => closeFiles().finally(closeDatabase);
  await closeDatabase();
  throw noData;
}

/** `openInstallation` for a command, which must not make a new database when a setting is wrong. */
export const openExistingInstallation = () => openUnmigrated().then(prepare);
