import { getWeekStatus, isSlotUsed, WEEK_DAY_COUNT } from '@tarelka/core/cooking/planning/slots';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeekPlan } from '../../../stores/cooking/planning/planStore';
import { clearWeek } from '../../../stores/cooking/planning/slotActions';
import { generatePlan, repeatWeek } from '../../../stores/cooking/planning/weekActions';
import { sendWeekToList } from '../../../stores/cooking/shopping/sendActions';
import { useToday } from '../../../stores/platform/common/clockStore';
import { IconButton } from '../../ui/Button';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';

/** The header button of a week that can be edited, with its sheet of actions. */
export function WeekMenu({ weekStart }: { weekStart: LocalDate }): ReactElement | null {
  const { t } = useTranslation('planning');
  const [isOpen, setIsOpen] = useState(false);
  const { data: plan } = useWeekPlan(weekStart);
  const today = useToday();
  const status = getWeekStatus(weekStart, plan?.storedStatus, today);
  if (status === 'archived' || !plan?.slots.some(isSlotUsed)) return null;

  async function sendWholeWeek(): Promise<void> {
    await sendWeekToList(weekStart, weekStart);
    router.setParams({ view: 'list' });
  }

  async function repeatNextWeek(): Promise<void> {
    const week = addDays(weekStart, WEEK_DAY_COUNT);
    await repeatWeek(weekStart, week);
    router.setParams({ week });
  }

  const sendItem: MenuItem = {
    title: t('menu.sendWhole'),
    subtitle: t('menu.sendWholeHint'),
    icon: 'cart-outline',
    onPress: sendWholeWeek,
  };
  const items: MenuItem[] = [
    {
      title: t('menu.regenerate'),
      subtitle: t('menu.regenerateHint'),
      icon: 'sparkles-outline',
      onPress: () => generatePlan(weekStart),
    },
    ...(today > weekStart && status === 'active' ? [sendItem] : []),
    { title: t('menu.repeat'), icon: 'repeat', onPress: repeatNextWeek },
    {
      title: t('menu.clear'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => clearWeek(weekStart),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={t('menu.title')} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
