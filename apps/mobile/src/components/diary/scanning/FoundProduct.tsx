import { createFoodDraft, type DiarySection } from '@tarelka/core/diary/entries/entry';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import type { Product } from '@tarelka/core/food/products/product';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelEntryRoute } from '../../../hooks/diary/scanning/labelEntry';
import { useAmountInput } from '../../../hooks/food/foods/useAmountInput';
import { useProductAttribution } from '../../../hooks/food/products/useProductAttribution';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { logEntries } from '../../../stores/diary/entries/diaryStore';
import { AmountFields } from '../../food/foods/AmountFields';
import { AllergenList } from '../../food/products/AllergenList';
import { FoodWarnings } from '../../food/products/FoodWarnings';
import { ProductReportForm } from '../../food/products/ProductReportForm';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { ScreenBody } from '../../ui/Screen';
import { EntryNutrientSummary } from '../entries/EntryNutrientSummary';

interface FoundProductProps {
  product: Product;
  section: DiarySection;
  onScanAgain: () => void;
}

export function FoundProduct({ product, section, onScanAgain }: FoundProductProps): ReactElement {
  const { t } = useTranslation(['barcode', 'diary']);
  const { language, formatKcal } = useFormatters();
  const attribution = useProductAttribution([product]);
  const input = useAmountInput(product.defaultAmount);
  const { barcode } = product;
  const draft = input.amount && createFoodDraft(product, input.amount, 'barcode');
  const grams = getAmountGrams(input.amount ?? product.defaultAmount);
  // An unchanged amount follows the corrected serving.
  const quantity = grams === getAmountGrams(product.defaultAmount) ? '' : String(grams);
  const saveEntry = useAction(async () => {
    if (!draft) return;
    await logEntries([{ ...draft, ...section }]);
    navigateBack();
  });
  const energyText = t(product.densityGPerMl ? 'product.per100ml' : 'product.per100g', {
    kcal: formatKcal(product.per100g.kcal),
  });

  return (
    <ScreenBody
      footer={
        <Button
          label={t(`diary:addTo.${section.meal}`)}
          isBusy={saveEntry.isPending}
          isDisabled={!draft}
          onPress={saveEntry.run}
        />
      }
    >
      <Row align="flex-start">
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="title" numberOfLines={3}>
            {product.name[language]}
          </AppText>
          <AppText variant="small" color="secondary">
            {product.source === 'user' ? `${energyText} · ${t('product.own')}` : energyText}
          </AppText>
        </Column>
        <IconButton
          variant="secondary"
          icon="scan-outline"
          label={t('scanAgain')}
          onPress={onScanAgain}
        />
      </Row>
      <FoodWarnings food={product} />
      <AmountFields input={input} food={product} autoFocus onSubmit={saveEntry.run} />
      <EntryNutrientSummary entry={draft} />
      <AllergenList food={product} />
      {barcode ? (
        <Button
          variant="text"
          icon="create-outline"
          label={t('product.correct')}
          onPress={() => router.replace(getLabelEntryRoute(section, { barcode, quantity }))}
        />
      ) : null}
      {barcode && product.source !== 'user' ? <ProductReportForm barcode={barcode} /> : null}
      {attribution ? (
        <AppText variant="caption" color="tertiary" align="center">
          {attribution}
        </AppText>
      ) : null}
    </ScreenBody>
  );
}
