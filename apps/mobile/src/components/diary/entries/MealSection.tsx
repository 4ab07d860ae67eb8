import type { DiaryEntry, DiarySection } from '@tarelka/core/diary/entries/entry';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import { MEAL_SHARES } from '@tarelka/core/diary/entries/meals';
import { groupEntriesByPhoto } from '@tarelka/core/diary/entries/photoGroups';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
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
  /** Rows below the entries. */
  children: ReactNode;
}

export function MealSection({
  section,
  entries,
  dailyTargetKcal,
  children,
}: MealSectionProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const { formatNumber, formatKcal } = useFormatters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const mealName = t(`common:meals.${section.meal}`);
  return (
    <Card testID={`meal-${section.meal}`} style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {mealName}
          </AppText>
          <AppText variant="small" color="secondary" isNumeric>
            {t('ofTarget', {
              value: formatNumber(sumEntryKcal(entries)),
              target: formatKcal(dailyTargetKcal * MEAL_SHARES[section.meal]),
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
        if (mediaId) return <PhotoMealCard key={mediaId} mediaId={mediaId} entries={group} />;
        return group.map((entry) => <EntryRow key={entry.id} entry={entry} />);
      })}
      {children}
      {isMenuOpen && (
        <DiaryMenu
          {...section}
          title={mealName}
          entries={entries}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { padding: spacing.md, paddingLeft: spacing.lg },
});
