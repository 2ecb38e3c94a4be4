import { purgeOldTrash } from '../services/trash/trash.js';

export default [{ name: 'purge-old-trash', everySeconds: 3600, run: purgeOldTrash }];
