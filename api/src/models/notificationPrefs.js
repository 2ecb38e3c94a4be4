import { NOTIFICATION_PREFS } from '@teamcase/domain/notifications';
import { query, write } from '../db/scope.js';
import { currentOrg, ownRows, sql } from '../db/sql.js';

/** Every toggle is on until the member switches it off. */
export async function readPrefs(memberId) {
  const muted = await query(sql`SELECT pref FROM muted_notifications WHERE ${ownRows()} AND "memberId" = ${memberId}`);
  return Object.fromEntries(NOTIFICATION_PREFS.map((name) => [name, !muted.some(({ pref }) => pref === name)]));
}

export const writePref = (memberId, pref, isOn) =>
  write(
    isOn
      ? sql`DELETE FROM muted_notifications WHERE ${ownRows()} AND "memberId" = ${memberId} AND pref = ${pref}`
      : sql`INSERT INTO muted_notifications ("orgId", "memberId", pref) VALUES (${currentOrg()}, ${memberId}, ${pref}) ON CONFLICT DO NOTHING`
  );
