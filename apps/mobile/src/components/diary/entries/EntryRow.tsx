import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryNameFormatter } from '../../../hooks/diary/entries/useEntryNameFormatter';
import type { EntrySelection } from '../../../hooks/diary/entries/useEntrySelection';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/List';

export function EntryRow({
  entry,
  selection,
}: {
  entry: DiaryEntry;
  selection: EntrySelection;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatKcal } = useFormatters();
  const formatEntryName = useEntryNameFormatter();
  const isChecked = selection.ids?.includes(entry.id);
  const { portion, nutrients } = entry.content;
  return (
    <ListRow
      testID="diary-entry"
      leading={
        selection.ids ? (
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={32}
            color={isChecked ? 'accent' : 'tertiary'}
          />
        ) : (
          <FoodIcon name={entry.name} />
        )
      }
      title={formatEntryName(entry)}
      subtitle={[portion && formatAmount(portion.amount), entry.isEstimate && t('estimate')]
        .filter(Boolean)
        .join(' · ')}
      value={formatKcal(nutrients.kcal)}
      trailing={null}
      isChecked={isChecked}
      onPress={() =>
        selection.ids ? selection.toggleEntry(entry.id) : router.push(`/entry/${entry.id}`)
      }
      onLongPress={() => selection.toggleEntry(entry.id)}
    />
  );
}
