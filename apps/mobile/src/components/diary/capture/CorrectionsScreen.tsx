import type { LearnedCorrection } from '@tarelka/core/diary/capture/learnedCorrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { deleteCorrection, useCorrections } from '../../../stores/diary/capture/correctionStore';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

function CorrectionRow({ phrase, result: { food, amount } }: LearnedCorrection): ReactElement {
  const { t } = useTranslation('capture');
  const { language, formatAmount } = useFormatters();
  return (
    <ListRow
      testID="correction"
      leading={<FoodIcon name={food.name} />}
      title={t('review.quote', { text: phrase })}
      subtitle={[food.name[language], amount && formatAmount(amount)].filter(Boolean).join(' · ')}
      trailing={
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('corrections.delete', { phrase })}
          onPress={() => deleteCorrection(phrase)}
        />
      }
    />
  );
}

export function CorrectionsScreen(): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <Screen title={t('corrections.title')} isScrollable={false}>
      <QueryView query={useCorrections()}>
        {(corrections) => (
          <FlatList
            data={corrections}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <CorrectionRow phrase={item.phrase} result={item.result} />}
            ListHeaderComponent={
              corrections.length > 0 ? (
                <AppText color="secondary" style={styles.hint}>
                  {t('corrections.hint')}
                </AppText>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="bookmark-outline"
                title={t('corrections.emptyTitle')}
                message={t('corrections.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
