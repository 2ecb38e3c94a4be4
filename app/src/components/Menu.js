import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { mdiCheck } from '@mdi/js';
import styled from 'styled-components/native';
import { fold } from '@teamcase/domain/typedText';
import Icon from '../icons/Icon';
import { radii } from '../utils/theme';
import { Stack } from './Layout';
import SearchField from './SearchField';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

const SEARCHABLE_FROM = 12;
const MOST_SHOWN = 50;

/**
 * Actions, or one choice when the items carry `selected`: `{ label, onPress, icon?, left?, description?, danger?, disabled? }`.
 * Falsy items are left out. Keep it mounted and switch `visible`.
 */
export default function Menu({ items, onClose, ...sheet }) {
  // While this sheet is leaving, iOS cannot present another and a browser would take the focus back from it. Android has no `onDismiss`.
  const afterClosing = useRef(null);
  const choose = (item) => {
    onClose();
    if (Platform.OS === 'android') item.onPress();
    else afterClosing.current = item.onPress;
  };
  const closed = () => {
    afterClosing.current?.();
    afterClosing.current = null;
  };
  return (
    <Sheet {...sheet} gap={8} onClose={onClose} onDismiss={closed}>
      <Items title={sheet.title} items={items.filter(Boolean)} onChoose={choose} />
    </Sheet>
  );
}

function Items({ title, items, onChoose }) {
  const [search, setSearch] = useState('');
  const isChoice = items.some((item) => item.selected !== undefined);
  const found = items.filter((item) => fold(item.label).includes(fold(search)));
  const shown = [...found.slice(MOST_SHOWN).filter((item) => item.selected), ...found.slice(0, MOST_SHOWN)];
  return (
    <>
      {items.length >= SEARCHABLE_FROM && <SearchField label="Search" onSearch={setSearch} />}
      {!shown.length && <Text tone="muted">Nothing matches.</Text>}
      <View role={isChoice ? 'radiogroup' : undefined} aria-label={isChoice ? title : undefined}>
        {shown.map((item) => (
          <Item
            key={item.value ?? item.label}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={item.selected}
            disabled={item.disabled}
            onPress={() => onChoose(item)}>
            {item.left ?? (item.icon && <Icon path={item.icon} tone={item.danger ? 'danger' : 'muted'} />)}
            <Stack grow gap={0}>
              <Text variant="large" bold={item.selected} tone={item.danger ? 'danger' : 'text'}>
                {item.label}
              </Text>
              {!!item.description && <Text tone="muted">{item.description}</Text>}
            </Stack>
            {item.selected && <Icon path={mdiCheck} tone="primary" />}
          </Item>
        ))}
      </View>
      {found.length > shown.length && <Text tone="muted">Search to find the other {found.length - shown.length}.</Text>}
    </>
  );
}

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 14px;
  min-height: 54px;
  margin: 0 -10px;
  padding: 6px 10px;
  border-radius: ${radii.input}px;
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
`;
