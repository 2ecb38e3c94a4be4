/**
 * Declares a route: `route('POST /cases', { summary, body: schema }, ({ member, body }) => …)`. The handler's result becomes `data`.
 *
 * Options:
 * - `access`: 'member' (the default), 'user' (signed in, with or without an organisation), 'signed' (a member, through a signed address)
 *   or 'public'. All but 'public' run their handler in one transaction, which commits before the reply.
 * - `onlyReads`: the default for a GET. A member's request then cannot write, sees one moment, and gets a compressed reply.
 * - `body`, `query`: zod schemas. Path parameters named `id` or `…Id` must be UUIDs.
 * - `status`: of success. `paged`: the handler returns `{ data, nextCursor, extrasOf? }`, where `extrasOf(record)` gives
 *   the fields that the reply adds to a record. `bodyLimit`: in bytes.
 * - For the OpenAPI file, `reply`: the schema of `data`, or of each record on a page; `produces`: the media type of a reply that is not JSON.
 * - `streams`: the handler runs outside any transaction, opens short ones with `asMember(work)`, and may answer through `res` itself.
 *
 * The handler gets `{ params, query, body, caller, member, req, res }`, where `caller` is `{ userId, sessionId }`.
 */
export function route(signature, options, handle) {
  const [method, path] = signature.split(' ');
  return { access: 'member', onlyReads: method === 'GET', status: 200, bodyLimit: 100 * 1024, ...options, signature, method, path, handle };
}
