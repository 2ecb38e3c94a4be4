import { readdirSync } from 'node:fs';

const folder = new URL('../routeExamples/', import.meta.url);

/** Each file in routeExamples/ makes records in a team, and returns a valid request for each of its routes. */
export async function examplesIn(server, team) {
  const context = { server, ...team, caseRecord: await team.owner.post('/cases', { title: 'Pump room leak' }) };
  const examples = {};
  for (const file of readdirSync(folder)) Object.assign(examples, await (await import(new URL(file, folder))).default(context));
  return examples;
}

export const pathOf = (route, { params = {}, query = '' }) => route.path.replace(/:(\w+)/g, (_, name) => params[name]) + (query && `?${query}`);
