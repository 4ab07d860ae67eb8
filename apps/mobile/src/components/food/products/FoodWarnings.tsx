import type { Product } from '@tarelka/core/food/products/product';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';

export interface FoodWarningsProps {
  food: Pick<Product, 'id' | 'name'> & Partial<Product>;
}

/** The avoid list belongs to the cooking area, so the root layout supplies its notice. */
export const AvoidNoticeContext = createContext<(props: FoodWarningsProps) => ReactNode>(
  () => null,
);

/** What the user should know before logging `food`; usually nothing. */
export function FoodWarnings({ food }: FoodWarningsProps): ReactElement {
  const { t } = useTranslation('products');
  const renderAvoidNotice = useContext(AvoidNoticeContext);
  return (
    <>
      {renderAvoidNotice({ food })}
      {food.warning && <Notice tone="warning" message={t(`warnings.${food.warning}`)} />}
    </>
  );
}
