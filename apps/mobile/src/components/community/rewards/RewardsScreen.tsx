import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useAccount } from '../../../stores/account/auth/accountStore';
import { useBadges } from '../../../stores/community/rewards/rewardStore';
import { AppText } from '../../ui/AppText';
import { Card, Section } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EarningGuide } from '../points/EarningGuide';
import { PointsHistory } from '../points/PointsHistory';
import { BadgeGrid } from './BadgeGrid';
import { BadgeIcon } from './BadgeIcon';
import { PremiumMonthCard } from './PremiumMonthCard';

const VIEWS = ['redeem', 'earn', 'history'] as const;

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation('rewards');
  const { formatNumber } = useFormatters();
  const [view, setView] = useState<(typeof VIEWS)[number]>('redeem');
  const points = useAccount().data?.points ?? 0;
  const badges = useBadges();
  const shownBadgeId = badges.data?.shownBadgeId;
  return (
    <Screen title={t('title')}>
      <Card>
        <Row gap="md">
          <Column isFlexible>
            <AppText variant="overline" color="secondary">
              {t('balance.title')}
            </AppText>
            <AppText testID="points-balance" variant="metric" isNumeric>
              {formatNumber(points)}
            </AppText>
          </Column>
          {shownBadgeId ? (
            <BadgeIcon badgeId={shownBadgeId} size={56} />
          ) : (
            <IconTile name="trophy" size={56} color="premium" />
          )}
        </Row>
        {points < 0 && (
          <AppText variant="small" color="secondary">
            {t('balance.negative')}
          </AppText>
        )}
      </Card>
      <SegmentedControl
        label={t('title')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'redeem' && (
        <>
          <PremiumMonthCard points={points} />
          <Section title={t('badgeList.title')}>
            <QueryView query={badges} skeletonHeights={[124, 124, 124]}>
              {(collection) => <BadgeGrid collection={collection} />}
            </QueryView>
            <AppText variant="small" color="secondary">
              {t('badgeList.hint')}
            </AppText>
          </Section>
        </>
      )}
      {view === 'earn' && <EarningGuide />}
      {view === 'history' && <PointsHistory />}
    </Screen>
  );
}
