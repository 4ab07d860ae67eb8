import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../ui/DateTimeField';
import { Column } from '../../ui/Layout';
import { MealChips } from './MealChips';

interface SectionFieldsProps {
  value: DiarySection;
  onChange: (section: DiarySection) => void;
}

/** Chooses the meal and the date of an entry. */
export function SectionFields({
  value: { date, meal },
  onChange,
}: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <Column gap="md">
      <MealChips value={meal} onChange={(newMeal) => onChange({ date, meal: newMeal })} />
      <DateTimeField
        mode="date"
        label={t('date')}
        value={date}
        onChange={(newDate) => onChange({ date: newDate, meal })}
      />
    </Column>
  );
}
