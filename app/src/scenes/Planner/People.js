import { useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { DRAW_DISTANCE } from '../../components/List';
import PersonWeek from './PersonWeek';
import { useMayScroll } from './useDragging';
import { Planning } from './usePlanning';

const byId = ({ id }) => id;
const stayAtOffset = { disabled: true };

/** `firstShown` is a ref that carries the scroll position from one week to the next. */
export default function People({ rows, today, movedId, loadOf, firstShown }) {
  const { dragging } = useContext(Planning);
  const [startAt] = useState(firstShown.current);
  const [expandedId, setExpandedId] = useState(null);
  const expand = useCallback((id) => setExpandedId((before) => (before === id ? null : id)), []);
  const mayScroll = useMayScroll(dragging);
  const renderItem = useCallback(
    ({ item }) => {
      const { open, overdue } = loadOf(item.memberId);
      const holdsMoved = item.cells.some(({ tasks }) => tasks.some(({ id }) => id === movedId));
      const view = { open, overdue, today, expanded: item.id === expandedId, movedId: holdsMoved ? movedId : undefined };
      return <PersonWeek {...item} {...view} onExpand={expand} />;
    },
    [loadOf, today, expandedId, movedId, expand]
  );
  function noteScroll() {
    firstShown.current = Math.max(0, dragging.views.list.current?.getFirstVisibleIndex() ?? 0);
    dragging.measure();
  }
  return (
    <View ref={dragging.views.rows} collapsable={false} style={styles.rows}>
      <FlashList
        ref={dragging.views.list}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={byId}
        renderItem={renderItem}
        scrollEnabled={mayScroll}
        maintainVisibleContentPosition={stayAtOffset}
        contentContainerStyle={styles.clearOfToast}
        initialScrollIndex={startAt || undefined}
        onScroll={noteScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1, marginLeft: -8 }, clearOfToast: { paddingLeft: 8, paddingBottom: 130 } });
