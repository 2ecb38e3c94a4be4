/** Logs a fault by its kind and place. Its message is left out, since libraries quote their input, which may be what someone typed. */
export function logFault(during, error) {
  const cause = error.original ?? error;
  const frames = String(error.stack)
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  const facts = [error.name, cause.code, cause.syscall, cause.routine, cause.table, cause.column, cause.constraint].filter(Boolean).join(' ');
  console.error([`Fault during ${during}: ${facts}`, ...frames].join('\n'));
  if (process.env.LOG_FAULT_MESSAGES === 'true') console.error(error);
}
