import type { Post } from '@tarelka/core/community/feed/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useClockStore } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Icon, IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { InsetCard } from '../feed/cards/InsetCard';

export function ContestLink({ contest }: { contest: NonNullable<Post['contest']> }): ReactElement {
  const { t } = useTranslation('contests');
  const { language } = useFormatters();
  const isOpen = useClockStore(({ minuteTimeMs }) => minuteTimeMs < Date.parse(contest.endsAt));
  return (
    <InsetCard
      testID="contest-link"
      onPress={() => router.navigate(`/community/contests/${contest.id}`)}
    >
      <Row gap="md">
        <IconTile name="trophy-outline" color="premium" />
        <Column isFlexible>
          <AppText variant="label">{contest.title[language]}</AppText>
          <AppText variant="small" color="secondary">
            {t(isOpen ? 'link.open' : 'link.ended')}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="tertiary" />
      </Row>
    </InsetCard>
  );
}
