import { getActiveReplacement } from '@tarelka/core/planning/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { WeekPlan } from '../../stores/planning/planStore';
import { dismissReplacementNotice } from '../../stores/planning/slotActions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Lists the recipes that were taken out of the week automatically, with the cause of each. */
export function ReplacementNotice({ plan }: { plan: WeekPlan }): ReactElement | null {
  const { t } = useTranslation('planning');
  const { language } = useFormatters();
  const replacements = plan.slots.flatMap((slot) => getActiveReplacement(slot) ?? []);
  if (replacements.length === 0) return null;
  const descriptions = replacements.map(({ violation, recipeId }) => {
    const cause = t(`replaced.${violation.kind}`, {
      title: violation.recipeName?.[language],
      ingredient: violation.ingredientName?.[language],
    });
    const title = plan.recipesById.get(recipeId ?? '')?.title;
    return `${cause} ${title ? t('replaced.substitute', { title }) : t('replaced.emptied')}`;
  });
  return (
    <Notice tone="warning" message={t('replaced.title', { count: replacements.length })}>
      {[...new Set(descriptions)].map((description) => (
        <AppText key={description} variant="small" color="secondary">
          {description}
        </AppText>
      ))}
      <Button
        variant="secondary"
        label={t('replaced.dismiss')}
        onPress={() => dismissReplacementNotice(plan.weekStart)}
      />
    </Notice>
  );
}
