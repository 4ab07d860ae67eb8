import type { ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { ItemRow } from './ItemRow';

interface AisleListProps {
  /** Ordered by aisle. */
  items: readonly ShoppingItem[];
  header: ReactElement;
  footer: ReactElement;
  onEdit: (key: string) => void;
}

/** A virtualized list whose rows join into one card per aisle. */
export function AisleList({ items, header, footer, onEdit }: AisleListProps): ReactElement {
  const { t } = useTranslation('shopping');
  const { colors } = useTheme();

  function renderItem({ item, index }: { item: ShoppingItem; index: number }): ReactElement {
    const isFirst = items[index - 1]?.aisle !== item.aisle;
    const isLast = items[index + 1]?.aisle !== item.aisle;
    return (
      <>
        {isFirst && (
          <AppText role="heading" variant="overline" color="secondary" style={styles.heading}>
            {t(`aisles.${item.aisle}`)}
          </AppText>
        )}
        <View
          style={[
            styles.row,
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
            { backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          <ItemRow item={item} onEdit={() => onEdit(item.key)} />
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ key }) => key}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      // On Android, clipping a header or footer would blur its text field.
      removeClippedSubviews={false}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: 72 },
  heading: { marginVertical: spacing.sm },
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderTopWidth: StyleSheet.hairlineWidth },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
