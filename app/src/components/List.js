import { useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { sizes } from '../utils/theme';
import { useBottomInset } from '../utils/useBottomInset';
import { Column } from './Layout';
import Scroller from './Scroller';
import Spinner from './Spinner';

const CLEAR_OF_FLOATING_BUTTON = 96;
// As on a phone. In a browser FlashList would draw twice as far out of sight.
export const DRAW_DISTANCE = 250;
const byId = (item) => item.id;
// FlashList would otherwise scroll to keep the old first row in place, hiding a new one above it.
const stayAtOffset = { disabled: true };
const forPlatform = Platform.select({
  ios: { renderScrollComponent: Scroller },
  // A browser takes every scroll for a drag, also the one that follows a growing text, and would take the focus from it.
  web: { keyboardDismissMode: 'none' },
});

/** A long list at a readable width. `wide` lifts that, for a grid. `onRefresh` returns a promise; the rest goes to FlashList. */
export default function List({ renderItem, header, empty, footer, loadingMore, onRefresh, wide, ...props }) {
  const [refreshing, setRefreshing] = useState(false);
  const paddingBottom = useBottomInset() + CLEAR_OF_FLOATING_BUTTON;
  const renderRow = useCallback(
    (info) => (
      <Column wide={wide} style={!wide && styles.row}>
        {renderItem(info)}
      </Column>
    ),
    [renderItem, wide]
  );
  const refresh = () => {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <FlashList
      keyExtractor={byId}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={stayAtOffset}
      onEndReachedThreshold={1.5}
      renderItem={renderRow}
      refreshing={refreshing}
      onRefresh={onRefresh && refresh}
      ListHeaderComponent={
        header ? (
          <Column wide={wide} style={styles.header}>
            {header}
          </Column>
        ) : (
          <View style={{ height: sizes.gutter }} />
        )
      }
      ListEmptyComponent={empty ? <Column>{empty}</Column> : null}
      ListFooterComponent={
        <Column style={{ paddingBottom, gap: sizes.gap }}>
          {loadingMore && <Spinner label="Loading more" />}
          {footer}
        </Column>
      }
      {...props}
      {...forPlatform}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: sizes.gap },
  header: { paddingTop: sizes.gutter, paddingBottom: sizes.gap, gap: sizes.gap },
});
