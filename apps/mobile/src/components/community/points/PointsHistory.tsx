import { badgeIdSchema } from '@tarelka/core/account/billing/badges';
import type { PointsTransaction } from '@tarelka/core/community/points/history';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { usePointsHistory } from '../../../stores/community/rewards/rewardStore';
import { useCalendarDate } from '../../../stores/platform/common/clockStore';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { BadgeIcon } from '../rewards/BadgeIcon';
import { ICON_BY_REASON } from './reasonIcons';

function HistoryRow({ transaction }: { transaction: PointsTransaction }): ReactElement {
  const { t } = useTranslation('rewards');
  const { formatNumber } = useFormatters();
  const { reason, refId, delta } = transaction;
  const rowProps = {
    testID: 'points-row',
    value: `${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`,
  };
  if (reason !== 'redeem')
    return (
      <ListRow
        {...rowProps}
        icon={ICON_BY_REASON[reason]}
        iconColor={delta > 0 ? 'accent' : 'secondary'}
        title={t(`history.${delta > 0 ? 'credit' : 'reversal'}.${reason}`)}
      />
    );
  const badgeId = badgeIdSchema.safeParse(refId).data;
  return badgeId ? (
    <ListRow
      {...rowProps}
      leading={<BadgeIcon badgeId={badgeId} size={36} />}
      title={t('badgeLabel', { name: t(`badges.${badgeId}.name`) })}
    />
  ) : (
    <ListRow {...rowProps} icon="star" iconColor="premium" title={t('premiumMonth.title')} />
  );
}

/** Diary points are listed under their diary date, the others under the day on which they changed. */
function HistoryDays({
  transactions,
}: {
  transactions: readonly PointsTransaction[];
}): ReactElement[] {
  const { formatDay } = useFormatters();
  const today = useCalendarDate();
  return [
    ...groupBy(transactions, ({ date, createdAt }) => date ?? getLocalDate(Date.parse(createdAt))),
  ]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? 1 : -1))
    .map(([date, dayTransactions]) => (
      <Section key={date} title={formatDay(date, today)}>
        <ListGroup>
          {dayTransactions.map((transaction) => (
            <HistoryRow key={transaction.id} transaction={transaction} />
          ))}
        </ListGroup>
      </Section>
    ));
}

export function PointsHistory(): ReactElement {
  const { t } = useTranslation('rewards');
  const history = usePointsHistory();
  return (
    <>
      <QueryView query={history} skeletonHeights={[120, 120]}>
        {(transactions) =>
          transactions.length > 0 ? (
            <HistoryDays transactions={transactions} />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )
        }
      </QueryView>
      {history.hasNextPage && (
        <Button
          variant="secondary"
          label={t('history.more')}
          isBusy={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage({ throwOnError: true })}
        />
      )}
    </>
  );
}
