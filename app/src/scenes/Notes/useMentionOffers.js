import { useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { mentionNames, offerMentions } from '@teamcase/domain/mentions';
import Chip, { ChipStrip } from '../../components/Chip';
import { useMembers } from '../../queries/members';
import { useMember } from '../../queries/session';

const MOST_OFFERED = 8;

/** Where an edit ended. Keyboards differ in whether they report the caret before or after the text, or at all. */
function caretAfterEdit(before, after) {
  const shortest = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < shortest && before[start] === after[start]) start += 1;
  while (start + end < shortest && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  return after.length - end;
}

/** The team, as `mentionsIn` takes it. */
export function useMentionNames() {
  const { data: members } = useMembers();
  return useMemo(() => mentionNames(members ?? []), [members]);
}

/** Offers the team while an @ is being typed. Spread `inputProps` on the field, and draw `offers` above it, clear of the keyboard. */
export function useMentionOffers(text, onChange) {
  const me = useMember();
  const names = useMentionNames();
  const input = useRef(null);
  const [caret, setCaret] = useState(0);
  const [selection, setSelection] = useState();
  const { start, offers: fitting } = offerMentions(text, caret, names);
  const offered = fitting.filter(([id]) => id !== me.id).slice(0, MOST_OFFERED);

  function choose(name) {
    const head = `${text.slice(0, start)}@${name} `;
    onChange(head + text.slice(caret).replace(/^ /, ''));
    setCaret(0);
    setSelection({ start: head.length, end: head.length });
    input.current?.focus();
  }

  function takeFirstOnEnter(event) {
    const isWhole = offered.some(([, name]) => name === text.slice(start + 1, caret));
    if (event.key !== 'Enter' || event.nativeEvent.isComposing || offered.length === 0 || isWhole) return;
    event.preventDefault();
    choose(offered[0][1]);
  }

  const inputProps = {
    ref: input,
    selection,
    onSelectionChange: () => setSelection(undefined),
    onKeyPress: Platform.OS === 'web' ? takeFirstOnEnter : undefined,
    onChangeText(typed) {
      setCaret(caretAfterEdit(text, typed));
      setSelection(undefined);
      onChange(typed);
    },
  };
  const offers = offered.length > 0 && (
    <ChipStrip>
      {offered.map(([id, name]) => (
        <Chip key={id} label={`@${name}`} onPress={() => choose(name)} />
      ))}
    </ChipStrip>
  );
  return { inputProps, offers };
}
