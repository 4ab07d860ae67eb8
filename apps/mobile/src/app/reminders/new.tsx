import type { ReactElement } from 'react';
import { ReminderForm } from '../../components/health/reminders/ReminderForm';

export default function NewReminderRoute(): ReactElement {
  return <ReminderForm />;
}
