import {
  createRowDraft,
  isAmountQuestion,
  listAmountAnswers,
  listFoodAnswers,
  selectRowFood,
  type FoodRow,
  type LoggableRow,
} from '@tarelka/core/diary/capture/reviewRows';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { isMeasureUnit } from '@tarelka/core/food/foods/foodUnits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

interface AnswerProps<AnsweredRow> {
  row: AnsweredRow;
  onChange: (row: LoggableRow) => void;
}

function computeRowKcal(row: LoggableRow): number {
  return createRowDraft(row).content.nutrients.kcal;
}

/** Each chip shows a count of the row's unit above its mass, or only a mass or volume. */
function AmountChips({ row, onChange }: AnswerProps<FoodRow>): ReactElement[] {
  const { colors } = useTheme();
  const { formatAmount, formatGrams, formatKcal, formatNumber } = useFormatters();
  const formatCount = (count: number): string =>
    count % 1 === 0.5 ? `${Math.floor(count) || ''}½` : formatNumber(count, 2);
  return listAmountAnswers(row).map((answer) => {
    const { amount } = answer;
    const isCurrent = amount.quantity === row.amount.quantity;
    const isCounted = !isMeasureUnit(amount.unit);
    return (
      <Touchable
        key={amount.quantity}
        aria-label={`${formatAmount(amount)} · ${formatKcal(computeRowKcal(answer))}`}
        onPress={() => onChange(answer)}
        style={[styles.amountChip, { borderColor: isCurrent ? colors.accent : colors.border }]}
      >
        <AppText variant="smallStrong" color={isCurrent ? 'accent' : 'text'}>
          {isCounted ? formatCount(amount.quantity) : formatAmount(amount)}
        </AppText>
        {isCounted && (
          <AppText variant="caption" color="secondary">
            {formatGrams(Math.round(getAmountGrams(amount)))}
          </AppText>
        )}
      </Touchable>
    );
  });
}

function FoodChips({ row, onChange }: AnswerProps<LoggableRow>): ReactElement {
  const { t } = useTranslation('capture');
  const { language, formatKcal } = useFormatters();
  return (
    <>
      <Chip
        icon="checkmark"
        label={t('review.confirm')}
        onPress={() =>
          onChange(row.kind === 'food' ? selectRowFood(row, row) : { ...row, needsReview: false })
        }
      />
      {listFoodAnswers(row).map((answer) => (
        <Chip
          key={answer.food.id}
          label={`${answer.food.name[language]} · ${formatKcal(computeRowKcal(answer))}`}
          onPress={() => onChange(answer)}
        />
      ))}
    </>
  );
}

/** The one-tap answers to the mark of `row`: amounts when its food is certain, and otherwise foods. */
export function ReviewAnswers({ row, onChange }: AnswerProps<LoggableRow>): ReactElement {
  return (
    <Row isWrapping align="stretch" testID="review-answers" style={styles.answers}>
      {row.kind === 'food' && isAmountQuestion(row) ? (
        <AmountChips row={row} onChange={onChange} />
      ) : (
        <FoodChips row={row} onChange={onChange} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  amountChip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
