import { MEALS } from '@tarelka/core/diary/meals';
import type { RecipeFilter } from '@tarelka/core/recipes/recipeSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';

const COLLECTIONS = ['all', 'personal', 'family'] as const;

interface RecipeFiltersProps {
  filter: RecipeFilter;
  tags: readonly string[];
  onChange: (filter: RecipeFilter) => void;
}

export function RecipeFilters({ filter, tags, onChange }: RecipeFiltersProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const chipRows = [
    MEALS.map((meal) => ({
      label: t(`common:meals.${meal}`),
      isSelected: filter.meal === meal,
      onPress: () => onChange({ ...filter, meal: filter.meal === meal ? null : meal }),
    })),
    tags.map((tag) => {
      const isSelected = filter.tags.includes(tag);
      const toggledTags = isSelected
        ? filter.tags.filter((item) => item !== tag)
        : [...filter.tags, tag];
      return { label: tag, isSelected, onPress: () => onChange({ ...filter, tags: toggledTags }) };
    }),
  ];
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('collections.label')}
        options={COLLECTIONS.map((value) => ({ value, label: t(`collections.${value}`) }))}
        value={filter.collection}
        onChange={(collection) => onChange({ ...filter, collection, tags: [] })}
      />
      {chipRows.map((chips, rowIndex) => (
        <ScrollView
          key={rowIndex}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipRow}
          contentContainerStyle={styles.chips}
        >
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ScrollView>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  chipRow: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
