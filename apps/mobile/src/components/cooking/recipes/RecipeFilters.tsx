import type { RecipeFilter } from '@tarelka/core/cooking/recipes/recipeSearch';
import { hasTag } from '@tarelka/core/cooking/recipes/recipeTags';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { PantryOrder } from '../../../hooks/cooking/pantry/usePantryOrder';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';

const COLLECTIONS = [
  { collection: 'personal', icon: 'person-outline' },
  { collection: 'family', icon: 'people-outline' },
] as const;

interface RecipeFiltersProps {
  filter: RecipeFilter;
  /** The tags to offer. */
  tags: readonly string[];
  pantryOrder: PantryOrder;
  resultCount: number;
  onChange: (filter: RecipeFilter) => void;
}

/** One scrolling row of chips; the first opens the tags. */
export function RecipeFilters({
  filter,
  tags,
  pantryOrder,
  resultCount,
  onChange,
}: RecipeFiltersProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common', 'pantry']);
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);

  function renderTagChip(tag: string): ReactElement {
    const isSelected = hasTag(filter.tags, tag);
    const toggledTags = isSelected
      ? filter.tags.filter((item) => !hasTag([tag], item))
      : [...filter.tags, tag];
    return (
      <Chip
        key={tag}
        label={tag}
        isSelected={isSelected}
        onPress={() => onChange({ ...filter, tags: toggledTags })}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="pricetags-outline"
          label={t('editor.tags')}
          onPress={() => setIsTagSheetOpen(true)}
        />
        {filter.tags.map(renderTagChip)}
        {pantryOrder.isAvailable && (
          <Chip
            icon="file-tray-outline"
            label={t('pantry:sort')}
            isSelected={pantryOrder.isOn}
            onPress={pantryOrder.toggleOrder}
          />
        )}
        {COLLECTIONS.map(({ collection, icon }) => (
          <Chip
            key={collection}
            icon={icon}
            label={t(`collections.${collection}`)}
            isSelected={filter.collection === collection}
            onPress={() =>
              onChange({
                ...filter,
                collection: filter.collection === collection ? null : collection,
              })
            }
          />
        ))}
        {MEALS.map((meal) => (
          <Chip
            key={meal}
            label={t(`common:meals.${meal}`)}
            isSelected={filter.meal === meal}
            onPress={() => onChange({ ...filter, meal: filter.meal === meal ? null : meal })}
          />
        ))}
      </ScrollView>
      {isTagSheetOpen && (
        <Sheet title={t('editor.tags')} onClose={() => setIsTagSheetOpen(false)}>
          <Row isWrapping>{tags.map(renderTagChip)}</Row>
          <Button
            label={t('library.showCount', { count: resultCount })}
            onPress={() => setIsTagSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
