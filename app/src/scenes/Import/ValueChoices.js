import { CASE_STATUS_LABELS } from '@teamcase/domain/cases';
import { formatPlainDate } from '@teamcase/domain/dates';
import { DATE_ORDER_LABELS, IMPORT_FIELD_LABELS } from '@teamcase/domain/imports';
import ChoiceField from '../../components/ChoiceField';
import { Stack } from '../../components/Layout';
import Section from '../../components/Section';
import SelectField from '../../components/SelectField';
import { useMembers } from '../../queries/members';
import { formatCount } from '../../utils/format';

const STATUSES = Object.entries(CASE_STATUS_LABELS).map(([value, label]) => ({ value, label }));
const URGENCIES = [
  { value: true, label: 'Urgent' },
  { value: false, label: 'Not urgent' },
];

const describeReading = ({ order, date }) => ({ value: order, label: `${DATE_ORDER_LABELS[order]}: ${date ? formatPlainDate(date) : 'not a date'}` });

/** What the file leaves open: the order of its dates, and each status, person or priority that is not known. */
export default function ValueChoices({ preview, choices, choose }) {
  const { dateQuestion, unknownValues } = preview;
  const { matches = {}, defaultStatus = 'open' } = choices;
  const people = (useMembers().data ?? []).flatMap(({ id, displayName, email, active }) =>
    active ? { value: id, label: displayName, description: email } : []
  );
  const options = { status: STATUSES, ownerMemberId: people, urgent: URGENCIES };

  return (
    <Section title="Values">
      <Stack gap={16}>
        {dateQuestion && (
          <ChoiceField
            label={`Which day is “${dateQuestion.example}”?`}
            hint="All dates of the file are read this way."
            options={dateQuestion.readings.map(describeReading)}
            value={choices.dateOrder}
            onChange={(dateOrder) => choose({ dateOrder })}
          />
        )}
        {unknownValues.map(({ field, value, rowCount }) => (
          <SelectField
            key={`${field} ${value}`}
            label={`${IMPORT_FIELD_LABELS[field]} “${value}”`}
            hint={`In ${formatCount(rowCount, 'row')}`}
            placeholder={field === 'ownerMemberId' ? 'You, with this name in the description' : 'Choose, or its rows are left out'}
            options={options[field]}
            value={matches[field]?.[value]}
            onChange={(meaning) => choose({ matches: { ...matches, [field]: { ...matches[field], [value]: meaning } } })}
          />
        ))}
        <SelectField
          label="Rows without a status become"
          hint="Those with a closing date are closed."
          options={STATUSES}
          value={defaultStatus}
          onChange={(status) => choose({ defaultStatus: status })}
        />
      </Stack>
    </Section>
  );
}
