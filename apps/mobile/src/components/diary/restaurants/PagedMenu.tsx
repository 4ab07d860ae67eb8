import { listMenuItemsEndpoint } from '@tarelka/core/food/products/endpoints';
import type { EndpointInput } from '@tarelka/core/platform/api/endpoint';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../stores/platform/api/serverQueries';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { MenuItemList, type MenuItemListProps } from './MenuItemList';

interface PagedMenuProps extends Pick<MenuItemListProps, 'onLog'> {
  filter: EndpointInput<typeof listMenuItemsEndpoint>['query'];
}

export function PagedMenu({ filter, onLog }: PagedMenuProps): ReactElement {
  const { t } = useTranslation('products');
  const query = usePagedQuery(listMenuItemsEndpoint, { query: filter });
  return (
    <QueryView query={query} skeletonHeights={[64, 64, 64]}>
      {(items) =>
        items.length === 0 ? (
          <EmptyState
            icon="search-outline"
            title={t('restaurants.noResults.title')}
            message={t('restaurants.noResults.message')}
          />
        ) : (
          <>
            <MenuItemList
              items={items}
              showsRestaurant={!filter.restaurantId}
              onLog={onLog}
              onShowMore={query.hasMore ? query.loadMore : undefined}
            />
            {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : null}
          </>
        )
      }
    </QueryView>
  );
}
