import { tidyStorage } from '../services/housekeeping.js';
import { forgetIdleSessions } from '../services/sessions.js';
import { forgetOldCodes } from '../services/signIn.js';

export default [
  { name: 'tidy-storage', everySeconds: 60, run: tidyStorage },
  { name: 'forget-old-codes', everySeconds: 3600, run: forgetOldCodes },
  { name: 'forget-idle-sessions', everySeconds: 24 * 3600, run: forgetIdleSessions },
];
