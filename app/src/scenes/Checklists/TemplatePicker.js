import SelectField from '../../components/SelectField';
import { useTemplates } from '../../queries/templates';
import { describeContents } from '../Templates/templateText';

const NO_TEMPLATE = { value: null, label: 'None' };

/** A template is applied only as a case is made, so it `isSettled` once a save may have arrived. */
export default function TemplatePicker({ value, isSettled, onChange }) {
  const { data: templates = [] } = useTemplates();
  // A draft may name a template that has since been deleted, and then needs the field to let go of it.
  if (templates.length === 0 && !value) return null;
  const chosen = templates.find(({ id }) => id === value);
  const options = templates.map((template) => ({
    value: template.id,
    label: template.name,
    description: template.description || describeContents(template),
  }));
  return (
    <SelectField
      optional
      label="Template"
      options={[NO_TEMPLATE, ...options]}
      value={value}
      disabled={isSettled}
      hint={isSettled ? 'The case may exist already, so this stays as it was sent.' : chosen && describeContents(chosen)}
      onChange={onChange}
    />
  );
}
