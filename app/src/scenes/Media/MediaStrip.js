import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { mdiCameraPlusOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { can } from '@teamcase/domain/permissions';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { useMember } from '../../queries/session';
import { color, radii } from '../../utils/theme';
import { matches, newestFirst } from './arrangeMedia';
import { TILE_GAP } from './MediaGrid';
import MediaTile from './MediaTile';
import { useAddMedia } from './useAddMedia';
import { useCaseEntries } from './useCaseEntries';

const SIZE = 88;
const FOCUS_RING = 3;

/**
 * One line of the photos and files that belong to a part of a case, with a button that adds to it. `link` is `{ taskId }` or
 * `{ checklistItemId }`, and `label` names the line to a screen reader.
 */
export default function MediaStrip({ caseRecord, link: { taskId, checklistItemId }, label, readOnly, addLabel = 'Add photo', whenEmpty = null }) {
  const caseId = caseRecord.id;
  const navigation = useNavigation();
  const { items, unsent } = useCaseEntries(caseId);
  const { chooseSource, sheets } = useAddMedia(caseRecord);
  const canAdd = can(useMember(), 'addToCase', caseRecord) && !readOnly;
  const link = taskId ? { taskId } : { checklistItemId };
  const belongs = (entry) => matches(entry, link);
  const entries = [...unsent.filter(belongs), ...newestFirst(items.filter(belongs))];

  const open = useCallback(
    (entry) => navigation.navigate('MediaViewer', { caseId, mediaId: entry.id, taskId, checklistItemId }),
    [navigation, caseId, taskId, checklistItemId]
  );

  if (entries.length === 0 && !canAdd) return whenEmpty;
  const add = () => chooseSource(link);
  const addTile = canAdd && (
    <AddTile label={addLabel} onPress={add}>
      <Icon path={mdiCameraPlusOutline} tone="primary" size={28} />
      <Text variant="caption" bold tone="primary" maxFontSizeMultiplier={1.3}>
        Add
      </Text>
    </AddTile>
  );

  return (
    <View role="group" aria-label={label}>
      {entries.length === 0 ? (
        <Button kind="secondary" compact icon={mdiCameraPlusOutline} label={addLabel} style={{ alignSelf: 'flex-start' }} onPress={add} />
      ) : (
        <FlatList
          horizontal
          data={entries}
          keyboardShouldPersistTaps="handled"
          windowSize={3}
          style={{ margin: -FOCUS_RING }}
          contentContainerStyle={{ gap: TILE_GAP, padding: FOCUS_RING }}
          ListHeaderComponent={addTile || null}
          renderItem={({ item }) => <MediaTile item={item} size={SIZE} internal={item.internal} onPress={open} />}
        />
      )}
      {sheets}
    </View>
  );
}

const AddTile = styled(Touchable)`
  align-items: center;
  gap: 2px;
  width: ${SIZE}px;
  height: ${SIZE}px;
  border-radius: ${radii.input}px;
  background-color: ${color('primarySoft')};
`;
