import { computeItemNutrients, type ReviewItem } from '@tarelka/core/diary/capture/mealReview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

interface ReviewItemRowProps {
  item: ReviewItem;
  onEdit: () => void;
  onRemovedChange: (isRemoved: boolean) => void;
}

export function ReviewItemRow({ item, onEdit, onRemovedChange }: ReviewItemRowProps): ReactElement {
  const { t } = useTranslation('capture');
  const { language, formatAmount, formatGrams, formatKcal } = useFormatters();
  const name = item.food.name[language];

  if (item.isRemoved) {
    return (
      <Row style={styles.row}>
        <AppText color="tertiary" isFlexible style={styles.removedName}>
          {name}
        </AppText>
        <IconButton
          icon="arrow-undo-outline"
          label={t('review.restore', { name })}
          onPress={() => onRemovedChange(false)}
        />
      </Row>
    );
  }

  const nutrients = computeItemNutrients(item);
  const amount = formatAmount(item.amount);
  return (
    <Row gap="xs" testID="review-item" style={styles.row}>
      <Touchable accessibilityHint={t('review.editHint')} onPress={onEdit} style={styles.content}>
        <Row align="flex-start">
          <AppText variant="label" isFlexible>
            {name}
          </AppText>
          <AppText variant="subtitle" isNumeric>
            {formatKcal(nutrients.kcal)}
          </AppText>
        </Row>
        <AppText variant="smallStrong" color="accent" isNumeric>
          {amount}
          {!item.isAmountStated && (
            <AppText variant="small" color="tertiary">
              {` · ${t('review.typicalPortion')}`}
            </AppText>
          )}
        </AppText>
        <AppText variant="caption" color="secondary" isNumeric>
          {t('review.macros', {
            protein: formatGrams(nutrients.protein),
            carbs: formatGrams(nutrients.carbs),
            fat: formatGrams(nutrients.fat),
          })}
        </AppText>
        {item.confidence === 'low' && (
          <Tag
            color="warning"
            icon="help-circle-outline"
            label={
              item.text ? t('review.closestMatch', { text: item.text }) : t('review.uncertain')
            }
          />
        )}
      </Touchable>
      <IconButton
        icon="close"
        color="tertiary"
        label={t('review.remove', { name })}
        onPress={() => onRemovedChange(true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  removedName: { textDecorationLine: 'line-through' },
});
