import { FlashList } from '@shopify/flash-list';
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
 */
export function QueryList({ query, skeleton, empty, footer, ...listProps }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  return (
    <AnimatedFlashList
      data={query.data}
      keyExtractor={getRowId}
      getItemType={getRowType}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={SHOW_PREPENDED_ROWS}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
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
  // It also keeps the last row clear of the home indicator.
  footer: { height: sizes.tabBar, justifyContent: 'center' },
});
