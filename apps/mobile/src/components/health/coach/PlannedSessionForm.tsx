import {
  PLANNED_MINUTES_RANGE,
  type PlannedSession,
} from '@tarelka/core/health/coach/plannedSession';
import { ACTIVITY_TYPES } from '@tarelka/core/health/workouts/activity';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useProfile } from '../../../stores/account/profile/profileStore';
import {
  deletePlannedSession,
  savePlannedSession,
} from '../../../stores/health/coach/trainingStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Button, IconButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { FuelCard } from './FuelCard';

const DEFAULT_SESSION = { type: 'running', time: '18:00', minutes: 60 } as const;

interface PlannedSessionFormProps {
  title: string;
  date: LocalDate;
  storedSession?: PlannedSession;
}

export function PlannedSessionForm({
  title,
  date,
  storedSession,
}: PlannedSessionFormProps): ReactElement {
  const { t } = useTranslation(['coach', 'workouts', 'common']);
  const weightKg = useProfile().data?.weightKg;
  const [edits, setEdits] = useState<Partial<PlannedSession>>({});
  const isDirty = Object.keys(edits).length > 0;
  const exitEditor = useEditorExit(isDirty);
  const isToday = useToday() === date;
  const { type, time, minutes } = { ...DEFAULT_SESSION, ...storedSession, ...edits };
  const session = { date, type, time, minutes };
  return (
    <Screen
      title={title}
      actions={
        storedSession && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('common:actions.delete')}
            onPress={() => exitEditor.run(() => deletePlannedSession(date))}
          />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={exitEditor.isPending}
          onPress={() => exitEditor.run(() => savePlannedSession(session))}
        />
      }
    >
      {storedSession && isToday && (
        <Button
          variant="secondary"
          icon="checkmark"
          label={t('training.log')}
          isDisabled={isDirty}
          onPress={() => router.replace(`/activities/new?type=${type}&minutes=${minutes}`)}
        />
      )}
      <Section title={t('training.type')}>
        <ChipGroup
          label={t('training.type')}
          value={type}
          options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`workouts:types.${value}`) }))}
          onChange={(value) => setEdits({ ...edits, type: value })}
        />
      </Section>
      <DateTimeField
        mode="time"
        label={t('training.time')}
        value={time}
        onChange={(value) => setEdits({ ...edits, time: value })}
      />
      <Card>
        <Stepper
          {...PLANNED_MINUTES_RANGE}
          step={PLANNED_MINUTES_RANGE.min}
          label={t('training.minutes')}
          value={minutes}
          onChange={(value) => setEdits({ ...edits, minutes: value })}
        />
      </Card>
      {weightKg !== undefined && <FuelCard session={session} weightKg={weightKg} />}
    </Screen>
  );
}
