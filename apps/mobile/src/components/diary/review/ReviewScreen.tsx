import { mealSchema, MEALS } from '@tarelka/core/diary/entries/meals';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useDayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useSectionParameters } from '../../../hooks/diary/entries/useSectionParameters';
import { SourcesLink } from '../../account/legal/SourcesLink';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DateStepper } from '../entries/DateStepper';
import { DayReview, type SuggestionSlot } from './DayReview';

const WHOLE_DAY = 'day';

export function ReviewScreen({ Suggestions }: SuggestionSlot): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { date } = useSectionParameters();
  const meal = mealSchema.safeParse(useLocalSearchParams().meal).data;
  const scopeOptions = [
    { value: WHOLE_DAY, label: t('wholeDay') },
    ...MEALS.map((value) => ({ value, label: t(`common:meals.${value}`) })),
  ];
  return (
    <Screen
      title={t('title')}
      toolbar={
        <DateStepper date={date} onChange={(newDate) => router.setParams({ date: newDate })} />
      }
    >
      <QueryView query={useDayProgress(date)} skeletonHeights={[44, 360, 160]}>
        {(day) =>
          day.entries.length === 0 ? (
            <EmptyState
              icon="restaurant-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button
                icon="add"
                label={t('empty.action')}
                onPress={() => router.push({ pathname: '/add-food', params: { date, meal } })}
              />
            </EmptyState>
          ) : (
            <>
              <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scopes}
                contentContainerStyle={styles.scopesContent}
              >
                <ChipGroup
                  label={t('scope')}
                  options={scopeOptions}
                  value={meal ?? WHOLE_DAY}
                  onChange={(scope) =>
                    router.setParams({ meal: scope === WHOLE_DAY ? undefined : scope })
                  }
                />
              </ScrollView>
              <DayReview date={date} meal={meal} day={day} Suggestions={Suggestions} />
            </>
          )
        }
      </QueryView>
      <AppText variant="caption" color="tertiary" align="center">
        {t('common:disclaimer')}
      </AppText>
      <SourcesLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scopesContent: { paddingHorizontal: spacing.lg },
});
