import { templateSchema } from '@teamcase/domain/templates';
import { mergeFields, mergeLists } from './mergeLists';

const named =
  (field) =>
  ({ [field]: name, ...entry }) => ({ name, ...entry });
const unnamed =
  (field) =>
  ({ name, ...entry }) => ({ [field]: name, ...entry });

function toSections(entries) {
  const sections = entries.filter(({ heading }) => heading).map(({ name }) => ({ title: name, items: [] }));
  let at = -1;
  for (const entry of entries) {
    if (entry.heading) at += 1;
    else (sections[Math.max(at, 0)] ??= { title: 'Checklist', items: [] }).items.push(unnamed('label')(entry));
  }
  return sections;
}

const NAMES = { flatten: (names) => names.map((name) => ({ name })), rebuild: (entries) => entries.map(({ name }) => name) };

// The checklist is merged as one list of headings and items, so that an item can move to another section.
const LISTS = {
  folders: NAMES,
  internalFolders: NAMES,
  tasks: { flatten: (tasks) => tasks.map(named('title')), rebuild: (entries) => entries.map(unnamed('title')) },
  sections: {
    flatten: (sections) => sections.flatMap(({ title, items }) => [{ heading: true, name: title }, ...items.map(named('label'))]),
    rebuild: toSections,
  },
};

// As they would be stored: a typed "3" is the same as 3.
const parsed = (values) => templateSchema.partial().safeParse(values).data ?? values;

/** The `newer` values of some of a template's fields, with my changes since `base`, entry by entry. */
export function mergeTemplate(...versions) {
  const [base, mine, newer] = versions.map(parsed);
  const merged = mergeFields(base, mine, newer);
  for (const [name, { flatten, rebuild }] of Object.entries(LISTS)) {
    if (base[name] && mine[name]) merged[name] = rebuild(mergeLists(flatten(base[name]), flatten(mine[name]), flatten(newer[name])));
  }
  return merged;
}
