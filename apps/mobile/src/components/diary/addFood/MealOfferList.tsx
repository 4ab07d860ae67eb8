import type { MealOffer } from '@tarelka/core/diary/addFood/mealOffers';
import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import type { SavedMeal } from '@tarelka/core/diary/entries/savedMeal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfferFormatter } from '../../../hooks/diary/addFood/useOfferFormatter';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { EditSavedMealSheet } from '../entries/SavedMealSheet';

const INITIAL_ROW_COUNT = 3;
const OFFER_ICONS = {
  saved: 'bookmark-outline',
  yesterday: 'repeat-outline',
  frequent: 'layers-outline',
} as const;

export type LogDrafts = (...drafts: EntryDraft[]) => Promise<void>;

/** Meals that log with one tap; a tap on the name of a saved one edits it. */
export function MealOfferList({
  offers,
  onLog,
}: {
  offers: readonly MealOffer[];
  onLog: LogDrafts;
}): ReactElement | null {
  const { t } = useTranslation('addFood');
  const formatOffer = useOfferFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedMeal, setEditedMeal] = useState<SavedMeal | null>(null);
  if (offers.length === 0 && !editedMeal) return null;
  const shownOffers = isExpanded ? offers : offers.slice(0, INITIAL_ROW_COUNT);
  return (
    <Section title={t('offers.title')}>
      <ListGroup>
        {shownOffers.map((offer) => {
          const { title, foods, kcal } = formatOffer(offer);
          return (
            <ListRow
              key={offer.id}
              testID="meal-option"
              icon={OFFER_ICONS[offer.kind]}
              title={title}
              subtitle={`${kcal} · ${foods}`}
              onPress={offer.kind === 'saved' ? () => setEditedMeal(offer.savedMeal) : undefined}
              trailing={
                <IconButton
                  variant="secondary"
                  color="accent"
                  icon="add"
                  isRepeatable={false}
                  label={t('addItem', { name: title })}
                  onPress={() => onLog(...offer.drafts)}
                />
              }
            />
          );
        })}
      </ListGroup>
      {shownOffers.length < offers.length && (
        <Button variant="text" label={t('showMore')} onPress={() => setIsExpanded(true)} />
      )}
      {editedMeal && (
        <EditSavedMealSheet savedMeal={editedMeal} onClose={() => setEditedMeal(null)} />
      )}
    </Section>
  );
}
