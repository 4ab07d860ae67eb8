import {
  assignEatenShare,
  assignIngredientFood,
  reviseIngredientLine,
  splitRevisedIngredient,
} from '@tarelka/core/cooking/recipes/ingredientLines';
import {
  ingredientLineSchema,
  RECIPE_GRAMS_RANGE,
  type RecipeIngredient,
} from '@tarelka/core/cooking/recipes/recipe';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import type { Food } from '@tarelka/core/food/foods/food';
import { nameSchema } from '@tarelka/core/platform/common/language';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createOptionalNumberFieldSchema,
  createTextFieldSchema,
} from '../../platform/common/formSchemas';
import { useFormatters } from '../../platform/common/useFormatters';

const lineFieldSchema = createTextFieldSchema(ingredientLineSchema);
const gramsFieldSchema = createOptionalNumberFieldSchema(RECIPE_GRAMS_RANGE);
const percentFieldSchema = createOptionalNumberFieldSchema({ min: 0, max: 100 });

interface TextInputState {
  value: string;
  placeholder?: string;
  hint?: string;
  error?: string;
  onChangeText: (text: string) => void;
}

interface IngredientInput extends Record<'line' | 'grams' | 'share' | 'section', TextInputState> {
  selectFood: (food: Food) => void;
}

/** The fields of one ingredient. Each valid edit goes to `onChange` at once, so closing loses none. */
export function useIngredientInput(
  ingredient: RecipeIngredient,
  catalog: Catalog,
  onChange: (ingredient: RecipeIngredient) => void,
): IngredientInput {
  const { t } = useTranslation('recipes');
  const { language, formatInputNumber } = useFormatters();
  const [lineText, setLineText] = useState(ingredient.line);
  const [sectionText, setSectionText] = useState(ingredient.section ?? '');
  /** Null shows the mass that was derived from the line. */
  const [gramsText, setGramsText] = useState<string | null>(null);
  const percentText = formatInputNumber(roundTo(100 * (ingredient.eaten?.share ?? 1), 1));
  const isNutrientShare = ['rendered', 'evaporated'].includes(ingredient.eaten?.reason ?? '');
  /** Empty leaves the share to `applyCookingMethod`. */
  const [shareText, setShareText] = useState(
    ingredient.eaten?.reason === 'manual' ? percentText : '',
  );
  /** Line edits start from the latest correction, which a half-typed line would otherwise reset. */
  const correctedIngredient = useRef(ingredient);

  function applyCorrection(corrected: RecipeIngredient): void {
    correctedIngredient.current = corrected;
    onChange(corrected);
  }

  return {
    line: {
      value: lineText,
      hint:
        splitRevisedIngredient(ingredient, { catalog, language }).length > 1
          ? t('ingredient.splitHint')
          : undefined,
      error: lineFieldSchema.safeParse(lineText).error?.issues[0]?.message,
      onChangeText(text) {
        setLineText(text);
        const { data: line } = lineFieldSchema.safeParse(text);
        if (line === undefined) return;
        setGramsText(null);
        onChange(reviseIngredientLine(correctedIngredient.current, line, { catalog, language }));
      },
    },
    grams: {
      value: gramsText ?? formatInputNumber(ingredient.grams),
      error: gramsFieldSchema.safeParse(gramsText ?? '').error?.issues[0]?.message,
      onChangeText(text) {
        setGramsText(text);
        const { data: grams } = gramsFieldSchema.safeParse(text);
        applyCorrection({ ...ingredient, grams: grams ?? null, isUncertain: false });
      },
    },
    share: {
      value: shareText,
      placeholder: isNutrientShare ? undefined : percentText,
      error: percentFieldSchema.safeParse(shareText).error?.issues[0]?.message,
      onChangeText(text) {
        setShareText(text);
        const { data: percent } = percentFieldSchema.safeParse(text);
        if (percent !== undefined)
          applyCorrection(
            assignEatenShare(ingredient, percent && percent / 100, { catalog, language }),
          );
      },
    },
    section: {
      value: sectionText,
      onChangeText(text) {
        setSectionText(text);
        applyCorrection({ ...ingredient, section: nameSchema.safeParse(text).data ?? null });
      },
    },
    selectFood(food) {
      const assigned = assignIngredientFood(ingredient, food, catalog);
      applyCorrection(gramsText === null ? assigned : { ...assigned, grams: ingredient.grams });
    },
  };
}
