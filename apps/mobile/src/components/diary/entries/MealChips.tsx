import { MEALS, type Meal } from '@tarelka/core/diary/entries/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/Chip';

export function MealChips(props: { value: Meal; onChange: (meal: Meal) => void }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  return (
    <ChipGroup
      label={t('meal')}
      options={MEALS.map((value) => ({ value, label: t(`common:meals.${value}`) }))}
      {...props}
    />
  );
}
