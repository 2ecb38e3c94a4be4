import { randomInt, randomUUID } from 'node:crypto';
import { accountErrors } from '@teamcase/domain/accounts';
import { Op } from 'sequelize';
import { config } from '../../config.js';
import { newToken } from '../../crypto/keyring.js';
import { hashEmail, hashToken, masterKeyring } from '../../crypto/masterKey.js';
import { inAccounts, now, takeTurn } from '../../db/scope.js';
import { sendMail } from '../../gateways/mail.js';
import { SignInCode, User } from '../../models/accounts.js';
import { invitesTo } from '../../models/acrossOrganisations.js';
import { inviteStatus } from '../../models/invite.js';
import { logFault } from '../../support/log.js';
import { CLOCK_SKEW_MS } from '../upkeep/clock.js';
import { startSession } from './sessions.js';
import { activeMembersOf } from './signUp.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const CODE_LIFETIME = 10 * MINUTE;
const TIME_TO_OPEN_MAIL = 2 * MINUTE;
const ATTEMPTS_PER_CODE = 5;
const WRONG_CODES_PER_DAY = 20;
const REQUEST_WINDOW = 15 * MINUTE;
const REQUESTS_PER_ADDRESS = 5;
const REQUESTS_PER_IP = 200;

const hashCode = (id, code) => masterKeyring.hash('sign-in code', `${id} ${code}`);

// A request that is dated ahead was made while the clock ran fast. It counts for nothing.
const latestCredible = () => new Date(now().getTime() + CLOCK_SKEW_MS);
const since = (milliseconds) => ({ [Op.gt]: new Date(now() - milliseconds), [Op.lte]: latestCredible() });
const timeLeft = (request) => (!request || request.usedAt || request.createdAt > latestCredible() ? 0 : CODE_LIFETIME - (now() - request.createdAt));
const isLive = (request) => timeLeft(request) > 0;

/** The newest first. */
const requestsFor = (emailHash, milliseconds) =>
  SignInCode.findAll({ where: { emailHash, createdAt: since(milliseconds) }, order: [['createdAt', 'DESC']] });

const signInMail = (code, token) => ({
  subject: `${code} is your Team Case sign-in code`,
  text: [
    `Enter ${code} in Team Case to sign in.`,
    `Or open this link in a browser:\n${config.publicUrl}/app/sign-in#token=${token}`,
    `Or this one in the phone app:\nteamcase://sign-in?token=${token}`,
    'The code and the links work once, for 10 minutes. If you did not ask for them, ignore this message.',
  ].join('\n\n'),
});

async function isInATeamOrInvited(emailHash) {
  const user = await User.findOne({ where: { emailHash } });
  const [members, invites] = [await activeMembersOf(user?.id ?? randomUUID()), await invitesTo(emailHash)];
  return members.length > 0 || invites.some((invite) => inviteStatus(invite) === 'pending');
}

/**
 * Anyone can use up the limits of an address or a network, so neither may shut a person out. Past a limit, a mail is held back only
 * while the newest one still leaves time to open it; and past the network's, from those who have nothing to sign in to.
 */
async function judgeRequest({ emailHash, ipHash }) {
  takeTurn(ipHash);
  takeTurn(emailHash);
  await SignInCode.destroy({ where: { emailHash, createdAt: { [Op.gt]: latestCredible() } } });
  const recent = await requestsFor(emailHash, REQUEST_WINDOW);
  const coveredMs = timeLeft(recent[0]) - TIME_TO_OPEN_MAIL;
  // The new code must be the newest, even if the clock has just been set back a little.
  const createdAt = new Date(Math.max(now(), (recent[0]?.createdAt.getTime() ?? 0) + 1));

  if ((await SignInCode.count({ where: { ipHash, createdAt: since(REQUEST_WINDOW) } })) >= REQUESTS_PER_IP) {
    const refusal = accountErrors.tooManyCodesFromNetwork({ retryAfterSeconds: REQUEST_WINDOW / 1000 });
    return { createdAt, refusal, sends: (await isInATeamOrInvited(emailHash)) && coveredMs <= 0 };
  }
  if (recent.length >= REQUESTS_PER_ADDRESS && coveredMs > 0) throw accountErrors.tooManyCodes({ retryAfterSeconds: Math.ceil(coveredMs / 1000) });
  return { createdAt, sends: true };
}

/** Answers the same whether or not the address has an account, so the reply tells nobody which. */
export async function requestCode(email, ipAddress) {
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const token = newToken();
  const asker = { emailHash: hashEmail(email), ipHash: masterKeyring.hash('ip address', ipAddress) };
  const { sends, refusal } = await inAccounts(async () => {
    const { createdAt, ...verdict } = await judgeRequest(asker);
    const secrets = { codeHash: hashCode(id, code), tokenHash: hashToken(token) };
    if (verdict.sends) SignInCode.insert({ id, email, ...asker, ...secrets, wrongAttempts: 0, createdAt });
    return verdict;
  });

  const send = () =>
    sendMail({ to: email, ...signInMail(code, token) }).catch(async (error) => {
      // A code that never left does not use up the person's allowance.
      await inAccounts(() => SignInCode.destroy({ where: { id, wrongAttempts: 0 } }));
      throw error;
    });
  if (!refusal) return send();
  // Not awaited: a slower refusal would give the person away.
  if (sends) send().catch((error) => logFault('sending a sign-in mail', error.cause ?? error));
  throw refusal;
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
    const requests = await requestsFor(emailHash, DAY);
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

export const forgetOldCodes = () =>
  inAccounts(() => SignInCode.destroy({ where: { createdAt: { [Op.notBetween]: [new Date(now() - DAY), latestCredible()] } } }));
