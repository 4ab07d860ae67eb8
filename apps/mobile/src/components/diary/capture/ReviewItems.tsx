import {
  createAddedRow,
  groupRowsBySection,
  hasStatedSlot,
  type ReviewDestination,
} from '@tarelka/core/diary/capture/mealReview';
import {
  getRowPhrase,
  selectRowFood,
  setRowAmount,
  type ReviewRow,
} from '@tarelka/core/diary/capture/reviewRows';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { EditableReview } from '../../../hooks/diary/capture/useParsedReview';
import { useSectionFormatter } from '../../../hooks/diary/entries/useSectionFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AmountSheet } from '../../food/foods/AmountSheet';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/List';
import { FoodPickerSheet } from '../addFood/FoodPickerSheet';
import { ReviewItemRow } from './ReviewItemRow';
import { ReviewItemSheet } from './ReviewItemSheet';
import { UnresolvedPhrase } from './UnresolvedPhrase';

interface ReviewItemsProps {
  review: EditableReview;
  destination: ReviewDestination;
  /** True when the screen's header names the section of all rows. */
  hasCommonSection: boolean;
}

export function ReviewItems({
  review: { rows, skipped, updateRow },
  destination,
  hasCommonSection,
}: ReviewItemsProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { language } = useFormatters();
  const formatSection = useSectionFormatter();
  // A snapshot, so that a refinement does not change the food under an open sheet.
  const [editedRow, setEditedRow] = useState<ReviewRow | null>(null);
  const isGrouped = !hasCommonSection && rows.some(hasStatedSlot);
  const closeSheet = (): void => setEditedRow(null);

  function renderRow(row: ReviewRow): ReactElement {
    const openSheet = (): void => setEditedRow(row);
    if (row.kind === 'unresolved')
      return <UnresolvedPhrase key={row.id} row={row} onPress={openSheet} />;
    return <ReviewItemRow key={row.id} row={row} onEdit={openSheet} onChange={updateRow} />;
  }

  function renderSheet(row: ReviewRow): ReactElement | null {
    if (row.kind === 'food')
      return <ReviewItemSheet initialRow={row} onChange={updateRow} onClose={closeSheet} />;
    if (row.kind === 'unresolved') {
      return (
        <FoodPickerSheet
          title={t('review.addFood')}
          initialQuery={getRowPhrase(row)}
          onSelect={(food) => {
            const resolvedRow = selectRowFood(row, { food });
            updateRow(resolvedRow);
            setEditedRow(resolvedRow);
          }}
          onClose={closeSheet}
        />
      );
    }
    const { portion } = row.draft.content;
    return (
      portion && (
        <AmountSheet
          title={row.draft.name[language]}
          food={null}
          per100g={portion.per100g}
          initialAmount={portion.amount}
          confirmLabel={t('common:actions.done')}
          onConfirm={(amount) => updateRow(setRowAmount(row, amount))}
          onClose={closeSheet}
        />
      )
    );
  }

  return (
    <>
      <ListGroup>
        {groupRowsBySection(rows, destination).flatMap(({ section, rows: sectionRows }) => [
          isGrouped && (
            <AppText
              key={section.date + section.meal}
              role="heading"
              variant="smallStrong"
              color="secondary"
              style={styles.sectionTitle}
            >
              {formatSection(section)}
            </AppText>
          ),
          ...sectionRows.map(renderRow),
        ])}
        <Button
          variant="text"
          icon="add"
          label={t('review.addFood')}
          onPress={() => setEditedRow(createAddedRow(rows))}
        />
      </ListGroup>
      {skipped.length > 0 && (
        <AppText variant="small" color="secondary">
          {t('review.skipped', {
            phrases: skipped.map((text) => t('review.quote', { text })).join(', '),
          })}
        </AppText>
      )}
      {editedRow && renderSheet(editedRow)}
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
