import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderForm } from '../../components/health/reminders/ReminderForm';
import { QueryScreen } from '../../components/ui/QueryView';
import { useFirstResult } from '../../hooks/platform/common/useFirstResult';
import { useReminder } from '../../stores/health/reminders/reminderStore';

export default function EditReminderRoute(): ReactElement {
  const { t } = useTranslation('reminders');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('editTitle')} query={useFirstResult(useReminder(id))}>
      {(reminder) => <ReminderForm reminder={reminder} />}
    </QueryScreen>
  );
}
