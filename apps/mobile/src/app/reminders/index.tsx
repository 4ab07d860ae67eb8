import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '../../components/health/reminders/PermissionNotice';
import { ReminderRow } from '../../components/health/reminders/ReminderRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/List';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useReminders } from '../../stores/health/reminders/reminderStore';

export default function RemindersRoute(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Screen
      title={t('title')}
      footer={<Button icon="add" label={t('add')} onPress={() => router.push('/reminders/new')} />}
    >
      <QueryView query={useReminders()}>
        {(reminders) => (
          <>
            <PermissionNotice reminders={reminders} />
            {reminders.length === 0 ? (
              <EmptyState
                icon="notifications-outline"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            ) : (
              <ListGroup>
                {reminders.map((reminder) => (
                  <ReminderRow key={reminder.id} reminder={reminder} />
                ))}
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
