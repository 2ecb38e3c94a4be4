import { useState } from 'react';
import { CASE_DATE_LABELS } from '@teamcase/domain/cases';
import { plainDate } from '@teamcase/domain/fields';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChoiceField from '../../components/ChoiceField';
import DateField from '../../components/DateField';
import { Inline } from '../../components/Layout';
import SelectField from '../../components/SelectField';
import Sheet from '../../components/Sheet';
import { useMemberOptions } from '../Forms/useMemberOptions';
import { FLAGS } from './filterLabels';

const ANYONE = { value: null, label: 'Anyone', left: <Avatar size={32} /> };
const DATES = Object.entries(CASE_DATE_LABELS).map(([value, label]) => ({ value, label }));
const day = plainDate('This').nullish();

function problemsOf({ from, to }) {
  const [first, last] = [from, to].map((value) => (day.safeParse(value).success ? undefined : 'Enter the whole date.'));
  return { from: first, to: last ?? (!first && from && to && from > to ? 'The last day cannot be before the first.' : undefined) };
}

/** Each change narrows the list behind it at once. `found` is the number of cases, in words. */
export default function FilterSheet({ filters, found, onChange, onClose }) {
  const owners = useMemberOptions(filters.owner);
  // A date that is half typed stays here.
  const [days, setDays] = useState({ from: filters.from, to: filters.to });
  const problems = problemsOf(days);

  function dayField(name) {
    function change(value) {
      const next = { ...days, [name]: value ?? undefined };
      setDays(next);
      if (!Object.values(problemsOf(next)).some(Boolean)) onChange(next);
    }
    return { value: days[name] ?? null, error: problems[name], onChange: change };
  }

  const done = <Button label={found ? `Show ${found}` : 'Show cases'} disabled={!!(problems.from || problems.to)} onPress={onClose} />;
  return (
    <Sheet title="Filters" gap={12} onClose={onClose} footer={done}>
      <Inline wrap style={{ rowGap: 0 }}>
        {FLAGS.map(({ name, ...chip }) => (
          <Chip
            key={name}
            {...chip}
            role="checkbox"
            selected={filters[name]}
            style={inColumns}
            onPress={() => onChange({ [name]: !filters[name] })}
          />
        ))}
      </Inline>
      <SelectField
        label="Owner"
        options={[ANYONE, ...owners]}
        value={filters.owner ?? null}
        onChange={(owner) => onChange({ owner: owner ?? undefined })}
      />
      <ChoiceField label="Dates" options={DATES} value={filters.dated ?? 'created'} onChange={(dated) => onChange({ dated })} />
      <DateField label="From" {...dayField('from')} />
      <DateField label="To" {...dayField('to')} />
    </Sheet>
  );
}

const inColumns = { flexGrow: 1, flexBasis: '45%' };
