import {
  createRowDraft,
  isAmountQuestion,
  type LoggableRow,
} from '@tarelka/core/diary/capture/reviewRows';
import { hasTypicalValues } from '@tarelka/core/food/foods/typicalValues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useEntryNameFormatter } from '../../../hooks/diary/entries/useEntryNameFormatter';
import { useSectionFormatter } from '../../../hooks/diary/entries/useSectionFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { ReviewAnswers } from './ReviewAnswers';

interface RowProps {
  row: LoggableRow;
  onChange: (row: LoggableRow) => void;
}

/** Says what a marked row was counted as, or where an unmarked row's figures come from. */
function RowTag({ row }: Pick<RowProps, 'row'>): ReactElement | null {
  const { t } = useTranslation('capture');
  const { language } = useFormatters();
  const formatSection = useSectionFormatter();
  if (row.kind === 'draft' && row.replacedRow) {
    const label = t('review.menuMatch', { text: row.text });
    return (
      <Tag
        color={row.needsReview ? 'warning' : 'secondary'}
        icon="restaurant-outline"
        label={label}
      />
    );
  }
  if (row.kind === 'food' && isAmountQuestion(row))
    return <Tag color="warning" icon="help-circle-outline" label={t('review.checkAmount')} />;
  if (row.needsReview) {
    const label =
      row.kind === 'food' && row.phrase
        ? t('review.countedAs', { name: row.food.name[language] })
        : t('review.uncertain');
    return <Tag color="warning" icon="help-circle-outline" label={label} />;
  }
  if (row.kind === 'draft') {
    return row.copiedSection ? (
      <Tag
        icon="copy-outline"
        label={t('review.copiedFrom', { section: formatSection(row.copiedSection) })}
      />
    ) : (
      <Tag icon="create-outline" label={t('review.statedFigures')} />
    );
  }
  if (row.origin === 'correction')
    return <Tag icon="bookmark-outline" label={t('review.remembered')} />;
  return row.food.source === 'ai' ? (
    <Tag icon="sparkles-outline" label={t('review.modelNutrients')} />
  ) : null;
}

export function ReviewItemRow({
  row,
  onEdit,
  onChange,
}: RowProps & { onEdit: () => void }): ReactElement {
  const { t } = useTranslation(['capture', 'addFood']);
  const { formatAmount, formatGrams, formatKcal } = useFormatters();
  const formatEntryName = useEntryNameFormatter();
  const draft = createRowDraft(row);
  const name = formatEntryName(draft);
  const { portion, nutrients } = draft.content;

  if (row.isRemoved) {
    return (
      <Row style={styles.row}>
        <AppText color="tertiary" isFlexible style={styles.removedName}>
          {name}
        </AppText>
        <IconButton
          icon="arrow-undo-outline"
          label={t('review.restore', { name })}
          onPress={() => onChange({ ...row, isRemoved: false })}
        />
      </Row>
    );
  }

  const content = (
    <>
      <FoodIcon name={row.kind === 'food' ? row.food.name : draft.name} />
      <Column gap="xs" isFlexible>
        <Row align="flex-start" justify="space-between" isWrapping style={styles.titleRow}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="subtitle" isNumeric>
            {formatKcal(nutrients.kcal)}
          </AppText>
        </Row>
        <RowTag row={row} />
        {portion && (
          <AppText variant="smallStrong" color="accent" isNumeric>
            {formatAmount(portion.amount)}
            {row.kind === 'food' && !row.statedAmount && !row.isAmountEdited && (
              <AppText variant="small" color="tertiary">
                {` · ${t('review.typicalPortion')}`}
              </AppText>
            )}
          </AppText>
        )}
        <AppText variant="caption" color="secondary" isNumeric>
          {t('review.macros', {
            protein: formatGrams(nutrients.protein),
            carbs: formatGrams(nutrients.carbs),
            fat: formatGrams(nutrients.fat),
          })}
          {row.kind === 'food' && hasTypicalValues(row.food) && ` · ${t('addFood:typicalValues')}`}
        </AppText>
      </Column>
    </>
  );
  return (
    <View testID="review-item">
      <Row gap="xs" style={styles.row}>
        {portion ? (
          <Touchable
            accessibilityHint={t('review.editHint')}
            onPress={onEdit}
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        <IconButton
          icon="close"
          color="tertiary"
          label={t('review.remove', { name })}
          onPress={() => onChange({ ...row, isRemoved: true })}
        />
      </Row>
      {row.needsReview && <ReviewAnswers row={row} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  titleRow: { rowGap: 0 },
  // On a narrow screen the energy wraps below the name instead of splitting a long word.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  removedName: { textDecorationLine: 'line-through' },
});
