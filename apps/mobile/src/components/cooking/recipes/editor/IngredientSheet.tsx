import type { RecipeIngredient } from '@tarelka/core/cooking/recipes/recipe';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { parseIngredientLine } from '@tarelka/core/food/parsing/parseIngredientLine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIngredientInput } from '../../../../hooks/cooking/recipes/useIngredientInput';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useCatalogQuery } from '../../../../stores/food/catalog/catalogStore';
import { FoodPickerSheet } from '../../../diary/addFood/FoodPickerSheet';
import { Button, IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { ListGroup, ListRow } from '../../../ui/List';
import { QueryView } from '../../../ui/QueryView';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';

interface IngredientSheetProps {
  ingredient: RecipeIngredient;
  index: number;
  ingredientCount: number;
  onChange: (ingredient: RecipeIngredient) => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
  onClose: () => void;
}

function IngredientForm({
  catalog,
  ingredient,
  index,
  ingredientCount,
  onChange,
  onMove,
  onRemove,
  onClose,
}: IngredientSheetProps & { catalog: Catalog }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { language } = useFormatters();
  const input = useIngredientInput(ingredient, catalog, onChange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { food } = ingredient;
  return (
    <>
      <TextField label={t('ingredient.line')} {...input.line} />
      <ListGroup>
        <ListRow
          testID="ingredient-food"
          icon={food ? 'nutrition-outline' : 'search'}
          iconColor={food ? 'accent' : 'warning'}
          title={food?.name[language] ?? t('ingredient.chooseFood')}
          subtitle={t('ingredient.food')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <TextField
        label={t('ingredient.grams')}
        hint={t('ingredient.gramsHint')}
        suffix={t('common:units.g')}
        inputMode="decimal"
        {...input.grams}
      />
      <TextField
        label={t('ingredient.share')}
        hint={t('ingredient.shareHint')}
        inputMode="decimal"
        {...input.share}
      />
      <TextField label={t('ingredient.section')} maxLength={200} {...input.section} />
      <Row>
        <IconButton
          variant="secondary"
          icon="arrow-up"
          label={t('editor.moveUp')}
          isDisabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          variant="secondary"
          icon="arrow-down"
          label={t('editor.moveDown')}
          isDisabled={index === ingredientCount - 1}
          onPress={() => onMove(1)}
        />
        <IconButton
          variant="destructive"
          icon="trash-outline"
          label={t('common:actions.remove')}
          onPress={onRemove}
        />
        <Button
          label={t('common:actions.done')}
          isDisabled={Boolean(input.line.error ?? input.grams.error ?? input.share.error)}
          isFlexible
          onPress={onClose}
        />
      </Row>
      {isPickerOpen && (
        <FoodPickerSheet
          title={t('ingredient.chooseFood')}
          initialQuery={parseIngredientLine(ingredient.line).name}
          onSelect={(pickedFood) => {
            input.selectFood(pickedFood);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Corrects the line, food, mass and eaten share of one ingredient. */
export function IngredientSheet(props: IngredientSheetProps): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Sheet
      title={t('ingredient.title', { number: props.index + 1, total: props.ingredientCount })}
      onClose={props.onClose}
    >
      <QueryView query={useCatalogQuery()}>
        {(catalog) => <IngredientForm catalog={catalog} {...props} />}
      </QueryView>
    </Sheet>
  );
}
