import type { LineOrigin } from '@tarelka/core/cooking/shopping/listLines';
import type { ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useStockFormatter } from '../../../hooks/cooking/pantry/useStockFormatter';
import { useAmountFormatter } from '../../../hooks/cooking/shopping/useAmountFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';

/** The recipe lines behind a row of the list, as they were written, with what each adds to it. */
export function ItemOrigins({ item }: { item: ShoppingItem }): ReactElement {
  const { language } = useFormatters();
  const formatAmounts = useAmountFormatter();
  const formatStock = useStockFormatter();
  const massUnit = item.amounts.find(({ measure }) => measure === 'g')?.unit;

  function formatShare({ product, measure, quantity }: LineOrigin): string {
    if (measure === 'g') return formatStock(product, quantity, massUnit);
    return measure ? formatAmounts([{ measure, quantity, unit: null }]) : '';
  }

  return (
    <ListGroup testID="item-origins">
      {item.origins.map((origin, index) => {
        const { line = {}, recipeName } = origin;
        const text = line[language] ?? Object.values(line)[0];
        return (
          <Row key={index} style={styles.row}>
            <Column isFlexible>
              <AppText variant="smallStrong">{recipeName[language]}</AppText>
              {text ? (
                <AppText variant="small" color="secondary">
                  {text}
                </AppText>
              ) : null}
            </Column>
            <AppText variant="smallStrong" color="secondary" isNumeric>
              {formatShare(origin)}
            </AppText>
          </Row>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
