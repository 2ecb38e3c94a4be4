import Chip from './Chip';
import Field from './Field';
import { Inline } from './Layout';
import { memoControl } from './memoControl';

/** A few options, all in view: `{ value, label, icon? }`. */
function ChoiceField({ options, value, onChange, disabled, ...field }) {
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
            style={options.length > 3 && inColumns}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Field>
  );
}

export default memoControl(ChoiceField, 'onChange');

// Two by two on a phone and in a dialog, where a line would leave one over.
const inColumns = { flexGrow: 1, flexBasis: 155 };
