import type { QuestionName } from '@tarelka/core/health/findings/findings';
import { WEEKDAYS } from '@tarelka/core/health/reminders/reminder';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openTabPath } from '../../../hooks/platform/common/openTabPath';
import { createReminder, useReminders } from '../../../stores/health/reminders/reminderStore';
import { Button } from '../../ui/Button';

/** A reminder is offered only when the difference has this `sign`: less sleep, or more intake. */
const REMINDERS = {
  lateMeal: { time: '19:00', sign: -1 },
  alcohol: { time: '18:30', sign: -1 },
  caffeine: { time: '13:30', sign: -1 },
  shortSleep: { time: '22:30', sign: 1 },
};

interface FindingActionProps {
  name: QuestionName;
  /** The mean of the exposed days minus that of the others. */
  difference: number;
}

export function FindingAction({ name, difference }: FindingActionProps): ReactElement {
  const { t } = useTranslation('findings');
  const reminders = useReminders().data;

  function getAction(): { label: string; onPress: () => void | Promise<void> } {
    if (name === 'weekend')
      return { label: t('planWeekend'), onPress: () => openTabPath('/plan?view=week') };
    const { time, sign } = REMINDERS[name];
    if (Math.sign(difference) !== sign)
      return { label: t('openSleep'), onPress: () => router.push('/health/metric/sleep') };
    const textKey = `questions.${name}.reminder` as const;
    const reminder = reminders?.find(({ text }) =>
      LANGUAGES.some((lng) => text === t(textKey, { lng })),
    );
    if (reminder)
      return { label: t('editReminder'), onPress: () => router.push(`/reminders/${reminder.id}`) };
    return {
      label: t(`questions.${name}.action`),
      onPress: () =>
        createReminder({
          kind: 'custom',
          meal: 'dinner',
          text: t(textKey),
          time,
          days: [...WEEKDAYS],
          enabled: true,
        }),
    };
  }

  return <Button variant="secondary" {...getAction()} />;
}
