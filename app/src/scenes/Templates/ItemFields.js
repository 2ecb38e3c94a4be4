import { mdiCalendarOutline, mdiCameraOutline, mdiCheckCircleOutline, mdiFormatListBulleted, mdiNumeric, mdiTextShort } from '@mdi/js';
import { ITEM_TYPE_LABELS } from '@teamcase/domain/checklists';
import { TEMPLATE_LIMITS } from '@teamcase/domain/templates';
import ChoiceField from '../../components/ChoiceField';
import { Inline, Stack } from '../../components/Layout';
import SwitchField from '../../components/SwitchField';
import TextField from '../../components/TextField';
import LinesField from './LinesField';

export const TYPE_ICONS = {
  check: mdiCheckCircleOutline,
  text: mdiTextShort,
  number: mdiNumeric,
  date: mdiCalendarOutline,
  choice: mdiFormatListBulleted,
  photo: mdiCameraOutline,
};
const typeOptions = Object.entries(ITEM_TYPE_LABELS).map(([value, label]) => ({ value, label, icon: TYPE_ICONS[value] }));

export default function ItemFields({ field, line, isNew }) {
  const type = field('type').value;
  const bound = (name, label) => (
    <Stack grow>
      <TextField label={label} {...line(name)} value={String(field(name).value ?? '')} optional keyboardType="numbers-and-punctuation" />
    </Stack>
  );
  return (
    <>
      <TextField
        label="Question"
        {...line('label')}
        hint={isNew ? 'Paste a list to add an item for each line.' : undefined}
        wraps
        limit={TEMPLATE_LIMITS.label}
        autoFocus={isNew}
        placeholder="What should be checked or recorded?"
      />
      <ChoiceField label="Answer type" {...field('type')} options={typeOptions} />
      {type === 'number' && (
        <>
          <TextField label="Unit" {...line('unit')} optional autoCapitalize="none" autoCorrect={false} placeholder="bar, °C, mm" />
          <Inline gap={12} style={{ alignItems: 'flex-start' }}>
            {bound('min', 'Lowest')}
            {bound('max', 'Highest')}
          </Inline>
        </>
      )}
      {type === 'choice' && <LinesField label="Options" {...field('options')} hint="One to a line." />}
      <SwitchField label="Required" {...field('required')} hint="Closing a case warns while it has no answer." />
    </>
  );
}
