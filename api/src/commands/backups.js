import path from 'node:path';
import { backUp } from '../backup/backUp.js';
import { describeContents, refuseIncomplete } from '../backup/report.js';
import { restore } from '../backup/restore.js';
import { openUnmigrated } from '../startup/installation.js';

const folderArgument = (help) => (parser) => parser.argument('<folder>', help, (folder) => path.resolve(folder));

export default [
  {
    name: 'backup',
    description: 'save the database and the files, still encrypted',
    inputs: folderArgument('a new folder'),
    // The data stays as it is, and no master key is needed.
    open: openUnmigrated,
    async run({ folder }, { say, progress }) {
      const { manifest, missing } = await backUp(folder, progress);
      say(`Saved ${describeContents(manifest)} in ${folder}.\nThe master key is not in the backup, and a restore needs it.`);
      refuseIncomplete(folder, missing);
    },
  },
  {
    name: 'restore',
    description: 'check a backup, then fill an empty installation from it',
    inputs: folderArgument('made by `teamcase backup`'),
    alone: true,
    // Nothing may be made before the backup has been checked.
    open: () => () => {},
    async run({ folder }, { say, progress }) {
      const { manifest, missing } = await restore(folder, progress);
      say(`Restored ${describeContents(manifest)}, as they were at ${manifest.createdAt}.`);
      say('Members who were removed and share links that were revoked since then are back. End them again.');
      refuseIncomplete(folder, missing);
    },
  },
];
