import { readdirSync } from 'node:fs';

/** The default exports of the modules in one of the API's folders, as one list. A new controller or job needs no registering. */
export async function loadFolder(name) {
  const folder = new URL(`../${name}/`, import.meta.url);
  const files = readdirSync(folder).filter((file) => file.endsWith('.js'));
  return (await Promise.all(files.sort().map((file) => import(new URL(file, folder))))).flatMap((module) => module.default);
}
