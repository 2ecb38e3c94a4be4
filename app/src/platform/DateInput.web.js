import { useEffect, useRef } from 'react';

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
  return (
    <input
      ref={input}
      type="date"
      max="9999-12-31"
      aria-label={label}
      disabled={disabled}
      value={!value || value === HALF_TYPED ? '' : value}
      onChange={report}
      onBlur={report}
      style={{ ...frame, color: textStyle.color, fontSize: textStyle.fontSize, colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}

const frame = { flex: 1, minWidth: 0, height: 50, padding: '0 14px', border: 0, borderRadius: 12, background: 'none', fontFamily: 'system-ui' };
