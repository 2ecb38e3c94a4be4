import { useTheme } from 'styled-components/native';
import { formatNumber } from '../utils/format';
import Field, { fieldFrame } from './Field';
import Input from './Input';

/** `limit` shows a count near the end. It never cuts pasted text short: the form's rules refuse it instead. */
export default function TextField({ label, optional, hint, error, value, onChange, limit, disabled, style, ...props }) {
  const theme = useTheme();
  const text = value ?? '';
  const count = limit && text.length > limit * 0.8 && `${formatNumber(text.length)} of ${formatNumber(limit)} characters`;
  return (
    <Field label={label} optional={optional} hint={count || hint} error={error}>
      <Input
        label={label}
        aria-invalid={!!error}
        value={text}
        onChangeText={onChange}
        readOnly={disabled}
        {...props}
        style={[fieldFrame(theme, { error, disabled }), { paddingHorizontal: 14 }, props.multiline && tall, style]}
      />
    </Field>
  );
}

const tall = { minHeight: 120, maxHeight: 280, paddingTop: 13, paddingBottom: 13, textAlignVertical: 'top', fieldSizing: 'content' };
