import { NOTIFICATION_PREFS } from '@teamcase/domain/notifications';
import { currentScope, query, write } from '../db/scope.js';

const MUTE = 'INSERT INTO muted_notifications ("orgId", "memberId", pref) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING';
const UNMUTE = 'DELETE FROM muted_notifications WHERE "orgId" = $1 AND "memberId" = $2 AND pref = $3';

/** Every toggle is on until the member switches it off. */
export async function readPrefs(memberId) {
  const muted = await query('SELECT pref FROM muted_notifications WHERE "orgId" = $1 AND "memberId" = $2', [currentScope().orgId, memberId]);
  return Object.fromEntries(NOTIFICATION_PREFS.map((name) => [name, !muted.some(({ pref }) => pref === name)]));
}

export const writePref = (memberId, pref, isOn) => write(isOn ? UNMUTE : MUTE, [currentScope().orgId, memberId, pref]);
