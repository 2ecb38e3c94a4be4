import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { mdiCameraPlusOutline, mdiImageMultipleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { canMoveMedia } from '@teamcase/domain/media';
import { can } from '@teamcase/domain/permissions';
import FloatingButton from '../../components/FloatingButton';
import { EmptyState, QueryState } from '../../components/States';
import { hasPointer } from '../../platform/deskInput';
import { useWhyInternal } from '../../queries/clientView';
import { useFolders } from '../../queries/media';
import { useMember } from '../../queries/session';
import { matches, sectionsByDay, sectionsByFolder } from './arrangeMedia';
import DropZone from './DropZone';
import FolderMenu from './FolderMenu';
import FolderSheet from './FolderSheet';
import MediaGrid from './MediaGrid';
import MediaTile from './MediaTile';
import MediaToolbar from './MediaToolbar';
import PartialListNote from './PartialListNote';
import SectionHeading from './SectionHeading';
import { createSelection, toggled, useAllSelected, useSelecting } from './selection';
import SelectionBar from './SelectionBar';
import { useAddMedia } from './useAddMedia';
import { useCaseEntries } from './useCaseEntries';

const NO_FOLDERS = [];

export default function MediaTab({ caseRecord }) {
  const caseId = caseRecord.id;
  const member = useMember();
  const navigation = useNavigation();
  const { query, items, unsent } = useCaseEntries(caseId);
  const { data: folders = NO_FOLDERS } = useFolders(caseId);
  const whyInternal = useWhyInternal(caseId);
  const { chooseSource, addFiles, sheets } = useAddMedia(caseRecord);
  const [chosenView, setView] = useState({ by: 'day' });
  // A chip answers the tap, and the grid follows.
  const view = useDeferredValue(chosenView);
  const [collapsed, setCollapsed] = useState(new Set());
  const [selection] = useState(createSelection);
  const selecting = useSelecting(selection);
  // The bar answers the tap that starts or ends a selection, and the dozens of tiles follow.
  const choosing = useDeferredValue(selecting);
  const [overlay, setOverlay] = useState({});

  const canAdd = can(member, 'addToCase', caseRecord);
  const canFile = can(member, 'editCase', caseRecord);
  const isMovable = (entry) => !entry.upload && canMoveMedia(member, caseRecord, entry);
  const closeOverlay = () => setOverlay(({ folder }) => ({ folder }));

  const sections = useMemo(() => {
    const [shown, waiting] = [items, unsent].map((entries) => entries.filter((entry) => matches(entry, view)));
    return view.by === 'folder' ? sectionsByFolder(shown, folders, waiting) : sectionsByDay(shown, waiting);
  }, [items, unsent, folders, view]);

  const open = useCallback((entry) => navigation.navigate('MediaViewer', { caseId, mediaId: entry.id, ...view }), [navigation, caseId, view]);

  // Tiles are keyed by column, so that the list can reuse a row as it scrolls.
  const renderTile = (entry, size, column) => (
    <SelectableTile
      key={column}
      item={entry}
      size={size}
      internal={!!whyInternal(entry)}
      selection={selection}
      choosing={choosing}
      disabled={choosing && !isMovable(entry)}
      onPress={choosing ? selection.toggle : open}
      onLongPress={isMovable(entry) ? selection.toggle : undefined}
    />
  );

  function renderHeading(section) {
    const { key, folder } = section;
    const movableIds = selecting ? section.entries.filter(isMovable).map(({ id }) => id) : [];
    return (
      <SelectableHeading
        section={section}
        collapsed={collapsed.has(key)}
        selection={selection}
        ids={movableIds}
        onToggle={view.by === 'folder' && (() => setCollapsed(toggled(collapsed, key)))}
        onAdd={folder && canAdd && !selecting && (() => chooseSource({ folderId: folder.id }, `Add to ${folder.name}`))}
        onMenu={folder && canFile && !selecting && (() => setOverlay({ name: 'folder', folder }))}
      />
    );
  }

  const toolbar = (items.length > 0 || unsent.length > 0 || folders.length > 0 || view.by === 'folder') && (
    <MediaToolbar
      entries={[...items, ...unsent]}
      view={chosenView}
      onChange={setView}
      onNewFolder={canFile && !selecting && (() => setOverlay({ name: 'newFolder' }))}
      onSelect={!selecting && items.some(isMovable) && selection.start}
    />
  );

  const empty = (
    <QueryState query={query}>
      <EmptyState
        icon={mdiImageMultipleOutline}
        title={view.kind ? 'Nothing of this kind' : 'No photos or files yet'}
        message={
          canAdd &&
          (hasPointer
            ? 'Add them with the round button, or drop or paste them here.'
            : 'Add them with the round button. It works without signal too.')
        }
        action={canFile && !toolbar && { label: 'New folder', kind: 'text', onPress: () => setOverlay({ name: 'newFolder' }) }}
      />
    </QueryState>
  );

  return (
    <View style={{ flex: 1 }}>
      <MediaGrid
        sections={sections}
        collapsed={collapsed}
        header={toolbar}
        empty={empty}
        footer={sections.length > 0 && <PartialListNote query={query} />}
        renderHeading={renderHeading}
        renderTile={renderTile}
        onRefresh={query.refetch}
      />
      {selecting && <SelectionBar caseRecord={caseRecord} selection={selection} allItems={items} folders={folders} canCreateFolder={canFile} />}
      {canAdd && !selecting && <FloatingButton icon={mdiCameraPlusOutline} label="Add photos or files" onPress={() => chooseSource()} />}
      {canAdd && <DropZone label={`Drop to add to ${caseRecord.refCode}`} onFiles={addFiles} />}
      {sheets}
      <FolderMenu caseRecord={caseRecord} folder={overlay.folder} visible={overlay.name === 'folder'} onClose={closeOverlay} />
      {overlay.name === 'newFolder' && (
        <FolderSheet caseId={caseId} onSaved={() => setView({ ...chosenView, by: 'folder' })} onClose={closeOverlay} />
      )}
    </View>
  );
}

function SelectableTile({ selection, choosing, ...tile }) {
  const selected = useAllSelected(selection, [tile.item.id]);
  return <MediaTile {...tile} selected={choosing ? selected : undefined} />;
}

function SelectableHeading({ selection, ids, ...heading }) {
  const allSelected = useAllSelected(selection, ids);
  return <SectionHeading {...heading} allSelected={allSelected} onSelectAll={ids.length > 0 && (() => selection.include(ids, !allSelected))} />;
}
