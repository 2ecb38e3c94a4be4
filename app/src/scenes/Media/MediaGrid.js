import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import List from '../../components/List';
import { sizes } from '../../utils/theme';
import { useWidth } from '../../utils/useWidth';
import { toRows } from './arrangeMedia';

export const TILE_GAP = 6;
const FEWEST_COLUMNS = 3;
const WIDEST_TILE = 180;

const keyOf = (row) => row.key;
const typeOf = (row) => (row.section ? 'heading' : 'tiles');

/** Sections of square tiles across the whole width. Only the rows in sight are drawn. */
export default function MediaGrid({ sections, collapsed, header, renderHeading, renderTile, ...list }) {
  const [width, onLayout] = useWidth();
  const room = width - 2 * sizes.gutter + TILE_GAP;
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(room / (WIDEST_TILE + TILE_GAP)));
  const size = Math.floor(room / columns) - TILE_GAP;
  const rows = useMemo(() => toRows(sections, columns, collapsed), [sections, columns, collapsed]);

  const renderRow = ({ item: { section, entries } }) =>
    section ? renderHeading(section) : <View style={styles.line}>{entries.map((entry, column) => renderTile(entry, size, column))}</View>;

  return (
    <View testID="media-grid" style={{ flex: 1 }} onLayout={onLayout}>
      {width > 0 && (
        <List
          wide
          {...list}
          data={rows}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderRow}
          ListHeaderComponent={<View style={styles.top}>{header}</View>}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: sizes.gutter, paddingTop: 10 },
  line: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
