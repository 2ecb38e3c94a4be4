import { errors } from '@teamcase/domain/errors';
import { parse, uuid } from '@teamcase/domain/fields';
import express from 'express';
import * as z from 'zod';
import { inLastMembership } from '../db/memberScope.js';
import { compressReplies } from '../middleware/compressReplies.js';
import { identifyCaller } from '../middleware/identifyCaller.js';
import { createRateLimits } from '../middleware/rateLimits.js';
import { successJson } from './replyJson.js';
import { enterAsMember, enterAsUser } from '../services/accounts/sessions.js';

export const parameterNames = (path) => [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);

const paramsSchema = (path) =>
  z.object(Object.fromEntries(parameterNames(path).map((name) => [name, /^id$|Id$/.test(name) ? uuid('The id in the address') : z.string()])));

// Clients often send `?status=&q=`, meaning no filter.
const withoutBlanks = (query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function readBody(schema, { body = {}, headers }) {
  const hasBody = Number(headers['content-length']) > 0 || headers['transfer-encoding'];
  if (hasBody && !headers['content-type']?.toLowerCase().includes('application/json')) {
    throw errors.malformedRequest({ reason: 'send the body as JSON, with Content-Type: application/json.' });
  }
  if (Array.isArray(body)) throw errors.malformedRequest({ reason: 'the body must be a JSON object.' });
  return parse(schema, body);
}

async function runHandler({ onlyReads, access, streams }, handle, request) {
  const { caller } = request;
  if (access === 'public') return handle(request);
  if (access === 'user') return enterAsUser(caller, () => handle(request));
  const options = { readOnly: onlyReads };
  if (!streams) return inLastMembership(caller, (member) => handle({ member, ...request }), options);
  const member = await enterAsMember(caller, (found) => found, options);
  return handle({ member, asMember: (work) => enterAsMember({ ...caller, memberId: member.id }, work, options), ...request });
}

function respond(definition) {
  const params = paramsSchema(definition.path);
  // Inside the handler's scope, which a page's extras may need.
  async function writeReply(request) {
    const result = await definition.handle(request);
    if (!request.res.headersSent) return successJson(definition.paged ? result : { data: result });
  }
  return async (req, res) => {
    const reply = await runHandler(definition, writeReply, {
      req,
      res,
      caller: req.caller,
      params: parse(params, req.params),
      query: definition.query && parse(definition.query, withoutBlanks(req.query)),
      body: definition.body && readBody(definition.body, req),
    });
    if (res.headersSent) return;
    res.locals.holdsSignedAddress = !!req.headers['accept-encoding'] && reply.includes('&signature=');
    res.writeHead(definition.status, { 'Content-Type': 'application/json; charset=utf-8', 'Content-Length': reply.length }).end(reply);
  };
}

export function createRouter(definitions) {
  const rateLimits = createRateLimits();
  const router = express.Router();
  // Fewer parameters first, so that /cases/counts is not taken for /cases/:id.
  for (const definition of definitions.toSorted((a, b) => parameterNames(a.path).length - parameterNames(b.path).length)) {
    const { method, path, access, body, bodyLimit, onlyReads } = definition;
    const compress = access === 'member' && onlyReads ? [compressReplies] : [];
    const readJson = body ? [express.json({ limit: bodyLimit })] : [];
    router[method.toLowerCase()](path, identifyCaller[access], rateLimits[access], ...readJson, ...compress, respond(definition));
  }
  return router;
}
