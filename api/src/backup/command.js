import path from 'node:path';
import { Refusal } from '@teamcase/domain/errors';
import { config, loadConfig, SetupError } from '../config.js';
import { backUp } from './backUp.js';
import { restore } from './restore.js';

const PROGRESS_EVERY_MS = 2000;

/** Prints a step when it begins, and its running count every few seconds. */
function progressPrinter() {
  let current = {};
  return (step, done) => {
    if (step !== current.step) {
      current = { step, count: 0, printedAt: Date.now() };
      console.log(`${step}…`);
    }
    current.count += done;
    if (Date.now() - current.printedAt < PROGRESS_EVERY_MS) return;
    current.printedAt = Date.now();
    console.log(`${step}: ${current.count}`);
  };
}

function describe({ tables, files, jobs }) {
  const rows = Object.values(tables).reduce((sum, { count }) => sum + count, 0);
  return `${rows} rows, ${files.count} stored files and ${jobs.count} waiting jobs`;
}

function explain(error) {
  if (error instanceof SetupError) return error.message;
  if (error instanceof Refusal) return `${error.message} (${error.cause?.message ?? error.code})`;
  return error.syscall ? error.message : error;
}

const command = (action, summarise) => async (folder) => {
  try {
    Object.assign(config, loadConfig());
    console.log(summarise(await action(path.resolve(folder), progressPrinter()), folder));
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
};

export const backupCommand = command(
  backUp,
  (manifest, folder) => `Saved ${describe(manifest)} in ${folder}.\nThe master key is not in the backup, and a restore needs it.`
);

export const restoreCommand = command(restore, (manifest) => `Restored ${describe(manifest)}, as they were at ${manifest.createdAt}.`);
