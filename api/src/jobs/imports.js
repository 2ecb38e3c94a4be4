import { beginImport, workOffImports } from '../services/imports/batches.js';
import { forgetOldImports } from '../services/imports/imports.js';

export default [
  { name: 'begin-import', run: beginImport },
  { name: 'work-off-imports', everySeconds: 1, run: () => workOffImports({ forMs: 2700 }) },
  { name: 'forget-old-imports', everySeconds: 3600, run: forgetOldImports },
];
