import { SetupError } from '../config.js';

export function describeContents({ tables, files, jobs }) {
  const rows = Object.values(tables).reduce((sum, { count }) => sum + count, 0);
  return `${rows} rows, ${files.count} stored files and ${jobs.count} waiting jobs`;
}

/** `missing` is what `findMissingFiles` resolves. */
export function refuseIncomplete(folder, { count, examples, hasMore }) {
  if (count === 0) return;
  const lines = [
    `The backup in ${folder} is not whole: ${count} stored files were missing or cut short when it was made. It holds everything else.`,
    ...[...examples].map(([of, place]) => `  files/${place} (${of})`),
    ...(hasMore ? ['  and more'] : []),
    'Check that DATA_DIR/files is mounted, or that S3_BUCKET is the right one. An earlier backup may hold them.',
  ];
  throw new SetupError(lines.join('\n'));
}
