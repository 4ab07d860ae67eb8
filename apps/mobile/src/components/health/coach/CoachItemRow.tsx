import type { CoachItem, CoachKind } from '@tarelka/core/health/coach/coachItem';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../../constants/theme';
import { useCoachText } from '../../../hooks/health/coach/useCoachText';
import {
  storeCoachPlan,
  toggleCoachItem,
  type CoachPlan,
} from '../../../stores/health/coach/coachStore';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

const KIND_COLORS: Record<CoachKind, ColorName> = { move: 'fat', food: 'carbs', habit: 'fiber' };

function getActionPath({ date, suggestion: { action } }: CoachItem): string {
  if (action.type === 'workout') return `/workouts/${encodeURIComponent(action.workoutId)}`;
  if (action.type === 'walk') return `/activities/new?minutes=${action.minutes}`;
  if (action.type === 'addFood') return action.meal ? `/add-food?meal=${action.meal}` : '/add-food';
  return {
    workouts: '/health?section=workouts',
    diary: '/diary',
    plan: '/plan?view=week',
    review: `/review?date=${date}`,
    logWeight: '/progress?action=logWeight',
    reminders: '/reminders',
    sleep: '/health/metric/sleep',
  }[action.type];
}

export function CoachItemRow({ plan, item }: { plan: CoachPlan; item: CoachItem }): ReactElement {
  const { t } = useTranslation('coach');
  const { taskText, reasonText } = useCoachText(item.suggestion);
  const { kind } = item.suggestion;

  function openAction(): Promise<void> {
    router.navigate(getActionPath(item));
    return storeCoachPlan(plan);
  }

  return (
    <Row gap="xs" testID={`coach-${kind}`}>
      <Touchable
        role="checkbox"
        aria-checked={item.done}
        aria-label={taskText}
        onPress={() => toggleCoachItem(plan, item)}
        style={styles.checkbox}
      >
        <Icon
          name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={item.done ? 'success' : 'tertiary'}
        />
      </Touchable>
      <Touchable onPress={openAction} style={styles.content}>
        <Column isFlexible>
          <AppText variant="overline" color={item.done ? 'tertiary' : KIND_COLORS[kind]}>
            {t(`kinds.${kind}`)}
          </AppText>
          <AppText variant="label" color={item.done ? 'tertiary' : 'text'}>
            {taskText}
          </AppText>
          <AppText variant="small" color={item.done ? 'tertiary' : 'secondary'}>
            {reasonText}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="tertiary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center', marginLeft: -spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
