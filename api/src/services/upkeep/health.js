import { errors } from '@teamcase/domain/errors';
import { inAccounts, ping } from '../../db/scope.js';

export async function checkHealth() {
  await inAccounts(ping).catch(() => Promise.reject(errors.databaseUnavailable()));
}
