import { useEffect, useRef } from 'react';
import dayjs from 'dayjs';

// The browser reports a half-typed date as empty. Passing this on instead makes the form ask for the rest.
const HALF_TYPED = 'incomplete';

export default function DateInput({ label, value, onChange, disabled, textStyle, dark }) {
  const input = useRef(null);
  useEffect(() => {
    if (!value) input.current.value = '';
  }, [value]);

  const report = ({ target }) => {
    const typed = target.validity.badInput ? HALF_TYPED : target.value || null;
    if (typed !== (value || null)) onChange(typed);
  };
  const date = value === HALF_TYPED ? null : value;
  return (
    <div style={{ ...frame, color: textStyle.color, fontSize: textStyle.fontSize, colorScheme: dark ? 'dark' : 'light' }}>
      <input
        ref={input}
        type="date"
        max="9999-12-31"
        aria-label={label}
        disabled={disabled}
        value={date ?? ''}
        onChange={report}
        onBlur={report}
        style={field}
      />
      {/* 01/05 reads differently from one country to the next. */}
      <span style={{ ...inWords, paddingRight: disabled ? 14 : 0 }}>{date && dayjs(date).format('ddd D MMM')}</span>
    </div>
  );
}

const frame = {
  display: 'flex',
  flex: 1,
  minWidth: 0,
  alignItems: 'center',
  fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
const field = {
  flex: 1,
  minWidth: 0,
  height: 50,
  padding: '0 14px',
  border: 0,
  borderRadius: 12,
  background: 'none',
  font: 'inherit',
  color: 'inherit',
};
const inWords = { fontSize: 15, whiteSpace: 'nowrap' };
