import { useEffect, useEffectEvent, useState } from 'react';
import { mdiCloseCircle, mdiMagnify } from '@mdi/js';
import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { color, radii } from '../utils/theme';
import IconButton from './IconButton';
import Input from './Input';

const PAUSE_MS = 200;

/** Keeps what is typed to itself, and calls `onSearch` after a pause, so that a keystroke never redraws a list. */
export default function SearchField({ label, initialText = '', onSearch, ...props }) {
  const [text, setText] = useState(initialText);
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Frame>
      <Pill
        role="searchbox"
        label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      <Lens>
        <Icon path={mdiMagnify} size={22} tone="muted" />
      </Lens>
      {!!text && <Clear icon={mdiCloseCircle} size={20} tone="muted" label="Clear search" onPress={() => setText('')} />}
    </Frame>
  );
}

const Frame = styled.View`
  justify-content: center;
`;

const Pill = styled(Input)`
  padding: 0 46px;
  border-radius: ${radii.pill}px;
  border: 1px solid ${color('line')};
  background-color: ${color('surface')};
`;

const Lens = styled.View`
  position: absolute;
  left: 16px;
  pointer-events: none;
`;

const Clear = styled(IconButton)`
  position: absolute;
  right: 0;
`;
