import type { Meal } from '@tarelka/core/diary/entries/meals';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryNameFormatter } from '../../../hooks/diary/entries/useEntryNameFormatter';
import { useAction } from '../../../hooks/platform/common/useAction';
import { copyEntries, useDiaryDay } from '../../../stores/diary/entries/diaryStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Sheet } from '../../ui/Sheet';
import { MealChips } from './MealChips';

interface CopySourceSheetProps {
  /** Without a meal, a whole day is copied. */
  destination: { date: LocalDate; meal?: Meal };
  onClose: () => void;
}

/** Copies the entries of a chosen day or meal to `destination`. */
export function CopySourceSheet({ destination, onClose }: CopySourceSheetProps): ReactElement {
  const { t } = useTranslation('diary');
  const formatEntryName = useEntryNameFormatter();
  const [source, setSource] = useState({ ...destination, date: addDays(destination.date, -1) });
  const entries = useDiaryDay(source.date).data?.entries.filter(
    (entry) => !source.meal || entry.meal === source.meal,
  );
  const copy = useAction(async () => {
    await copyEntries(entries ?? [], destination);
    onClose();
  });
  return (
    <Sheet title={t('copy.from')} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('date')}
        value={source.date}
        onChange={(date) => setSource({ ...source, date })}
      />
      {source.meal && (
        <MealChips value={source.meal} onChange={(meal) => setSource({ ...source, meal })} />
      )}
      <AppText color="secondary" numberOfLines={4}>
        {entries?.length === 0 ? t('copy.empty') : entries?.map(formatEntryName).join(' · ')}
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
