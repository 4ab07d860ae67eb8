import { BADGE_IDS, type BadgeId } from '@tarelka/core/account/billing/badges';
import { REWARD_PRICES } from '@tarelka/core/account/billing/rewards';
import type { BadgeCollection } from '@tarelka/core/community/rewards/endpoints';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../../constants/theme';
import { usePointsFormatter } from '../../../hooks/account/billing/usePointsFormatter';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { BadgeIcon } from './BadgeIcon';
import { BadgeSheet } from './BadgeSheet';

/** In dp at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 290;

interface BadgeTileProps {
  badgeId: BadgeId;
  collection: BadgeCollection;
  onPress: () => void;
}

function BadgeTile({ badgeId, collection, onPress }: BadgeTileProps): ReactElement {
  const { t } = useTranslation('rewards');
  const { colors } = useTheme();
  const formatPoints = usePointsFormatter();
  const isOwned = collection.ownedBadgeIds.includes(badgeId);
  const isShown = collection.shownBadgeId === badgeId;
  const name = t(`badges.${badgeId}.name`);
  const status = isOwned
    ? t(isShown ? 'badgeList.shown' : 'badgeList.owned')
    : formatPoints(REWARD_PRICES[badgeId]);
  return (
    <Card
      accessibilityLabel={`${name}, ${status}`}
      onPress={onPress}
      style={[styles.tile, isShown && { borderColor: colors.premium }]}
    >
      <BadgeIcon badgeId={badgeId} size={56} />
      <Column>
        <AppText variant="smallStrong" align="center">
          {name}
        </AppText>
        <AppText variant="caption" color={isOwned ? 'premium' : 'secondary'} align="center">
          {status}
        </AppText>
      </Column>
    </Card>
  );
}

export function BadgeGrid({ collection }: { collection: BadgeCollection }): ReactElement {
  const [openBadgeId, setOpenBadgeId] = useState<BadgeId | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_THREE_COLUMN_WIDTH ? 2 : 3;
  return (
    <Column gap="sm">
      {splitIntoChunks(BADGE_IDS, columnCount).map((badgeIds) => (
        <Row key={badgeIds[0]} align="stretch">
          {badgeIds.map((badgeId) => (
            <BadgeTile
              key={badgeId}
              badgeId={badgeId}
              collection={collection}
              onPress={() => setOpenBadgeId(badgeId)}
            />
          ))}
        </Row>
      ))}
      {openBadgeId && (
        <BadgeSheet
          badgeId={openBadgeId}
          collection={collection}
          onClose={() => setOpenBadgeId(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
