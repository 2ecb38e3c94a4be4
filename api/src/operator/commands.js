// A file in commands/ lists what `teamcase` can do, each as `{ name, description, inputs?, run }`.
// - `inputs(parser)` declares arguments and options, as commander does. Their values must survive JSON.
// - `run(input, { say, progress })` gets them by name. It may call services and open scopes. `say(text)` prints, and
//   `progress(step, done)` counts. To fail with a message, throw a SetupError or a Refusal.
// While a server holds the embedded database, `run` happens inside that server, so a path must be made absolute in `inputs`. Otherwise
// the command opens the installation itself, or calls its own `open()`, which resolves to a function that closes it.
import { config, loadConfig, SetupError } from '../config.js';
import { openExistingInstallation } from '../startup/installation.js';
import { explain } from '../support/explain.js';
import { loadFolder } from '../support/loadFolder.js';
import { askServer, listenForOperator } from './channel.js';

const PROGRESS_EVERY_MS = 2000;

export const loadCommands = () => loadFolder('commands');

/** `progress` says a step when it begins, and its running count every few seconds. It also ends the work once `signal` asks for that. */
function terminal(say, signal) {
  let current = {};
  function progress(step, done) {
    signal?.throwIfAborted();
    if (step !== current.step) {
      current = { step, count: 0, saidAt: performance.now() };
      say(`${step}…`);
    }
    current.count += done;
    if (performance.now() - current.saidAt < PROGRESS_EVERY_MS) return;
    current.saidAt = performance.now();
    say(`${step}: ${current.count}`);
  }
  return { say, progress };
}

async function runHere({ open = openExistingInstallation, run }, input) {
  const close = await open();
  try {
    await run(input, terminal(console.log));
  } finally {
    await close();
  }
}

/** Runs a command for the `teamcase` program, and sets the exit status. `alone` marks one that must never run inside a server. */
export async function runCommand(command, input) {
  try {
    Object.assign(config, loadConfig());
    if (config.inMemory) throw new SetupError('IN_MEMORY keeps no data, so a command has nothing to work on.');
    const wasServed = !command.alone && (await askServer({ name: command.name, input }, console.log));
    if (!wasServed) await runHere(command, input);
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}

/** Runs the operator's commands in this server. Resolves to a function that stops. */
export async function serveCommands() {
  const commands = (await loadCommands()).filter(({ alone }) => !alone);
  return listenForOperator(({ name, input }, say, signal) => {
    const command = commands.find((each) => each.name === name);
    if (!command) throw new SetupError(`The running server has no command "${name}". Restart it, so that it is the installed version.`);
    return command.run(input, terminal(say, signal));
  });
}
