import type { EaterValues } from '@tarelka/core/cooking/household/eaters';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';

type Schedule = Pick<EaterValues, 'weekdayMeals' | 'weekendMeals'>;

/** Two rows of meal chips, for weekdays and for the weekend. */
export function MealSchedule({
  value,
  onChange,
}: {
  value: Schedule;
  onChange: (schedule: Schedule) => unknown;
}): ReactNode {
  const { t } = useTranslation(['household', 'common']);
  const { weekdayMeals, weekendMeals } = value;
  return (['weekdayMeals', 'weekendMeals'] as const).map((field) => (
    <Column key={field} role="group" aria-label={t(field)} gap="xs">
      <AppText variant="smallStrong" color="secondary">
        {t(field)}
      </AppText>
      <Row isWrapping>
        {MEALS.map((toggledMeal) => (
          <Chip
            key={toggledMeal}
            label={t(`common:meals.${toggledMeal}`)}
            isSelected={value[field].includes(toggledMeal)}
            onPress={() =>
              onChange({
                weekdayMeals,
                weekendMeals,
                [field]: MEALS.filter(
                  (meal) => value[field].includes(meal) !== (meal === toggledMeal),
                ),
              })
            }
          />
        ))}
      </Row>
    </Column>
  ));
}
