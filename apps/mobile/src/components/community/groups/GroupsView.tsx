import type { Group, JoinedGroup } from '@tarelka/core/community/groups/group';
import { createNameSearch } from '@tarelka/core/food/catalog/nameSearch';
import { normalizeText } from '@tarelka/core/platform/common/text';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunityFormatters } from '../../../hooks/community/feed/useCommunityFormatters';
import { useIsSuspended } from '../../../stores/community/feed/overviewStore';
import { useJoinedGroups, usePublicGroups } from '../../../stores/community/groups/groupStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { ScreenBody } from '../../ui/Screen';
import { SearchField } from '../../ui/TextField';
import { ListHeading } from '../feed/shared/ListText';
import { PagedList } from '../feed/shared/PagedList';
import { UnreadBadge } from '../feed/shared/UnreadBadge';
import { GroupIcon } from './Sticker';

function GroupCard({ group }: { group: Group & Partial<JoinedGroup> }): ReactElement {
  const { t } = useTranslation('groups');
  const { formatName, formatTimestamp } = useCommunityFormatters();
  const { lastMessage } = group;
  const attachmentName = lastMessage?.attachment && t(`attachments.${lastMessage.attachment.kind}`);
  const preview = lastMessage
    ? `${formatName(lastMessage.author)}: ${lastMessage.body || attachmentName}`
    : group.description;
  return (
    <Card testID="group" onPress={() => router.push(`/community/groups/${group.id}`)}>
      <Row gap="md">
        <GroupIcon id={group.iconId} />
        <Column isFlexible>
          <AppText variant="subtitle" numberOfLines={2}>
            {group.name}
          </AppText>
          {preview ? (
            <AppText variant="small" color="secondary" numberOfLines={2}>
              {preview}
            </AppText>
          ) : null}
          <AppText variant="caption" color="tertiary">
            {lastMessage
              ? formatTimestamp(lastMessage)
              : t('memberCount', { count: group.memberCount })}
          </AppText>
        </Column>
        <UnreadBadge count={group.unreadCount} />
      </Row>
    </Card>
  );
}

function GroupList({ joinedGroups }: { joinedGroups: readonly JoinedGroup[] }): ReactElement {
  const { t } = useTranslation('groups');
  const [typedText, setTypedText] = useState('');
  const searchText = normalizeText(useDeferredValue(typedText).trim());
  const matchingGroups = createNameSearch(joinedGroups, ({ name }) => [name])(searchText);
  const query = usePublicGroups(searchText);
  return (
    <PagedList
      query={query}
      itemHeight={88}
      header={
        <>
          <SearchField label={t('list.search')} value={typedText} onChangeText={setTypedText} />
          {matchingGroups.length > 0 && (
            <Section title={t('list.joined')}>
              {matchingGroups.map((group) => (
                <GroupCard key={group.id} group={group} />
              ))}
            </Section>
          )}
          {query.data?.[0] && <ListHeading title={t('list.public')} />}
        </>
      }
      emptyState={
        matchingGroups.length === 0 && (
          <EmptyState
            icon="people-outline"
            {...t(searchText ? 'list.noMatch' : 'list.empty', { returnObjects: true })}
          />
        )
      }
    >
      {(group) => <GroupCard group={group} />}
    </PagedList>
  );
}

export function GroupsView(): ReactElement {
  const { t } = useTranslation('groups');
  const query = useJoinedGroups();
  const isSuspended = useIsSuspended();
  return (
    <ScreenBody
      isScrollable={!query.data}
      footer={
        !isSuspended && (
          <Button
            icon="add"
            label={t('form.newTitle')}
            onPress={() => router.push('/community/groups/new')}
          />
        )
      }
    >
      <QueryView query={query}>{({ items }) => <GroupList joinedGroups={items} />}</QueryView>
    </ScreenBody>
  );
}
