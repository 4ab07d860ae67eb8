import type { Meal } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { copyEntries, useDiaryDay } from '../../../stores/diary/entries/diaryStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Sheet } from '../../ui/Sheet';
import { MealChips } from './MealChips';

export type CopyDirection = 'from' | 'to';

interface CopySheetProps {
  /** Whether the user picks the source or the destination; `selection` is the other one. */
  direction: CopyDirection;
  selection: { date: LocalDate; meal?: Meal };
  initialDate: LocalDate;
  onClose: () => void;
}

export function CopySheet({
  direction,
  selection,
  initialDate,
  onClose,
}: CopySheetProps): ReactElement {
  const { t } = useTranslation('diary');
  const { language } = useFormatters();
  const [picked, setPicked] = useState({ ...selection, date: initialDate });
  const [source, destination] = direction === 'from' ? [picked, selection] : [selection, picked];
  const entries = useDiaryDay(source.date).data?.entries.filter(
    (entry) => !source.meal || entry.meal === source.meal,
  );
  const copy = useAction(async () => {
    await copyEntries(entries ?? [], destination);
    onClose();
  });
  return (
    <Sheet title={t(`copy.${direction}`)} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('date')}
        value={picked.date}
        onChange={(date) => setPicked({ ...picked, date })}
      />
      {picked.meal && (
        <MealChips value={picked.meal} onChange={(meal) => setPicked({ ...picked, meal })} />
      )}
      <AppText color="secondary" numberOfLines={4}>
        {entries?.length === 0
          ? t('copy.empty')
          : entries?.map(({ name }) => name[language]).join(' · ')}
      </AppText>
      <Button
        label={t('copy.confirm')}
        isDisabled={!entries?.length}
        isBusy={copy.isPending}
        onPress={copy.run}
      />
    </Sheet>
  );
}
