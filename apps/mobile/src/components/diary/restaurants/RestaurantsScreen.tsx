import { createNameSearch } from '@tarelka/core/food/catalog/nameSearch';
import { listRestaurantsEndpoint } from '@tarelka/core/food/products/endpoints';
import type { Restaurant } from '@tarelka/core/food/products/menuItem';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSectionParameters } from '../../../hooks/diary/entries/useSectionParameters';
import { useEndpointQuery } from '../../../stores/platform/api/serverQueries';
import { Avatar } from '../../ui/Avatar';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { MenuSearchFrame } from './MenuSearchFrame';
import { PagedMenu } from './PagedMenu';

function RestaurantList({
  restaurants,
  query,
}: {
  restaurants: Restaurant[];
  query: string;
}): ReactElement | null {
  const { t } = useTranslation('products');
  const section = useSectionParameters();
  const searchRestaurants = useMemo(
    () => createNameSearch(restaurants, ({ name }) => [name]),
    [restaurants],
  );
  const matches = searchRestaurants(query);
  if (matches.length === 0) return null;
  return (
    <ListGroup>
      {matches.map(({ id, name, itemCount, year }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('restaurants.summary', { count: itemCount, year: String(year) })}
          onPress={() => router.push({ pathname: '/restaurants/[id]', params: { id, ...section } })}
        />
      ))}
    </ListGroup>
  );
}

export function RestaurantsScreen(): ReactElement {
  const { t } = useTranslation('products');
  const restaurantsQuery = useEndpointQuery(listRestaurantsEndpoint, {});
  return (
    <MenuSearchFrame title={t('restaurants.title')} searchLabel={t('restaurants.search')}>
      {(query, logDraft) => (
        <QueryView query={restaurantsQuery} skeletonHeights={[64, 64, 64]}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon="restaurant-outline"
                title={t('restaurants.empty.title')}
                message={t('restaurants.empty.message')}
              />
            ) : (
              <>
                <RestaurantList restaurants={items} query={query} />
                {query !== '' && (
                  <Section title={t('restaurants.dishes')}>
                    <PagedMenu filter={{ q: query }} onLog={logDraft} />
                  </Section>
                )}
              </>
            )
          }
        </QueryView>
      )}
    </MenuSearchFrame>
  );
}
