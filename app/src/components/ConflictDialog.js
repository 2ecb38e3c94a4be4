import { useMemo, useState } from 'react';
import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import { useTheme } from 'styled-components/native';
import Icon from '../icons/Icon';
import { markDifferences } from '../utils/markDifferences';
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
      <Text tone="muted">A newer version was saved first. Choose what to keep in each field: the differences are marked.</Text>
      {fields.map((field) => (
        <Choice key={field.name} {...field} keepsMine={kept.includes(field.name)} onChoose={(mine) => choose(field.name, mine)} />
      ))}
    </Sheet>
  );
}

function Choice({ label, newer, mine, keepsMine, onChoose }) {
  const [newerParts, myParts] = useMemo(() => markDifferences(String(newer ?? ''), String(mine ?? '')), [newer, mine]);
  return (
    <Stack gap={6}>
      <Text bold>{label}</Text>
      <Inline role="radiogroup" aria-label={label} style={{ alignItems: 'stretch' }}>
        <Version title="Newer" parts={newerParts} selected={!keepsMine} onPress={() => onChoose(false)} />
        <Version title="Mine" parts={myParts} selected={keepsMine} onPress={() => onChoose(true)} />
      </Inline>
    </Stack>
  );
}

function Version({ title, parts, selected, onPress }) {
  const { colors } = useTheme();
  const text = parts.map((part) => part.text).join('');
  const draw = (part, at) =>
    part.marked ? (
      <Text key={at} testID="difference" bold style={{ backgroundColor: colors.warningSoft, textDecorationLine: 'underline' }}>
        {part.text}
      </Text>
    ) : (
      part.text
    );
  return (
    <Card role="radio" label={`${title}: ${text || 'empty'}`} aria-checked={selected} selected={selected} onPress={onPress} style={half}>
      <Inline gap={6}>
        <Icon path={selected ? mdiRadioboxMarked : mdiRadioboxBlank} size={18} tone={selected ? 'primary' : 'muted'} />
        <Text variant="caption" bold tone={selected ? 'primary' : 'muted'}>
          {title}
        </Text>
      </Inline>
      <Text tone={text ? 'text' : 'muted'}>{text ? parts.map(draw) : 'Empty'}</Text>
    </Card>
  );
}

const half = { flex: 1, justifyContent: 'flex-start', gap: 4, padding: 10 };
