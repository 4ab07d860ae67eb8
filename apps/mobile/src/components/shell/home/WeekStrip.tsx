import { PERIOD_DAY_COUNTS } from '@tarelka/core/diary/progress/periods';
import { getWeekStart, listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import { capitalizeText } from '@tarelka/core/platform/common/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { useStreak } from '../../../stores/diary/progress/progressStore';
import { useWeekEnergy } from '../../../stores/diary/progress/weekStore';
import { getCurrentTime } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressRing } from '../../ui/Progress';
import { Touchable } from '../../ui/Touchable';
import { AfterFirstLoad } from './AfterFirstLoad';

/** Seven days and the streak, each a full touch target wide, plus the screen edges. */
const MIN_SINGLE_ROW_WIDTH = 8 * MIN_TOUCH_SIZE + 2 * spacing.xs;
const MAX_TEXT_SCALE = 1.15;

function StreakLabel({
  today,
  isCell,
}: {
  today: LocalDate;
  isCell: boolean;
}): ReactElement | null {
  const { t } = useTranslation('progress');
  const count = useStreak(today).data?.currentDayCount;
  if (count === undefined) return null;
  const label = count > 0 ? t('streak.current', { count }) : t('streak.none');
  const Container = isCell ? Column : Row;
  return (
    <Container
      accessible
      role="img"
      aria-label={label}
      testID="home-streak"
      gap="xs"
      align="center"
      justify="center"
    >
      <Icon
        name={count > 0 ? 'flame' : 'flame-outline'}
        size={isCell ? 20 : 14}
        color={count > 0 ? 'fat' : 'tertiary'}
        isFill
      />
      <AppText
        variant={isCell ? 'smallStrong' : 'caption'}
        color="secondary"
        isNumeric
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {isCell ? count : label}
      </AppText>
    </Container>
  );
}

/** Each day of this week as a ring of its energy target; a tap opens that day in the diary. */
export function WeekStrip({ date: today }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['home', 'diary']);
  const { tints } = useTheme();
  const { formatDate, formatNumber, formatKcal } = useFormatters();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  const weekStart = getWeekStart(today);
  const days = useWeekEnergy(weekStart).data;
  const streak = (
    <AfterFirstLoad>
      <StreakLabel today={today} isCell={isSingleRow} />
    </AfterFirstLoad>
  );

  /** `openedAt` makes the diary return to `date` after the user stepped away from it. */
  function openDiary(date: LocalDate): void {
    router.navigate({
      pathname: '/diary',
      params: { ...(date !== today && { date }), openedAt: getCurrentTime() },
    });
  }

  function renderDay(date: LocalDate, index: number): ReactElement {
    const { kcal = null, targetKcal = 0 } = days?.[index] ?? {};
    const summary =
      kcal === null
        ? t('nothingLogged')
        : t('diary:ofTarget', { value: formatNumber(kcal), target: formatKcal(targetKcal) });
    return (
      <Touchable
        key={date}
        aria-label={`${formatDate(date, 'dddd, LL')}: ${summary}`}
        onPress={() => openDiary(date)}
        style={[styles.cell, date === today && { backgroundColor: tints.accent }]}
      >
        <AppText
          variant="caption"
          color={date === today ? 'accent' : 'secondary'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {capitalizeText(formatDate(date, 'dd'))}
        </AppText>
        <ProgressRing
          size={30}
          thickness={3}
          value={kcal ?? 0}
          max={targetKcal}
          excessColor="fiber"
        >
          <AppText
            variant="caption"
            color={date > today ? 'tertiary' : 'text'}
            isNumeric
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {formatDate(date, 'D')}
          </AppText>
        </ProgressRing>
      </Touchable>
    );
  }

  return (
    <Column testID="week-strip" gap="xs" style={styles.strip}>
      <View style={styles.days}>
        {listDates(weekStart, PERIOD_DAY_COUNTS.week).map(renderDay)}
        {isSingleRow && (
          <Column justify="center" align="center" style={styles.cell}>
            {streak}
          </Column>
        )}
      </View>
      {!isSingleRow && <Column style={styles.streakRow}>{streak}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginVertical: -spacing.xs },
  days: { flexDirection: 'row', marginHorizontal: -spacing.md },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
  },
  streakRow: { minHeight: 16 },
});
