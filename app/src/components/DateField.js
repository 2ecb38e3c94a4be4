import { mdiCloseCircle } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import DateInput from '../platform/DateInput';
import { typography } from '../utils/theme';
import Chip from './Chip';
import Field, { fieldFrame } from './Field';
import IconButton from './IconButton';
import { Inline } from './Layout';

/** The value is a plain YYYY-MM-DD or null. `shortcuts` are `{ date, label }`. */
export default function DateField({ value, onChange, disabled, shortcuts, ...field }) {
  const theme = useTheme();
  const textStyle = { ...typography.large, color: theme.colors[value ? 'text' : 'muted'] };
  return (
    <Field {...field}>
      <Inline gap={0} style={[fieldFrame(theme, { error: field.error, disabled }), { alignItems: 'flex-start' }]}>
        <DateInput label={field.label} value={value} onChange={onChange} disabled={disabled} textStyle={textStyle} dark={theme.dark} />
        {!!value && !disabled && <IconButton icon={mdiCloseCircle} size={20} tone="muted" label="Clear the date" onPress={() => onChange(null)} />}
      </Inline>
      {shortcuts && !disabled && (
        <Inline wrap style={{ rowGap: 0 }}>
          {shortcuts.map((shortcut) => (
            <Chip key={shortcut.label} label={shortcut.label} selected={shortcut.date === value} onPress={() => onChange(shortcut.date)} />
          ))}
        </Inline>
      )}
    </Field>
  );
}
