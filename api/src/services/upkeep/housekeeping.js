import { tidyEmbeddedDatabase } from '../../db/upkeep.js';
import { emptyOldOutboxMail } from '../../gateways/mail.js';

export async function tidyStorage() {
  await emptyOldOutboxMail();
  await tidyEmbeddedDatabase();
}
