import type { DiaryEntry, DiaryEntryValues } from '@tarelka/core/diary/entries/entry';
import { findBasePortion } from '@tarelka/core/diary/entries/ingredientEdits';
import { createSnapshotFood } from '@tarelka/core/diary/entries/recentFoods';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import {
  createPortionContent,
  replaceIngredients,
  resizePortion,
  type Portion,
} from '@tarelka/core/food/foods/entryContent';
import type { Ingredient } from '@tarelka/core/food/foods/food';
import { pickChangedFields } from '@tarelka/core/platform/common/changedFields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import { useFoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import { useAmountInput } from '../../../hooks/food/foods/useAmountInput';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AmountFields } from '../../food/foods/AmountFields';
import { FavoriteButton } from '../../food/foods/FavoriteButton';
import { MediaImage } from '../../platform/media/MediaImage';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { EntryNutrientSummary } from './EntryNutrientSummary';
import { IngredientList } from './IngredientList';
import { SectionFields, type TimedSection } from './SectionFields';

interface PortionEntryEditorProps {
  entry: DiaryEntry & { time: string };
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
  const [section, setSection] = useState<TimedSection>({
    date: entry.date,
    meal: entry.meal,
    time: entry.time,
  });
  const [basePortion, setBasePortion] = useState(() => findBasePortion(entry));
  // The typed amount always scales this portion, so that typing accumulates no rounding error.
  const [sourcePortion, setSourcePortion] = useState(initialPortion);
  const input = useAmountInput(initialPortion.amount);
  const portion = input.amount ? resizePortion(sourcePortion, input.amount) : sourcePortion;
  const isPortionEdited =
    Object.keys(pickChangedFields(initialPortion, { ...sourcePortion, amount: portion.amount }))
      .length > 0;
  const values = {
    ...section,
    content: isPortionEdited
      ? { ...createPortionContent(portion), ...(basePortion && { basePortion }) }
      : entry.content,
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
    setBasePortion(basePortion ?? portion);
    setSourcePortion(newPortion);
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
      <EntryNutrientSummary entry={input.amount && { ...entry, ...values }} />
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
