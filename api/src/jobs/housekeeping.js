import { tidyStorage } from '../services/upkeep/housekeeping.js';
import { forgetIdleSessions } from '../services/accounts/sessions.js';
import { forgetOldCodes } from '../services/accounts/signIn.js';

export default [
  { name: 'tidy-storage', everySeconds: 60, run: tidyStorage },
  { name: 'forget-old-codes', everySeconds: 3600, run: forgetOldCodes },
  { name: 'forget-idle-sessions', everySeconds: 24 * 3600, run: forgetIdleSessions },
];
