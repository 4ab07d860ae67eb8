import type { WeekContent } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { clearChecked } from '../../../stores/cooking/shopping/itemActions';
import { updateWeekOnList } from '../../../stores/cooking/shopping/sendActions';
import {
  useIsWeekOutdated,
  type ShoppingList,
} from '../../../stores/cooking/shopping/shoppingStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/Progress';
import { StockOfferRow } from '../pantry/StockOfferRow';

function OutdatedWeekNotice({ content }: { content: WeekContent }): ReactElement | null {
  const { t } = useTranslation('shopping');
  const { formatWeekRange } = usePlanFormatters();
  const weekStart = getWeekStart(content.startDate);
  if (!useIsWeekOutdated(content)) return null;
  return (
    <Notice message={t('outdated', { range: formatWeekRange(weekStart, content.startDate) })}>
      <Button label={t('update')} onPress={() => updateWeekOnList(weekStart)} />
    </Notice>
  );
}

export function ListSummary({ items, sources }: ShoppingList): ReactElement {
  const { t } = useTranslation('shopping');
  const checkedCount = items.filter(({ isChecked }) => isChecked).length;
  return (
    <Column gap="sm" style={styles.summary}>
      {sources.map(
        ({ id, content }) =>
          content.kind === 'week' && <OutdatedWeekNotice key={id} content={content} />,
      )}
      <StockOfferRow items={items} sources={sources} />
      {items.length > 0 && (
        <Column>
          <Row justify="space-between" style={styles.counts}>
            <AppText testID="shopping-progress" variant="smallStrong" color="secondary" isNumeric>
              {t('progress', { checked: checkedCount, total: items.length })}
            </AppText>
            {checkedCount > 0 && (
              <Button
                variant="text"
                label={t('clearChecked')}
                onPress={() => clearChecked(items)}
              />
            )}
          </Row>
          <ProgressBar value={checkedCount} max={items.length} color="success" thickness={4} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
  counts: { minHeight: MIN_TOUCH_SIZE },
});
