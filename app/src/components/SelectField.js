import { useState } from 'react';
import { mdiChevronDown } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Icon from '../icons/Icon';
import Field, { fieldFrame } from './Field';
import Menu from './Menu';
import Text from './Text';
import Touchable from './Touchable';

/** `options` are `{ value, label, description?, icon?, left? }`. */
export default function SelectField({ label, optional, hint, error, options, value, onChange, disabled, placeholder = 'Choose' }) {
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[fieldFrame(theme, { error, disabled }), line]}>
        {chosen?.left}
        <Text variant="large" tone={chosen ? 'text' : 'muted'} style={{ flex: 1 }}>
          {shown}
        </Text>
        {!disabled && <Icon path={mdiChevronDown} tone="muted" />}
      </Touchable>
      <Menu
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        items={options.map((option) => ({ ...option, selected: option === chosen, onPress: () => onChange(option.value) }))}
      />
    </Field>
  );
}

const line = { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, paddingVertical: 8 };
