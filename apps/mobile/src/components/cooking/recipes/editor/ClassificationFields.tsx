import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecipeForm } from '../../../../hooks/cooking/recipes/recipeFormSchema';
import { Section } from '../../../ui/Card';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';

interface ClassificationFieldsProps {
  form: RecipeForm;
  /** Only the author of a recipe may change its collection. */
  isMovable: boolean;
}

/** The meal types and the collection. */
export function ClassificationFields({
  form: { control },
  isMovable,
}: ClassificationFieldsProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { field: meals } = useController({ control, name: 'meals' });
  const { field: collection } = useController({ control, name: 'collection' });
  return (
    <>
      <Section title={t('editor.meals')}>
        <Row isWrapping>
          {MEALS.map((meal) => (
            <Chip
              key={meal}
              label={t(`common:meals.${meal}`)}
              isSelected={meals.value.includes(meal)}
              onPress={() =>
                meals.onChange(
                  MEALS.filter((item) => meals.value.includes(item) !== (item === meal)),
                )
              }
            />
          ))}
        </Row>
      </Section>
      {isMovable && (
        <Section title={t('collections.label')}>
          <ChipGroup
            label={t('collections.label')}
            options={[
              { value: 'personal', label: t('collections.personal'), icon: 'person-outline' },
              { value: 'family', label: t('collections.family'), icon: 'people-outline' },
            ]}
            value={collection.value}
            onChange={collection.onChange}
          />
        </Section>
      )}
    </>
  );
}
