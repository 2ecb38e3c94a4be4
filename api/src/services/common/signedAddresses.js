import { timingSafeEqual } from 'node:crypto';
import { accountErrors } from '@teamcase/domain/accounts';
import { config } from '../../config.js';
import { masterKeyring } from '../../crypto/masterKey.js';
import { currentScope, now } from '../../db/scope.js';

const LIFETIME_MS = 5 * 60_000;
const SIGNED = /^(.+[?&]grant=([\w-]+)\.([\w-]+)\.(\d+))&signature=([\w-]{43})$/;

/** For the rest of this scope, addresses are null. They differ at each signing, which would make every record look changed. */
export const leaveAddressesOut = () => (currentScope().withoutAddresses = true);

/**
 * An address for a route with `access: 'signed'`, which a browser can open without a token. For five minutes it stands for the present
 * member, on this path and query alone, and only while their session and membership last.
 */
export function signAddress(pathAndQuery) {
  const { sessionId, member, withoutAddresses } = currentScope();
  if (withoutAddresses || !member) return { url: null, expiresAt: null };
  const expires = now().getTime() + LIFETIME_MS;
  const granted = `${pathAndQuery}${pathAndQuery.includes('?') ? '&' : '?'}grant=${sessionId}.${member.id}.${expires}`;
  return { url: `${config.publicUrl}${granted}&signature=${masterKeyring.signAddress(granted)}`, expiresAt: new Date(expires) };
}

/** Who a signed path and query stands for. */
export function readSignedAddress(pathAndQuery) {
  const [, granted, sessionId, memberId, expires, signature] = SIGNED.exec(pathAndQuery) ?? [];
  const valid = granted && timingSafeEqual(Buffer.from(signature), Buffer.from(masterKeyring.signAddress(granted))) && Date.now() < Number(expires);
  if (!valid) throw accountErrors.addressExpired();
  return { sessionId, memberId };
}
