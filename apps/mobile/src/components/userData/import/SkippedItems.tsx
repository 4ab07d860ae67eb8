import { groupBy } from '@tarelka/core/platform/common/collections';
import type { SkippedItem, SkipReason } from '@tarelka/core/userData/import/importTypes';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';

const PAGE_SIZE = 50;
const MAX_TEXT_LENGTH = 200;

function SkippedItemList({ items }: { items: readonly SkippedItem[] }): ReactElement {
  const { t } = useTranslation('userData');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListGroup>
        {items.slice(0, visibleCount).map(({ text, rowNumber }, index) => (
          <ListRow
            key={index}
            title={text.slice(0, MAX_TEXT_LENGTH) || '—'}
            value={rowNumber ? t('skipped.row', { rowNumber }) : undefined}
          />
        ))}
      </ListGroup>
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('skipped.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** One row per reason, which opens the items that were skipped for it. */
export function SkippedItems({ items }: { items: readonly SkippedItem[] }): ReactElement | null {
  const { t } = useTranslation('userData');
  const { formatNumber } = useFormatters();
  const [openReason, setOpenReason] = useState<SkipReason | null>(null);
  const itemsByReason = useMemo(() => groupBy(items, ({ reason }) => reason), [items]);
  if (items.length === 0) return null;
  return (
    <Section title={t('skipped.title')}>
      <ListGroup testID="import-skipped">
        {[...itemsByReason].map(([reason, group]) => (
          <ListRow
            key={reason}
            title={t(`skipped.reasons.${reason}.title`)}
            value={formatNumber(group.length)}
            onPress={() => setOpenReason(reason)}
          />
        ))}
      </ListGroup>
      {openReason && (
        <Sheet title={t(`skipped.reasons.${openReason}.title`)} onClose={() => setOpenReason(null)}>
          <AppText color="secondary">{t(`skipped.reasons.${openReason}.hint`)}</AppText>
          <SkippedItemList items={itemsByReason.get(openReason) ?? []} />
        </Sheet>
      )}
    </Section>
  );
}
