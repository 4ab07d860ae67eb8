import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRecipePortion,
  type PortionMeasure,
} from '../../../../hooks/cooking/recipes/useRecipePortion';
import { useSectionParameters } from '../../../../hooks/diary/entries/useSectionParameters';
import { useAction } from '../../../../hooks/platform/common/useAction';
import { updateRecipe } from '../../../../stores/cooking/recipes/recipeActions';
import { logEntries } from '../../../../stores/diary/entries/diaryStore';
import { EntryNutrientSummary } from '../../../diary/entries/EntryNutrientSummary';
import { SectionFields } from '../../../diary/entries/SectionFields';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';

export function LogRecipeSheet({
  recipe,
  onClose,
}: {
  recipe: Recipe;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const [measure, setMeasure] = useState<PortionMeasure>('servings');
  const [section, setSection] = useState(useSectionParameters());
  const { draft, weighedGrams, ...fields } = useRecipePortion(recipe, measure);
  const log = useAction(async () => {
    if (!draft) return;
    if (weighedGrams && recipe.collection !== 'bundled')
      await updateRecipe(recipe.id, { cookedGrams: weighedGrams });
    await logEntries([{ ...draft, ...section }]);
    onClose();
  });
  return (
    <Sheet title={t('log.title')} onClose={onClose}>
      <SegmentedControl
        label={t('log.measure')}
        options={[
          { value: 'servings', label: t('servings') },
          { value: 'weight', label: t('log.byWeight') },
        ]}
        value={measure}
        onChange={setMeasure}
      />
      {measure === 'servings' ? (
        <TextField label={t('log.servingCount')} {...fields.servingsField} />
      ) : (
        <>
          <Row align="flex-start" gap="md">
            <TextField
              label={t('log.portionGrams')}
              suffix={t('common:units.g')}
              isFlexible
              {...fields.portionGramsField}
            />
            <TextField
              label={t('log.dishGrams')}
              suffix={t('common:units.g')}
              isFlexible
              {...fields.dishGramsField}
            />
          </Row>
          <AppText variant="small" color="tertiary">
            {t('log.dishGramsHint')}
          </AppText>
        </>
      )}
      <EntryNutrientSummary
        entry={draft}
        caption={draft?.isEstimate ? t('log.partial') : undefined}
      />
      <SectionFields value={section} onChange={setSection} />
      <Button
        label={t('log.submit')}
        isDisabled={!draft}
        isBusy={log.isPending}
        onPress={log.run}
      />
    </Sheet>
  );
}
