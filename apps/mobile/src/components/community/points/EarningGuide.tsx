import {
  EARNING_REASONS,
  LOGGED_DAY_MEAL_COUNT,
  MAX_CREDITED_RECIPES_PER_DAY,
  MAX_MEAL_POINTS_PER_DATE,
  POINTS_BY_REASON,
} from '@tarelka/core/community/points/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { ListGroup, ListRow } from '../../ui/List';
import { ICON_BY_REASON } from './reasonIcons';

const RULE_VALUES = {
  maxPoints: MAX_MEAL_POINTS_PER_DATE,
  mealCount: LOGGED_DAY_MEAL_COUNT,
  recipeCount: MAX_CREDITED_RECIPES_PER_DAY,
};

export function EarningGuide(): ReactElement {
  const { t } = useTranslation('rewards');
  return (
    <>
      <ListGroup>
        {EARNING_REASONS.map((reason) => (
          <ListRow
            key={reason}
            icon={ICON_BY_REASON[reason]}
            title={t(`earn.${reason}.title`)}
            subtitle={t(`earn.${reason}.message`, RULE_VALUES)}
            value={`+${POINTS_BY_REASON[reason]}`}
          />
        ))}
      </ListGroup>
      <AppText variant="small" color="secondary">
        {t('earn.note')}
      </AppText>
    </>
  );
}
