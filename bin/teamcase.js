#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { program } from 'commander';
import { loadCommands, runCommand } from '../api/src/operator/commands.js';

const { version, description } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));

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

for (const command of await loadCommands()) {
  const parser = program.command(command.name).description(command.description);
  command.inputs?.(parser);
  parser.action(() => {
    const named = parser.registeredArguments.map((argument, index) => [argument.name(), parser.processedArgs[index]]);
    return runCommand(command, { ...parser.opts(), ...Object.fromEntries(named) });
  });
}

await program.parseAsync();
