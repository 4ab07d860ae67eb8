import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { ListGroup, ListRow } from '../../ui/List';

export function RecordCounts({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation('userData');
  const { formatDate, formatNumber } = useFormatters();
  const { diaryEntries = 0, weights = 0, recipes = 0, activities = 0 } = plan.recordCounts;
  const boundaryDates = new Set([plan.days.at(-1), plan.days[0]].flatMap((day) => day?.date ?? []));
  const dateRange = [...boundaryDates]
    .map((date) => formatDate(date).replaceAll(' ', '\u00a0'))
    .join('\u00a0– ');
  const rows = (
    [
      { name: 'entries', icon: 'book-outline', count: diaryEntries },
      { name: 'weights', icon: 'scale-outline', count: weights },
      { name: 'recipes', icon: 'restaurant-outline', count: recipes },
      { name: 'workouts', icon: 'barbell-outline', count: activities },
      {
        name: 'other',
        icon: 'albums-outline',
        count:
          plan.records.length - plan.updatedCount - diaryEntries - weights - recipes - activities,
      },
      { name: 'photos', icon: 'image-outline', count: plan.photoCount },
      { name: 'updated', icon: 'sync-outline', count: plan.updatedCount },
      { name: 'duplicates', icon: 'checkmark-done-outline', count: plan.duplicateCount },
    ] as const
  ).filter(({ count }) => count > 0);
  const subtitles: Partial<Record<(typeof rows)[number]['name'], string>> = {
    entries: dateRange,
    other: t('counts.otherSubtitle'),
    updated: t('counts.updatedSubtitle'),
    duplicates: t('counts.duplicatesSubtitle'),
  };
  if (rows.length === 0) return null;
  return (
    <ListGroup>
      {rows.map(({ name, icon, count }) => (
        <ListRow
          key={name}
          testID={`import-count-${name}`}
          icon={icon}
          iconColor={name === 'duplicates' ? 'secondary' : 'accent'}
          title={t(`counts.${name}`)}
          subtitle={subtitles[name]}
          value={formatNumber(count)}
        />
      ))}
    </ListGroup>
  );
}
