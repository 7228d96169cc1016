import { GUTTER, RADIUS, SPACE } from '@ekraah/core/tokens';
import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../services';
import { useRefreshControl } from '../layout/use-refresh-control';
import { Divider } from '../primitives/Divider';
import { Spinner } from '../primitives/Spinner';
import { Stack } from '../primitives/Stack';
import { useTheme } from '../theme/ThemeProvider';
import { ErrorState } from './ErrorState';
import { QueryFallback } from './QueryState';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** `previousItem` lets an item start a section, such as a new day. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  /** `cards` spaces the items apart, and `rows` joins them in one card. */
  layout?: 'cards' | 'rows';
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** An endless list with every state, for a screen with `isScrollable={false}`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  skeleton,
  header,
  footer,
  layout = 'cards',
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const items = query.data ?? [];

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const content = renderItem(item, items[index - 1]);
        if (layout === 'cards') return <Stack style={styles.spaced}>{content}</Stack>;
        return (
          <JoinedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {content}
          </JoinedRow>
        );
      }}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <Stack style={layout === 'rows' && styles.afterRows}>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && (
            <ErrorState error={query.error} onRetry={query.fetchNextPage} />
          )}
          {query.data && !query.hasNextPage && footer}
        </Stack>
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      // By default the list would scroll to hide an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function JoinedRow({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.row, colorStyle, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  spaced: { paddingBottom: SPACE.md },
  afterRows: { paddingTop: SPACE.md },
  row: { paddingHorizontal: SPACE.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
