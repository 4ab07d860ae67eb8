import type { CoachAction, CoachKind } from '@tarelka/core/health/coach/coachItem';
import type { CoachItem } from '@tarelka/core/health/coach/resolveItems';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../../constants/theme';
import { useCoachText } from '../../../hooks/health/coach/useCoachText';
import { toggleCoachItem } from '../../../stores/health/coach/coachStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

const KIND_COLORS: Record<CoachKind, ColorName> = { move: 'fat', food: 'carbs', habit: 'fiber' };

function getActionPath(action: CoachAction, date: LocalDate): string | null {
  if (action.type === 'workout') return `/workouts/${encodeURIComponent(action.workoutId)}`;
  if (action.type === 'walk') return `/activities/new?minutes=${action.minutes}`;
  if (action.type === 'addFood') return action.meal ? `/add-food?meal=${action.meal}` : '/add-food';
  return {
    workouts: '/health?section=workouts',
    diary: '/diary',
    water: '/diary',
    training: `/health/training/${date}`,
    none: null,
    plan: '/plan?view=week',
    review: `/review?date=${date}`,
    logWeight: '/progress?action=logWeight',
    reminders: '/reminders',
    sleep: '/health/metric/sleep',
  }[action.type];
}

export function CoachItemRow({ date, item }: { date: LocalDate; item: CoachItem }): ReactElement {
  const { t } = useTranslation('coach');
  const { taskText, reasonText } = useCoachText(item);
  const { kind, status } = item;
  const isDone = status !== 'open';
  const path = getActionPath(item.action, date);

  async function toggleCheckMark(): Promise<void> {
    if (status === 'logged') showToast({ message: t('followsRecords') });
    else await toggleCoachItem(date, item);
  }

  return (
    <Row gap="xs" testID={`coach-${kind}`}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={taskText}
        onPress={toggleCheckMark}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isDone ? 'success' : 'tertiary'}
        />
      </Touchable>
      <Touchable
        onPress={path ? () => router.navigate(path) : toggleCheckMark}
        style={styles.content}
      >
        <Column isFlexible>
          <AppText variant="overline" color={isDone ? 'tertiary' : KIND_COLORS[kind]}>
            {t(`kinds.${kind}`)}
          </AppText>
          <AppText variant="label" color={isDone ? 'tertiary' : 'text'}>
            {taskText}
          </AppText>
          <AppText variant="small" color={isDone ? 'tertiary' : 'secondary'}>
            {reasonText}
          </AppText>
        </Column>
        {path && <Icon name="chevron-forward" size={18} color="tertiary" />}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center', marginLeft: -spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
