import SelectField from '../../components/SelectField';
import { useTemplates } from '../../queries/templates';
import { describeContents } from '../Templates/templateText';

const NO_TEMPLATE = { value: null, label: 'None' };

export default function TemplatePicker({ value, onChange }) {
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
      hint={chosen && describeContents(chosen)}
      onChange={onChange}
    />
  );
}
