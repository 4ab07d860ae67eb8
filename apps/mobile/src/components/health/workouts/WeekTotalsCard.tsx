import { ACUTE_DAY_COUNT } from '@tarelka/core/health/scores/trainingLoad';
import { sumSessions, type TrainingSession } from '@tarelka/core/health/workouts/sessions';
import { addDays, listDates } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../constants/theme';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { SportTotals } from './SportTotals';

const BAR_HEIGHT = 40;
const MIN_FULL_BAR_MINUTES = 30;

export function WeekTotalsCard({
  sessions,
}: {
  sessions: readonly TrainingSession[];
}): ReactElement {
  const { t } = useTranslation('workouts');
  const { colors } = useTheme();
  const { formatKcal, formatDate } = useFormatters();
  const { formatDuration } = useHealthFormatters();
  const totals = sumSessions(sessions, useProfile().data?.weightKg ?? 0);
  const days = listDates(addDays(useToday(), 1 - ACUTE_DAY_COUNT), ACUTE_DAY_COUNT).map((date) => ({
    date,
    minutes: sumBy(sessions, (session) => (session.date === date ? session.minutes : 0)),
  }));
  const fullBarMinutes = Math.max(MIN_FULL_BAR_MINUTES, ...days.map(({ minutes }) => minutes));
  return (
    <Card testID="week-totals">
      <Row align="flex-start">
        <Column isFlexible>
          <AppText role="heading" variant="overline" color="secondary">
            {t('week.title')}
          </AppText>
          <AppText variant="heading" isNumeric>
            {formatDuration(totals.minutes)}
          </AppText>
          <AppText
            variant="small"
            color="secondary"
          >{`${t('week.sessions', { count: totals.sessionCount })} · ${formatKcal(totals.kcal)}`}</AppText>
        </Column>
        <Button
          variant="text"
          label={t('history.open')}
          onPress={() => router.push('/activities')}
        />
      </Row>
      <Row aria-hidden>
        {days.map(({ date, minutes }) => (
          <Column key={date} gap="xs" align="center" isFlexible>
            <View style={[styles.bar, { backgroundColor: colors.track }]}>
              <View
                style={{
                  height: (BAR_HEIGHT * minutes) / fullBarMinutes,
                  backgroundColor: colors.accent,
                }}
              />
            </View>
            <AppText variant="caption" color="tertiary" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'dd')}
            </AppText>
          </Column>
        ))}
      </Row>
      <SportTotals sessions={sessions} />
      <Button
        variant="secondary"
        icon="add"
        label={t('activity.log')}
        onPress={() => router.push('/activities/new')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: 16,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.tag,
    overflow: 'hidden',
  },
});
