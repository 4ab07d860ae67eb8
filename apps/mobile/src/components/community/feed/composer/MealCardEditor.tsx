import { createMealCard } from '@tarelka/core/community/feed/cards';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiaryDay } from '../../../../stores/diary/entries/diaryStore';
import { DateStepper } from '../../../diary/entries/DateStepper';
import { MealChips } from '../../../diary/entries/MealChips';
import { CardPreview, type CardEditorProps } from './CardPreview';

export function MealCardEditor({
  source,
  onSourceChange,
  onCardChange,
}: CardEditorProps<'meal'>): ReactElement {
  const { t } = useTranslation('community');
  const query = useDiaryDay(source.date);
  const entries = query.data?.entries;
  const card = useMemo(
    () => entries && createMealCard(entries, source.meal),
    [entries, source.meal],
  );
  return (
    <>
      <CardPreview
        query={query}
        card={card}
        emptyMessage={t('composer.emptyMeal')}
        onCardChange={onCardChange}
      />
      <DateStepper date={source.date} onChange={(date) => onSourceChange({ ...source, date })} />
      <MealChips value={source.meal} onChange={(meal) => onSourceChange({ ...source, meal })} />
    </>
  );
}
