import type { DiaryEntry, DiarySection } from '@tarelka/core/diary/entries/entry';
import { findEarliestTimeMs } from '@tarelka/core/diary/entries/entryTime';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import { computeMealShare } from '@tarelka/core/diary/entries/meals';
import { groupEntriesByPhoto } from '@tarelka/core/diary/entries/photoGroups';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { EntrySelection } from '../../../hooks/diary/entries/useEntrySelection';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useDayStartHour } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { DiaryMenu } from './DiaryMenu';
import { EntryRow } from './EntryRow';
import { PhotoMealCard } from './PhotoMealCard';

interface MealSectionProps {
  section: DiarySection;
  entries: readonly DiaryEntry[];
  dailyTargetKcal: number;
  selection: EntrySelection;
  /** Rows below the entries. */
  children: ReactNode;
}

export function MealSection({
  section,
  entries,
  dailyTargetKcal,
  selection,
  children,
}: MealSectionProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { formatNumber, formatKcal, formatTime } = useFormatters();
  const timeMs = findEarliestTimeMs(entries, useDayStartHour());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mealName = t(`common:meals.${section.meal}`);
  return (
    <Card testID={`meal-${section.meal}`} style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Column isFlexible>
          <Row align="baseline" isWrapping style={styles.title}>
            <AppText role="heading" variant="title">
              {mealName}
            </AppText>
            {timeMs !== null && (
              <AppText variant="caption" color="tertiary" isNumeric>
                {formatTime(timeMs)}
              </AppText>
            )}
          </Row>
          <AppText variant="small" color="secondary" isNumeric>
            {t('ofTarget', {
              value: formatNumber(sumEntryKcal(entries)),
              target: formatKcal(computeMealShare(dailyTargetKcal, section.meal)),
            })}
          </AppText>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          color="secondary"
          label={t('mealMenu', { meal: mealName })}
          onPress={() => setIsMenuOpen(true)}
        />
        <IconButton
          variant="secondary"
          icon="add"
          color="accent"
          label={t(`addTo.${section.meal}`)}
          onPress={() => router.push({ pathname: '/add-food', params: section })}
        />
      </Row>
      {groupEntriesByPhoto(entries).flatMap((group) => {
        const mediaId = group[0]?.photoMediaId;
        if (mediaId && !selection.ids)
          return (
            <PhotoMealCard key={mediaId} mediaId={mediaId} entries={group} selection={selection} />
          );
        return group.map((entry) => (
          <EntryRow key={entry.id} entry={entry} selection={selection} />
        ));
      })}
      {children}
      {isMenuOpen && (
        <DiaryMenu
          {...section}
          title={mealName}
          entries={entries}
          onSelect={() => selection.selectEntries(entries)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  title: { rowGap: 0 },
  header: { padding: spacing.md, paddingLeft: spacing.lg },
});
