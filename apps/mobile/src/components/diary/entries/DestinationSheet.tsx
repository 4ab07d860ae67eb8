import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { MEALS, type Meal } from '@tarelka/core/diary/entries/meals';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { copyEntries, moveEntries } from '../../../stores/diary/entries/diaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { Sheet } from '../../ui/Sheet';

const OPERATIONS = { move: moveEntries, copy: copyEntries };

interface DestinationSheetProps {
  operation: keyof typeof OPERATIONS;
  sourceDate: LocalDate;
  entries: readonly DiaryEntry[];
  onDone: () => void;
  onClose: () => void;
}

/** Moves or copies `entries` to a date and a meal. Entries of several meals can keep theirs. */
export function DestinationSheet({
  operation,
  sourceDate,
  entries,
  onDone,
  onClose,
}: DestinationSheetProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const today = useToday();
  const copyDate = sourceDate < today ? today : addDays(sourceDate, 1);
  const commonMeal = MEALS.find((name) => entries.every((entry) => entry.meal === name));
  const [date, setDate] = useState(operation === 'copy' ? copyDate : sourceDate);
  const [meal, setMeal] = useState<Meal | 'unchanged'>(commonMeal ?? 'unchanged');
  const submit = useAction(async () => {
    await OPERATIONS[operation](entries, { date, meal: meal === 'unchanged' ? undefined : meal });
    onDone();
  });
  return (
    <Sheet title={t(`selection.${operation}Title`, { count: entries.length })} onClose={onClose}>
      <DateTimeField mode="date" label={t('date')} value={date} onChange={setDate} />
      <ChipGroup<typeof meal>
        label={t('meal')}
        options={[
          ...(commonMeal ? [] : [{ value: 'unchanged' as const, label: t('selection.sameMeals') }]),
          ...MEALS.map((value) => ({ value, label: t(`common:meals.${value}`) })),
        ]}
        value={meal}
        onChange={setMeal}
      />
      <Button label={t(`selection.${operation}`)} isBusy={submit.isPending} onPress={submit.run} />
    </Sheet>
  );
}
