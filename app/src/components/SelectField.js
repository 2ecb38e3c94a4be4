import { useState } from 'react';
import { View } from 'react-native';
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
      <View>
        <Touchable
          label={`${label}: ${shown}`}
          disabled={disabled}
          onPress={() => setOpen(true)}
          style={[fieldFrame(theme, { error, disabled }), line, chosen?.left && indented]}>
          <Text variant="large" tone={chosen ? 'text' : 'muted'} style={{ flex: 1 }}>
            {shown}
          </Text>
          {!disabled && <Icon path={mdiChevronDown} tone="muted" />}
        </Touchable>
        {/* Beside the button and not in it: an avatar's initials are no part of its name. */}
        <View style={leading}>{chosen?.left}</View>
      </View>
      <Menu
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        items={options.map((option) => ({ ...option, selected: option === chosen, onPress: () => onChange(option.value) }))}
      />
    </Field>
  );
}

const indented = { paddingLeft: 56 };
const leading = { position: 'absolute', top: 0, bottom: 0, left: 14, justifyContent: 'center', pointerEvents: 'none' };
const line = { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, paddingVertical: 8 };
