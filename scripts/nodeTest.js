// Runs some kinds of file under a folder: `node scripts/nodeTest.js FOLDER slow,long [options of node --test]` runs *.slow.js and *.long.js.
// Node 20 takes no glob, and given a folder named "test" it would run the support files too.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { QUICK_START } from '../api/test/support/quickStart.js';

const [folder, kinds, ...options] = process.argv.slice(2);
const files = readdirSync(folder, { recursive: true })
  .filter((file) => kinds.split(',').some((kind) => file.endsWith(`.${kind}.js`)))
  .map((file) => join(folder, file));
if (files.length === 0) throw new Error(`There are no tests in ${folder}.`);

const args = [...QUICK_START, '--test', '--test-reporter=spec', `--test-concurrency=${availableParallelism()}`, ...options, ...files];
process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit' }).status ?? 1;
