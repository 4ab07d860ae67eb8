import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useIsMealLogged } from '../../../hooks/cooking/planning/useIsMealLogged';
import { useAction } from '../../../hooks/platform/common/useAction';
import { logPlannedMeal } from '../../../stores/cooking/planning/serveActions';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';

/** Logs the suggested portion with one tap, then shows that it is logged. */
export function LogMealButton({ meal }: { meal: PlannedMeal }): ReactElement {
  const { t } = useTranslation('planning');
  const logging = useAction(() => logPlannedMeal(meal));
  return useIsMealLogged(meal) ? (
    <View accessible role="img" aria-label={t('logged')} style={styles.status}>
      <Icon name="checkmark-circle" size={24} color="success" />
    </View>
  ) : (
    <IconButton
      icon="add-circle-outline"
      label={t('log', { title: meal.recipe.title })}
      onPress={logging.run}
    />
  );
}

const styles = StyleSheet.create({ status: { width: MIN_TOUCH_SIZE, alignItems: 'center' } });
