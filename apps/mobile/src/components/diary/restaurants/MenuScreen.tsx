import { listRestaurantsEndpoint } from '@tarelka/core/food/products/endpoints';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useEndpointQuery } from '../../../stores/platform/api/serverQueries';
import { AppText } from '../../ui/AppText';
import { ChipGroup } from '../../ui/Chip';
import { QueryScreen } from '../../ui/QueryView';
import { MenuSearchFrame } from './MenuSearchFrame';
import { PagedMenu } from './PagedMenu';

const ALL_CATEGORIES = '';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation('products');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const restaurantsQuery = useEndpointQuery(listRestaurantsEndpoint, {});
  const restaurant =
    restaurantsQuery.data && (restaurantsQuery.data.items.find((item) => item.id === id) ?? null);
  const categoryLabels: Record<string, string> = t('restaurants.categories', {
    returnObjects: true,
  });
  return (
    <QueryScreen title={t('restaurants.title')} query={{ ...restaurantsQuery, data: restaurant }}>
      {({ name, itemCount, year, categories }) => (
        <MenuSearchFrame title={name} searchLabel={t('restaurants.searchMenu')}>
          {(query, logDraft) => (
            <>
              <AppText variant="small" color="secondary">
                {t('restaurants.summary', { count: itemCount, year: String(year) })}
              </AppText>
              {query === '' && categories.length > 1 && (
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  keyboardShouldPersistTaps="handled"
                  style={styles.categories}
                >
                  <ChipGroup
                    label={t('restaurants.category')}
                    options={[
                      { value: ALL_CATEGORIES, label: t('restaurants.allCategories') },
                      ...categories.map((value) => ({
                        value,
                        label: categoryLabels[value] ?? value,
                      })),
                    ]}
                    value={category}
                    onChange={setCategory}
                  />
                </ScrollView>
              )}
              <PagedMenu
                filter={{
                  restaurantId: id,
                  ...(query ? { q: query } : { category: category || undefined }),
                }}
                onLog={logDraft}
              />
            </>
          )}
        </MenuSearchFrame>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ categories: { flexGrow: 0 } });
