import { IMPORT_DATE_FIELDS, IMPORT_FIELD_LABELS } from '@teamcase/domain/imports';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Section from '../../components/Section';
import SelectField from '../../components/SelectField';

const EXTRA = 'extra';
const SKIP = 'skip';
const EXAMPLE_LETTERS = 70;

const USES = [
  ...Object.entries(IMPORT_FIELD_LABELS).map(([value, label]) => ({ value, label, description: value === 'dueDate' && 'Makes a first task' })),
  { value: EXTRA, label: 'Add to the description' },
  { value: SKIP, label: 'Do not import' },
];

const hintOf = (example) =>
  example ? `“${example.slice(0, EXAMPLE_LETTERS).replace(/\s+/g, ' ')}${example.length > EXAMPLE_LETTERS ? '…' : ''}”` : 'Empty';

/** What each column becomes. A field that is given to one column is taken from the other. */
export default function ColumnChoices({ preview, choices, choose, disabled }) {
  const { columns, examples } = preview;
  const { mapping = preview.mapping, extraColumns = [] } = choices;
  const purposeOf = (heading) => Object.keys(mapping).find((field) => mapping[field] === heading) ?? (extraColumns.includes(heading) ? EXTRA : SKIP);
  const skipped = columns.filter((heading, index) => purposeOf(heading) === SKIP && examples[index]);

  function assign(headings, purpose) {
    const others = Object.entries(mapping).filter(([, heading]) => !headings.includes(heading));
    choose({
      mapping: { ...Object.fromEntries(others), ...(purpose in IMPORT_FIELD_LABELS && { [purpose]: headings[0] }) },
      extraColumns: columns.filter((heading) => (headings.includes(heading) ? purpose === EXTRA : extraColumns.includes(heading))),
      // The answer was given for other dates.
      ...([purpose, ...headings.map(purposeOf)].some((field) => IMPORT_DATE_FIELDS.includes(field)) && { dateOrder: undefined }),
    });
  }

  return (
    <Section title="Columns">
      <Stack gap={16}>
        {columns.map((heading, index) => (
          <SelectField
            key={heading}
            label={heading}
            hint={hintOf(examples[index])}
            options={USES}
            disabled={disabled}
            value={purposeOf(heading)}
            onChange={(purpose) => assign([heading], purpose)}
          />
        ))}
        {skipped.length > 0 && (
          <Button kind="secondary" label="Add the rest to the description" disabled={disabled} onPress={() => assign(skipped, EXTRA)} />
        )}
      </Stack>
    </Section>
  );
}
