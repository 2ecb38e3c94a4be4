// A phone may close the app while the person reads their mail. It then reopens at the code, not at the address.
import { deviceSettings } from '../device/deviceStore';

const CODE_LIFETIME_MS = 10 * 60_000;

export const noteAwaitedCode = (email) => deviceSettings.set('awaitedCode', { email, until: Date.now() + CODE_LIFETIME_MS });

export const forgetAwaitedCode = () => deviceSettings.remove('awaitedCode');

export async function readAwaitedCode() {
  const awaited = await deviceSettings.get('awaitedCode');
  return awaited?.until > Date.now() ? awaited.email : null;
}
