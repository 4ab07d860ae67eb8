import { getServedMealKey } from '@tarelka/core/cooking/planning/servedMeal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlannedMeals } from '../../../stores/cooking/planning/planStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Section } from '../../ui/Card';
import { ListGroup } from '../../ui/List';
import { LoggableMealRow } from './LoggableMealRow';

export function HomePlannedMeals(): ReactElement | null {
  const { t } = useTranslation(['planning', 'common']);
  const meals = usePlannedMeals(useToday());
  if (!meals?.length) return null;
  return (
    <Section title={t('plannedToday')}>
      <ListGroup>
        {meals.map((meal) => (
          <LoggableMealRow
            key={getServedMealKey(meal)}
            meal={meal}
            caption={t(`common:meals.${meal.meal}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
