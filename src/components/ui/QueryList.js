import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { QueryFallback } from './QueryView.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);

// By default FlashList keeps its position, which hides a row that is added at the top.
const SHOW_PREPENDED_ROWS = { disabled: true };

const getRowId = (row) => row.id;
const getRowType = (row) => row.rowType;

/**
 * A list of `query.data` with its loading, error, offline and `empty` states, and with paging if the query
 * has `loadMore`. Each row needs an `id`; rows of different layouts also need a `rowType`.
 * Those states are centred in the list, unless the caller sizes it with a `contentContainerStyle`.
 */
export function QueryList({ query, skeleton, empty, footer, isCompact, ...listProps }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { hasMore, loadMore } = query;
  // A hook can filter out a whole page, and an empty list never reaches its end.
  const isPageHidden = hasMore && query.data?.length === 0;

  useEffect(() => {
    if (isPageHidden) {
      loadMore();
    }
  }, [isPageHidden, loadMore]);

  return (
    <AnimatedFlashList
      data={query.data}
      keyExtractor={getRowId}
      getItemType={getRowType}
      onEndReached={loadMore}
      maintainVisibleContentPosition={SHOW_PREPENDED_ROWS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
      ListEmptyComponent={
        <View style={!listProps.contentContainerStyle && styles.growing}>
          {query.data && !isPageHidden ? (
            empty
          ) : (
            <QueryFallback query={query} skeleton={skeleton} isCompact={isCompact} />
          )}
        </View>
      }
      ListFooterComponent={
        <>
          {footer}
          <View style={styles.footer}>
            {query.isLoadingMore && (
              <ActivityIndicator aria-label="Loading more" color={colors.textTertiary} />
            )}
          </View>
        </>
      }
      {...listProps}
    />
  );
}

const createStyles = ({ sizes }) => ({
  growing: { flexGrow: 1 },
  // It also keeps the last row clear of the home indicator.
  footer: { height: sizes.tabBar, justifyContent: 'center' },
});
