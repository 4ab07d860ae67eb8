import {
  findFuelGuideline,
  PLANNED_MINUTES_RANGE,
  type PlannedSession,
} from '@tarelka/core/health/coach/plannedSession';
import { ACTIVITY_TYPES, estimateNetKcal } from '@tarelka/core/health/workouts/activity';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVolumeUnit } from '../../../hooks/diary/entries/useVolumeUnit';
import { useEditorExit } from '../../../hooks/platform/common/useEditorExit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import {
  deletePlannedSession,
  savePlannedSession,
} from '../../../stores/health/coach/trainingStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';

const DEFAULT_SESSION = { type: 'running', time: '18:00', minutes: 60 } as const;

function FuelCard({
  session,
  weightKg,
}: {
  session: PlannedSession;
  weightKg: number;
}): ReactElement {
  const { t } = useTranslation('coach');
  const { formatNumber, formatKcal } = useFormatters();
  const { formatVolume } = useVolumeUnit();
  const guideline = findFuelGuideline(session, weightKg);
  const kcal = formatKcal(estimateNetKcal(session.type, session.minutes, weightKg));
  return (
    <Card testID="fuel-card">
      <AppText variant="subtitle">{t('training.energy', { kcal })}</AppText>
      {guideline ? (
        (['dayCarbsG', 'fluidBeforeMl', 'fluidDuringMl'] as const).map((key) => {
          const formatAmount = key === 'dayCarbsG' ? formatNumber : formatVolume;
          const [min, max] = guideline[key];
          return (
            <AppText key={key} color="secondary">
              {t(`training.${key}`, { min: formatAmount(min), max: formatAmount(max) })}
            </AppText>
          );
        })
      ) : (
        <AppText color="secondary">{t('training.noFuel')}</AppText>
      )}
    </Card>
  );
}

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
  const exitEditor = useEditorExit(Object.keys(edits).length > 0);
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
