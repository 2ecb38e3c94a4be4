#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { program } from 'commander';

const { version, description } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
const backupCommands = () => import('../api/src/backup/command.js');

program
  .name('teamcase')
  .description(description)
  .version(version)
  .showHelpAfterError()
  .addHelpText('after', '\nSettings are environment variables, such as PORT, PUBLIC_URL, DATA_DIR and MASTER_KEY_FILE. See docs/operations.md.');

program
  .command('serve')
  .description('run the API and the browser app')
  .action(() => import('../api/src/main.js'));

program
  .command('backup')
  .description('save the database and the files, still encrypted')
  .argument('<folder>', 'a new folder')
  .action(async (folder) => (await backupCommands()).backupCommand(folder));

program
  .command('restore')
  .description('check a backup, then fill an empty installation from it')
  .argument('<folder>', 'made by `teamcase backup`')
  .action(async (folder) => (await backupCommands()).restoreCommand(folder));

await program.parseAsync();
