import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useIsSuspended } from '../../../../stores/community/feed/overviewStore';
import { usePosts } from '../../../../stores/community/feed/postStore';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { Row } from '../../../ui/Layout';
import { ScreenBody } from '../../../ui/Screen';
import { PagedList } from '../shared/PagedList';
import { PostCard } from './PostCard';

const FILTERS = ['all', 'saved', 'recipe', 'mealCard', 'progress', 'photo'] as const;

export function FeedView(): ReactElement {
  const { t } = useTranslation('community');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const isSuspended = useIsSuspended();
  const query = usePosts(
    filter === 'saved' ? filter : { type: filter === 'all' ? undefined : filter },
  );
  const emptyState =
    filter === 'saved' ? (
      <EmptyState icon="bookmark-outline" {...t('feed.emptySaved', { returnObjects: true })} />
    ) : (
      <EmptyState icon="chatbubbles-outline" {...t('feed.empty', { returnObjects: true })} />
    );
  return (
    <ScreenBody
      isScrollable={false}
      footer={
        !isSuspended && (
          <Button
            icon="create-outline"
            label={t('composer.title')}
            onPress={() => router.push('/community/new-post')}
          />
        )
      }
    >
      <PagedList
        query={query}
        itemHeight={220}
        isAnchored
        emptyState={emptyState}
        header={
          <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
            <Row role="radiogroup" aria-label={t('feed.filter')} style={styles.filters}>
              {FILTERS.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={t(`feed.filters.${name}`)}
                  isSelected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </Row>
          </ScrollView>
        }
      >
        {(post) => <PostCard post={post} />}
      </PagedList>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  filters: { paddingHorizontal: spacing.lg },
});
