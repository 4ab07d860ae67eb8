import { convertLabelToNutrition } from '@tarelka/core/food/foods/customFood';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import { renderPhoto } from '@tarelka/dev-fakes/labels/renderPhoto';
import { LABEL_LAYOUTS, SAMPLE_FOOD } from '@tarelka/dev-fakes/labels/sampleLabels';
import { saveImage } from '@tarelka/server/modules/platform/media/service';
import type { SeedContext } from './seedContext';

/** A custom food with the photo of its label. */
export async function seedLabel({ server, demoUser }: SeedContext): Promise<void> {
  const { blocks, expected } = LABEL_LAYOUTS.european(SAMPLE_FOOD);
  const nutrition = convertLabelToNutrition({
    basis: 'per100g',
    energyUnit: 'kcal',
    isFiberSeparate: true,
    servingSize: SAMPLE_FOOD.servingSize,
    values: { ...expected, fiber: SAMPLE_FOOD.fiber, sugar: null },
  });
  const photoMediaId = await saveImage(
    server.context,
    demoUser.id,
    await renderPhoto(blocks, { rotationDegrees: 2 }),
  );
  await demoUser.saveRecords('customFoods', [
    { name: createUntranslatedText('Farm shop muesli'), barcode: null, nutrition, photoMediaId },
  ]);
}
