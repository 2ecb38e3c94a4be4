import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { mdiChevronDown, mdiChevronUp, mdiPin } from '@mdi/js';
import styled from 'styled-components/native';
import IconButton from '../../components/IconButton';
import { Column, Inline } from '../../components/Layout';
import Icon from '../../icons/Icon';
import { useCaseNotes } from '../../queries/notes';
import { color, radii, sizes } from '../../utils/theme';
import NoteText from '../Notes/NoteText';

const FOLDED_LINES = 3;
// What those lines are sure to hold on a small phone, and on a wider screen.
const SHORT = { narrow: 70, wide: 180 };
const TALLEST_UNFOLDED = 240;

/** The case's pinned note, wherever its work is done. It stands over a tab, folded if it is long, or is `whole` within a screen's content. */
export default function PinnedBanner({ caseId, whole }) {
  const note = useCaseNotes(caseId).data?.find(({ pinned }) => pinned);
  const [unfolded, setUnfolded] = useState(false);
  const short = SHORT[useWindowDimensions().width >= sizes.dialogFrom ? 'wide' : 'narrow'];
  if (!note) return null;

  const folds = !whole && (note.body.length > short || note.body.includes('\n'));
  const text = (
    <NoteText note={note} variant={whole ? 'large' : 'body'} numberOfLines={folds && !unfolded ? FOLDED_LINES : undefined} style={padded} />
  );
  const banner = (
    <Frame role="note" aria-label="Pinned note" gap={10} style={!folds && { paddingRight: 14 }}>
      <Inline style={{ height: 44 }}>
        <Icon path={mdiPin} size={20} tone="warning" />
      </Inline>
      {unfolded ? <ScrollView style={{ maxHeight: TALLEST_UNFOLDED }}>{text}</ScrollView> : text}
      {folds && (
        <IconButton
          icon={unfolded ? mdiChevronUp : mdiChevronDown}
          tone="warning"
          label="Show all of the pinned note"
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Frame>
  );
  return whole ? banner : <Column style={yielding}>{banner}</Column>;
}

// On a small phone the keyboard leaves no room for both this and the field that is being typed in.
const yielding = { marginTop: 12, flexShrink: 1, overflow: 'hidden' };
const padded = { flexShrink: 1, flexGrow: 1, marginVertical: 11 };

const Frame = styled(Inline)`
  align-items: flex-start;
  padding-left: 14px;
  border-radius: ${radii.input}px;
  background-color: ${color('warningSoft')};
`;
