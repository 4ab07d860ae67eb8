import { interpretTerm } from '@tarelka/core/cooking/household/interpretTerm';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TermList } from '../../../hooks/cooking/household/useTermForm';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';

const MAX_NAMED_FOOD_COUNT = 3;

/** A typed term and what it was understood as. */
export function TypedTermRow({
  list: { kind, onAdd, onRemove },
  text,
}: {
  list: TermList;
  text: string;
}): ReactElement {
  const { t } = useTranslation('household');
  const { language } = useFormatters();
  const catalog = useCatalog();
  const meaning = useMemo(
    () => catalog && interpretTerm({ text }, catalog, kind === 'like' ? 'like' : 'avoid'),
    [text, catalog, kind],
  );
  const names = meaning && [
    ...meaning.groups.map((group) =>
      t('terms.group', { name: meaning.exemptFoodIds ? text : t(`presets.${group}`) }),
    ),
    ...meaning.foods.map((food) => food.name[language]),
  ];
  const isUnknown = names?.length === 0;

  function describeNames(allNames: readonly string[]): string {
    if (allNames.length === 0) return t(`${kind}.unknown`);
    const count = allNames.length - MAX_NAMED_FOOD_COUNT;
    const list = allNames.slice(0, MAX_NAMED_FOOD_COUNT).join(' · ');
    return count > 0 ? t('terms.meaningWithMore', { list, count }) : t('terms.meaning', { list });
  }

  async function removeWithUndo(): Promise<void> {
    await onRemove({ text });
    showToast({ message: t('terms.removed', { text }), onUndo: async () => onAdd([{ text }]) });
  }

  return (
    <Row testID="typed-term">
      <Column gap="xs" isFlexible>
        <AppText variant="label">{text}</AppText>
        <AppText variant="small" color={isUnknown && kind === 'avoid' ? 'warning' : 'secondary'}>
          {names && describeNames(names)}
        </AppText>
      </Column>
      <IconButton
        icon="close"
        color="secondary"
        label={t('terms.remove', { text })}
        onPress={removeWithUndo}
      />
    </Row>
  );
}
