import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { ListRow } from '../../ui/List';

export function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const { language, formatAmount, formatKcal } = useFormatters();
  const { portion, nutrients } = entry.content;
  return (
    <ListRow
      testID="diary-entry"
      leading={<FoodIcon name={entry.name} />}
      title={entry.name[language]}
      subtitle={[portion && formatAmount(portion.amount), entry.isEstimate && t('estimate')]
        .filter(Boolean)
        .join(' · ')}
      value={formatKcal(nutrients.kcal)}
      trailing={null}
      onPress={() => router.push(`/entry/${entry.id}`)}
    />
  );
}
