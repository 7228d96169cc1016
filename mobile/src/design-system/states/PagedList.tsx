import { MINUTE_MS, toIndiaDate } from '@ekraah/core/time';
import { GUTTER, RADIUS, SPACE } from '@ekraah/core/tokens';
import { FlashList } from '@shopify/flash-list';
import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow, type PagedQuery } from '../../services';
import { useRefreshControl } from '../layout/use-refresh-control';
import { Divider } from '../primitives/Divider';
import { Spinner } from '../primitives/Spinner';
import { Stack } from '../primitives/Stack';
import { useTheme } from '../theme/ThemeProvider';
import { ErrorState } from './ErrorState';
import { QueryFallback } from './QueryState';

/** In screens. The next page then arrives before a fling reaches the end of the list. */
const PREFETCH_DISTANCE = 2;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /**
   * `previousItem` lets an item start a section, such as a new day. Pass a stable function, or every
   * mounted item renders again whenever a page is requested or received.
   */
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
  const { i18n } = useTranslation();
  const formatKey = `${i18n.language} ${toIndiaDate(useNow(MINUTE_MS))}`;
  const items = query.data ?? [];

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <MemoizedCell
          item={item}
          previousItem={items[index - 1]}
          isLastRow={layout === 'rows' && index === items.length - 1}
          layout={layout}
          renderItem={renderItem}
          formatKey={formatKey}
        />
      )}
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
      onEndReached={() => void loadNextPage(query)}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      // By default the list would scroll to hide an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** Never cancels a refetch, which would leave the items stale. */
async function loadNextPage<Item>(query: PagedQuery<Item>): Promise<void> {
  if (!query.hasNextPage) return;
  const result = await query.fetchNextPage({ cancelRefetch: false });
  // The call joined a refetch that changed nothing, so the list will not report its end again.
  if (result.isSuccess && result.data === query.data) await loadNextPage(result);
}

interface CellProps<Item> extends Pick<PagedListProps<Item>, 'layout' | 'renderItem'> {
  item: Item;
  previousItem: Item | undefined;
  isLastRow: boolean;
  /** Changes with the language and the date, which the formatters read outside React. */
  formatKey: string;
}

function Cell<Item>({ item, previousItem, isLastRow, layout, renderItem }: CellProps<Item>) {
  const content = renderItem(item, previousItem);
  if (layout === 'cards') return <Stack style={styles.spaced}>{content}</Stack>;
  return (
    <JoinedRow isFirst={previousItem === undefined} isLast={isLastRow}>
      {content}
    </JoinedRow>
  );
}

// The type of `memo` drops a component's type parameter.
const MemoizedCell = memo(Cell) as typeof Cell;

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
