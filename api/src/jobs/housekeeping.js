import { tidyStorage } from '../services/upkeep/housekeeping.js';
import { forgetIdleSessions } from '../services/accounts/sessions.js';
import { forgetOldCodes } from '../services/accounts/signIn.js';
import { forgetCountedMails } from '../services/common/allowances.js';
import { MEND_EVERY_SECONDS, mendPostdatedRecords } from '../services/upkeep/clock.js';

export default [
  { name: 'tidy-storage', everySeconds: 60, run: tidyStorage },
  { name: 'forget-old-codes', everySeconds: 3600, run: forgetOldCodes },
  { name: 'forget-idle-sessions', everySeconds: 24 * 3600, run: forgetIdleSessions },
  { name: 'forget-counted-mails', everySeconds: 3600, run: forgetCountedMails },
  { name: 'mend-postdated-records', everySeconds: MEND_EVERY_SECONDS, run: mendPostdatedRecords },
];
