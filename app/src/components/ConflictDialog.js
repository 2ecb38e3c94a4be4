import { useState } from 'react';
import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import Icon from '../icons/Icon';
import Button from './Button';
import Card from './Card';
import { Inline, Stack } from './Layout';
import Sheet from './Sheet';
import Text from './Text';

/**
 * `fields` are `{ name, label, newer, mine, changedByMe }`, as text. `onReapply` gets the names of the fields in which my value wins:
 * at first, those that I changed.
 */
export default function ConflictDialog({ fields, onReapply, onClose }) {
  const [kept, setKept] = useState(() => fields.filter((field) => field.changedByMe).map((field) => field.name));
  const choose = (name, mine) => setKept([...kept.filter((other) => other !== name), ...(mine ? [name] : [])]);
  const footer = (
    <>
      <Button label={kept.length ? 'Reapply my changes' : 'Keep the newer values'} onPress={() => onReapply(kept)} />
      <Button label="Keep editing" kind="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Changed while you were editing" onClose={onClose} footer={footer}>
      <Text tone="muted">A newer version was saved first. Choose what to keep in each field.</Text>
      {fields.map(({ name, label, newer, mine }) => (
        <Stack key={name} gap={6}>
          <Text bold>{label}</Text>
          <Inline role="radiogroup" aria-label={label} style={{ alignItems: 'stretch' }}>
            <Version title="Newer" text={newer} selected={!kept.includes(name)} onPress={() => choose(name, false)} />
            <Version title="Mine" text={mine} selected={kept.includes(name)} onPress={() => choose(name, true)} />
          </Inline>
        </Stack>
      ))}
    </Sheet>
  );
}

function Version({ title, text, selected, onPress }) {
  return (
    <Card role="radio" label={`${title}: ${text || 'empty'}`} aria-checked={selected} selected={selected} onPress={onPress} style={half}>
      <Inline gap={6}>
        <Icon path={selected ? mdiRadioboxMarked : mdiRadioboxBlank} size={18} tone={selected ? 'primary' : 'muted'} />
        <Text variant="caption" bold tone={selected ? 'primary' : 'muted'}>
          {title}
        </Text>
      </Inline>
      <Text tone={text ? 'text' : 'muted'}>{text || 'Empty'}</Text>
    </Card>
  );
}

const half = { flex: 1, justifyContent: 'flex-start', gap: 4, padding: 10 };
