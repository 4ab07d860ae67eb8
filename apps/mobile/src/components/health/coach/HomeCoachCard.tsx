import { getTaskKey } from '@tarelka/core/health/coach/coachItem';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoachPlan } from '../../../hooks/health/coach/useCoachPlan';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { CoachItemRow } from './CoachItemRow';
import { CoachOfferList } from './CoachOfferList';

export function HomeCoachCard(): ReactElement {
  const { t } = useTranslation('coach');
  return (
    <QueryView query={useCoachPlan()} skeletonHeights={[300]}>
      {(plan) => {
        const doneCount = plan.items.filter(({ status }) => status !== 'open').length;
        return (
          <Card testID="coach-card">
            <Row>
              <AppText role="heading" variant="title" isFlexible>
                {t('title')}
              </AppText>
              <AppText variant="small" color="secondary" isNumeric>
                {t('progress', { done: doneCount, total: plan.items.length })}
              </AppText>
              <IconButton
                icon="calendar-outline"
                label={t('training.title')}
                onPress={() => router.push('/health/training')}
              />
            </Row>
            {plan.items.map((item) => (
              <CoachItemRow key={getTaskKey(item)} date={plan.day.date} item={item} />
            ))}
            <CoachOfferList plan={plan} />
            {doneCount < plan.items.length && (
              <Button
                variant="text"
                icon="sparkles-outline"
                label={t('another')}
                onPress={() => router.push('/coach')}
              />
            )}
          </Card>
        );
      }}
    </QueryView>
  );
}
