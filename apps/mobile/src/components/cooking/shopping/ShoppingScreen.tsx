import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useShoppingList } from '../../../stores/cooking/shopping/shoppingStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { ScreenBody } from '../../ui/Screen';
import { AddItemField } from './AddItemField';
import { AisleList } from './AisleList';
import { ItemSheet } from './ItemSheet';
import { ListSummary } from './ListSummary';
import { PantrySection } from './PantrySection';
import { SourceSection } from './SourceSection';

export function ShoppingScreen(): ReactElement {
  const { t } = useTranslation('shopping');
  const { language } = useFormatters();
  const query = useShoppingList(language);
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const allItems = query.data?.items ?? [];
  const items = allItems.filter(({ isInPantry }) => !isInPantry);
  const editedItem = allItems.find(({ key }) => key === editedKey);

  return (
    <ScreenBody isScrollable={false}>
      <Column style={styles.field}>
        <AddItemField />
      </Column>
      <Column isFlexible style={!query.data && styles.placeholder}>
        <QueryView query={query}>
          {({ sources }) => {
            const emptyKey = sources.length > 0 ? 'finished' : 'empty';
            const emptyState = (
              <EmptyState
                icon="cart-outline"
                title={t(`${emptyKey}.title`)}
                message={t(`${emptyKey}.message`)}
              >
                <Button
                  variant="secondary"
                  label={t('openPlan')}
                  onPress={() => router.setParams({ view: 'week' })}
                />
              </EmptyState>
            );
            return (
              <AisleList
                items={items}
                onEdit={setEditedKey}
                header={<ListSummary items={items} sources={sources} />}
                footer={
                  <Column gap="md">
                    {items.length === 0 && emptyState}
                    <PantrySection
                      items={allItems.filter(({ isInPantry }) => isInPantry)}
                      onEdit={setEditedKey}
                    />
                    <SourceSection sources={sources} />
                  </Column>
                }
              />
            );
          }}
        </QueryView>
      </Column>
      {editedItem && <ItemSheet item={editedItem} onClose={() => setEditedKey(null)} />}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  placeholder: { padding: spacing.lg },
});
