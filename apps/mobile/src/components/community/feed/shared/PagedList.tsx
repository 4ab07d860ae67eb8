import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { translateError } from '../../../../i18n/translateError';
import { reloadAllQueries, type PagedResult } from '../../../../stores/platform/api/serverQueries';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Layout';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/QueryView';
import { Skeleton } from '../../../ui/Skeleton';

const RENDERED_SCREEN_COUNT = 7;
/** Items that a refresh adds or removes above the viewport do not move it, except near the top. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 100 };

interface PagedListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  query: PagedResult<Item>;
  header?: ReactNode;
  emptyState?: ReactNode;
  /** The usual height of an item, for the skeleton and the first render. */
  itemHeight?: number;
  /** For a list that gains items at its top. */
  isAnchored?: boolean;
  children: (item: Item, index: number) => ReactNode;
}

/** A padded list that fills its parent, loads pages while scrolling and reloads on a pull. */
export function PagedList<Item extends { id: string }>({
  ref,
  query,
  header,
  emptyState,
  itemHeight = 64,
  isAnchored,
  children,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const refresh = useAction(reloadAllQueries);
  return (
    <FlatList
      ref={ref}
      data={query.data}
      maintainVisibleContentPosition={isAnchored ? SCROLL_ANCHORING : undefined}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Column gap="md" style={styles.item}>
          {children(item, index)}
        </Column>
      )}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={Math.ceil(height / itemHeight)}
      // Android would dismiss the open sheet of a row that the keyboard pushes out of view.
      removeClippedSubviews={false}
      windowSize={RENDERED_SCREEN_COUNT}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      onRefresh={refresh.run}
      refreshing={refresh.isPending}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.item}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          <QueryView query={query} skeletonHeights={[itemHeight, itemHeight]}>
            {(items) => items.length === 0 && emptyState}
          </QueryView>
          {query.isLoadingMore && <Skeleton heights={[itemHeight]} />}
          {query.data && query.error ? (
            <Notice tone="warning" message={translateError(query.error)}>
              <Button variant="text" label={t('actions.retry')} onPress={query.refetch} />
            </Notice>
          ) : null}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: 72 },
});
