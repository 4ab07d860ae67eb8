import { convertWeightFromKg, WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrainingFormatters } from '../../../hooks/health/workouts/useTrainingFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';

const SAMPLE_COUNT = 3;

/** A few days, recipes, workouts and one weight, for comparison with the other app. */
export function RecordSamples({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation(['userData', 'common']);
  const { formatDate, formatKcal, formatNumber } = useFormatters();
  const { formatSetTotals } = useTrainingFormatters();
  const unitSystem = useProfile().data?.unitSystem ?? 'metric';
  const days = plan.days.slice(0, SAMPLE_COUNT);
  const weights = plan.records.filter((record) => record.table === 'weights').slice(-1);
  const recipes = plan.records
    .filter((record) => record.table === 'recipes')
    .slice(0, SAMPLE_COUNT);
  const workouts = plan.records
    .filter((record) => record.table === 'activities')
    .filter(({ values }) => values.exercises.length > 0)
    .slice(0, SAMPLE_COUNT);
  if (days.length + weights.length + recipes.length + workouts.length === 0) return null;
  return (
    <Section title={t('preview.sample')}>
      <ListGroup testID="import-sample">
        {days.map(({ date, entryCount, kcal }) => (
          <ListRow
            key={date}
            title={formatDate(date, 'LL')}
            subtitle={t('preview.entryCount', { count: entryCount })}
            value={formatKcal(kcal)}
          />
        ))}
        {weights.map(({ id, values }) => (
          <ListRow
            key={id}
            title={formatDate(values.date, 'LL')}
            subtitle={t('preview.weight')}
            value={`${formatNumber(convertWeightFromKg(values.weightKg, unitSystem), 1)}\u00a0${t(`common:units.${WEIGHT_UNITS[unitSystem]}`)}`}
          />
        ))}
        {recipes.map(({ id, values }) => (
          <ListRow
            key={id}
            title={values.title}
            subtitle={t('preview.ingredientCount', { count: values.ingredients.length })}
          />
        ))}
        {workouts.map(({ id, values }) => (
          <ListRow
            key={id}
            title={formatDate(values.date, 'LL')}
            subtitle={formatSetTotals(values.exercises)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
