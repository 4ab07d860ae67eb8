import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../ui/DateTimeField';
import { Column } from '../../ui/Layout';
import { MealChips } from './MealChips';

/** With a `time`, the fields include it. */
export type TimedSection = DiarySection & { time?: string };

interface SectionFieldsProps {
  value: TimedSection;
  onChange: (section: TimedSection) => void;
}

/** Chooses the meal, the date and the time of an entry. */
export function SectionFields({ value, onChange }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <Column gap="md">
      <MealChips value={value.meal} onChange={(meal) => onChange({ ...value, meal })} />
      <DateTimeField
        mode="date"
        label={t('date')}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      {value.time !== undefined && (
        <DateTimeField
          mode="time"
          label={t('time')}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      )}
    </Column>
  );
}
