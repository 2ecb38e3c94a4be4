import { send } from '../support/people.js';

/** Opens an address as a browser without a token would. */
export async function visit(url, method = 'GET', headers = undefined) {
  const reply = await send(null, method, url, undefined, headers);
  return { ...reply, text: reply.body.toString() };
}

/** Asks for a signed address, and opens it. */
export const fetchSigned = async (person, path) => visit((await person.get(path)).url);

const decode = (attribute) => attribute.replace(/&#x(\w+);/g, (_, code) => String.fromCodePoint(parseInt(code, 16)));
const attributes = (html, pattern) => [...html.matchAll(pattern)].map(([, value]) => decode(value));

export const picturesIn = (html) => attributes(html, /<img src="([^"]+)"/g);
export const linksIn = (html) => attributes(html, /<a href="([^"]+)"/g);

export const bytesAt = async (address, base) => Buffer.from(await (await fetch(new URL(address, base))).arrayBuffer());
