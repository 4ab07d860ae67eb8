import type { Food } from '@tarelka/core/food/foods/food';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { SearchField } from '../../ui/TextField';

const RESULT_COUNT = 15;

interface FoodPickerSheetProps {
  title: string;
  initialQuery?: string;
  /** The sheet stays open until the caller stops rendering it. */
  onSelect: (food: Food) => unknown;
  onClose: () => void;
}

export function FoodPickerSheet({
  title,
  initialQuery = '',
  onSelect,
  onClose,
}: FoodPickerSheetProps): ReactElement {
  const { t } = useTranslation('addFood');
  const { language, formatKcal } = useFormatters();
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query.trim());
  const lookupQuery = useFoodLookup();
  const foods = useMemo(
    () => lookupQuery.data?.searchFoods(deferredQuery, RESULT_COUNT) ?? [],
    [lookupQuery, deferredQuery],
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={t('searchFoods')} autoFocus value={query} onChangeText={setQuery} />
      {/* A constant height keeps the field in place while the results change. */}
      <Column style={{ minHeight: useWindowDimensions().height * 0.8 }}>
        <QueryView query={lookupQuery}>
          {() =>
            foods.length === 0 ? (
              <AppText color="secondary">
                {t(deferredQuery ? 'noResults.message' : 'pickerHint')}
              </AppText>
            ) : (
              <ListGroup>
                {foods.map((food) => (
                  <ListRow
                    key={food.id}
                    leading={<FoodIcon name={food.name} />}
                    title={food.name[language]}
                    subtitle={t('per100g', { kcal: formatKcal(food.per100g.kcal) })}
                    trailing={null}
                    onPress={() => onSelect(food)}
                  />
                ))}
              </ListGroup>
            )
          }
        </QueryView>
      </Column>
    </Sheet>
  );
}
