import * as z from 'zod';
import { boundedList } from './boundedList.js';
import { ITEM_TYPE_LABELS, itemsOf } from './checklists.js';
import { defineErrors } from './errors.js';
import { clientId, flag, longText, nullableText, oneOf, requiredText, text, version } from './fields.js';
import { isSameFolderName, MEDIA_LIMITS } from './media.js';
import { readNumber } from './numbers.js';
import { taskTitle } from './tasks.js';

export const TEMPLATE_LIMITS = {
  perOrganisation: 100,
  bytes: 1024 * 1024,
  name: 80,
  description: 500,
  folders: 30,
  tasks: 100,
  dueInDays: 3650,
  sections: 50,
  items: 500,
  label: 200,
  options: 30,
};
const limits = TEMPLATE_LIMITS;

export const TEMPLATE_FIELD_LABELS = {
  name: 'Name',
  description: 'Description',
  folders: 'Folders',
  internalFolders: 'Internal folders',
  tasks: 'Tasks',
  sections: 'Checklist',
};

const atMost =
  (what, most, owner = 'A template') =>
  (list) =>
    list.length > most && `${owner} can have at most ${most} ${what}.`;

/** Short texts, as typed one to a line: blank lines are dropped. */
const lines = (label, longest, isSame) =>
  z
    .array(text(label, longest), `${label}s must be a list.`)
    .transform((list) => list.filter(Boolean))
    .superRefine((list, context) => {
      const repeated = list.find((line, index) => list.slice(0, index).some((earlier) => isSame(earlier, line)));
      if (repeated) context.addIssue(`“${repeated}” is listed twice.`);
    });

const typedNumber = (label) =>
  z
    .union([z.string(), z.number(), z.null()], `${label} must be a number.`)
    .transform((typed, context) => {
      if (String(typed ?? '').trim() === '') return null;
      const { value, error } = readNumber(typed);
      if (error) context.addIssue(error);
      return value;
    })
    .default(null);

export const templateTaskSchema = z.object(
  {
    title: taskTitle,
    dueInDays: typedNumber('Days').refine(
      (days) => days === null || (Number.isInteger(days) && days >= 0 && days <= limits.dueInDays),
      `Days must be a whole number from 0 to ${limits.dueInDays}.`
    ),
    forOwner: flag("Assign to the case's owner").default(false),
    internal: flag('Internal').optional(),
  },
  'A task must be an object.'
);

export const templateItemSchema = z
  .object(
    {
      label: requiredText('Question', limits.label),
      type: oneOf('Answer type', Object.keys(ITEM_TYPE_LABELS)),
      required: flag('Required').default(false),
      unit: nullableText('Unit', 20).default(null),
      min: typedNumber('Lowest'),
      max: typedNumber('Highest'),
      options: boundedList(lines('Option', 80, Object.is), atMost('options', limits.options, 'A choice')).default([]),
    },
    'An item must be an object.'
  )
  .refine(({ type, options }) => type !== 'choice' || options.length >= 2, { path: ['options'], error: 'A choice needs at least two options.' })
  .refine(({ min, max }) => min === null || max === null || min <= max, { path: ['max'], error: 'Highest must not be below lowest.' })
  .transform(({ unit, min, max, options, ...item }) => ({
    ...item,
    ...(item.type === 'number' && { unit, min, max }),
    ...(item.type === 'choice' && { options }),
  }));

export const sectionSchema = z.object(
  { title: requiredText('Section title', limits.name), items: z.array(templateItemSchema, 'Items must be a list.') },
  'A section must be an object.'
);

const everyItem = (sections) => sections.flatMap((section) => section?.items ?? []);
const tooManySections = atMost('sections', limits.sections);
const tooManyItems = atMost('checklist items', limits.items);
const folderNames = (what) => boundedList(lines('Folder name', MEDIA_LIMITS.folderName, isSameFolderName), atMost(what, limits.folders));

export const templateSchema = z.object({
  name: requiredText('Name', limits.name),
  description: longText('Description', limits.description),
  folders: folderNames('folders'),
  internalFolders: folderNames('internal folders').optional(),
  tasks: boundedList(z.array(templateTaskSchema, 'Tasks must be a list.'), atMost('tasks', limits.tasks)),
  sections: boundedList(z.array(sectionSchema, 'Sections must be a list.'), (list) => tooManySections(list) || tooManyItems(everyItem(list))),
});
export const createTemplateSchema = templateSchema.partial().extend({ id: clientId, name: templateSchema.shape.name });
export const updateTemplateSchema = templateSchema.partial().extend({ version });

export const EMPTY_TEMPLATE = { name: '', description: '', folders: [], internalFolders: [], tasks: [], sections: [] };

/** As `{ name, internal }`. A name that is in both lists is internal. */
export const templateFolders = ({ folders, internalFolders = [] }) => [
  ...folders.filter((name) => !internalFolders.some((other) => isSameFolderName(name, other))).map((name) => ({ name, internal: false })),
  ...internalFolders.map((name) => ({ name, internal: true })),
];

export const templateCounts = (template) => ({
  folderCount: templateFolders(template).length,
  taskCount: template.tasks.length,
  itemCount: itemsOf(template).length,
});

export const templateErrors = defineErrors({
  tooManyTemplates: [422, `An organisation can keep at most ${limits.perOrganisation} templates.`],
});
