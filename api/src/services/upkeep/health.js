import { errors } from '@teamcase/domain/errors';
import { inAccounts, query } from '../../db/scope.js';

export async function checkHealth() {
  await inAccounts(() => query('SELECT 1')).catch(() => Promise.reject(errors.databaseUnavailable()));
}
