import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCommunityOverview } from '../../../stores/community/feed/overviewStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { UnreadBadge } from './shared/UnreadBadge';

interface TileProps {
  view: 'groups' | 'contests';
  subtitle: string;
  children: ReactNode;
}

function Tile({ view, subtitle, children }: TileProps): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Card
      testID={`${view}-tile`}
      onPress={() => router.navigate({ pathname: '/community', params: { view } })}
      style={styles.tile}
    >
      <Row justify="space-between">{children}</Row>
      <Column>
        <AppText variant="subtitle">{t(`views.${view}`)}</AppText>
        <AppText variant="small" color="secondary">
          {subtitle}
        </AppText>
      </Column>
    </Card>
  );
}

export function HomeCommunityTiles(): ReactElement {
  const { t } = useTranslation('community');
  const { groupCount, openContestCount, unreadMessageCount } = useCommunityOverview().data ?? {};
  return (
    <Row gap="md" align="stretch">
      <Tile
        view="groups"
        subtitle={groupCount ? t('home.groupCount', { count: groupCount }) : t('home.groupsHint')}
      >
        <IconTile name="chatbubbles-outline" />
        <UnreadBadge count={unreadMessageCount} />
      </Tile>
      <Tile
        view="contests"
        subtitle={
          openContestCount
            ? t('home.openContests', { total: openContestCount })
            : t('home.contestsHint')
        }
      >
        <IconTile name="trophy-outline" color="premium" />
      </Tile>
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
