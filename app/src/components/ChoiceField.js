import Chip from './Chip';
import Field from './Field';
import { Inline } from './Layout';

/** A few options, all in view: `{ value, label, icon? }`. */
export default function ChoiceField({ options, value, onChange, disabled, ...field }) {
  return (
    <Field {...field}>
      <Inline wrap role="radiogroup" aria-label={field.label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Field>
  );
}
