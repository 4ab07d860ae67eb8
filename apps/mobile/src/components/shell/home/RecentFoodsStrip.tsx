import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { getFoodKey } from '@tarelka/core/diary/entries/recentFoods';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useRecentFoods } from '../../../hooks/diary/addFood/useRecentFoods';
import { useDefaultMeal } from '../../../hooks/diary/entries/useDefaultMeal';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { LogTile, TileStrip } from './LogTile';

const TILE_COUNT = 8;

/** Logs a recent food to the current meal with one tap. */
export function RecentFoodsStrip({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['home', 'addFood']);
  const meal = useDefaultMeal();
  const { language, formatQuantity, formatKcal } = useFormatters();

  function renderTile(draft: EntryDraft): ReactElement {
    const { portion, nutrients } = draft.content;
    const figures = [portion && formatQuantity(portion.amount), formatKcal(nutrients.kcal)];
    return (
      <LogTile
        key={getFoodKey(draft)}
        testID="recent-food"
        title={draft.name[language]}
        captions={[figures.filter(Boolean).join(' · ')]}
        onPress={() => logEntries([{ ...draft, date, meal }])}
      />
    );
  }

  return (
    <Column>
      <Row style={styles.header}>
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
      <QueryView query={useRecentFoods(meal)} skeletonHeights={[52]}>
        {(drafts) =>
          drafts.length === 0 ? (
            <AppText variant="small" color="secondary">
              {t('noRecentFoods')}
            </AppText>
          ) : (
            <TileStrip>{drafts.slice(0, TILE_COUNT).map(renderTile)}</TileStrip>
          )
        }
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { marginTop: -spacing.md, marginBottom: -spacing.xs } });
