import { getActiveReplacement } from '@tarelka/core/cooking/planning/slots';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { dismissReplacementNotice } from '../../../stores/cooking/planning/slotActions';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';

/** Lists the recipes that were taken out of the week automatically, with the cause of each. */
export function ReplacementNotice({ plan }: { plan: WeekPlan }): ReactElement | null {
  const { t } = useTranslation('planning');
  const { language } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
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
  const distinctDescriptions = [...new Set(descriptions)];
  const isCollapsed = !isExpanded && distinctDescriptions.length > 1;
  return (
    <Notice tone="warning" message={t('replaced.title', { count: replacements.length })}>
      {!isCollapsed &&
        distinctDescriptions.map((description) => (
          <AppText key={description} variant="small" color="secondary">
            {description}
          </AppText>
        ))}
      <Row justify="flex-end" isWrapping>
        {isCollapsed && (
          <Button
            variant="text"
            label={t('replaced.details')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Button
          variant="text"
          label={t('replaced.dismiss')}
          onPress={() => dismissReplacementNotice(plan.weekStart)}
        />
      </Row>
    </Notice>
  );
}
