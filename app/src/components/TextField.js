import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { formatNumber } from '../utils/format';
import Field, { fieldFrame } from './Field';
import Input from './Input';
import { memoControl } from './memoControl';

/**
 * `limit` shows a count near the end. It never cuts pasted text short: the form's rules refuse it instead.
 * `wraps` is for one line of text that can be longer than the field is wide.
 */
function TextField({ label, optional, hint, error, value, onChange, limit, wraps, disabled, style, ...props }) {
  const theme = useTheme();
  const text = value ?? '';
  const count = limit && text.length > limit * 0.8 && `${formatNumber(text.length)} of ${formatNumber(limit)} characters`;
  return (
    <Field label={label} optional={optional} hint={count || hint} error={error}>
      <Input
        label={label}
        aria-invalid={!!error}
        value={text}
        onChangeText={wraps ? (typed) => onChange(typed.replace(/\s*\n\s*/g, ' ')) : onChange}
        {...(wraps && wrapping)}
        readOnly={disabled}
        {...props}
        style={[
          fieldFrame(theme, { error, disabled }),
          { paddingHorizontal: 14 },
          (wraps || props.multiline) && growing,
          props.multiline && tall,
          style,
        ]}
      />
    </Field>
  );
}

export default memoControl(TextField, 'onChange');

const wrapping = { multiline: true, rows: Platform.OS === 'web' ? 1 : undefined, submitBehavior: 'blurAndSubmit' };
const growing = { maxHeight: 280, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top', fieldSizing: 'content' };
const tall = { minHeight: 120 };
