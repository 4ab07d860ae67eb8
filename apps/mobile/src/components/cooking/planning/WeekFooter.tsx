import { getSlotRecipeId, type WeekStatus } from '@tarelka/core/cooking/planning/slots';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import {
  generatePlan,
  repeatWeek,
  setWeekStatus,
} from '../../../stores/cooking/planning/weekActions';
import { sendWeekToList } from '../../../stores/cooking/shopping/sendActions';
import { getToday } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { GenerateButton } from './GenerateButton';

/** The next step for a week: set up, generate, confirm, shop or repeat. */
export function WeekFooter({ plan, status }: { plan: WeekPlan; status: WeekStatus }): ReactElement {
  const { t } = useTranslation('planning');
  const { weekStart } = plan;

  async function sendToList(): Promise<void> {
    await sendWeekToList(weekStart);
    router.setParams({ view: 'list' });
  }

  async function repeatThisWeek(): Promise<void> {
    const week = getWeekStart(getToday());
    await repeatWeek(weekStart, week);
    router.setParams({ week });
  }

  if (status === 'archived')
    return (
      <Button
        variant="secondary"
        icon="repeat"
        label={t('repeatThisWeek')}
        onPress={repeatThisWeek}
      />
    );
  if (!plan.slots.some(getSlotRecipeId)) {
    return plan.isSetUp ? (
      <GenerateButton onGenerate={() => generatePlan(weekStart)} />
    ) : (
      <Button
        label={t('setUp')}
        onPress={() => router.push({ pathname: '/household', params: { week: weekStart } })}
      />
    );
  }
  return status === 'draft' ? (
    <Button
      icon="checkmark"
      label={t('activate')}
      onPress={() => setWeekStatus(weekStart, 'active')}
    />
  ) : (
    <Button icon="cart-outline" label={t('toList')} onPress={sendToList} />
  );
}
