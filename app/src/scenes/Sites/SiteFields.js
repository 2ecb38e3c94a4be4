import { useEffect, useState } from 'react';
import { mdiHistory } from '@mdi/js';
import styled from 'styled-components/native';
import { Stack } from '../../components/Layout';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useSuggestions } from '../../queries/sites';
import { color, radii } from '../../utils/theme';

const PAUSE_MS = 120;

/** A form's location and reference, which suggest earlier values. `field(name)` gives the props of a TextField. */
export default function SiteFields({ field }) {
  const [location, reference] = [field('locationText'), field('externalRef')];
  const [filledIn, setFilledIn] = useState(null);

  function chooseLocation({ locationText, externalRef }) {
    location.onChange(locationText);
    // A reference that the person typed stays.
    if (reference.value && reference.value !== filledIn) return;
    reference.onChange(externalRef ?? '');
    setFilledIn(externalRef);
  }

  return (
    <>
      <SuggestingField {...location} name="locationText" detail="externalRef" onChoose={chooseLocation} />
      <SuggestingField
        {...reference}
        name="externalRef"
        detail="locationText"
        autoCorrect={false}
        onChoose={({ externalRef }) => reference.onChange(externalRef)}
      />
    </>
  );
}

// The list stays when the field loses the focus: closing it then would move the next field from under the finger.
function SuggestingField({ name, detail, onChoose, onChange, ...props }) {
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setAsked(typed.trim().slice(0, props.limit)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, props.limit]);
  const suggestions = useSuggestions(name, typed && asked);

  function type(text) {
    setTyped(text);
    onChange(text);
  }
  function choose(suggestion) {
    setTyped('');
    onChoose(suggestion);
  }

  return (
    <Stack gap={4}>
      <TextField {...props} optional onChange={type} />
      {suggestions.length > 0 && (
        <Panel role="group" aria-label="Used before">
          {suggestions.map((suggestion) => (
            <Suggestion
              key={suggestion.id}
              label={['Use', suggestion[name], suggestion[detail]].filter(Boolean).join(' ')}
              onPress={() => choose(suggestion)}>
              <Icon path={mdiHistory} size={20} tone="muted" />
              <Stack grow gap={0}>
                <Text bold numberOfLines={2}>
                  {suggestion[name]}
                </Text>
                {!!suggestion[detail] && (
                  <Text variant="caption" tone="muted" numberOfLines={1}>
                    {suggestion[detail]}
                  </Text>
                )}
              </Stack>
            </Suggestion>
          ))}
        </Panel>
      )}
    </Stack>
  );
}

const Panel = styled.View`
  overflow: hidden;
  border-radius: ${radii.input}px;
  background-color: ${color('card')};
`;

const Suggestion = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 4px 14px;
`;
