import { randomInt, randomUUID } from 'node:crypto';
import { accountErrors } from '@teamcase/domain/accounts';
import { Op } from 'sequelize';
import { config } from '../../config.js';
import { newToken } from '../../crypto/keyring.js';
import { hashEmail, hashToken, masterKeyring } from '../../crypto/masterKey.js';
import { inAccounts, now, takeTurn } from '../../db/scope.js';
import { sendMail } from '../../gateways/mail.js';
import { SignInCode, User } from '../../models/accounts.js';
import { startSession } from './sessions.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const CODE_LIFETIME = 10 * MINUTE;
const ATTEMPTS_PER_CODE = 5;
const WRONG_CODES_PER_DAY = 20;
const REQUEST_WINDOW = 15 * MINUTE;
const REQUESTS_PER_ADDRESS = 5;
const REQUESTS_PER_IP = 200;

const hashCode = (id, code) => masterKeyring.hash('sign-in code', `${id} ${code}`);
const since = (milliseconds) => ({ [Op.gt]: new Date(now() - milliseconds) });
const isLive = (request) => Boolean(request) && !request.usedAt && now() - request.createdAt < CODE_LIFETIME;

const signInMail = (code, token) => ({
  subject: `${code} is your Team Case sign-in code`,
  text: [
    `Enter ${code} in Team Case to sign in.`,
    `Or open this link in a browser:\n${config.publicUrl}/app/sign-in#token=${token}`,
    `Or this one in the phone app:\nteamcase://sign-in?token=${token}`,
    'The code and the links work once, for 10 minutes. If you did not ask for them, ignore this message.',
  ].join('\n\n'),
});

async function refuseBeyond(limit, where) {
  takeTurn(Object.values(where)[0]);
  if ((await SignInCode.count({ where: { ...where, createdAt: since(REQUEST_WINDOW) } })) >= limit) {
    throw accountErrors.tooManyCodes({ retryAfterSeconds: REQUEST_WINDOW / 1000 });
  }
}

/** Does the same whether or not the address has an account, so the reply tells nobody which. */
export async function requestCode(email, ipAddress) {
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const token = newToken();
  const emailHash = hashEmail(email);
  const ipHash = masterKeyring.hash('ip address', ipAddress);
  await inAccounts(async () => {
    await refuseBeyond(REQUESTS_PER_IP, { ipHash });
    await refuseBeyond(REQUESTS_PER_ADDRESS, { emailHash });
    SignInCode.insert({
      id,
      email,
      emailHash,
      ipHash,
      codeHash: hashCode(id, code),
      tokenHash: hashToken(token),
      wrongAttempts: 0,
      createdAt: now(),
    });
  });
  try {
    await sendMail({ to: email, ...signInMail(code, token) });
  } catch (error) {
    // A code that never left does not use up the person's allowance.
    await inAccounts(() => SignInCode.destroy({ where: { id, wrongAttempts: 0 } }));
    throw error;
  }
}

/** Starts a session for an address that has been proved, making its account the first time. */
export async function signInAs(email) {
  const emailHash = hashEmail(email);
  const user = (await User.findOne({ where: { emailHash } })) ?? User.insert({ id: randomUUID(), email, emailHash, createdAt: now() });
  return startSession(user.id);
}

const signInWith = (request) => signInAs(SignInCode.update(request, { usedAt: now() }).email);

const verifyLink = (token) =>
  inAccounts(async () => {
    const found = await SignInCode.findOne({ where: { tokenHash: hashToken(token) } });
    if (found) takeTurn(found.emailHash);
    const request = found && (await SignInCode.find(found.id));
    if (!isLive(request)) throw accountErrors.linkExpired();
    return signInWith(request);
  });

// Only the newest code counts, so that asking for more codes does not improve the odds of a guess.
async function verifyCode(email, code) {
  const tokens = await inAccounts(async () => {
    const emailHash = hashEmail(email);
    takeTurn(emailHash);
    const requests = await SignInCode.findAll({ where: { emailHash, createdAt: since(DAY) }, order: [['createdAt', 'DESC']] });
    if (requests.reduce((sum, { wrongAttempts }) => sum + wrongAttempts, 0) >= WRONG_CODES_PER_DAY) throw accountErrors.codesLocked();
    const [newest] = requests;
    if (!isLive(newest) || newest.wrongAttempts >= ATTEMPTS_PER_CODE) return null;
    if (newest.codeHash === hashCode(newest.id, code)) return signInWith(newest);
    SignInCode.update(newest, { wrongAttempts: newest.wrongAttempts + 1 });
    return null;
  });
  // Thrown out here, so that the wrong attempt is committed.
  if (!tokens) throw accountErrors.wrongCode();
  return tokens;
}

export const verify = ({ email, code, token }) => (token ? verifyLink(token) : verifyCode(email, code));

export const forgetOldCodes = () => inAccounts(() => SignInCode.destroy({ where: { createdAt: { [Op.lt]: new Date(now() - DAY) } } }));
