import { suggestionsQuerySchema } from '@teamcase/domain/sites';
import * as z from 'zod';
import { EarlierCase, Suggestion } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { listEarlierAtSite, suggest } from '../services/cases/sites.js';

export default [
  route(
    'GET /sites/suggestions',
    { summary: 'Earlier locations or references that match what is typed', query: suggestionsQuerySchema, reply: z.array(Suggestion) },
    ({ query }) => suggest(query)
  ),
  route(
    'GET /cases/:id/site-history',
    { summary: 'The last five cases before this one at its location', reply: z.array(EarlierCase) },
    ({ params }) => listEarlierAtSite(params.id)
  ),
];
