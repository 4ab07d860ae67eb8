import type { LoggedWeight } from '@tarelka/core/diary/progress/weights';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useWeightUnit } from '../../../hooks/diary/progress/useWeightUnit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useWeights } from '../../../stores/diary/progress/weightStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { WeightSheet } from './WeightSheet';

export function WeightLogScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'targets']);
  const { formatDate, formatDay } = useFormatters();
  const { formatWeight } = useWeightUnit();
  const today = useToday();
  const query = useWeights(today);
  const months = useMemo(
    () => [...groupBy(query.data ?? [], ({ date }) => date.slice(0, 7))],
    [query.data],
  );
  const [sheet, setSheet] = useState<{ weight?: LoggedWeight } | null>(null);

  function describeWeight({ isOutlier, recordId }: LoggedWeight): string | undefined {
    if (isOutlier) return t('targets:outlier.label');
    return recordId ? undefined : t('weight.healthSource');
  }

  function renderMonth(month: string, weights: readonly LoggedWeight[]): ReactElement {
    return (
      <Section title={formatDate(`${month}-01`, 'MMMM YYYY')}>
        <ListGroup>
          {weights.map((weight) => (
            <ListRow
              key={weight.date}
              testID="weight-row"
              title={formatDay(weight.date, today)}
              subtitle={describeWeight(weight)}
              value={formatWeight(weight.weightKg)}
              onPress={() => setSheet({ weight })}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }

  return (
    <Screen
      title={t('weight.history')}
      isScrollable={months.length === 0}
      footer={<Button icon="add" label={t('weight.log')} onPress={() => setSheet({})} />}
    >
      <QueryView query={query}>
        {() =>
          months.length === 0 ? (
            <EmptyState
              icon="scale-outline"
              title={t('weight.emptyTitle')}
              message={t('weight.emptyMessage')}
            />
          ) : (
            <FlatList
              data={months}
              initialNumToRender={2}
              maxToRenderPerBatch={1}
              windowSize={7}
              keyExtractor={([month]) => month}
              renderItem={({ item }) => renderMonth(...item)}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
      {sheet && <WeightSheet weight={sheet.weight} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 } });
