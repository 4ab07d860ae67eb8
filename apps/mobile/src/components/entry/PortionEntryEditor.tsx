import { pickChangedFields } from '@tarelka/core/common/changedFields';
import type { DiaryEntry, DiaryEntryValues } from '@tarelka/core/diary/entry';
import {
  createPortionContent,
  replaceIngredients,
  resizePortion,
  type Portion,
} from '@tarelka/core/diary/entryContent';
import { createSnapshotFood } from '@tarelka/core/diary/recentFoods';
import { getAmountGrams } from '@tarelka/core/foods/amount';
import type { Ingredient } from '@tarelka/core/foods/food';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useAmountInput } from '../../hooks/foods/useAmountInput';
import { useFoodLookup } from '../../hooks/foods/useFoodLookup';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useFormatters } from '../../hooks/useFormatters';
import { SectionFields } from '../diary/SectionFields';
import { AmountFields } from '../foods/AmountFields';
import { FavoriteButton } from '../foods/FavoriteButton';
import { NutrientSummary } from '../foods/NutrientSummary';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { IngredientList } from './IngredientList';

interface PortionEntryEditorProps {
  entry: DiaryEntry;
  initialPortion: Portion;
  onSubmit: (values: Partial<DiaryEntryValues>) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function PortionEntryEditor({
  entry,
  initialPortion,
  onSubmit,
  onDelete,
}: PortionEntryEditorProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { language } = useFormatters();
  const food = useFoodLookup().data?.findFood(entry.foodId) ?? createSnapshotFood(entry);
  const [section, setSection] = useState({ date: entry.date, meal: entry.meal });
  // The typed amount always scales this portion, so that typing accumulates no rounding error.
  const [basePortion, setBasePortion] = useState(initialPortion);
  const input = useAmountInput(initialPortion.amount);
  const portion = input.amount ? resizePortion(basePortion, input.amount) : basePortion;
  const isPortionEdited =
    Object.keys(pickChangedFields(initialPortion, { ...basePortion, amount: portion.amount }))
      .length > 0;
  const values = {
    ...section,
    content: isPortionEdited ? createPortionContent(portion) : entry.content,
  };
  const exitAfter = useEditorExit(
    !input.amount || Object.keys(pickChangedFields(entry, values)).length > 0,
  );

  function changeIngredients(ingredients: Ingredient[]): void {
    const { foodId, name } = entry;
    // A plain food becomes the first ingredient of its own entry.
    const plainFood = {
      foodId,
      name,
      grams: getAmountGrams(portion.amount),
      per100g: portion.per100g,
    };
    const newPortion = replaceIngredients(
      portion,
      portion.ingredients.length > 0 ? ingredients : [plainFood, ...ingredients],
    );
    setBasePortion(newPortion);
    input.setAmount(newPortion.amount);
  }

  function saveEntry(): void {
    if (input.amount) exitAfter.run(() => onSubmit(values));
  }

  return (
    <Screen
      title={t('entry.title')}
      actions={food && <FavoriteButton food={food} />}
      footer={
        <Button label={t('common:actions.save')} isBusy={exitAfter.isPending} onPress={saveEntry} />
      }
    >
      {entry.photoMediaId && (
        <MediaImage mediaId={entry.photoMediaId} label={t('entry.photo')} style={styles.photo} />
      )}
      <AppText role="heading" variant="heading">
        {entry.name[language]}
      </AppText>
      {entry.isEstimate && (
        <Tag icon="sparkles-outline" color="accent" label={t('common:estimate')} />
      )}
      <AmountFields input={input} food={food} onSubmit={saveEntry} />
      <NutrientSummary nutrients={input.amount && values.content.nutrients} />
      <SectionFields value={section} onChange={setSection} />
      <IngredientList ingredients={portion.ingredients} onChange={changeIngredients} />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('entry.delete')}
        onPress={() => exitAfter.run(onDelete)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { height: 160, borderRadius: radii.panel } });
