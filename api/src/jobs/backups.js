import { backUpNightly } from '../backup/nightly.js';

export default [{ name: 'nightly-backup', everySeconds: 60, run: backUpNightly }];
