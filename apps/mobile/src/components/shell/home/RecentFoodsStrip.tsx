import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { getFoodKey } from '@tarelka/core/diary/entries/recentFoods';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useRecentFoods } from '../../../hooks/diary/addFood/useRecentFoods';
import { useDefaultMeal } from '../../../hooks/diary/entries/useDefaultMeal';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import type { PressHandler } from '../../ui/Touchable';

const TILE_COUNT = 8;

function RecentFoodTile({
  draft,
  onPress,
}: {
  draft: EntryDraft;
  onPress: PressHandler;
}): ReactElement {
  const { t } = useTranslation('addFood');
  const { language, formatQuantity, formatKcal } = useFormatters();
  const { portion, nutrients } = draft.content;
  return (
    <Card
      testID="recent-food"
      accessibilityLabel={t('addItem', { name: draft.name[language] })}
      onPress={onPress}
      style={styles.tile}
    >
      <Column style={styles.tileText}>
        <AppText variant="smallStrong" numberOfLines={1}>
          {draft.name[language]}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {[portion && formatQuantity(portion.amount), formatKcal(nutrients.kcal)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Column>
      <Icon name="add-circle" size={24} color="accent" />
    </Card>
  );
}

/** Logs a recent food to the current meal with one tap. */
export function RecentFoodsStrip({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['home', 'addFood']);
  const meal = useDefaultMeal();
  return (
    <Column style={styles.section}>
      <Row>
        <AppText role="heading" variant="overline" color="secondary" isFlexible>
          {t(`addFood:recentFor.${meal}`)}
        </AppText>
        <Button
          variant="text"
          icon="flash-outline"
          label={t('addFood:quickAdd.title')}
          onPress={() => router.push('/quick-add')}
        />
      </Row>
      <QueryView query={useRecentFoods(meal)} skeletonHeights={[60]}>
        {(drafts) =>
          drafts.length === 0 ? (
            <AppText variant="small" color="secondary">
              {t('noRecentFoods')}
            </AppText>
          ) : (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.strip}
              contentContainerStyle={styles.stripContent}
            >
              {drafts.slice(0, TILE_COUNT).map((draft) => (
                <RecentFoodTile
                  key={getFoodKey(draft)}
                  draft={draft}
                  onPress={() => logEntries([{ ...draft, date, meal }])}
                />
              ))}
            </ScrollView>
          )
        }
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  tileText: { flexShrink: 1 },
  section: { marginTop: -spacing.sm },
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 240,
    padding: spacing.md,
    borderRadius: radii.card,
  },
});
